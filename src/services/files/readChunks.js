// Base64 is decoded in JavaScript; one chunk of this size fits in a time slice.
export const READ_CHUNK_BYTES = 128 * 1024;

/** Yields the bytes of a file in order. The last chunk is short, and may be empty. */
export async function* readChunks(files, path, chunkBytes = READ_CHUNK_BYTES) {
  for (let offset = 0; ; offset += chunkBytes) {
    const chunk = await files.readBytes(path, {offset, length: chunkBytes});
    yield chunk;
    if (chunk.length < chunkBytes) {
      return;
    }
  }
}
