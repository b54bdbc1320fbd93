import {Buffer} from 'buffer';
import {readChunks} from 'services/files/readChunks';
import {decodeLosslessText} from 'utils/losslessText';

// Decoding and processing one chunk fits in a time slice without a JIT.
export const CHUNK_BYTES = 32 * 1024;

const MAX_SEQUENCE_BYTES = 4;

// Returns the length of `buffer` without a last UTF-8 sequence that may be cut off.
function getCompleteLength(buffer) {
  for (let distance = 1; distance < MAX_SEQUENCE_BYTES; distance++) {
    if (buffer[buffer.length - distance] >= 0xc0) {
      return buffer.length - distance;
    }
  }
  return buffer.length;
}

/** Yields the text of the file at `path`, whose listed size is `size`. No chunk splits a character. */
export async function* readFileChunks(files, path, size, yieldIfNeeded) {
  if (size <= CHUNK_BYTES) {
    yield decodeLosslessText(await files.readBytes(path));
    return;
  }
  let remainder = Buffer.alloc(0);
  for await (const chunk of readChunks(files, path, CHUNK_BYTES)) {
    const buffer = Buffer.concat([remainder, chunk]);
    const isFinal = chunk.length < CHUNK_BYTES;
    const length = isFinal ? buffer.length : getCompleteLength(buffer);
    remainder = Buffer.from(buffer.subarray(length));
    if (length > 0) {
      yield decodeLosslessText(Buffer.from(buffer.subarray(0, length)));
    }
    await yieldIfNeeded();
  }
}
