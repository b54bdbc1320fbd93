import {AppError} from 'utils/AppError';
import {getMovedPath, isSameOrDescendant} from 'utils/paths';
import {createChange, getPaths, isSubmodule} from '../entries';
import {createUnsupportedError} from '../RepositoryContext';
import {assertSafePath} from '../storage/pathSafety';
import {createPathFilter} from '../workingTree/createPathFilter';
import {scanWorkingTree} from '../workingTree/scanWorkingTree';
import {applyTransaction} from '../workingTree/transaction';
import {assertPathsKnown, clearFinishedState, updateIndex} from './staging';

/** Returns the `{path, entry}` of each index entry at or below `paths`. */
function selectEntries(index, paths) {
  assertPathsKnown(paths, [...index.keys()]);
  const {isSelected} = createPathFilter(paths);
  const items = [...index]
    .filter(([path]) => isSelected(path))
    .map(([path, entry]) => ({path, entry}));
  // git would also edit .gitmodules.
  if (items.some(({entry}) => isSubmodule(entry))) {
    throw createUnsupportedError(`a submodule in paths: ${paths}`);
  }
  return items;
}

/** Returns the `items` that have content which no commit holds, and which their removal would lose. */
async function findUncommittedItems(context, index, items, {keepsFiles}) {
  const paths = getPaths(items);
  const stagedPaths = new Set(getPaths(await context.listStagedChanges(index)));
  const {changes, filteredPaths} = await scanWorkingTree(context, index, {
    paths,
  });
  const editedPaths = new Set([
    ...getPaths(changes.filter(({status}) => status !== 'deleted')),
    ...filteredPaths,
  ]);
  return items.filter(({path}) =>
    keepsFiles
      ? stagedPaths.has(path) && editedPaths.has(path)
      : stagedPaths.has(path) || editedPaths.has(path),
  );
}

async function moveToTrash(context, items) {
  const files = [];
  for (const item of items) {
    if ((await context.disk.findEntry(item.path))?.isDirectory === false) {
      files.push(item);
    }
  }
  await context.hooks.notifyDiscard(getPaths(files), {isDeletion: true});
  await context.changeFiles(() => context.workingTree.removeFiles(files));
}

/**
 * As `git rm`: stages the deletion of `paths`, and deletes the files unless
 * `keepsFiles`. With `force`, uncommitted files go to the trash. Returns the removed paths.
 */
export async function removePaths(context, paths, options = {}) {
  const {keepsFiles, force, isRecursive} = options;
  const index = await context.readIndex();
  const items = selectEntries(index, paths);
  const directoryPath = paths.find(path => !index.has(path));
  if (directoryPath !== undefined && !isRecursive) {
    throw new AppError(
      'GIT_PATH_IS_DIRECTORY',
      `isRecursive is false for the directory ${directoryPath}`,
      {path: directoryPath || '/'},
    );
  }
  const uncommittedItems = await findUncommittedItems(
    context,
    index,
    items,
    options,
  );
  if (uncommittedItems.length > 0 && !force) {
    throw new AppError('GIT_REMOVAL_UNSAFE', 'paths have uncommitted content', {
      paths: getPaths(uncommittedItems),
    });
  }

  const conflictedItems = items.filter(({entry}) => entry.stages);
  const trashedItems = new Set([...uncommittedItems, ...conflictedItems]);
  if (!keepsFiles) {
    await moveToTrash(context, trashedItems);
  }
  await applyTransaction(context, {
    fileChanges: items
      .filter(item => !keepsFiles && !trashedItems.has(item))
      .map(({path, entry}) => createChange(path, entry, null)),
    indexChanges: items.map(({path}) => ({path, newEntry: null})),
  });
  await clearFinishedState(context);
  return getPaths(items);
}

/** As `git mv`: moves a tracked file or directory with its index entries. Unstaged edits stay unstaged. */
export async function movePath(context, sourcePath, destinationPath) {
  assertSafePath(destinationPath);
  const index = await context.readIndex();
  const items = selectEntries(index, [sourcePath]);
  const paths = getPaths(items.filter(({entry}) => entry.stages));
  if (paths.length > 0) {
    throw new AppError('GIT_UNRESOLVED_CONFLICTS', `conflicts in ${paths}`, {
      paths,
    });
  }
  const replacedPaths = [...index.keys()].filter(path =>
    isSameOrDescendant(path, destinationPath),
  );

  await context.files.move(sourcePath, destinationPath);
  await updateIndex(context, index, [
    ...[...getPaths(items), ...replacedPaths].map(path => ({
      path,
      newEntry: null,
    })),
    ...items.map(({path, entry}) => ({
      path: getMovedPath(path, sourcePath, destinationPath),
      newEntry: entry,
    })),
  ]);
}
