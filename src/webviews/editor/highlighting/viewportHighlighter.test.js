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

test('tokens past maxColumn are left out, unless they reach the next line', async () => {
  const doc = '1; 2; /* a\nb */ 3;';
  const state = EditorState.create({
    doc,
    extensions: await loadLanguageSupport('javascript'),
  });

  const marks = getTokenMarks(state, [{from: 0, to: doc.length}], 0);

  expect(marks.map(({from, to}) => doc.slice(from, to))).toEqual([
    '1',
    '/* a\nb */',
  ]);
});
