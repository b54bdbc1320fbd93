import {DeviceStorage} from 'services/files/DeviceStorage';
import {AppError} from 'utils/AppError';
import {getBaseName, joinPath} from 'utils/paths';
import {getRealPath} from './placeholders';

const toFileSystemItem = ({isDirectory, isFile, modifiedAt, ...fields}) => ({
  ...fields,
  mtime: new Date(modifiedAt),
  isFile: () => isFile,
  isDirectory: () => isDirectory,
});

/** Gives modules/icloud the react-native-fs interface that DeviceStorage calls. */
function createCoordinatedFileSystem({iCloud, fileSystem}, assertAvailable) {
  async function resolvePlaceholder(directory, item) {
    const name = getRealPath(item.name);
    return name === item.name
      ? item
      : iCloud.getItem(joinPath(directory, name));
  }

  return {
    getFSInfo: () => fileSystem.getFSInfo(),
    touch: (path, time) => fileSystem.touch(path, time),
    readFile: path => iCloud.readFile(path),
    read: (path, length, position) => iCloud.read(path, length, position),
    hash: path => iCloud.hash(path),
    writeFile: (path, base64) => iCloud.writeFile(path, base64),
    mkdir: path => iCloud.mkdir(path),
    moveFile: (source, destination) => iCloud.moveFile(source, destination),
    copyFile: (source, destination) => iCloud.copyFile(source, destination),
    unlink: path => iCloud.unlink(path),

    // DeviceStorage confirms every NOT_FOUND here, so a lost container never reads as a deleted file.
    async exists(path) {
      if (await iCloud.getItem(path)) {
        return true;
      }
      await assertAvailable();
      return false;
    },

    async stat(path) {
      const item = await iCloud.getItem(path);
      if (!item) {
        throw new Error(`path is missing: ${path}`);
      }
      return toFileSystemItem(item);
    },

    async readDir(path) {
      const storedItems = await iCloud.readDir(path);
      const items = await Promise.all(
        storedItems.map(item => resolvePlaceholder(path, item)),
      );
      // A file and its placeholder both exist for a moment at the end of a download.
      const itemsByName = new Map(
        items.filter(Boolean).map(item => [item.name, item]),
      );
      return [...itemsByName.values()].map(toFileSystemItem);
    },
  };
}

export function createNotDownloadedError(path) {
  return new AppError('NOT_DOWNLOADED', `path is not downloaded: ${path}`, {
    name: getBaseName(path),
  });
}

/**
 * The storage adapter for files that iCloud or another file provider manages.
 * A file that is not downloaded is listed under its real name and size, and a
 * read downloads it or throws NOT_DOWNLOADED. `assertAvailable` runs before a
 * path is reported as missing.
 */
export class ICloudStorage extends DeviceStorage {
  constructor({nativeModules, directories}, assertAvailable = async () => {}) {
    super({
      fileSystem: createCoordinatedFileSystem(nativeModules, assertAvailable),
      platform: 'ios',
      temporaryDirectory: directories.temporary,
    });
    this.iCloud = nativeModules.iCloud;
  }

  async copyFile(sourcePath, destinationPath) {
    try {
      await super.copyFile(sourcePath, destinationPath);
    } catch (error) {
      throw await this.translateCloudError(error, sourcePath);
    }
  }

  async translateReadError(nativeError, path) {
    return this.translateCloudError(
      await super.translateReadError(nativeError, path),
      path,
    );
  }

  async translateWriteError(nativeError, path, byteCount) {
    return this.translateCloudError(
      await super.translateWriteError(nativeError, path, byteCount),
      path,
    );
  }

  async translateCloudError(error, path) {
    if (
      !['READ_FAILED', 'WRITE_FAILED'].includes(error.code) ||
      !(await this.exists(path))
    ) {
      return error;
    }
    const item = await this.iCloud.getUnsyncedItem(path);
    return item?.isDownloaded === false
      ? createNotDownloadedError(path)
      : error;
  }
}
