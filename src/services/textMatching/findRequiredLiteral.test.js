import fc from 'fast-check';
import {compileLinearPattern} from './compileLinearPattern';
import {findRequiredLiteral} from './findRequiredLiteral';

test.each([
  ['todo\\s+\\w+', 'todo'],
  ['^import (a|b) from', 'import '],
  ['console\\.log\\(.*\\)', 'console.log('],
  ['colou?r', 'colo'],
  ['a{100,200}b', 'b'],
  ['[]abc]d', 'd'],
  ['\\p{Greek}\\pLa\\x41\\101', 'a'],
  ['abc|d', ''],
  ['(?i)abc', ''],
  ['ab\\Q\\E*', ''],
])('%s requires "%s"', (source, expected) => {
  expect(findRequiredLiteral(source)).toBe(expected);
});

function compileIfValid(source) {
  try {
    return compileLinearPattern(source);
  } catch (error) {
    expect(error.code).toBe('INVALID_PATTERN');
    return null;
  }
}

test('every match contains the literal', () => {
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
        expect(match).toContain(findRequiredLiteral(text));
      }
    }),
    {seed: 1, numRuns: 1000},
  );
});
