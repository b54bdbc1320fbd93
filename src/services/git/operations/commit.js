import {AppError} from 'utils/AppError';
import {getPaths} from '../entries';
import {createNoCommitsError} from '../history/resolveRevision';
import {
  assertNoForeignOperation,
  assertNoOperation,
  CLEARED_MERGE_STATE,
  listConflicts,
  MERGE_HEAD_PATH,
  MERGE_MESSAGE_PATH,
  readMergeOids,
  readRestoreState,
} from '../merge/mergeState';
import {BRANCH_PREFIX} from '../repositorySummary';
import {getHeadUpdate} from '../storage/RefStore';
import {applyTransaction} from '../workingTree/transaction';
import {restoreAutoStash} from './stash';
import {isPushed} from './status';

function cleanMessage(message) {
  const lines = message.replace(/\0/g, '').split(/\r?\n/);
  const text = lines
    .map(line => line.trimEnd())
    .join('\n')
    .trim();
  if (text === '') {
    throw new AppError('GIT_MESSAGE_EMPTY', 'message is empty');
  }
  return text;
}

async function readRewritableCommit(context, head) {
  await assertNoOperation(context);
  if (!head.oid) {
    throw createNoCommitsError();
  }
  // The parents of a shallow clone's oldest commit exist only on the remote.
  if (
    context.commits.shallowOids.has(head.oid) ||
    (await isPushed(context, head.oid))
  ) {
    throw new AppError(
      'GIT_COMMIT_PUSHED',
      `${head.oid} is on a remote branch`,
    );
  }
  return context.commits.readCommit(head.oid);
}

/** Commits the index. An amend without a `message` keeps the previous one. */
export async function commit(context, {message, amend}) {
  const {refs, trees, commits} = context;
  await assertNoForeignOperation(context);
  const head = await refs.readHead();
  const index = await context.readIndex();
  const paths = getPaths(listConflicts(index));
  if (paths.length > 0) {
    throw new AppError('GIT_UNRESOLVED_CONFLICTS', `paths conflict: ${paths}`, {
      paths,
    });
  }
  const amendedCommit = amend
    ? await readRewritableCommit(context, head)
    : null;
  const mergeOids = await readMergeOids(context);
  const changes = await context.listStagedChanges(index);
  if (changes.length + mergeOids.length === 0 && !amend) {
    throw new AppError('GIT_NOTHING_TO_COMMIT', 'index equals HEAD');
  }

  const oid = await commits.writeCommit({
    message: cleanMessage(message ?? amendedCommit?.message ?? ''),
    committer: await context.createCommitter(),
    author: amendedCommit?.author,
    parentOids:
      amendedCommit?.parentOids ?? [head.oid, ...mergeOids].filter(Boolean),
    treeOid: await trees.updateTree(await context.readHeadTreeOid(), changes),
  });
  const {subject} = await commits.readCommit(oid);
  const restoreState = await readRestoreState(context);
  await applyTransaction(context, {
    controlFiles: {...getHeadUpdate(head, oid), ...CLEARED_MERGE_STATE},
  });
  const stash = await restoreAutoStash(context, restoreState?.autoStashOid);
  return {oid, branch: head.branch, subject, stash};
}

/** Removes the last commit and leaves its changes staged. A merge becomes unfinished again. */
export async function undoCommit(context) {
  const head = await context.refs.readHead();
  const {parentOids, message} = await readRewritableCommit(context, head);
  const [parentOid, ...mergeOids] = parentOids;
  if (parentOid) {
    const mergeState = mergeOids.length > 0 && {
      [MERGE_HEAD_PATH]: `${mergeOids.join('\n')}\n`,
      [MERGE_MESSAGE_PATH]: `${message}\n`,
    };
    await applyTransaction(context, {
      controlFiles: {...mergeState, ...getHeadUpdate(head, parentOid)},
    });
  } else if (head.branch) {
    await context.refs.updateRefs(
      new Map([[BRANCH_PREFIX + head.branch, null]]),
    );
  } else {
    throw new AppError('GIT_DETACHED_HEAD', 'a detached HEAD needs a commit');
  }
  return {message};
}
