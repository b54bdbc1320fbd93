import {Buffer} from 'buffer';
import {isBinary} from 'services/files/isBinary';

const CR = 0x0d;

const replaceBytes = (bytes, pattern, replacement) =>
  Buffer.from(bytes.toString('latin1').replace(pattern, replacement), 'latin1');

export const hasCarriageReturn = bytes =>
  Uint8Array.prototype.includes.call(bytes, CR);

/**
 * Returns null if git leaves a file's line endings alone, else
 * `{isAutomatic, usesCrlf}`. `autocrlf` is the value of core.autocrlf.
 */
export function getLineEndingPolicy({text, eol}, autocrlf) {
  const convertsByDefault = ['true', 'input'].includes(autocrlf);
  if (text === false || !(text || eol || convertsByDefault)) {
    return null;
  }
  return {
    isAutomatic: text === 'auto' || !(text || eol),
    usesCrlf: eol ? eol === 'crlf' : autocrlf === 'true',
  };
}

export function convertToLf(bytes, policy) {
  if (!policy || !hasCarriageReturn(bytes)) {
    return bytes;
  }
  // Automatic detection also takes a lone CR as a sign of binary content.
  const isExempt =
    policy.isAutomatic &&
    (isBinary(bytes) || /\r(?!\n)/.test(bytes.toString('latin1')));
  return isExempt ? bytes : replaceBytes(bytes, /\r\n/g, '\n');
}

export function convertToWorkingTree(bytes, policy) {
  const isExempt =
    !policy?.usesCrlf ||
    (policy.isAutomatic && (isBinary(bytes) || hasCarriageReturn(bytes)));
  return isExempt ? bytes : replaceBytes(bytes, /\r?\n/g, '\r\n');
}
