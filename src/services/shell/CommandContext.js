import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getFileEntry} from './fileOperations';
import {createShellError, EXIT_CODES, isInterruption} from './shellErrors';
import {formatError} from './shellMessages';
import {readFileChunks} from './streams/readFileChunks';
import {applyStyle} from './textStyles';

/**
 * What one running command can reach. A command is an async function of its
 * context; it succeeds unless it throws, reports an error or sets `exitCode`.
 */
export class CommandContext {
  constructor({shell, terminal, streams, signal, definition, args}) {
    this.shell = shell;
    this.files = shell.files;
    this.terminal = terminal;
    this.streams = streams;
    this.signal = signal;
    this.definition = definition;
    this.args = args;
    this.options = {};
    this.operands = [];
    this.exitCode = EXIT_CODES.success;
    this.yieldIfNeeded = createTimeSlicer(signal);
  }

  get isTerminalOutput() {
    return this.streams.stdout.isTerminal === true;
  }

  /** Colours `text` on the screen, and leaves it plain in a pipe or a file. */
  styleText(styleName, text) {
    return this.isTerminalOutput ? applyStyle(styleName, text) : text;
  }

  async write(text) {
    await this.yieldIfNeeded();
    if (text !== '') {
      await this.streams.stdout.write(text);
    }
  }

  writeLine(line) {
    return this.write(`${line}\n`);
  }

  async writeErrorLine(line) {
    await this.streams.stderr.write(`${line}\n`);
  }

  async reportError(error, operand) {
    this.exitCode = this.definition.errorExitCode ?? EXIT_CODES.failure;
    await this.writeErrorLine(
      formatError(error, [this.definition.name, operand]),
    );
  }

  /** Calls `handleOperand` in order. An error is reported, and the other operands still run. */
  async forEachOperand(operands, handleOperand) {
    for (const operand of operands) {
      await this.yieldIfNeeded();
      try {
        await handleOperand(operand);
      } catch (error) {
        if (isInterruption(error) || error.code === 'TOO_MUCH_DATA') {
          throw error;
        }
        await this.reportError(error, operand);
      }
    }
  }

  /** Returns `operands`, or "-" for standard input if there are none. */
  getInputOperands(operands = this.operands) {
    if (operands.length > 0) {
      return operands;
    }
    this.assertStandardInput();
    return ['-'];
  }

  /** Resolves with the text chunks of a file, or of standard input for "-". */
  async openInput(operand) {
    if (operand === '-') {
      this.assertStandardInput();
      return this.streams.stdin.readChunks();
    }
    return this.readFile(await getFileEntry(this.shell, operand));
  }

  readFile({path, size}) {
    return readFileChunks(this.files, path, size, this.yieldIfNeeded);
  }

  assertStandardInput() {
    if (!this.streams.stdin) {
      throw createShellError('NO_INPUT');
    }
  }
}
