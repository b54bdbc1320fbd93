// Messages between the app, the runner page and its workers. Each is
// `{type, sessionId, ...}`. Paths are project paths, and lines start at 1.

/** From the app. The page forwards all but START and STOP to the session's worker. */
export const RunCommand = {
  /** `{entryPath, breakpoints: [{id, path, line}]}` */
  START: 'start',
  /** `{requestId}`; the reply follows the session's last OUTPUT. */
  STOP: 'stop',
  /** `{path, text}`; answers READ_FILE, with null `text` if `path` is not a file. */
  PROVIDE_FILE: 'provideFile',
  /** `{breakpoints}` */
  SET_BREAKPOINTS: 'setBreakpoints',
  /** `{stepMode}`; null `stepMode` runs to the next breakpoint. */
  RESUME: 'resume',
  /** `{requestId, reference}`; the reply's `result` is a list of variables. */
  GET_PROPERTIES: 'getProperties',
  /** `{requestId, expression}`; the reply's `result` is `{variable, isError, scopes}`. */
  EVALUATE: 'evaluate',
};

/** To the app. */
export const RunEvent = {
  /** `{path}` */
  READ_FILE: 'readFile',
  /** `{paths}`: the loaded modules that have no debug hooks, and so cannot pause. */
  COMPILED_WITHOUT_HOOKS: 'compiledWithoutHooks',
  /** `{lines: [{level, text, ts, path, line, isValue}]}` */
  OUTPUT: 'output',
  /**
   * `{frames: [{functionName, path, line}], scopes: [{kind, variables}]}`. A variable
   * is `{name, preview, reference}`, where a non-null `reference` has properties.
   */
  PAUSED: 'paused',
  /** `{requestId, result}` */
  REPLY: 'reply',
  /** `{failure}`: null, or `{code, details, frames}`. */
  ENDED: 'ended',
};

export const StepMode = {OVER: 'over', INTO: 'into', OUT: 'out'};

export const MEMORY_LIMIT_BYTES = 256 * 1024 * 1024;
export const MAX_CONSOLE_LINE_COUNT = 10_000;
export const MAX_CONSOLE_LINE_LENGTH = 10_000;
export const MAX_CONSOLE_TOTAL_LENGTH = 2_000_000;

export function createFailure(code, details = {}, frames = []) {
  return {code, details, frames};
}
