import {createLineMatcher} from './createLineMatcher';

const findRanges = (pattern, options, line) =>
  createLineMatcher(pattern, options)
    .findMatches(line)
    .map(({from, to}) => `${from}-${to}`)
    .join(' ');

test.each([
  ['a.b', {}, 'axb a.b', '4-7'],
  ['Foo', {}, 'foo Foo', '4-7'],
  ['école', {isCaseSensitive: false}, 'İ ÉCOLE', '2-7'],
  ['café', {}, 'cafe\u0301 café cafe', '0-5 6-10'],
  ['caf', {isWholeWord: true}, 'café caf caf_', '5-8'],
  ['a.b', {isRegex: true}, 'axb a.b', '0-3 4-7'],
  ['F.O', {isRegex: true, isCaseSensitive: false}, '😀foo', '2-5'],
  ['a|ab', {isRegex: true, isWholeWord: true}, 'ab a abc a', '0-2 3-4 9-10'],
  ['a|ab', {isRegex: true, prefersLongestMatch: true}, 'ab', '0-2'],
  ['^a', {isRegex: true}, 'aaa', '0-1'],
  ['x*', {isRegex: true}, 'axb', '1-2'],
  ['x*', {isRegex: true, isWholeWord: true}, ' x  x', '1-2 4-5'],
])('findMatches of %j with %j in %j', (pattern, options, line, expected) => {
  expect(findRanges(pattern, options, line)).toBe(expected);
});

test('whole-word matching keeps the group numbers of the pattern', () => {
  const matcher = createLineMatcher('(a)(x)?(b)', {
    isRegex: true,
    isWholeWord: true,
  });

  expect(matcher.findMatches(' ab ')[0].groups).toEqual(['ab', 'a', null, 'b']);
});

test('mayMatch rules out text without the literal', () => {
  expect(createLineMatcher('foo').mayMatch('bar\nbaz')).toBe(false);
});

test('an invalid pattern throws INVALID_PATTERN with the reason', () => {
  expect(() => createLineMatcher('(a', {isRegex: true})).toThrow(
    expect.objectContaining({
      code: 'INVALID_PATTERN',
      details: {reason: 'missing closing )'},
    }),
  );
});

test('a pattern over the length limit is refused', () => {
  expect(() => createLineMatcher('a'.repeat(10_001))).toThrow(
    expect.objectContaining({code: 'PATTERN_TOO_LONG'}),
  );
});

test.each(['(a+)+$', '(a|aa)*$x', '(.*a){20}$'])(
  'the pathological pattern %s terminates',
  pattern => {
    const matcher = createLineMatcher(pattern, {isRegex: true});

    expect(matcher.findMatches(`${'a'.repeat(20_000)}!`)).toEqual([]);
  },
);
