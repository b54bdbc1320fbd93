import {commandRequested} from 'store/commands/commandsActions';
import {selectPanes} from 'store/layout/layoutSelectors';
import {projectClosed} from 'store/projects/projectsSlice';
import {openTestProject} from 'test/openTestProject';
import {ScriptedRunner} from 'test/ScriptedRunner';
import {waitUntil} from 'test/waitUntil';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';
import {
  selectBreakpoints,
  selectConsoleLines,
  selectIsRunActive,
  selectRunSession,
} from './runSelectors';
import {runRequested} from './runSlice';

const FRAMES = [{functionName: null, path: 'b.js', line: 2}];

async function openProject(script) {
  const project = await openTestProject(
    {'a.js': '', 'b.js': '1;\n2;\n', 'c.py': ''},
    {nativeModules: {keyboard: createKeyboardFake()}},
  );
  const runner = new ScriptedRunner(script, project.services.events);
  project.services.loadRunner = async () => runner;
  const waitForState = state =>
    waitUntil(() => project.select(selectRunSession)?.state === state);
  return {...project, runner, waitForState};
}

test('the run command runs the active file in the Run panel', async () => {
  const project = await openProject([{lines: ['a', 'b']}, {end: 'finished'}]);
  await project.openFile('a.js');

  project.dispatch(commandRequested('run'));
  await project.waitForState('finished');

  expect(project.runner.calls).toEqual([['start', 'a.js']]);
  expect(project.select(selectConsoleLines)).toMatchObject([
    {text: 'a'},
    {text: 'b'},
  ]);
  expect(project.select(selectPanes).bottom).toBe('run');
});

test('a file of another language is refused by its extension', async () => {
  const project = await openProject([]);

  project.dispatch(runRequested('c.py'));

  expect(project.toasts).toEqual(['Run not supported for .py']);
});

test.each([
  ['a pause', {pause: {frames: FRAMES, scopes: []}}],
  [
    'a failure',
    {
      end: 'failed',
      failure: {code: 'RUN_TIME_LIMIT', details: {}, frames: FRAMES},
    },
  ],
])('%s opens its file and line', async (name, entry) => {
  const project = await openProject([entry]);

  project.dispatch(runRequested('a.js'));
  const {editor} = project.services;
  await waitUntil(() => editor.activeDocument?.selection.head > 0);

  expect(editor.activeDocument).toMatchObject({
    path: 'b.js',
    selection: {head: 3},
  });
});

test('a new run replaces the output of the last', async () => {
  const project = await openProject([{lines: ['a']}, {end: 'finished'}]);

  await project.runner.start(project.id, 'a.js');
  await project.runner.start(project.id, 'a.js');

  expect(project.select(selectConsoleLines)).toHaveLength(1);
});

test('the entry file of the last run follows a rename', async () => {
  const project = await openProject([{end: 'finished'}]);
  await project.runner.start(project.id, 'a.js');

  await project.files.move('a.js', 'main.js');

  expect(project.select(selectRunSession).entryPath).toBe('main.js');
});

test('the stack of the last run follows a rename', async () => {
  const failure = {code: 'RUN_UNCAUGHT_ERROR', details: {}, frames: FRAMES};
  const project = await openProject([{end: 'failed', failure}]);
  await project.runner.start(project.id, 'a.js');

  await project.files.move('b.js', 'lib.js');

  expect(project.select(selectRunSession).failure.frames).toMatchObject([
    {path: 'lib.js'},
  ]);
});

test('closing the project stops its run', async () => {
  const project = await openProject([]);
  const completion = project.runner.start(project.id, 'a.js');
  expect(project.select(selectIsRunActive)).toBe(true);

  project.dispatch(projectClosed());

  expect((await completion).state).toBe('stopped');
});

test('the breakpoint command marks the line of the cursor', async () => {
  const project = await openProject([]);
  await project.openFile('b.js');

  project.dispatch(commandRequested('toggleBreakpoint'));

  expect(
    await waitUntil(() => project.select(selectBreakpoints)[0]),
  ).toMatchObject({path: 'b.js', line: 1});
});
