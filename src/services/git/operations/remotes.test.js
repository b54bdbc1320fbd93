import fs from 'node:fs';
import {cloneGitProject, createGitProject} from 'test/git/createGitProject';
import {runGit} from 'test/git/runGit';
import {startGitServer} from 'test/git/startGitServer';

async function startClonedServer(files = {'a.txt': '1\n2\n3\n', 'b.txt': 'b'}) {
  const server = await startGitServer({files});
  const project = await cloneGitProject(server.url);
  return {server, project, repository: project.repository};
}

test('clone, edit, commit, conflicting pull, resolve and push', async () => {
  const {server, project, repository} = await startClonedServer();
  const localOid = await project.commitFiles({'a.txt': 'mine\n'});
  const remoteOid = server.commitFiles({
    'a.txt': 'theirs\n',
    'b.txt': 'new b',
    'c.txt': 'c',
  });

  expect(await repository.pull()).toMatchObject({
    outcome: 'conflicts',
    conflictPaths: ['a.txt'],
  });
  project.writeDiskFile('a.txt', 'both\n');
  await repository.resolveConflict('a.txt', 'edited');
  await repository.commit({message: 'Merge'});
  await repository.push();

  const readRemote = (...args) => runGit(server.directory, ...args);
  expect(readRemote('log', '-1', '--format=%P')).toBe(
    `${localOid} ${remoteOid}`,
  );
  expect(readRemote('grep', '', 'main')).toBe(
    'main:a.txt:both\nmain:b.txt:new b\nmain:c.txt:c',
  );
  expect(project.runGit('fsck', '--strict', '--no-dangling')).toBe('');
});

test('pull names an uncommitted edit and keeps it', async () => {
  const {server, project, repository} = await startClonedServer();
  project.writeDiskFile('a.txt', 'mine\n');
  server.commitFiles({'a.txt': 'theirs\n'});

  await expect(repository.pull()).rejects.toMatchObject({
    code: 'GIT_UNCOMMITTED_CHANGES',
    details: {paths: ['a.txt']},
  });

  expect(project.readDiskFile('a.txt')).toBe('mine\n');
});

test('stash, pull and restore keeps an edit and a staged new file', async () => {
  const {server, project, repository} = await startClonedServer();
  project.writeDiskFile('a.txt', 'mine\n2\n3\n');
  project.writeDiskFile('new.txt', 'new');
  await repository.stagePaths(['new.txt']);
  server.commitFiles({'a.txt': '1\n2\ntheirs\n'});

  expect(await repository.pull({autoStash: true})).toMatchObject({
    outcome: 'fastForward',
    stash: {state: 'restored'},
  });

  expect(project.readDiskFile('a.txt')).toBe('mine\n2\ntheirs\n');
  expect(project.runGit('status', '--short')).toBe(' M a.txt\nA  new.txt');
});

test('an edit that conflicts with the pull stays in the stash', async () => {
  const {server, project, repository} = await startClonedServer();
  project.writeDiskFile('a.txt', 'mine');
  server.commitFiles({'a.txt': 'theirs'});

  const {stash} = await repository.pull({autoStash: true});

  expect(stash).toEqual({state: 'conflict', paths: ['a.txt']});
  expect(project.runGit('show', 'stash:a.txt')).toBe('mine');
});

test.each([
  ['abort', repository => repository.abortMerge()],
  [
    'commit',
    async repository => {
      await repository.resolveConflict('a.txt', 'incoming');
      return repository.commit({message: 'Merge'});
    },
  ],
])(
  'the %s after a conflicting pull restores the stashed edit, across a restart',
  async (_, endMerge) => {
    const {server, project, repository} = await startClonedServer();
    await project.commitFiles({'a.txt': 'mine'});
    project.writeDiskFile('b.txt', 'edited');
    server.commitFiles({'a.txt': 'theirs'});
    expect((await repository.pull({autoStash: true})).stash.state).toBe(
      'pending',
    );

    const {stash} = await endMerge((await project.restartApp()).repository);

    expect(stash.state).toBe('restored');
    expect(project.runGit('status', '--short')).toBe(' M b.txt');
  },
);

test('fetch updates the counts, adds tags and prunes deleted branches', async () => {
  const {server, project, repository} = await startClonedServer();
  project.runGit('update-ref', 'refs/remotes/origin/gone', 'HEAD');
  await project.commitFiles({'c.txt': 'c'});
  server.commitFiles({'b.txt': 'new'});
  runGit(server.directory, 'tag', '--annotate', '--message', 'Release', 'v1');

  await repository.fetch();

  expect(await repository.getStatus()).toMatchObject({
    upstream: 'origin/main',
    aheadCount: 1,
    behindCount: 1,
  });
  expect(project.runGit('for-each-ref', '--format=%(refname:short)')).toBe(
    'main\norigin/main\nv1',
  );
});

test.each(['fix/one.two', 'a"]b=c;#d'])(
  'switching to the remote branch %s creates its tracking branch',
  async branch => {
    const {server, project, repository} = await startClonedServer();
    runGit(server.directory, 'branch', branch);
    await repository.fetch();

    await repository.switchBranch(`origin/${branch}`);

    expect(await repository.getStatus()).toMatchObject({
      branch,
      upstream: `origin/${branch}`,
    });
    expect(project.runGit('rev-parse', '--abbrev-ref', '@{upstream}')).toBe(
      `origin/${branch}`,
    );
  },
);

test('a connection that closes during a fetch moves no ref', async () => {
  const {server, project, repository} = await startClonedServer();
  server.commitFiles({'a.txt': 'new'});
  server.sendResponse = (response, {status, headers, body}, {method}) =>
    response
      .writeHead(status, headers)
      .end(method === 'POST' ? body.subarray(0, -30) : body);

  await expect(repository.fetch()).rejects.toMatchObject({
    code: 'NO_CONNECTION',
  });

  expect(project.runGit('rev-parse', 'origin/main')).toBe(
    project.runGit('rev-parse', 'main'),
  );
});

test('the first push sets the upstream, and a remote with an unborn HEAD can be pulled', async () => {
  const server = await startGitServer();
  runGit(server.directory, 'symbolic-ref', 'HEAD', 'refs/heads/master');
  const project = await createGitProject({'a.txt': 'a'});
  await project.repository.setRemote(server.url);

  await project.repository.push();
  server.commitFiles({'b.txt': 'b'});
  await project.repository.pull();

  expect(project.runGit('status', '--short', '--branch')).toBe(
    '## main...origin/main',
  );
  expect(project.readDiskFile('b.txt')).toBe('b');
});

test('a push with nothing new is up to date', async () => {
  const {repository} = await startClonedServer();

  expect(await repository.push()).toMatchObject({isUpToDate: true});
});

test('a push behind the remote is refused', async () => {
  const {server, project, repository} = await startClonedServer();
  await project.commitFiles({'c.txt': 'c'});
  server.commitFiles({'b.txt': 'new'});

  await expect(repository.push()).rejects.toMatchObject({
    code: 'GIT_PUSH_BEHIND',
  });
});

test('a refused push has the remote’s message', async () => {
  const {server, project, repository} = await startClonedServer();
  fs.writeFileSync(
    `${server.directory}/hooks/pre-receive`,
    '#!/bin/sh\necho main is protected\nexit 1\n',
    {mode: 0o755},
  );
  await project.commitFiles({'c.txt': 'c'});

  await expect(repository.push()).rejects.toMatchObject({
    code: 'GIT_PUSH_REFUSED',
    details: {message: 'main is protected\npre-receive hook declined'},
  });
});

test('a push whose answer is cut off is not reported as done', async () => {
  const {server, project, repository} = await startClonedServer();
  await project.commitFiles({'c.txt': 'c'});
  server.sendResponse = (response, {status, headers, body}, {method}) =>
    response.writeHead(status, headers).end(method === 'POST' ? '' : body);

  await expect(repository.push()).rejects.toMatchObject({
    code: 'NO_CONNECTION',
  });
});

test('setRemote changes the URL, and removeRemote removes its branches', async () => {
  const {project, repository} = await startClonedServer();

  await repository.setRemote('https://example.invalid/other.git');
  expect(await repository.listRemotes()).toEqual([
    {name: 'origin', url: 'https://example.invalid/other.git'},
  ]);
  await repository.removeRemote();

  expect(
    project.runGit('branch', '--all', '--format=%(refname) %(upstream)'),
  ).toBe('refs/heads/main ');
  await expect(repository.fetch()).rejects.toMatchObject({
    code: 'GIT_NO_REMOTE',
  });
});
