const fs = require('node:fs');
const path = require('node:path');
const {setTimeout: delay} = require('node:timers/promises');

const CONTAINER_PATH = '/device/Cloud';
const VERSIONS_PATH = '/device/CloudVersions';

const getPlaceholderPath = devicePath =>
  `${path.posix.dirname(devicePath)}/.${path.posix.basename(devicePath)}.icloud`;
const getRealPath = devicePath =>
  devicePath.replace(/\/\.([^/]+)\.icloud$/, '/$1');
const getVersionsPath = devicePath =>
  devicePath.replace(CONTAINER_PATH, VERSIONS_PATH);

const toItem = (name, {type, size, mtime}) => ({
  name,
  isDirectory: type === 'directory',
  isFile: type === 'file',
  size,
  modifiedAt: mtime,
});

/**
 * The native half of modules/icloud, with Cloud/ in the data directory as the
 * container. To play another device, write there:
 *
 * - `Cloud/demo/.a.js.icloud` is a placeholder, and holds the contents that a
 *   download gives to `a.js`.
 * - Each file in the directory `CloudVersions/demo/a.js/` is a conflict version of `a.js`.
 */
class ICloudHost {
  constructor({paths, fileSystem}) {
    this.paths = paths;
    this.fileSystem = fileSystem;
    this.isAvailable = true;
    this.isOnline = true;
    this.isFull = false;
    this.delayMs = 0;
  }

  setAvailable(isAvailable) {
    this.isAvailable = isAvailable;
  }

  /** While offline, downloads make no progress and reads of placeholders fail. */
  setOnline(isOnline) {
    this.isOnline = isOnline;
  }

  /** While the account is full, no file is uploaded. */
  setFull(isFull) {
    this.isFull = isFull;
  }

  /** Slows every file transfer. */
  setDelay(delayMs) {
    this.delayMs = delayMs;
  }

  getContainerPath() {
    if (!this.isAvailable) {
      return null;
    }
    this.fileSystem.mkdir(CONTAINER_PATH);
    return CONTAINER_PATH;
  }

  getItem(devicePath) {
    const storedPath = this.findStoredPath(devicePath);
    return (
      storedPath &&
      toItem(path.posix.basename(devicePath), this.fileSystem.stat(storedPath))
    );
  }

  readDir(devicePath) {
    this.assertReachable(devicePath);
    return this.fileSystem
      .readDir(devicePath)
      .map(item => toItem(item.name, item));
  }

  async readFile(devicePath) {
    await this.coordinate(devicePath);
    return this.fileSystem.readFile(devicePath);
  }

  async read(devicePath, length, position) {
    await this.coordinate(devicePath);
    return this.fileSystem.read(devicePath, length, position);
  }

  async hash(devicePath) {
    await this.coordinate(devicePath);
    return this.fileSystem.hash(devicePath, 'sha1');
  }

  async writeFile(devicePath, base64) {
    await this.coordinate(devicePath);
    this.fileSystem.writeFile(devicePath, base64);
  }

  mkdir(devicePath) {
    this.assertReachable(devicePath);
    this.fileSystem.mkdir(devicePath);
  }

  async moveFile(sourcePath, destinationPath) {
    await this.coordinate(sourcePath);
    this.assertReachable(destinationPath);
    this.fileSystem.moveFile(sourcePath, destinationPath);
  }

  async copyFile(sourcePath, destinationPath) {
    await this.coordinate(sourcePath);
    this.fileSystem.copyFile(sourcePath, destinationPath);
  }

  unlink(devicePath) {
    this.assertReachable(devicePath);
    this.fileSystem.unlink(this.findStoredPath(devicePath) ?? devicePath);
  }

  setUbiquitous(sourcePath, destinationPath) {
    return this.moveFile(sourcePath, destinationPath);
  }

  getUnsyncedItem(devicePath) {
    const realPath = getRealPath(devicePath);
    const item = this.getItem(realPath);
    if (!item?.isFile) {
      return null;
    }
    const isDownloaded = this.fileSystem.exists(realPath);
    const hasConflicts = this.listConflictVersions(realPath).length > 0;
    if (isDownloaded && !this.isFull && !hasConflicts) {
      return null;
    }
    return {
      path: devicePath,
      isDirectory: false,
      isDownloaded,
      isOutdated: false,
      isUploaded: !this.isFull,
      isOverQuota: this.isFull,
      hasConflicts,
    };
  }

  scanDirectory(devicePath) {
    this.assertReachable(devicePath);
    const paths = fs.readdirSync(this.paths.toHostPath(devicePath), {
      recursive: true,
    });
    const unsyncedItems = paths.flatMap(relativePath => {
      const item = this.getUnsyncedItem(`${devicePath}/${relativePath}`);
      return item ? [{...item, path: relativePath}] : [];
    });
    return {paths, unsyncedItems};
  }

  startDownload(devicePath) {
    const placeholderPath = getPlaceholderPath(devicePath);
    if (this.isOnline && this.findStoredPath(devicePath) === placeholderPath) {
      this.fileSystem.moveFile(placeholderPath, devicePath);
    }
  }

  listConflictVersions(devicePath) {
    const versionsPath = getVersionsPath(devicePath);
    const hasVersions =
      devicePath.startsWith(CONTAINER_PATH) &&
      this.fileSystem.exists(versionsPath);
    return hasVersions
      ? this.fileSystem.readDir(versionsPath).map(item => item.path)
      : [];
  }

  copyConflictVersion(devicePath, versionPath, destinationPath) {
    return this.copyFile(versionPath, destinationPath);
  }

  resolveConflictVersion(devicePath, versionPath) {
    this.fileSystem.unlink(versionPath);
  }

  async coordinate(devicePath) {
    if (this.delayMs > 0) {
      await delay(this.delayMs);
    }
    this.assertReachable(devicePath);
    this.startDownload(devicePath);
    if (this.findStoredPath(devicePath) === getPlaceholderPath(devicePath)) {
      throw new Error(`coordination was cancelled for ${devicePath}`);
    }
  }

  findStoredPath(devicePath) {
    const storedPaths = this.isReachable(devicePath)
      ? [devicePath, getPlaceholderPath(devicePath)]
      : [];
    return (
      storedPaths.find(storedPath => this.fileSystem.exists(storedPath)) ?? null
    );
  }

  // Signing out of iCloud removes the container from the device.
  isReachable(devicePath) {
    return devicePath.startsWith(CONTAINER_PATH)
      ? this.isAvailable
      : devicePath.startsWith('/device/');
  }

  assertReachable(devicePath) {
    if (!this.isReachable(devicePath)) {
      throw new Error(`no such file or directory: ${devicePath}`);
    }
  }
}

module.exports = {ICloudHost};
