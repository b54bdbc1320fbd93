import {Buffer} from 'buffer';
import {createShellError} from '../shellErrors';

// Streams carry strings. A byte that is not valid UTF-8 travels as the lone
// surrogate U+DC00 + byte, as in Python's "surrogateescape", so that binary
// data passes through unchanged.
const ESCAPE_OFFSET = 0xdc00;
const ESCAPED_BYTE_PATTERN = /[\udc80-\udcff]/;
// A transpiled u flag mishandles lone surrogates, so pairs are matched explicitly.
const WIDE_CHARACTER_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\x80-\uffff]/g;

// Over Latin-1 text: one well-formed multi-byte sequence, or one stray byte.
const NON_ASCII_PATTERN =
  /[\xc2-\xdf][\x80-\xbf]|(?:\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f])[\x80-\xbf]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf]{2}|[\x80-\xff]/g;

const UTF_16_BOM_PATTERN = /^(\udcff\udcfe|\udcfe\udcff)/;
export const BYTE_ORDER_MARK = '\ufeff';

/** Returns the escaped form of one byte of 0x80 or more. */
export const escapeByte = byte => String.fromCharCode(ESCAPE_OFFSET + byte);

export function decodeStreamText(buffer) {
  const text = buffer.toString('utf8');
  if (!text.includes('\ufffd')) {
    return text;
  }
  return buffer
    .toString('latin1')
    .replace(NON_ASCII_PATTERN, sequence =>
      sequence.length === 1
        ? escapeByte(sequence.charCodeAt(0))
        : Buffer.from(sequence, 'latin1').toString('utf8'),
    );
}

export function encodeStreamText(text) {
  if (!ESCAPED_BYTE_PATTERN.test(text)) {
    return Buffer.from(text, 'utf8');
  }
  const latin1Text = text.replace(WIDE_CHARACTER_PATTERN, character =>
    character.length === 1 && ESCAPED_BYTE_PATTERN.test(character)
      ? String.fromCharCode(character.charCodeAt(0) - ESCAPE_OFFSET)
      : Buffer.from(character, 'utf8').toString('latin1'),
  );
  return Buffer.from(latin1Text, 'latin1');
}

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
