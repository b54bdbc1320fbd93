import {throwIfCancelled} from 'utils/AppError';
import {getFileEntry} from '../fileOperations';
import {createShellError, EXIT_CODES} from '../shellErrors';
import {getShellErrorText} from '../shellMessages';
import {assertOperandCount} from '../syntax/parseArguments';

const ERROR_LEVELS = ['warn', 'error'];

async function writeConsoleLines(context, lines) {
  for (const {level, text} of lines) {
    await (ERROR_LEVELS.includes(level)
      ? context.writeErrorLine(text)
      : context.writeLine(text));
  }
}

// The runner does not wait for its listener, so writes are queued. A failed
// write, such as one to a closed pipe, stops the run.
async function runToEnd(context, entryPath) {
  const {services, projectId} = context.shell;
  const runner = await services.loadRunner();
  const controller = new AbortController();
  const stopRun = () => controller.abort();
  let pendingWrites = Promise.resolve();

  throwIfCancelled(context.signal);
  context.signal?.addEventListener('abort', stopRun);
  try {
    const session = await runner.start(projectId, entryPath, {
      signal: controller.signal,
      onLines: lines => {
        pendingWrites = pendingWrites.then(() =>
          writeConsoleLines(context, lines),
        );
        // The error is thrown by the await below.
        pendingWrites.catch(stopRun);
      },
    });
    await pendingWrites;
    return session;
  } finally {
    context.signal?.removeEventListener('abort', stopRun);
  }
}

async function reportFailure(context, failure) {
  await context.writeErrorLine(getShellErrorText(failure));
  for (const {functionName, path, line} of failure.frames ?? []) {
    const location = `${context.shell.getRelativePath(path)}:${line}`;
    await context.writeErrorLine(
      functionName
        ? `    at ${functionName} (${location})`
        : `    at ${location}`,
    );
  }
}

async function getEntryPath({shell, terminal, operands}) {
  if (operands.length > 0) {
    return (await getFileEntry(shell, operands[0])).path;
  }
  if (!terminal.activePath) {
    throw createShellError('NO_ACTIVE_FILE');
  }
  return terminal.activePath;
}

export async function runScript(context) {
  assertOperandCount(context.operands, 0, 1);
  await context.forEachOperand([context.operands[0]], async () => {
    const {state, failure} = await runToEnd(
      context,
      await getEntryPath(context),
    );
    if (state === 'stopped') {
      throw createShellError('CANCELLED');
    }
    if (state === 'failed') {
      context.exitCode = EXIT_CODES.failure;
      await reportFailure(context, failure);
    }
  });
}
