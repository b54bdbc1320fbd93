import {AppError} from 'utils/AppError';
import {joinPath} from 'utils/paths';

/**
 * Returns `path` as a project path, without empty, "." or ".." segments.
 * A leading "/" is the project root; any other path starts at `workingDirectory`.
 * Throws OUTSIDE_PROJECT if the path rises above the root at any point.
 */
export function normalizeProjectPath(path, workingDirectory = '') {
  if (path.includes('\0')) {
    throw new AppError('NAME_INVALID_CHARACTER', `path contains NUL: ${path}`);
  }
  const fullPath = path.startsWith('/') ? path : `${workingDirectory}/${path}`;
  const segments = [];
  for (const segment of fullPath.split('/')) {
    if (segment === '..') {
      if (segments.length === 0) {
        throw new AppError(
          'OUTSIDE_PROJECT',
          `path leaves the project: ${path}`,
        );
      }
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

/** Returns the absolute path of `path`, which is always inside `rootDirectory`. */
export function resolveProjectPath(rootDirectory, path) {
  return joinPath(rootDirectory, normalizeProjectPath(path));
}
