import {EditorView} from '@codemirror/view';
import {RADIUS, TOUCH_TARGET, withOpacity} from 'theme/tokens';
import {TO_PAGE} from '../protocol';
import {changedLines} from './changedLines';
import {conflictDecorations} from './conflictDecorations';
import {gitStateField, setGitState} from './gitState';

// The marks overlay the right edge of the fold gutter, so they take no width.
const createBar = image => ({
  background: `${image} right 1px top / 3px 100% no-repeat`,
});

const createSolidImage = color => `linear-gradient(${color}, ${color})`;
const createStripedImage = color =>
  `repeating-linear-gradient(${color} 0 17%, transparent 17% 25%)`;

const createTheme = ({colors}) =>
  EditorView.theme({
    '.cm-foldGutter .cm-git-added': createBar(createSolidImage(colors.success)),
    '.cm-foldGutter .cm-git-modified': createBar(
      createStripedImage(colors.info),
    ),
    '.cm-foldGutter .cm-git-deleted': {
      background: `${createSolidImage(colors.danger)} right 1px top / 8px 3px no-repeat`,
    },
    '.cm-line.cm-conflict-current': {
      backgroundColor: colors.diffAddedBackground,
    },
    '.cm-line.cm-conflict-incoming': {
      backgroundColor: withOpacity(colors.info, 0.12),
    },
    '.cm-line.cm-conflict-marker, .cm-line.cm-conflict-marker span': {
      color: colors.textMuted,
      fontWeight: 'bold',
    },
    '.cm-conflict-actions': {
      display: 'flex',
      whiteSpace: 'normal',
      gap: '4px',
      maxWidth: 'calc(100vw - 64px)',
      padding: '4px 0',
      userSelect: 'none',
      WebkitUserSelect: 'none',
    },
    '.cm-conflict-actions button': {
      minHeight: `${TOUCH_TARGET}px`,
      padding: '0 10px',
      border: 'none',
      borderRadius: `${RADIUS.control}px`,
      font: '600 12px system-ui, sans-serif',
      color: colors.text,
      backgroundColor: colors.inputBackground,
    },
    '.cm-conflict-actions button:active': {opacity: 0.6},
    '.cm-conflict-actions .cm-conflict-accept-current': {
      color: colors.success,
      backgroundColor: colors.diffAddedBackground,
    },
    '.cm-conflict-actions .cm-conflict-accept-incoming': {
      color: colors.info,
      backgroundColor: withOpacity(colors.info, 0.12),
    },
  });

export const gitFeature = page => ({
  extension: [gitStateField, changedLines, conflictDecorations],
  createThemedExtension: createTheme,
  messageHandlers: {
    [TO_PAGE.setGitState]: ({documentId, baseText, isConflicted}) =>
      page.dispatchToDocument(documentId, {
        effects: setGitState.of({baseText, isConflicted}),
      }),
  },
});
