import fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';
import {interruptHostCall} from '../interruptHostCall';
import {createCloudDevice, createSyncedProject} from './createCloudDevice';
import {assertSimulation, createStep} from './simulation';

// "lib" is both a file and a directory, so that changes of type collide.
const pathArbitrary = fc.constantFrom(
  'a.js',
  'b.js',
  'lib',
  'lib/a.js',
  'lib/deep/c.js',
);

const stepArbitrary = fc.oneof(
  createStep('write', 6, {path: pathArbitrary}),
  createStep('delete', 2, {path: pathArbitrary}),
  createStep('rename', 2, {path: pathArbitrary, newPath: pathArbitrary}),
  createStep('sync', 4),
  createStep('syncBoth', 2),
  createStep('setOnline', 1, {isOnline: fc.constantFrom(true, true, false)}),
  createStep('interruptSync', 4, {
    callIndex: fc.nat(60),
    mode: fc.constantFrom('fail', 'kill'),
  }),
);

/** Two Android devices on one sync directory. Every write has unique contents: a version. */
class Simulation {
  constructor(apps) {
    this.apps = apps;
    this.liveVersions = new Set(['first']);
    this.versionCount = 0;
  }

  write(app, step) {
    const version = 'v'.repeat(++this.versionCount);
    this.clearPath(app, step.path);
    app.getContainerDisk().writeDiskFile(step.path, version);
    this.liveVersions.add(version);
  }

  /** The user saw each version that they delete or overwrite, so it may disappear. */
  delete(app, step) {
    const disk = app.getContainerDisk();
    for (const [filePath, version] of Object.entries(disk.readDiskFiles())) {
      if (`${filePath}/`.startsWith(`${step.path}/`)) {
        this.liveVersions.delete(version);
      }
    }
    if (disk.hasDiskFile(step.path)) {
      disk.removeDiskFile(step.path);
    }
  }

  rename(app, step) {
    const disk = app.getContainerDisk();
    const isNested =
      step.path.startsWith(step.newPath) || step.newPath.startsWith(step.path);
    if (disk.hasDiskFile(step.path) && !isNested) {
      this.clearPath(app, step.newPath);
      fs.mkdirSync(path.dirname(disk.getDiskPath(step.newPath)), {
        recursive: true,
      });
      fs.renameSync(
        disk.getDiskPath(step.path),
        disk.getDiskPath(step.newPath),
      );
    }
  }

  clearPath(app, targetPath) {
    const filePaths = Object.keys(app.getContainerDisk().readDiskFiles());
    const blockingPath = filePaths.find(filePath =>
      targetPath.startsWith(`${filePath}/`),
    );
    this.delete(app, {path: blockingPath ?? targetPath});
  }

  async sync(app) {
    const {id} = await app.findProject();
    const status = await app.cloud.syncProject(id);
    if (status.bulkDeletion) {
      await app.cloud.approveDeletion(id, status.bulkDeletion);
    }
    return status.state;
  }

  syncBoth() {
    return Promise.all(this.apps.map(app => this.sync(app)));
  }

  setOnline(app, step) {
    app.cloudHost.setAvailable(step.isOnline);
  }

  async interruptSync(app, step) {
    await interruptHostCall(app.device, step, () => this.sync(app));
    await app.restart();
  }
}

async function runSimulation(steps) {
  const firstApp = await createSyncedProject('android', {'a.js': 'first'});
  const secondApp = await createCloudDevice({
    platform: 'android',
    cloudDirectory: firstApp.cloudDirectory,
  });
  await secondApp.cloud.syncAllProjects();
  const apps = [firstApp, secondApp];
  const simulation = new Simulation(apps);

  for (const step of steps) {
    await simulation[step.type](apps[step.deviceIndex], step);
  }
  for (const app of [...apps, ...apps, ...apps]) {
    app.cloudHost.setAvailable(true);
    await simulation.sync(app);
  }

  const remoteFiles = firstApp.remote.readDiskFiles();
  for (const app of apps) {
    expect(await simulation.sync(app)).toBe('synced');
    expect(app.getContainerDisk().readDiskFiles()).toEqual(remoteFiles);
  }
  expect(Object.values(remoteFiles)).toEqual(
    expect.arrayContaining([...simulation.liveVersions]),
  );
}

test('two devices converge and lose no version that nobody replaced', () =>
  assertSimulation(stepArbitrary, runSimulation));
