import {closeBrackets, closeBracketsKeymap} from '@codemirror/autocomplete';
import {defaultKeymap, history, historyKeymap} from '@codemirror/commands';
import {bracketMatching, indentOnInput} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import {EditorView, keymap} from '@codemirror/view';
import {clampSelection} from 'services/documents/textPositions';
import {TO_APP, TO_PAGE} from '../protocol';
import {scrollOnlyWhenHidden} from './scrollOnlyWhenHidden';
import {
  createSecondarySelectionTheme,
  secondarySelections,
} from './secondarySelections';
import {typeText} from './typeText';

export const editingFeature = page => ({
  extension: [
    history(),
    indentOnInput(),
    bracketMatching(),
    closeBrackets(),
    EditorState.allowMultipleSelections.of(true),
    secondarySelections,
    scrollOnlyWhenHidden(page),
    keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap]),
    EditorView.domEventObservers({
      focus: () => page.postToApp({type: TO_APP.focusChange, hasFocus: true}),
      blur: () => page.postToApp({type: TO_APP.focusChange, hasFocus: false}),
    }),
  ],
  createThemedExtension: ({colors}) => createSecondarySelectionTheme(colors),
  messageHandlers: {
    [TO_PAGE.focus]: () => page.view.focus(),
    [TO_PAGE.typeText]: ({text}) => typeText(page.view, text),
    [TO_PAGE.revealRange]: range => {
      const selection = clampSelection(range, page.view.state.doc.length);
      page.view.dispatch({
        selection,
        effects: EditorView.scrollIntoView(selection.head, {y: 'center'}),
      });
    },
  },
});
