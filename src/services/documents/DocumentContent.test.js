import {ChangeSet} from '@codemirror/state';
import fc from 'fast-check';
import {parseContent} from './DocumentContent';

const sourceArbitrary = fc.string({
  unit: fc.constantFrom('a', '😀', '\n', '\r\n', '\r', '\uFEFF'),
});

async function editSource(source, change) {
  const content = await parseContent(source);
  return content
    .applyChanges(ChangeSet.of(change, content.text.length))
    .serialize();
}

test('serialize returns the parsed source', () =>
  fc.assert(
    fc.asyncProperty(sourceArbitrary, async source => {
      expect((await parseContent(source)).serialize()).toBe(source);
    }),
    {seed: 1},
  ));

test('an insertion changes nothing else', () =>
  fc.assert(
    fc.asyncProperty(sourceArbitrary, fc.nat(), async (source, number) => {
      const from = number % ((await parseContent(source)).text.length + 1);

      expect(
        (await editSource(source, {from, insert: 'X'})).replace('X', ''),
      ).toBe(source);
    }),
    {seed: 1},
  ));

test('a CRLF at a chunk boundary is one line break', async () => {
  const content = await parseContent(`${'a'.repeat(64 * 1024 - 1)}\r\nb`);

  expect(content.text.lines).toBe(2);
});

test('the text has no BOM', async () => {
  expect((await parseContent('\uFEFF{}')).text.toString()).toBe('{}');
});

test('a new line gets the most frequent ending', async () => {
  expect(await editSource('a\r\nb\r\nc\n', {from: 0, insert: 'x\n'})).toBe(
    'x\r\na\r\nb\r\nc\n',
  );
});

test('a deleted line takes its unusual ending with it', async () => {
  expect(await editSource('a\nb\r\nc\nd\n', {from: 2, to: 4})).toBe(
    'a\nc\nd\n',
  );
});
