import fs from 'node:fs';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {readDiskFiles, writeDiskFiles} from 'test/diskFiles';

const FILES = {'a.js': 'a', 'src/b.js': 'b'};
const MANY_FILES = Object.fromEntries(
  Array.from({length: 20}, (_, index) => [`lib/${index}.js`, `${index}`]),
);

const createProject = (contentsByPath = FILES) =>
  createSyncedProject('android', contentsByPath);

function expectBothSides(app, contentsByPath) {
  expect(app.disk.readDiskFiles()).toEqual(contentsByPath);
  expect(app.remote.readDiskFiles()).toEqual(contentsByPath);
}

describe.each([
  ['disk', 'remote'],
  ['remote', 'disk'],
])('a change on the %s side', (side, otherSide) => {
  test('copies an edit', async () => {
    const app = await createProject();
    app[side].writeDiskFile('a.js', 'edited');

    await app.sync();

    expectBothSides(app, {...FILES, 'a.js': 'edited'});
  });

  test('deletes a directory', async () => {
    const app = await createProject();
    app[side].removeDiskFile('src');

    await app.sync();

    expect(fs.readdirSync(app[otherSide].directory)).toEqual(['a.js']);
  });

  test('wins over a deletion of its directory', async () => {
    const app = await createProject();
    app[side].writeDiskFile('src/b.js', 'edited');
    app[otherSide].removeDiskFile('src');

    await app.sync();

    expectBothSides(app, {...FILES, 'src/b.js': 'edited'});
  });

  test('replaces a directory with a file', async () => {
    const app = await createProject();
    app[side].removeDiskFile('src');
    app[side].writeDiskFile('src', 'file');

    await app.sync();

    expectBothSides(app, {'a.js': 'a', src: 'file'});
  });

  test("keeps a file beside the other side's directory of that name", async () => {
    const app = await createProject();
    app[side].writeDiskFile('lib', 'file');
    app[otherSide].writeDiskFile('lib/c.js', 'c');

    await app.sync();

    expectBothSides(app, {...FILES, 'lib (conflict)': 'file', 'lib/c.js': 'c'});
  });

  test('pauses at a bulk deletion', async () => {
    const app = await createProject({...FILES, ...MANY_FILES});
    app[side].removeDiskFile('lib');

    expect(await app.sync()).toMatchObject({
      state: 'paused',
      bulkDeletion: {fileCount: 20},
    });
    expect(app[otherSide].readDiskFiles()).toEqual({...FILES, ...MANY_FILES});
  });

  test.each([
    ['approveDeletion', FILES],
    ['rejectDeletion', {...FILES, ...MANY_FILES}],
  ])('follows %s of a bulk deletion', async (methodName, expectedFiles) => {
    const app = await createProject({...FILES, ...MANY_FILES});
    app[side].removeDiskFile('lib');

    await app.cloud[methodName](app.id, (await app.sync()).bulkDeletion);

    expectBothSides(app, expectedFiles);
  });

  test('moves a large directory without pausing', async () => {
    const app = await createProject(MANY_FILES);
    fs.renameSync(app[side].getDiskPath('lib'), app[side].getDiskPath('src'));

    await app.sync();

    expect(fs.readdirSync(app[otherSide].directory)).toEqual(['src']);
  });
});

test('edits on both sides give a conflict copy', async () => {
  const app = await createProject({'a.js': 'a'});
  app.disk.writeDiskFile('a.js', 'mine');
  app.remote.writeDiskFile('a.js', 'theirs');

  await app.sync();

  expectBothSides(app, {'a.js': 'mine', 'a (conflict).js': 'theirs'});
});

test('a remote edit with a stale size and time is not overwritten', async () => {
  const app = await createProject({'a.js': 'a'});
  const setRemoteTime = () =>
    fs.utimesSync(app.remote.getDiskPath('a.js'), 1000, 1000);
  setRemoteTime();
  await app.sync();
  app.remote.writeDiskFile('a.js', 'b');
  setRemoteTime();
  app.disk.writeDiskFile('a.js', 'mine');

  await app.sync();

  expectBothSides(app, {'a.js': 'mine', 'a (conflict).js': 'b'});
});

test('a save during a download is not overwritten', async () => {
  const app = await createProject({'a.js': 'a'});
  app.remote.writeDiskFile('a.js', 'theirs');
  app.device.onHostCall = ({methodName, args}) => {
    if (methodName === 'stat' && args[0].endsWith('demo/a.js')) {
      app.device.onHostCall = null;
      app.disk.writeDiskFile('a.js', 'mine');
    }
  };

  await app.sync();

  expectBothSides(app, {'a.js': 'mine', 'a (conflict).js': 'theirs'});
});

test.each([['a.js'], ['src']])(
  'a listing that omits %s deletes nothing',
  async name => {
    const app = await createProject();
    app.cloudHost.setUnlistedNames([name]);

    await app.sync();

    expectBothSides(app, FILES);
  },
);

test('a failed listing deletes nothing', async () => {
  const app = await createProject();
  app.cloudHost.setAvailable(false);

  expect(await app.sync()).toMatchObject({
    state: 'failed',
    error: {code: 'SYNC_FAILED'},
  });
  expectBothSides(app, FILES);
});

test('a failed upload leaves the previous remote version', async () => {
  const app = await createProject();
  app.disk.writeDiskFile('a.js', 'edited');
  app.cloudHost.setFull(true);

  await app.sync();

  expect(app.remote.readDiskFile('a.js')).toBe('a');
});

test('an emptied sync directory deletes nothing', async () => {
  const app = await createProject();
  app.remote.removeDiskFile('');

  expect(await app.sync()).toMatchObject({
    state: 'paused',
    bulkDeletion: {side: 'project'},
  });
  expect(app.disk.readDiskFiles()).toEqual(FILES);
});

test('rejecting the deletion of a project uploads it again', async () => {
  const app = await createProject();
  app.remote.removeDiskFile('');

  await app.cloud.rejectDeletion(app.id, (await app.sync()).bulkDeletion);

  expectBothSides(app, FILES);
});

test("a deleted project returns with another device's edit", async () => {
  const app = await createProject();
  app.remote.writeDiskFile('a.js', 'edited');

  await app.services.projects.deleteProject(app.id);
  await app.cloud.syncAllProjects();

  expectBothSides(app, {...FILES, 'a.js': 'edited'});
});

test('another sync directory receives the project', async () => {
  const app = await createProject();
  const otherDirectory = `${app.device.dataDirectory}/Other`;
  fs.mkdirSync(otherDirectory);

  await app.chooseSyncDirectory('/device/Other');
  await app.cloud.syncAllProjects();

  expect(readDiskFiles(`${otherDirectory}/demo`)).toEqual(FILES);
  expectBothSides(app, FILES);
});

test('a project of the same name in another sync directory is not merged', async () => {
  const app = await createProject();
  writeDiskFiles(`${app.device.dataDirectory}/Other/demo`, {
    'other.js': 'other',
  });

  await app.chooseSyncDirectory('/device/Other');
  await app.cloud.syncAllProjects();

  expect(app.getContainerDisk('demo').readDiskFiles()).toEqual({
    'other.js': 'other',
  });
  expect(app.getContainerDisk('demo (conflict)').readDiskFiles()).toEqual(
    FILES,
  );
});

test("the app's own provider cannot be the sync directory", async () => {
  const app = await createProject();

  await expect(
    app.cloud.setSyncDirectory({
      uri: 'content://app.tabstop.tabstop-projects/tree/projects',
      name: 'Tabstop',
    }),
  ).rejects.toMatchObject({code: 'SYNC_DIRECTORY_INVALID'});
});

test('a sync without changes transfers no file', async () => {
  const app = await createProject();
  app.device.hostCalls.length = 0;

  await app.sync();

  expect(
    app.device.hostCalls.filter(call => call.methodName.startsWith('copy')),
  ).toEqual([]);
});
