import {createGitProject} from 'test/git/createGitProject';

async function createStashedProject() {
  const project = await createGitProject({'a.txt': 'base\n', 'b.txt': 'b'});
  project.writeDiskFile('a.txt', 'stashed\n');
  project.writeDiskFile('b.txt', 'stashed b');
  await project.repository.pushStash({message: 'wip'});
  return project;
}

const listLabels = async ({repository}) =>
  (await repository.listStashes()).map(({label}) => label);

test('a stash round trip restores the change and empties the list', async () => {
  const project = await createStashedProject();
  expect(await listLabels(project)).toEqual(['stash@{0}: wip']);
  expect(project.readDiskFile('a.txt')).toBe('base\n');

  await project.repository.popStash();

  expect(project.readDiskFile('a.txt')).toBe('stashed\n');
  expect(await listLabels(project)).toEqual([]);
});

test('pushStash refuses a clean tree', async () => {
  const {repository} = await createGitProject({'a.txt': 'a'});

  await expect(repository.pushStash()).rejects.toMatchObject({
    code: 'GIT_NO_LOCAL_CHANGES',
  });
});

test('a message with line breaks stays one entry', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.writeDiskFile('a.txt', 'b');

  await project.repository.pushStash({message: 'one\ntwo'});

  expect(project.runGit('stash', 'list')).toBe('stash@{0}: On main: one two');
});

test('real git pops the app’s entry', async () => {
  const project = await createStashedProject();

  project.runGit('stash', 'pop');

  expect(project.readDiskFile('a.txt')).toBe('stashed\n');
});

test('the app pops real git’s entry with untracked files', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.writeDiskFile('a.txt', 'edited');
  project.writeDiskFile('new.txt', 'new');
  project.runGit('stash', '--include-untracked');

  expect(await project.repository.getStashFiles(0)).toMatchObject([
    {path: 'a.txt'},
    {path: 'new.txt'},
  ]);
  await project.repository.popStash();

  expect(project.runGit('status', '--short')).toBe(' M a.txt\n?? new.txt');
});

test('a file that was removed from the index only is stashed with its edit', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.runGit('rm', '--cached', 'a.txt');
  project.writeDiskFile('a.txt', 'edited');

  await project.repository.pushStash();

  expect(project.runGit('show', 'stash:a.txt')).toBe('edited');
});

test('a pop that would put a file and a directory of one name in the index is refused', async () => {
  const project = await createGitProject({'a/b': 'nested'});
  project.removeDiskFile('a');
  project.writeDiskFile('a', 'stashed');
  await project.repository.stagePaths(['']);
  await project.repository.pushStash();
  project.removeDiskFile('a');
  project.writeDiskFile('a', 'mine');

  await expect(
    project.repository.popStash(0, {allowConflicts: true}),
  ).rejects.toMatchObject({code: 'GIT_DIRECTORY_CONFLICT'});

  expect(project.runGit('ls-files')).toBe('a/b');
});

describe.each([
  ['a commit', project => project.commitFiles({'a.txt': 'mine\n'})],
  ['an uncommitted edit', project => project.writeDiskFile('a.txt', 'mine\n')],
])('a pop that conflicts with %s', (_, changeFile) => {
  let project;
  beforeEach(async () => {
    project = await createStashedProject();
    await changeFile(project);
  });

  test('lists the files, keeps the entry and changes nothing', async () => {
    await expect(project.repository.popStash()).rejects.toMatchObject({
      code: 'GIT_STASH_CONFLICT',
      details: {paths: ['a.txt']},
    });

    expect(project.readDiskFiles()).toEqual({'a.txt': 'mine\n', 'b.txt': 'b'});
    expect(await listLabels(project)).toEqual(['stash@{0}: wip']);
  });

  test('can be applied and resolved', async () => {
    await project.repository.popStash(0, {allowConflicts: true});
    expect(project.readDiskFile('a.txt')).toContain('mine\n=======\nstashed\n');

    await project.repository.resolveConflict('a.txt', 'incoming');

    expect(project.readDiskFiles()).toEqual({
      'a.txt': 'stashed\n',
      'b.txt': 'stashed b',
    });
    expect((await project.repository.getStatus()).operation).toBeNull();
  });

  test('can be applied and aborted', async () => {
    const gitStatus = project.runGit('status', '--short');
    await project.repository.popStash(0, {allowConflicts: true});

    await project.repository.abortMerge();

    expect(project.readDiskFiles()).toEqual({'a.txt': 'mine\n', 'b.txt': 'b'});
    expect(project.runGit('status', '--short')).toBe(gitStatus);
  });
});

test('a save during a stash is kept, and named as the cause', async () => {
  const project = await createGitProject({'a.txt': 'committed'});
  const {files, repository} = project;
  project.writeDiskFile('a.txt', 'edited');
  const applyChange = files.applyChange.bind(files);
  jest.spyOn(files, 'applyChange').mockImplementationOnce((...args) => {
    project.writeDiskFile('a.txt', 'saved later');
    return applyChange(...args);
  });

  await expect(repository.pushStash()).rejects.toMatchObject({
    code: 'GIT_CHANGED_DURING_STASH',
    details: {paths: ['a.txt']},
  });
  expect(project.readDiskFile('a.txt')).toBe('saved later');
  expect(await listLabels(project)).toEqual([]);
});
