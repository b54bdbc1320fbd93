/** iOS stores a file that is not downloaded as ".a.js.icloud". Returns the path of "a.js". */
export function getRealPath(path) {
  return path.replace(/(^|\/)\.([^/]+)\.icloud$/, '$1$2');
}
