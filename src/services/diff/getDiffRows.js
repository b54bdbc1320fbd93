const CONTEXT_LINE_COUNT = 3;

/**
 * Yields an unchanged run of `count` lines. Lines far from a change become one
 * "gap" row, less those that `revealedCounts[gapId]` uncovers from its start.
 */
function* generateUnchangedRows(diff, run, revealedCounts) {
  const {oldStart, newStart, count, gapId} = run;
  const headCount =
    (gapId === 0 ? 0 : CONTEXT_LINE_COUNT) + (revealedCounts[gapId] ?? 0);
  const tailCount = gapId === diff.changes.length ? 0 : CONTEXT_LINE_COUNT;
  const hiddenCount = count - headCount - tailCount;
  for (let offset = 0; offset < count; offset++) {
    if (offset === headCount && hiddenCount > 1) {
      yield {type: 'gap', gapId, hiddenCount};
      offset += hiddenCount - 1;
    } else {
      yield {
        type: 'unchanged',
        oldIndex: oldStart + offset,
        newIndex: newStart + offset,
      };
    }
  }
}

/** The nth removed line is paired with the nth added one, for marking changed words. */
function* generateChangedRows({oldStart, oldEnd, newStart, newEnd}) {
  const shift = newStart - oldStart;
  for (let oldIndex = oldStart; oldIndex < oldEnd; oldIndex++) {
    const newIndex = oldIndex + shift < newEnd ? oldIndex + shift : null;
    yield {type: 'removed', oldIndex, newIndex};
  }
  for (let newIndex = newStart; newIndex < newEnd; newIndex++) {
    const oldIndex = newIndex - shift < oldEnd ? newIndex - shift : null;
    yield {type: 'added', oldIndex, newIndex};
  }
}

function* generateRows(diff, revealedCounts) {
  let [oldStart, newStart] = [0, 0];
  for (let gapId = 0; gapId <= diff.changes.length; gapId++) {
    const change = diff.changes[gapId];
    const count = (change?.oldStart ?? diff.oldLines.length) - oldStart;
    const run = {oldStart, newStart, count, gapId};
    yield* generateUnchangedRows(diff, run, revealedCounts);
    if (change) {
      yield* generateChangedRows(change);
      [oldStart, newStart] = [change.oldEnd, change.newEnd];
    }
  }
}

/** Returns the first `maxRowCount` rows that display `diff`, and whether more follow. */
export function getDiffRows(diff, {maxRowCount, revealedCounts = {}}) {
  const rows = [];
  for (const row of generateRows(diff, revealedCounts)) {
    if (rows.length === maxRowCount) {
      return {rows, hasMore: true};
    }
    rows.push(row);
  }
  return {rows, hasMore: false};
}
