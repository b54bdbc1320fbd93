import {createGitProject} from 'test/git/createGitProject';

/** Returns a project on main, where main and "topic" have each committed over `base`. */
async function createDivergedProject({base, current, incoming}) {
  const project = await createGitProject(base);
  const commitSide = files => {
    const entries = Object.entries(files);
    entries
      .filter(([, text]) => text === null)
      .forEach(([path]) => project.removeDiskFile(path));
    return project.commitFiles(
      Object.fromEntries(entries.filter(([, text]) => text !== null)),
    );
  };
  await project.repository.createBranch('topic', {shouldSwitch: true});
  await commitSide(incoming);
  await project.repository.switchBranch('main');
  await commitSide(current);
  return project;
}

const divergeFile = (base, current, incoming) =>
  createDivergedProject({
    base: {a: base},
    current: {a: current},
    incoming: {a: incoming},
  });

async function createConflict() {
  const project = await createDivergedProject({
    base: {a: 'base\n', b: 'b', gone: 'gone', other: 'other'},
    current: {a: 'current\n'},
    incoming: {a: 'incoming\n', b: 'new b', c: 'c', gone: null},
  });
  await project.repository.merge('topic');
  return project;
}

test('a conflict has git’s markers and state', async () => {
  const project = await createConflict();

  expect(project.readDiskFile('a')).toBe(
    '<<<<<<< HEAD\ncurrent\n=======\nincoming\n>>>>>>> topic\n',
  );
  expect(project.runGit('status', '--short')).toBe('UU a\nM  b\nA  c\nD  gone');
  expect(await project.repository.getStatus()).toMatchObject({
    operation: 'merge',
    mergeMessage: "Merge branch 'topic'",
  });
});

test('a file with markers cannot be staged or committed', async () => {
  const {repository} = await createConflict();

  await expect(repository.stagePaths([''])).rejects.toMatchObject({
    code: 'GIT_CONFLICT_MARKERS',
  });
  await expect(repository.commit({message: 'Merge'})).rejects.toMatchObject({
    code: 'GIT_UNRESOLVED_CONFLICTS',
  });
});

test('abortMerge restores the merged files and keeps edits to others', async () => {
  const project = await createConflict();
  project.writeDiskFile('a', 'half resolved');
  project.writeDiskFile('other', 'edited');

  await project.repository.abortMerge();

  expect(project.readDiskFiles()).toEqual({
    a: 'current\n',
    b: 'b',
    gone: 'gone',
    other: 'edited',
  });
  expect(project.runGit('status', '--short')).toBe(' M other');
  expect((await project.repository.getStatus()).operation).toBeNull();
});

test('abortMerge ends a merge that real git began', async () => {
  const project = await divergeFile('base\n', 'current\n', 'incoming\n');
  expect(() => project.runGit('merge', 'topic')).toThrow();

  await project.repository.abortMerge();

  expect(project.runGit('status', '--short')).toBe('');
  expect(project.hasDiskFile('.git/MERGE_HEAD')).toBe(false);
});

test('keeping the current side everywhere still commits both parents', async () => {
  const {repository, runGit} = await divergeFile(
    'base\n',
    'current\n',
    'incoming\n',
  );
  await repository.merge('topic');

  await repository.resolveConflict('a', 'current');
  await repository.commit({message: 'Merge'});

  expect(runGit('rev-parse', 'HEAD^2')).toBe(runGit('rev-parse', 'topic'));
});

test('markers in a CRLF file end with CRLF', async () => {
  const project = await divergeFile('a\r\nb', 'a\r\nc', 'a\r\nd');

  await project.repository.merge('topic');

  expect(project.readDiskFile('a')).toBe(
    'a\r\n<<<<<<< HEAD\r\nc\r\n=======\r\nd\r\n>>>>>>> topic\r\n',
  );
});

test('a Latin-1 file merges without changing its bytes', async () => {
  const texts = ['1\né\n3\n', 'one\né\n3\n', '1\né\nthree\n'];
  const project = await divergeFile(
    ...texts.map(text => Buffer.from(text, 'latin1')),
  );

  await project.repository.merge('topic');

  expect(project.readDiskBytes('a').toString('latin1')).toBe('one\né\nthree\n');
});

test('a binary conflict leaves the file intact and offers either side', async () => {
  const project = await divergeFile(
    '1\n\0\n3\n',
    'one\n\0\n3\n',
    '1\n\0\nthree\n',
  );

  await project.repository.merge('topic');
  expect((await project.repository.getStatus()).conflicts).toMatchObject([
    {path: 'a', isBinary: true},
  ]);
  expect(project.readDiskFile('a')).toBe('one\n\0\n3\n');
  await project.repository.resolveConflict('a', 'incoming');

  expect(project.readDiskFile('a')).toBe('1\n\0\nthree\n');
});

test('an edit against a deletion conflicts and keeps the edited file', async () => {
  const project = await divergeFile('base', null, 'incoming');

  await project.repository.merge('topic');

  expect(project.runGit('status', '--short')).toBe('DU a');
  expect(project.readDiskFile('a')).toBe('incoming');
});

test('a file against a directory is refused', async () => {
  const project = await createDivergedProject({
    base: {x: ''},
    current: {a: 'file'},
    incoming: {'a/b': 'nested'},
  });

  await expect(project.repository.merge('topic')).rejects.toMatchObject({
    code: 'GIT_DIRECTORY_CONFLICT',
    details: {paths: ['a']},
  });
});

test('a merge with two bases gives git’s tree', async () => {
  const project = await divergeFile(
    '1\n2\n3\n',
    'main\n2\n3\n',
    '1\n2\ntopic\n',
  );
  const {repository, runGit} = project;
  await repository.merge('topic');
  await project.commitFiles({a: 'main again\n2\ntopic\n'});
  await repository.switchBranch('topic');
  await repository.merge('main~2');
  await project.commitFiles({a: 'main\n2\ntopic again\n'});
  expect(
    runGit('merge-base', '--all', 'main', 'topic').split('\n'),
  ).toHaveLength(2);

  await repository.merge('main');

  expect(project.readDiskFile('a')).toBe('main again\n2\ntopic again\n');
});

test('a file that differs between unrelated histories is a conflict', async () => {
  const project = await createGitProject({a: 'main\n'});
  project.runGit('switch', '--orphan', 'other');
  project.commitWithGit({a: 'other\n'});

  const result = await project.repository.merge('main', {allowUnrelated: true});

  expect(result.conflictPaths).toEqual(['a']);
});

test('a shallow clone without the common commit is refused', async () => {
  const project = await createGitProject({a: 'a'});
  project.runGit('switch', '--create', 'topic');
  project.writeDiskFile('.git/shallow', `${project.commitWithGit({b: 'b'})}\n`);

  await expect(
    project.repository.merge('main', {allowUnrelated: true}),
  ).rejects.toMatchObject({code: 'GIT_SHALLOW_HISTORY'});
});

test('unrelated histories are refused', async () => {
  const project = await createGitProject({a: 'a'});
  project.runGit('switch', '--orphan', 'other');
  project.commitWithGit({b: 'b'});

  await expect(project.repository.merge('main')).rejects.toMatchObject({
    code: 'GIT_UNRELATED_HISTORIES',
  });
});
