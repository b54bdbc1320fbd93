import {Buffer} from 'buffer';
import {AppError} from 'utils/AppError';
import {isSameOrDescendant} from 'utils/paths';
import {CHECKSUM_BYTES, parseIndex, serializeIndex} from './indexFormat';
import {TIMESTAMP_RESOLUTION_MS} from './ProjectDisk';

const INDEX_PATH = '.git/index';

// Written by git's index.skipHash option.
const OMITTED_CHECKSUM = '0'.repeat(CHECKSUM_BYTES * 2);

const createDamageError = reason =>
  new AppError('GIT_INDEX_DAMAGED', `index is unreadable: ${reason}`);

/**
 * Reads and writes the index. A Map of entries is never changed once it is
 * returned, so its identity can key a cache.
 */
export class IndexFile {
  constructor(disk, hashBytes) {
    this.disk = disk;
    this.hashBytes = hashBytes;
    this.entries = new Map();
    this.checksum = null;
    /** Maps a path to the `{oid, size, modifiedAt}` of a file whose content is known. */
    this.stats = new Map();
    this.unsavedStatCount = 0;
  }

  /** Returns null if there is no index file. */
  async readIfPresent() {
    const diskEntry = await this.disk.findEntry(INDEX_PATH);
    if (!diskEntry) {
      return null;
    }
    if (diskEntry.size < CHECKSUM_BYTES) {
      throw createDamageError(`${diskEntry.size} bytes`);
    }
    if (diskEntry !== this.diskEntry && !(await this.isCurrent(diskEntry))) {
      await this.loadEntries(diskEntry);
    }
    this.diskEntry = diskEntry;
    return this.entries;
  }

  async isCurrent({size}) {
    if (!this.checksum || this.checksum === OMITTED_CHECKSUM) {
      return false;
    }
    const offset = size - CHECKSUM_BYTES;
    const trailer = await this.disk.readRange(
      INDEX_PATH,
      offset,
      CHECKSUM_BYTES,
    );
    return trailer.toString('hex') === this.checksum;
  }

  async loadEntries(diskEntry) {
    const bytes = await this.disk.readBytes(INDEX_PATH, diskEntry.size);
    const checksum = bytes.slice(-CHECKSUM_BYTES).toString('hex');
    if (
      checksum !== OMITTED_CHECKSUM &&
      checksum !== (await this.hashBytes(bytes.slice(0, -CHECKSUM_BYTES)))
    ) {
      throw createDamageError('checksum does not match');
    }
    const {entries, stats} = await parseIndex(
      bytes,
      this.disk.yieldIfNeeded,
    ).catch(error => {
      throw createDamageError(error.message);
    });
    // A file written just before the index may have changed again within one timestamp.
    const stableBefore = diskEntry.modifiedAt - TIMESTAMP_RESOLUTION_MS;
    for (const [path, stat] of stats) {
      if (stat.size > 0 && stat.modifiedAt < stableBefore) {
        this.stats.set(path, stat);
      }
    }
    Object.assign(this, {entries, checksum});
  }

  recordStat(path, {size, modifiedAt}, oid) {
    this.stats.set(path, {oid, size, modifiedAt});
    this.unsavedStatCount++;
  }

  /** Invalidates the stats of the file at `path`, or of the files below it. */
  invalidateStats(path, {isRecursive}) {
    if (this.stats.delete(path) || !isRecursive) {
      return;
    }
    for (const knownPath of this.stats.keys()) {
      if (isSameOrDescendant(knownPath, path)) {
        this.stats.delete(knownPath);
      }
    }
  }

  /** Saves the recorded stats, unless another app has replaced `entries` meanwhile. */
  async refreshStats(entries) {
    this.disk.clearListings();
    if ((await this.readIfPresent()) === entries) {
      await this.writeEntries(entries);
    }
  }

  async writeEntries(entries) {
    const {disk} = this;
    const bytes = await serializeIndex(entries, this.stats, disk.yieldIfNeeded);
    const checksum = await this.hashBytes(bytes);
    await disk.writeBytes(
      INDEX_PATH,
      Buffer.concat([bytes, Buffer.from(checksum, 'hex')]),
    );
    const diskEntry = await disk.findEntry(INDEX_PATH);
    Object.assign(this, {entries, checksum, diskEntry, unsavedStatCount: 0});
  }
}

/** Returns a copy of `entries` with each change's `newEntry`. */
export function applyIndexChanges(entries, changes) {
  const newEntries = new Map(entries);
  for (const {path, newEntry} of changes) {
    if (newEntry) {
      newEntries.set(path, newEntry);
    } else {
      newEntries.delete(path);
    }
  }
  return newEntries;
}
