import {createShellError} from '../../shellErrors';
import {assertOperandCount, parseCount} from '../../syntax/parseArguments';
import {getGitText, reportConflicts} from './gitHelpers';

function parseStashIndex(operands) {
  assertOperandCount(operands, 0, 1);
  return parseCount(operands[0]?.replace(/^stash@\{(\d+)\}$/, '$1'), 0);
}

// The message may be an operand, as in `git stash push "wip"`. Git reads that
// operand as a path, so one that names a file is refused.
async function pushStash(context, repository, operands) {
  const {shell, files, options, separatorIndex} = context;
  const takesMessage = options.message === undefined && separatorIndex === null;
  assertOperandCount(operands, 0, takesMessage ? 1 : 0);
  const [operand] = operands;
  const isPath =
    operand &&
    !operand.includes('..') &&
    (await files.exists(`${shell.workingDirectory}/${operand}`));
  if (isPath) {
    throw createShellError('STASH_PATH_UNSUPPORTED', {path: operand});
  }
  const {label} = await repository.pushStash({
    message: options.message ?? operand,
    includeUntracked: options.includesUntracked,
  });
  await context.writeLine(getGitText('savedStash', {label}));
}

async function applyStash(context, repository, index, keepEntry) {
  const {conflictPaths} = await repository.popStash(index, {keepEntry});
  await reportConflicts(context, conflictPaths);
  await context.writeLine(
    getGitText(keepEntry ? 'appliedStash' : 'poppedStash', {
      name: `stash@{${index}}`,
    }),
  );
}

export async function runStash(context, repository) {
  const [action = 'push', ...operands] = context.operands;
  if (action === 'push') {
    await pushStash(context, repository, operands);
  } else if (action === 'list') {
    assertOperandCount(operands, 0, 0);
    for (const {label} of await repository.listStashes()) {
      await context.writeLine(label);
    }
  } else if (action === 'pop' || action === 'apply') {
    const index = parseStashIndex(operands);
    await applyStash(context, repository, index, action === 'apply');
  } else if (action === 'drop') {
    const {label, commit} = await repository.dropStash(
      parseStashIndex(operands),
    );
    await context.writeLine(getGitText('droppedStash', {label, commit}));
  } else {
    throw createShellError('UNSUPPORTED_SUBCOMMAND', {name: `stash ${action}`});
  }
}
