// Quoting, flags and named classes change the meaning of the characters after them.
const UNSUPPORTED_SYNTAX = /\\Q|\(\?(?!:)|\[:/;

// An escape with its argument, a character class, a repetition count, or one character.
const TOKEN_PATTERN =
  /\\[pPx]\{[^}]*\}|\\[pP].|\\x..|\\\d+|\\.|\[\^?\]?(?:\\.|[^\\\]])*\]|\{[\d,]*|./gs;
const LITERAL_TOKEN = /^(?:[\w "'/:;<=>@#-]|\\[$()*+./?[\\\]^{|}-])$/;
const QUANTIFIER_TOKEN = /^[*+?{]/;

/**
 * Returns the longest run of ASCII text, outside any group, that every match of
 * the valid RE2 `source` contains. It is empty if no such text is certain.
 */
export function findRequiredLiteral(source) {
  if (UNSUPPORTED_SYNTAX.test(source)) {
    return '';
  }
  const tokens = source.match(TOKEN_PATTERN) ?? [];
  let longestLiteral = '';
  let literal = '';
  let depth = 0;
  for (const [index, token] of tokens.entries()) {
    if (token === '|' && depth === 0) {
      return '';
    }
    depth += Number(token === '(') - Number(token === ')');
    const isRequired =
      depth === 0 &&
      LITERAL_TOKEN.test(token) &&
      !QUANTIFIER_TOKEN.test(tokens[index + 1] ?? '');
    literal = isRequired ? literal + token.at(-1) : '';
    if (literal.length > longestLiteral.length) {
      longestLiteral = literal;
    }
  }
  return longestLiteral;
}
