import {expandReplacement} from './expandReplacement';

const match = {groups: ['ab', 'a', null]};

test.each([
  ['$1-$&', 'a-ab'],
  ['[$2]', '[]'],
  ['$3', '$3'],
  ['$$1', '$1'],
  ['\\n\\t\\\\n', '\n\t\\n'],
])('with a regular expression, %j expands', (replacement, expectedText) => {
  expect(expandReplacement(replacement, match, {isRegex: true})).toBe(
    expectedText,
  );
});

test('with a literal pattern, the replacement stays literal', () => {
  expect(expandReplacement('$1\\n', match, {isRegex: false})).toBe('$1\\n');
});
