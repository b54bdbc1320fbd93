import {once} from 'node:events';
import {appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {openGitProject} from 'test/git/openGitProject';
import {openTestProject} from 'test/openTestProject';
import {waitUntil} from 'test/waitUntil';
import {
  selectDrafts,
  selectFileStatuses,
  selectGitStatus,
  selectStatusError,
  selectStatusVersion,
} from './gitSelectors';
import {draftChanged, operationRequested, screenShown} from './gitSlice';

const getFileStatuses = project =>
  Object.fromEntries(project.select(selectFileStatuses));

test('a project without a repository does not load git', async () => {
  const loadGit = jest.fn();
  const project = await openTestProject(
    {'a.txt': ''},
    {serviceOverrides: {loadGit}},
  );

  await waitUntil(() => project.select(selectStatusVersion) > 0);
  await project.openFile('a.txt');

  expect(loadGit).not.toHaveBeenCalled();
});

test("the poll finds another app's edit of the same size", async () => {
  const project = await openGitProject({'a.txt': '0\n'});

  project.writeDiskFile('a.txt', '1\n');
  await project.pollProject();
  await waitUntil(() => project.select(selectFileStatuses).size > 0);

  expect(getFileStatuses(project)).toEqual({'a.txt': 'modified'});
});

describe("another app's edit inside a collapsed directory", () => {
  async function openEditedProject() {
    const project = await openGitProject({'src/a.txt': '0\n'});
    project.runGit('branch', 'topic');
    await project.refreshStatus();
    project.writeDiskFile('src/a.txt', '1\n');
    return project;
  }

  function waitForQuestion({services, dispatch}, name, parameters) {
    const prompting = once(services.prompts, 'prompt');
    dispatch(operationRequested({name, parameters}));
    return prompting.then(([{message}]) => message);
  }

  test.each([
    ['the Git screen opens', screenShown],
    ['the app returns to the foreground', appForegrounded],
  ])('is listed when %s', async (name, createAction) => {
    const project = await openEditedProject();

    project.dispatch(createAction());
    await waitUntil(() => project.select(selectFileStatuses).size > 0);

    expect(getFileStatuses(project)).toEqual({'src/a.txt': 'modified'});
  });

  test.each([
    ['commit', {kind: 'commit', message: 'Edit'}],
    ['switchBranch', {name: 'topic'}],
  ])('is named by the question of %s', async (name, parameters) => {
    const project = await openEditedProject();

    expect(await waitForQuestion(project, name, parameters)).toContain('a.txt');
  });
});

test("the poll finds another app's branch switch, and the card follows", async () => {
  const project = await openGitProject({'a.txt': '0\n'});

  project.runGit('switch', '--create', 'topic');
  await project.pollProject();
  await waitUntil(() => project.select(selectOpenProject).branch === 'topic');

  expect(project.select(selectGitStatus).branch).toBe('topic');
});

test('the status returns once a damaged index is rebuilt', async () => {
  const project = await openGitProject({'a.txt': '0\n'});
  project.writeDiskFile('.git/index', 'damaged');
  await project.pollProject();
  const error = await waitUntil(() => project.select(selectStatusError));

  project.dispatch(operationRequested({name: 'rebuildIndex'}));
  const status = await waitUntil(() => project.select(selectGitStatus));

  expect([error.code, status.branch]).toEqual(['GIT_INDEX_DAMAGED', 'main']);
});

test('an idle poll does not read the status', async () => {
  const project = await openGitProject({'a.txt': '0\n'});
  await project.pollProject();
  await project.refreshStatus();
  const getStatus = jest.spyOn(project.repository, 'getStatus');

  await project.pollProject();
  await project.pollProject();
  await project.pollProject();

  expect(getStatus).not.toHaveBeenCalled();
});

test('a file that was staged as new and then edited counts once, as added', async () => {
  const project = await openGitProject({'a.txt': ''});
  project.writeDiskFile('b.txt', 'staged');
  project.runGit('add', 'b.txt');
  project.writeDiskFile('b.txt', 'edited again');

  await project.refreshStatus();

  expect(getFileStatuses(project)).toEqual({'b.txt': 'added'});
});

test('the commit message draft survives a restart', async () => {
  const project = await openTestProject({'a.txt': ''});
  project.dispatch(draftChanged({kind: 'commit', message: 'Half a thought'}));
  await waitUntil(() =>
    project.services.preferences.getProjectValue(
      project.id,
      'commitMessageDraft',
    ),
  );

  const restarted = await project.restartApp();

  expect(await waitUntil(() => restarted.select(selectDrafts).commit)).toBe(
    'Half a thought',
  );
});
