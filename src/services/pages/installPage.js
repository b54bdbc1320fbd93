/**
 * Writes a generated page to the cache directory, once per build of the page,
 * and returns the file:// URLs of the page and its directory.
 */
export async function installPage(
  {storage, directories},
  {name, hash, base64},
) {
  const directory = `${directories.cache}/Pages/${name}`;
  const path = `${directory}/${hash}.html`;
  if (!(await storage.exists(path))) {
    await storage.remove(directory);
    await storage.createDirectory(directory);
    await storage.writeBase64(path, base64);
  }
  return {
    pageUrl: encodeURI(`file://${path}`),
    directoryUrl: encodeURI(`file://${directory}`),
  };
}
