export function isInGitDirectory(path) {
  return /(?:^|\/)\.git\//.test(path);
}

/** The index caches file times, so it differs between equal copies of a repository. */
export function isGitIndex(path) {
  return path === '.git/index';
}
