import {AppError} from 'utils/AppError';

// HFS+ ignores these code points when it compares names.
const IGNORED_CODE_POINTS = /[\u200c-\u200f\u202a-\u202e\u206a-\u206f\ufeff]/g;
const GIT_DIRECTORY_ALIAS = /^(\.git|git~1)[. ]*($|[:\\])/i;

/** Returns true for a name that some volume treats as ".git". */
export const isGitDirectoryName = name =>
  GIT_DIRECTORY_ALIAS.test(name.replace(IGNORED_CODE_POINTS, ''));

/**
 * Throws unless `name` is one ordinary path segment. U+FFFD marks a name that
 * is not UTF-8, which could not be written back unchanged.
 */
export function assertSafeName(name, path = name) {
  if (/^\.{0,2}$|[/\ufffd]/.test(name) || isGitDirectoryName(name)) {
    throw new AppError('GIT_UNSAFE_PATH', `path is unsafe: ${path}`, {path});
  }
}

export function assertSafePath(path) {
  path.split('/').forEach(name => assertSafeName(name, path));
}
