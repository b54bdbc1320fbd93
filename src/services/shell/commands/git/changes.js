import {formatShortOid} from 'utils/formatShortOid';
import {forEachTransfer} from '../../fileOperations';
import {createShellError} from '../../shellErrors';
import {assertOperandCount} from '../../syntax/parseArguments';
import {
  getGitText,
  getRequiredStatus,
  reportAutoStash,
  resolvePaths,
} from './gitHelpers';
import {runWithPrompts} from './gitPrompts';

const ALL_PATHS = [''];

export async function runInit(context, repository) {
  assertOperandCount(context.operands, 0, 0);
  await repository.initRepository();
  await context.writeLine(getGitText('initialized'));
}

export async function runAdd(context, repository) {
  const {options, operands} = context;
  const {includesAll, isTrackedOnly, isForced} = options;
  assertOperandCount(operands, includesAll || isTrackedOnly ? 0 : 1);
  await repository.stagePaths(
    operands.length > 0 ? resolvePaths(context) : ALL_PATHS,
    {isTrackedOnly, force: isForced},
  );
}

/** Discards the unstaged changes in the operands, after the user confirms. */
export async function discardChanges(context, repository) {
  const paths = resolvePaths(context);
  const isConfirmed = await context.shell.services.prompts.confirm({
    title: getGitText('discardTitle'),
    message: getGitText('discardMessage', {
      paths: paths.map(path => `/${path}`).join(', '),
    }),
    label: getGitText('discard'),
  });
  if (!isConfirmed) {
    throw createShellError('NOTHING_DISCARDED');
  }
  await repository.discardPaths(paths, {includeUntracked: false});
}

export async function runRestore(context, repository) {
  assertOperandCount(context.operands, 1);
  await (context.options.isStaged
    ? repository.unstagePaths(resolvePaths(context))
    : discardChanges(context, repository));
}

export async function runRemove(context, repository) {
  const {keepsFiles, isRecursive, isForced} = context.options;
  assertOperandCount(context.operands, 1);
  const paths = await repository.removePaths(resolvePaths(context), {
    keepsFiles,
    isRecursive,
    force: isForced,
  });
  for (const path of paths) {
    await context.writeLine(getGitText('removed', {path}));
  }
}

export async function runMove(context, repository) {
  assertOperandCount(context.operands, 2);
  await forEachTransfer(context, (source, destinationPath) =>
    repository.movePath(source.path, destinationPath),
  );
}

async function getCommitMessage({options}, repository) {
  if (options.paragraphs) {
    return options.paragraphs.join('\n\n');
  }
  const {mergeMessage, headMessage} = await getRequiredStatus(repository);
  const message =
    options.amends && options.keepsMessage ? headMessage : mergeMessage;
  if (!message) {
    throw createShellError('GIT_MESSAGE_EMPTY');
  }
  return message;
}

export async function runCommit(context, repository) {
  const {options} = context;
  assertOperandCount(context.operands, 0, 0);
  const message = await getCommitMessage(context, repository);
  if (options.includesAll) {
    await repository.stagePaths(ALL_PATHS, {isTrackedOnly: true});
  }
  const {oid, branch, subject, stash} = await runWithPrompts(
    context,
    repository,
    () => repository.commit({message, amend: options.amends}),
  );
  await context.writeLine(
    `[${branch ?? 'HEAD'} ${formatShortOid(oid)}] ${subject}`,
  );
  await reportAutoStash(context, stash);
}
