import {createShellError} from '../shellErrors';

const MAX_COMMAND_LINE_LENGTH = 10_000;

const OPERATOR_PATTERN =
  /\d*(?:>>|>&[\d-]?|>\||>|<<<?|<[&>]?)|&&|&>>?|\|[|&]?|;;?|[&()\n]/y;
const EXPANSION_PATTERN = /`|\$(?:\w+|\{\w*\}?|[([@*#$!-])/y;
const BRACES_PATTERN = /\{[^{}]*\}/g;
const BLANK_PATTERN = /[ \t\r\u00a0]/;
const WORD_END_PATTERN = /[ \t\r\u00a0\n|&;<>()]/;

// iOS smart punctuation replaces these characters while the user types.
const PLAIN_PUNCTUATION = {
  '“': '"',
  '”': '"',
  '„': '"',
  '‘': "'",
  '’': "'",
  '—': '--',
};

const toPlain = character => PLAIN_PUNCTUATION[character] ?? character;

class Tokenizer {
  constructor(source, isIncomplete) {
    this.source = source;
    this.isIncomplete = isIncomplete;
    this.index = 0;
  }

  matchPattern(stickyPattern) {
    stickyPattern.lastIndex = this.index;
    return stickyPattern.exec(this.source)?.[0];
  }

  readTokens() {
    const tokens = [];
    while (this.index < this.source.length) {
      const character = this.source[this.index];
      const operator = this.matchPattern(OPERATOR_PATTERN);
      if (BLANK_PATTERN.test(character)) {
        this.index++;
      } else if (this.source.startsWith('\\\n', this.index)) {
        this.index += 2;
      } else if (character === '#') {
        this.index += this.matchPattern(/[^\n]*/y).length;
      } else if (operator) {
        tokens.push({operator});
        this.index += operator.length;
      } else {
        tokens.push(this.readWord());
      }
    }
    return tokens;
  }

  readWord() {
    const from = this.index;
    const parts = [];
    while (
      this.index < this.source.length &&
      !WORD_END_PATTERN.test(this.source[this.index])
    ) {
      const character = toPlain(this.source[this.index]);
      if (character === '"' || character === "'") {
        this.readQuotedText(parts, character);
      } else if (character === '\\') {
        this.readEscape(parts);
      } else if (
        /^\$['"]/.test(this.source.slice(this.index, this.index + 2))
      ) {
        throw createShellError('UNSUPPORTED_SYNTAX', {
          syntax: this.source.slice(this.index, this.index + 2),
        });
      } else if (!this.readExpansion(parts)) {
        appendText(parts, character, false);
        this.index++;
      }
    }
    assertNoBraceExpansion(parts);
    return {parts, from, to: this.index};
  }

  readEscape(parts) {
    const escapedCharacter = this.source[this.index + 1];
    if (escapedCharacter === undefined && !this.isIncomplete) {
      throw createShellError('UNEXPECTED_END', {token: '\\'});
    }
    if (escapedCharacter !== '\n') {
      appendText(parts, escapedCharacter ?? '', true);
    }
    this.index = Math.min(this.index + 2, this.source.length);
  }

  readQuotedText(parts, quote) {
    // Between plain quotes, typographic characters are meant literally.
    const isLiteral =
      this.source[this.index] === quote &&
      this.source.includes(quote, this.index + 1);
    appendText(parts, '', true);
    this.index++;

    while (this.index < this.source.length) {
      const typedCharacter = this.source[this.index];
      const character = isLiteral ? typedCharacter : toPlain(typedCharacter);
      if (character === quote) {
        this.index++;
        return;
      }
      if (quote === '"' && this.matchPattern(/\\["“”\\$`\n]/y)) {
        this.readEscape(parts);
      } else if (quote === "'" || !this.readExpansion(parts)) {
        appendText(parts, character, true);
        this.index++;
      }
    }
    if (!this.isIncomplete) {
      throw createShellError('UNCLOSED_QUOTE', {quote});
    }
  }

  readExpansion(parts) {
    if (this.source.startsWith('$?', this.index)) {
      parts.push({text: '$?', isQuoted: true, isExitCode: true});
      this.index += 2;
      return true;
    }
    const syntax = this.matchPattern(EXPANSION_PATTERN);
    if (syntax) {
      throw createShellError('UNSUPPORTED_SYNTAX', {syntax});
    }
    return false;
  }
}

function appendText(parts, text, isQuoted) {
  const lastPart = parts.at(-1);
  if (lastPart?.isQuoted === isQuoted && !lastPart.isExitCode) {
    lastPart.text += text;
  } else {
    parts.push({text, isQuoted});
  }
}

function assertNoBraceExpansion(parts) {
  const unquotedText = parts
    .map(part => (part.isQuoted ? '…' : part.text))
    .join('');
  const syntax = unquotedText
    .match(BRACES_PATTERN)
    ?.find(braces => /,|\.\./.test(braces));
  if (syntax) {
    throw createShellError('UNSUPPORTED_SYNTAX', {syntax});
  }
}

export const getWordText = word => word.parts.map(part => part.text).join('');

/**
 * Splits `source` into `{operator}` tokens and `{parts, from, to}` words. A part
 * is `{text, isQuoted, isExitCode?}`. With `isIncomplete`, for completion, the
 * last word may end inside a quote or an escape.
 */
export function tokenizeCommandLine(source, {isIncomplete = false} = {}) {
  if (source.length > MAX_COMMAND_LINE_LENGTH) {
    throw createShellError('COMMAND_TOO_LONG', {
      limit: MAX_COMMAND_LINE_LENGTH,
    });
  }
  return new Tokenizer(source, isIncomplete).readTokens();
}
