// Messages are JSON objects with a `type`. A message with a `requestId` gets one `reply`.
// Offsets count a line break as one position.

/** From the app to the page. */
export const TO_PAGE = {
  /** `{settings, themeName, platform, phrases}` */
  configure: 'configure',
  /** `{documentId, text}`: one chunk of a document that is about to open. */
  appendText: 'appendText',
  /** `{documentId, version, selection, options}` */
  openDocument: 'openDocument',
  /** `{documentId, options}` */
  configureDocument: 'configureDocument',
  /** `{documentId}`, which is null to show none. */
  showDocument: 'showDocument',
  /** `{documentId}` */
  closeDocument: 'closeDocument',
  /** `{documentId, editId, baseVersion, changes, selection?, keepsCursorLine?}`; replies whether it applied. */
  applyEdit: 'applyEdit',
  /** Replies after every earlier message from the page. */
  sync: 'sync',
  /** `{commandId}` of the command table. */
  runCommand: 'runCommand',
  /** `{text}`, handled as if typed. */
  typeText: 'typeText',
  /** `{anchor, head}`: selects the range and scrolls to it. */
  revealRange: 'revealRange',
  focus: 'focus',
  /** `{pattern, options}`; an empty pattern ends the search. */
  setFindQuery: 'setFindQuery',
  /** `{replacement, replacesAll}` */
  replaceMatches: 'replaceMatches',
  /** `{snippets}`, which completion offers. */
  setSnippets: 'setSnippets',
  /** `{snippet}` */
  insertSnippet: 'insertSnippet',
  /** Replies with the `{name, kind, line, column}` of each symbol in the shown document. */
  listSymbols: 'listSymbols',
  /** `{documentId, baseText, isConflicted}`; `baseText` is the staged text, or null. */
  setGitState: 'setGitState',
  /**
   * `{documentId, breakpoints: [{line, enabled}], runMark}`. `runMark` is null,
   * `{kind: 'paused', line, variables: [{name, preview}]}` or `{kind: 'error', line, message}`.
   */
  setDebugMarks: 'setDebugMarks',
};

/** From the page to the app. */
export const TO_APP = {
  ready: 'ready',
  /** `{requestId, result}` */
  reply: 'reply',
  /** `{documentId, changes, selection, editId?}`; `changes` is a ChangeSet in JSON form. */
  edit: 'edit',
  /** `{documentId, selection}` */
  selection: 'selection',
  /** `{hasFocus}` */
  focusChange: 'focusChange',
  /** `{commandId}` of an app command whose shortcut was pressed. */
  command: 'command',
  /** `{matchCount, position, error?}`; `position` is 1-based, or 0 if no match is selected. */
  findResult: 'findResult',
  /** `{path, problems}` of the shown document; a problem is `{line, column, message}`. */
  problems: 'problems',
  /** `{fontSize}` after a pinch. */
  fontSize: 'fontSize',
  /** `{documentId, line}` after a tap on a line number. */
  toggleBreakpoint: 'toggleBreakpoint',
};
