// Quoting, flags and named classes change the meaning of the characters after them.
const UNSUPPORTED_SYNTAX = /\\Q|\(\?(?!:)|\[:/;

// An escape with its argument, a character class, a repetition count, or one character.
const TOKEN_PATTERN =
  /\\[pPx]\{[^}]*\}|\\[pP].|\\x..|\\\d+|\\.|\[\^?\]?(?:\\.|[^\\\]])*\]|\{[\d,]*|./gs;
const LITERAL_TOKEN = /^(?:[\w "'/:;<=>@#-]|\\[$()*+./?[\\\]^{|}-])$/;
const QUANTIFIER_TOKEN = /^[*+?{]/;

// Each literal costs one uninterruptible pass over a text.
const MAX_LITERAL_COUNT = 8;

/**
 * Returns strings of which every match of the valid RE2 `source` contains one:
 * for each top-level alternative, its longest run of ASCII text outside any
 * group. A string is empty if no such text is certain.
 */
export function findRequiredLiterals(source) {
  if (UNSUPPORTED_SYNTAX.test(source)) {
    return [''];
  }
  const tokens = source.match(TOKEN_PATTERN) ?? [];
  const literals = [''];
  let run = '';
  let depth = 0;
  for (const [index, token] of tokens.entries()) {
    depth += Number(token === '(') - Number(token === ')');
    if (token === '|' && depth === 0) {
      literals.push('');
    }
    const isRequired =
      depth === 0 &&
      LITERAL_TOKEN.test(token) &&
      !QUANTIFIER_TOKEN.test(tokens[index + 1] ?? '');
    run = isRequired ? run + token.at(-1) : '';
    if (run.length > literals.at(-1).length) {
      literals[literals.length - 1] = run;
    }
  }
  return literals.length <= MAX_LITERAL_COUNT ? literals : [''];
}
