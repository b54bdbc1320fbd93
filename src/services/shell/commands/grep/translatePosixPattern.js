import {readBracketExpression} from 'services/textMatching/bracketExpression';
import {escapePattern} from 'services/textMatching/compileLinearPattern';
import {createShellError} from '../../shellErrors';

// Operators in extended syntax; in basic syntax, only after a backslash.
const EXTENDED_OPERATORS = '+?(){}|';
const CLASS_ESCAPES = 'bBdDsSwW';

function readEscape(pattern, index, isExtended) {
  const character = pattern[index + 1];
  if (character === undefined) {
    throw createShellError('INVALID_PATTERN', {reason: 'trailing backslash'});
  }
  if (/[1-9`']/.test(character)) {
    throw createShellError('UNSUPPORTED_SYNTAX', {syntax: `\\${character}`});
  }
  if (character === '<' || character === '>') {
    return '\\b';
  }
  if (CLASS_ESCAPES.includes(character)) {
    return `\\${character}`;
  }
  return !isExtended && EXTENDED_OPERATORS.includes(character)
    ? character
    : escapePattern(character);
}

// Returns one piece of RE2 source for each element of `pattern`.
function readElements(pattern, isExtended) {
  const elements = [];
  let index = 0;
  while (index < pattern.length) {
    const character = pattern[index];
    if (character === '\\') {
      elements.push(readEscape(pattern, index, isExtended));
      index += 2;
    } else if (character === '[') {
      const bracket = readBracketExpression(pattern, index);
      if (!bracket) {
        throw createShellError('INVALID_PATTERN', {
          reason: 'missing closing ]',
        });
      }
      elements.push(bracket.source);
      index = bracket.endIndex;
    } else {
      const isLiteral = !isExtended && EXTENDED_OPERATORS.includes(character);
      elements.push(isLiteral ? `\\${character}` : character);
      index++;
    }
  }
  return elements;
}

// In basic syntax "^", "$" and "*" are operators only where they can be.
function escapeMisplacedOperator(element, index, elements) {
  const isBranchStart = start =>
    [undefined, '(', '|'].includes(elements[start - 1]);
  const isLiteral =
    (element === '^' && !isBranchStart(index)) ||
    (element === '$' && ![undefined, ')', '|'].includes(elements[index + 1])) ||
    (element === '*' &&
      (isBranchStart(index) ||
        (elements[index - 1] === '^' && isBranchStart(index - 1))));
  return isLiteral ? `\\${element}` : element;
}

// RE2 reads "{,3}" as literal text.
const addLowerBound = (element, index, elements) =>
  element === '{' && elements[index + 1] === ',' ? '{0' : element;

/** Translates a POSIX basic or extended pattern, with GNU's escapes, to RE2 syntax. */
export function translatePosixPattern(pattern, {isExtended}) {
  const elements = readElements(pattern, isExtended).map(addLowerBound);
  return (isExtended ? elements : elements.map(escapeMisplacedOperator)).join(
    '',
  );
}
