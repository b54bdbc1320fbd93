import {
  clearRequested,
  completionRequested,
  escapePressed,
  historyStepped,
  interruptRequested,
  lineEdited,
} from 'store/terminal/terminalSlice';

/** The action of each key in CodeMirror notation, for the key row and the hardware keyboard alike. */
export const KEY_ACTIONS = {
  Tab: completionRequested(),
  Escape: escapePressed(),
  ArrowUp: historyStepped(1),
  ArrowDown: historyStepped(-1),
  'Ctrl-c': interruptRequested(),
  'Ctrl-l': clearRequested(),
  'Ctrl-a': lineEdited('moveToStart'),
  'Ctrl-e': lineEdited('moveToEnd'),
  'Ctrl-u': lineEdited('deleteToStart'),
  'Ctrl-w': lineEdited('deleteWord'),
};

export const CONTROL_LETTERS = Object.keys(KEY_ACTIONS)
  .filter(notation => notation.startsWith('Ctrl-'))
  .map(notation => notation.at(-1));
