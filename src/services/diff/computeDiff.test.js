import fc from 'fast-check';
import {computeDiff} from './computeDiff';

const createLines = (count, prefix) =>
  Array.from({length: count}, (_, index) => `${prefix}${index}\n`);

function applyChanges({oldLines, newLines, changes}) {
  const lines = [...oldLines];
  for (const {oldStart, oldEnd, newStart, newEnd} of [...changes].reverse()) {
    lines.splice(
      oldStart,
      oldEnd - oldStart,
      ...newLines.slice(newStart, newEnd),
    );
  }
  return lines.join('');
}

test('the changes turn any old text into the new text', () => {
  const text = fc
    .array(fc.constantFrom(...'abcdefgh', '\n', '\n', '\n', '\n', '\r\n'), {
      size: 'medium',
    })
    .map(parts => parts.join(''));

  return fc.assert(
    fc.asyncProperty(text, text, async (oldText, newText) => {
      expect(applyChanges(await computeDiff(oldText, newText))).toBe(newText);
    }),
    {seed: 4, numRuns: 300},
  );
});

test('a replaced line is one change', async () => {
  expect(await computeDiff('a\nb\nc\n', 'a\nx\ny\nc\n')).toMatchObject({
    changes: [{oldStart: 1, oldEnd: 2, newStart: 1, newEnd: 3}],
    addedCount: 2,
    removedCount: 1,
  });
});

test('equal texts have no changes', async () => {
  expect((await computeDiff('a\na\n', 'a\na\n')).changes).toEqual([]);
});

test('a missing final newline is a change', async () => {
  expect((await computeDiff('a\n', 'a')).addedCount).toBe(1);
});

test('thousands of scattered edits are each found', async () => {
  const oldLines = createLines(20_000, 'line ');
  const newLines = oldLines.map((line, index) =>
    index % 10 ? line : `x${line}`,
  );

  const {addedCount} = await computeDiff(oldLines.join(''), newLines.join(''));

  expect(addedCount).toBe(2000);
});
