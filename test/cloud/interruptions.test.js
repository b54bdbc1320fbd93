import path from 'node:path';
import {createTestDevice} from '../createTestDevice';
import {readDiskFiles, writeDiskFiles} from '../diskFiles';
import {INTERRUPTION_CASES, interruptEveryCall} from '../interruptEveryCall';
import {createCloudDevice, createSyncedProject} from './createCloudDevice';

const FILES = {'a.js': 'a', 'src/b.js': 'b'};

// Each test sets up a device for every native call of its operation.
jest.setTimeout(180_000);

describe.each(INTERRUPTION_CASES)(
  'on %s, with a %s at each native call',
  (platform, mode) => {
    const options = {mode, minRunCount: 6};

    async function expectOneCompleteProject(app, id) {
      await app.restart();
      await app.cloud.syncAllProjects();
      const projects = await app.services.projects.listProjects();
      expect(projects).toMatchObject([{id, name: 'demo'}]);
      const disk =
        projects[0].storage === 'cloud'
          ? app.getContainerDisk()
          : app.getLocalDisk();
      expect(disk.readDiskFiles()).toEqual(FILES);
    }

    test('import leaves a complete project or none', () =>
      interruptEveryCall(options, async () => {
        const device = createTestDevice({platform});
        const sourceDirectory = path.join(device.dataDirectory, 'External/app');
        writeDiskFiles(sourceDirectory, FILES);
        device.hosts.systemUi.setChosenDirectory('/device/External/app');
        const {systemFiles} = await device.launchApp();
        const pickedDirectory = await systemFiles.pickDirectory();
        return {
          device,
          operation: () => systemFiles.importDirectory(pickedDirectory, 'app'),
          async verify() {
            const projects = await (
              await device.launchApp()
            ).projects.listProjects();
            const contents = projects.map(({name}) =>
              readDiskFiles(path.join(device.projectsDirectory, name)),
            );
            expect([[], [FILES]]).toContainEqual(contents);
            expect(readDiskFiles(sourceDirectory)).toEqual(FILES);
          },
        };
      }));

    test('moveIn leaves one complete project', () =>
      interruptEveryCall(options, async () => {
        const app = await createCloudDevice({
          platform,
          localProjects: {demo: FILES},
        });
        const {id} = await app.findProject();
        return {
          device: app.device,
          operation: () => app.cloud.moveIn(id),
          verify: () => expectOneCompleteProject(app, id),
        };
      }));

    test('copyOut leaves one complete project and the cloud copy', () =>
      interruptEveryCall(options, async () => {
        const app = await createSyncedProject(platform, FILES);
        return {
          device: app.device,
          operation: () => app.cloud.copyOut(app.id),
          async verify() {
            await expectOneCompleteProject(app, app.id);
            expect(app.remote.readDiskFiles()).toEqual(FILES);
          },
        };
      }));

    test('a conflict keeps both versions once', () =>
      interruptEveryCall(options, async () => {
        const app = await createSyncedProject(platform, {'a.js': 'a'});
        app.disk.writeDiskFile('a.js', 'mine');
        if (platform === 'ios') {
          writeDiskFiles(app.device.dataDirectory, {
            'CloudVersions/demo/a.js/1': 'theirs',
          });
        } else {
          app.remote.writeDiskFile('a.js', 'theirs');
        }
        return {
          device: app.device,
          operation: () => app.sync(),
          async verify() {
            await app.restart();
            await app.cloud.syncAllProjects();
            expect(app.remote.readDiskFiles()).toEqual({
              'a.js': 'mine',
              'a (conflict).js': 'theirs',
            });
          },
        };
      }));
  },
);
