import {escapePattern} from 'services/textMatching/compileLinearPattern';
import {createLineMatcher} from 'services/textMatching/createLineMatcher';
import {getContentOffset, getLineContent} from '../../streams/streamText';
import {translatePosixPattern} from './translatePosixPattern';

/** Returns a line matcher for grep's patterns, any one of which may match. */
export function createGrepMatcher(patternArguments, options) {
  const patterns = patternArguments.flatMap(text => text.split('\n'));
  const isLiteral = options.isFixed && patterns.length === 1;
  const sources = patterns.map(pattern =>
    options.isFixed
      ? escapePattern(pattern)
      : translatePosixPattern(pattern, options),
  );
  const matcher = createLineMatcher(
    isLiteral ? patterns[0] : sources.join('|'),
    {
      isRegex: !isLiteral,
      isCaseSensitive: !options.ignoresCase,
      isWholeWord: options.isWholeWord,
      prefersLongestMatch: true,
    },
  );

  return {
    mayMatch: matcher.mayMatch,
    testLine: line => matcher.testLine(getLineContent(line)),
    findMatches(line) {
      const offset = getContentOffset(line);
      return matcher
        .findMatches(getLineContent(line))
        .map(({from, to}) => ({from: from + offset, to: to + offset}));
    },
  };
}
