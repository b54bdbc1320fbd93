import fs from 'node:fs';
import {readSourceText} from 'services/runner/readSourceText';
import {ProjectSearch} from 'services/search/ProjectSearch';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {writeDiskFiles} from 'test/diskFiles';
import {attachShell} from 'test/shell/createTestShell';

async function createPlaceholderProject() {
  const app = await createSyncedProject('ios', {'a.js': 'text'});
  fs.renameSync(
    app.disk.getDiskPath('a.js'),
    app.disk.getDiskPath('.a.js.icloud'),
  );
  return app;
}

async function createConflictProject(versionTexts) {
  const app = await createSyncedProject('ios', {'a.js': 'mine'});
  writeDiskFiles(
    `${app.device.dataDirectory}/CloudVersions/demo/a.js`,
    versionTexts,
  );
  return app;
}

describe('a file that is not downloaded', () => {
  afterEach(() => jest.useRealTimers());

  test('is listed under its real name', async () => {
    const {files} = await createPlaceholderProject();

    expect(await files.listDirectory('')).toMatchObject([
      {name: 'a.js', size: 4},
    ]);
  });

  test('is named in the status', async () => {
    const app = await createPlaceholderProject();

    expect((await app.sync()).placeholderPaths).toEqual(['a.js']);
  });

  test('downloads when it is read', async () => {
    const {files} = await createPlaceholderProject();

    expect((await files.readBytes('a.js')).toString()).toBe('text');
  });

  test('keeps its name taken', async () => {
    const {files} = await createPlaceholderProject();

    await expect(files.createFile('a.js')).rejects.toMatchObject({
      code: 'ALREADY_EXISTS',
    });
  });

  test.each([
    ['read', app => app.files.readBytes('a.js')],
    ['run', app => readSourceText(app.services, app.id, 'a.js')],
    [
      'search',
      app =>
        new ProjectSearch(app.services, app.id, {
          text: 'text',
        }).searchAllFiles({onResult: () => {}}),
    ],
    ['share', app => app.services.systemFiles.shareEntry(app.id, 'a.js')],
    ['project share', app => app.services.systemFiles.shareEntry(app.id, '')],
  ])('fails a %s by name while offline', async (name, operation) => {
    const app = await createPlaceholderProject();
    app.cloudHost.setOnline(false);

    await expect(operation(app)).rejects.toMatchObject({
      code: 'NOT_DOWNLOADED',
      details: {name: 'a.js'},
    });
  });

  test('is named by grep while offline', async () => {
    const app = await createPlaceholderProject();
    app.cloudHost.setOnline(false);

    const {errors} = await attachShell(app).execute('grep -r text .');

    expect(errors).toContain('“a.js” isn’t downloaded yet');
  });

  test('is downloaded by copyOut', async () => {
    const app = await createPlaceholderProject();

    await app.cloud.copyOut(app.id);

    expect(app.getLocalDisk().readDiskFiles()).toEqual({'a.js': 'text'});
  });

  test('stops copyOut after the download timeout', async () => {
    const app = await createPlaceholderProject();
    app.cloudHost.setOnline(false);
    jest.useFakeTimers();

    const result = app.cloud.copyOut(app.id).catch(error => error.code);
    await jest.advanceTimersByTimeAsync(31_000);

    expect(await result).toBe('NOT_DOWNLOADED');
  });
});

describe('conflict versions', () => {
  test('become numbered siblings', async () => {
    const app = await createConflictProject({1: 'tablet', 2: 'phone'});

    await app.sync();

    expect(app.disk.readDiskFiles()).toEqual({
      'a.js': 'mine',
      'a (conflict).js': 'tablet',
      'a (conflict 2).js': 'phone',
    });
  });

  test('are named in the status', async () => {
    const app = await createConflictProject({1: 'tablet'});

    expect((await app.sync()).conflictPaths).toEqual(['a (conflict).js']);
  });

  test('add no sibling when their contents are equal', async () => {
    const app = await createConflictProject({1: 'mine'});

    await app.sync();

    expect(app.disk.readDiskFiles()).toEqual({'a.js': 'mine'});
  });

  test('do not return after their sibling is deleted', async () => {
    const app = await createConflictProject({1: 'tablet'});
    await app.sync();

    await app.files.remove('a (conflict).js');

    expect((await app.sync()).conflictPaths).toEqual([]);
  });
});

describe('without iCloud', () => {
  test('a cloud project is listed as unavailable', async () => {
    const app = await createSyncedProject('ios', {'a.js': 'a'});
    app.cloudHost.setAvailable(false);

    await app.restart();

    expect(await app.findProject()).toMatchObject({
      id: app.id,
      isUnavailable: true,
    });
  });

  test.each([
    ['getEntry', files => files.getEntry('a.js')],
    ['listDirectory', files => files.listDirectory('')],
    ['writeBytes', files => files.writeBytes('a.js', Buffer.from('b'))],
  ])(
    '%s throws CLOUD_UNAVAILABLE instead of NOT_FOUND',
    async (name, operation) => {
      const app = await createSyncedProject('ios', {'a.js': 'a'});
      app.cloudHost.setAvailable(false);

      await expect(operation(app.files)).rejects.toMatchObject({
        code: 'CLOUD_UNAVAILABLE',
      });
    },
  );

  test('a read after a restart throws CLOUD_UNAVAILABLE', async () => {
    const app = await createSyncedProject('ios', {'a.js': 'a'});
    app.cloudHost.setAvailable(false);
    await app.restart();
    const files = app.services.projects.getFiles((await app.findProject()).id);

    await expect(files.readBytes('a.js')).rejects.toMatchObject({
      code: 'CLOUD_UNAVAILABLE',
    });
  });

  test('a failed container lookup still lists the projects', async () => {
    const app = await createSyncedProject('ios', {'a.js': 'a'});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(app.cloudHost, 'getContainerPath')
      .mockRejectedValue(new Error('lookup failed'));

    expect(await app.findProject()).toMatchObject({isUnavailable: true});
  });

  test('a new project is local', async () => {
    const app = await createSyncedProject('ios', {'a.js': 'a'});
    app.cloudHost.setAvailable(false);

    expect((await app.services.projects.createProject('app')).storage).toBe(
      'local',
    );
  });
});

test('copyOut to a full disk leaves the project in the cloud', async () => {
  const app = await createSyncedProject('ios', {'a.js': 'a'});
  app.device.hosts.fileSystem.setDiskFull(true);

  await expect(app.cloud.copyOut(app.id)).rejects.toMatchObject({
    code: 'DISK_FULL',
  });
  expect(await app.listProjects()).toEqual(['demo:cloud']);
});

describe('a conflict version that no sync has published', () => {
  test('stays as a copy when its file is deleted', async () => {
    const app = await createConflictProject({1: 'theirs'});

    await app.files.remove('a.js');

    expect(app.disk.readDiskFiles()).toEqual({'a (conflict).js': 'theirs'});
  });

  test('goes to the trash with its project', async () => {
    const app = await createConflictProject({1: 'theirs'});
    const {projects, trash} = app.services;

    await projects.deleteProject(app.id);

    const [item] = await trash.listItems();
    const bytes = await trash.storage.readBytes(
      `${trash.getContentPath(item)}/a (conflict).js`,
    );
    expect(String(bytes)).toBe('theirs');
  });
});
