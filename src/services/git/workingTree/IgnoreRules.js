import ignore from 'ignore';

const createMatcher = () =>
  ignore({ignorecase: false, allowRelativePaths: true});

const escapePattern = path => path.replace(/[\\*?[\]]/g, '\\$&');

// Windows PowerShell writes and appends UTF-16. Git then misses every rule, and
// would stage the secrets that they name. Without its BOM and NULs, ASCII is intact.
const removeUtf16Bytes = text => text.replace(/^\uFFFD{2}|\0/g, '');

/** The ignore files that apply inside one directory, deepest first. */
export class IgnoreRules {
  constructor(levels = []) {
    this.levels = levels;
  }

  /** Returns these rules and, with priority, those in `text` for `directoryPath`. */
  addPatterns(directoryPath, text) {
    if (!text) {
      return this;
    }
    const prefixLength = directoryPath ? directoryPath.length + 1 : 0;
    const level = {
      prefixLength,
      matcher: createMatcher().add(removeUtf16Bytes(text)),
    };
    return new IgnoreRules([level, ...this.levels]);
  }

  /** A directory's `path` ends with "/". */
  isIgnored(path) {
    for (const {prefixLength, matcher} of this.levels) {
      const {ignored, unignored} = matcher.test(path.slice(prefixLength));
      if (ignored || unignored) {
        return ignored;
      }
    }
    return false;
  }

  /**
   * Returns the rules inside a directory that is not ignored. A matcher applies
   * its verdict on a directory to the contents, even if a deeper file overrode it.
   */
  enterDirectory(path) {
    return new IgnoreRules(
      this.levels.map(({prefixLength, matcher}) => {
        const relativePath = `${path.slice(prefixLength)}/`;
        const negation = `!/${escapePattern(relativePath)}`;
        return {
          prefixLength,
          matcher: matcher.ignores(relativePath)
            ? createMatcher().add(matcher).add(negation)
            : matcher,
        };
      }),
    );
  }
}
