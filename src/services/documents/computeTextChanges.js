const DIFF_TIMEOUT_MS = 40;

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
 * Resolves with small `{from, to, insert}` changes that turn the CodeMirror Text
 * `oldText` into `newText`, so that cursors and breakpoints keep their lines.
 */
export async function computeTextChanges(oldText, newText) {
  const {diffArrays} = await import('diff');
  const getLines = text =>
    text.toJSON().map((line, index) => (index === 0 ? line : `\n${line}`));
  const parts = diffArrays(getLines(oldText), getLines(newText), {
    timeout: DIFF_TIMEOUT_MS,
  });
  if (!parts) {
    return [trimChange(0, oldText.toString(), newText.toString())];
  }

  const hunks = [];
  let position = 0;
  let hunk = null;
  for (const {added, removed, value} of parts) {
    const partText = value.join('');
    if (added || removed) {
      if (!hunk) {
        hunk = {from: position, removed: '', inserted: ''};
        hunks.push(hunk);
      }
      hunk[added ? 'inserted' : 'removed'] += partText;
    } else {
      hunk = null;
    }
    position += added ? 0 : partText.length;
  }
  return hunks.map(({from, removed, inserted}) =>
    trimChange(from, removed, inserted),
  );
}
