import {AppError} from 'utils/AppError';

export const MEGABYTE = 1024 * 1024;

/** A file is held in memory while it is hashed, staged or checked out. */
export const MAX_FILE_BYTES = 64 * MEGABYTE;

/** A pack is held in memory while it is transferred and indexed. */
const MAX_PACK_BYTES = 100 * MEGABYTE;

/** Larger files are neither diffed nor merged line by line. */
export const MAX_TEXT_BYTES = 2 * MEGABYTE;

export function assertFileSize(path, byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('GIT_FILE_TOO_LARGE', `${path} has ${byteCount} bytes`, {
      path,
      limitMegabytes: MAX_FILE_BYTES / MEGABYTE,
    });
  }
}

export function assertPackSize(byteCount) {
  if (byteCount > MAX_PACK_BYTES) {
    throw new AppError(
      'GIT_PACK_TOO_LARGE',
      `pack exceeds ${MAX_PACK_BYTES} bytes`,
      {
        limitMegabytes: MAX_PACK_BYTES / MEGABYTE,
      },
    );
  }
}
