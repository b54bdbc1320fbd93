import {Text} from '@codemirror/state';
import {computeChangeMarkers} from './changedLines';

async function listMarks(baseText, text) {
  const doc = Text.of(text.split('\n'));
  const marks = [];
  (await computeChangeMarkers(baseText, doc)).between(
    0,
    doc.length,
    (from, to, marker) => {
      marks.push(`${doc.lineAt(from).number} ${marker.elementClass}`);
    },
  );
  return marks;
}

test.each([
  ['an unchanged text', 'a\nb\n', []],
  ['an added line', 'a\nx\nb\n', ['2 cm-git-added']],
  ['a modified line', 'a\nB\n', ['2 cm-git-modified']],
  ['a deleted line, on the line below it', 'b\n', ['1 cm-git-deleted']],
  ['an emptied text', '', ['1 cm-git-deleted']],
])('marks %s', async (description, text, expectedMarks) => {
  expect(await listMarks('a\nb\n', text)).toEqual(expectedMarks);
});
