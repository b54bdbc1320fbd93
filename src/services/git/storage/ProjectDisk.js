import {Buffer} from 'buffer';
import {READ_CHUNK_BYTES, readChunks} from 'services/files/readChunks';
import {walkDirectory} from 'services/files/walkDirectory';

import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getAncestorPaths, getBaseName, getParentPath} from 'utils/paths';
import {encodeBase64} from './bytes';

// The coarsest timestamp resolution of a supported volume.
export const TIMESTAMP_RESOLUTION_MS = 2000;

// An await for each item would cost more than the work on it.
const ITEMS_PER_YIELD_CHECK = 200;

/** Only a stable file is certain to get another `modifiedAt` from its next write. */
export const isStable = diskEntry =>
  diskEntry.modifiedAt < Date.now() - TIMESTAMP_RESOLUTION_MS;

export const hasSameStat = (first, second) =>
  first?.size === second.size && first.modifiedAt === second.modifiedAt;

/**
 * A project's directory as git sees it, addressed by project path. Each
 * directory is listed once per operation, and that listing answers every
 * question about existence, size and time, because native calls are expensive.
 */
export class ProjectDisk {
  constructor(files) {
    this.files = files;
    this.listings = new Map();
    this.texts = new Map();
    this.yieldIfNeeded = createTimeSlicer();
  }

  /** Calls the synchronous `visitItem` for each of `items`, in time slices. */
  async forEachInSlices(items, visitItem) {
    let count = 0;
    for (const item of items) {
      visitItem(item);
      if (++count % ITEMS_PER_YIELD_CHECK === 0) {
        await this.yieldIfNeeded();
      }
    }
  }

  clearListings() {
    this.listings.clear();
  }

  /** Lists a directory anew. Symlinks are included, so that none is deleted unseen. */
  readEntries(path) {
    const {files} = this;
    return files.storage.listDirectory(files.resolvePath(path), {
      includeSymlinks: true,
    });
  }

  /** Returns true if `shouldCount(filePath)` holds for a file at any depth below the directory. */
  async hasFileBelow(path, shouldCount = () => true) {
    const source = {listDirectory: parentPath => this.readEntries(parentPath)};
    for await (const entry of walkDirectory(source, path)) {
      if (!entry.isDirectory && shouldCount(entry.path)) {
        return true;
      }
    }
    return false;
  }

  /** Returns a Map from name to disk entry, which is empty if `path` is no directory. */
  async listDirectory(path) {
    if (!this.listings.has(path)) {
      const isPresent =
        path === '' || (await this.findEntry(path))?.isDirectory;
      const entries = isPresent ? await this.readEntries(path) : [];
      this.listings.set(path, new Map(entries.map(item => [item.name, item])));
    }
    return this.listings.get(path);
  }

  /** Returns the disk entry that is listed under exactly this name, or null. */
  async findEntry(path) {
    const listing = await this.listDirectory(getParentPath(path));
    const name = getBaseName(path);
    // iOS lists names as NFC.
    return listing.get(name) ?? listing.get(name.normalize('NFC')) ?? null;
  }

  /** Returns what a write to `path` would replace, in any letter case that the volume equates. */
  statEntry(path) {
    return this.files.getEntry(path);
  }

  async isCaseInsensitive() {
    this.hasCaseFolding ??= await this.files.exists('.git/head');
    return this.hasCaseFolding;
  }

  readRange(path, offset, length) {
    return this.files.readBytes(path, {offset, length});
  }

  /** Reads a file of about `size` bytes; a large one in chunks, since decoding blocks. */
  async readBytes(path, size) {
    if (size <= READ_CHUNK_BYTES) {
      return this.files.readBytes(path);
    }
    const chunks = [];
    for await (const chunk of readChunks(this.files, path)) {
      chunks.push(chunk);
      await this.yieldIfNeeded();
    }
    return Buffer.concat(chunks);
  }

  /** Returns the text of a small file, or null. An unchanged file is read only once. */
  async readText(path) {
    const entry = await this.findEntry(path);
    if (!entry || entry.isDirectory || entry.isSymlink) {
      return null;
    }
    const cached = this.texts.get(path);
    if (cached && (cached.entry === entry || cached.isValidFor(entry))) {
      return cached.text;
    }
    const wasStable = isStable(entry);
    const text = (await this.readBytes(path, entry.size)).toString();
    const isValidFor = laterEntry =>
      wasStable && hasSameStat(entry, laterEntry);
    this.texts.set(path, {entry, text, isValidFor});
    return text;
  }

  /** Creates or replaces a file atomically, with its missing parents. */
  async writeBytes(path, bytes) {
    await this.createDirectory(getParentPath(path));
    const base64 = await encodeBase64(bytes, this.yieldIfNeeded);
    await this.files.storage.writeBase64(this.files.resolvePath(path), base64);
    this.recordEntry(path, {isDirectory: false, size: bytes.length});
  }

  /** Writes `text`, or deletes the file if `text` is null. */
  async writeText(path, text) {
    if (text !== null) {
      await this.writeBytes(path, Buffer.from(text));
    } else if (await this.findEntry(path)) {
      await this.remove(path);
    }
  }

  async createDirectory(path) {
    if (path === '' || (await this.findEntry(path))?.isDirectory) {
      return;
    }
    await this.createDirectory(getParentPath(path));
    await this.files.storage.createDirectory(this.files.resolvePath(path));
    this.recordEntry(path, {isDirectory: true, size: 0});
  }

  async remove(path) {
    await this.files.storage.remove(this.files.resolvePath(path));
    const listing = this.listings.get(getParentPath(path));
    listing?.delete(getBaseName(path));
    listing?.delete(getBaseName(path).normalize('NFC'));
    this.listings.delete(path);
  }

  /** Removes `path` and then its ancestors below `topPath`, for as long as they are empty. */
  async removeEmptyDirectories(path, topPath = '') {
    // Deletion is recursive, so it relies on a new listing and never on a cached one.
    if (path !== topPath && (await this.isEmptyDirectory(path))) {
      await this.remove(path);
      await this.removeEmptyDirectories(getParentPath(path), topPath);
    }
  }

  /** Removes `path` if it is a directory with no file at any depth. */
  async removeEmptyTree(path) {
    const isDirectory = (await this.statEntry(path))?.isDirectory;
    if (isDirectory && !(await this.hasFileBelow(path))) {
      await this.remove(path);
    }
  }

  async hasFileAncestor(path) {
    for (const ancestorPath of getAncestorPaths(path)) {
      if ((await this.findEntry(ancestorPath))?.isDirectory === false) {
        return true;
      }
    }
    return false;
  }

  async isEmptyDirectory(path) {
    try {
      return (await this.readEntries(path)).length === 0;
    } catch (error) {
      if (['NOT_FOUND', 'NOT_DIRECTORY'].includes(error.code)) {
        return false;
      }
      throw error;
    }
  }

  recordEntry(path, fields) {
    const name = getBaseName(path);
    const entry = {name, modifiedAt: Date.now(), ...fields};
    this.listings.get(getParentPath(path))?.set(name, entry);
  }
}
