/** A module that cannot be found or parsed. The guest rethrows it as an `errorName`. */
export class LoadError extends Error {
  constructor(message, {errorName = 'Error', code, line = 1} = {}) {
    super(message);
    this.errorName = errorName;
    this.code = code;
    this.line = line;
  }
}

export function createSyntaxError(message, line) {
  return new LoadError(message, {errorName: 'SyntaxError', line});
}

/** Converts an error of acorn, Babel or sucrase, and returns any other error as it is. */
export function convertParserError(error) {
  if (!(error instanceof SyntaxError) || !error.loc) {
    return error;
  }
  return createSyntaxError(
    error.message.replace(/ \(\d+:\d+\)$/, ''),
    error.loc.line,
  );
}

/** Returns the JSON form of a LoadError at `line` of `path`, and rethrows any other error. */
export function toLoadFailure(error, path, line = error.line) {
  if (!(error instanceof LoadError)) {
    throw error;
  }
  const {errorName, message, code} = error;
  return {errorName, message, code, path, line};
}
