import {formatShortOid} from 'utils/formatShortOid';
import {confirmAbort} from 'services/gitPrompts/questions';
import {
  DELETE_BRANCH_RECOVERIES,
  MERGE_RECOVERIES,
  SWITCH_RECOVERIES,
} from 'services/gitPrompts/recoveries';
import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {isSameOrDescendant} from 'utils/paths';
import {createShellError} from '../../shellErrors';
import {assertOperandCount} from '../../syntax/parseArguments';
import {discardChanges} from './changes';
import {
  getGitText,
  getRequiredStatus,
  reportAutoStash,
  reportMerge,
  resolvePaths,
} from './gitHelpers';
import {requireConfirmation, runWithPrompts} from './gitPrompts';

async function writeBranchList(context, repository) {
  const {includesAll, showsOnlyRemotes} = context.options;
  const {local, remote} = await repository.listBranches();
  for (const {name, isCurrent} of showsOnlyRemotes ? [] : local) {
    await context.writeLine(
      isCurrent ? `* ${context.styleText('green', name)}` : `  ${name}`,
    );
  }
  for (const {name} of includesAll || showsOnlyRemotes ? remote : []) {
    const label = showsOnlyRemotes ? name : `remotes/${name}`;
    await context.writeLine(`  ${context.styleText('red', label)}`);
  }
}

/** With -D, an unmerged branch is deleted once the user confirms. */
async function deleteBranch(context, repository, name) {
  if (!context.options.forcesDeletion) {
    return repository.deleteBranch(name);
  }
  return requireConfirmation(
    context,
    promptContext =>
      runWithRecovery(
        promptContext,
        options => repository.deleteBranch(name, options),
        DELETE_BRANCH_RECOVERIES,
      ),
    'NOTHING_DELETED',
  );
}

export async function runBranch(context, repository) {
  const {options, operands} = context;
  const deletes = options.deletes || options.forcesDeletion;
  if (options.includesAll || options.showsOnlyRemotes) {
    assertOperandCount(operands, 0, 0);
  }
  if (deletes) {
    assertOperandCount(operands, 1);
    for (const name of operands) {
      const {oid} = await deleteBranch(context, repository, name);
      await context.writeLine(
        getGitText('deletedBranch', {name, oid: formatShortOid(oid)}),
      );
    }
  } else if (operands.length > 0) {
    assertOperandCount(operands, 1, 2);
    await repository.createBranch(operands[0], {startPoint: operands[1]});
  } else {
    await writeBranchList(context, repository);
  }
}

async function switchToNewBranch(context, repository) {
  const branch = context.options.newBranchName;
  assertOperandCount(context.operands, 0, 1);
  const {didStash} = await runWithPrompts(
    context,
    repository,
    options =>
      repository.createBranch(branch, {
        ...options,
        startPoint: context.operands[0],
        shouldSwitch: true,
      }),
    SWITCH_RECOVERIES,
  );
  if (didStash) {
    await context.writeLine(getGitText('stashedChanges'));
  }
  await context.writeLine(getGitText('switchedToNew', {branch}));
}

async function switchToTarget(context, repository, {detach}) {
  assertOperandCount(context.operands, 1, 1);
  const {branch, oid, didStash} = await runWithPrompts(
    context,
    repository,
    options =>
      repository.switchBranch(context.operands[0], {...options, detach}),
    SWITCH_RECOVERIES,
  );
  if (didStash) {
    await context.writeLine(getGitText('stashedChanges'));
  }
  await context.writeLine(
    branch
      ? getGitText('switched', {branch})
      : getGitText('detachedAt', {oid: formatShortOid(oid)}),
  );
}

export function runSwitch(context, repository) {
  const {newBranchName, detaches} = context.options;
  return newBranchName === undefined
    ? switchToTarget(context, repository, {detach: detaches})
    : switchToNewBranch(context, repository);
}

async function isBranchName(repository, target) {
  const {local, remote} = await repository.listBranches();
  return (
    [...local, ...remote].some(({name}) => name === target) ||
    remote.some(({name}) => name.slice(name.indexOf('/') + 1) === target)
  );
}

async function isWorkingTreePath({files}, repository, path) {
  if (await files.exists(path)) {
    return true;
  }
  const {unstaged} = await getRequiredStatus(repository);
  return unstaged.some(change => isSameOrDescendant(change.path, path));
}

// As in git, an operand is a branch, else an existing or deleted path, else a commit.
export async function runCheckout(context, repository) {
  const {options, operands, separatorIndex} = context;
  if (options.newBranchName !== undefined) {
    return switchToNewBranch(context, repository);
  }
  assertOperandCount(operands, 1);
  if (separatorIndex > 0) {
    throw createShellError('UNSUPPORTED_SYNTAX', {syntax: `${operands[0]} --`});
  }
  if (separatorIndex === 0) {
    return discardChanges(context, repository);
  }
  if (await isBranchName(repository, operands[0])) {
    return switchToTarget(context, repository, {detach: false});
  }
  const [path] = resolvePaths(context);
  return (await isWorkingTreePath(context, repository, path))
    ? discardChanges(context, repository)
    : switchToTarget(context, repository, {detach: true});
}

async function abortMerge(context, repository) {
  const {operation} = await getRequiredStatus(repository);
  if (operation) {
    await requireConfirmation(context, promptContext =>
      confirmAbort(promptContext, operation),
    );
  }
  await reportAutoStash(context, (await repository.abortMerge()).stash);
}

export async function runMerge(context, repository) {
  const {options, operands} = context;
  if (options.aborts) {
    assertOperandCount(operands, 0, 0);
    await abortMerge(context, repository);
    return;
  }
  assertOperandCount(operands, 1, 1);
  const result = await runWithPrompts(
    context,
    repository,
    mergeOptions => repository.merge(operands[0], mergeOptions),
    MERGE_RECOVERIES,
  );
  await reportMerge(context, result);
}
