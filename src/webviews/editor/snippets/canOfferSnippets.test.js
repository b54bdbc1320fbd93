import {CompletionContext} from '@codemirror/autocomplete';
import {javascript} from '@codemirror/lang-javascript';
import {ensureSyntaxTree} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import {canOfferSnippets} from './canOfferSnippets';

/** `markedText` has "|" at the cursor. */
function createContext(markedText) {
  const doc = markedText.replace('|', '');
  const state = EditorState.create({doc, extensions: javascript()});
  ensureSyntaxTree(state, doc.length, Infinity);
  // The tree that `ensureSyntaxTree` finished shows from the next state on.
  return new CompletionContext(
    state.update().state,
    markedText.indexOf('|'),
    false,
  );
}

test.each(['for|', '// note\nfor|', '`${fetch|}`'])(
  'snippets are offered at %j',
  markedText => {
    expect(canOfferSnippets(createContext(markedText))).toBe(true);
  },
);

test.each(['// for|', '/* for| */', "'for|'", 'console.log|'])(
  'snippets are not offered at %j',
  markedText => {
    expect(canOfferSnippets(createContext(markedText))).toBe(false);
  },
);
