import {inspect} from './format';
import {isObject} from './previewValue';

const WIDE_CHARACTER_PATTERN =
  /[\u1100-\u115F\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFF00-\uFF60\u{1F300}-\u{1FAFF}]/gu;

const getTextWidth = text =>
  [...text.replace(WIDE_CHARACTER_PATTERN, '  ')].length;

function formatCell(value) {
  const isLargeObject =
    isObject(value) && !Array.isArray(value) && Object.keys(value).length > 2;
  return inspect(value, {
    depth: isLargeObject ? -1 : 0,
    maxArrayLength: 3,
    breakLength: Infinity,
  });
}

function drawTable(heading, rows) {
  const widths = heading.map((title, index) =>
    rows.reduce(
      (width, row) => Math.max(width, getTextWidth(row[index])),
      getTextWidth(title),
    ),
  );
  const drawRule = (left, middle, right) =>
    left + widths.map(width => '─'.repeat(width + 2)).join(middle) + right;
  const drawRow = row =>
    `│ ${row.map((text, index) => text + ' '.repeat(widths[index] - getTextWidth(text))).join(' │ ')} │`;
  return [
    drawRule('┌', '┬', '┐'),
    drawRow(heading),
    drawRule('├', '┼', '┤'),
    ...rows.map(drawRow),
    drawRule('└', '┴', '┘'),
  ].join('\n');
}

function formatCollection(collection) {
  const isMap = collection instanceof Map;
  return drawTable(
    ['(iteration index)', ...(isMap ? ['Key'] : []), 'Values'],
    [...collection].map((entry, index) => [
      String(index),
      ...(isMap ? entry : [entry]).map(formatCell),
    ]),
  );
}

/** Returns the text of `console.table(data, columnNames)` for an object `data`. */
export function formatTable(data, columnNames) {
  if (data instanceof Map || data instanceof Set) {
    return formatCollection(data);
  }
  const entries = Object.entries(data);
  const objectRows = entries.map(([, row]) => row).filter(isObject);
  const columns = columnNames ?? [...new Set(objectRows.flatMap(Object.keys))];
  const hasValueColumn = !columnNames && objectRows.length < entries.length;
  return drawTable(
    ['(index)', ...columns.map(String), ...(hasValueColumn ? ['Values'] : [])],
    entries.map(([key, row]) => [
      key,
      ...columns.map(column =>
        isObject(row) && Object.hasOwn(row, column)
          ? formatCell(row[column])
          : '',
      ),
      ...(hasValueColumn ? [isObject(row) ? '' : formatCell(row)] : []),
    ]),
  );
}
