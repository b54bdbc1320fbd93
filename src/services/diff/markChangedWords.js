import {diffArrays} from 'diff';

const MAX_LINE_LENGTH = 1000;
const MAX_EDIT_LENGTH = 16;
const MIN_COMMON_FRACTION = 0.3;

// Characters outside ASCII count as letters, which keeps surrogate pairs whole.
const splitWords = line => line.match(/[\w\x80-\uFFFF]+|\s+|[^]/g) ?? [];

/**
 * Returns the `[from, to)` ranges that differ in the line on one side, which
 * `isAdded` selects. Lines with little in common get none, since they would be all marks.
 */
export function findChangedRanges(oldLine, newLine, isAdded) {
  const parts =
    Math.max(oldLine.length, newLine.length) <= MAX_LINE_LENGTH &&
    diffArrays(splitWords(oldLine), splitWords(newLine), {
      maxEditLength: MAX_EDIT_LENGTH,
    });
  const ranges = [];
  let offset = 0;
  let commonLength = 0;
  for (const {value, added, removed} of parts || []) {
    const text = value.join('');
    if (!added && !removed) {
      commonLength += text.trim().length;
      offset += text.length;
    } else if (added === isAdded) {
      ranges.push([offset, offset + text.length]);
      offset += text.length;
    }
  }
  const shorterLength = Math.min(oldLine.trim().length, newLine.trim().length);
  return commonLength >= shorterLength * MIN_COMMON_FRACTION ? ranges : [];
}

/** Splits highlighted `spans` at `ranges`, and sets `isChanged` on the pieces inside. */
export function markChangedWords(spans, ranges) {
  const boundaries = ranges.flat();
  const pieces = [];
  let boundaryIndex = 0;
  let offset = 0;
  for (const span of spans) {
    const spanStart = offset;
    const spanEnd = spanStart + span.text.length;
    while (offset < spanEnd) {
      while (boundaries[boundaryIndex] <= offset) {
        boundaryIndex++;
      }
      const end = Math.min(spanEnd, boundaries[boundaryIndex] ?? spanEnd);
      pieces.push({
        ...span,
        text: span.text.slice(offset - spanStart, end - spanStart),
        isChanged: boundaryIndex % 2 === 1,
      });
      offset = end;
    }
  }
  return pieces;
}
