import {AppError} from 'utils/AppError';
import {getPaths, isSubmodule} from '../entries';
import {
  assertNoOperation,
  formatRestoreState,
  RESTORE_STATE_PATH,
} from '../merge/mergeState';
import {
  createDirectoryConflictError,
  listConflictPaths,
  mergeTrees,
  toIndexChange,
} from '../merge/mergeTrees';
import {createPathFilter} from '../workingTree/createPathFilter';
import {scanWorkingTree, storeChanges} from '../workingTree/scanWorkingTree';
import {applyTransaction} from '../workingTree/transaction';

const MARKER_LABELS = ['Updated upstream', 'Stashed changes'];

/** Returns the trees of a stash commit, and its untracked files as changes. */
export async function readStash({commits, trees}, oid) {
  const {treeOid, parentOids} = await commits.readCommit(oid);
  const [baseOid, indexOid, untrackedOid] = parentOids;
  return {
    treeOid,
    baseTreeOid: await commits.readTreeOid(baseOid),
    indexTreeOid: await commits.readTreeOid(indexOid),
    untrackedChanges: await trees.diffTrees(
      null,
      await commits.readTreeOid(untrackedOid),
    ),
  };
}

/** Merges the stash into the files as they are on disk, and names the edited ones among them. */
async function mergeStash(context, index, stash) {
  const {trees} = context;
  const baseOid = stash.baseTreeOid;
  const incomingOid = await trees.updateTree(
    stash.treeOid,
    stash.untrackedChanges,
  );
  const paths = getPaths(await trees.diffTrees(baseOid, incomingOid));
  const scan = await scanWorkingTree(context, index, {
    paths,
    includeIgnored: true,
  });
  const pathSet = new Set(paths);
  const edits = scan.changes.filter(
    ({path, status}) => status !== 'deleted' && pathSet.has(path),
  );

  const indexTreeOid = await trees.updateTree(
    await context.readHeadTreeOid(),
    await context.listStagedChanges(index),
  );
  const currentOid = await trees.updateTree(
    indexTreeOid,
    await storeChanges(context, index, edits),
  );
  return {
    changes: await mergeTrees(
      context,
      {baseOid, currentOid, incomingOid},
      MARKER_LABELS,
    ),
    editedPaths: new Set(getPaths(edits)),
    isOnBase: indexTreeOid === baseOid,
  };
}

/** As in git, only new files are staged; so is a mode, which the disk cannot hold. */
async function planIndexChanges(disk, index, changes, stash) {
  const untrackedPaths = new Set(getPaths(stash.untrackedChanges));
  const indexChanges = changes.flatMap(change => {
    const {path, newEntry, stages} = change;
    const entry = index.get(path);
    if (stages || entry?.isSkipped || (!entry && !untrackedPaths.has(path))) {
      return [toIndexChange(change)];
    }
    if (isSubmodule(entry)) {
      return [change];
    }
    return entry && newEntry && entry.mode !== newEntry.mode
      ? [{path, newEntry: {oid: entry.oid, mode: newEntry.mode}}]
      : [];
  });
  // The index cannot hold a file and a directory of the same name.
  const addedPaths = getPaths(
    indexChanges.filter(({path, newEntry}) => newEntry && !index.has(path)),
  );
  const {shouldEnter: isDisplaced} = createPathFilter(addedPaths);
  const removals = [];
  await disk.forEachInSlices(index.keys(), path => {
    if (isDisplaced(path)) {
      removals.push({path, newEntry: null});
    }
  });
  const deletedPaths = new Set(
    getPaths(changes.filter(change => !change.newEntry)),
  );
  const paths = getPaths(removals).filter(path => !deletedPaths.has(path));
  if (paths.length > 0) {
    throw createDirectoryConflictError(paths);
  }
  return [...removals, ...indexChanges];
}

/**
 * Applies a stash commit and returns the conflicted paths. Without
 * `allowConflicts`, a conflict or an uncommitted edit to one of its files
 * throws and changes nothing. `restoresIndex` also restores what was staged,
 * if the index is still the stash's base.
 */
export async function applyStash(
  context,
  oid,
  {allowConflicts, restoresIndex},
) {
  await assertNoOperation(context);
  const index = await context.readIndex();
  const stash = await readStash(context, oid);
  const {changes, editedPaths, isOnBase} = await mergeStash(
    context,
    index,
    stash,
  );

  const paths = getPaths(
    changes.filter(({path, stages}) => stages || editedPaths.has(path)),
  );
  if (paths.length > 0 && !allowConflicts) {
    throw new AppError('GIT_STASH_CONFLICT', `paths conflict: ${paths}`, {
      paths,
    });
  }
  const conflictPaths = listConflictPaths(changes);
  await applyTransaction(context, {
    fileChanges: changes,
    indexChanges:
      restoresIndex && isOnBase
        ? await context.trees.diffTrees(stash.baseTreeOid, stash.indexTreeOid)
        : await planIndexChanges(context.disk, index, changes, stash),
    controlFiles: {
      [RESTORE_STATE_PATH]:
        conflictPaths.length > 0
          ? await formatRestoreState(context, {changes})
          : null,
    },
  });
  return conflictPaths;
}
