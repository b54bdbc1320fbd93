// Paths use "/" on both platforms, and a backslash is an ordinary character.
// A project path is relative to the project root, which is the empty string.

export function joinPath(...paths) {
  return paths.filter(path => path !== '').join('/');
}

export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path) {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Returns ".ts" for "src/a.ts", and "" for "Makefile" and ".env". */
export function getExtension(path) {
  const baseName = getBaseName(path);
  const dotIndex = baseName.lastIndexOf('.');
  return dotIndex > 0 ? baseName.slice(dotIndex) : '';
}

/** Returns ["a", "a/b"] for "a/b/c". */
export function getAncestorPaths(path) {
  const parentPath = getParentPath(path);
  return parentPath === '' ? [] : [...getAncestorPaths(parentPath), parentPath];
}

export function isSameOrDescendant(path, ancestorPath) {
  return (
    ancestorPath === '' ||
    path === ancestorPath ||
    path.startsWith(`${ancestorPath}/`)
  );
}

/** Returns where `path` is after `sourcePath` has moved to `destinationPath`. */
export function getMovedPath(path, sourcePath, destinationPath) {
  return isSameOrDescendant(path, sourcePath)
    ? destinationPath + path.slice(sourcePath.length)
    : path;
}

/** Returns the key of `path` in a plain object. A file can be named "constructor" or "__proto__". */
export function getPathKey(path) {
  return `/${path}`;
}
