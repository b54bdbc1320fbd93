import {computeDiff} from './computeDiff';
import {getDiffRows} from './getDiffRows';

const OLD_TEXT = [...'abcdefghijklmno'].join('\n');

async function getRowLabels(options) {
  const diff = await computeDiff(OLD_TEXT, OLD_TEXT.replace('h', 'X'));
  const {rows, hasMore} = getDiffRows(diff, {maxRowCount: 100, ...options});
  const labels = rows.map(({type, hiddenCount, oldIndex, newIndex}) =>
    ({
      gap: `[${hiddenCount}]`,
      unchanged: diff.newLines[newIndex],
      removed: `-${diff.oldLines[oldIndex]}`,
      added: `+${diff.newLines[newIndex]}`,
    })[type].trim(),
  );
  return labels.join(' ') + (hasMore ? ' …' : '');
}

test('a change has three lines of context', async () => {
  expect(await getRowLabels()).toBe('[4] e f g -h +X i j k [4]');
});

test('revealedCounts uncovers the lines of a gap', async () => {
  expect(await getRowLabels({revealedCounts: {0: 2, 1: 50}})).toBe(
    'a b [2] e f g -h +X i j k l m n o',
  );
});

test('rows stop at maxRowCount', async () => {
  expect(await getRowLabels({maxRowCount: 2})).toBe('[4] e …');
});
