// Quotes, expansions and here-documents. Each opens a frame `{readToken, ...}`
// on `state.frames`, which reads the text up to its closing delimiter. Frames
// are immutable, because copies of the state share them.

export const VARIABLE = 'variableName.special';
const EXPANSION_DELIMITER = 'brace.special';

/** Opens a nested command list, in which the first word has the role `expected`. */
export function openCommandFrame(
  state,
  {closer = ')', closerToken = 'operator', expected = 'command'} = {},
) {
  state.frames.push({
    closer,
    closerToken,
    lineStartRole: expected,
    outerRole: state.expected,
  });
  state.expected = expected;
  state.isInWord = false;
}

export function openArithmeticFrame(state, closer, closerToken = 'operator') {
  state.frames.push({readToken: readArithmetic, closer, closerToken});
}

function closeFrame(state, token) {
  state.frames.pop();
  state.isInWord = true;
  return token;
}

/** Reads the start of `$name`, `${…}`, `$(…)`, `$((…))` or a backtick substitution. */
function readExpansion(stream, state) {
  if (stream.match('$((')) {
    openArithmeticFrame(state, '))', EXPANSION_DELIMITER);
  } else if (stream.match('$(')) {
    openCommandFrame(state, {closerToken: EXPANSION_DELIMITER});
  } else if (stream.eat('`')) {
    openCommandFrame(state, {closer: '`', closerToken: EXPANSION_DELIMITER});
  } else if (stream.match(/^\$\{[#!]?(?:\w+|[@*?$-])?/)) {
    state.frames.push({readToken: readParameter});
    return VARIABLE;
  } else {
    return stream.match(/^\$(?:[a-z_]\w*|[\d@*#?$!-])/i) ? VARIABLE : null;
  }
  return EXPANSION_DELIMITER;
}

/** Reads an escape, an opening quote or an expansion; returns null at anything else. */
export function readQuoteOrExpansion(stream, state) {
  if (stream.match(/^\\./)) {
    return 'escape';
  }
  const quote = stream.match(/^\$?["']/)?.[0];
  if (!quote) {
    return readExpansion(stream, state);
  }
  state.frames.push({readToken: QUOTE_READERS[quote]});
  return 'string';
}

function readSingleQuoted(stream, state) {
  if (stream.eat("'")) {
    return closeFrame(state, 'string');
  }
  stream.match(/^[^']+/);
  return 'string';
}

function readAnsiQuoted(stream, state) {
  if (stream.match(/^\\.?/)) {
    return 'escape';
  }
  return stream.match(/^[^'\\]+/) ? 'string' : readSingleQuoted(stream, state);
}

function readExpandingText(stream, state) {
  if (stream.match(/^\\(?:[$`"\\]|$)/)) {
    return 'escape';
  }
  const token = readExpansion(stream, state);
  if (token) {
    return token;
  }
  stream.next();
  stream.match(/^[^$`"\\]+/);
  return 'string';
}

function readDoubleQuoted(stream, state) {
  return stream.eat('"')
    ? closeFrame(state, 'string')
    : readExpandingText(stream, state);
}

const QUOTE_READERS = {
  "'": readSingleQuoted,
  "$'": readAnsiQuoted,
  '"': readDoubleQuoted,
  '$"': readDoubleQuoted,
};

function readParameter(stream, state) {
  if (stream.eat('}')) {
    return closeFrame(state, VARIABLE);
  }
  // In "${a:-it's}" the apostrophe is text.
  if (stream.match(/^[:#%/^,=?+[\]@*-]+|^'(?![^']*')/)) {
    return 'operator';
  }
  const token = readQuoteOrExpansion(stream, state);
  if (token) {
    return token;
  }
  stream.next();
  stream.eatWhile(/\w/);
  return VARIABLE;
}

function readArithmetic(stream, state, {closer, closerToken}) {
  if (stream.match(closer)) {
    return closeFrame(state, closerToken);
  }
  if (stream.eat('(')) {
    openArithmeticFrame(state, ')');
    return 'operator';
  }
  // `((a); b)` is two subshells, which only its end shows.
  if (stream.eat(')')) {
    state.frames.pop();
    openCommandFrame(state, {closerToken});
    return 'operator';
  }
  if (stream.match(/^\d[\w#]*/)) {
    return 'number';
  }
  if (stream.match(/^\w+/)) {
    return VARIABLE;
  }
  const token = readQuoteOrExpansion(stream, state);
  if (token) {
    return token;
  }
  stream.next();
  return 'operator';
}

export function readHeredoc(stream, state, {delimiter, isIndented, isQuoted}) {
  if (stream.sol()) {
    const line = isIndented ? stream.string.trim() : stream.string.trimEnd();
    if (line === delimiter) {
      stream.skipToEnd();
      return closeFrame(state, 'labelName');
    }
  }
  if (isQuoted) {
    stream.skipToEnd();
    return 'string';
  }
  return readExpandingText(stream, state);
}
