import {getParentPath} from 'utils/paths';
import {FILE_MODE, isSubmodule, SYMLINK_MODE} from '../entries';
import {assertFileSize, MAX_FILE_BYTES} from '../limits';
import {assertSafePath} from '../storage/pathSafety';
import {isStable} from '../storage/ProjectDisk';
import {Attributes} from './Attributes';
import {
  convertToLf,
  convertToWorkingTree,
  getLineEndingPolicy,
  hasCarriageReturn,
} from './lineEndings';

/**
 * Converts between files and blobs. The device can neither read nor set modes,
 * so a file keeps the mode of its entry, and a symlink is a file with its target as text.
 */
export class WorkingTree {
  constructor({disk, objects, indexFile, config}) {
    Object.assign(this, {disk, objects, indexFile, config});
    this.attributes = new Attributes(disk);
  }

  async loadSettings() {
    this.autocrlf = String(await this.config.getValue('core.autocrlf'));
    this.hasRealSymlinks =
      (await this.config.getValue('core.symlinks')) !== false;
  }

  /** Returns true for an entry whose state on disk cannot be read, and counts as unchanged. */
  isOpaque(entry) {
    return (
      entry.isSkipped ||
      isSubmodule(entry) ||
      (entry.mode === SYMLINK_MODE && this.hasRealSymlinks)
    );
  }

  async hasFilter(path) {
    return (
      typeof (await this.attributes.getAttributes(path)).filter === 'string'
    );
  }

  async getLineEndingPolicy(path, entry) {
    if (entry?.mode === SYMLINK_MODE) {
      return null;
    }
    const attributes = await this.attributes.getAttributes(path);
    return attributes.filter
      ? null
      : getLineEndingPolicy(attributes, this.autocrlf);
  }

  /** Returns the bytes that staging `path` over `entry` would store. */
  async readAsBlob(path, diskEntry, entry) {
    assertFileSize(path, diskEntry.size);
    const bytes = await this.disk.readBytes(path, diskEntry.size);
    if (!hasCarriageReturn(bytes)) {
      return bytes;
    }
    const policy = await this.getLineEndingPolicy(path, entry);
    const convertedBytes = convertToLf(bytes, policy);
    if (convertedBytes === bytes || !entry?.oid || isSubmodule(entry)) {
      return convertedBytes;
    }
    // A file that was committed with CRLF keeps it, unless it is edited and declared as text.
    const blob = await this.objects.readBlob(entry.oid);
    const keepsCrlf = policy.isAutomatic
      ? hasCarriageReturn(blob)
      : blob.equals(bytes);
    return keepsCrlf ? bytes : convertedBytes;
  }

  /** Reads the file and returns true if its content is that of `entry`. */
  async hasContent(path, diskEntry, entry) {
    if (diskEntry.isDirectory || diskEntry.size > MAX_FILE_BYTES) {
      return false;
    }
    const wasStable = isStable(diskEntry);
    const bytes = await this.readAsBlob(path, diskEntry, entry);
    const oid = await this.objects.hashObject('blob', bytes);
    // Only a listed entry has a name; Android's stat truncates the time of the others.
    if (wasStable && diskEntry.name) {
      this.indexFile.recordStat(path, diskEntry, oid);
    }
    return oid === entry.oid;
  }

  /** Stores the file as a blob, and returns the entry that replaces `entry`. */
  async storeFile(path, entry) {
    assertSafePath(path);
    const diskEntry = await this.disk.findEntry(path);
    const wasStable = isStable(diskEntry);
    const bytes = await this.readAsBlob(path, diskEntry, entry);
    const oid = await this.objects.writeObject('blob', bytes);
    if (wasStable) {
      this.indexFile.recordStat(path, diskEntry, oid);
    }
    return {oid, mode: entry?.mode ?? FILE_MODE};
  }

  async writeFile(path, entry) {
    assertSafePath(path);
    this.indexFile.stats.delete(path);
    if (isSubmodule(entry)) {
      await this.disk.createDirectory(path);
      return;
    }
    const blob = await this.objects.readBlob(entry.oid);
    const policy = await this.getLineEndingPolicy(path, entry);
    await this.disk.writeBytes(path, convertToWorkingTree(blob, policy));
  }

  /** Deletes files, and the directories that they leave empty. A submodule's files stay. */
  async removeFiles(changes) {
    const directoryPaths = new Set();
    for (const {path, oldEntry} of changes) {
      assertSafePath(path);
      this.indexFile.stats.delete(path);
      if (isSubmodule(oldEntry)) {
        directoryPaths.add(path);
      } else {
        await this.disk.remove(path);
        directoryPaths.add(getParentPath(path));
      }
      await this.disk.yieldIfNeeded();
    }
    for (const path of directoryPaths) {
      await this.disk.removeEmptyDirectories(path);
    }
  }
}
