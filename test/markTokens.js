import {highlightLines} from 'languages/highlightLines';

const UNMARKED_TOKEN_TYPES = [null, 'punctuation', 'variable'];
const TOKEN_MARK = /‹\w+:(.*?)›/gs;

/** Returns `markedCode` without the marks that markTokens writes. */
export const removeTokenMarks = markedCode =>
  markedCode.replace(TOKEN_MARK, '$1');

/** Resolves with `code` in which each coloured token is written as ‹tokenType:text›. */
export async function markTokens(code, languageId) {
  const markSpan = ({text, tokenType}) =>
    UNMARKED_TOKEN_TYPES.includes(tokenType) ? text : `‹${tokenType}:${text}›`;
  const lines = await highlightLines(code, languageId);
  return lines.map(spans => spans.map(markSpan).join('')).join('\n');
}
