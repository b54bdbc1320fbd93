import {getNameKey} from 'services/files/fileNames';
import {AppError} from 'utils/AppError';

// The rules of git-check-ref-format(1).
const INVALID_REF_PATTERN =
  /^$|^@$|@\{|\.\.|(^|\/)[./]|[./]$|\.lock($|\/)|[^!-~\u0080-\uffff]|[~^:?*[\\]/;

const MAX_NAME_BYTES = 250;

export const isValidRefName = name => !INVALID_REF_PATTERN.test(name);

// Refs are files, so "a" excludes "a/b", and "A" on a case-insensitive volume.
function isColliding(name, existingName) {
  const [key, existingKey] = [name, existingName].map(getNameKey);
  return (
    `${key}/`.startsWith(`${existingKey}/`) || existingKey.startsWith(`${key}/`)
  );
}

/** Returns the AppError for a new branch's name, or null if it is valid and unused. */
export function getBranchNameError(name, existingNames = []) {
  if (
    !isValidRefName(name) ||
    name.startsWith('-') ||
    name === 'HEAD' ||
    new TextEncoder().encode(name).length > MAX_NAME_BYTES
  ) {
    return new AppError('GIT_BRANCH_NAME_INVALID', `name is invalid: ${name}`, {
      name,
    });
  }
  const collidingName = existingNames.find(other => isColliding(name, other));
  if (collidingName) {
    return new AppError('GIT_BRANCH_EXISTS', `name collides: ${name}`, {
      name: collidingName,
    });
  }
  return null;
}
