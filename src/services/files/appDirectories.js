/**
 * Returns the app's absolute directories. The iOS container moves with each
 * update, so these paths are never stored.
 */
export function getAppDirectories(fileSystem, platform) {
  const {DocumentDirectoryPath, LibraryDirectoryPath, CachesDirectoryPath} =
    fileSystem;
  const isIos = platform === 'ios';

  return {
    /** Visible in the system file browser; one directory per project and nothing else. */
    projects: isIos
      ? DocumentDirectoryPath
      : `${DocumentDirectoryPath}/projects`,
    /** Persistent and hidden from the system file browser. */
    support: isIos ? LibraryDirectoryPath : `${DocumentDirectoryPath}/support`,
    /** The system may delete its contents while the app is not running. */
    cache: CachesDirectoryPath,
    /** Emptied at launch. */
    temporary: `${CachesDirectoryPath}/Temporary`,
  };
}
