import {nextSnippetField} from '@codemirror/autocomplete';
import {EditorState} from '@codemirror/state';
import fc from 'fast-check';
import {getSnippetErrors} from 'services/snippets/snippetRules';
import {BUILT_IN_SNIPPETS} from 'services/snippets/SnippetService';
import {expandSnippet, parseSnippet} from 'services/snippets/snippetSyntax';
import {findProblems} from '../diagnostics/findProblems';
import {createSnippetApplier} from './createSnippetApplier';

function insertSnippet(snippet, doc = '') {
  const editor = {
    state: EditorState.create({
      doc,
      extensions: EditorState.allowMultipleSelections.of(true),
    }),
    dispatch: transaction => (editor.state = transaction.state),
  };
  createSnippetApplier(snippet)(editor, null, doc.length, doc.length);
  return editor;
}

/** Returns the selected texts at each tab stop, in order. */
function listTabStops(editor) {
  const stops = [];
  do {
    stops.push(
      editor.state.selection.ranges.map(({from, to}) =>
        editor.state.sliceDoc(from, to),
      ),
    );
  } while (nextSnippetField(editor));
  return stops;
}

test('lines follow the current indentation', () => {
  const {state} = insertSnippet({body: 'a {\n\tb\n}'}, '  ');

  expect(state.doc.toString()).toBe('  a {\n    b\n  }');
});

test('repeated stops are selected together, and the cursor ends last', () => {
  expect(listTabStops(insertSnippet({body: '${2:b} ${1:a} ${1}'}))).toEqual([
    ['a', 'a'],
    ['b'],
    [''],
  ]);
});

test('a stop after several literal braces is placed exactly', () => {
  expect(
    listTabStops(insertSnippet({body: '${a}${b}${c}${${1:d}}'}))[0],
  ).toEqual(['d']);
});

test('any body inserts what its preview shows', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(
          '$',
          '#',
          '{',
          '}',
          '${1',
          '${0}',
          '\\',
          ':',
          'a',
          '\n',
        ),
      }),
      body => {
        expect(insertSnippet({body}).state.doc.toString()).toBe(
          expandSnippet({body}),
        );
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('there are at least 60 built-in snippets in twelve languages', () => {
  expect(BUILT_IN_SNIPPETS.length).toBeGreaterThanOrEqual(60);
  expect(new Set(BUILT_IN_SNIPPETS.map(snippet => snippet.language)).size).toBe(
    12,
  );
});

describe.each(BUILT_IN_SNIPPETS)('the built-in snippet $id', snippet => {
  test('follows the rules for snippets', () => {
    expect(getSnippetErrors(snippet)).toEqual({});
  });

  test('visits stops 1 to n and then the end', () => {
    const stops = parseSnippet(snippet).filter(part => part.stopNumber > 0);
    const lastNumber = Math.max(...stops.map(stop => stop.stopNumber));
    const expectedStops = Array.from({length: lastNumber}, (_, index) =>
      stops
        .filter(stop => stop.stopNumber === index + 1)
        .map(stop => stop.text),
    );

    expect(listTabStops(insertSnippet(snippet))).toEqual([
      ...expectedStops,
      [''],
    ]);
  });
});

const PARSED_LANGUAGE_IDS = [
  'javascript',
  'typescript',
  'jsx',
  'tsx',
  'json',
  'yaml',
];

test.each(
  BUILT_IN_SNIPPETS.filter(({language}) =>
    PARSED_LANGUAGE_IDS.includes(language),
  ),
)('the built-in snippet $id parses', snippet => {
  const text = insertSnippet(snippet).state.doc.toString();

  expect(
    findProblems({text, languageId: snippet.language, path: 'snippet'}),
  ).toEqual([]);
});
