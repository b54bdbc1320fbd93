import {createShellError} from '../shellErrors';

// Streams carry the strings of utils/losslessText, so binary data passes through unchanged.
const UTF_16_BOM_PATTERN = /^(\udcff\udcfe|\udcfe\udcff)/;
export const BYTE_ORDER_MARK = '\ufeff';

export function countNewlines(text) {
  return text.split('\n').length - 1;
}

export const joinLines = lines =>
  lines.length === 0 ? '' : `${lines.join('\n')}\n`;

export const getContentOffset = line => (line[0] === BYTE_ORDER_MARK ? 1 : 0);

/** Returns `line` without a BOM or CR, so that files with them match and compare like others. */
export const getLineContent = line =>
  line.slice(getContentOffset(line), line.endsWith('\r') ? -1 : line.length);

/** Yields `chunks`, or throws UTF_16_INPUT, since splitting UTF-16 at LF bytes garbles it. */
export async function* rejectUtf16(chunks) {
  let isFirstChunk = true;
  for await (const chunk of chunks) {
    if (isFirstChunk && UTF_16_BOM_PATTERN.test(chunk)) {
      throw createShellError('UTF_16_INPUT');
    }
    isFirstChunk = false;
    yield chunk;
  }
}

/** Yields arrays of the lines in `chunks`, without their "\n". */
export async function* readLineBatches(chunks) {
  let partialLine = '';
  for await (const chunk of rejectUtf16(chunks)) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    yield lines;
  }
  if (partialLine !== '') {
    yield [partialLine];
  }
}
