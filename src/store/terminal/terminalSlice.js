import {createAction, createSlice, isAnyOf} from '@reduxjs/toolkit';
import {ROUTES} from 'navigation/routes';
import {
  createLine,
  insertText,
  LINE_EDITS,
} from 'services/shell/screen/lineEditing';
import {destinationRequested, paneOpened} from 'store/layout/layoutSlice';
import {projectClosed, projectOpened} from 'store/projects/projectsSlice';

export const terminalShown = createAction('terminal/shown');
/** The payload is `{columnCount}`, the screen's width in characters. */
export const submitRequested = createAction('terminal/submitRequested');
export const interruptRequested = createAction('terminal/interruptRequested');
export const clearRequested = createAction('terminal/clearRequested');
export const completionRequested = createAction('terminal/completionRequested');
/** The payload is `{path, line, directory}`, with `path` as it was printed. */
export const linkOpenRequested = createAction('terminal/linkOpenRequested');

export const UNUSED_SCREEN = {
  rows: [],
  isTruncated: false,
  workingDirectory: '',
  isRunning: false,
};

const initialState = {
  /** The latest "change" event of the TerminalSession. */
  screen: UNUSED_SCREEN,
  /** The input as `{text, start, end}`. */
  line: createLine(''),
  /** True from an edit by the app until the field next reports a change. */
  isSelectionPending: false,
  /** The user has opened the terminal, and the input has yet to take the focus. */
  isFocusPending: false,
  /** The key row's Ctrl is held for the next key. */
  isControlActive: false,
  history: [],
  /** How many commands back the input is; at 0 it holds the new line. */
  historyOffset: 0,
  /** The new line, while an earlier command is shown. */
  draftText: '',
};

function setLine(state, line) {
  state.line = line;
  state.isSelectionPending = true;
  state.isControlActive = false;
}

function resetLine(state) {
  setLine(state, createLine(''));
  state.historyOffset = 0;
}

const terminalSlice = createSlice({
  name: 'terminal',
  initialState,
  reducers: {
    screenChanged: (state, {payload}) => {
      // Immer does not walk the thousands of rows of a frozen value.
      state.screen = Object.freeze(payload);
    },
    historyLoaded: (state, {payload}) => {
      state.history = payload;
    },
    textTyped: (state, {payload: text}) => {
      state.line.text = text;
      state.isControlActive = false;
      state.isSelectionPending = false;
    },
    selectionChanged: (state, {payload: {start, end}}) => {
      Object.assign(state.line, {start, end});
      state.isSelectionPending = false;
    },
    /** The payload is a key of LINE_EDITS. */
    lineEdited: (state, {payload: editName}) =>
      setLine(state, LINE_EDITS[editName](state.line)),
    symbolInserted: (state, {payload: symbol}) =>
      setLine(state, insertText(state.line, symbol)),
    lineReplaced: (state, {payload: line}) => setLine(state, line),
    lineReset: resetLine,
    /** The payload is 1 for the previous command and -1 for the next. */
    historyStepped: (state, {payload: step}) => {
      const offset = state.historyOffset + step;
      if (offset < 0 || offset > state.history.length) {
        return;
      }
      if (state.historyOffset === 0) {
        state.draftText = state.line.text;
      }
      state.historyOffset = offset;
      setLine(
        state,
        createLine(offset === 0 ? state.draftText : state.history.at(-offset)),
      );
    },
    escapePressed: state => {
      if (state.isControlActive) {
        state.isControlActive = false;
      } else {
        resetLine(state);
      }
    },
    focusApplied: state => {
      state.isFocusPending = false;
    },
    controlChanged: (state, {payload: isActive}) => {
      state.isControlActive = isActive;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(destinationRequested, (state, {payload}) => {
        state.isFocusPending = payload.route === ROUTES.terminal;
      })
      .addCase(paneOpened, (state, {payload}) => {
        state.isFocusPending = payload.id === ROUTES.terminal;
      })
      .addCase(projectOpened, () => initialState)
      .addCase(projectClosed, () => initialState)
      .addMatcher(
        isAnyOf(interruptRequested, clearRequested, completionRequested),
        state => {
          state.isControlActive = false;
        },
      ),
});

export const {
  screenChanged,
  historyLoaded,
  textTyped,
  selectionChanged,
  lineEdited,
  symbolInserted,
  lineReplaced,
  lineReset,
  historyStepped,
  escapePressed,
  focusApplied,
  controlChanged,
} = terminalSlice.actions;
export default terminalSlice.reducer;
