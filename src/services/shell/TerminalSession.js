import {Mutex} from 'async-mutex';
import EventEmitter from 'eventemitter3';
import throttle from 'lodash.throttle';
import {normalizeProjectPath} from 'services/files/projectPaths';
import {completeCommandLine} from './completeCommandLine';
import {Scrollback} from './screen/Scrollback';
import {Shell} from './Shell';
import {createShellError} from './shellErrors';

const SCREEN_UPDATE_INTERVAL_MS = 80;

/**
 * The shell and the screen of one project. Emits "change" with `{rows,
 * isTruncated, workingDirectory, isRunning}`, and "openFile" with `{path, line}`.
 */
export class TerminalSession extends EventEmitter {
  constructor({services, projectId}) {
    super();
    this.shell = new Shell({services, projectId});
    this.scrollback = new Scrollback();
    this.mutex = new Mutex();
    this.controller = new AbortController();
    this.submittedCount = 0;
    this.scheduleChange = throttle(
      () => this.emitChange(),
      SCREEN_UPDATE_INTERVAL_MS,
      {leading: false},
    );
  }

  emitChange() {
    this.scheduleChange.cancel();
    this.emit('change', {
      rows: this.scrollback.getRows(),
      isTruncated: this.scrollback.isTruncated,
      workingDirectory: this.shell.workingDirectory,
      isRunning: this.submittedCount > 0,
    });
  }

  write(text, kind) {
    this.scrollback.write(text, kind, this.shell.workingDirectory);
    this.scheduleChange();
  }

  /**
   * Runs `commandLine` after the lines submitted before it. `screen` is
   * `{columnCount, activePath}`.
   */
  async submitCommand(commandLine, screen) {
    const {signal} = this.controller;
    const terminal = {
      ...screen,
      writeOutput: text => this.write(text, 'output'),
      writeError: text => this.write(text, 'error'),
      clear: () => this.clearScreen(),
      openFile: (path, line) => this.emit('openFile', {path, line}),
    };

    this.submittedCount++;
    await this.mutex.runExclusive(async () => {
      if (!signal.aborted) {
        this.scrollback.addCommand(commandLine, this.shell.workingDirectory);
        this.scheduleChange();
        await this.shell.execute(commandLine, {terminal, signal});
      }
    });
    this.submittedCount--;
    this.emitChange();
  }

  /** Ctrl-C: stops the running and the waiting commands, or abandons `typedText`. */
  interrupt(typedText) {
    this.controller.abort();
    this.controller = new AbortController();
    if (this.submittedCount > 0) {
      this.write('^C\n', 'output');
    } else {
      this.scrollback.addCommand(`${typedText}^C`, this.shell.workingDirectory);
    }
    this.emitChange();
  }

  close() {
    this.controller.abort();
    this.removeAllListeners();
  }

  listHistory() {
    const {services, projectId} = this.shell;
    return services.commandHistory.listCommands(projectId);
  }

  async addToHistory(commandLine) {
    const {services, projectId} = this.shell;
    if (commandLine.trim() !== '') {
      await services.commandHistory.addCommand(projectId, commandLine.trim());
    }
  }

  clearScreen() {
    this.scrollback.clear();
    this.emitChange();
  }

  /** Tab: resolves with the completed text, and prints the choices if there are several. */
  async completeText(textBeforeCursor) {
    const {text, choices} = await completeCommandLine(
      this.shell,
      textBeforeCursor,
    );
    if (choices.length > 0) {
      this.scrollback.addCommand(textBeforeCursor, this.shell.workingDirectory);
      this.write(`${choices.join('  ')}\n`, 'output');
      this.emitChange();
    }
    return text;
  }

  /** Opens a `path` that was printed while `directory` was the working directory. */
  async openLink({path, line, directory}) {
    const projectPath = normalizeProjectPath(path, directory);
    const entry = await this.shell.files.getEntry(projectPath);
    if (!entry || entry.isDirectory) {
      throw createShellError(entry ? 'IS_DIRECTORY' : 'NOT_FOUND');
    }
    this.emit('openFile', {path: projectPath, line});
  }
}
