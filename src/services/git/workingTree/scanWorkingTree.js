import {getParentPath, joinPath} from 'utils/paths';
import {sortBytewise} from '../entries';
import {isGitDirectoryName} from '../storage/pathSafety';
import {hasSameStat} from '../storage/ProjectDisk';
import {createPathFilter} from './createPathFilter';
import {IgnoreRules} from './IgnoreRules';

const NON_ASCII = /[\u0080-\uffff]/;

const layoutsByIndex = new WeakMap();

/** Returns the tracked directories, and the tracked spelling of each path that is not NFC. Skipped entries are not on disk. */
async function getIndexLayout(disk, index) {
  if (!layoutsByIndex.has(index)) {
    const directoryPaths = new Set(['']);
    const spellings = new Map();
    await disk.forEachInSlices(index, ([filePath, entry]) => {
      if (entry.isSkipped) {
        return;
      }
      for (
        let path = filePath;
        !directoryPaths.has(path);
        path = getParentPath(path)
      ) {
        if (path !== filePath) {
          directoryPaths.add(path);
        }
        if (NON_ASCII.test(path)) {
          spellings.set(path.normalize('NFC'), path);
        }
      }
    });
    layoutsByIndex.set(index, {directoryPaths, spellings});
  }
  return layoutsByIndex.get(index);
}

class WorkingTreeScan {
  constructor(context, index, layout, {paths = [''], includeIgnored = false}) {
    Object.assign(this, {context, index, layout, includeIgnored});
    this.filter = createPathFilter(paths);
    this.presentPaths = new Set();
    this.changes = [];
    this.filteredPaths = [];
  }

  /** `parentRules` is null inside an ignored directory, where only tracked files count. */
  async scanDirectory(directoryPath, parentRules) {
    const {disk, indexFile, workingTree} = this.context;
    await disk.yieldIfNeeded();
    const listing = await disk.listDirectory(directoryPath);
    if (listing.has('.git') && !this.layout.directoryPaths.has(directoryPath)) {
      return;
    }
    const ignoreText = listing.has('.gitignore')
      ? await disk.readText(joinPath(directoryPath, '.gitignore'))
      : null;
    const rules = parentRules?.addPatterns(directoryPath, ignoreText) ?? null;
    const prefix = directoryPath ? `${directoryPath}/` : '';

    for (const diskEntry of listing.values()) {
      const path = this.getTrackedSpelling(prefix + diskEntry.name);
      const entry = this.index.get(path);
      if (entry && workingTree.isOpaque(entry)) {
        continue;
      }
      if (diskEntry.isSymlink) {
        this.presentPaths.add(path);
      } else if (diskEntry.isDirectory) {
        await this.visitDirectory(path, diskEntry.name, rules);
      } else if (!entry) {
        await this.visitUntrackedFile(path, diskEntry.name, rules);
      } else if (!entry.stages && this.filter.isSelected(path)) {
        this.presentPaths.add(path);
        const stat = indexFile.stats.get(path);
        if (stat?.oid !== entry.oid || !hasSameStat(stat, diskEntry)) {
          await this.compareFile(path, diskEntry, entry);
        }
      }
    }
  }

  getTrackedSpelling(path) {
    const {spellings, directoryPaths} = this.layout;
    const entry = this.index.get(path);
    if (
      spellings.size === 0 ||
      (entry && !entry.isSkipped) ||
      directoryPaths.has(path)
    ) {
      return path;
    }
    return spellings.get(path.normalize('NFC')) ?? path;
  }

  isIgnored(path, rules) {
    return !this.includeIgnored && (!rules || rules.isIgnored(path));
  }

  async visitDirectory(path, name, rules) {
    if (isGitDirectoryName(name) || !this.filter.shouldEnter(path)) {
      return;
    }
    if (!this.isIgnored(`${path}/`, rules)) {
      await this.scanDirectory(path, rules.enterDirectory(path));
    } else if (this.layout.directoryPaths.has(path)) {
      await this.scanDirectory(path, null);
    }
  }

  async visitUntrackedFile(path, name, rules) {
    if (
      this.filter.isSelected(path) &&
      !isGitDirectoryName(name) &&
      !this.isIgnored(path, rules)
    ) {
      await this.addChange(path, 'untracked');
    }
  }

  async compareFile(path, diskEntry, entry) {
    const {indexFile, workingTree} = this.context;
    // A known difference holds only while no conversion rule can have changed it.
    const isKnownToDiffer =
      hasSameStat(indexFile.stats.get(path), diskEntry) &&
      !(await workingTree.getLineEndingPolicy(path, entry));
    if (
      isKnownToDiffer ||
      !(await workingTree.hasContent(path, diskEntry, entry))
    ) {
      await this.addChange(path, entry.isIntentToAdd ? 'added' : 'modified');
    }
    await this.context.disk.yieldIfNeeded();
  }

  async addChange(path, status) {
    await this.context.disk.yieldIfNeeded();
    if (await this.context.workingTree.hasFilter(path)) {
      this.filteredPaths.push(path);
    } else {
      this.changes.push({path, status});
    }
  }

  collectDeletions() {
    return this.context.disk.forEachInSlices(this.index, ([path, entry]) => {
      if (
        !this.presentPaths.has(path) &&
        !entry.stages &&
        !this.context.workingTree.isOpaque(entry) &&
        this.filter.isSelected(path)
      ) {
        this.changes.push({path, status: 'deleted'});
      }
    });
  }
}

/**
 * Compares the files under `options.paths` with `index`, and returns
 * `{changes, filteredPaths}`. Conflicted paths and nested repositories are left out.
 */
export async function scanWorkingTree(context, index, options = {}) {
  const layout = await getIndexLayout(context.disk, index);
  const scan = new WorkingTreeScan(context, index, layout, options);
  const excludeText = await context.disk.readText('.git/info/exclude');
  await scan.scanDirectory('', new IgnoreRules().addPatterns('', excludeText));
  await scan.collectDeletions();
  return {
    changes: sortBytewise(scan.changes),
    filteredPaths: scan.filteredPaths.sort(),
  };
}

export const isTrackedChange = change => change.status !== 'untracked';

/** Stores the files of scanned `changes` as blobs, and returns their changes to `index`. */
export async function storeChanges({workingTree}, index, changes) {
  const storedChanges = [];
  for (const {path, status} of changes) {
    const oldEntry = index.get(path) ?? null;
    const newEntry =
      status === 'deleted' ? null : await workingTree.storeFile(path, oldEntry);
    storedChanges.push({path, oldEntry, newEntry});
  }
  return storedChanges;
}
