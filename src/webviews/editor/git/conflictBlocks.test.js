import {ChangeSet, Text} from '@codemirror/state';
import {findConflictBlocks, getResolutionChange} from './conflictBlocks';

const CONFLICT = '<<<<<<< HEAD\nours\n=======\ntheirs\n>>>>>>> topic';

function resolveFirstBlock(text, sides) {
  const doc = Text.of(text.split('\n'));
  const [block] = findConflictBlocks(doc.iterLines());
  return ChangeSet.of(getResolutionChange(doc, block, sides), doc.length)
    .apply(doc)
    .toString();
}

test.each([
  [['current'], 'a\nours\nz\n'],
  [['incoming'], 'a\ntheirs\nz\n'],
  [['current', 'incoming'], 'a\nours\ntheirs\nz\n'],
])('accepting %j gives %j', (sides, expectedText) => {
  expect(resolveFirstBlock(`a\n${CONFLICT}\nz\n`, sides)).toBe(expectedText);
});

test('accepting an empty side leaves no blank line', () => {
  const text = 'a\n<<<<<<< HEAD\n=======\ntheirs\n>>>>>>> topic\nz';

  expect(resolveFirstBlock(text, ['current'])).toBe('a\nz');
});

test('a block can be the whole text, without a final line break', () => {
  expect(resolveFirstBlock(CONFLICT, ['incoming'])).toBe('theirs\n');
});

test("the base section of git's diff3 style belongs to neither side", () => {
  const text = CONFLICT.replace('=======', '||||||| base\nold\n=======');

  expect(resolveFirstBlock(text, ['current', 'incoming'])).toBe(
    'ours\ntheirs\n',
  );
});

test('a heading underline or an unfinished block is no conflict', () => {
  const lines = ['Heading', '=======', '<<<<<<< HEAD', 'ours', '======='];

  expect(findConflictBlocks(lines)).toEqual([]);
});
