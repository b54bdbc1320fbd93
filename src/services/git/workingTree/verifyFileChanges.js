import {AppError} from 'utils/AppError';
import {getAncestorPaths} from 'utils/paths';
import {createChange, isSubmodule, SYMLINK_MODE} from '../entries';
import {assertSafePath} from '../storage/pathSafety';
import {loadPathKeyFunction} from './excludeUnwritablePaths';

/** The codes with which a plan is refused before any file has changed. */
export const REFUSAL_CODES = ['GIT_WOULD_OVERWRITE', 'GIT_FILTERED_PATH'];

/** Compares planned changes with the disk, by content and never by timestamp. */
class ChangeVerifier {
  constructor({disk, workingTree}, getPathKey, changes) {
    Object.assign(this, {disk, workingTree, getPathKey});
    this.deletedKeys = new Set(
      changes
        .filter(change => !change.newEntry)
        .map(({path}) => getPathKey(path)),
    );
    this.ancestorEntries = new Map();
    this.verifiedChanges = [];
    this.blockingPaths = new Set();
  }

  isBeingDeleted(path) {
    return this.deletedKeys.has(this.getPathKey(path));
  }

  /** Returns false if nothing can be at `path`, because an ancestor is no directory. */
  async verifyAncestors({path, newEntry}) {
    for (const ancestorPath of getAncestorPaths(path)) {
      if (!this.ancestorEntries.has(ancestorPath)) {
        const diskEntry = await this.disk.statEntry(ancestorPath);
        this.ancestorEntries.set(ancestorPath, diskEntry);
      }
      const ancestor = this.ancestorEntries.get(ancestorPath);
      if (!ancestor?.isDirectory) {
        if (ancestor && newEntry && !this.isBeingDeleted(ancestorPath)) {
          this.blockingPaths.add(ancestorPath);
        }
        return false;
      }
    }
    return true;
  }

  async verifyChange(change) {
    const {path, oldEntry, newEntry} = change;
    assertSafePath(path);
    const diskEntry = (await this.verifyAncestors(change))
      ? await this.disk.statEntry(path)
      : null;
    const hasContent = entry =>
      entry && this.workingTree.hasContent(path, diskEntry, entry);

    if ((await this.disk.findEntry(path))?.isSymlink) {
      this.verifySymlink(change);
    } else if (diskEntry?.isDirectory) {
      await this.verifyDirectory(change);
    } else if (!diskEntry || (!oldEntry && this.isBeingDeleted(path))) {
      if (newEntry) {
        this.verifiedChanges.push(createChange(path, null, newEntry));
      }
    } else if (await hasContent(oldEntry)) {
      if (oldEntry.oid !== newEntry?.oid) {
        this.verifiedChanges.push(change);
      }
    } else if (!(await hasContent(newEntry))) {
      this.blockingPaths.add(path);
    }
  }

  /** A real symlink's target cannot be read, so a tracked one is taken to be unchanged. */
  verifySymlink(change) {
    if (change.oldEntry?.mode === SYMLINK_MODE) {
      this.verifiedChanges.push(change);
    } else {
      this.blockingPaths.add(change.path);
    }
  }

  async verifyDirectory({path, oldEntry, newEntry}) {
    if (isSubmodule(newEntry)) {
      return;
    }
    if (!newEntry && isSubmodule(oldEntry)) {
      this.verifiedChanges.push(createChange(path, oldEntry, null));
      return;
    }
    // Android reports a symlink to a directory as that directory.
    if (oldEntry && !isSubmodule(oldEntry)) {
      this.blockingPaths.add(path);
      return;
    }
    if (
      await this.disk.hasFileBelow(
        path,
        filePath => !this.isBeingDeleted(filePath),
      )
    ) {
      this.blockingPaths.add(path);
      return;
    }
    this.verifiedChanges.push({
      ...createChange(path, null, newEntry),
      replacesDirectory: true,
    });
  }
}

/**
 * Returns the changes that the disk still needs, each with the `oldEntry` that
 * it has now. Throws if one would destroy content that git does not hold.
 */
export async function verifyFileChanges(context, changes) {
  const {disk, workingTree} = context;
  const getPathKey = await loadPathKeyFunction(disk);
  const verifier = new ChangeVerifier(context, getPathKey, changes);
  for (const change of changes) {
    await verifier.verifyChange(change);
    await disk.yieldIfNeeded();
  }

  const paths = [...verifier.blockingPaths];
  const filteredPaths = [];
  for (const path of paths) {
    if (await workingTree.hasFilter(path)) {
      filteredPaths.push(path);
    }
  }
  if (filteredPaths.length > 0) {
    throw createFilteredPathError(filteredPaths);
  }
  if (paths.length > 0) {
    throw new AppError('GIT_WOULD_OVERWRITE', `paths are occupied: ${paths}`, {
      paths,
    });
  }
  return verifier.verifiedChanges;
}

export const createFilteredPathError = paths =>
  new AppError('GIT_FILTERED_PATH', `paths have a filter: ${paths}`, {paths});
