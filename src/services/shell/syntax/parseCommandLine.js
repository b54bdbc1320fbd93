import {createShellError} from '../shellErrors';
import {getWordText, tokenizeCommandLine} from './tokenizeCommandLine';

export const CONTROL_OPERATORS = ['|', '&&', '||', ';', '\n'];

const REDIRECTS = {
  '<': {streamNames: ['stdin']},
  '>': {streamNames: ['stdout']},
  '1>': {streamNames: ['stdout']},
  '2>': {streamNames: ['stderr']},
  '&>': {streamNames: ['stdout', 'stderr']},
  '>>': {streamNames: ['stdout'], isAppend: true},
  '1>>': {streamNames: ['stdout'], isAppend: true},
  '2>>': {streamNames: ['stderr'], isAppend: true},
  '2>&1': {streamNames: ['stderr'], sourceStreamName: 'stdout'},
  '>&2': {streamNames: ['stdout'], sourceStreamName: 'stderr'},
  '1>&2': {streamNames: ['stdout'], sourceStreamName: 'stderr'},
};

// Reserved words and variable assignments.
const UNSUPPORTED_COMMAND_PATTERN =
  /^(?:(?:if|then|elif|else|fi|for|while|until|do|done|case|esac|function|[{}]|\[\[)$|!|[A-Za-z_]\w*=)/;

function assertSupportedCommand([firstWord]) {
  const firstPart = firstWord?.parts[0];
  if (
    firstPart?.isQuoted === false &&
    UNSUPPORTED_COMMAND_PATTERN.test(firstPart.text)
  ) {
    throw createShellError('UNSUPPORTED_SYNTAX', {
      syntax: getWordText(firstWord),
    });
  }
}

class Parser {
  constructor(tokens) {
    this.tokens = tokens;
    this.index = 0;
  }

  get operator() {
    return this.tokens[this.index]?.operator;
  }

  get isAtEnd() {
    return this.index === this.tokens.length;
  }

  createUnexpectedError() {
    return this.isAtEnd || this.operator === '\n'
      ? createShellError('UNEXPECTED_END', {
          token: this.tokens[this.index - 1].operator,
        })
      : createShellError('UNEXPECTED_TOKEN', {token: this.operator});
  }

  skipNewlines() {
    while (this.operator === '\n') {
      this.index++;
    }
  }

  parseList() {
    const pipelines = [];
    let condition = null;
    this.skipNewlines();
    while (!this.isAtEnd || condition) {
      pipelines.push({condition, commands: this.parsePipeline()});
      condition = ['&&', '||'].includes(this.operator) ? this.operator : null;
      if (!this.isAtEnd) {
        this.index++;
      }
      this.skipNewlines();
    }
    return pipelines;
  }

  parsePipeline() {
    const commands = [this.parseCommand()];
    while (this.operator === '|') {
      this.index++;
      this.skipNewlines();
      commands.push(this.parseCommand());
    }
    return commands;
  }

  parseCommand() {
    const words = [];
    const redirects = [];
    while (!this.isAtEnd && !CONTROL_OPERATORS.includes(this.operator)) {
      if (this.operator) {
        redirects.push(this.parseRedirect());
      } else {
        words.push(this.tokens[this.index++]);
      }
    }
    if (words.length === 0 && redirects.length === 0) {
      throw this.createUnexpectedError();
    }
    assertSupportedCommand(words);
    return {words, redirects};
  }

  parseRedirect() {
    const redirect = REDIRECTS[this.operator];
    if (!redirect) {
      throw createShellError('UNSUPPORTED_SYNTAX', {syntax: this.operator});
    }
    this.index++;
    if (redirect.sourceStreamName) {
      return redirect;
    }
    if (this.isAtEnd || this.operator) {
      throw this.createUnexpectedError();
    }
    return {...redirect, target: this.tokens[this.index++]};
  }
}

/**
 * Returns the pipelines of `source` as `{condition, commands}`, where
 * `condition` is the preceding "&&" or "||", or null. A command is
 * `{words, redirects}`. The whole line is checked before any of it runs.
 */
export function parseCommandLine(source) {
  return new Parser(tokenizeCommandLine(source)).parseList();
}
