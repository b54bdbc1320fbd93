import {randomBytes} from 'node:crypto';
import {cloneGitProject, createGitProject} from 'test/git/createGitProject';
import {runGit, runGitWithOptions} from 'test/git/runGit';
import {startGitServer} from 'test/git/startGitServer';

async function startClonedServer(files = {'a.txt': 'a'}) {
  const server = await startGitServer({files});
  const readRemote = (...args) => runGit(server.directory, ...args);
  // The remote then checks each received object, and keeps each pack as it arrived.
  readRemote('config', 'receive.fsckObjects', 'true');
  readRemote('config', 'receive.unpackLimit', '1');
  const project = await cloneGitProject(server.url);
  return {
    server,
    project,
    repository: project.repository,
    readRemote,
    countReceivedObjects: () =>
      Number(/in-pack: (\d+)/.exec(readRemote('count-objects', '-v'))[1]),
  };
}

test.each([0, 15, 16, 2047, 2048, 300_000])(
  'a file of %d bytes arrives unchanged',
  async byteCount => {
    const {project, repository, readRemote} = await startClonedServer();
    await project.commitFiles({'b.bin': randomBytes(byteCount)});

    await repository.push();

    expect(readRemote('cat-file', '-s', 'main:b.bin')).toBe(`${byteCount}`);
  },
);

test('a moved directory is not sent again', async () => {
  const {project, repository, countReceivedObjects} = await startClonedServer({
    'old/a.txt': 'a',
    'old/b.txt': 'b',
  });
  project.runGit('mv', 'old', 'new');
  await project.commitFiles({});

  await repository.push();

  expect(countReceivedObjects()).toBe(2);
});

test('a new branch sends nothing that another remote branch has', async () => {
  const {project, repository, readRemote, countReceivedObjects} =
    await startClonedServer();
  project.runGit('switch', '--create', 'topic');

  await repository.push();

  expect(readRemote('rev-parse', 'topic')).toBe(
    readRemote('rev-parse', 'main'),
  );
  expect(countReceivedObjects()).toBe(0);
});

test('a version that a later commit replaced is sent', async () => {
  const {project, repository, readRemote} = await startClonedServer();
  await project.commitFiles({'a.txt': 'second'});
  await project.commitFiles({'a.txt': 'a'});

  await repository.push();

  expect(readRemote('show', 'main~:a.txt')).toBe('second');
});

test('a submodule is sent without its commit', async () => {
  const {project, repository, readRemote} = await startClonedServer();
  const oid = '1'.repeat(40);
  project.runGit('update-index', '--add', '--cacheinfo', `160000,${oid},lib`);
  project.runGit('commit', '--message', 'Add a submodule');

  await repository.push();

  expect(readRemote('rev-parse', 'main:lib')).toBe(oid);
});

test('history with file names that are not UTF-8 is sent', async () => {
  const {project, repository, readRemote} = await startClonedServer();
  const input = Buffer.from(
    [
      'commit refs/heads/main',
      'committer Test <test@example.com> 2000000000 +0000',
      'data 0',
      'from refs/heads/main^0',
      'M 100644 inline \xfe\ndata 1\n1',
      'M 100644 inline \xff\ndata 1\n2\n',
    ].join('\n'),
    'latin1',
  );
  runGitWithOptions(project.directory, ['fast-import', '--quiet'], {input});

  await repository.push();

  expect(readRemote('rev-parse', 'main')).toBe(
    project.runGit('rev-parse', 'main'),
  );
});

test('a remote tag of a blob does not prevent a push', async () => {
  const {project, repository, readRemote} = await startClonedServer();
  readRemote('tag', 'key', 'main:a.txt');
  const oid = await project.commitFiles({'b.txt': 'b'});

  await repository.push();

  expect(readRemote('rev-parse', 'main')).toBe(oid);
});

test('a branch name outside ASCII is pushed', async () => {
  const server = await startGitServer();
  const project = await createGitProject({'a.txt': 'a'});
  await project.repository.setRemote(server.url);
  project.runGit('branch', '--move', '修正');

  await project.repository.push();

  expect(runGit(server.directory, 'branch', '--list').trim()).toBe('修正');
});

test('a remote without side bands accepts a push', async () => {
  const {server, project, repository, readRemote} = await startClonedServer();
  server.sendResponse = (response, {status, headers, body}) =>
    response
      .writeHead(status, headers)
      .end(body.toString().replace('side-band-64k', 'side-band-off'));
  const oid = await project.commitFiles({'b.txt': 'b'});

  await repository.push();

  expect(readRemote('rev-parse', 'main')).toBe(oid);
});

test('cancelling while the pack is prepared uploads nothing', async () => {
  const {project, repository, countReceivedObjects} = await startClonedServer();
  await project.commitFiles({'b.txt': 'b'});
  const controller = new AbortController();

  await expect(
    repository.push({
      signal: controller.signal,
      onProgress: ({phase}) => phase === 'sending' && controller.abort(),
    }),
  ).rejects.toMatchObject({code: 'CANCELLED'});

  expect(countReceivedObjects()).toBe(0);
});
