import {
  createCloudDevice,
  createSyncedProject,
} from 'test/cloud/createCloudDevice';
import {PLATFORMS} from 'test/createTestDevice';
import {writeDiskFiles} from 'test/diskFiles';

const FILES = {'a.js': 'a', 'src/b.js': 'b'};

describe.each(PLATFORMS)('on %s', platform => {
  async function createNameCollision() {
    const app = await createCloudDevice({
      platform,
      localProjects: {demo: FILES},
    });
    app.getCloudDisk().writeDiskFile('other.js', 'other');
    return {app, id: (await app.findProject()).id};
  }

  test('moveIn moves the project to the cloud', async () => {
    const app = await createSyncedProject(platform, FILES);

    expect(app.remote.readDiskFiles()).toEqual(FILES);
    expect(app.getLocalDisk().hasDiskFile('')).toBe(false);
    expect(await app.listProjects()).toEqual(['demo:cloud']);
  });

  test('a project keeps its id and tabs through both moves', async () => {
    const app = await createSyncedProject(platform, FILES);
    await app.services.projects.records.saveTabs(app.id, {
      openTabs: ['a.js'],
      activeFile: 'a.js',
    });

    await app.cloud.copyOut(app.id);

    expect(await app.findProject()).toMatchObject({
      id: app.id,
      storage: 'local',
      openTabs: ['a.js'],
    });
  });

  test('copyOut leaves the cloud copy and lists the project once', async () => {
    const app = await createSyncedProject(platform, FILES);

    await app.cloud.copyOut(app.id);
    await app.cloud.syncAllProjects();

    expect(app.getLocalDisk().readDiskFiles()).toEqual(FILES);
    expect(app.remote.readDiskFiles()).toEqual(FILES);
    expect(await app.listProjects()).toEqual(['demo:local']);
  });

  test('deleting a project after copyOut leaves the cloud copy', async () => {
    const app = await createSyncedProject(platform, FILES);
    await app.cloud.copyOut(app.id);

    await app.services.projects.deleteProject(app.id);
    await app.cloud.syncAllProjects();

    expect(app.remote.readDiskFiles()).toEqual(FILES);
  });

  test('an unchanged project rejoins its cloud copy', async () => {
    const app = await createSyncedProject(platform, FILES);
    await app.cloud.copyOut(app.id);

    await app.cloud.moveIn(app.id);
    await app.cloud.syncAllProjects();

    expect(await app.listProjects()).toEqual(['demo:cloud']);
    expect(app.remote.readDiskFiles()).toEqual(FILES);
  });

  test('moveIn refuses a name that another project has in the cloud', async () => {
    const {app, id} = await createNameCollision();

    await expect(app.cloud.moveIn(id)).rejects.toMatchObject({
      code: 'CLOUD_NAME_TAKEN',
      details: {unusedName: 'demo 2'},
    });
    expect(app.getCloudDisk().readDiskFiles()).toEqual({'other.js': 'other'});
  });

  test('moveIn under another name keeps both projects', async () => {
    const {app, id} = await createNameCollision();

    await app.cloud.moveIn(id, {name: 'demo 2'});
    await app.cloud.syncAllProjects();

    expect(await app.listProjects()).toEqual(['demo 2:cloud', 'demo:cloud']);
    expect(app.getCloudDisk('demo 2').readDiskFiles()).toEqual(FILES);
  });

  test('copyOut refuses a name that a local directory has', async () => {
    const app = await createSyncedProject(platform, FILES);
    app.getLocalDisk('Demo').writeDiskFile('other.js', 'other');

    await expect(app.cloud.copyOut(app.id)).rejects.toMatchObject({
      code: 'CLOUD_NAME_TAKEN',
    });
  });

  test("another device's project appears", async () => {
    const app = await createCloudDevice({platform});
    writeDiskFiles(app.getCloudDisk().directory, FILES);

    await app.cloud.syncAllProjects();

    expect(await app.listProjects()).toEqual(['demo:cloud']);
    expect(app.getContainerDisk().readDiskFiles()).toEqual(FILES);
  });

  test("another device's project stays hidden while sync is off", async () => {
    const app = await createCloudDevice({platform});
    await app.cloud.setEnabled(false);
    writeDiskFiles(app.getCloudDisk().directory, FILES);

    await app.cloud.syncAllProjects();

    expect(await app.listProjects()).toEqual([]);
  });

  test('a new project syncs while sync is on', async () => {
    const app = await createCloudDevice({platform});

    await app.services.projects.createProject('demo', files =>
      files.createFile('a.js'),
    );
    await app.cloud.syncAllProjects();

    expect(app.getCloudDisk().readDiskFiles()).toEqual({'a.js': ''});
  });

  test('a renamed project is renamed in the cloud', async () => {
    const app = await createSyncedProject(platform, FILES);

    await app.services.projects.renameProject(app.id, 'app');
    await app.cloud.syncAllProjects();

    expect(await app.listProjects()).toEqual(['app:cloud']);
    expect(app.getCloudDisk('app').readDiskFiles()).toEqual(FILES);
  });

  test('a deleted project is deleted in the cloud', async () => {
    const app = await createSyncedProject(platform, FILES);

    await app.services.projects.deleteProject(app.id);
    await app.cloud.syncAllProjects();

    expect(app.remote.hasDiskFile('')).toBe(false);
  });

  test('moveIn fails while the cloud is unavailable', async () => {
    const {app, id} = await createNameCollision();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    app.cloudHost.setAvailable(false);

    await expect(app.cloud.moveIn(id)).rejects.toMatchObject({
      code: 'CLOUD_UNAVAILABLE',
    });
  });

  test('a full account is reported in the status', async () => {
    const app = await createSyncedProject(platform, FILES);
    app.cloudHost.setFull(true);
    app.disk.writeDiskFile('a.js', 'edited');

    expect(await app.sync()).toMatchObject({
      state: 'failed',
      error: {code: 'CLOUD_FULL'},
    });
  });
});
