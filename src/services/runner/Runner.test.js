import {createTestProject} from 'test/createTestProject';

/** Returns a project whose runner page is a list of the commands that it got. */
async function createProject(files = {'a.js': '1'}) {
  const project = await createTestProject(files);
  const {id, services} = project;
  const page = services.runnerPage;
  const runner = await services.loadRunner();
  const commands = [];
  page.connect(command => {
    commands.push(command);
    page.emit(`sent ${command.type}`, command);
  });
  page.on('sent stop', ({requestId}) =>
    Promise.resolve().then(() =>
      page.receiveMessage({type: 'reply', requestId}),
    ),
  );
  const waitForCommand = type =>
    new Promise(resolve => page.once(`sent ${type}`, resolve));

  async function launchRun(options) {
    const completion = runner.start(id, 'a.js', options);
    const {sessionId} = await waitForCommand('start');
    const sendEvent = event => page.receiveMessage({...event, sessionId});
    return {completion, sendEvent};
  }
  return {...project, page, runner, commands, waitForCommand, launchRun};
}

const PAUSED_EVENT = {type: 'paused', frames: [], scopes: []};
const LINE = {
  level: 'warn',
  text: "it's",
  ts: 5,
  path: 'a.js',
  line: 1,
  isValue: false,
};

afterEach(() => jest.useRealTimers());

test('a session moves through running, paused and finished', async () => {
  const {id, services, runner, launchRun} = await createProject();
  const states = [];
  services.events.on('runChanged', ({state}) => states.push(state));
  const {completion, sendEvent} = await launchRun();

  sendEvent(PAUSED_EVENT);
  runner.continue(id);
  sendEvent({type: 'ended', failure: null});
  await completion;

  expect(states).toEqual(['running', 'paused', 'running', 'finished']);
});

test.each([
  ['a.py', {code: 'RUN_NOT_SUPPORTED', details: {extension: '.py'}}],
  ['missing.js', {code: 'NOT_FOUND'}],
])('start refuses %s', async (path, expectedError) => {
  const {id, runner} = await createProject();

  await expect(runner.start(id, path)).rejects.toMatchObject(expectedError);
});

test('a project has one session at a time', async () => {
  const {id, runner, launchRun} = await createProject();
  const {completion} = await launchRun();

  await expect(runner.start(id, 'a.js')).rejects.toMatchObject({
    code: 'RUN_IN_PROGRESS',
  });

  runner.stop(id);
  await completion;
});

test('the time limit counts 30 s of unpaused time, and terminates the worker', async () => {
  const {id, runner, commands, launchRun} = await createProject();
  jest.useFakeTimers({advanceTimers: false});
  const {completion, sendEvent} = await launchRun();

  jest.advanceTimersByTime(20_000);
  sendEvent(PAUSED_EVENT);
  jest.advanceTimersByTime(60_000);
  runner.continue(id);
  jest.advanceTimersByTime(9_999);
  expect(commands.at(-1).type).toBe('resume');
  jest.advanceTimersByTime(1);

  expect((await completion).failure.code).toBe('RUN_TIME_LIMIT');
  expect(commands.at(-1).type).toBe('stop');
});

test('aborting the signal stops the run', async () => {
  const {launchRun} = await createProject();
  const controller = new AbortController();
  const {completion} = await launchRun({signal: controller.signal});

  controller.abort();

  expect((await completion).state).toBe('stopped');
});

test('lines that the page sends before it confirms a stop are kept', async () => {
  const {id, services, runner, launchRun} = await createProject();
  const {completion, sendEvent} = await launchRun();

  runner.stop(id);
  sendEvent({type: 'output', lines: [LINE]});
  await completion;

  expect(await services.runRecords.getLatestRun(id)).toMatchObject({
    session: {state: 'stopped'},
    lines: [LINE],
  });
});

test('a terminated page fails the run', async () => {
  const {page, launchRun} = await createProject();
  const {completion} = await launchRun();

  page.disconnect();

  expect((await completion).failure.code).toBe('RUN_ENGINE_TERMINATED');
});

test('the program gets the unsaved text of an open file', async () => {
  const {id, services, runner, launchRun, waitForCommand} = await createProject(
    {'a.js': 'log(1)'},
  );
  services.documents.isAutosaveEnabled = false;
  const textDocument = await services.documents.openDocument(id, 'a.js');
  await services.editor.applyEdit(textDocument, {
    baseVersion: textDocument.version,
    changes: {from: 4, to: 5, insert: '2'},
  });
  const {completion, sendEvent} = await launchRun();

  const reply = waitForCommand('provideFile');
  sendEvent({type: 'readFile', path: 'a.js'});

  expect((await reply).text).toBe('log(2)');
  runner.stop(id);
  await completion;
  await services.documents.closeDocument(textDocument);
});

test('the last session and its lines survive a restart', async () => {
  const {id, launchRun, restartApp} = await createProject();
  const failure = {
    code: 'RUN_UNCAUGHT_ERROR',
    details: {message: 'x'},
    frames: [],
  };
  const {completion, sendEvent} = await launchRun();
  sendEvent({type: 'output', lines: [LINE]});
  sendEvent({type: 'ended', failure});
  await completion;

  const {services} = await restartApp();

  expect(await services.runRecords.getLatestRun(id)).toMatchObject({
    session: {entryPath: 'a.js', state: 'failed', failure},
    lines: [LINE],
  });
});

test('only the last five sessions keep their lines', async () => {
  const {services, launchRun} = await createProject();
  for (let runCount = 0; runCount < 7; runCount++) {
    const {completion, sendEvent} = await launchRun();
    sendEvent({type: 'output', lines: [LINE]});
    sendEvent({type: 'ended', failure: null});
    await completion;
  }

  expect(
    await services.database.getAll('SELECT text FROM consoleLines'),
  ).toHaveLength(5);
});
