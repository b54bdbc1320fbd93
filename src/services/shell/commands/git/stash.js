import {confirmDestruction} from 'services/gitPrompts/questions';
import {POP_RECOVERIES} from 'services/gitPrompts/recoveries';
import {createShellError} from '../../shellErrors';
import {assertOperandCount, parseCount} from '../../syntax/parseArguments';
import {getGitText, reportConflicts} from './gitHelpers';
import {requireConfirmation, runWithPrompts} from './gitPrompts';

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
  const {label} = await runWithPrompts(context, repository, () =>
    repository.pushStash({
      message: options.message ?? operand,
      includeUntracked: options.includesUntracked,
    }),
  );
  await context.writeLine(getGitText('savedStash', {label}));
}

async function applyStash(context, repository, index, keepEntry) {
  const {conflictPaths} = await runWithPrompts(
    context,
    repository,
    options => repository.popStash(index, {...options, keepEntry}),
    POP_RECOVERIES,
  );
  await reportConflicts(context, conflictPaths);
  // An entry with conflicts stays in the list.
  const isKept = keepEntry || conflictPaths.length > 0;
  await context.writeLine(
    getGitText(isKept ? 'appliedStash' : 'poppedStash', {
      name: `stash@{${index}}`,
    }),
  );
}

async function dropStash(context, repository, index) {
  const entry = (await repository.listStashes())[index];
  if (entry) {
    await requireConfirmation(context, promptContext =>
      confirmDestruction(promptContext, 'dropStash', {label: entry.label}),
    );
  }
  const {label, commit} = await repository.dropStash(index);
  await context.writeLine(getGitText('droppedStash', {label, commit}));
}

function assertNoPushOptions({message, includesUntracked}) {
  if (message !== undefined || includesUntracked) {
    throw createShellError('UNSUPPORTED_OPTION', {
      option: includesUntracked ? '-u' : '-m',
    });
  }
}

export async function runStash(context, repository) {
  const [action = 'push', ...operands] = context.operands;
  if (action === 'push') {
    await pushStash(context, repository, operands);
    return;
  }
  assertNoPushOptions(context.options);
  if (action === 'list') {
    assertOperandCount(operands, 0, 0);
    for (const {label} of await repository.listStashes()) {
      await context.writeLine(label);
    }
  } else if (action === 'pop' || action === 'apply') {
    const index = parseStashIndex(operands);
    await applyStash(context, repository, index, action === 'apply');
  } else if (action === 'drop') {
    await dropStash(context, repository, parseStashIndex(operands));
  } else {
    throw createShellError('UNSUPPORTED_SUBCOMMAND', {name: `stash ${action}`});
  }
}
