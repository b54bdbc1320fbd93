import {normalizeProjectPath} from 'services/files/projectPaths';
import {getExtension, getParentPath} from 'utils/paths';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

const MEDIA_TYPES_BY_EXTENSION = {
  '.gif': 'image/gif',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.webp': 'image/webp',
};

/** Returns the project path that a decoded, relative `href` in the file `sourcePath` names. Throws OUTSIDE_PROJECT. */
export function resolveLinkPath(href, sourcePath) {
  const [path] = href.split(/[?#]/);
  return normalizeProjectPath(path, getParentPath(sourcePath));
}

/** Resolves with a data URI, or with null if `path` is not an image of at most 10 MB. */
export async function readImageUri(files, path) {
  const mediaType = MEDIA_TYPES_BY_EXTENSION[getExtension(path).toLowerCase()];
  const entry = mediaType && (await files.getEntry(path));
  if (!entry || entry.isDirectory || entry.size > MAX_IMAGE_BYTES) {
    return null;
  }
  return `data:${mediaType};base64,${(await files.readBytes(path)).toString('base64')}`;
}
