import {Buffer} from 'buffer';

// A byte that is not valid UTF-8 becomes the lone surrogate U+DC00 + byte, as in
// Python's "surrogateescape", so that any bytes survive decoding and encoding.
const ESCAPE_OFFSET = 0xdc00;
const ESCAPED_BYTE_PATTERN = /[\udc80-\udcff]/;
// A transpiled u flag mishandles lone surrogates, so pairs are matched explicitly.
const WIDE_CHARACTER_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\x80-\uffff]/g;

// Over Latin-1 text: one well-formed multi-byte sequence, or one stray byte.
const NON_ASCII_PATTERN =
  /[\xc2-\xdf][\x80-\xbf]|(?:\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f])[\x80-\xbf]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf]{2}|[\x80-\xff]/g;

/** Returns the escaped form of one byte of 0x80 or more. */
export const escapeByte = byte => String.fromCharCode(ESCAPE_OFFSET + byte);

export function decodeLosslessText(buffer) {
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

export function encodeLosslessText(text) {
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
