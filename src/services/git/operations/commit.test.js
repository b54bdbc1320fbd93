import {createTestProject} from 'test/createTestProject';
import {attachGit, createGitProject} from 'test/git/createGitProject';

test('commit asks for a missing author', async () => {
  const project = await attachGit(await createTestProject());
  await project.repository.initRepository();

  await expect(project.commitFiles({'a.txt': 'a'})).rejects.toMatchObject({
    code: 'GIT_AUTHOR_MISSING',
  });
});

test('commit prefers the user in the repository’s configuration', async () => {
  const project = await createGitProject();
  project.runGit('config', 'user.email', 'work@example.com');

  await project.commitFiles({'a.txt': 'a'});

  expect(project.runGit('log', '--format=%an <%ae>')).toBe(
    'Test Author <work@example.com>',
  );
});

test('commit refuses a blank message', async () => {
  const project = await createGitProject();

  await expect(
    project.commitFiles({'a.txt': 'a'}, ' \n'),
  ).rejects.toMatchObject({code: 'GIT_MESSAGE_EMPTY'});
});

test('commit refuses to follow a damaged branch ref', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.writeDiskFile('.git/refs/heads/main', '');

  await expect(project.commitFiles({'a.txt': 'b'})).rejects.toMatchObject({
    code: 'GIT_OBJECT_DAMAGED',
  });
});

test('commit refuses during a rebase that another tool began', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.writeDiskFile('.git/rebase-merge/onto', '');

  await expect(project.commitFiles({'a.txt': 'b'})).rejects.toMatchObject({
    code: 'GIT_UNSUPPORTED_REPOSITORY',
  });
});

test('amend keeps the author and the author date', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.runGit(
    'commit',
    '--amend',
    '--no-edit',
    '--author=Other <other@example.com>',
    '--date=2020-01-02T03:04:05-03:30',
  );

  await project.repository.commit({message: 'Reworded', amend: true});

  expect(project.runGit('log', '--format=%s %an %aI')).toBe(
    'Reworded Other 2020-01-02T03:04:05-03:30',
  );
});

test('undoCommit leaves the changes staged and returns the message', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  await project.commitFiles({'a.txt': 'b'}, 'Second');

  expect(await project.repository.undoCommit()).toEqual({message: 'Second'});
  expect(project.runGit('status', '--short')).toBe('M  a.txt');
});

test('undoCommit removes a root commit', async () => {
  const project = await createGitProject({'a.txt': 'a'});

  await project.repository.undoCommit();

  expect(project.runGit('status', '--short', '--branch')).toBe(
    '## No commits yet on main\nA  a.txt',
  );
});

test('a commit on a remote branch can be neither amended nor undone', async () => {
  const {repository, runGit} = await createGitProject({'a.txt': 'a'});
  runGit('update-ref', 'refs/remotes/origin/other', 'HEAD');

  expect((await repository.getStatus()).canAmend).toBe(false);
  await expect(repository.commit({amend: true})).rejects.toMatchObject({
    code: 'GIT_COMMIT_PUSHED',
  });
  await expect(repository.undoCommit()).rejects.toMatchObject({
    code: 'GIT_COMMIT_PUSHED',
  });
});
