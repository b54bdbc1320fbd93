const isLowSurrogate = (text, index) =>
  (text.charCodeAt(index) & 0xfc00) === 0xdc00;

/** Returns the change from `removed` to `inserted` at `from`, without their common ends. */
function trimChange(from, removed, inserted) {
  const maxLength = Math.min(removed.length, inserted.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    removed[prefixLength] === inserted[prefixLength]
  ) {
    prefixLength++;
  }
  prefixLength -= isLowSurrogate(inserted, prefixLength) ? 1 : 0;
  let suffixLength = 0;
  while (
    suffixLength < maxLength - prefixLength &&
    removed[removed.length - 1 - suffixLength] ===
      inserted[inserted.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  suffixLength -= isLowSurrogate(inserted, inserted.length - suffixLength)
    ? 1
    : 0;
  return {
    from: from + prefixLength,
    to: from + removed.length - suffixLength,
    insert: inserted.slice(prefixLength, inserted.length - suffixLength),
  };
}

/**
 * Returns the offsets of the 0-based lines `[startIndex, endIndex)`, with the
 * line break before them, or with the one after them at the start of `text`.
 */
function getLineRange(text, startIndex, endIndex) {
  if (startIndex > 0) {
    return [text.line(startIndex).to, text.line(endIndex).to];
  }
  return [
    0,
    endIndex < text.lines ? text.line(endIndex + 1).from : text.length,
  ];
}

/**
 * Resolves with small `{from, to, insert}` changes that turn the CodeMirror Text
 * `oldText` into `newText`, so that cursors and breakpoints keep their lines.
 */
export async function computeTextChanges(oldText, newText) {
  const {computeDiff} = await import('services/diff/computeDiff');
  // With a final terminator, the diff counts lines as CodeMirror does.
  const {changes} = await computeDiff(`${oldText}\n`, `${newText}\n`);
  return changes.map(({oldStart, oldEnd, newStart, newEnd}) => {
    const [from, to] = getLineRange(oldText, oldStart, oldEnd);
    return trimChange(
      from,
      oldText.sliceString(from, to),
      newText.sliceString(...getLineRange(newText, newStart, newEnd)),
    );
  });
}
