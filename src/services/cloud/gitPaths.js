import {getOriginalPath} from './conflictNames';

const REPAIRABLE_PATH =
  /^\.git\/(?:HEAD|index|packed-refs|logs\/refs\/stash|(?:refs|objects)\/.+)$/;

export function isInGitDirectory(path) {
  return /(?:^|\/)\.git\//.test(path);
}

/** The index caches file times, so it differs between equal copies of a repository. */
export function isGitIndex(path) {
  return path === '.git/index';
}

/** Removes the suffixes of conflict copies, and the " 2" that iCloud gives a repeated name. Git uses neither. */
export function getOriginalGitPath(path) {
  return path
    .split('/')
    .map(name => getOriginalPath(name).replace(/ \d+(?=(?:\.\w+)?$)/, ''))
    .join('/');
}

/** Returns whether `path` is a conflict copy of a ref, an object or the index. */
export function isRepairablePath(path) {
  if (!path.startsWith('.git/') || !path.includes(' ')) {
    return false;
  }
  const originalPath = getOriginalGitPath(path);
  return originalPath !== path && REPAIRABLE_PATH.test(originalPath);
}
