import {appearanceFeature} from './appearance';
import {commandsFeature} from './commands/commandsFeature';
import {debuggingFeature} from './debugging/debuggingFeature';
import {diagnosticsFeature} from './diagnostics/diagnosticsFeature';
import {completionFeature} from './editing/completion';
import {editingFeature} from './editing/editingFeature';
import {touchFeature} from './editing/touchFeature';
import {findFeature} from './find/findFeature';
import {gitFeature} from './git/gitFeature';
import {snippetsFeature} from './snippets/snippetsFeature';
import {symbolsFeature} from './symbols/symbolsFeature';

/**
 * The parts of the editor. Their order is the order of gutters and of keymap
 * precedence. Each is a function of the EditorPage that returns any of:
 *
 * - `extension`: added to every document.
 * - `createThemedExtension({settings, colors, isDark, platform})`: replaced when one of those changes.
 * - `commands`: `{[commandId]: view => boolean}` for the command table's "editor" commands.
 * - `messageHandlers`: `{[type]: message => result}` for messages from the app.
 */
export const FEATURES = [
  commandsFeature,
  completionFeature,
  appearanceFeature,
  editingFeature,
  touchFeature,
  findFeature,
  snippetsFeature,
  symbolsFeature,
  diagnosticsFeature,
  debuggingFeature,
  gitFeature,
];
