import {AppError} from 'utils/AppError';
import {getBranchNameError} from '../branchNames';
import {isReachable, listExclusiveCommits} from '../history/ancestry';
import {resolveRevision} from '../history/resolveRevision';
import {assertNoOperation} from '../merge/mergeState';
import {
  BRANCH_PREFIX,
  formatAttachedHead,
  HEAD_PATH,
} from '../repositorySummary';
import {createUpstream} from '../storage/Config';
import {getBranchPath, REMOTE_PREFIX} from '../storage/RefStore';
import {applyTransaction} from '../workingTree/transaction';
import {readRefLabels} from './history';
import {runWithCleanTree} from './stash';
import {describeUpstream} from './status';

const createBranchError = (code, name) =>
  new AppError(code, `branch name is refused: ${name}`, {name});

const getAttachedHeadUpdate = branch => ({
  [HEAD_PATH]: formatAttachedHead(branch),
});

async function describeTip({commits}, {name, oid}) {
  const {subject, committedAt} = await commits.readCommit(oid);
  return {name, oid, subject, timestamp: committedAt};
}

export async function listBranches(context) {
  const {refs} = context;
  const head = await refs.readHead();
  const branches = {local: [], remote: []};
  for (const ref of await refs.listRefs(BRANCH_PREFIX)) {
    branches.local.push({
      ...(await describeTip(context, ref)),
      ...(await describeUpstream(context, ref.name, ref.oid)),
      isCurrent: ref.name === head.branch,
    });
  }
  for (const ref of await refs.listRefs(REMOTE_PREFIX)) {
    branches.remote.push(await describeTip(context, ref));
  }
  return branches;
}

/** Returns the plan that takes a clean working tree and index from HEAD to `treeOid`. */
export async function planCheckout(context, treeOid) {
  const changes = await context.trees.diffTrees(
    await context.readHeadTreeOid(),
    treeOid,
  );
  return {fileChanges: changes, indexChanges: changes};
}

async function assertNoOrphans(context, targetOid) {
  const head = await context.refs.readHead();
  if (head.branch) {
    return;
  }
  const labelledOids = [...(await readRefLabels(context, {})).keys()];
  const orphans = await listExclusiveCommits(
    context,
    [head.oid],
    [...labelledOids, targetOid],
  );
  if (orphans.length > 0) {
    throw new AppError('GIT_ORPHANED_COMMITS', `no ref reaches ${head.oid}`, {
      commitCount: orphans.length,
    });
  }
}

async function checkOut(context, {branch, oid, controlFiles}, options) {
  await assertNoOperation(context);
  if (!options.allowOrphans) {
    await assertNoOrphans(context, oid);
  }
  const headUpdate = branch
    ? getAttachedHeadUpdate(branch)
    : {[HEAD_PATH]: `${oid}\n`};
  return runWithCleanTree(context, options, async stashOid => {
    await applyTransaction(context, {
      ...(await planCheckout(context, await context.commits.readTreeOid(oid))),
      controlFiles: {...controlFiles, ...headUpdate},
    });
    return {branch, oid, didStash: Boolean(stashOid)};
  });
}

/** Returns the upstream that `name`, as "origin/x" or "x", stands for, or null. */
async function findRemoteBranch({config, refs}, name) {
  for (const remote of await config.listRemotes()) {
    const prefix = `${remote.name}/`;
    const branch = name.startsWith(prefix) ? name.slice(prefix.length) : name;
    const upstream = createUpstream(remote.name, branch);
    if (await refs.readRef(upstream.ref)) {
      return upstream;
    }
  }
  return null;
}

async function assertNewBranchName({refs}, name) {
  const branches = await refs.listRefs(BRANCH_PREFIX);
  const error = getBranchNameError(
    name,
    branches.map(branch => branch.name),
  );
  if (error) {
    throw error;
  }
}

export async function createBranch(context, name, options = {}) {
  const {refs, config, disk} = context;
  const {startPoint, shouldSwitch} = options;
  const branch = name.normalize('NFC');
  await assertNewBranchName(context, branch);
  const head = await refs.readHead();
  if (shouldSwitch && !head.oid && !startPoint) {
    await applyTransaction(context, {
      controlFiles: getAttachedHeadUpdate(branch),
    });
    return {branch, oid: null, didStash: false};
  }

  const {oid} = await resolveRevision(context, startPoint ?? 'HEAD');
  const controlFiles = {[getBranchPath(branch)]: `${oid}\n`};
  let result = {branch, oid, didStash: false};
  await disk.removeEmptyTree(getBranchPath(branch));
  if (!shouldSwitch) {
    await applyTransaction(context, {controlFiles});
  } else if (oid === head.oid) {
    await assertNoOperation(context);
    await applyTransaction(context, {
      controlFiles: {...controlFiles, ...getAttachedHeadUpdate(branch)},
    });
  } else {
    result = await checkOut(context, {branch, oid, controlFiles}, options);
  }
  // Under another name, a push would update the remote branch that this one started from.
  const upstream = startPoint && (await findRemoteBranch(context, startPoint));
  if (upstream && upstream.name === startPoint && upstream.branch === branch) {
    await config.setUpstream(branch, upstream);
  }
  return result;
}

export async function switchBranch(context, target, options = {}) {
  const {refs} = context;
  if (options.detach) {
    const {oid} = await resolveRevision(context, target);
    return checkOut(context, {branch: null, oid}, options);
  }
  const head = await refs.readHead();
  if (target === head.branch) {
    return {...head, didStash: false};
  }
  const oid = await refs.readRef(BRANCH_PREFIX + target);
  if (oid) {
    return checkOut(context, {branch: target, oid}, options);
  }
  const upstream = await findRemoteBranch(context, target);
  if (!upstream) {
    throw createBranchError('GIT_BRANCH_NOT_FOUND', target);
  }
  if (await refs.readRef(BRANCH_PREFIX + upstream.branch)) {
    return switchBranch(context, upstream.branch, options);
  }
  return createBranch(context, upstream.branch, {
    ...options,
    startPoint: upstream.name,
    shouldSwitch: true,
  });
}

export async function deleteBranch(context, name, {force} = {}) {
  const {refs, config} = context;
  const head = await refs.readHead();
  if (name === head.branch) {
    throw createBranchError('GIT_BRANCH_CURRENT', name);
  }
  const oid = await refs.readRef(BRANCH_PREFIX + name);
  if (!oid) {
    throw createBranchError('GIT_BRANCH_NOT_FOUND', name);
  }
  const upstream = await config.getUpstream(name);
  const tipOids = [head.oid, upstream && (await refs.readRef(upstream.ref))];
  if (!force && !(await isReachable(context, oid, tipOids.filter(Boolean)))) {
    throw createBranchError('GIT_BRANCH_UNMERGED', name);
  }
  await refs.updateRefs(new Map([[BRANCH_PREFIX + name, null]]));
  if (upstream) {
    await config.setUpstream(name, null);
  }
  return {oid};
}
