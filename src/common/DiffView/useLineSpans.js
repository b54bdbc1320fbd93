import {useHighlightedLines} from 'common/CodeText/useHighlightedLines';

const MAX_LINE_LENGTH = 2000;
const MAX_LINE_COUNT_FROM_START = 1500;

/** Returns `line` without its terminator, shortened if it is too long to draw. */
export function getVisibleText(line) {
  return line.length > MAX_LINE_LENGTH
    ? `${line.slice(0, MAX_LINE_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`
    : line.replace(/^\uFEFF|\r?\n$/g, '');
}

/**
 * Returns `getSpans(index)` for the `lines` at `visibleIndexes`. Parsing from
 * the first line gives exact colours; far into a file, only the visible lines
 * are parsed, so the cost does not depend on the file's size.
 */
export function useLineSpans(lines, visibleIndexes, languageId) {
  const indexes = [...new Set(visibleIndexes)].filter(Number.isInteger);
  const lineCount = Math.max(-1, ...indexes) + 1;
  const parsedIndexes =
    lineCount <= MAX_LINE_COUNT_FROM_START
      ? Array.from({length: lineCount}, (_, index) => index)
      : indexes.sort((first, second) => first - second);
  const code = parsedIndexes
    .map(index => getVisibleText(lines[index]))
    .join('\n');
  const highlightedLines = useHighlightedLines(code, languageId);
  const spansByIndex = new Map(
    parsedIndexes.map((index, position) => [index, highlightedLines[position]]),
  );
  return index => spansByIndex.get(index);
}
