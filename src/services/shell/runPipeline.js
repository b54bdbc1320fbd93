import {throwIfCancelled} from 'utils/AppError';
import {applyRedirects} from './applyRedirects';
import {runCommand} from './runCommand';
import {EXIT_CODES} from './shellErrors';
import {formatError} from './shellMessages';
import {Pipe} from './streams/Pipe';
import {expandWord} from './syntax/expandWord';

const INTERRUPTION_EXIT_CODES = {
  CANCELLED: EXIT_CODES.interrupted,
  BROKEN_PIPE: EXIT_CODES.brokenPipe,
};

const isFailure = exitCode =>
  exitCode !== EXIT_CODES.success && exitCode !== EXIT_CODES.brokenPipe;

async function runStage({words, redirects}, environment) {
  const {shell, signal, terminal} = environment;
  try {
    const argumentGroups = [];
    for (const word of words) {
      argumentGroups.push(await expandWord(shell, word, signal));
    }
    const fileOutputs = await applyRedirects(environment, redirects);
    const exitCode =
      words.length === 0
        ? EXIT_CODES.success
        : await runCommand(argumentGroups.flat(), environment);
    return {exitCode, fileOutputs};
  } catch (error) {
    const interruptionExitCode = INTERRUPTION_EXIT_CODES[error.code];
    if (!interruptionExitCode) {
      terminal.writeError(`${formatError(error, [error.operand])}\n`);
    }
    const exitCode = interruptionExitCode ?? EXIT_CODES.failure;
    return {exitCode, fileOutputs: []};
  }
}

// Resolves with false if a file could not be written.
async function commitOutputs(results, terminal) {
  let hasFailed = false;
  let isCommitted = true;
  for (const {exitCode, fileOutputs} of results) {
    hasFailed ||= isFailure(exitCode);
    for (const output of fileOutputs) {
      try {
        await output.commit({hasFailed});
      } catch (error) {
        terminal.writeError(`${formatError(error, [output.operand])}\n`);
        isCommitted = false;
      }
    }
  }
  return isCommitted;
}

/** Runs `commands` concurrently, joined by pipes, and resolves with the last one's exit code. */
export async function runPipeline(commands, {shell, terminal, signal}) {
  const pipes = commands.slice(1).map(() => new Pipe());
  const screenOutput = {
    isTerminal: true,
    write: text => terminal.writeOutput(text),
  };
  const screenErrors = {write: text => terminal.writeError(text)};

  const results = await Promise.all(
    commands.map(async (command, index) => {
      const result = await runStage(command, {
        // As in bash, `cd` inside a pipeline does not affect the shell.
        shell: pipes.length > 0 ? shell.createSubshell() : shell,
        terminal,
        signal,
        streams: {
          stdin: pipes[index - 1] ?? null,
          stdout: pipes[index] ?? screenOutput,
          stderr: screenErrors,
        },
      });
      pipes[index - 1]?.closeReader();
      pipes[index]?.closeWriter();
      return result;
    }),
  );

  throwIfCancelled(signal);
  const isCommitted = await commitOutputs(results, terminal);
  const {exitCode} = results.at(-1);
  return isCommitted || isFailure(exitCode) ? exitCode : EXIT_CODES.failure;
}
