import {askQuestion, confirmDestruction} from './questions';
import {requestForm} from './requestForm';

// The `recoveries` of runWithRecovery, shared by the Git screen and the terminal.

/** Returns the recovery for GIT_UNCOMMITTED_CHANGES that asks the question `key`. */
const createStashRecovery =
  key =>
  async (context, {paths}) => {
    await askQuestion(context, key, {paths});
    return {autoStash: true};
  };

export async function requestBranchName({services, repository}, startLabel) {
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

async function offerUnrelatedMerge(context) {
  await askQuestion(context, 'mergeUnrelated');
  return {allowUnrelated: true};
}

export const SWITCH_RECOVERIES = {
  GIT_UNCOMMITTED_CHANGES: createStashRecovery('stashAndSwitch'),
  GIT_ORPHANED_COMMITS: offerBranchForOrphans,
};

export const MERGE_RECOVERIES = {
  GIT_UNCOMMITTED_CHANGES: createStashRecovery('stashAndMerge'),
  GIT_UNRELATED_HISTORIES: offerUnrelatedMerge,
};

export const PULL_RECOVERIES = {
  GIT_UNCOMMITTED_CHANGES: createStashRecovery('stashAndPull'),
  GIT_UNRELATED_HISTORIES: offerUnrelatedMerge,
};

export const DELETE_BRANCH_RECOVERIES = {
  GIT_BRANCH_UNMERGED: async (context, {name}) => {
    await confirmDestruction(context, 'deleteUnmergedBranch', {name});
    return {force: true};
  },
};

export const POP_RECOVERIES = {
  GIT_STASH_CONFLICT: async (context, {paths}) => {
    await askQuestion(context, 'stashConflict', {paths});
    return {allowConflicts: true};
  },
};
