/** Percent-encodes each segment of an absolute path, for use in a URL. */
export function encodePath(path) {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the absolute path of a `file://` URL, without a trailing slash. */
export function getPathFromFileUrl(url) {
  return decodeURIComponent(url.replace(/^file:\/\//, '').replace(/\/$/, ''));
}
