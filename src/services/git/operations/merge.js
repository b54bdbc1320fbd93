import {AppError} from 'utils/AppError';
import {findMergeBases} from '../history/ancestry';
import {resolveRevision} from '../history/resolveRevision';
import {
  assertNoOperation,
  formatRestoreState,
  MERGE_HEAD_PATH,
  MERGE_MESSAGE_PATH,
  RESTORE_STATE_PATH,
} from '../merge/mergeState';
import {
  createBaseTree,
  listConflictPaths,
  mergeTrees,
  toIndexChange,
} from '../merge/mergeTrees';
import {BRANCH_PREFIX} from '../repositorySummary';
import {getHeadUpdate, REMOTE_PREFIX} from '../storage/RefStore';
import {applyTransaction} from '../workingTree/transaction';
import {planCheckout} from './branches';
import {restoreAutoStash, runWithCleanTree} from './stash';

async function formatMessage({refs}, head, name) {
  let kind = 'commit';
  if (await refs.readRef(BRANCH_PREFIX + name)) {
    kind = 'branch';
  } else if (await refs.readRef(REMOTE_PREFIX + name)) {
    kind = 'remote-tracking branch';
  }
  const isDefaultBranch = ['main', 'master'].includes(head.branch);
  const suffix = isDefaultBranch ? '' : ` into ${head.branch ?? 'HEAD'}`;
  return `Merge ${kind} '${name}'${suffix}\n`;
}

async function fastForward(context, {head, incoming}, options) {
  const plan = await planCheckout(context, incoming.treeOid);
  const controlFiles = getHeadUpdate(head, incoming.oid);
  await applyTransaction(context, {...plan, controlFiles}, options);
  return {outcome: 'fastForward', oid: incoming.oid, conflictPaths: []};
}

async function mergeDiverged(context, request, options) {
  const {head, incoming, name, baseOids, committer, autoStashOid} = request;
  const currentOid = await context.readHeadTreeOid();
  const baseOid = await createBaseTree(context, baseOids);
  const treeOids = {baseOid, currentOid, incomingOid: incoming.treeOid};
  const changes = await mergeTrees(context, treeOids, ['HEAD', name]);
  const plan = {fileChanges: changes, indexChanges: changes.map(toIndexChange)};
  const message = await formatMessage(context, head, name);

  const conflictPaths = listConflictPaths(changes);
  if (conflictPaths.length > 0) {
    const mergeOids = [incoming.oid];
    const controlFiles = {
      [RESTORE_STATE_PATH]: await formatRestoreState(context, {
        changes,
        mergeOids,
        autoStashOid,
      }),
      [MERGE_MESSAGE_PATH]: message,
      [MERGE_HEAD_PATH]: `${incoming.oid}\n`,
    };
    await applyTransaction(context, {...plan, controlFiles}, options);
    return {outcome: 'conflicts', oid: head.oid, conflictPaths};
  }
  const oid = await context.commits.writeCommit({
    treeOid: await context.trees.updateTree(currentOid, changes),
    parentOids: [head.oid, incoming.oid],
    message,
    committer,
  });
  await applyTransaction(
    context,
    {...plan, controlFiles: getHeadUpdate(head, oid)},
    options,
  );
  return {outcome: 'merged', oid, conflictPaths};
}

function assertCanMergeWithoutBase({commits}, revision, allowUnrelated) {
  // An empty base in place of the missing one would bring deleted files back.
  if (commits.shallowOids.size > 0) {
    throw new AppError(
      'GIT_SHALLOW_HISTORY',
      `${revision} shares no downloaded commit with HEAD`,
    );
  }
  if (!allowUnrelated) {
    throw new AppError(
      'GIT_UNRELATED_HISTORIES',
      `${revision} shares no commit with HEAD`,
    );
  }
}

/**
 * Merges `revision` into HEAD. `options.name` is its name in the message and markers.
 * With `options.allowUnrelated`, histories without a common commit merge against an empty tree.
 */
export async function merge(
  context,
  revision,
  {name = revision, allowUnrelated = false, ...options} = {},
) {
  await assertNoOperation(context);
  const head = await context.refs.readHead();
  const incoming = await resolveRevision(context, revision);
  const baseOids = head.oid
    ? await findMergeBases(context, incoming.oid, [head.oid])
    : [null];
  if (baseOids.length === 0) {
    assertCanMergeWithoutBase(context, revision, allowUnrelated);
  }
  if (baseOids[0] === incoming.oid) {
    return {outcome: 'upToDate', oid: head.oid, conflictPaths: [], stash: null};
  }
  const isFastForward = baseOids.includes(head.oid);
  const committer = isFastForward ? null : await context.createCommitter();
  const mergeCommit = isFastForward ? fastForward : mergeDiverged;

  const {autoStashOid, ...result} = await runWithCleanTree(
    context,
    options,
    async stashOid => {
      const request = {
        head,
        incoming,
        name,
        baseOids,
        committer,
        autoStashOid: stashOid,
      };
      return {
        ...(await mergeCommit(context, request, options)),
        autoStashOid: stashOid,
      };
    },
  );
  const stash =
    autoStashOid && result.outcome === 'conflicts'
      ? {state: 'pending', paths: []}
      : await restoreAutoStash(context, autoStashOid);
  return {...result, stash};
}
