import path from 'node:path';
import {createTestDevice} from './createTestDevice';
import {createDiskAccess, writeDiskFiles} from './diskFiles';

/**
 * Launches the app's services on a device that holds the project "demo" with
 * `contentsByPath`. `deviceOptions` are those of `createTestDevice`.
 */
export async function createTestProject(
  contentsByPath = {},
  deviceOptions = {},
) {
  const device = createTestDevice(deviceOptions);
  const directory = path.join(device.projectsDirectory, 'demo');
  writeDiskFiles(directory, contentsByPath);

  async function launchApp() {
    const services = await device.launchApp();
    const [{id}] = await services.projects.listProjects();
    return {
      id,
      device,
      services,
      files: services.projects.getFiles(id),
      restartApp: launchApp,
      ...createDiskAccess(directory),
    };
  }

  return launchApp();
}
