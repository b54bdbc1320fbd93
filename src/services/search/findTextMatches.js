const PREVIEW_BEFORE_LENGTH = 20;
const PREVIEW_MATCH_LENGTH = 200;
const PREVIEW_AFTER_LENGTH = 100;

// Awaiting after every line would cost more than the matching.
const YIELD_INTERVAL_LENGTH = 2000;

/** Slices `line` without leaving half of a surrogate pair at either end. */
const sliceText = (line, from, to) =>
  line.slice(from, to).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');

const dropPartialWord = text => text.replace(/^\w+(?=\W)\s*/, '');

function createPreview(line, {from, to}) {
  const startOffset = Math.max(0, from - PREVIEW_BEFORE_LENGTH);
  const indentLength = Math.max(0, line.search(/\S/));
  const before = sliceText(line, startOffset, from).trimStart();
  return {
    before: startOffset > indentLength ? `…${dropPartialWord(before)}` : before,
    text: sliceText(line, from, Math.min(to, from + PREVIEW_MATCH_LENGTH)),
    after: sliceText(line, to, to + PREVIEW_AFTER_LENGTH),
  };
}

/**
 * Resolves with at most `maxCount` matches of `{line, column, groups, preview}`.
 * `line` and `column` are 1-based editor positions, and `groups[0]` is the
 * matched text. `preview` is `{before, text, after}`, shortened for one row.
 */
export async function findTextMatches(
  lines,
  matcher,
  {maxCount, yieldIfNeeded},
) {
  const matches = [];
  let unyieldedLength = 0;
  for (
    let index = 0;
    index < lines.length && matches.length < maxCount;
    index++
  ) {
    const line = lines[index];
    if (matcher.testLine(line)) {
      for (const match of matcher
        .findMatches(line)
        .slice(0, maxCount - matches.length)) {
        matches.push({
          line: index + 1,
          column: match.from + 1,
          groups: match.groups,
          preview: createPreview(line, match),
        });
      }
    }
    unyieldedLength += line.length + 1;
    if (unyieldedLength > YIELD_INTERVAL_LENGTH) {
      unyieldedLength = 0;
      await yieldIfNeeded();
    }
  }
  return matches;
}
