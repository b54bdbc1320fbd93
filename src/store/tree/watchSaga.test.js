import {appBackgrounded, appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {openTestProject} from 'test/openTestProject';
import {waitUntil} from 'test/waitUntil';
import {selectTreeRows} from './treeSelectors';
import {directoryToggled, treeRefreshRequested} from './treeSlice';

const getRowPaths = project =>
  project.select(selectTreeRows).map(row => row.path);

test('rows are directories first, in natural order, without .git', async () => {
  const project = await openTestProject({
    'a10.js': '',
    'A2.js': '',
    'z/': '',
    '.git/HEAD': '',
    '.env': '',
  });

  expect(getRowPaths(project)).toEqual(['z', '.env', 'A2.js', 'a10.js']);
});

test('the poll finds a new file without a request', async () => {
  const project = await openTestProject({'a.js': ''});

  project.writeDiskFile('b.js', '');
  await waitUntil(() => getRowPaths(project).length > 1);

  expect(getRowPaths(project)).toEqual(['a.js', 'b.js']);
});

test('returning to the foreground polls', async () => {
  const project = await openTestProject({'a.js': ''});
  project.dispatch(appBackgrounded());
  project.removeDiskFile('a.js');

  await project.pollProject(appForegrounded());

  expect(getRowPaths(project)).toEqual([]);
});

test('opening a file reveals its row', async () => {
  const project = await openTestProject({'a/b/c.js': ''});

  await project.openFile('a/b/c.js');
  await waitUntil(() => getRowPaths(project).length === 3);

  expect(getRowPaths(project)).toEqual(['a', 'a/b', 'a/b/c.js']);
});

test('in a project of 10,000 files, only expanded directories are read', async () => {
  const entries = Array.from({length: 10_000}, (_, index) => [
    `d${index % 100}/f${index}.js`,
    '',
  ]);
  const project = await openTestProject(Object.fromEntries(entries));

  await project.pollProject(directoryToggled('d7'));

  const readPaths = project.device.hostCalls
    .filter(call => call.methodName === 'readDir')
    .map(call => call.args[0]);
  expect(new Set(readPaths.filter(path => path.includes('/demo')))).toEqual(
    new Set(['/device/Documents/demo', '/device/Documents/demo/d7']),
  );
});

test('an idle poll leaves the state identical', async () => {
  const project = await openTestProject({'a.js': ''});
  await project.openFile('a.js');
  await project.pollProject();
  const state = project.store.getState();

  await project.pollProject();

  expect(project.store.getState()).toBe(state);
});

test('the project closes when another app deletes its directory', async () => {
  const project = await openTestProject({'a.js': ''});

  project.removeDiskFile('');
  project.dispatch(treeRefreshRequested());
  await waitUntil(() => project.select(selectOpenProjectId) === null);

  expect(project.toasts).toEqual([
    'The open project was moved or deleted by another app.',
  ]);
});
