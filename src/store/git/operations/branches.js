import {requestForm} from '../requestForm';
import {createStashRecovery, reportMerge} from './mergeFlow';
import {askQuestion, confirmDestruction, showResult} from './questions';
import {runWithRecovery} from './runWithRecovery';

async function requestBranchName({services, repository}, startLabel) {
  const {local} = await repository.listBranches();
  const existingNames = local.map(branch => branch.name);
  const {name} = await requestForm(services, 'branch', {
    existingNames,
    startLabel,
  });
  return name;
}

async function offerBranchForOrphans(context, {commitCount}) {
  const choiceId = await askQuestion(context, 'orphans', {count: commitCount}, [
    {id: 'keep'},
    {id: 'leave'},
  ]);
  if (choiceId === 'leave') {
    return {allowOrphans: true};
  }
  await context.repository.createBranch(
    await requestBranchName(context, 'HEAD'),
  );
}

const SWITCH_RECOVERIES = {
  GIT_UNCOMMITTED_CHANGES: createStashRecovery('stashAndSwitch'),
  GIT_ORPHANED_COMMITS: offerBranchForOrphans,
};

/** Creates a branch at the revision `startPoint`, or at HEAD, and switches to it. */
export async function createBranch(
  context,
  {startPoint, startLabel = startPoint},
) {
  const {repository, status} = context;
  const name = await requestBranchName(
    context,
    startLabel ?? status.branch ?? 'HEAD',
  );
  const {didStash} = await runWithRecovery(
    context,
    options =>
      repository.createBranch(name, {
        ...options,
        startPoint,
        shouldSwitch: true,
      }),
    SWITCH_RECOVERIES,
  );
  showResult(context, didStash ? 'stashedAndSwitched' : 'switched', {name});
}

/** With `detach`, `name` is a revision, which the user knows as `label`. */
export async function switchBranch(context, {name, label, detach}) {
  const {branch, didStash} = await runWithRecovery(
    context,
    options => context.repository.switchBranch(name, {...options, detach}),
    SWITCH_RECOVERIES,
  );
  showResult(context, didStash ? 'stashedAndSwitched' : 'switched', {
    name: branch ?? label,
  });
}

export async function deleteBranch(context, {name}) {
  await confirmDestruction(context, 'deleteBranch', {name});
  await runWithRecovery(
    context,
    options => context.repository.deleteBranch(name, options),
    {
      GIT_BRANCH_UNMERGED: async () => {
        await confirmDestruction(context, 'deleteUnmergedBranch', {name});
        return {force: true};
      },
    },
  );
  showResult(context, 'branchDeleted', {name});
}

export async function mergeBranch(context, {name}) {
  const result = await runWithRecovery(
    context,
    options => context.repository.merge(name, options),
    {
      GIT_UNCOMMITTED_CHANGES: createStashRecovery('stashAndMerge'),
    },
  );
  await reportMerge(context, result, 'merged', {name});
}
