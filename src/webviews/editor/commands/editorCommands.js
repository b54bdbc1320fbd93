import {
  acceptCompletion,
  moveCompletionSelection,
  nextSnippetField,
  prevSnippetField,
  selectedCompletion,
  startCompletion,
} from '@codemirror/autocomplete';
import {
  addCursorAbove,
  addCursorBelow,
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  deleteLine,
  indentLess,
  moveLineDown,
  moveLineUp,
  redo,
  selectAll,
  toggleComment,
  undo,
} from '@codemirror/commands';
import {toggleFold, unfoldAll} from '@codemirror/language';
import {selectNextOccurrence} from '@codemirror/search';
import {acceptFirstCompletion} from '../editing/acceptFirstCompletion';
import {insertIndentation} from './insertIndentation';

/** Returns a command that runs `commands` in order until one applies. */
const chainCommands =
  (...commands) =>
  view =>
    commands.some(runCommand => runCommand(view));

const acceptSelectedCompletion = view =>
  Boolean(selectedCompletion(view.state)) && acceptCompletion(view);

/** The implementations of the "editor" commands in the command table. */
export const EDITOR_COMMANDS = {
  undo,
  redo,
  indent: chainCommands(
    acceptSelectedCompletion,
    nextSnippetField,
    acceptFirstCompletion,
    insertIndentation,
  ),
  outdent: chainCommands(prevSnippetField, indentLess),
  toggleComment,
  moveLineUp,
  moveLineDown,
  duplicateLine: copyLineDown,
  deleteLine,
  selectAll,
  selectNextOccurrence,
  addCursorAbove,
  addCursorBelow,
  showCompletions: startCompletion,
  toggleFold,
  unfoldAll,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  cursorUp: chainCommands(moveCompletionSelection(false), cursorLineUp),
  cursorDown: chainCommands(moveCompletionSelection(true), cursorLineDown),
};
