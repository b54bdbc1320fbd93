import {Mutex} from 'async-mutex';
import {AppError} from 'utils/AppError';
import {
  getBaseName,
  getParentPath,
  isSameOrDescendant,
  joinPath,
} from 'utils/paths';
import {getCopyName, getFileNameError} from './fileNames';
import {normalizeProjectPath, resolveProjectPath} from './projectPaths';
import {
  copyDirectoryContents,
  moveEntry,
  publishDirectory,
} from './transferEntries';

/**
 * The files of one project, addressed by project path. Changes run one at a
 * time, and each is reported to `onChange` as `{type, path, previousPath?}`,
 * where `type` is "written", "moved" or "deleted".
 *
 * `recovery` keeps what a change would destroy: `saveVersion(path, reason)` adds
 * to file history, and `moveToTrash(path)` to Recently deleted. A directory that
 * is not yet a project has none.
 */
export class ProjectFiles {
  constructor({storage, rootDirectory, onChange, recovery = null}) {
    this.storage = storage;
    this.rootDirectory = rootDirectory;
    this.onChange = onChange;
    this.recovery = recovery;
    this.mutex = new Mutex();
  }

  resolvePath(path) {
    return resolveProjectPath(this.rootDirectory, path);
  }

  exists(path) {
    return this.storage.exists(this.resolvePath(path));
  }

  /** Returns `{isDirectory, size, modifiedAt}`, or null if `path` is missing. */
  getEntry(path) {
    return this.storage.getEntry(this.resolvePath(path));
  }

  /** Returns unsorted `{name, path, isDirectory, size, modifiedAt}` entries. */
  async listDirectory(path) {
    const directoryPath = normalizeProjectPath(path);
    const entries = await this.storage.listDirectory(this.resolvePath(path));
    return entries.map(entry => ({
      ...entry,
      path: joinPath(directoryPath, entry.name),
    }));
  }

  async listNames(directoryPath) {
    const entries = await this.storage.listDirectory(
      this.resolvePath(directoryPath),
    );
    return entries.map(entry => entry.name);
  }

  readBytes(path, range) {
    return this.storage.readBytes(this.resolvePath(path), range);
  }

  hashFile(path) {
    return this.storage.hashFile(this.resolvePath(path));
  }

  /**
   * Creates or replaces a file atomically. With `expectedHash`, the file must
   * exist with that SHA-1, or this throws NOT_FOUND or CHANGED_ON_DISK.
   * File history keeps the replaced contents under `reason`.
   */
  writeBytes(
    path,
    bytes,
    {expectedHash, reason = expectedHash ? 'edit' : 'overwrite'} = {},
  ) {
    return this.applyChange({type: 'written', path}, async () => {
      // This comes first, so that the write directly follows the hash check.
      await this.recovery?.saveVersion(normalizeProjectPath(path), reason);
      if (expectedHash && (await this.hashFile(path)) !== expectedHash) {
        throw new AppError(
          'CHANGED_ON_DISK',
          `${path} differs from expectedHash`,
        );
      }
      await this.storage.writeBytes(this.resolvePath(path), bytes);
    });
  }

  /** Creates an empty file under a valid, unused name. */
  createFile(path) {
    return this.applyChange({type: 'written', path}, async () => {
      await this.assertNameAvailable(path);
      await this.storage.writeBytes(this.resolvePath(path), new Uint8Array());
    });
  }

  /** Creates a directory under a valid, unused name. */
  createDirectory(path) {
    return this.applyChange({type: 'written', path}, async () => {
      await this.assertNameAvailable(path);
      await this.storage.createDirectory(this.resolvePath(path));
    });
  }

  /** Creates `path` and its parents where they are missing, without name rules. */
  ensureDirectory(path) {
    return this.applyChange({type: 'written', path}, () =>
      this.storage.createDirectory(this.resolvePath(path)),
    );
  }

  /** Moves or renames an entry to a valid, unused name. */
  move(sourcePath, destinationPath) {
    const previousPath = normalizeProjectPath(sourcePath);
    const path = normalizeProjectPath(destinationPath);
    return this.applyChange({type: 'moved', path, previousPath}, async () => {
      assertNotInside(path, previousPath);
      await this.assertNameAvailable(path, previousPath);
      await moveEntry(
        this.storage,
        this.resolvePath(previousPath),
        this.resolvePath(path),
      );
    });
  }

  /** Copies a file or directory to a valid, unused name. A failure leaves no partial copy. */
  copy(sourcePath, destinationPath, {signal} = {}) {
    return this.applyChange(
      {type: 'written', path: destinationPath},
      async () => {
        await this.assertNameAvailable(destinationPath);
        const source = this.resolvePath(sourcePath);
        const destination = this.resolvePath(destinationPath);
        if (!(await this.getEntry(sourcePath))?.isDirectory) {
          await this.storage.copyFile(source, destination);
          return;
        }
        assertNotInside(destination, source);
        await publishDirectory(this.storage, destination, temporaryPath =>
          copyDirectoryContents(this.storage, source, temporaryPath, {signal}),
        );
      },
    );
  }

  /** Copies an entry beside itself as "name copy.ext", and returns the new path. */
  async duplicate(path) {
    const parentPath = getParentPath(path);
    const siblingNames = await this.listNames(parentPath);
    const isDirectory = (await this.getEntry(path))?.isDirectory;
    const copyName = getCopyName(getBaseName(path), siblingNames, {
      isDirectory,
    });
    const copyPath = joinPath(parentPath, copyName);
    await this.copy(path, copyPath);
    return copyPath;
  }

  /** Moves a file or directory to Recently deleted, or with `isPermanent` deletes it. */
  remove(path, {isPermanent = false} = {}) {
    return this.applyChange({type: 'deleted', path}, async () => {
      if (normalizeProjectPath(path) === '') {
        throw new AppError('PROJECT_ROOT', 'path is the project root');
      }
      await (this.recovery && !isPermanent
        ? this.recovery.moveToTrash(normalizeProjectPath(path))
        : this.storage.remove(this.resolvePath(path)));
    });
  }

  /** Runs `operation` while no other change runs, then reports `change`. */
  applyChange(change, operation) {
    return this.mutex.runExclusive(async () => {
      const path = normalizeProjectPath(change.path);
      const result = await operation();
      this.onChange({...change, path});
      return result;
    });
  }

  async assertNameAvailable(path, ignoredPath) {
    const projectPath = normalizeProjectPath(path);
    const siblings = await this.listDirectory(getParentPath(projectPath));
    const siblingNames = siblings
      .filter(entry => entry.path !== ignoredPath)
      .map(entry => entry.name);
    const error = getFileNameError(getBaseName(projectPath), siblingNames);
    if (error) {
      throw error;
    }
  }
}

function assertNotInside(destinationPath, sourcePath) {
  if (isSameOrDescendant(destinationPath, sourcePath)) {
    throw new AppError(
      'INTO_ITSELF',
      `destinationPath ${destinationPath} is inside sourcePath ${sourcePath}`,
    );
  }
}
