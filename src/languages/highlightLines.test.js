import fs from 'node:fs';
import path from 'node:path';
import {markTokens, removeTokenMarks} from 'test/markTokens';
import {highlightLines} from './highlightLines';
import {LANGUAGES} from './languages';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

// Holds a comment, string, number or tag of nearly every language.
const GENERIC_SAMPLE =
  '# a\n// b\nif (x = 1) {"c"};\n<p id="d">\n- [e] *f*\n+ g\n% h\n';
const SAMPLES_BY_LANGUAGE_ID = {
  http: 'GET / HTTP/1.1',
  mbox: 'From a@example.com\nSubject: b',
  pgp: '-----BEGIN PGP MESSAGE-----',
  'rpm-changes': '* Mon Jan 01 2024 A <a@example.com>',
  troff: '.\\" a',
};

test.each(LANGUAGES.map(({id}) => id))(
  '%s loads and gives tokens',
  async id => {
    const lines = await highlightLines(
      SAMPLES_BY_LANGUAGE_ID[id] ?? GENERIC_SAMPLE,
      id,
    );

    expect(lines.flat().some(({tokenType}) => tokenType !== null)).toBe(true);
  },
);

test.each(fs.readdirSync(FIXTURES_DIRECTORY))(
  'tokens match %s',
  async fileName => {
    const expected = fs.readFileSync(
      path.join(FIXTURES_DIRECTORY, fileName),
      'utf8',
    );
    const [languageId] = fileName.split('.');

    expect(await markTokens(removeTokenMarks(expected), languageId)).toBe(
      expected,
    );
  },
);

test.each([
  [
    'jsonc',
    '{‹property:"a"›: ‹number:1›, ‹comment:/* b */› ‹property:"c"›: ‹string:"d"›} ‹comment:// e›',
  ],
  [
    'dotenv',
    '‹keyword:export› ‹property:A›=‹string:b#c› ‹comment:# d›\n‹property:E›=‹string:"f›\n‹string:g"›',
  ],
  ['ignore', '‹comment:# a›\n‹keyword:!›b/‹regexp:*›.c'],
  [
    'makefile',
    '‹property:A› := b\n‹function:all›: ‹property:$(A)›\n\techo ‹property:$@› ‹comment:# c›',
  ],
  ['graphql', '‹keyword:query› ‹type:A›($b: ‹type:Int›) { ‹property:c› }'],
  [
    'hcl',
    '‹keyword:resource› ‹string:"a"› { ‹property:b› = ‹function:max›(‹number:1›) }',
  ],
])('%s has the expected tokens', async (languageId, expected) => {
  expect(await markTokens(removeTokenMarks(expected), languageId)).toBe(
    expected,
  );
});

test.each([
  [
    'vue',
    '<‹tag:p›>{{ ‹number:2› }}</‹tag:p›><‹tag:script›>‹keyword:let› c</‹tag:script›>',
  ],
  [
    'svelte',
    '<‹tag:script›>‹keyword:let› a</‹tag:script›>{#‹keyword:if› a}{‹number:1›}{/‹keyword:if›}',
  ],
  [
    'typescript',
    'styled.‹property:a›‹string:`›‹property:top›: ‹number:0›;‹string:`›; ‹function:other›‹string:`top: 0;`›',
  ],
  ['markdown', '```‹constant:sh›\n‹function:ls› ‹attribute:-l›\n```'],
])('%s highlights embedded code', async (languageId, expected) => {
  expect(await markTokens(removeTokenMarks(expected), languageId)).toBe(
    expected,
  );
});

test('a rule after the first line of Markdown is not front matter', async () => {
  expect(await markTokens('a\n\n---\nb: c', 'markdown')).toBe('a\n\n---\nb: c');
});

test('a very long Markdown line is plain, and the next is not', async () => {
  const longLine = '*a* '.repeat(6000);

  expect(await markTokens(`${longLine}\n*b*`, 'markdown')).toBe(
    `${longLine}\n‹emphasis:*b*›`,
  );
});

test('highlightLines keeps the text of code that spans several chunks', async () => {
  const code = 'const a = `b\n${c}`; // d\n'.repeat(500);

  expect(removeTokenMarks(await markTokens(code, 'javascript'))).toBe(code);
});

test('highlightLines resolves with null for plain text', async () => {
  expect(await highlightLines('a', 'plaintext')).toBeNull();
});

test('highlightLines rejects after its signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    highlightLines('a', 'python', controller.signal),
  ).rejects.toMatchObject({code: 'CANCELLED'});
});

test.each([
  ['javascript', 'function f(a) {\n  return `${a}\n`; /* b\n*/\n}\n'],
  ['markdown', '# A\n\n- *b*\n\n```sh\n# c\necho "d"\n```\n\n'],
  ['swift', 'let a = """\nb\n""" // c\n'],
])('%s has the same tokens in every chunk of a long text', async (id, code) => {
  const lines = (await highlightLines(code, id)).slice(0, -1);

  const longLines = await highlightLines(code.repeat(1500), id);

  expect(longLines.slice(0, -1)).toEqual(Array(1500).fill(lines).flat());
});
