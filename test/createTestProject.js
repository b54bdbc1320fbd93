import path from 'node:path';
import {createTestDevice} from './createTestDevice';
import {createDiskAccess, writeDiskFiles} from './diskFiles';

/** Returns the test project for the first project that the `services` of `device` list. */
export async function getFirstProject(device, services) {
  const [{id, name}] = await services.projects.listProjects();
  return {
    id,
    device,
    services,
    files: services.projects.getFiles(id),
    restartApp: async () => getFirstProject(device, await device.launchApp()),
    ...createDiskAccess(path.join(device.projectsDirectory, name)),
  };
}

/**
 * Launches the app's services on a device that holds the project "demo" with
 * `contentsByPath`. `deviceOptions` are those of `createTestDevice`.
 */
export async function createTestProject(
  contentsByPath = {},
  deviceOptions = {},
) {
  const device = createTestDevice(deviceOptions);
  writeDiskFiles(path.join(device.projectsDirectory, 'demo'), contentsByPath);
  return getFirstProject(device, await device.launchApp());
}
