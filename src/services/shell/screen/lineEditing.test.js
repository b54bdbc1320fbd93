import {createLine, findTypedCharacter, LINE_EDITS} from './lineEditing';

test.each([
  ['moveLeft', 'a😀|b', 'a|😀b'],
  ['moveLeft', '|a', '|a'],
  ['moveRight', 'a|😀', 'a😀|'],
  ['moveRight', 'a|', 'a|'],
  ['moveToStart', 'a|b', '|ab'],
  ['moveToEnd', 'a|b', 'ab|'],
  ['deleteToStart', 'ls -|l', '|l'],
  ['deleteWord', 'cat src/a.js  |b', 'cat |b'],
])('%s turns %j into %j', (editName, before, after) => {
  const parseLine = text =>
    createLine(text.replace('|', ''), text.indexOf('|'));

  expect(LINE_EDITS[editName](parseLine(before))).toEqual(parseLine(after));
});

test.each([
  ['ls', 'lcs', 'c'],
  ['ls', 'l', null],
  ['ls', 'cat', null],
])('findTypedCharacter from %j to %j', (oldText, newText, expected) => {
  expect(findTypedCharacter(oldText, newText)).toBe(expected);
});
