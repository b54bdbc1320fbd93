import {readBracketExpression} from './bracketExpression';
import {
  assertPatternLength,
  compileLinearPattern,
  escapePattern,
} from './compileLinearPattern';

const WILDCARD_SOURCES = {'*': '.*', '?': '.'};

function translateGlob(glob) {
  let source = '';
  let index = 0;
  // Searching again from each later "[" would take quadratic time.
  let hasUnclosedBracket = false;
  while (index < glob.length) {
    const character = glob[index];
    const opensBracket = character === '[' && !hasUnclosedBracket;
    const bracket =
      opensBracket && readBracketExpression(glob, index, {isGlob: true});
    hasUnclosedBracket ||= bracket === null;
    if (bracket) {
      source += bracket.source;
      index = bracket.endIndex;
    } else if (character === '\\' && index + 1 < glob.length) {
      source += escapePattern(glob[index + 1]);
      index += 2;
    } else {
      source += WILDCARD_SOURCES[character] ?? escapePattern(character);
      index++;
    }
  }
  return source;
}

/**
 * Returns a predicate that tests a whole name against a POSIX glob with `*`,
 * `?`, `[...]` and backslash escapes, in linear time.
 */
export function createNameMatcher(glob, {isCaseSensitive = true} = {}) {
  assertPatternLength(glob);
  const expression = compileLinearPattern(
    translateGlob(glob.normalize('NFC')),
    {isCaseSensitive},
  );
  return name => expression.testExact(name.normalize('NFC'));
}
