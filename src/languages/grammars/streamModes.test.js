import {getIndentation, indentUnit} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import fc from 'fast-check';
import {markTokens, removeTokenMarks} from 'test/markTokens';
import {loadLanguageSupport} from '../loadLanguageSupport';

describe.each([
  [
    'shell',
    [
      [
        'an indented here-document ends',
        '‹function:cat› ‹constant:<<-EOF›\n‹string:\t›‹property:$a›\n‹constant:\tEOF›\n‹function:ls›',
      ],
      [
        'an escaped delimiter quotes a here-document',
        '‹function:cat› ‹constant:<<\\EOF›\n‹string:$a›\n‹constant:EOF›\n‹function:ls›',
      ],
      [
        'two here-documents are read in order',
        '‹function:cat› ‹constant:<<A› ‹constant:<<B›\n‹string:B›\n‹constant:A›\n‹constant:B›\n‹function:ls›',
      ],
      [
        'a here-document ends before CRLF',
        '‹function:cat› ‹constant:<<A›\r\n‹constant:A\r›\n‹function:ls›',
      ],
      [
        'a here-string opens no here-document',
        '‹function:cat› <<< a\n‹function:ls›',
      ],
      [
        'a shift opens no here-document',
        '(( ‹number:1› << ‹number:2› ))\n‹function:ls›',
      ],
      [
        'only a # at the start of a word opens a comment',
        '‹function:echo› a#b ‹property:$#› ‹property:${#c}› ‹comment:# d›',
      ],
      [
        'case has keywords and patterns',
        '‹keyword:case› ‹property:$a› ‹keyword:in›\n  ‹regexp:b›|‹regexp:c›) ‹function:ls› ;;\n‹keyword:esac›',
      ],
      [
        'for has keywords and a variable',
        '‹keyword:for› ‹property:a› ‹keyword:in› b; ‹keyword:do› ‹function:ls›; ‹keyword:done›',
      ],
      ['an argument is not a keyword', '‹function:echo› done in for'],
      ['an array element is not a keyword', '‹property:a›=(if\n  fi)'],
      ['a continued line holds arguments', '‹function:ls› ‹escape:\\›\n  done'],
      [
        'a pattern does not close a substitution',
        '‹interpolation:$(›‹keyword:case› b ‹keyword:in› ‹regexp:c›) ‹function:ls›;; ‹keyword:esac›‹interpolation:)›',
      ],
      [
        'quotes nest in a substitution',
        '‹string:"›‹interpolation:$(›‹function:ls› ‹string:"a"›‹interpolation:)›‹string:"›',
      ],
      [
        'a backslash escapes only in ANSI quotes',
        "‹string:$'a›‹escape:\\'›‹string:b'› ‹string:'c\\'› d",
      ],
    ],
  ],
  [
    'swift',
    [
      ['a raw string holds quotes and backslashes', '‹string:#"a\\n"b"#› + c'],
      [
        'a raw string interpolates with its delimiter',
        '‹string:#"›‹interpolation:\\#(›a‹interpolation:)›‹string:"#›',
      ],
      [
        'a string nests in an interpolation',
        '‹string:"›‹interpolation:\\(›‹function:a›(‹string:"b"›)‹interpolation:)›‹string:"›',
      ],
      [
        'a multiline string holds quotes',
        '‹string:"""›\n‹string:"a"›\n‹string:"""› + b',
      ],
      [
        'an unterminated string ends with its line',
        '‹string:"a›\n‹keyword:let› b',
      ],
      [
        'a regex literal differs from division',
        'a = ‹regexp:/b"c/›; d = e / f / g',
      ],
      ['an extended regex holds slashes', '‹regexp:#/a/b/#›'],
      ['an identifier can be non-ASCII', '‹keyword:let› éin = 变量1'],
      [
        'some and any are keywords before a type',
        '‹keyword:any› ‹type:B›; ‹keyword:some› ‹type:D›',
      ],
      [
        'package and macro are keywords in a declaration',
        '‹keyword:package› ‹keyword:macro› ‹function:a›()',
      ],
      ['a contextual keyword can be a name', '‹keyword:let› package = some'],
      [
        'a member or label is not a keyword',
        'a.‹function:default›(‹property:in›: `class`)',
      ],
      ['block comments nest', '‹comment:/* a /* b */ c */› d'],
      ['a range operator is not part of a number', '‹number:1›..<‹number:2›'],
    ],
  ],
])('%s', (languageId, cases) => {
  test.each(cases)('%s', async (_, expected) => {
    expect(await markTokens(removeTokenMarks(expected), languageId)).toBe(
      expected,
    );
  });
});

test.each([
  ['shell', 'if a; then\n', 2],
  ['shell', 'a() {\n  for b in c; do\n    d\n    done', 2],
  ['swift', 'struct A {\n  func b(c: [D]) {\n', 4],
  ['swift', 'struct A {\n  let b = "{"\n  }', 0],
])(
  '%s indents the last line of %j to column %i',
  async (languageId, doc, expected) => {
    const extensions = [
      await loadLanguageSupport(languageId),
      indentUnit.of('  '),
    ];
    const state = EditorState.create({doc, extensions});

    expect(getIndentation(state, doc.lastIndexOf('\n') + 1)).toBe(expected);
  },
);

const SYNTAX_FRAGMENTS = [
  ...'"\'`\\$#(){}[]<>|&;:=*/@!.-1a \t\r\né',
  '$(',
  '${',
  '((',
  '<<',
  '"""',
  '\\(',
  'case ',
  ' in ',
  '[[ ',
];

test.each([
  'shell',
  'swift',
  'jsonc',
  'dotenv',
  'ignore',
  'makefile',
  'graphql',
  'hcl',
])('%s tokenises arbitrary input and keeps its text', async languageId => {
  const codeArbitrary = fc.string({
    unit: fc.constantFrom(...SYNTAX_FRAGMENTS),
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(codeArbitrary, async code => {
      expect(removeTokenMarks(await markTokens(code, languageId))).toBe(code);
    }),
    {seed: 1, numRuns: 500},
  );
});
