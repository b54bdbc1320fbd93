import fc from 'fast-check';
import {createSnippetBody, expandSnippet, parseSnippet} from './snippetSyntax';

test.each([
  ['javascript', '${1:a} ${1} ${2}!', 'a a !'],
  ['javascript', '${1} ${1:a}', 'a a'],
  ['javascript', '`${name}` #{x}', '`${name}` #{x}'],
  ['javascript', '\\${1}', '${1}'],
  ['javascript', 'a\n\t\tb', 'a\n    b'],
  ['shell', '$1 ${HOME:-x} ${2:-y}', '$1 ${HOME:-x} ${2:-y}'],
])('in %s, %j expands to %j', (language, body, expectedText) => {
  expect(expandSnippet({language, body})).toBe(expectedText);
});

test('createSnippetBody removes the base indentation and writes tabs', () => {
  expect(
    createSnippetBody('if (a) {\n    b();\n  }', {
      baseIndent: '  ',
      indentUnit: '  ',
    }),
  ).toBe('if (a) {\n\tb();\n}');
});

test('a body made from any code inserts that code', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom('$', '{', '}', '${1', '\\', ':', 'a', '\n'),
      }),
      code => {
        const body = createSnippetBody(code, {
          baseIndent: '',
          indentUnit: '  ',
        });

        expect(
          parseSnippet({language: 'javascript', body})
            .map(part => part.text)
            .join(''),
        ).toBe(code);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
