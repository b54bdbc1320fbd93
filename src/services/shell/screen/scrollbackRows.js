export const MAX_SCROLLBACK_ROWS = 5000;

/** A longer line continues in further rows, since native text layout is slow on long strings. */
export const MAX_ROW_LENGTH = 1000;

export const getRowText = row => row.spans.map(span => span.text).join('');

/** Returns the text of `rows`, with each long line joined again. */
export function joinRows(rows) {
  return rows
    .map(
      (row, index) =>
        (index === 0 || row.isContinuation ? '' : '\n') + getRowText(row),
    )
    .join('');
}

/** Returns the whole line of which `row` is a part. */
export function getLineText(rows, row) {
  return joinRows(rows.filter(({lineId}) => lineId === row.lineId));
}

/** Returns what the command that `row` belongs to has printed. */
export function getCommandOutput(rows, row) {
  return joinRows(
    rows.filter(
      ({commandId, kind}) => commandId === row.commandId && kind !== 'command',
    ),
  );
}
