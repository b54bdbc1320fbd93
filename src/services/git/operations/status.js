import {countDivergence, isReachable} from '../history/ancestry';
import {
  getOperation,
  listConflicts,
  MERGE_MESSAGE_PATH,
} from '../merge/mergeState';
import {canShowMarkers} from '../merge/mergeTrees';
import {REMOTE_PREFIX} from '../storage/RefStore';
import {isTrackedChange, scanWorkingTree} from '../workingTree/scanWorkingTree';

// Fewer files are quicker to hash again after a restart than the index is to write.
const MIN_SAVED_STAT_COUNT = 50;

/** Returns `{upstream, aheadCount, behindCount}` for a local branch. */
export async function describeUpstream(context, branch, oid) {
  const upstream = await context.config.getUpstream(branch);
  const upstreamOid = upstream && (await context.refs.readRef(upstream.ref));
  const divergence = await context.memoize(
    `divergence ${branch}`,
    [oid, upstreamOid],
    () => countDivergence(context, oid, upstreamOid),
  );
  return {upstream: upstreamOid ? upstream.name : null, ...divergence};
}

export async function isPushed(context, oid) {
  const tipOids = (await context.refs.listRefs(REMOTE_PREFIX)).map(
    ref => ref.oid,
  );
  return context.memoize('isPushed', [oid, tipOids.join()], () =>
    isReachable(context, oid, tipOids),
  );
}

/** Returns the paths of staged and unstaged changes to tracked files. */
export async function listUncommittedPaths(context) {
  const index = await context.readIndex();
  const {changes} = await scanWorkingTree(context, index);
  const allChanges = [
    ...(await context.listStagedChanges(index)),
    ...changes.filter(isTrackedChange),
  ];
  return [...new Set(allChanges.map(({path}) => path))].sort();
}

async function describeIndex(context, index) {
  const conflicts = [];
  for (const {path, stages} of listConflicts(index)) {
    const [hasBase, hasCurrent, hasIncoming] = stages.map(Boolean);
    const isBinary =
      hasCurrent &&
      hasIncoming &&
      !(await canShowMarkers(context, path, stages));
    conflicts.push({path, hasBase, hasCurrent, hasIncoming, isBinary});
  }
  const skippedPaths = [...index.keys()].filter(
    path => index.get(path).isSkipped,
  );
  return {conflicts, skippedPaths};
}

async function saveStats({indexFile}, index) {
  if (indexFile.unsavedStatCount >= MIN_SAVED_STAT_COUNT) {
    indexFile.unsavedStatCount = 0;
    // Status must work on a full disk, and the saved times only make it faster.
    await indexFile
      .refreshStats(index)
      .catch(error => console.warn('Index stats were not saved', error));
  }
}

export async function getStatus(context) {
  const {refs, commits, config, disk} = context;
  const head = await refs.readHead();
  const index = await context.readIndex();
  const stagedChanges = await context.listStagedChanges(index);
  const {changes, filteredPaths} = await scanWorkingTree(context, index);
  const operation = await getOperation(context, index);
  const mergeText =
    operation === 'merge' && (await disk.readText(MERGE_MESSAGE_PATH));
  await saveStats(context, index);

  return {
    branch: head.branch,
    headOid: head.oid,
    headMessage: head.oid && (await commits.readCommit(head.oid)).message,
    ...(await describeUpstream(context, head.branch, head.oid)),
    ...(await context.memoize('indexSummary', [index], () =>
      describeIndex(context, index),
    )),
    staged: stagedChanges.map(({path, status}) => ({path, status})),
    unstaged: changes,
    filteredPaths,
    operation,
    mergeMessage: mergeText ? mergeText.replace(/^#.*$/gm, '').trim() : null,
    canAmend:
      Boolean(head.oid) && !operation && !(await isPushed(context, head.oid)),
    hasRemote: (await config.listRemotes()).length > 0,
  };
}
