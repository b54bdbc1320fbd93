import {Buffer} from 'buffer';
import {assertFileSize, MEGABYTE} from '../limits';
import {applyDelta} from './applyDelta';
import {ByteReader, inflateBytes} from './bytes';

/** The object types, indexed by their code in a record's header. */
export const TYPE_NAMES = [null, 'commit', 'tree', 'blob', 'tag'];
const OFFSET_DELTA = 6;
const REFERENCE_DELTA = 7;
const MAX_HEADER_BYTES = 32;
const MAX_DELTA_DEPTH = 10_000;
const BLOCK_BYTES = 32 * 1024;

export const PACK_CACHE_BYTES = 16 * MEGABYTE;

// At least zlib's deflateBound for any settings.
const getMaxDeflatedSize = size => Math.ceil(size * 1.15) + 64;

/**
 * Reads objects from a pack in blocks. isomorphic-git loads and hashes a whole
 * pack for its first object, which costs time and memory in proportion to the
 * repository's history.
 */
export class PackFile {
  /** `cache` holds blocks and resolved objects, and is shared between packs. */
  constructor({disk, path, size, index, cache}) {
    Object.assign(this, {disk, path, size, index, cache});
  }

  /** Returns `{type, bytes}`, or null if the pack does not have `oid`. */
  async readObject(oid) {
    let offset = this.index.findOffset(oid);
    if (offset === null) {
      return null;
    }
    const deltas = [];
    let object = this.cache.get(this.getObjectKey(offset));
    while (!object) {
      const {type, bytes, baseOffset} = await this.readRecord(offset, oid);
      if (type) {
        object = this.cacheObject(offset, {type, bytes});
      } else if (baseOffset === null || deltas.length > MAX_DELTA_DEPTH) {
        throw new Error(`delta at offset ${offset} has no base`);
      } else {
        deltas.push({offset, bytes});
        offset = baseOffset;
        object = this.cache.get(this.getObjectKey(offset));
      }
    }
    for (const delta of deltas.reverse()) {
      const bytes = applyDelta(object.bytes, delta.bytes, oid);
      object = this.cacheObject(delta.offset, {type: object.type, bytes});
      await this.disk.yieldIfNeeded();
    }
    return object;
  }

  getObjectKey(offset) {
    return `${this.path}@${offset}`;
  }

  cacheObject(offset, object) {
    this.cache.set(
      this.getObjectKey(offset),
      object,
      object.bytes.length + 200,
    );
    return object;
  }

  async readRecord(offset, oid) {
    const header = await this.readRange(offset, MAX_HEADER_BYTES);
    const reader = new ByteReader(header);
    const firstByte = reader.readByte();
    const typeCode = (firstByte >> 4) & 0x07;
    const size =
      (firstByte & 0x0f) + (firstByte & 0x80 ? reader.readSize() * 16 : 0);
    assertFileSize(oid, size);

    let baseOffset = null;
    if (typeCode === OFFSET_DELTA) {
      baseOffset = offset - reader.readOffset();
    } else if (typeCode === REFERENCE_DELTA) {
      const baseOid = header.toString('hex', reader.offset, reader.offset + 20);
      baseOffset = this.index.findOffset(baseOid);
      reader.offset += 20;
    }
    // A record does not state its deflated length; inflation stops at its final block.
    const deflatedBytes = await this.readRange(
      offset + reader.offset,
      getMaxDeflatedSize(size),
    );
    const {yieldIfNeeded} = this.disk;
    const bytes = await inflateBytes(deflatedBytes, yieldIfNeeded, size);
    return {type: TYPE_NAMES[typeCode], bytes, baseOffset};
  }

  async readRange(start, length) {
    const end = Math.min(start + length, this.size);
    const chunks = [];
    let blockStart = start - (start % BLOCK_BYTES);
    for (; blockStart < end; blockStart += BLOCK_BYTES) {
      const block = await this.readBlock(blockStart);
      chunks.push(
        block.slice(Math.max(0, start - blockStart), end - blockStart),
      );
    }
    return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
  }

  async readBlock(blockStart) {
    const key = `${this.path}#${blockStart}`;
    let block = this.cache.get(key);
    if (!block) {
      block = await this.disk.readRange(this.path, blockStart, BLOCK_BYTES);
      this.cache.set(key, block, block.length);
      await this.disk.yieldIfNeeded();
    }
    return block;
  }
}
