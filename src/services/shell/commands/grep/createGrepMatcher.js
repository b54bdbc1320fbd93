import {escapePattern} from 'services/textMatching/compileLinearPattern';
import {createLineMatcher} from 'services/textMatching/createLineMatcher';
import {translatePosixPattern} from './translatePosixPattern';

const BYTE_ORDER_MARK = '\ufeff';

const getContentOffset = line => (line[0] === BYTE_ORDER_MARK ? 1 : 0);

// "^" and "$" match the same text whether or not the file has a BOM or CRLF.
const getContent = line =>
  line.slice(getContentOffset(line), line.endsWith('\r') ? -1 : line.length);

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
    testLine: line => matcher.testLine(getContent(line)),
    findMatches(line) {
      const offset = getContentOffset(line);
      return matcher
        .findMatches(getContent(line))
        .map(({from, to}) => ({from: from + offset, to: to + offset}));
    },
  };
}
