import {createShellError} from '../../shellErrors';
import {assertOperandCount} from '../../syntax/parseArguments';
import {discardChanges} from './changes';
import {
  getGitText,
  offerStash,
  reportAutoStash,
  reportMerge,
  resolvePaths,
  shortenOid,
} from './gitHelpers';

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

export async function runBranch(context, repository) {
  const {options, operands} = context;
  const deletes = options.deletes || options.forcesDeletion;
  if (options.includesAll || options.showsOnlyRemotes) {
    assertOperandCount(operands, 0, 0);
  }
  if (deletes) {
    assertOperandCount(operands, 1);
    for (const name of operands) {
      const force = options.forcesDeletion;
      const {oid} = await repository.deleteBranch(name, {force});
      await context.writeLine(
        getGitText('deletedBranch', {name, oid: shortenOid(oid)}),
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
  await offerStash(context, 'stashAndSwitch', ({autoStash}) =>
    repository.createBranch(branch, {
      startPoint: context.operands[0],
      shouldSwitch: true,
      autoStash,
    }),
  );
  await context.writeLine(getGitText('switchedToNew', {branch}));
}

async function switchToTarget(context, repository, {detach}) {
  assertOperandCount(context.operands, 1, 1);
  const {branch, oid, didStash} = await offerStash(
    context,
    'stashAndSwitch',
    ({autoStash}) =>
      repository.switchBranch(context.operands[0], {autoStash, detach}),
  );
  if (didStash) {
    await context.writeLine(getGitText('stashedChanges'));
  }
  await context.writeLine(
    branch
      ? getGitText('switched', {branch})
      : getGitText('detachedAt', {oid: shortenOid(oid)}),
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

// As in git, an operand is a branch, else a path that exists, else a commit.
export async function runCheckout(context, repository) {
  const {files, options, operands, separatorIndex} = context;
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
  return (await files.exists(resolvePaths(context)[0]))
    ? discardChanges(context, repository)
    : switchToTarget(context, repository, {detach: true});
}

export async function runMerge(context, repository) {
  const {options, operands} = context;
  if (options.aborts) {
    assertOperandCount(operands, 0, 0);
    await reportAutoStash(context, (await repository.abortMerge()).stash);
    return;
  }
  assertOperandCount(operands, 1, 1);
  const result = await offerStash(context, 'stashAndMerge', ({autoStash}) =>
    repository.merge(operands[0], {autoStash}),
  );
  await reportMerge(context, result);
}
