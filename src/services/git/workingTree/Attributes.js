import picomatch from 'picomatch/posix';
import {getAncestorPaths, getBaseName, joinPath} from 'utils/paths';

const RELEVANT_NAMES = ['filter', 'text', 'eol', 'merge'];
const GLOB_OPTIONS = {
  dot: true,
  nobrace: true,
  noextglob: true,
  nonegate: true,
  posix: true,
};
const PREFIX_VALUES = {'-': false, '!': undefined};

/** "a" is true, "-a" false, "!a" undefined, and "a=b" the string "b". */
function parseAssignments(words) {
  return words.flatMap(word => {
    if (word === 'binary') {
      return parseAssignments(['-text', '-merge']);
    }
    const [, prefix, name, value] = /^([-!]?)([^=]*)(?:=(.*))?/.exec(word);
    const assignment = [name, prefix ? PREFIX_VALUES[prefix] : (value ?? true)];
    return RELEVANT_NAMES.includes(name) ? [assignment] : [];
  });
}

function createMatcher(pattern) {
  // Parentheses and bars are literal in git's patterns.
  const glob = pattern
    .replace(/^\//, '')
    .replace(/\\.|[()|]/g, text => (text.length === 1 ? `\\${text}` : text));
  const isMatch = picomatch(glob, GLOB_OPTIONS);
  return pattern.includes('/') ? isMatch : path => isMatch(getBaseName(path));
}

function parseRules(text) {
  return text.split('\n').flatMap(line => {
    const match = /^(?:"([^"]+)"|([^#\s]\S*))\s+(.+)/.exec(line.trim());
    const pattern = match?.[1] ?? match?.[2];
    const assignments = match ? parseAssignments(match[3].split(/\s+/)) : [];
    if (assignments.length === 0 || pattern.endsWith('/')) {
      return [];
    }
    const values = Object.fromEntries(assignments);
    return [{isMatch: createMatcher(pattern), values}];
  });
}

/** The `filter`, `text`, `eol` and `merge` attributes of gitattributes(5). */
export class Attributes {
  constructor(disk) {
    this.disk = disk;
    this.rulesByText = new Map();
  }

  async getAttributes(path) {
    const attributes = {};
    for (const directoryPath of ['', ...getAncestorPaths(path)]) {
      const filePath = joinPath(directoryPath, '.gitattributes');
      const relativePath = path.slice(
        directoryPath ? directoryPath.length + 1 : 0,
      );
      await this.applyRules(filePath, relativePath, attributes);
    }
    await this.applyRules('.git/info/attributes', path, attributes);
    return attributes;
  }

  async applyRules(filePath, relativePath, attributes) {
    const text = await this.disk.readText(filePath);
    if (!text) {
      return;
    }
    if (!this.rulesByText.has(text)) {
      this.rulesByText.set(text, parseRules(text));
    }
    for (const {isMatch, values} of this.rulesByText.get(text)) {
      if (isMatch(relativePath)) {
        Object.assign(attributes, values);
      }
    }
  }
}
