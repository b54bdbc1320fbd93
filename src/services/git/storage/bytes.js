import {fromByteArray} from 'base64-js';
import {Buffer} from 'buffer';
import {Unzlib, unzlibSync, Zlib} from 'fflate';

const COMPRESSION_CHUNK_BYTES = 32 * 1024;
const COMPRESSION_LEVEL = 1;
const CHUNKS_PER_GROUP = 1000;
// A multiple of three bytes encodes without padding.
const BASE64_CHUNK_BYTES = 48 * 1024;

/** Returns a Buffer that shares the memory of `bytes`. */
const toBuffer = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const toDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Like `Buffer.concat`, for more chunks than one time slice can copy. */
export async function concatBytes(chunks, yieldIfNeeded) {
  const groups = [];
  for (let index = 0; index < chunks.length; index += CHUNKS_PER_GROUP) {
    groups.push(Buffer.concat(chunks.slice(index, index + CHUNKS_PER_GROUP)));
    await yieldIfNeeded();
  }
  return Buffer.concat(groups);
}

export async function encodeBase64(bytes, yieldIfNeeded) {
  const parts = [];
  for (let start = 0; start < bytes.length; start += BASE64_CHUNK_BYTES) {
    parts.push(
      fromByteArray(bytes.subarray(start, start + BASE64_CHUNK_BYTES)),
    );
    await yieldIfNeeded();
  }
  return parts.join('');
}

/** Feeds `bytes` to an fflate stream, until the input or `outputSize` bytes of output end. */
async function transformInChunks(stream, bytes, yieldIfNeeded, outputSize) {
  const outputChunks = [];
  let outputLength = 0;
  stream.ondata = chunk => {
    outputChunks.push(chunk);
    outputLength += chunk.length;
  };
  let start = 0;
  // An empty input is pushed too, since its deflated form is not empty.
  do {
    const end = start + COMPRESSION_CHUNK_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
    start = end;
    await yieldIfNeeded();
  } while (start < bytes.length && outputLength !== outputSize);
  return Buffer.concat(outputChunks);
}

export function deflateBytes(bytes, yieldIfNeeded) {
  // fflate's default hash table for a stream is 2 MB, which small objects would pay for.
  const stream = new Zlib({level: COMPRESSION_LEVEL, mem: 2});
  return transformInChunks(stream, bytes, yieldIfNeeded);
}

/** Given the inflated `size`, `bytes` may continue past the end of the zlib stream. */
export async function inflateBytes(bytes, yieldIfNeeded, size) {
  if (bytes.length > COMPRESSION_CHUNK_BYTES) {
    return transformInChunks(new Unzlib(), bytes, yieldIfNeeded, size);
  }
  return toBuffer(unzlibSync(bytes, size ? {out: new Uint8Array(size)} : {}));
}

/** Reads git's variable-length numbers from `bytes`. */
export class ByteReader {
  constructor(bytes, offset = 0) {
    this.bytes = bytes;
    this.offset = offset;
  }

  readByte() {
    return this.bytes[this.offset++];
  }

  /** Reads seven bits per byte, least significant first. */
  readSize() {
    let value = 0;
    for (let scale = 1; ; scale *= 128) {
      const byte = this.readByte();
      value += (byte & 0x7f) * scale;
      if (!(byte & 0x80)) {
        return value;
      }
    }
  }

  /** Reads the "offset encoding" of gitformat-pack(5). */
  readOffset() {
    let byte = this.readByte();
    let value = byte & 0x7f;
    while (byte & 0x80) {
      byte = this.readByte();
      value = (value + 1) * 128 + (byte & 0x7f);
    }
    return value;
  }
}
