import {isBinary} from 'services/files/isBinary';
import {getOriginalPath} from './conflictNames';

const MAX_COMPARED_BYTES = 1024 * 1024;

async function readVersion(files, path) {
  const entry = await files.getEntry(path);
  if (!entry || entry.isDirectory) {
    return null;
  }
  const bytes =
    entry.size <= MAX_COMPARED_BYTES ? await files.readBytes(path) : null;
  const text = bytes && !isBinary(bytes) ? bytes.toString() : null;
  return {path, size: entry.size, modifiedAt: entry.modifiedAt, text};
}

/**
 * Returns `{original, copy}`, each `{path, size, modifiedAt, text}` or null if
 * that file is missing. `text` is null for a binary or large file.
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
  if (!(await files.exists(originalPath))) {
    await files.move(conflictPath, originalPath);
    return;
  }
  await files.writeBytes(originalPath, await files.readBytes(conflictPath));
  await files.remove(conflictPath, {isPermanent: true});
}
