import {fromByteArray, toByteArray} from 'base64-js';
import {Buffer} from 'buffer';
import {encodePath} from 'services/systemFiles/fileUrls';
import {AppError} from 'utils/AppError';
import {createId} from 'utils/createId';
import {getParentPath} from 'utils/paths';

const RESERVED_DISK_BYTES = 1024 * 1024;

// Android's free space includes blocks that only the system may use, so it never reaches zero.
const isOutOfSpaceError = nativeError =>
  nativeError.message.includes('ENOSPC (No space left on device)');

const isSymlink = item => !item.isFile() && !item.isDirectory();

const toEntry = item => ({
  isDirectory: item.isDirectory(),
  size: item.size,
  modifiedAt: item.mtime?.getTime() ?? 0,
});

/**
 * The storage adapter over react-native-fs. It takes absolute paths, behaves
 * the same on iOS and Android, and throws AppError with the code NOT_FOUND,
 * ALREADY_EXISTS, IS_DIRECTORY, NOT_DIRECTORY, DISK_FULL, READ_FAILED or
 * WRITE_FAILED.
 */
export class DeviceStorage {
  constructor({fileSystem, platform, temporaryDirectory}) {
    this.fileSystem = fileSystem;
    this.platform = platform;
    this.temporaryDirectory = temporaryDirectory;
  }

  /** Returns an unused path on the projects' volume, outside every project. */
  createTemporaryPath() {
    return `${this.temporaryDirectory}/${createId()}`;
  }

  exists(path) {
    return this.fileSystem.exists(path);
  }

  /**
   * Returns `{isDirectory, size, modifiedAt}`, or null if `path` is missing.
   * On Android `modifiedAt` is truncated to seconds here, but not in `listDirectory`.
   */
  async getEntry(path) {
    try {
      return toEntry(await this.fileSystem.stat(path));
    } catch (nativeError) {
      const error = await this.translateReadError(nativeError, path);
      if (error.code === 'NOT_FOUND') {
        return null;
      }
      throw error;
    }
  }

  /**
   * Returns unsorted `{name, isDirectory, size, modifiedAt}` entries. iOS
   * symlinks are listed only with `includeSymlinks`, and have `isSymlink`.
   */
  async listDirectory(path, {includeSymlinks = false} = {}) {
    try {
      const items = await this.fileSystem.readDir(path);
      return items
        .filter(item => includeSymlinks || !isSymlink(item))
        .map(item => ({
          name: item.name,
          ...toEntry(item),
          ...(isSymlink(item) && {isSymlink: true}),
        }));
    } catch (nativeError) {
      if ((await this.getEntry(path))?.isDirectory === false) {
        throw new AppError('NOT_DIRECTORY', `path is a file: ${path}`);
      }
      throw await this.translateReadError(nativeError, path);
    }
  }

  /** Returns a Buffer with the whole file, or with the `{offset, length}` range. */
  async readBytes(path, range) {
    // iOS takes a length of 0 to mean the rest of the file.
    if (range?.length === 0) {
      return Buffer.alloc(0);
    }
    const {fileSystem} = this;
    const streamPath = this.getStreamPath(path);
    try {
      const base64 = range
        ? await fileSystem.read(
            streamPath,
            range.length,
            range.offset,
            'base64',
          )
        : await fileSystem.readFile(streamPath, 'base64');
      // Buffer.from(base64, 'base64') decodes twice and then copies byte by byte.
      return Buffer.from(toByteArray(base64).buffer);
    } catch (nativeError) {
      throw await this.translateFileReadError(nativeError, path);
    }
  }

  /** Returns the hexadecimal SHA-1 of the file, computed natively. */
  async hashFile(path) {
    try {
      return await this.fileSystem.hash(path, 'sha1');
    } catch (nativeError) {
      throw await this.translateFileReadError(nativeError, path);
    }
  }

  /** Creates or replaces a file atomically. The parent directory must exist. */
  writeBytes(path, bytes) {
    return this.writeBase64(path, fromByteArray(bytes));
  }

  async writeBase64(path, base64) {
    try {
      if (this.platform === 'ios') {
        await this.fileSystem.writeFile(path, base64, 'base64');
      } else {
        // Android's writeFile truncates first; its moveFile replaces atomically.
        await this.publishTemporaryFile(path, temporaryPath =>
          this.fileSystem.writeFile(temporaryPath, base64, 'base64'),
        );
      }
    } catch (nativeError) {
      throw await this.translateWriteError(nativeError, path, base64.length);
    }
  }

  /** Appends to a file. A failure may leave part of `base64` in it. */
  async appendBase64(path, base64) {
    try {
      await this.fileSystem.appendFile(
        this.getStreamPath(path),
        base64,
        'base64',
      );
    } catch (nativeError) {
      throw await this.translateWriteError(nativeError, path, base64.length);
    }
  }

  async setModifiedAt(path, timeMs) {
    try {
      // Android resolves with false where iOS rejects.
      if ((await this.fileSystem.touch(path, new Date(timeMs))) === false) {
        throw new Error('touch had no effect');
      }
    } catch (nativeError) {
      throw await this.translateWriteError(nativeError, path, 0);
    }
  }

  /** Creates `path` and its missing parents. An existing directory is not an error. */
  async createDirectory(path) {
    try {
      await this.fileSystem.mkdir(path);
    } catch (nativeError) {
      await this.assertNotFile(path);
      throw await this.translateWriteError(nativeError, path, 0);
    }
    // Android's mkdir reports success without checking the result.
    if (this.platform === 'android' && !(await this.assertNotFile(path))) {
      throw await this.translateWriteError(
        new Error('mkdir had no effect'),
        path,
        0,
      );
    }
  }

  /** Moves a file or directory. It never replaces `destinationPath`. */
  async move(sourcePath, destinationPath) {
    await this.assertTransferable(sourcePath, destinationPath);
    try {
      await this.fileSystem.moveFile(sourcePath, destinationPath);
    } catch (nativeError) {
      throw await this.translateWriteError(nativeError, destinationPath, 0);
    }
  }

  /** Copies one file atomically. It never replaces `destinationPath`. */
  async copyFile(sourcePath, destinationPath) {
    await this.assertTransferable(sourcePath, destinationPath);
    try {
      await this.publishTemporaryFile(destinationPath, temporaryPath =>
        this.fileSystem.copyFile(this.getStreamPath(sourcePath), temporaryPath),
      );
    } catch (nativeError) {
      const sourceEntry = await this.getEntry(sourcePath);
      throw await this.translateWriteError(
        nativeError,
        destinationPath,
        sourceEntry?.size ?? 0,
      );
    }
  }

  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  async remove(path) {
    let reason = 'unlink had no effect';
    try {
      await this.fileSystem.unlink(path);
    } catch (nativeError) {
      reason = nativeError.message;
    }
    // Android's unlink ignores failed deletions, so the result is checked.
    if (await this.exists(path)) {
      throw new AppError('WRITE_FAILED', `cannot delete ${path}: ${reason}`);
    }
  }

  /**
   * Android's read, readFile, appendFile and copyFile parse a path as a URI, and
   * take the text before a colon for its scheme. A file URI avoids that; it has
   * one slash because react-native-fs strips "file://".
   */
  getStreamPath(path) {
    return this.platform === 'android' && path.includes(':')
      ? `file:${encodePath(path)}`
      : path;
  }

  async publishTemporaryFile(path, writeTemporaryFile) {
    const temporaryPath = this.createTemporaryPath();
    try {
      // Android may clear the cache directory while the app runs.
      await this.fileSystem.mkdir(this.temporaryDirectory);
      await writeTemporaryFile(temporaryPath);
      await this.fileSystem.moveFile(temporaryPath, path);
    } catch (nativeError) {
      await this.remove(temporaryPath);
      throw nativeError;
    }
  }

  async assertNotFile(path) {
    const entry = await this.getEntry(path);
    if (entry && !entry.isDirectory) {
      throw new AppError('ALREADY_EXISTS', `path is a file: ${path}`);
    }
    return entry;
  }

  // Android's moveFile and copyFile overwrite an existing destination; iOS rejects it.
  async assertTransferable(sourcePath, destinationPath) {
    const [hasSource, hasDestination] = await Promise.all([
      this.exists(sourcePath),
      this.exists(destinationPath),
    ]);
    if (!hasSource) {
      throw new AppError('NOT_FOUND', `sourcePath is missing: ${sourcePath}`);
    }
    if (hasDestination) {
      throw new AppError(
        'ALREADY_EXISTS',
        `destinationPath exists: ${destinationPath}`,
      );
    }
  }

  // Native error codes differ by platform and method, so the cause is looked up.
  async translateReadError(nativeError, path) {
    return new AppError(
      (await this.exists(path)) ? 'READ_FAILED' : 'NOT_FOUND',
      `cannot read ${path}: ${nativeError.message}`,
    );
  }

  // iOS reports any file that it cannot open as EISDIR, and iCloud never uses that code.
  async translateFileReadError(nativeError, path) {
    const error = await this.translateReadError(nativeError, path);
    const isDirectory =
      error.code === 'READ_FAILED' && (await this.getEntry(path))?.isDirectory;
    return isDirectory ? new AppError('IS_DIRECTORY', error.message) : error;
  }

  // iOS reports every failed write, including a full disk, as ENOENT.
  async translateWriteError(nativeError, path, byteCount) {
    const message = `cannot write ${path}: ${nativeError.message}`;
    const {freeSpace} = await this.fileSystem.getFSInfo();
    if (
      isOutOfSpaceError(nativeError) ||
      freeSpace < byteCount + RESERVED_DISK_BYTES
    ) {
      return new AppError('DISK_FULL', message);
    }
    const parentEntry = await this.getEntry(getParentPath(path));
    if (!parentEntry?.isDirectory) {
      return new AppError(parentEntry ? 'NOT_DIRECTORY' : 'NOT_FOUND', message);
    }
    const entry = await this.getEntry(path);
    return new AppError(
      entry?.isDirectory ? 'IS_DIRECTORY' : 'WRITE_FAILED',
      message,
    );
  }
}
