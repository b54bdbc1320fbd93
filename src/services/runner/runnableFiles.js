import {AppError} from 'utils/AppError';
import {getBaseName, getExtension} from 'utils/paths';

const RUNNABLE_EXTENSIONS = ['.js', '.mjs', '.cjs', '.ts', '.mts', '.cts'];

export function isRunnablePath(path) {
  return RUNNABLE_EXTENSIONS.includes(getExtension(path).toLowerCase());
}

export function assertRunnablePath(path) {
  if (!isRunnablePath(path)) {
    throw new AppError('RUN_NOT_SUPPORTED', `path is not runnable: ${path}`, {
      extension: getExtension(path) || getBaseName(path),
    });
  }
}
