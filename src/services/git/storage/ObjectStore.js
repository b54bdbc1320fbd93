import {Buffer} from 'buffer';
import {AppError} from 'utils/AppError';
import {BoundedCache} from './BoundedCache';
import {deflateBytes, inflateBytes} from './bytes';
import {PACK_CACHE_BYTES, PackFile} from './PackFile';
import {PackIndex} from './PackIndex';

export const PACK_DIRECTORY = '.git/objects/pack';

const getLoosePath = oid => `.git/objects/${oid.slice(0, 2)}/${oid.slice(2)}`;

const wrapObject = (type, bytes) =>
  Buffer.concat([Buffer.from(`${type} ${bytes.length}\0`), bytes]);

const createDamageError = (oid, reason) =>
  new AppError('GIT_OBJECT_DAMAGED', `object ${oid}: ${reason}`, {oid});

/** Loose and packed objects. Every object is verified against its oid when it is read. */
export class ObjectStore {
  constructor(disk, hashBytes) {
    this.disk = disk;
    this.hashBytes = hashBytes;
    this.packsByName = new Map();
    this.packs = null;
    this.packCache = new BoundedCache(PACK_CACHE_BYTES);
  }

  /** Makes the next read look for added and removed packs. */
  invalidatePacks() {
    this.packs = null;
  }

  hashObject(type, bytes) {
    return this.hashBytes(wrapObject(type, bytes));
  }

  /** Returns `{type, bytes}`. */
  async readObject(oid) {
    await this.disk.yieldIfNeeded();
    let object;
    try {
      object = (await this.readPacked(oid)) ?? (await this.readLoose(oid));
    } catch (error) {
      throw error instanceof AppError
        ? error
        : createDamageError(oid, error.message);
    }
    if (!object) {
      throw createDamageError(oid, 'missing');
    }
    if ((await this.hashObject(object.type, object.bytes)) !== oid) {
      throw createDamageError(oid, 'content does not match');
    }
    return object;
  }

  async readBlob(oid) {
    return (await this.readObject(oid)).bytes;
  }

  async hasObject(oid) {
    const packs = await this.listPacks();
    return (
      packs.some(pack => pack.index.findOffset(oid) !== null) ||
      (await this.disk.findEntry(getLoosePath(oid)))?.size > 0
    );
  }

  /** Stores an object unless it exists, and returns its oid. */
  async writeObject(type, bytes) {
    const wrappedBytes = wrapObject(type, bytes);
    const oid = await this.hashBytes(wrappedBytes);
    if (!(await this.hasObject(oid))) {
      const {disk} = this;
      const deflatedBytes = await deflateBytes(
        wrappedBytes,
        disk.yieldIfNeeded,
      );
      await disk.writeBytes(getLoosePath(oid), deflatedBytes);
    }
    return oid;
  }

  /** Returns the oids that start with `prefix`, which has at least two digits. */
  async findOids(prefix) {
    const fanout = prefix.slice(0, 2);
    const listing = await this.disk.listDirectory(`.git/objects/${fanout}`);
    const looseOids = [...listing.keys()]
      .map(name => fanout + name)
      .filter(oid => oid.startsWith(prefix));
    const packedOids = (await this.listPacks()).flatMap(({index}) =>
      index.findPositions(prefix).map(position => index.getOid(position)),
    );
    return [...new Set([...looseOids, ...packedOids])];
  }

  async readLoose(oid) {
    const {disk} = this;
    const path = getLoosePath(oid);
    const entry = await disk.findEntry(path);
    if (!entry) {
      return null;
    }
    const deflatedBytes = await disk.readBytes(path, entry.size);
    const bytes = await inflateBytes(deflatedBytes, disk.yieldIfNeeded);
    return {
      type: bytes.toString('latin1', 0, bytes.indexOf(0x20)),
      bytes: bytes.slice(bytes.indexOf(0) + 1),
    };
  }

  async readPacked(oid) {
    for (const pack of await this.listPacks()) {
      const object = await pack.readObject(oid);
      if (object) {
        return object;
      }
    }
    return null;
  }

  async listPacks() {
    if (this.packs) {
      return this.packs;
    }
    const listing = await this.disk.listDirectory(PACK_DIRECTORY);
    const packsByName = new Map();
    for (const [name, packEntry] of listing) {
      const indexEntry = listing.get(name.replace(/\.pack$/, '.idx'));
      if (name.endsWith('.pack') && indexEntry) {
        const pack =
          this.packsByName.get(name) ??
          (await this.openPack(packEntry, indexEntry));
        packsByName.set(name, pack);
      }
    }
    this.packsByName = packsByName;
    this.packs = [...packsByName.values()];
    return this.packs;
  }

  async openPack(packEntry, indexEntry) {
    const indexPath = `${PACK_DIRECTORY}/${indexEntry.name}`;
    const indexBytes = await this.disk.readBytes(indexPath, indexEntry.size);
    return new PackFile({
      disk: this.disk,
      path: `${PACK_DIRECTORY}/${packEntry.name}`,
      size: packEntry.size,
      index: new PackIndex(indexBytes),
      cache: this.packCache,
    });
  }
}
