import {createLineMatcher} from 'services/textMatching/createLineMatcher';
import {expandReplacement} from 'services/textMatching/expandReplacement';

/** One query, and its matches in the latest text. The constructor throws for an invalid pattern. */
export class FindSession {
  searchedText = null;
  matches = [];

  constructor(pattern, options) {
    this.options = options;
    this.matcher = createLineMatcher(pattern, options);
  }

  /** Returns `{from, to, groups}` for each match in the CodeMirror Text `text`. */
  getMatches(text) {
    if (text !== this.searchedText) {
      this.searchedText = text;
      this.matches = [];
      let lineStart = 0;
      for (const line of text.iterLines()) {
        if (this.matcher.mayMatch(line)) {
          for (const {from, to, groups} of this.matcher.findMatches(line)) {
            this.matches.push({
              from: lineStart + from,
              to: lineStart + to,
              groups,
            });
          }
        }
        lineStart += line.length + 1;
      }
    }
    return this.matches;
  }

  /** Returns the index of the match that is exactly the selection, or -1. */
  getSelectedIndex({doc, selection: {main}}) {
    return this.getMatches(doc).findIndex(
      ({from, to}) => from === main.from && to === main.to,
    );
  }

  /** Returns the first match that starts at or after `position`, wrapping around. */
  findMatchAfter(text, position) {
    const matches = this.getMatches(text);
    return matches.find(({from}) => from >= position) ?? matches[0];
  }

  /** Returns the last match that ends at or before `position`, wrapping around. */
  findMatchBefore(text, position) {
    const matches = this.getMatches(text);
    return matches.findLast(({to}) => to <= position) ?? matches.at(-1);
  }

  createChange(match, replacement) {
    return {
      from: match.from,
      to: match.to,
      insert: expandReplacement(replacement, match, this.options),
    };
  }
}
