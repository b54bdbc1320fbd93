import {findPathLink} from './findPathLink';
import {createLine, findTypedCharacter, LINE_EDITS} from './lineEditing';
import {Scrollback} from './Scrollback';
import {getCommandOutput, getLineText, getRowText} from './scrollbackRows';

function getRowsAfterWrites(...texts) {
  const scrollback = new Scrollback();
  for (const text of texts) {
    scrollback.write(text, 'output', '');
    scrollback.getRows();
  }
  return scrollback.getRows();
}

describe('Scrollback', () => {
  test('a write continues an unterminated line', () => {
    const rows = getRowsAfterWrites('a', 'b\n\nc\n');

    expect(rows.map(getRowText)).toEqual(['ab', '', 'c']);
  });

  test('only the latest 5,000 rows are kept', () => {
    const lines = Array.from({length: 6000}, (_, index) => `${index}\n`);

    const rows = getRowsAfterWrites('open', lines.join(''));

    expect([rows.length, getRowText(rows[0])]).toEqual([5000, '1000']);
  });

  test('a long line is split into rows and copied whole', () => {
    const line = `a${'😀'.repeat(1200)}`;

    const rows = getRowsAfterWrites(`${line}\nnext\n`);

    expect(rows.map(row => getRowText(row).length)).toEqual([
      1001, 1000, 400, 4,
    ]);
    expect(getLineText(rows, rows[1])).toBe(line);
  });

  test('ANSI codes become styles that last until they are reset', () => {
    const rows = getRowsAfterWrites('\x1b[1;31ma\nb\x1b[0m\x1b[2Kc\n');

    expect(rows[1].spans).toEqual([
      {text: 'b', color: 'red', isBold: true},
      {text: 'c', color: null, isBold: false},
    ]);
  });

  test('control characters and undecodable bytes are replaced', () => {
    const rows = getRowsAfterWrites('a\0\udcff😀\r\n');

    expect(getRowText(rows[0])).toBe('a\ufffd\ufffd😀');
  });

  test('the output of a command excludes its prompt and other commands', () => {
    const scrollback = new Scrollback();
    for (const word of ['one', 'two']) {
      scrollback.addCommand(`echo -n ${word}`, '');
      scrollback.write(word, 'output', '');
    }
    const rows = scrollback.getRows();

    expect(getCommandOutput(rows, rows[0])).toBe('one');
  });
});

test.each([
  ['src/a.js:12:const a', {path: 'src/a.js', line: 12, from: 0, to: 11}],
  ['my notes.txt:3:a', {path: 'my notes.txt', line: 3, from: 0, to: 14}],
  ['Makefile:3:all', {path: 'Makefile', line: 3, from: 0, to: 10}],
  ['./a.js:const a', {path: './a.js', line: null, from: 0, to: 6}],
  ['    at f (../a.js:7)', {path: '../a.js', line: 7, from: 10, to: 19}],
  ['12:30:45', null],
  ['see https://host.test:8080/a', null],
  ['cat: a.txt: Is a directory', null],
])('findPathLink in %j', (text, expected) => {
  expect(findPathLink(text)).toEqual(expected);
});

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
