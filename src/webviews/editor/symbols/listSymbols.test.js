import {EditorState} from '@codemirror/state';
import {loadLanguageSupport} from 'languages/loadLanguageSupport';
import {listSymbols} from './listSymbols';

async function listDocumentSymbols(languageId, doc) {
  return listSymbols(
    EditorState.create({
      doc,
      extensions: await loadLanguageSupport(languageId),
    }),
  );
}

test.each([
  [
    'typescript',
    'export const a = () => { const local = 1; };\ntype B = 1;\nclass C { d() {} }\nfunction e() {}',
    ['a', 'B', 'C', 'd', 'e'],
  ],
  ['python', 'class A:\n  def b(self): pass', ['A', 'b']],
  ['markdown', '# One\n\ntext\n\nTwo\n---', ['One', 'Two']],
  ['css', '.a > b { color: red }', ['.a > b']],
  ['json', '{"a": {"nested": 1}, "b": 2}', ['a', 'b']],
  ['yaml', 'a:\n  nested: 1\nb: 2', ['a', 'b']],
  ['rust', 'struct A;\nfn b() {}', ['A', 'b']],
  ['go', 'package p\nfunc a() {}', ['a']],
  ['java', 'class A { String b() {} }', ['A', 'b']],
  ['c', 'size_t a(void) { return 0; }', ['a']],
  ['swift', 'struct A {}\nfunc b() {}', ['A', 'b']],
])('lists the symbols of %s', async (languageId, doc, expectedNames) => {
  expect(
    (await listDocumentSymbols(languageId, doc)).map(symbol => symbol.name),
  ).toEqual(expectedNames);
});

test('a symbol has the position of its name', async () => {
  expect(
    await listDocumentSymbols('javascript', '\nfunction run() {}'),
  ).toEqual([{name: 'run', kind: 'function', line: 2, column: 10}]);
});
