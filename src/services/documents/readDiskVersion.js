import {Buffer} from 'buffer';
import {isBinary} from 'services/files/isBinary';
import {readChunks} from 'services/files/readChunks';
import {AppError} from 'utils/AppError';
import {EMPTY_CONTENT, parseContent} from './DocumentContent';
import {decodeText, UTF_8} from './textCodec';

export const MAX_EDITABLE_BYTES = 2 * 1024 * 1024;
const MAX_VIEWABLE_BYTES = 50 * 1024 * 1024;

/** Resolves with the bytes of a file in `encoding`, or with null if the file is binary. */
export async function readTextBytes(files, path, encoding) {
  const chunks = [];
  for await (const chunk of readChunks(files, path)) {
    if (chunks.length === 0 && encoding === UTF_8 && isBinary(chunk)) {
      return null;
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function getTextKind(byteCount, isValid) {
  if (byteCount > MAX_EDITABLE_BYTES) {
    return 'largeText';
  }
  return isValid ? 'text' : 'invalidText';
}

/**
 * Reads a file for the editor, and resolves with `{kind, content, hash, size}`.
 * `kind` is "text" (editable), "largeText" or "invalidText" (read-only), or
 * "binary" or "tooLarge" (no content, and no hash).
 */
export async function readDiskVersion({files, hashBytes}, path, encoding) {
  const entry = await files.getEntry(path);
  if (!entry || entry.isDirectory) {
    throw new AppError('NOT_FOUND', `path is not a file: ${path}`);
  }
  const versionWithoutText = {
    content: EMPTY_CONTENT,
    hash: null,
    size: entry.size,
  };
  if (entry.size > MAX_VIEWABLE_BYTES) {
    return {...versionWithoutText, kind: 'tooLarge'};
  }
  const bytes = await readTextBytes(files, path, encoding);
  if (!bytes) {
    return {...versionWithoutText, kind: 'binary'};
  }

  const {text, isValid} = await decodeText(bytes, encoding);
  return {
    kind: getTextKind(bytes.length, isValid),
    content: await parseContent(text),
    // Hashing the bytes that were read exposes a write that happened between two chunks.
    hash: await hashBytes(bytes),
    size: bytes.length,
  };
}
