import {clamp} from 'utils/clamp';

const MAX_QUERY_LENGTH = 200;

/** Returns the 1-based `{line, column}` of `offset` in a CodeMirror Text. */
export function getTextPosition(text, offset) {
  const line = text.lineAt(Math.min(offset, text.length));
  return {line: line.number, column: Math.min(offset, line.to) - line.from + 1};
}

/** Returns the offset nearest to the 1-based `line` and `column` in a CodeMirror Text. */
export function getTextOffset(text, {line, column = 1}) {
  const {from, to} = text.line(clamp(line, 1, text.lines));
  return clamp(from + column - 1, from, to);
}

/** Returns the selection with both ends within a text of `length`. */
export const clampSelection = ({anchor, head}, length) => ({
  anchor: Math.min(anchor, length),
  head: Math.min(head, length),
});

/** Returns the ordered `{from, to}` of a TextDocument's selection. */
export const getSelectedRange = ({selection: {anchor, head}}) => ({
  from: Math.min(anchor, head),
  to: Math.max(anchor, head),
});

/** Returns the selected text as a search query, or "" if it is long or spans lines. */
export function getSelectionQuery(textDocument) {
  const {text} = textDocument;
  const {from, to} = getSelectedRange(textDocument);
  return to - from <= MAX_QUERY_LENGTH && to <= text.lineAt(from).to
    ? text.sliceString(from, to)
    : '';
}
