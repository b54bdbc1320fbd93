import {Buffer} from 'buffer';
import {assertFileSize} from '../limits';
import {ByteReader} from './bytes';

const COPY_FLAG = 0x80;
const DEFAULT_COPY_LENGTH = 0x10000;

// Each set bit of `presenceBits` announces one byte of a little-endian number.
function readSparseNumber(reader, presenceBits) {
  let value = 0;
  for (let bits = presenceBits, scale = 1; bits; bits >>= 1, scale *= 256) {
    if (bits & 1) {
      value += reader.readByte() * scale;
    }
  }
  return value;
}

/** Returns the object that `delta`, in the format of gitformat-pack(5), derives from `base`. */
export function applyDelta(base, delta, oid) {
  const reader = new ByteReader(delta);
  reader.readSize();
  const size = reader.readSize();
  assertFileSize(oid, size);
  const result = Buffer.alloc(size);

  let resultOffset = 0;
  while (reader.offset < delta.length) {
    const instruction = reader.readByte();
    let length = instruction;
    if (instruction & COPY_FLAG) {
      const start = readSparseNumber(reader, instruction & 0x0f);
      length =
        readSparseNumber(reader, (instruction >> 4) & 0x07) ||
        DEFAULT_COPY_LENGTH;
      base.copy(result, resultOffset, start, start + length);
    } else {
      delta.copy(result, resultOffset, reader.offset, reader.offset + length);
      reader.offset += length;
    }
    resultOffset += length;
  }
  return result;
}
