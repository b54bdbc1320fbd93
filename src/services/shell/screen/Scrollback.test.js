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

  expect(rows.map(row => getRowText(row).length)).toEqual([1001, 1000, 400, 4]);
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
