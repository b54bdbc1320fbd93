/** The project in which each line of commandLines.txt runs. */
const SAMPLE_FILES = {
  'a.txt': 'foo bar\nBar baz\nfoobar\n\nlast foo\n',
  'b.txt': 'one\ntwo\nfoo\nthree',
  'empty.txt': '',
  'with space.txt': 'spaced foo\n',
  '-dash': 'dash\n',
  '.hidden': 'secret foo\n',
  'numbers.txt':
    '10\n9\n-3\n2.5\n100\nabc\n9\n-20\n007\n 4\n-0\n.5\n-3.25\n9007199254740993\n9007199254740992\n',
  'words.txt':
    'pear\nApple\napple\nbanana\nPear\napple\napple\n_under\nZebra\n',
  'table.csv': 'bob,25,rome\nalice,30,paris\ncarol,25,oslo\ndave,4,rome\n,1,\n',
  'columns.txt': 'x  10 b\ny 9 a\nz   9 c\n w 100 a\n',
  'lines.txt': Array.from(
    {length: 15},
    (_, index) => `line ${index + 1}\n`,
  ).join(''),
  'symbols.txt':
    'a.b\naxb\na+b\naab\n(a)\na|b\n*star\n$5\n^up\n[x]\nback\\slash\n-n\n',
  'unicode.txt': 'żółw\nzebra\n😀 smile\nＡ wide\ncafé\n',
  'crlf.txt': 'b\r\na\r\n',
  'image.bin': Buffer.from([
    0x89, 0x50, 0, 0xff, 0xfe, 0x0a, 0xc3, 0xa9, 0x66, 0x6f, 0x6f, 0xc3,
  ]),
  'src/main.js': "import {foo} from './lib/util';\nfoo();\n",
  'src/App.JSX': 'export const App = 1;\n',
  'src/.env': 'KEY=foo\n',
  'src/lib/util.js': 'export function foo() {}\n// FOO\n',
  'src/lib/deep/note.md': '# foo\n',
  'docs/guide.md': 'guide\n',
  'vacant/': '',
};

module.exports = {SAMPLE_FILES};
