import {getBlockIndent} from './getBlockIndent';
import {
  openArithmeticFrame,
  openCommandFrame,
  readHeredoc,
  readQuoteOrExpansion,
  VARIABLE,
} from './shellExpansions';

// A stream mode for sh, bash and zsh. A shell word means what its position
// makes it, so `state.expected` holds the role of the next word.

const COMMAND = 'variableName.function';

const ROLE_AFTER_KEYWORD = new Map([
  ...[
    'if',
    'then',
    'elif',
    'else',
    'while',
    'until',
    'do',
    'time',
    'coproc',
  ].map(keyword => [keyword, 'command']),
  ...['fi', 'done', 'esac', 'return', 'break', 'continue'].map(keyword => [
    keyword,
    'argument',
  ]),
  ...['local', 'export', 'declare', 'readonly', 'typeset'].map(keyword => [
    keyword,
    'declaration',
  ]),
  ['for', 'loopVariable'],
  ['select', 'loopVariable'],
  ['case', 'caseSubject'],
  ['function', 'functionName'],
]);

// Unlike `[` and `test`, `[[` is syntax, and changes what "(" and "&&" mean.
const ROLE_AFTER_COMMAND = new Map([
  ['[[', 'test'],
  ['[', 'testArgument'],
  ['test', 'testArgument'],
]);

const BLOCK_OPENERS = new Set(['if', 'do', 'case', '{']);
const BLOCK_CLOSERS = new Set(['fi', 'done', 'esac', '}']);
const CLOSING_LINE = /^(?:(?:fi|done|esac|else|elif|then)\b|\})/;

// The roles that continue after a line break.
const MULTILINE_ROLES = new Set(['pattern', 'caseIn', 'loopIn', 'test']);

const ROOT_FRAME = {closer: null, lineStartRole: 'command'};
const LITERAL_TEXT = /^[^\s;&|()<>"'`$\\]+/;
const ASSIGNMENT_TARGET = /^[a-z_]\w*(?=(?:\[[^\]]*\])?\+?=)/i;
const HEREDOC_START = /^<<(-?)\s*((?:'[^']*'|"[^"]*"|[^\s;&|()<>'"])+)/;

function trackBlock(stream, state, word) {
  if (BLOCK_OPENERS.has(word)) {
    state.blockIndents.push(stream.indentation());
  } else if (BLOCK_CLOSERS.has(word)) {
    state.blockIndents.pop();
  }
}

function classifyCommand(stream, state, word) {
  trackBlock(stream, state, word);
  if (ROLE_AFTER_KEYWORD.has(word)) {
    state.expected = ROLE_AFTER_KEYWORD.get(word);
    return 'keyword';
  }
  if (word === '{' || word === '!') {
    return 'punctuation';
  }
  state.expected = ROLE_AFTER_COMMAND.get(word) ?? 'argument';
  return /^(?:\[\[?|\})$/.test(word) ? 'punctuation' : COMMAND;
}

function classifyArgument(word) {
  if (/^\d+$/.test(word)) {
    return 'number';
  }
  if (/^--?\w/.test(word)) {
    return 'attributeName';
  }
  return /^(?:\]|[!=]=?|=~)$/.test(word) ? 'punctuation' : null;
}

const classifyTestArgument = word =>
  /^-[a-z]{1,2}$/i.test(word) ? 'keyword' : classifyArgument(word);

/** Returns the token for the literal start of a word, and sets the role of the next word. */
function classifyWord(stream, state, word) {
  switch (state.expected) {
    case 'command':
      return classifyCommand(stream, state, word);
    case 'declaration':
      return classifyArgument(word) ?? VARIABLE;
    case 'functionName':
      state.expected = 'command';
      return COMMAND;
    case 'loopVariable':
      state.expected = 'loopIn';
      return VARIABLE;
    case 'loopIn':
      state.expected = 'argument';
      return word === 'in' ? 'keyword' : classifyCommand(stream, state, word);
    case 'caseSubject':
      state.expected = 'caseIn';
      return null;
    case 'caseIn':
      state.expected = 'pattern';
      return 'keyword';
    case 'pattern':
      return word === 'esac' ? classifyCommand(stream, state, word) : 'regexp';
    case 'test':
      if (word === ']]') {
        state.expected = 'argument';
        return 'punctuation';
      }
      return classifyTestArgument(word);
    case 'testArgument':
      return classifyTestArgument(word);
    default:
      return classifyArgument(word);
  }
}

function readWordPart(stream, state) {
  const isWordStart = !state.isInWord;
  state.isInWord = true;
  const canAssign =
    state.expected === 'command' || state.expected === 'declaration';
  if (isWordStart && canAssign && stream.match(ASSIGNMENT_TARGET)) {
    return VARIABLE;
  }
  if (!isWordStart && canAssign && stream.match(/^\+?=(?!\()/)) {
    return 'operator';
  }

  const text = stream.match(LITERAL_TEXT)?.[0] ?? '';
  const continuationToken = state.expected === 'pattern' ? 'regexp' : null;
  const token = isWordStart
    ? classifyWord(stream, state, text)
    : continuationToken;
  if (text !== '') {
    return token;
  }
  const expansionToken = readQuoteOrExpansion(stream, state);
  if (!expansionToken) {
    stream.next();
  }
  return expansionToken;
}

function readRedirection(stream, state) {
  if (stream.match(/^[<>]\(/)) {
    openCommandFrame(state);
    return true;
  }
  return stream.match(/^(?:<<<|\d*[<>]&[\d-]?|&>>?|\d*(?:>[>|]?|<>?))/);
}

function readParenthesis(stream, state) {
  if (stream.match('((')) {
    openArithmeticFrame(state, '))');
  } else if (stream.match(/^\(\s*\)/)) {
    state.expected = 'command';
  } else if (stream.eat('(')) {
    // Inside a word it opens an array, as in `a=(…)`, or a pattern group.
    openCommandFrame(state, {
      expected: state.isInWord ? 'argument' : 'command',
    });
  } else {
    return stream.eat(')');
  }
  return true;
}

/** Reads a control or redirection operator, and returns whether there was one. */
function readOperator(stream, state) {
  if (state.expected === 'test') {
    return stream.match(/^[&|()<>]+/);
  }
  if (state.expected === 'pattern') {
    if (stream.eat(')')) {
      state.expected = 'command';
      return true;
    }
    if (stream.eat('|') || (!state.isInWord && stream.eat('('))) {
      return true;
    }
  }
  if (readRedirection(stream, state) || readParenthesis(stream, state)) {
    return true;
  }
  const separator = stream.match(/^(?:;;&?|;&|[;&|]+)/)?.[0];
  if (separator) {
    state.expected = /^;[;&]/.test(separator) ? 'pattern' : 'command';
  }
  return Boolean(separator);
}

function readCommandList(stream, state, frame) {
  if (stream.eatSpace()) {
    state.isInWord = false;
    return null;
  }
  if (!state.isInWord && stream.match(/^#.*/)) {
    return 'comment';
  }
  if (stream.match(/^\\\r?$/)) {
    state.isLineContinued = true;
    return 'escape';
  }
  const isInPattern = state.expected === 'pattern' || state.expected === 'test';
  if (frame.closer && !isInPattern && stream.eat(frame.closer)) {
    state.frames.pop();
    state.expected = frame.outerRole;
    state.isInWord = true;
    return frame.closerToken;
  }
  const heredoc = stream.match(HEREDOC_START);
  if (heredoc) {
    const delimiter = heredoc[2].replace(/["'\\]/g, '');
    // The frame pushed last is read first.
    state.pendingHeredocs.unshift({
      readToken: readHeredoc,
      delimiter,
      isIndented: heredoc[1] === '-',
      isQuoted: delimiter !== heredoc[2],
    });
    return 'labelName';
  }
  if (readOperator(stream, state)) {
    state.isInWord = false;
    return 'operator';
  }
  return readWordPart(stream, state);
}

function startLine(state) {
  const frame = state.frames.at(-1);
  if (frame.readToken) {
    return;
  }
  state.isInWord = false;
  if (state.isLineContinued) {
    state.isLineContinued = false;
    return;
  }
  if (!MULTILINE_ROLES.has(state.expected)) {
    state.expected = frame.lineStartRole;
  }
  state.frames.push(...state.pendingHeredocs.splice(0));
}

export const shellMode = {
  name: 'shell',
  startState: () => ({
    frames: [ROOT_FRAME],
    expected: 'command',
    isInWord: false,
    isLineContinued: false,
    pendingHeredocs: [],
    blockIndents: [],
  }),
  blankLine: startLine,
  token(stream, state) {
    if (stream.sol()) {
      startLine(state);
    }
    const frame = state.frames.at(-1);
    return (frame.readToken ?? readCommandList)(stream, state, frame);
  },
  indent: (state, textAfter, {unit}) =>
    state.frames.length > 1
      ? null
      : getBlockIndent(state.blockIndents, CLOSING_LINE.test(textAfter), unit),
  languageData: {
    commentTokens: {line: '#'},
    closeBrackets: {brackets: ['(', '[', '{', "'", '"', '`']},
    indentOnInput: /^\s*(?:fi|done|esac|else|elif|\})$/,
    autocomplete: [...ROLE_AFTER_KEYWORD.keys()],
  },
};
