import fs from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../cleanup';
import {createTestDevice} from '../createTestDevice';
import {createDiskAccess, writeDiskFiles} from '../diskFiles';

/**
 * Launches a device with sync on, whose iCloud container or sync directory is
 * `cloudDirectory`. Pass the same directory to a second device to share it.
 * `localProjects` maps project names to their files.
 */
export async function createCloudDevice({
  platform,
  cloudDirectory = createTemporaryDirectory(),
  localProjects = {},
}) {
  const device = createTestDevice({platform});
  fs.symlinkSync(cloudDirectory, path.join(device.dataDirectory, 'Cloud'));
  for (const [name, contentsByPath] of Object.entries(localProjects)) {
    writeDiskFiles(path.join(device.projectsDirectory, name), contentsByPath);
  }
  const containerDirectory =
    platform === 'ios'
      ? cloudDirectory
      : path.join(device.dataDirectory, 'Documents/cloud');

  const app = {
    device,
    cloudDirectory,
    containerDirectory,
    cloudHost:
      platform === 'ios' ? device.hosts.iCloud : device.hosts.documentTrees,

    async restart() {
      device.onHostCall = null;
      app.services = await device.launchApp();
      app.cloud = app.services.cloud;
    },

    async chooseSyncDirectory(devicePath) {
      device.hosts.systemUi.setChosenDirectory(devicePath);
      await app.cloud.setSyncDirectory(
        await app.services.systemFiles.pickDirectory(),
      );
    },

    /** Resolves with "name:storage" for each project, sorted. */
    async listProjects() {
      const projects = await app.services.projects.listProjects();
      return projects.map(({name, storage}) => `${name}:${storage}`).sort();
    },

    async findProject(name = 'demo') {
      const projects = await app.services.projects.listProjects();
      return projects.find(project => project.name === name);
    },

    getCloudDisk: (name = 'demo') =>
      createDiskAccess(path.join(cloudDirectory, name)),
    getContainerDisk: (name = 'demo') =>
      createDiskAccess(path.join(containerDirectory, name)),
    getLocalDisk: (name = 'demo') =>
      createDiskAccess(path.join(device.projectsDirectory, name)),
  };

  await app.restart();
  await app.cloud.setEnabled(true);
  if (platform === 'android') {
    await app.chooseSyncDirectory('/device/Cloud');
  }
  return app;
}

/**
 * Returns a device whose project "demo" holds `contentsByPath` and is in sync.
 * `disk` is this device's copy, and `remote` is what another device writes to.
 */
export async function createSyncedProject(platform, contentsByPath) {
  const app = await createCloudDevice({
    platform,
    localProjects: {demo: contentsByPath},
  });
  const {id} = await app.findProject();
  await app.cloud.moveIn(id);
  await app.cloud.syncProject(id);
  return Object.assign(app, {
    id,
    files: app.services.projects.getFiles(id),
    disk: app.getContainerDisk(),
    remote: app.getCloudDisk(),
    sync: options => app.cloud.syncProject(id, options),
  });
}
