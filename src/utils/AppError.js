/**
 * An error with a stable `code`. `message` is technical and never shown; the
 * user sees the string that `localization/en/errors` holds for `code`,
 * interpolated with `details`.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Returns the serialisable `{code, details}` form of any thrown value. */
export function serializeError(error) {
  if (error instanceof AppError) {
    return {code: error.code, details: error.details};
  }
  console.error(error);
  return {code: 'UNEXPECTED', details: {}};
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError('CANCELLED', 'signal was aborted');
  }
}
