import {AppError} from 'utils/AppError';
import {getAncestorPaths, isSameOrDescendant} from 'utils/paths';
import {
  createChange,
  getPaths,
  isRegularFile,
  isSubmodule,
  toEntry,
} from '../entries';
import {
  getOperation,
  listConflicts,
  RESTORE_STATE_PATH,
} from '../merge/mergeState';
import {countConflictMarkers} from '../merge/mergeText';
import {applyIndexChanges} from '../storage/IndexFile';
import {createPathFilter} from '../workingTree/createPathFilter';
import {excludeUnwritablePaths} from '../workingTree/excludeUnwritablePaths';
import {
  isTrackedChange,
  scanWorkingTree,
  storeChanges,
} from '../workingTree/scanWorkingTree';
import {applyTransaction} from '../workingTree/transaction';
import {createFilteredPathError} from '../workingTree/verifyFileChanges';

const createPathError = (code, path) =>
  new AppError(code, `path matches no usable file: ${path}`, {path});

/** Returns those of `paths` that select none of `knownPaths`. */
function listUnmatchedPaths(paths, knownPaths) {
  const knownSet = new Set(knownPaths);
  return paths.filter(
    path =>
      path !== '' &&
      !knownSet.has(path) &&
      !knownPaths.some(knownPath => isSameOrDescendant(knownPath, path)),
  );
}

export function assertPathsKnown(paths, knownPaths) {
  const [path] = listUnmatchedPaths(paths, knownPaths);
  if (path) {
    throw createPathError('GIT_PATH_NOT_FOUND', path);
  }
}

/** Scans `paths`, and refuses a filtered file that is named itself. */
async function scanPaths(context, index, options) {
  const {changes, filteredPaths} = await scanWorkingTree(
    context,
    index,
    options,
  );
  const namedPaths = filteredPaths.filter(path => options.paths.includes(path));
  if (namedPaths.length > 0) {
    throw createFilteredPathError(namedPaths);
  }
  const knownPaths = [...index.keys(), ...getPaths(changes), ...filteredPaths];
  return {changes, knownPaths};
}

/** Writes index changes. An entry under a path replaces a file entry at that path. */
export async function updateIndex(context, index, changes) {
  if (changes.length === 0) {
    return;
  }
  const replacedFiles = changes
    .flatMap(({path, newEntry}) => (newEntry ? getAncestorPaths(path) : []))
    .filter(path => index.has(path))
    .map(path => ({path, newEntry: null}));
  await context.indexFile.writeEntries(
    applyIndexChanges(index, [...replacedFiles, ...changes]),
  );
  await clearFinishedState(context);
}

export async function clearFinishedState(context) {
  if (!(await getOperation(context, await context.readIndex()))) {
    await context.disk.writeText(RESTORE_STATE_PATH, null);
  }
}

/** Returns the index change that resolves a conflict with the file as it is on disk. */
export async function storeResolution(
  {disk, objects, workingTree},
  {path, stages},
) {
  const [, current, incoming] = stages;
  const entry = current ?? incoming;
  const diskEntry = await disk.findEntry(path);
  if (!diskEntry || diskEntry.isDirectory) {
    return {path, newEntry: isSubmodule(entry) ? entry : null};
  }
  if (await workingTree.hasFilter(path)) {
    throw createFilteredPathError([path]);
  }
  // Lines that look like markers in either side are content.
  let allowedCount = 0;
  for (const side of [current, incoming].filter(isRegularFile)) {
    allowedCount += countConflictMarkers(await objects.readBlob(side.oid));
  }
  const bytes = await workingTree.readAsBlob(path, diskEntry, entry);
  if (countConflictMarkers(bytes) > allowedCount) {
    throw new AppError('GIT_CONFLICT_MARKERS', `${path} has markers`, {path});
  }
  return {path, newEntry: await workingTree.storeFile(path, entry)};
}

async function assertStageable(context, index, path) {
  if (!(await context.disk.findEntry(path))) {
    throw createPathError('GIT_PATH_NOT_FOUND', path);
  }
  const {changes} = await scanWorkingTree(context, index, {
    paths: [path],
    includeIgnored: true,
  });
  if (changes.length > 0) {
    throw createPathError('GIT_PATH_IGNORED', path);
  }
}

export async function stagePaths(context, paths, {isTrackedOnly, force} = {}) {
  const index = await context.readIndex();
  const {changes, knownPaths} = await scanPaths(context, index, {
    paths,
    includeIgnored: force,
  });
  for (const path of listUnmatchedPaths(paths, knownPaths)) {
    await assertStageable(context, index, path);
  }
  const {isSelected} = createPathFilter(paths);
  const resolutions = [];
  for (const conflict of listConflicts(index).filter(({path}) =>
    isSelected(path),
  )) {
    resolutions.push(await storeResolution(context, conflict));
  }
  const selectedChanges = isTrackedOnly
    ? changes.filter(isTrackedChange)
    : changes;
  const storedChanges = await storeChanges(context, index, selectedChanges);
  await updateIndex(context, index, [...resolutions, ...storedChanges]);
}

export async function unstagePaths(context, paths) {
  const index = await context.readIndex();
  const stagedChanges = await context.listStagedChanges(index);
  assertPathsKnown(paths, [...index.keys(), ...getPaths(stagedChanges)]);
  const {isSelected} = createPathFilter(paths);
  const changes = stagedChanges
    .filter(({path}) => isSelected(path))
    .map(({path, oldEntry}) => ({
      path,
      newEntry: oldEntry && {
        ...oldEntry,
        isSkipped: index.get(path)?.isSkipped,
      },
    }));
  await updateIndex(context, index, changes);
}

/**
 * Returns the changes that give each `{path, newEntry}` that content whatever
 * the file holds now, which is first reported as discarded and stored as a blob.
 */
export async function planOverwrite(context, index, targets) {
  const {disk, workingTree, hooks} = context;
  const changes = [];
  const existingPaths = [];
  for (const {path, newEntry} of targets) {
    const entry = index.get(path);
    let oldEntry = toEntry(entry?.stages?.[1] ?? entry?.stages?.[2] ?? entry);
    const diskEntry = await disk.findEntry(path);
    const isFile = diskEntry?.isDirectory === false;
    if (
      isFile &&
      !diskEntry.isSymlink &&
      !(await workingTree.hasFilter(path))
    ) {
      oldEntry = await workingTree.storeFile(path, oldEntry);
      existingPaths.push(path);
    } else if (!isFile && !isSubmodule(oldEntry)) {
      oldEntry = null;
    }
    changes.push(createChange(path, oldEntry, newEntry));
  }
  await hooks.notifyDiscard(existingPaths);
  return changes.filter(({oldEntry, newEntry}) => oldEntry || newEntry);
}

export async function discardPaths(
  context,
  paths,
  {includeUntracked = true} = {},
) {
  const index = await context.readIndex();
  const {changes, knownPaths} = await scanPaths(context, index, {paths});
  assertPathsKnown(paths, includeUntracked ? knownPaths : [...index.keys()]);

  const untrackedFiles = changes.filter(change => !isTrackedChange(change));
  if (includeUntracked && untrackedFiles.length > 0) {
    await context.hooks.notifyDiscard(getPaths(untrackedFiles), {
      isDeletion: true,
    });
    await context.changeFiles(() =>
      context.workingTree.removeFiles(untrackedFiles),
    );
  }
  const targets = changes
    .filter(isTrackedChange)
    .map(({path}) => ({path, newEntry: toEntry(index.get(path))}));
  await applyTransaction(context, {
    fileChanges: await planOverwrite(context, index, targets),
  });
}

/** Replaces the index with HEAD's tree. Files are not touched. */
export async function rebuildIndex(context) {
  const {trees, disk, indexFile} = context;
  const changes = await trees.diffTrees(null, await context.readHeadTreeOid());
  const {indexChanges} = await excludeUnwritablePaths(disk, new Map(), {
    fileChanges: changes,
    indexChanges: changes,
  });
  await indexFile.writeEntries(applyIndexChanges(new Map(), indexChanges));
  await context.journal.saveJournal(null);
}
