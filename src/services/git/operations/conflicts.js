import {AppError} from 'utils/AppError';
import {getPaths} from '../entries';
import {
  assertNoForeignOperation,
  CLEARED_MERGE_STATE,
  getOperation,
  listConflicts,
  readRestoreState,
} from '../merge/mergeState';
import {applyTransaction} from '../workingTree/transaction';
import {
  clearFinishedState,
  planOverwrite,
  storeResolution,
  updateIndex,
} from './staging';
import {restoreAutoStash} from './stash';

const STAGE_POSITIONS = {current: 1, incoming: 2};

/** `choice` is "current" or "incoming" for that whole side, or "edited" for the saved file. */
export async function resolveConflict(context, path, choice) {
  const index = await context.readIndex();
  const stages = index.get(path)?.stages;
  if (!stages) {
    throw new AppError('GIT_PATH_NOT_FOUND', `path has no conflict: ${path}`, {
      path,
    });
  }
  if (choice === 'edited') {
    await updateIndex(context, index, [
      await storeResolution(context, {path, stages}),
    ]);
    return;
  }
  if (!STAGE_POSITIONS[choice]) {
    throw new TypeError(`choice is unknown: ${choice}`);
  }
  const indexChanges = [{path, newEntry: stages[STAGE_POSITIONS[choice]]}];
  const fileChanges = await planOverwrite(context, index, indexChanges);
  await applyTransaction(context, {fileChanges, indexChanges});
  await clearFinishedState(context);
}

/** For an operation that another tool began, everything staged or conflicted returns to HEAD. */
async function listHeadEntries(context, index) {
  const treeFiles = await context.trees.listFiles(
    await context.readHeadTreeOid(),
  );
  const changes = [
    ...(await context.listStagedChanges(index)),
    ...listConflicts(index),
  ];
  return getPaths(changes).map(path => {
    const entry = treeFiles.get(path) ?? null;
    return {path, fileEntry: entry, indexEntry: entry};
  });
}

/** Reverts the files that the merge or stash changed. Edits to other files stay. */
export async function abortMerge(context) {
  await assertNoForeignOperation(context);
  const index = await context.readIndex();
  if (!(await getOperation(context, index))) {
    throw new AppError('GIT_NO_MERGE', 'no merge is in progress');
  }
  const state = await readRestoreState(context);
  const entries = state?.entries ?? (await listHeadEntries(context, index));
  const targets = entries.map(({path, fileEntry}) => ({
    path,
    newEntry: fileEntry,
  }));
  await applyTransaction(context, {
    fileChanges: await planOverwrite(context, index, targets),
    indexChanges: entries.map(({path, indexEntry}) => ({
      path,
      newEntry: indexEntry,
    })),
    controlFiles: CLEARED_MERGE_STATE,
  });
  return {stash: await restoreAutoStash(context, state?.autoStashOid)};
}
