import {UNUSED_SCREEN} from './terminalSlice';

export const selectIsTerminalUnused = state =>
  state.terminal.screen === UNUSED_SCREEN;
export const selectTerminalRows = state => state.terminal.screen.rows;
export const selectIsScrollbackTruncated = state =>
  state.terminal.screen.isTruncated;
export const selectWorkingDirectory = state =>
  state.terminal.screen.workingDirectory;
export const selectIsCommandRunning = state => state.terminal.screen.isRunning;
export const selectInputLine = state => state.terminal.line;
export const selectIsSelectionPending = state =>
  state.terminal.isSelectionPending;
export const selectIsControlActive = state => state.terminal.isControlActive;
export const selectIsFocusPending = state => state.terminal.isFocusPending;
