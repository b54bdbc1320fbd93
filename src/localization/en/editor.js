export default {
  title: 'Editor',
  openTabs: 'Open files',
  closeTab: 'Close {{name}}',
  closeUnsavedTab: 'Close {{name}}, unsaved',
  unsaved: 'Unsaved',
  closeOthers: 'Close other tabs',
  closeAll: 'Close all tabs',
  more: 'More',
  editCommands: 'Edit',
  resizePane: 'Resize pane',
  panels: 'Panels',
  hidePanel: 'Hide panel',

  emptyTitle: 'No file open',
  emptyMessage: 'Pick a file to edit, or create one.',
  browseFiles: 'Browse files',
  loadFailed: '“{{name}}” couldn’t be opened',
  tabNotReopened:
    '“{{name}}” didn’t finish loading last time, so it stays closed.',
  binaryTitle: 'Binary file',
  binaryMessage:
    '{{size}}. If it is text, such as UTF-16, reopen it with its encoding.',
  tooLargeTitle: 'Too large to open',
  tooLargeMessage:
    'This file is {{size}}; Tabstop opens files up to 50 MB. Share it with another app instead.',
  largeNotice: 'Files over 2 MB are read-only, without highlighting.',
  invalidNotice:
    'Read-only: this file isn’t valid {{encoding}}, and saving would damage it.',
  reopenWithEncoding: 'Reopen with encoding',
  saveAsUtf8: 'Save as UTF-8',

  previewEmptyTitle: 'Nothing to preview',
  previewEmptyMessage: 'What you write in this file appears here.',

  changedOnDisk: 'This file changed on disk while you were editing it.',
  keepMine: 'Keep mine',
  loadDiskVersion: 'Load disk version',
  deletedOnDisk: 'Deleted on disk',
  restoreFile: 'Restore file',
  saveFailed: 'Not saved. {{reason}}',

  closeTitle: 'Save “{{name}}”?',
  closeMessage: {
    current: 'If you don’t save, your edits stay only in File history.',
    changed:
      'The file also changed on disk. Saving replaces that version with yours.',
    deleted: 'The file was deleted on disk. Saving creates it again.',
  },
  discard: 'Don’t save',
  saveFirstTitle: 'Save your changes first?',
  saveFirstMessage_one: '“{{name}}” has unsaved edits.',
  saveFirstMessage_other: '{{count}} files have unsaved edits.',
  saveAndContinue: 'Save and continue',

  cursor: 'Ln {{line}}, Col {{column}}',
  selectedCount: '({{count}} selected)',
  spaces: 'Spaces: {{count}}',
  tabs: 'Tabs',
  mixedLineEndings: 'Mixed',
  lineNumber: 'Line number',
  lineRange: 'Enter a number from 1 to {{count}}',
  go: 'Go',

  keyRow: 'Extra keys',
  dismissKeyboard: 'Hide keyboard',

  find: {
    query: 'Find',
    replacement: 'Replace with',
    toggleReplace: 'Show replace',
    matchCase: 'Match case',
    wholeWord: 'Whole word',
    regex: 'Regular expression',
    position: '{{position}} of {{count}}',
    matches_one: '{{count}} match',
    matches_other: '{{count}} matches',
    noMatches: 'No matches',
    replaceOne: 'Replace',
    replaceAll: 'Replace all',
    close: 'Close find',
  },

  /** CodeMirror's own phrases, by their English text. */
  phrases: {
    'Accept both': 'Accept both',
    'Accept current': 'Accept current',
    'Accept incoming': 'Accept incoming',
    Code: 'Code',
    Completions: 'Completions',
    'Fold line': 'Fold line',
    'Unfold line': 'Unfold line',
    'folded code': 'folded code',
    unfold: 'unfold',
    'Control character': 'Control character',
  },
};
