import {Buffer} from 'buffer';
import {AppError} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';

export const UTF_8 = 'utf-8';

/** The encodings that a file can be reopened with; `id` is iconv-lite's name. */
export const ENCODINGS = [
  {id: UTF_8, name: 'UTF-8'},
  {id: 'utf-16le', name: 'UTF-16 LE'},
  {id: 'utf-16be', name: 'UTF-16 BE'},
  {id: 'windows-1252', name: 'Windows-1252'},
  {id: 'iso-8859-1', name: 'ISO 8859-1'},
  {id: 'iso-8859-15', name: 'ISO 8859-15'},
  {id: 'macintosh', name: 'Mac Roman'},
  {id: 'windows-1250', name: 'Windows-1250'},
  {id: 'iso-8859-2', name: 'ISO 8859-2'},
  {id: 'windows-1251', name: 'Windows-1251'},
  {id: 'koi8-r', name: 'KOI8-R'},
  {id: 'windows-1253', name: 'Windows-1253'},
  {id: 'windows-1254', name: 'Windows-1254'},
  {id: 'windows-1255', name: 'Windows-1255'},
  {id: 'windows-1256', name: 'Windows-1256'},
  {id: 'windows-874', name: 'Windows-874'},
  {id: 'shift_jis', name: 'Shift JIS'},
  {id: 'euc-jp', name: 'EUC-JP'},
  {id: 'gbk', name: 'GBK'},
  {id: 'gb18030', name: 'GB 18030'},
  {id: 'big5', name: 'Big5'},
  {id: 'euc-kr', name: 'EUC-KR'},
];

const DECODE_CHUNK_BYTES = 64 * 1024;

export function getEncodingName(encoding) {
  return ENCODINGS.find(({id}) => id === encoding).name;
}

const loadIconv = async () => (await import('iconv-lite')).default;

async function decodeInChunks(bytes, decoder) {
  const yieldIfNeeded = createTimeSlicer();
  const parts = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    parts.push(
      decoder.write(bytes.subarray(offset, offset + DECODE_CHUNK_BYTES)),
    );
    await yieldIfNeeded();
  }
  return [...parts, decoder.end() ?? ''].join('');
}

function createUtf8Decoder({fatal}) {
  const decoder = new TextDecoder(UTF_8, {fatal, ignoreBOM: true});
  return {
    write: chunk => decoder.decode(chunk, {stream: true}),
    end: () => decoder.decode(),
  };
}

async function decodeUtf8(bytes) {
  try {
    return {
      text: await decodeInChunks(bytes, createUtf8Decoder({fatal: true})),
      isValid: true,
    };
  } catch (error) {
    if (error.name !== 'TypeError') {
      throw error;
    }
    return {
      text: await decodeInChunks(bytes, createUtf8Decoder({fatal: false})),
      isValid: false,
    };
  }
}

/**
 * Resolves with `{text, isValid}`. `text` keeps a BOM (as U+FEFF) and all line
 * endings. `isValid` is true only if `encodeText` gives the same bytes back.
 */
export async function decodeText(bytes, encoding = UTF_8) {
  if (encoding === UTF_8) {
    return decodeUtf8(bytes);
  }
  const iconv = await loadIconv();
  const decoder = iconv.getDecoder(encoding, {stripBOM: false});
  const text = await decodeInChunks(bytes, {
    write: chunk => decoder.write(Buffer.from(chunk)),
    end: () => decoder.end(),
  });
  return {
    text,
    isValid: iconv.encode(text, encoding).equals(Buffer.from(bytes)),
  };
}

/** Resolves with the bytes of `text`, or throws UNENCODABLE_CHARACTER. */
export async function encodeText(text, encoding = UTF_8) {
  if (encoding === UTF_8) {
    return new TextEncoder().encode(text);
  }
  const iconv = await loadIconv();
  const getRoundTrip = value =>
    iconv.decode(iconv.encode(value, encoding), encoding, {stripBOM: false});
  // iconv-lite writes "?" for a character that the encoding lacks.
  if (getRoundTrip(text) !== text) {
    const character = [...new Set(text)].find(
      value => getRoundTrip(value) !== value,
    );
    throw new AppError(
      'UNENCODABLE_CHARACTER',
      `${encoding} cannot encode ${character}`,
      {
        character,
        encoding: getEncodingName(encoding),
      },
    );
  }
  return iconv.encode(text, encoding);
}
