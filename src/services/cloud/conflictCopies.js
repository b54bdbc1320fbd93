import {MAX_EDITABLE_BYTES} from 'services/documents/readDiskVersion';
import {isBinary} from 'services/files/isBinary';
import {getOriginalPath} from './conflictNames';

const MAX_COMPARED_BYTES = 1024 * 1024;

async function readVersion(files, path) {
  const entry = await files.getEntry(path);
  if (!entry || entry.isDirectory) {
    return null;
  }
  const {size, modifiedAt} = entry;
  if (size > MAX_COMPARED_BYTES) {
    return {path, size, modifiedAt, status: 'tooLarge'};
  }
  const bytes = await files.readBytes(path);
  const contents = isBinary(bytes)
    ? {status: 'binary'}
    : {text: bytes.toString()};
  return {path, size, modifiedAt, ...contents};
}

/**
 * Returns `{original, copy}`, each `{path, size, modifiedAt, text}` or null if
 * that file is missing. `status`, "binary" or "tooLarge", stands in for `text`.
 */
export async function readConflictVersions(files, conflictPath) {
  return {
    original: await readVersion(files, getOriginalPath(conflictPath)),
    copy: await readVersion(files, conflictPath),
  };
}

/** Gives the conflict copy's contents to the original file, and deletes the copy. */
export async function keepConflictCopy(files, conflictPath) {
  const originalPath = getOriginalPath(conflictPath);
  // A write keeps the original's tab open, but holds the whole copy in memory.
  if ((await files.getEntry(conflictPath))?.size > MAX_EDITABLE_BYTES) {
    await files.remove(originalPath);
  }
  if (!(await files.exists(originalPath))) {
    await files.move(conflictPath, originalPath);
    return;
  }
  await files.writeBytes(originalPath, await files.readBytes(conflictPath));
  await files.remove(conflictPath, {isPermanent: true});
}
