/** Returns a string that changes with a file's size or time, and is constant for a directory. */
export function getEntryStamp({isDirectory, size, modifiedAt}) {
  return isDirectory ? 'directory' : `${size}:${modifiedAt}`;
}
