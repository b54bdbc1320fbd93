import {confirmDestruction} from 'services/gitPrompts/questions';
import {PULL_RECOVERIES} from 'services/gitPrompts/recoveries';
import {createShellError} from '../../shellErrors';
import {assertOperandCount} from '../../syntax/parseArguments';
import {applyStyle} from '../../textStyles';
import {getGitText, getRequiredStatus, reportMerge} from './gitHelpers';
import {requireConfirmation, runWithPrompts} from './gitPrompts';

const DEFAULT_REMOTE_NAME = 'origin';

async function assertRemotePresence(repository, name, isExpected) {
  const remotes = await repository.listRemotes();
  if (remotes.some(remote => remote.name === name) !== isExpected) {
    throw createShellError(isExpected ? 'REMOTE_MISSING' : 'REMOTE_EXISTS', {
      name,
    });
  }
}

export async function runRemote(context, repository) {
  const [action, ...operands] = context.operands;
  const [name, url] = operands;
  if (action === undefined) {
    for (const remote of await repository.listRemotes()) {
      await context.writeLine(
        context.options.showsUrls
          ? `${remote.name}\t${remote.url}`
          : remote.name,
      );
    }
  } else if (action === 'add' || action === 'set-url') {
    assertOperandCount(operands, 2, 2);
    await assertRemotePresence(repository, name, action === 'set-url');
    await repository.setRemote(url, name);
  } else if (action === 'remove' || action === 'rm') {
    assertOperandCount(operands, 1, 1);
    await assertRemotePresence(repository, name, true);
    await requireConfirmation(
      context,
      promptContext =>
        confirmDestruction(promptContext, 'removeRemote', {name}),
      'NOTHING_DELETED',
    );
    await repository.removeRemote(name);
  } else {
    throw createShellError('UNSUPPORTED_SUBCOMMAND', {
      name: `remote ${action}`,
    });
  }
}

// Transfers use the current branch and its remote, so operands may only repeat those.
async function assertDefaultTarget({operands}, repository, maxOperandCount) {
  assertOperandCount(operands, 0, maxOperandCount);
  if (operands.length === 0) {
    return;
  }
  const {branch, upstream} = await getRequiredStatus(repository);
  const remoteName = upstream?.split('/')[0] ?? DEFAULT_REMOTE_NAME;
  const [typedRemoteName, typedBranch = 'HEAD'] = operands;
  const isCurrentBranch =
    typedBranch === 'HEAD' ||
    (typedBranch === branch &&
      (upstream === null || upstream === `${remoteName}/${branch}`));
  if (typedRemoteName !== remoteName || !isCurrentBranch) {
    throw createShellError('TARGET_UNSUPPORTED', {target: operands.join(' ')});
  }
}

// Each phase is named once, on the screen only.
function createTransferOptions({terminal, signal}) {
  const reportedPhases = new Set();
  function onProgress({phase}) {
    if (!reportedPhases.has(phase)) {
      reportedPhases.add(phase);
      terminal.writeOutput(
        `${applyStyle('muted', getGitText(`progress.${phase}`))}\n`,
      );
    }
  }
  return {signal, onProgress};
}

/** Calls the repository's method `methodName` with progress and Ctrl-C, asking for what is missing. */
function callRemote(context, repository, methodName, recoveries) {
  const transferOptions = createTransferOptions(context);
  return runWithPrompts(
    context,
    repository,
    options => repository[methodName]({...options, ...transferOptions}),
    recoveries,
  );
}

export async function runFetch(context, repository) {
  await assertDefaultTarget(context, repository, 1);
  const {updatedRefs} = await callRemote(context, repository, 'fetch');
  for (const name of updatedRefs) {
    await context.writeLine(getGitText('updatedRef', {name}));
  }
}

export async function runPull(context, repository) {
  await assertDefaultTarget(context, repository, 2);
  const result = await callRemote(context, repository, 'pull', PULL_RECOVERIES);
  await reportMerge(context, result);
}

export async function runPush(context, repository) {
  await assertDefaultTarget(context, repository, 2);
  const {upstream, isUpToDate, messages} = await callRemote(
    context,
    repository,
    'push',
  );
  for (const message of messages) {
    await context.writeLine(`remote: ${message.trimEnd()}`);
  }
  await context.writeLine(
    getGitText(isUpToDate ? 'nothingToPush' : 'pushed', {upstream}),
  );
}
