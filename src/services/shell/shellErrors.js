import {AppError} from 'utils/AppError';

export const EXIT_CODES = {
  success: 0,
  failure: 1,
  usage: 2,
  commandNotFound: 127,
  interrupted: 130,
  brokenPipe: 141,
};

/** Returns an AppError whose `code` names a message in localization/en/shell. */
export function createShellError(code, details = {}) {
  return new AppError(code, `${code}: ${JSON.stringify(details)}`, details);
}

/** These errors end a command at once; others concern only one operand. */
export function isInterruption(error) {
  return error.code === 'CANCELLED' || error.code === 'BROKEN_PIPE';
}
