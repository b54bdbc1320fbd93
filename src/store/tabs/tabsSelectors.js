import {getPathKey} from 'utils/paths';

const KINDS_WITH_TEXT = ['text', 'largeText', 'invalidText'];

export const selectTabPaths = state => state.tabs.paths;
export const selectActivePath = state => state.tabs.activePath;
export const selectTabLoadError = state => state.tabs.loadError;
export const selectCursor = state => state.tabs.cursor;
export const selectHasSelection = state =>
  state.tabs.cursor.selectionLength > 0;
export const selectEditorHasFocus = state => state.tabs.hasFocus;

/** Returns `TextDocument.getStatus()` for the tab, or null until it has loaded. */
export const selectTabStatus = (state, path) =>
  (path && state.tabs.statusesByPath[getPathKey(path)]) ?? null;

export const selectActiveStatus = state =>
  selectTabStatus(state, state.tabs.activePath);
export const selectActiveLanguageId = state =>
  selectActiveStatus(state)?.languageId ?? null;
export const selectHasActiveText = state =>
  KINDS_WITH_TEXT.includes(selectActiveStatus(state)?.kind);
export const selectIsActiveFileEditable = state =>
  selectActiveStatus(state)?.kind === 'text';
export const selectIsActiveFileMarkdown = state =>
  selectHasActiveText(state) && selectActiveLanguageId(state) === 'markdown';
