import fs from 'node:fs';
import {createCloudDevice} from 'test/cloud/createCloudDevice';
import {commitWithGit, runGit, TEST_AUTHOR} from 'test/git/runGit';

async function openRepository(app) {
  const {id} = await app.findProject();
  await app.services.gitSettings.setAuthor(TEST_AUTHOR);
  const repository = (await app.services.loadGit()).getRepository(id);
  const disk = app.getContainerDisk();
  return Object.assign(app, {
    id,
    repository,
    disk,
    runGit: (...args) => runGit(disk.directory, ...args),
  });
}

async function createCloudRepository(platform = 'ios') {
  const app = await createCloudDevice({platform, localProjects: {demo: {}}});
  const {directory} = app.getLocalDisk();
  runGit(directory, 'init', '--quiet', '--template=', '--initial-branch=main');
  commitWithGit(directory, {'a.js': 'old', 'b.js': 'b'});
  await app.cloud.moveIn((await app.findProject()).id);
  return openRepository(app);
}

const answerPrompts = (app, choiceId) =>
  app.services.prompts.on('prompt', prompt => prompt.resolve(choiceId));

/** Returns a commit that no ref points to. */
const createLooseCommit = app =>
  app.runGit('commit-tree', 'HEAD^{tree}', '-p', 'HEAD', '-m', 'Other device');

test('status reports no deletion for a file that is not downloaded', async () => {
  const {repository, disk} = await createCloudRepository();
  fs.renameSync(disk.getDiskPath('a.js'), disk.getDiskPath('.a.js.icloud'));

  expect(await repository.getStatus()).toMatchObject({
    staged: [],
    unstaged: [],
  });
});

describe("after another device's commit", () => {
  async function receiveCommit() {
    const app = await createCloudRepository();
    app.previousIndex = app.disk.readDiskBytes('.git/index');
    commitWithGit(app.disk.directory, {'a.js': 'new', 'c.js': 'added'});
    return app;
  }

  test.each([
    ['an edited file', 'a.js', ({disk}) => disk.writeDiskFile('a.js', 'old')],
    ['an added file', 'c.js', ({disk}) => disk.removeDiskFile('c.js')],
    [
      'the index',
      'a.js',
      ({disk, previousIndex}) =>
        disk.writeDiskFile('.git/index', previousIndex),
    ],
  ])(
    'staging is blocked until %s arrives',
    async (description, name, undoArrival) => {
      const app = await receiveCommit();
      answerPrompts(app, null);
      undoArrival(app);

      await expect(app.repository.stagePaths([''])).rejects.toMatchObject({
        code: 'SYNC_INCOMPLETE',
        details: {name},
      });
    },
  );

  test('Continue anyway stages the older file', async () => {
    const app = await receiveCommit();
    answerPrompts(app, 'confirm');
    app.disk.writeDiskFile('a.js', 'old');

    await app.repository.stagePaths(['']);

    expect(app.runGit('status', '--short')).toBe('M  a.js');
  });

  test('a file that arrived can be reverted without a prompt', async () => {
    const app = await receiveCommit();
    answerPrompts(app, null);
    await app.repository.getStatus();
    app.disk.writeDiskFile('a.js', 'old');

    await app.repository.stagePaths(['']);

    expect(app.runGit('status', '--short')).toBe('M  a.js');
  });
});

test.each([
  ['.git/refs/heads/main (conflict)', oid => `${oid}\n`, 'main-conflict'],
  ['.git/refs/heads/main 2', oid => `${oid}\n`, 'main-conflict'],
  [
    '.git/packed-refs (conflict)',
    oid => `${oid} refs/heads/fix\n`,
    'fix-conflict',
  ],
])('the commit in "%s" gets a branch', async (path, formatContents, branch) => {
  const app = await createCloudRepository();
  app.disk.writeDiskFile('.git/packed-refs', '');
  const oid = createLooseCommit(app);
  app.disk.writeDiskFile(path, formatContents(oid));

  await app.cloud.syncProject(app.id);

  expect(app.runGit('rev-parse', branch)).toBe(oid);
  expect(app.disk.hasDiskFile(path)).toBe(false);
});

test('objects in a repeated directory are restored', async () => {
  const app = await createCloudRepository();
  const directory = app.disk.getDiskPath(
    `.git/objects/${app.runGit('rev-parse', 'HEAD').slice(0, 2)}`,
  );
  fs.renameSync(directory, `${directory} 2`);

  await app.cloud.syncProject(app.id);

  expect(app.runGit('log', '--format=%s')).toBe('Change files');
});

test('a damaged index is rebuilt', async () => {
  const {repository, disk} = await createCloudRepository();
  disk.writeDiskFile('.git/index', 'DIRC');

  expect(await repository.getStatus()).toMatchObject({
    staged: [],
    unstaged: [],
  });
});

test('commits made offline on two Android devices both survive', async () => {
  const first = await createCloudRepository('android');
  await first.cloud.syncAllProjects();
  const second = await createCloudDevice({
    platform: 'android',
    cloudDirectory: first.cloudDirectory,
  });
  await second.cloud.syncAllProjects();
  await openRepository(second);
  for (const [app, path] of [
    [first, 'a.js'],
    [second, 'b.js'],
  ]) {
    app.disk.writeDiskFile(path, 'edited');
    await app.repository.stagePaths([path]);
    await app.repository.commit({message: `Edit ${path}`});
  }

  for (const app of [first, second, second, first]) {
    await app.cloud.syncAllProjects();
  }

  expect(first.runGit('branch', '--format=%(refname:short): %(subject)')).toBe(
    'main: Edit b.js\nmain-conflict: Edit a.js',
  );
  expect(first.runGit('status', '--short')).toBe(' M a.js');
});
