/**
 * To the page: `{documentId, breakpoints: [{line, enabled}], runMark}`. `runMark` is null,
 * `{kind: 'paused', line, variables: [{name, preview}]}` or `{kind: 'error', line, message}`.
 */
export const SET_DEBUG_MARKS = 'setDebugMarks';

/** To the app: `{documentId, line}` after a tap on a line number. */
export const TOGGLE_BREAKPOINT = 'toggleBreakpoint';
