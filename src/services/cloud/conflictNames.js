import {getUnusedName} from 'services/files/fileNames';

const CONFLICT_SUFFIX = / \(conflict(?: \d+)?\)(?=(?:\.[^./]*)?$)/;

/** Returns the first unused name of the form "a (conflict).js", "a (conflict 2).js". */
export function getConflictName(name, siblingNames, options) {
  const getSuffix = number =>
    number === 1 ? ' (conflict)' : ` (conflict ${number})`;
  return getUnusedName(name, siblingNames, getSuffix, options);
}

export function isConflictPath(path) {
  return CONFLICT_SUFFIX.test(path);
}

/** Returns "src/a.js" for "src/a (conflict 2).js". */
export function getOriginalPath(conflictPath) {
  return conflictPath.replace(CONFLICT_SUFFIX, '');
}
