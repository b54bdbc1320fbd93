import {createGitProject} from 'test/git/createGitProject';

/** Returns a project on main with `mainFiles`, whose branch "topic" adds `topicFiles`. */
async function createBranchedProject(
  topicFiles,
  mainFiles = {'a.txt': 'a'},
  deviceOptions,
) {
  const project = await createGitProject(mainFiles, deviceOptions);
  await project.repository.createBranch('topic', {shouldSwitch: true});
  await project.commitFiles(topicFiles);
  await project.repository.switchBranch('main');
  return project;
}

test('switching with a staged new file names it and changes nothing', async () => {
  const project = await createBranchedProject({'a.txt': 'topic'});
  project.writeDiskFile('new.txt', 'new');
  await project.repository.stagePaths(['new.txt']);

  await expect(project.repository.switchBranch('topic')).rejects.toMatchObject({
    code: 'GIT_UNCOMMITTED_CHANGES',
    details: {paths: ['new.txt']},
  });

  expect(project.runGit('status', '--short', '--branch')).toBe(
    '## main\nA  new.txt',
  );
});

test('stash and switch keeps a staged new file in the stash', async () => {
  const project = await createBranchedProject({'a.txt': 'topic'});
  project.writeDiskFile('new.txt', 'new');
  await project.repository.stagePaths(['new.txt']);

  await project.repository.switchBranch('topic', {autoStash: true});

  expect(project.readDiskFiles()).toEqual({'a.txt': 'topic'});
  expect(project.runGit('show', 'stash:new.txt')).toBe('new');
});

test('a refused stash and switch restores the changes and the index', async () => {
  const project = await createBranchedProject({'b.txt': 'topic'});
  project.writeDiskFile('a.txt', 'staged');
  await project.repository.stagePaths(['a.txt']);
  project.writeDiskFile('a.txt', 'saved');
  project.writeDiskFile('b.txt', 'untracked');

  await expect(
    project.repository.switchBranch('topic', {autoStash: true}),
  ).rejects.toMatchObject({code: 'GIT_WOULD_OVERWRITE'});

  expect(project.runGit('status', '--short')).toBe('MM a.txt\n?? b.txt');
  expect(await project.repository.listStashes()).toEqual([]);
});

test.each([
  ['an ignored file', 'out', 'out'],
  ['an ignored file where a directory goes', 'out/a', 'out'],
  ['an ignored file inside a directory where a file goes', 'out', 'out/a'],
  ['an ignored file in another letter case', 'OUT', 'out'],
])('switching never overwrites %s', async (_, trackedPath, ignoredPath) => {
  const project = await createBranchedProject(
    {[trackedPath]: 'topic'},
    undefined,
    {isCaseSensitive: false},
  );
  project.writeDiskFile('.git/info/exclude', 'out');
  project.writeDiskFile(ignoredPath, 'mine');

  await expect(project.repository.switchBranch('topic')).rejects.toMatchObject({
    code: 'GIT_WOULD_OVERWRITE',
  });

  expect(project.readDiskFile(ignoredPath)).toBe('mine');
});

test.each([
  ['a file by a directory', 'a', 'a/b'],
  ['the letter case of a file', 'Notes.md', 'notes.md'],
  ['the letter case of a directory', 'Src/a', 'src/a'],
])('switching back and forth replaces %s', async (_, mainPath, topicPath) => {
  const project = await createGitProject(
    {[mainPath]: 'text'},
    {isCaseSensitive: false},
  );
  await project.repository.createBranch('topic', {shouldSwitch: true});
  project.removeDiskFile(mainPath.split('/')[0]);
  await project.commitFiles({[topicPath]: 'text'});

  await project.repository.switchBranch('main');
  expect(project.readDiskFiles()).toEqual({[mainPath]: 'text'});
  await project.repository.switchBranch('topic');
  expect(project.readDiskFiles()).toEqual({[topicPath]: 'text'});
});

test('switching reports one change for the whole project', async () => {
  const {repository, services, id} = await createBranchedProject({
    'a.txt': 'topic',
  });
  const listener = jest.fn();
  services.events.on('filesChanged', listener);

  await repository.switchBranch('topic');

  expect(listener.mock.calls).toEqual([
    [{projectId: id, type: 'written', path: ''}],
  ]);
});

test('leaving commits on a detached HEAD needs consent', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  await project.repository.switchBranch('HEAD', {detach: true});
  await project.commitFiles({'a.txt': 'detached'});

  await expect(project.repository.switchBranch('main')).rejects.toMatchObject({
    code: 'GIT_ORPHANED_COMMITS',
    details: {commitCount: 1},
  });
  await project.repository.switchBranch('main', {allowOrphans: true});

  expect(project.readDiskFile('a.txt')).toBe('a');
});

test('the current branch is never deleted', async () => {
  const {repository} = await createGitProject({'a.txt': 'a'});

  await expect(
    repository.deleteBranch('main', {force: true}),
  ).rejects.toMatchObject({code: 'GIT_BRANCH_CURRENT'});
});

test('an unmerged, packed branch is deleted only with force', async () => {
  const {repository, runGit} = await createBranchedProject({'a.txt': 'topic'});
  runGit('pack-refs', '--all');

  await expect(repository.deleteBranch('topic')).rejects.toMatchObject({
    code: 'GIT_BRANCH_UNMERGED',
  });
  await repository.deleteBranch('topic', {force: true});

  expect(runGit('branch')).toBe('* main');
});
