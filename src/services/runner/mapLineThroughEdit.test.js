import {ChangeSet, Text} from '@codemirror/state';
import {mapLineThroughEdit} from './mapLineThroughEdit';

// The breakpoint is on line 2, which spans offsets 2 to 6.
const previousText = Text.of(['a', '  bb', 'c']);

test.each([
  ['a line inserted above', {from: 0, insert: 'x\n'}, 3],
  ['Enter before the code', {from: 4, insert: '\n'}, 3],
  ['Enter after the code', {from: 6, insert: '\n'}, 2],
  ['the line above deleted', {from: 0, to: 2}, 1],
  ['the line joined to the one above', {from: 1, to: 2}, 1],
  ['the line emptied', {from: 2, to: 6}, 2],
  ['the line deleted with its break', {from: 2, to: 7}, null],
  ['the line deleted with the break before it', {from: 1, to: 6}, null],
  ['the line rewritten', {from: 2, to: 7, insert: 'x\n'}, 2],
  ['the whole text rewritten', {from: 0, to: 8, insert: 'x\ny\nz'}, 2],
])('mapLineThroughEdit follows %s', (name, change, expectedLine) => {
  const changeSet = ChangeSet.of(change, previousText.length);
  const text = changeSet.apply(previousText);

  expect(mapLineThroughEdit(2, {changeSet, previousText, text})).toBe(
    expectedLine,
  );
});
