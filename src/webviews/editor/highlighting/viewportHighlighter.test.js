import {EditorState} from '@codemirror/state';
import {loadLanguageSupport} from 'languages/loadLanguageSupport';
import {buildTokenDecorations} from './viewportHighlighter';

async function getLastLineTokens(doc, languageId) {
  const extensions = (await loadLanguageSupport(languageId)) ?? [];
  const state = EditorState.create({doc, extensions});
  const visibleRanges = [state.doc.line(state.doc.lines)];
  const tokens = [];
  buildTokenDecorations({state, visibleRanges}).between(
    0,
    doc.length,
    (from, to, mark) => {
      tokens.push([doc.slice(from, to), mark.spec.class]);
    },
  );
  return tokens;
}

test.each([
  ['javascript', 'a();\n'],
  ['shell', 'a b\n'],
])(
  'the end of a large %s file has tokens before the parser reaches it',
  async (languageId, line) => {
    const doc = `${line.repeat(100_000)}return 1`;

    expect(await getLastLineTokens(doc, languageId)).toEqual([
      ['return', 'token-keyword'],
      ['1', 'token-number'],
    ]);
  },
);

test('plain text has no tokens', async () => {
  expect(await getLastLineTokens('return 1', 'plaintext')).toEqual([]);
});
