import {CommitQueue} from './CommitQueue';

// Excluded commits that are read after the dates say stop, in case a clock was wrong.
const CLOCK_SKEW_COMMIT_COUNT = 20;

/** Returns the commits reachable from `includedOids` but not from `excludedOids`. */
export async function listExclusiveCommits(
  {commits, disk},
  includedOids,
  excludedOids,
) {
  const queue = new CommitQueue();
  const visited = new Map();
  const included = new Map();
  const pendingOids = new Set();

  async function visitCommit(oid, isExcluded) {
    // A commit is queued again only when it turns out to be excluded.
    if (visited.has(oid) && (!isExcluded || visited.get(oid))) {
      return;
    }
    const commit = await commits.readCommit(oid);
    visited.set(oid, isExcluded);
    queue.addCommit(commit);
    if (isExcluded) {
      included.delete(oid);
      pendingOids.delete(oid);
    } else {
      included.set(oid, commit);
      pendingOids.add(oid);
    }
  }

  for (const oid of excludedOids) {
    await visitCommit(oid, true);
  }
  for (const oid of includedOids) {
    await visitCommit(oid, false);
  }
  let oldestIncludedTime = Infinity;
  let remainingCount = CLOCK_SKEW_COMMIT_COUNT;
  while (queue.size > 0 && included.size > 0 && remainingCount > 0) {
    const {oid, parentOids, committedAt} = queue.takeCommit();
    if (pendingOids.delete(oid)) {
      oldestIncludedTime = Math.min(oldestIncludedTime, committedAt);
    } else if (pendingOids.size === 0 && committedAt < oldestIncludedTime) {
      remainingCount--;
    }
    for (const parentOid of parentOids) {
      await visitCommit(parentOid, visited.get(oid));
    }
    await disk.yieldIfNeeded();
  }
  return [...included.values()];
}

export async function isReachable(context, oid, tipOids) {
  return (
    tipOids.length > 0 &&
    (await listExclusiveCommits(context, [oid], tipOids)).length === 0
  );
}

/** Returns `{aheadCount, behindCount}`, which are 0 if either oid is null. */
export async function countDivergence(context, oid, upstreamOid) {
  if (!oid || !upstreamOid) {
    return {aheadCount: 0, behindCount: 0};
  }
  const ahead = await listExclusiveCommits(context, [oid], [upstreamOid]);
  const behind = await listExclusiveCommits(context, [upstreamOid], [oid]);
  return {aheadCount: ahead.length, behindCount: behind.length};
}

/** Returns the best common ancestors of `oid` and any of `otherOids`. */
export async function findMergeBases(context, oid, otherOids) {
  const exclusiveCommits = await listExclusiveCommits(
    context,
    [oid],
    otherOids,
  );
  if (exclusiveCommits.length === 0) {
    return [oid];
  }
  const exclusiveOids = new Set(exclusiveCommits.map(commit => commit.oid));
  const candidateOids = [
    ...new Set(exclusiveCommits.flatMap(commit => commit.parentOids)),
  ].filter(parentOid => !exclusiveOids.has(parentOid));

  const baseOids = [];
  for (const candidateOid of candidateOids) {
    const otherCandidates = candidateOids.filter(
      other => other !== candidateOid,
    );
    if (!(await isReachable(context, candidateOid, otherCandidates))) {
      baseOids.push(candidateOid);
    }
  }
  return baseOids;
}
