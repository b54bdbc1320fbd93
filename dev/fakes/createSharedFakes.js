import {createFileSystemFake} from './createFileSystemFake';
import {createKeychainFake} from './createKeychainFake';
import {createSqliteFake} from './createSqliteFake';

/**
 * Returns the native module fakes that Jest and the preview share.
 * `callHost(hostName, methodName, args)` reaches the objects of `createHosts`.
 */
export function createSharedFakes({callHost, platform, keychainStore}) {
  return {
    platform,
    fileSystem: createFileSystemFake(callHost, platform),
    sqlite: createSqliteFake(callHost),
    keychain: createKeychainFake(keychainStore),
    crypto: {
      digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
    },
  };
}
