import path from 'node:path';
import {createServices} from 'services/createServices';
import {createSharedFakes} from '../dev/fakes/createSharedFakes';
import {createHosts} from '../dev/hosts/createHosts';
import {addCleanupTask, createTemporaryDirectory} from './cleanup';

export const PLATFORMS = ['ios', 'android'];

function createMemoryStore() {
  const values = new Map();
  return {
    getItem: key => values.get(key),
    setItem: (key, value) => values.set(key, value),
  };
}

/**
 * Returns a device with an empty temporary disk.
 *
 * - `launchApp()` resolves with new services. A second call acts as a kill and
 *   restart: native calls from the earlier services never complete.
 * - `hostCalls` records each native call as `{hostName, methodName, args}`.
 * - `onHostCall`, if set, is awaited before each native call and may throw to fail it.
 */
export function createTestDevice({
  platform = 'ios',
  isCaseSensitive = true,
  nativeModules = {},
  serviceOverrides = {},
} = {}) {
  const dataDirectory = createTemporaryDirectory();
  const hosts = createHosts({dataDirectory, platform, isCaseSensitive});
  const keychainStore = createMemoryStore();
  let launchCount = 0;

  function createNativeModules() {
    const launchNumber = ++launchCount;

    async function callHost(hostName, methodName, args) {
      const hostCall = {hostName, methodName, args};
      await device.onHostCall?.(hostCall);
      if (launchNumber !== launchCount) {
        return new Promise(() => {});
      }
      device.hostCalls.push(hostCall);
      return hosts[hostName][methodName](...args);
    }

    return {
      ...createSharedFakes({callHost, platform, keychainStore}),
      fetch: (url, options) => fetch(url, options),
      ...nativeModules,
    };
  }

  const device = {
    dataDirectory,
    projectsDirectory: path.join(
      dataDirectory,
      platform === 'ios' ? 'Documents' : 'Documents/projects',
    ),
    hosts,
    hostCalls: [],
    onHostCall: null,
    createNativeModules,
    launchApp: () => createServices(createNativeModules(), serviceOverrides),
  };

  addCleanupTask(() => {
    launchCount++;
    hosts.sqlite.close();
  });
  return device;
}
