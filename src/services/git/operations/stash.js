import {AppError} from 'utils/AppError';
import {sortBytewise} from '../entries';
import {getStashLogUpdate, readStashLog} from '../storage/stashLog';
import {applyTransaction, recoverTransaction} from '../workingTree/transaction';
import {REFUSAL_CODES} from '../workingTree/verifyFileChanges';
import {applyStash, readStash} from './stashApply';
import {saveStash} from './stashPush';
import {listUncommittedPaths} from './status';

const CONFLICT_CODES = [
  'GIT_STASH_CONFLICT',
  'GIT_DIRECTORY_CONFLICT',
  ...REFUSAL_CODES,
];

function describeRecord({oid, signature, message: fullMessage}, index) {
  const message = fullMessage.replace(/^On [^:]+: /, '');
  return {
    index,
    label: `stash@{${index}}: ${message}`,
    message,
    branch: /^(?:WIP on|On) ([^:]+): /.exec(fullMessage)?.[1] ?? '',
    commit: oid,
    timestamp: (/> (\d+)/.exec(signature)?.[1] ?? 0) * 1000,
  };
}

export async function listStashes(context) {
  return (await readStashLog(context)).map(describeRecord);
}

async function getStash(context, index) {
  const entry = (await listStashes(context))[index];
  if (!entry) {
    throw new AppError('GIT_STASH_NOT_FOUND', `index has no entry: ${index}`, {
      index,
    });
  }
  return entry;
}

export async function pushStash(context, options) {
  await saveStash(context, options);
  return getStash(context, 0);
}

export async function dropStash(context, index = 0) {
  const entry = await getStash(context, index);
  const records = await readStashLog(context);
  records.splice(index, 1);
  await applyTransaction(context, {controlFiles: getStashLogUpdate(records)});
  return entry;
}

export async function popStash(
  context,
  index = 0,
  {keepEntry, ...options} = {},
) {
  const {commit} = await getStash(context, index);
  const conflictPaths = await applyStash(context, commit, options);
  if (!keepEntry && conflictPaths.length === 0) {
    await dropStash(context, index);
  }
  return {conflictPaths};
}

export async function getStashFiles(context, index = 0) {
  const stash = await readStash(
    context,
    (await getStash(context, index)).commit,
  );
  const changes = await context.trees.diffTrees(
    stash.baseTreeOid,
    stash.treeOid,
  );
  return sortBytewise([...changes, ...stash.untrackedChanges]);
}

/** Pops the entry with `oid` if it can, and returns `{state, paths}`, or null without one. */
export async function restoreAutoStash(context, oid) {
  const entry =
    oid && (await listStashes(context)).find(({commit}) => commit === oid);
  if (!entry) {
    return null;
  }
  try {
    await popStash(context, entry.index, {restoresIndex: true});
    return {state: 'restored', paths: []};
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return {state: 'conflict', paths: error.details.paths};
    }
    throw error;
  }
}

/**
 * Calls `task(stashOid)` with no uncommitted changes to tracked files. With
 * `autoStash` they are stashed first, and restored if `task` fails; otherwise they throw.
 */
export async function runWithCleanTree(context, {autoStash}, task) {
  const paths = await listUncommittedPaths(context);
  if (paths.length === 0) {
    return task(null);
  }
  if (!autoStash) {
    throw new AppError(
      'GIT_UNCOMMITTED_CHANGES',
      `paths have changes: ${paths}`,
      {paths},
    );
  }
  const stashOid = await saveStash(context);
  try {
    return await task(stashOid);
  } catch (error) {
    await recoverTransaction(context);
    await restoreAutoStash(context, stashOid);
    throw error;
  }
}
