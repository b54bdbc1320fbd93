import {throwIfCancelled} from 'utils/AppError';
import {findCommandDefinition} from './commandDefinitions';
import {runPipeline} from './runPipeline';
import {EXIT_CODES} from './shellErrors';
import {formatError} from './shellMessages';
import {parseCommandLine} from './syntax/parseCommandLine';
import {getWordText} from './syntax/tokenizeCommandLine';

function isConditionMet(condition, exitCode) {
  const hasSucceeded = exitCode === EXIT_CODES.success;
  return condition === null || hasSucceeded === (condition === '&&');
}

function usesFileContents({words, redirects}) {
  if (redirects.some(redirect => redirect.target)) {
    return true;
  }
  const definition = words[0] && findCommandDefinition(getWordText(words[0]));
  return definition !== undefined && !definition.ignoresFileContents;
}

/** The shell of one project. Directories are project paths, so "" is the root. */
export class Shell {
  constructor({services, projectId}) {
    this.services = services;
    this.projectId = projectId;
    this.workingDirectory = '';
    this.previousDirectory = null;
    this.lastExitCode = EXIT_CODES.success;
  }

  // Looked up on each use, because a project can be renamed or moved to the cloud.
  get files() {
    return this.services.projects.getFiles(this.projectId);
  }

  /** Returns how the project path `path` is typed from the working directory. */
  getRelativePath(path) {
    const directoryNames = this.workingDirectory.split('/').filter(Boolean);
    const pathNames = path.split('/');
    while (directoryNames.length > 0 && directoryNames[0] === pathNames[0]) {
      directoryNames.shift();
      pathNames.shift();
    }
    return [...directoryNames.map(() => '..'), ...pathNames].join('/');
  }

  createSubshell() {
    return Object.assign(new Shell(this), this);
  }

  /**
   * Runs `commandLine` and resolves with its exit code; errors are printed, not
   * thrown. `terminal` is `{columnCount, activePath, writeOutput(text),
   * writeError(text), clear(), openFile(path, line)}`. Aborting `signal` is Ctrl-C.
   */
  async execute(commandLine, {terminal, signal}) {
    let errorExitCode = EXIT_CODES.usage;
    try {
      const pipelines = parseCommandLine(commandLine);
      errorExitCode = EXIT_CODES.failure;
      if (pipelines.some(({commands}) => commands.some(usesFileContents))) {
        await this.services.documents.flushDocuments();
      }
      for (const {condition, commands} of pipelines) {
        throwIfCancelled(signal);
        if (isConditionMet(condition, this.lastExitCode)) {
          const environment = {shell: this, terminal, signal};
          this.lastExitCode = await runPipeline(commands, environment);
        }
      }
    } catch (error) {
      if (error.code === 'CANCELLED') {
        this.lastExitCode = EXIT_CODES.interrupted;
      } else {
        terminal.writeError(`${formatError(error)}\n`);
        this.lastExitCode = errorExitCode;
      }
    }
    return this.lastExitCode;
  }
}
