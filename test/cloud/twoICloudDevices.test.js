import fc from 'fast-check';
import {getParentPath} from 'utils/paths';
import {interruptHostCall} from '../interruptHostCall';
import {createCloudDevice, createSyncedProject} from './createCloudDevice';
import {ICloudServer, readContainerFiles} from './ICloudServer';
import {assertSimulation, createStep} from './simulation';

const pathArbitrary = fc.constantFrom('a.js', 'lib/a.js', 'a (conflict).js');

const stepArbitrary = fc.oneof(
  createStep('write', 8, {path: pathArbitrary}),
  createStep('delete', 3, {path: pathArbitrary}),
  createStep('rename', 1, {path: pathArbitrary, newPath: pathArbitrary}),
  createStep('transfer', 6, {usesPlaceholders: fc.boolean()}),
  createStep('sync', 2),
  createStep('setOnline', 1, {isOnline: fc.constantFrom(true, true, false)}),
  createStep('interruptSync', 4, {
    callIndex: fc.nat(25),
    mode: fc.constantFrom('fail', 'kill'),
  }),
);

/** Two iOS devices on one account, edited through the app. Every write has unique contents: a version. */
class Simulation {
  server = new ICloudServer();
  liveVersions = new Set(['first']);
  versionCount = 0;

  /** Resolves with whether `change` was made. Offline, one that needs a placeholder's contents is refused. */
  async changeFiles(app, change) {
    const {id} = await app.findProject();
    try {
      await change(app.services.projects.getFiles(id));
      return true;
    } catch (error) {
      if (error.code === 'NOT_DOWNLOADED') {
        return false;
      }
      throw error;
    }
  }

  /** The user saw each version that they delete or overwrite, so it may disappear. */
  async write(app, {path}) {
    const version = `version ${++this.versionCount}`;
    const replacedVersion = readContainerFiles(app).get(path);
    const isChanged = await this.changeFiles(app, async files => {
      await files.ensureDirectory(getParentPath(path));
      await files.writeBytes(path, Buffer.from(version));
    });
    if (isChanged) {
      this.liveVersions.delete(replacedVersion);
      this.liveVersions.add(version);
    }
  }

  async delete(app, {path}) {
    const deletedVersion = readContainerFiles(app).get(path);
    if (await this.changeFiles(app, files => files.remove(path))) {
      this.liveVersions.delete(deletedVersion);
    }
  }

  /** ICloudServer cannot move conflict versions with their file, so such a file is not renamed. */
  async rename(app, {path, newPath}) {
    const localFiles = readContainerFiles(app);
    const hasVersions =
      app.cloudHost.listConflictVersions(`/device/Cloud/demo/${path}`).length >
      0;
    if (localFiles.has(path) && !localFiles.has(newPath) && !hasVersions) {
      await this.changeFiles(app, async files => {
        await files.ensureDirectory(getParentPath(newPath));
        await files.move(path, newPath);
      });
    }
  }

  transfer(app, step) {
    if (app.cloudHost.isOnline) {
      this.server.transferChanges(app, step);
    }
  }

  async sync(app) {
    const {id} = await app.findProject();
    return (await app.cloud.syncProject(id)).state;
  }

  setOnline(app, step) {
    app.cloudHost.setOnline(step.isOnline);
  }

  async interruptSync(app, step) {
    await interruptHostCall(app.device, step, () => this.sync(app));
    await app.restart();
  }
}

async function runSimulation(steps) {
  const apps = [
    await createSyncedProject('ios', {'a.js': 'first'}),
    await createCloudDevice({platform: 'ios'}),
  ];
  const simulation = new Simulation();
  const {server} = simulation;
  apps[1].getContainerDisk().writeDiskFile('lib/');
  apps.forEach(app => server.transferChanges(app));

  for (const step of steps) {
    await simulation[step.type](apps[step.deviceIndex], step);
  }
  for (const app of [...apps, ...apps, ...apps]) {
    app.cloudHost.setOnline(true);
    server.transferChanges(app);
    await simulation.sync(app);
    server.transferChanges(app);
  }

  for (const app of apps) {
    expect(await simulation.sync(app)).toBe('synced');
    expect(readContainerFiles(app)).toEqual(server.files);
  }
  expect([...server.files.values()]).toEqual(
    expect.arrayContaining([...simulation.liveVersions]),
  );
}

test('two iCloud devices converge and lose no version that nobody replaced', () =>
  assertSimulation(stepArbitrary, runSimulation));
