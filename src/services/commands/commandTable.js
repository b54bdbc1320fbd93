/**
 * Every command, read by the editor's keymap, the key row, menus and the guide.
 *
 * - `id`: its label is the string `commands.<id>`.
 * - `key`: its shortcut in CodeMirror notation; "Mod" is Cmd on iOS and Ctrl on Android.
 * - `scope`: "editor" commands run in the editor page; "app" commands run in a saga or screen.
 * - `needs`: "project", "file" (a shown text) or "editableFile".
 */
export const COMMANDS = [
  {
    id: 'save',
    key: 'Mod-s',
    icon: 'content-save-outline',
    scope: 'app',
    needs: 'editableFile',
  },
  {id: 'closeTab', key: 'Mod-w', icon: 'close', scope: 'app', needs: 'project'},
  {
    id: 'nextTab',
    key: 'Ctrl-Tab',
    icon: 'chevron-right',
    scope: 'app',
    needs: 'project',
  },
  {
    id: 'previousTab',
    key: 'Ctrl-Shift-Tab',
    icon: 'chevron-left',
    scope: 'app',
    needs: 'project',
  },
  {
    id: 'showFiles',
    key: 'Mod-b',
    icon: 'file-multiple-outline',
    scope: 'app',
    needs: 'project',
  },
  {id: 'showSettings', key: 'Mod-,', icon: 'cog-outline', scope: 'app'},
  {
    id: 'increaseFontSize',
    key: 'Mod-=',
    icon: 'format-font-size-increase',
    scope: 'app',
  },
  {
    id: 'decreaseFontSize',
    key: 'Mod--',
    icon: 'format-font-size-decrease',
    scope: 'app',
  },
  {id: 'toggleWordWrap', icon: 'wrap', scope: 'app'},
  {id: 'find', key: 'Mod-f', icon: 'magnify', scope: 'app', needs: 'file'},
  {
    id: 'replace',
    key: 'Mod-Alt-f',
    icon: 'find-replace',
    scope: 'app',
    needs: 'editableFile',
  },
  {
    id: 'goToLine',
    key: 'Mod-l',
    icon: 'format-list-numbered',
    scope: 'app',
    needs: 'file',
  },

  {
    id: 'undo',
    key: 'Mod-z',
    icon: 'undo',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'redo',
    key: 'Mod-Shift-z',
    icon: 'redo',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'indent',
    key: 'Tab',
    icon: 'keyboard-tab',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'outdent',
    key: 'Shift-Tab',
    icon: 'keyboard-tab-reverse',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'findNext',
    key: 'Mod-g',
    icon: 'chevron-down',
    scope: 'editor',
    needs: 'file',
  },
  {
    id: 'findPrevious',
    key: 'Mod-Shift-g',
    icon: 'chevron-up',
    scope: 'editor',
    needs: 'file',
  },
  {
    id: 'toggleComment',
    key: 'Mod-/',
    icon: 'comment-text-outline',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'moveLineUp',
    key: 'Alt-ArrowUp',
    icon: 'arrow-collapse-up',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'moveLineDown',
    key: 'Alt-ArrowDown',
    icon: 'arrow-collapse-down',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'duplicateLine',
    key: 'Alt-Shift-ArrowDown',
    icon: 'content-duplicate',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'deleteLine',
    key: 'Mod-Shift-k',
    icon: 'backspace-outline',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'selectAll',
    key: 'Mod-a',
    icon: 'select-all',
    scope: 'editor',
    needs: 'file',
  },
  {
    id: 'selectNextOccurrence',
    key: 'Mod-d',
    icon: 'select-search',
    scope: 'editor',
    needs: 'file',
  },
  {
    id: 'addCursorAbove',
    key: 'Mod-Alt-ArrowUp',
    icon: 'table-row-plus-before',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'addCursorBelow',
    key: 'Mod-Alt-ArrowDown',
    icon: 'table-row-plus-after',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'showCompletions',
    key: 'Mod-i',
    icon: 'lightbulb-outline',
    scope: 'editor',
    needs: 'editableFile',
  },
  {
    id: 'toggleFold',
    key: 'Mod-Alt-[',
    icon: 'unfold-less-horizontal',
    scope: 'editor',
    needs: 'file',
  },
  {
    id: 'unfoldAll',
    key: 'Mod-Alt-]',
    icon: 'unfold-more-horizontal',
    scope: 'editor',
    needs: 'file',
  },
  {
    id: 'cursorLeft',
    icon: 'arrow-left',
    scope: 'editor',
    needs: 'file',
    isKeyRowOnly: true,
  },
  {
    id: 'cursorRight',
    icon: 'arrow-right',
    scope: 'editor',
    needs: 'file',
    isKeyRowOnly: true,
  },
  {
    id: 'cursorUp',
    icon: 'arrow-up',
    scope: 'editor',
    needs: 'file',
    isKeyRowOnly: true,
  },
  {
    id: 'cursorDown',
    icon: 'arrow-down',
    scope: 'editor',
    needs: 'file',
    isKeyRowOnly: true,
  },
];

export function getCommand(commandId) {
  return COMMANDS.find(command => command.id === commandId);
}
