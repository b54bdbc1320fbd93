import {bindHostMethods} from './bindHostMethods';

const METHOD_NAMES = [
  'getContainerPath',
  'getItem',
  'readDir',
  'readFile',
  'read',
  'hash',
  'writeFile',
  'mkdir',
  'moveFile',
  'copyFile',
  'unlink',
  'setUbiquitous',
  'getUnsyncedItem',
  'scanDirectory',
  'startDownload',
  'listConflictVersions',
  'copyConflictVersion',
  'resolveConflictVersion',
];

/** modules/icloud, over ICloudHost. */
export function createICloudFake(callHost, platform) {
  return platform === 'ios'
    ? bindHostMethods(callHost, 'iCloud', METHOD_NAMES)
    : null;
}
