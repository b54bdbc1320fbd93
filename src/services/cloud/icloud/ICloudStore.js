import {
  copyDirectoryContents,
  publishDirectory,
} from 'services/files/transferEntries';
import {AppError, throwIfCancelled} from 'utils/AppError';
import {getParentPath, joinPath} from 'utils/paths';
import {waitForDelay} from 'utils/waitForDelay';
import {hashDirectory} from '../hashDirectory';
import {ICloudStorage, createNotDownloadedError} from './ICloudStorage';
import {getRealPath} from './placeholders';
import {publishConflictVersions} from './publishConflictVersions';

const DOWNLOAD_POLL_MS = 500;
const DOWNLOAD_TIMEOUT_MS = 30_000;

const needsDownload = item => !item.isDownloaded || item.isOutdated;
const isFileInConflict = item => item.hasConflicts && !item.isDirectory;

/** The CloudStore of iOS: the iCloud Documents container, which the system syncs. */
export class ICloudStore {
  constructor(services) {
    this.services = services;
    this.iCloud = services.nativeModules.iCloud;
    this.storage = new ICloudStorage(services, () =>
      this.assertContainerExists(),
    );
    // Until iCloud names the container, this path stands for it. It never exists.
    this.containerPath = '/unavailable';
    this.isContainerLocal = false;
    this.pollIntervalMs = 3000;
  }

  async isAvailable() {
    const containerPath = await this.iCloud.getContainerPath();
    this.containerPath = containerPath ?? this.containerPath;
    return containerPath !== null;
  }

  /** The container already lists every project of the account. */
  async listRemoteNames() {
    return [];
  }

  async canRejoin(sourcePath, name) {
    const cloudPath = joinPath(this.containerPath, name);
    if (!(await this.storage.getEntry(cloudPath))?.isDirectory) {
      return false;
    }
    const localHashes = await hashDirectory(this.services.storage, sourcePath);
    const cloudHashes = await hashDirectory(this.storage, cloudPath);
    return (
      localHashes.size === cloudHashes.size &&
      [...localHashes].every(([path, hash]) => cloudHashes.get(path) === hash)
    );
  }

  async moveIn(sourcePath, name, {isRejoining}) {
    const {storage, directories} = this.services;
    if (isRejoining) {
      // A move is atomic, unlike a deletion. The temporary directory is emptied at launch.
      await storage.createDirectory(directories.temporary);
      await storage.move(sourcePath, storage.createTemporaryPath());
      return;
    }
    const cloudPath = joinPath(this.containerPath, name);
    try {
      await this.iCloud.setUbiquitous(sourcePath, cloudPath);
    } catch (nativeError) {
      throw await this.storage.translateWriteError(nativeError, cloudPath, 0);
    }
  }

  // setUbiquitous(false) would remove the project from every device.
  copyOut(project, destinationPath, options) {
    return publishDirectory(
      this.services.storage,
      destinationPath,
      temporaryPath =>
        copyDirectoryContents(
          this.storage,
          project.rootPath,
          temporaryPath,
          options,
        ),
    );
  }

  /** The system adds and removes projects in the container by itself. */
  async syncProjectList() {}

  async syncProject(project) {
    const files = this.services.projects.getFiles(project.id);
    const {paths, unsyncedItems} = await this.scanDirectory(
      files.rootDirectory,
    );
    for (const {path} of unsyncedItems.filter(item => item.isOutdated)) {
      await this.iCloud.startDownload(files.resolvePath(path));
    }
    const conflictItems = unsyncedItems.filter(isFileInConflict);
    for (const {path} of conflictItems) {
      await files.applyChange(
        {type: 'written', path: getParentPath(path)},
        () => publishConflictVersions(this.iCloud, files, path),
      );
    }

    return {
      paths:
        conflictItems.length > 0
          ? (await this.scanDirectory(files.rootDirectory)).paths
          : paths,
      placeholderPaths: unsyncedItems
        .filter(item => !item.isDownloaded)
        .map(item => item.path),
      isTransferring: unsyncedItems.some(
        item => !item.isUploaded || item.isOutdated,
      ),
      isOverQuota: unsyncedItems.some(item => item.isOverQuota),
    };
  }

  /**
   * Deleting a file deletes its conflict versions, which the user has not seen.
   * This publishes those of the file or directory at `path` first.
   */
  async prepareDeletion(files, {path, isDirectory}) {
    if (!isDirectory) {
      await publishConflictVersions(this.iCloud, files, path);
      return;
    }
    const {unsyncedItems} = await this.scanDirectory(files.resolvePath(path));
    for (const item of unsyncedItems.filter(isFileInConflict)) {
      await publishConflictVersions(
        this.iCloud,
        files,
        joinPath(path, item.path),
      );
    }
  }

  /** Throws NOT_DOWNLOADED once no download has finished for DOWNLOAD_TIMEOUT_MS. */
  async downloadProject(files, {signal} = {}) {
    const requestedPaths = new Set();
    let previousCount = 0;
    let deadline = 0;

    for (;;) {
      throwIfCancelled(signal);
      const {unsyncedItems} = await this.scanDirectory(files.rootDirectory);
      const paths = unsyncedItems.filter(needsDownload).map(item => item.path);
      if (paths.length === 0) {
        return;
      }
      if (paths.length !== previousCount) {
        previousCount = paths.length;
        deadline = Date.now() + DOWNLOAD_TIMEOUT_MS;
      } else if (Date.now() >= deadline) {
        throw createNotDownloadedError(paths[0]);
      }
      for (const path of paths.filter(
        pendingPath => !requestedPaths.has(pendingPath),
      )) {
        requestedPaths.add(path);
        await this.iCloud
          .startDownload(files.resolvePath(path))
          .catch(async error => {
            throw await this.storage.translateReadError(
              error,
              files.resolvePath(path),
            );
          });
      }
      await waitForDelay(DOWNLOAD_POLL_MS);
    }
  }

  async scanDirectory(directory) {
    try {
      const {paths, unsyncedItems} = await this.iCloud.scanDirectory(directory);
      return {
        paths: paths.map(getRealPath),
        unsyncedItems: unsyncedItems.map(item => ({
          ...item,
          path: getRealPath(item.path),
        })),
      };
    } catch (nativeError) {
      throw await this.storage.translateReadError(nativeError, directory);
    }
  }

  async assertContainerExists() {
    if (!(await this.iCloud.getItem(this.containerPath))) {
      throw new AppError(
        'CLOUD_UNAVAILABLE',
        `containerPath is missing: ${this.containerPath}`,
      );
    }
  }
}
