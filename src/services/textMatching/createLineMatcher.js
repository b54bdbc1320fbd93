import {
  assertPatternLength,
  compileLinearPattern,
  escapePattern,
} from './compileLinearPattern';
import {findRequiredLiterals} from './findRequiredLiterals';

const WORD_CHARACTERS = '\\p{L}\\p{M}\\p{N}_';

const isNonEmpty = match => match.to > match.from;

// An escaped literal cannot backtrack, so the much faster RegExp is safe here.
function createLiteralMatcher(text, {isCaseSensitive, isWholeWord}) {
  const caseFlag = isCaseSensitive ? '' : 'i';
  // Text from macOS can hold an accent as a separate character.
  const spellings = [
    ...new Set([text, text.normalize('NFC'), text.normalize('NFD')]),
  ];
  const literalSource = `(?:${spellings.map(escapePattern).join('|')})`;
  const source = isWholeWord
    ? `(?<![${WORD_CHARACTERS}])${literalSource}(?![${WORD_CHARACTERS}])`
    : literalSource;
  const literalExpression = new RegExp(literalSource, `u${caseFlag}`);
  const expression = new RegExp(source, `u${caseFlag}`);
  const globalExpression = new RegExp(source, `gu${caseFlag}`);

  const containsLiteral = isCaseSensitive
    ? content => spellings.some(spelling => content.includes(spelling))
    : content => literalExpression.test(content);

  return {
    mayMatch: containsLiteral,
    testLine: isWholeWord
      ? line => containsLiteral(line) && expression.test(line)
      : containsLiteral,
    findMatches: line =>
      [...line.matchAll(globalExpression)]
        .map(match => ({
          from: match.index,
          to: match.index + match[0].length,
          groups: [match[0]],
        }))
        .filter(isNonEmpty),
  };
}

function readMatch(matcher, firstGroupIndex) {
  const groupCount = matcher.groupCount() + 1 - firstGroupIndex;
  return {
    from: matcher.start(firstGroupIndex),
    to: matcher.end(firstGroupIndex),
    groups: Array.from({length: groupCount}, (_, index) =>
      matcher.group(firstGroupIndex + index),
    ),
  };
}

function createRegexMatcher(source, options) {
  const expression = compileLinearPattern(source, options);

  function findMatches(line) {
    const matches = [];
    const matcher = expression.matcher(line);
    while (matcher.find()) {
      matches.push(readMatch(matcher, 0));
    }
    return matches.filter(isNonEmpty);
  }

  return {
    testLine: line => expression.test(line),
    findMatches,
  };
}

// RE2's \b knows only ASCII, so the delimiters are matched as characters.
function createWholeWordRegexMatcher(source, options) {
  // The wrapper would balance a source such as "a)(b", so it is checked alone.
  compileLinearPattern(source, options);
  const delimiter = `[^${WORD_CHARACTERS}]`;
  const wordSource = `(${source})(?:${delimiter}|$)`;
  const firstExpression = compileLinearPattern(
    `(?:^|${delimiter})${wordSource}`,
    options,
  );
  const nextExpression = compileLinearPattern(delimiter + wordSource, options);

  function findMatches(line) {
    const firstMatcher = firstExpression.matcher(line);
    if (!firstMatcher.find()) {
      return [];
    }
    const matches = [readMatch(firstMatcher, 1)];
    const nextMatcher = nextExpression.matcher(line);
    // The delimiter after one word can also precede the next.
    while (nextMatcher.find(matches.at(-1).to)) {
      matches.push(readMatch(nextMatcher, 1));
    }
    return matches.filter(isNonEmpty);
  }

  return {
    testLine: line => firstExpression.test(line),
    findMatches,
  };
}

/**
 * Returns a matcher for single lines, without their line endings. `pattern` is
 * literal text, or RE2 syntax if `isRegex`. Throws INVALID_PATTERN or
 * PATTERN_TOO_LONG.
 *
 * - `mayMatch(text)` is false only if no line of the multi-line `text` matches.
 * - `testLine(line)` is true if the line has a match, even an empty one.
 * - `findMatches(line)` returns the non-empty matches as `{from, to, groups}`,
 *   in UTF-16 offsets. `groups[0]` is the matched text; an unused group is null.
 */
export function createLineMatcher(
  pattern,
  {
    isRegex = false,
    isCaseSensitive = true,
    isWholeWord = false,
    prefersLongestMatch = false,
  } = {},
) {
  assertPatternLength(pattern);
  const options = {isCaseSensitive, isWholeWord, prefersLongestMatch};
  if (!isRegex || escapePattern(pattern) === pattern) {
    return createLiteralMatcher(pattern, options);
  }
  const {testLine, findMatches} = isWholeWord
    ? createWholeWordRegexMatcher(pattern, options)
    : createRegexMatcher(pattern, options);
  // Most lines fail this test, which costs far less than a run of RE2.
  const literalMatchers = findRequiredLiterals(pattern).map(literal =>
    createLiteralMatcher(literal, {isCaseSensitive}),
  );
  const mayMatch = text =>
    literalMatchers.some(matcher => matcher.mayMatch(text));
  return {
    mayMatch,
    testLine: line => mayMatch(line) && testLine(line),
    findMatches,
  };
}
