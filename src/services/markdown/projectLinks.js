import {imageDimensionsFromData} from 'image-dimensions';
import {normalizeProjectPath} from 'services/files/projectPaths';
import {getExtension, getParentPath} from 'utils/paths';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

const MEDIA_TYPES_BY_EXTENSION = {
  '.gif': 'image/gif',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
};

/** Returns the project path that a decoded, relative `href` in the file `sourcePath` names. Throws OUTSIDE_PROJECT. */
export function resolveLinkPath(href, sourcePath) {
  const [path] = href.split(/[?#]/);
  return normalizeProjectPath(path, getParentPath(sourcePath));
}

/** Resolves with `{uri, width, height}`, or with null if `path` is not an image of at most 10 MB. */
export async function readImage(files, path) {
  const mediaType = MEDIA_TYPES_BY_EXTENSION[getExtension(path).toLowerCase()];
  const entry = mediaType && (await files.getEntry(path));
  if (!entry || entry.isDirectory || entry.size > MAX_IMAGE_BYTES) {
    return null;
  }
  const bytes = await files.readBytes(path);
  // Image.getSize rejects a data URI on Android.
  const size = imageDimensionsFromData(bytes);
  if (!size?.width || !size.height) {
    return null;
  }
  const uri = `data:${mediaType};base64,${bytes.toString('base64')}`;
  return {uri, width: size.width, height: size.height};
}
