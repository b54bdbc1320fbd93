import {EditorState} from '@codemirror/state';
import {loadLanguageSupport} from 'languages/loadLanguageSupport';
import {getTokenMarks} from './viewportHighlighter';

async function getLastLineTokens(doc, languageId) {
  const extensions = (await loadLanguageSupport(languageId)) ?? [];
  const state = EditorState.create({doc, extensions});
  return getTokenMarks(state, [state.doc.line(state.doc.lines)]).map(
    ({from, to, value}) => [doc.slice(from, to), value.spec.class],
  );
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
