import {getLanguageForFile, LANGUAGES} from 'languages/languages';
import {findProblems} from './findProblems';

const checkFile = (path, text) =>
  findProblems({text, path, languageId: getLanguageForFile(path).id});

test.each([
  ['a.js', 'const a = <b>{/* c */}</b>;'],
  ['a.js', '#!/usr/bin/env node\nreturn await a;'],
  ['a.js', "import a from './a.json' with {type: 'json'};"],
  ['a.js', 'with (a) { b = 010; }'],
  ['a.js', '// @noflow\ncomponent A(b: string) {}'],
  ['a.ts', 'try {} catch (error: any) {}'],
  ['a.ts', 'const isA = (b): b is A => <boolean>b;'],
  ['a.ts', 'class A { constructor(@Inject() private b: B) {} }'],
  ['a.ts', '@a export class B { @c accessor d = 1; }'],
  ['a.ts', "import {A} from 'a'; export const A = 1;"],
  ['a.d.ts', 'export const a: string; export function b(): void;'],
  ['a.tsx', 'const a = <B<C> d={1} /> satisfies E;'],
  ['a.json', ''],
  ['tsconfig.json', '{/* a */ "b": [1,],}'],
  ['a.yml', 'a: &b !Ref c\n---\nd: ${{ matrix.e }}'],
  ['a.yml', '{{- if .Values.a }}\nb: c\n{{- end }}'],
])('%s has no problem in %j', (path, text) => {
  expect(checkFile(path, text)).toEqual([]);
});

test.each([
  ['a.js', 'sort(a - );', 9, 10, 'Unexpected token “)”'],
  ['a.js', 'f(a $bc);', 4, 7, 'Unexpected token “$bc”, expected “,”'],
  ['a.js', 'if (a) {\n\n', 7, 8, 'Unexpected end of file'],
  ['a.js', 'let a; let a;', 11, 12, "Identifier 'a' has already been declared"],
  ['a.jsx', '<a></b>', 3, 4, 'Expected corresponding JSX closing tag for <a>'],
  ['a.ts', 'let a: = 1;', 7, 8, 'Unexpected token “=”'],
  ['a.tsx', "'😀'; 'a", 6, 7, 'Unterminated string constant'],
  ['a.json', '{"a": 1 "b": 2}', 8, 11, 'Expected “,”'],
  ['a.json', '// a\n1', 0, 4, 'Comments are not allowed in JSON'],
  ['a.jsonc', '[1', 1, 2, 'Expected “]”'],
  ['a.yml', 'a: 1\na: 2', 5, 6, 'Map keys must be unique'],
  ['a.yml', 'a:\n\tb: 1', 3, 4, 'Tabs are not allowed as indentation'],
])('%s has one problem in %j', (path, text, from, to, message) => {
  expect(checkFile(path, text)).toEqual([{from, to, message}]);
});

test('findProblems reports at most 100 problems', () => {
  expect(checkFile('a.js', 'const a = 1;'.repeat(200))).toHaveLength(100);
});

test('every checked language has a parser', () => {
  const problems = LANGUAGES.filter(({isChecked}) => isChecked).map(({id}) =>
    findProblems({text: '{', languageId: id, path: 'a'}),
  );

  expect(problems.map(({length}) => length)).toEqual([1, 1, 1, 1, 1, 1, 1]);
});
