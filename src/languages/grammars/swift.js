import {getBlockIndent} from './getBlockIndent';
import {
  ACCESSOR_KEYWORDS,
  CONSTANTS,
  MEMBER_KEYWORDS,
  MODIFIER_KEYWORDS,
  RESERVED_KEYWORDS,
} from './swiftKeywords';

// A stream mode for Swift. A comment, string or interpolation opens a frame
// `{readToken, ...}` on `state.frames`. Frames are immutable, because copies of
// the state share them.

const IDENTIFIER = /^[a-z_$\u00A1-\uFFFF][\w$\u00A1-\uFFFF]*/i;
const NUMBER =
  /^(?:0x[\da-f_]+(?:(?:\.[\da-f_]+)?p[-+]?\d+)?|0[bo][\d_]+|\d[\d_]*(?:\.\d[\d_]*)?(?:e[-+]?\d+)?)/i;
const BARE_REGEX = /^\/(?![\s)])(?:[^/\\]|\\.)+\//;
const OPERAND_PREFIX = /^(?:|[=(,:[{?&|!]|return|case|try|in)$/;
const FUNCTION = 'variableName.function';

function readBlockComment(stream, state) {
  if (stream.match('*/')) {
    state.frames.pop();
  } else if (stream.match('/*')) {
    state.frames.push({readToken: readBlockComment});
  } else {
    stream.next();
    stream.match(/^[^*/]+/);
  }
  return 'comment';
}

function readString(stream, state, {quote, hashes}) {
  if (stream.match(quote + hashes)) {
    state.frames.pop();
    return 'string';
  }
  if (!stream.match(`\\${hashes}`)) {
    stream.next();
    stream.match(/^[^"\\]+/);
    return 'string';
  }
  if (stream.eat('(')) {
    state.frames.push({readToken: readInterpolation, depth: 0});
    return 'brace.special';
  }
  stream.match(/^(?:u\{[\da-f]*\}|.)/i);
  return 'escape';
}

function readInterpolation(stream, state, frame) {
  if (frame.depth === 0 && stream.eat(')')) {
    state.frames.pop();
    return 'brace.special';
  }
  const depthChange = {'(': 1, ')': -1}[stream.peek()];
  if (depthChange) {
    state.frames.pop();
    state.frames.push({...frame, depth: frame.depth + depthChange});
  }
  return readCode(stream, state);
}

function readExtendedRegex(stream, state, {hashes}) {
  if (stream.match(`/${hashes}`)) {
    state.frames.pop();
  } else {
    stream.match(/^(?:\\.?|.[^/\\]*)/s);
  }
  return 'regexp';
}

function classifyIdentifier(stream, {previousText}) {
  const word = stream.current();
  const isFollowedBy = pattern => stream.match(pattern, false);
  const isMember = previousText === '.';
  // An argument label can be any word, as in `move(in range: Range)`.
  const isLabel =
    (previousText === '' && isFollowedBy(/^:/)) ||
    (/^[(,]$/.test(previousText) && isFollowedBy(/^(?: \w+)?:/));

  if (isMember && MEMBER_KEYWORDS.has(word)) {
    return 'keyword';
  }
  if (!isMember && CONSTANTS.has(word)) {
    return 'atom';
  }
  if (previousText === 'func' || previousText === 'macro') {
    return FUNCTION;
  }
  const isKeyword =
    RESERVED_KEYWORDS.has(word) ||
    (MODIFIER_KEYWORDS.has(word) &&
      isFollowedBy(
        /^(?:\((?:set|unsafe)\)|\s+(?!in\b|as\b|is\b|else\b)[\w(@])/,
      )) ||
    (ACCESSOR_KEYWORDS.has(word) &&
      isFollowedBy(/^(?:\(\w+\))?\s*(?:[{}]|set\b|async\b|throws\b)/));
  if (isKeyword && !isMember && (!isLabel || word === 'default')) {
    return 'keyword';
  }
  if (/^_*[A-Z]/.test(word)) {
    return 'typeName';
  }
  if (isFollowedBy(/^\(/)) {
    return FUNCTION;
  }
  return isMember || isLabel ? 'propertyName' : 'variableName';
}

function readLiteral(stream, state) {
  const opener = stream.match(/^(#*)("""|"|\/)/, false);
  if (opener && opener[0] !== '/') {
    const [text, hashes, quote] = opener;
    stream.match(text);
    const isRegex = quote === '/';
    state.frames.push({
      readToken: isRegex ? readExtendedRegex : readString,
      quote,
      hashes,
    });
    return isRegex ? 'regexp' : 'string';
  }
  if (OPERAND_PREFIX.test(state.previousText) && stream.match(BARE_REGEX)) {
    return 'regexp';
  }
  return stream.match(NUMBER) ? 'number' : null;
}

function readSignificantToken(stream, state) {
  const literalToken = readLiteral(stream, state);
  if (literalToken) {
    return literalToken;
  }
  if (stream.match(IDENTIFIER)) {
    return classifyIdentifier(stream, state);
  }
  if (stream.match(/^`[^`]+`/)) {
    return 'variableName';
  }
  if (stream.match(/^@\w+|^#(?:if|elseif|else|endif)\b/)) {
    return 'keyword';
  }
  if (stream.match(/^#\w+/)) {
    return 'macroName';
  }
  if (stream.eat(/[{[(]/)) {
    state.blockIndents.push(stream.indentation());
  } else if (stream.eat(/[}\])]/)) {
    state.blockIndents.pop();
  } else if (!stream.match(/^(?:\.\.[.<]|#+)/)) {
    stream.next();
  }
  return 'punctuation';
}

function readCode(stream, state) {
  if (stream.eatSpace()) {
    return null;
  }
  if (stream.match(/^(?:\/\/|#!).*/)) {
    return 'comment';
  }
  if (stream.match('/*')) {
    state.frames.push({readToken: readBlockComment});
    return 'comment';
  }
  const token = readSignificantToken(stream, state);
  state.previousText = stream.current();
  return token;
}

function startLine(state) {
  state.previousText = '';
  // An unterminated single-line string ends with its line.
  const stringIndex = state.frames.findIndex(({quote}) => quote === '"');
  if (stringIndex >= 0) {
    state.frames.length = stringIndex;
  }
}

export const swiftMode = {
  name: 'swift',
  startState: () => ({
    frames: [{readToken: readCode}],
    previousText: '',
    blockIndents: [],
  }),
  token(stream, state) {
    if (stream.sol()) {
      startLine(state);
    }
    const frame = state.frames.at(-1);
    return frame.readToken(stream, state, frame);
  },
  indent: (state, textAfter, {unit}) =>
    state.frames.length > 1
      ? null
      : getBlockIndent(state.blockIndents, /^[}\])]/.test(textAfter), unit),
  languageData: {
    commentTokens: {line: '//', block: {open: '/*', close: '*/'}},
    closeBrackets: {brackets: ['(', '[', '{', '"', '`']},
    indentOnInput: /^\s*[}\])]$/,
    autocomplete: [...RESERVED_KEYWORDS, ...MODIFIER_KEYWORDS, ...CONSTANTS],
  },
};
