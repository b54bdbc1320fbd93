import {createFileSystemFake} from './createFileSystemFake';
import {createICloudFake} from './createICloudFake';
import {createHardwareKeysFake} from './createHardwareKeysFake';
import {createKeychainFake} from './createKeychainFake';
import {createNetInfoFake} from './createNetInfoFake';
import {createSqliteFake} from './createSqliteFake';
import {createSystemFileFakes} from './createSystemFileFakes';

/**
 * Returns the native module fakes that Jest and the preview share.
 * `callHost(hostName, methodName, args)` reaches the objects of `createHosts`.
 */
export function createSharedFakes({
  callHost,
  platform,
  keychainStore,
  systemUi,
}) {
  return {
    platform,
    accessibilityInfo: {sendAccessibilityEvent() {}},
    appearance: {
      colorScheme: 'unspecified',
      setColorScheme(colorScheme) {
        this.colorScheme = colorScheme;
      },
    },
    fileSystem: createFileSystemFake(callHost, platform),
    sqlite: createSqliteFake(callHost),
    hardwareKeys: createHardwareKeysFake(),
    keychain: createKeychainFake(keychainStore),
    netInfo: createNetInfoFake(),
    iCloud: createICloudFake(callHost, platform),
    ...createSystemFileFakes({callHost, platform, systemUi}),
    crypto: {
      async digest(algorithm, bytes) {
        // Expo's native bridge looks the array's kind up by this name.
        if (bytes.constructor.name !== 'Uint8Array') {
          throw new TypeError(`bytes is a ${bytes.constructor.name}`);
        }
        return crypto.subtle.digest(algorithm, bytes);
      },
    },
  };
}
