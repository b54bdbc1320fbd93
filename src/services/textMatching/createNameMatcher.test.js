import {createNameMatcher} from './createNameMatcher';

test.each([
  ['*.js', 'a.js', true],
  ['*.js', 'a.json', false],
  ['?.js', '😀.js', true],
  ['[a-c].js', 'b.js', true],
  ['[!a-c].js', 'b.js', false],
  ['[[:digit:]]*', '1a', true],
  ['\\[id\\].js', '[id].js', true],
  ['[a', '[a', true],
  ['caf\u00e9*', 'cafe\u0301.txt', true],
])('the glob %j against %j is %j', (glob, name, expected) => {
  expect(createNameMatcher(glob)(name)).toBe(expected);
});

test('a pathological glob terminates', () => {
  expect(createNameMatcher(`${'*a'.repeat(40)}b`)('a'.repeat(250))).toBe(false);
});
