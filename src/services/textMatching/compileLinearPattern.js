import {RE2JS, RE2JSException} from 're2js';
import {AppError} from 'utils/AppError';

const MAX_PATTERN_LENGTH = 10_000;

export function assertPatternLength(pattern) {
  if (pattern.length > MAX_PATTERN_LENGTH) {
    throw new AppError(
      'PATTERN_TOO_LONG',
      `pattern.length ${pattern.length} exceeds ${MAX_PATTERN_LENGTH}`,
      {limit: MAX_PATTERN_LENGTH},
    );
  }
}

/**
 * Compiles RE2 syntax. Hermes cannot interrupt a RegExp, so typed patterns run
 * on this linear-time engine. Throws INVALID_PATTERN with `details.reason`.
 */
export function compileLinearPattern(
  source,
  {isCaseSensitive = true, prefersLongestMatch = false} = {},
) {
  const flags =
    RE2JS.DOTALL |
    (isCaseSensitive ? 0 : RE2JS.CASE_INSENSITIVE) |
    (prefersLongestMatch ? RE2JS.LONGEST_MATCH : 0);
  try {
    return RE2JS.compile(source, flags);
  } catch (error) {
    if (!(error instanceof RE2JSException)) {
      throw error;
    }
    throw new AppError('INVALID_PATTERN', `source is invalid: ${source}`, {
      reason: error.error ?? error.message,
    });
  }
}

/** Returns a source that matches `text` literally, in RE2 and in RegExp. */
export function escapePattern(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
