import {AppError} from 'utils/AppError';
import {createUnsupportedError} from '../RepositoryContext';

export const MERGE_HEAD_PATH = '.git/MERGE_HEAD';
export const MERGE_MESSAGE_PATH = '.git/MERGE_MSG';

/** JSON: what Abort restores, and the stash entry to restore after the merge. */
export const RESTORE_STATE_PATH = '.git/TABSTOP_RESTORE';

export const CLEARED_MERGE_STATE = {
  [MERGE_HEAD_PATH]: null,
  [MERGE_MESSAGE_PATH]: null,
  '.git/MERGE_MODE': null,
  [RESTORE_STATE_PATH]: null,
};

const FOREIGN_STATE_NAMES = [
  'rebase-merge',
  'rebase-apply',
  'CHERRY_PICK_HEAD',
  'REVERT_HEAD',
];

export function listConflicts(index) {
  const conflicts = [];
  index.forEach(({stages}, path) => {
    if (stages) {
      conflicts.push({path, stages});
    }
  });
  return conflicts;
}

export async function readMergeOids({disk}) {
  return (await disk.readText(MERGE_HEAD_PATH))?.match(/[0-9a-f]{40}/g) ?? [];
}

/** Returns "merge", "stash" (conflicts without a merge) or null. */
export async function getOperation(context, index) {
  if ((await readMergeOids(context)).length > 0) {
    return 'merge';
  }
  return listConflicts(index).length > 0 ? 'stash' : null;
}

/** Throws during a rebase, cherry-pick or revert, which only the tool that began it can finish. */
export async function assertNoForeignOperation({disk}) {
  const listing = await disk.listDirectory('.git');
  const name = FOREIGN_STATE_NAMES.find(stateName => listing.has(stateName));
  if (name) {
    throw createUnsupportedError(name);
  }
}

export async function assertNoOperation(context) {
  await assertNoForeignOperation(context);
  const operation = await getOperation(context, await context.readIndex());
  if (operation) {
    throw new AppError('GIT_MERGE_IN_PROGRESS', `operation is ${operation}`);
  }
}

async function getStateKey(context, mergeOids) {
  return [(await context.refs.readHead()).oid, ...mergeOids].join(' ');
}

/** Returns the text that lets Abort revert `changes`, which are about to be applied. */
export async function formatRestoreState(
  context,
  {changes, mergeOids = [], autoStashOid},
) {
  const index = await context.readIndex();
  const entries = changes.map(({path, oldEntry}) => ({
    path,
    fileEntry: oldEntry,
    indexEntry: index.get(path) ?? null,
  }));
  const key = await getStateKey(context, mergeOids);
  return JSON.stringify({key, entries, autoStashOid});
}

/** Returns `{entries, autoStashOid}`, or null if another tool began the operation. */
export async function readRestoreState(context) {
  const state = JSON.parse(await context.disk.readText(RESTORE_STATE_PATH));
  const key = await getStateKey(context, await readMergeOids(context));
  return state?.key === key ? state : null;
}
