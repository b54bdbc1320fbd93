import {diffArrays} from 'diff';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {findChangedRegions} from './findChangedRegions';

const LINES_PER_STEP = 2000;

// Myers' algorithm is quadratic. A region past these limits is reported as one
// replacement, which is still correct but longer than it could be.
const MYERS_LIMITS = {maxEditLength: 400, timeout: 25};

/** Splits `text` into lines with their terminators, and gives equal lines equal ids. */
async function indexLines(text, idsByLine, yieldIfNeeded) {
  const lines = [];
  const ids = [];
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    const line = text.slice(start, end);
    let id = idsByLine.get(line);
    if (id === undefined) {
      id = idsByLine.size;
      idsByLine.set(line, id);
    }
    ids.push(id);
    if (lines.push(line) % LINES_PER_STEP === 0) {
      await yieldIfNeeded();
    }
    start = end;
  }
  return {lines, ids};
}

function trimEqualEnds(oldIds, newIds, {oldStart, oldEnd, newStart, newEnd}) {
  const hasLines = () => oldStart < oldEnd && newStart < newEnd;
  while (hasLines() && oldIds[oldStart] === newIds[newStart]) {
    oldStart++;
    newStart++;
  }
  while (hasLines() && oldIds[oldEnd - 1] === newIds[newEnd - 1]) {
    oldEnd--;
    newEnd--;
  }
  return {oldStart, oldEnd, newStart, newEnd};
}

function diffRegion(oldIds, newIds, region) {
  const trimmed = trimEqualEnds(oldIds, newIds, region);
  const oldSlice = oldIds.slice(trimmed.oldStart, trimmed.oldEnd);
  const newSlice = newIds.slice(trimmed.newStart, trimmed.newEnd);
  if (oldSlice.length === 0 && newSlice.length === 0) {
    return [];
  }
  const oldIdSet = new Set(oldSlice);
  const parts =
    newSlice.some(id => oldIdSet.has(id)) &&
    diffArrays(oldSlice, newSlice, MYERS_LIMITS);
  if (!parts) {
    return [trimmed];
  }

  const changes = [];
  let {oldStart, newStart} = trimmed;
  for (const {added, removed, count} of parts) {
    const oldEnd = oldStart + (added ? 0 : count);
    const newEnd = newStart + (removed ? 0 : count);
    const previous = changes.at(-1);
    if (
      previous?.oldEnd === oldStart &&
      previous.newEnd === newStart &&
      (added || removed)
    ) {
      Object.assign(previous, {oldEnd, newEnd});
    } else if (added || removed) {
      changes.push({oldStart, oldEnd, newStart, newEnd});
    }
    [oldStart, newStart] = [oldEnd, newEnd];
  }
  return changes;
}

/**
 * Resolves with the line difference of two texts, by the patience algorithm.
 * Each of `changes` replaces `oldLines[oldStart..oldEnd)` by
 * `newLines[newStart..newEnd)`. Lines keep their terminators.
 */
export async function computeDiff(oldText, newText, {signal} = {}) {
  const yieldIfNeeded = createTimeSlicer(signal);
  const idsByLine = new Map();
  const oldSide = await indexLines(oldText, idsByLine, yieldIfNeeded);
  const newSide = await indexLines(newText, idsByLine, yieldIfNeeded);
  const regions = await findChangedRegions(
    oldSide.ids,
    newSide.ids,
    yieldIfNeeded,
  );

  const diff = {
    oldLines: oldSide.lines,
    newLines: newSide.lines,
    changes: [],
    addedCount: 0,
    removedCount: 0,
  };
  for (const region of regions) {
    for (const change of diffRegion(oldSide.ids, newSide.ids, region)) {
      diff.changes.push(change);
      diff.removedCount += change.oldEnd - change.oldStart;
      diff.addedCount += change.newEnd - change.newStart;
    }
    await yieldIfNeeded();
  }
  return diff;
}
