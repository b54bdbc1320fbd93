import {EditorView, lineNumbers} from '@codemirror/view';
import {documentOptions} from '../documentOptions';
import {TO_APP, TO_PAGE} from '../protocol';
import {debugMarksField, setDebugMarks} from './debugMarksField';
import {keepRunMarkVisible} from './keepRunMarkVisible';

const LINE_NUMBER = '.cm-lineNumbers .cm-gutterElement';

function createTheme({colors}) {
  return EditorView.theme({
    [LINE_NUMBER]: {position: 'relative'},
    [`${LINE_NUMBER}.breakpoint::before`]: {
      content: '""',
      position: 'absolute',
      top: 'calc(0.8em - 5.5px)',
      left: '6px',
      width: '11px',
      height: '11px',
      boxSizing: 'border-box',
      borderRadius: '50%',
      backgroundColor: colors.accent,
    },
    [`${LINE_NUMBER}.breakpoint-disabled::before`]: {
      border: `1.5px solid ${colors.lineNumber}`,
      backgroundColor: 'transparent',
    },
    '.cm-content .cm-line.run-paused, .cm-gutters .cm-gutterElement.run-paused':
      {
        backgroundColor: colors.pausedLineBackground,
      },
    '.cm-content .cm-line.run-error, .cm-gutters .cm-gutterElement.run-error': {
      backgroundColor: colors.diffRemovedBackground,
    },
    [`${LINE_NUMBER}.run-paused`]: {boxShadow: `inset 3px 0 ${colors.warning}`},
    [`${LINE_NUMBER}.run-error`]: {
      color: colors.danger,
      boxShadow: `inset 3px 0 ${colors.danger}`,
    },
    '.run-note': {
      marginLeft: '2ch',
      fontSize: '0.86em',
      userSelect: 'none',
      WebkitUserSelect: 'none',
    },
    '.run-note-block': {display: 'block', margin: 0, padding: '0 2ch 2px'},
    '.run-note-paused': {
      color: colors.warning,
      backgroundColor: colors.pausedLineBackground,
    },
    '.run-note-error': {
      color: colors.danger,
      backgroundColor: colors.diffRemovedBackground,
    },
  });
}

/** Breakpoints on the line numbers, and the line at which a run is paused or has failed. */
export const debuggingFeature = page => ({
  extension: [
    debugMarksField,
    keepRunMarkVisible,
    lineNumbers({
      domEventHandlers: {
        click({state}, lineBlock) {
          page.postToApp({
            type: TO_APP.toggleBreakpoint,
            documentId: state.facet(documentOptions).documentId,
            line: state.doc.lineAt(lineBlock.from).number,
          });
          return true;
        },
      },
    }),
  ],
  createThemedExtension: createTheme,
  messageHandlers: {
    [TO_PAGE.setDebugMarks]: ({documentId, breakpoints, runMark}) =>
      page.dispatchToDocument(documentId, {
        effects: setDebugMarks.of({breakpoints, runMark}),
      }),
  },
});
