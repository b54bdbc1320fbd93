import {createTestProject} from '../createTestProject';
import {connectRunnerPage} from './connectRunnerPage';

/** Returns a test project with the real engine. Its first file is the default entry. */
export async function createRunProject(contentsByPath) {
  const project = await createTestProject(contentsByPath);
  const {id, services} = project;
  const page = await connectRunnerPage(services.runnerPage);
  const runner = await services.loadRunner();
  const [defaultPath] = Object.keys(contentsByPath);
  const lines = [];

  /** Runs `action`, and resolves with the status at the next pause or end. */
  function waitForPauseOrEnd(action) {
    return new Promise(resolve => {
      services.events.on('runChanged', function handleStatus(status) {
        if (status.state !== 'running') {
          services.events.off('runChanged', handleStatus);
          resolve(status);
        }
      });
      action();
    });
  }

  async function runProgram(entryPath = defaultPath, options = {}) {
    lines.length = 0;
    const onLines = batch => lines.push(...batch);
    const status = await runner.start(id, entryPath, {onLines, ...options});
    return {...status, lines: [...lines], output: lines.map(({text}) => text)};
  }

  return {
    ...project,
    ...page,
    runner,
    lines,
    runProgram,
    runToPause: () => waitForPauseOrEnd(runProgram),
    continueRun: () => waitForPauseOrEnd(() => runner.continue(id)),
    stepRun: stepMode => waitForPauseOrEnd(() => runner.step(id, stepMode)),
    toggleBreakpoint: (line, path = defaultPath) =>
      services.breakpoints.toggleBreakpoint(id, {path, line}),
    waitForOutput: () =>
      new Promise(resolve => services.events.once('runOutput', resolve)),
  };
}

/** Runs the first of `contentsByPath`, or one source text as a.js, to its end. */
export async function runFiles(contentsByPath) {
  const project = await createRunProject(
    typeof contentsByPath === 'string'
      ? {'a.js': contentsByPath}
      : contentsByPath,
  );
  return project.runProgram();
}

/** Returns `{name: preview}` for the variables of a paused `status`, optionally of one scope kind. */
export function getPreviews(status, scopeKind) {
  return Object.fromEntries(
    status.pause.scopes
      .filter(({kind}) => !scopeKind || kind === scopeKind)
      .flatMap(({variables}) => variables)
      .map(({name, preview}) => [name, preview]),
  );
}
