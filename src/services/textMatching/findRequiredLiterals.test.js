import fc from 'fast-check';
import {compileLinearPattern} from './compileLinearPattern';
import {findRequiredLiterals} from './findRequiredLiterals';

test.each([
  ['todo\\s+\\w+', 'todo'],
  ['^import (a|b) from', 'import '],
  ['console\\.log\\(.*\\)', 'console.log('],
  ['colou?r', 'colo'],
  ['a{100,200}b', 'b'],
  ['[]abc]d', 'd'],
  ['\\p{Greek}\\pLa\\x41\\101', 'a'],
  ['(?i)abc', ''],
  ['ab\\Q\\E*', ''],
])('%s requires "%s"', (source, expected) => {
  expect(findRequiredLiterals(source)).toEqual([expected]);
});

test('each top-level alternative has its own literal', () => {
  expect(findRequiredLiterals('todo|fix(me|it)|\\d')).toEqual([
    'todo',
    'fix',
    '',
  ]);
});

function compileIfValid(source) {
  try {
    return compileLinearPattern(source);
  } catch (error) {
    expect(error.code).toBe('INVALID_PATTERN');
    return null;
  }
}

test('every match contains one of the literals', () => {
  const pieces = [
    ...'aab1-.*+?|()[]^{},\\',
    ...['(?:', '{0}', '{0,1}', '\\.', '\\w', '\\x61', '\\141', '[ab]', '(a|b)'],
  ];
  const source = fc
    .array(fc.constantFrom(...pieces), {minLength: 1, maxLength: 6})
    .map(parts => parts.join(''));
  const line = fc.string({unit: fc.constantFrom(...'ab1-.]'), maxLength: 5});

  fc.assert(
    fc.property(source, fc.array(line, {minLength: 20}), (text, lines) => {
      const expression = compileIfValid(text);
      for (const match of lines.filter(value => expression?.test(value))) {
        expect(
          findRequiredLiterals(text).some(literal => match.includes(literal)),
        ).toBe(true);
      }
    }),
    {seed: 1, numRuns: 1000},
  );
});
