import {walkDirectory} from 'services/files/walkDirectory';
import {AppError} from 'utils/AppError';
import {createId} from 'utils/createId';
import {getBaseName, getParentPath, joinPath} from 'utils/paths';
import {getConflictName} from '../conflictNames';
import {isInGitDirectory} from '../gitPaths';
import {DIRECTORY_HASH} from './planSync';

// A file this recent can change again without changing its size or time.
const MIN_STAMP_AGE_MS = 2000;

/**
 * One project on this device, as the mirror sees it. `entries` maps each path
 * to `{hash, stamp}`. The user keeps editing during a sync, so each change
 * first checks, under the project's lock, that the path is as it was scanned,
 * and returns whether it was made.
 */
export class LocalTree {
  constructor({files, temporaryDirectory}) {
    this.files = files;
    this.temporaryDirectory = temporaryDirectory;
    this.entries = new Map();
  }

  async scan(baseline, {isThorough = false} = {}) {
    const maxStampTime = Date.now() - MIN_STAMP_AGE_MS;
    this.entries = new Map();
    for await (const {path, isDirectory, size, modifiedAt} of walkDirectory(
      this.files,
      '',
    )) {
      if (isDirectory) {
        this.entries.set(path, {hash: DIRECTORY_HASH, stamp: null});
        continue;
      }
      const stamp = modifiedAt <= maxStampTime ? `${size}:${modifiedAt}` : null;
      const baseEntry = baseline.get(path);
      const isUnchanged =
        !isThorough && stamp && stamp === baseEntry?.localStamp;
      this.entries.set(path, {
        hash: isUnchanged ? baseEntry.hash : await this.files.hashFile(path),
        stamp,
      });
    }
    return this.entries;
  }

  /** Returns a copy of `path` with its scanned contents, or null if they have changed. */
  async createSnapshot(path) {
    const {storage} = this.files;
    const snapshotPath = joinPath(this.temporaryDirectory, createId());
    await storage.copyFile(this.files.resolvePath(path), snapshotPath);
    return (await storage.hashFile(snapshotPath)) ===
      this.entries.get(path).hash
      ? snapshotPath
      : null;
  }

  // A deletion is reported as a write, so that an open tab keeps its unsaved text.
  deleteEntry(path) {
    return this.changeEntry(path, null, () => this.discardEntry(path));
  }

  putDirectory(path) {
    return this.changeEntry(path, DIRECTORY_HASH, async absolutePath => {
      await this.discardEntry(path);
      await this.files.storage.createDirectory(absolutePath);
    });
  }

  putFile(path, downloadPath, hash) {
    const {storage} = this.files;
    return this.changeEntry(path, hash, async absolutePath => {
      if (this.entries.get(path)?.hash === DIRECTORY_HASH) {
        await storage.remove(absolutePath);
      }
      await this.files.recovery?.saveVersion(path, 'sync');
      // Android's moveFile replaces a file atomically.
      await storage.fileSystem
        .moveFile(downloadPath, absolutePath)
        .catch(async error => {
          throw await storage.translateWriteError(error, absolutePath, 0);
        });
    });
  }

  async renameAsConflict(path, siblingNames) {
    const name = getConflictName(getBaseName(path), siblingNames);
    await this.files.move(path, joinPath(getParentPath(path), name));
  }

  /** A file goes to Recently deleted. A directory is empty by now, and git manages its own files. */
  discardEntry(path) {
    const {recovery, storage} = this.files;
    const isDirectory = this.entries.get(path)?.hash === DIRECTORY_HASH;
    return recovery && !isDirectory && !isInGitDirectory(path)
      ? recovery.moveToTrash(path)
      : storage.remove(this.files.resolvePath(path));
  }

  changeEntry(path, newHash, applyChange) {
    return this.files.mutex.runExclusive(async () => {
      if (!(await this.isAsScanned(path))) {
        return false;
      }
      await applyChange(this.files.resolvePath(path));
      if (newHash) {
        this.entries.set(path, {hash: newHash, stamp: null});
      } else {
        this.entries.delete(path);
      }
      return true;
    });
  }

  async isAsScanned(path) {
    const scannedHash = this.entries.get(path)?.hash;
    const entry = await this.files.getEntry(path);
    if (!entry) {
      if (!(await this.files.exists(getParentPath(path)))) {
        throw new AppError(
          'NOT_FOUND',
          `parent was removed during sync: ${path}`,
        );
      }
      return scannedHash === undefined;
    }
    if (entry.isDirectory) {
      return (
        scannedHash === DIRECTORY_HASH &&
        (await this.files.listNames(path)).length === 0
      );
    }
    return scannedHash === (await this.files.hashFile(path));
  }
}
