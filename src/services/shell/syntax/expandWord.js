import {normalizeProjectPath} from 'services/files/projectPaths';
import {createNameMatcher} from 'services/textMatching/createNameMatcher';
import {createTimeSlicer} from 'utils/createTimeSlicer';

const escapeGlob = text => text.replace(/[\\*?[\]!^-]/g, '\\$&');
const unescapeGlob = glob => glob.replace(/\\(.)/g, '$1');
const hasWildcard = glob => /[*?[]/.test(glob.replace(/\\./g, ''));

/** Replaces a leading "~" with the project root. */
export function expandTilde(parts) {
  const [firstPart, ...otherParts] = parts;
  const isHome =
    firstPart?.isQuoted === false &&
    (firstPart.text.startsWith('~/') ||
      (firstPart.text === '~' && otherParts.length === 0));
  return isHome
    ? [{...firstPart, text: firstPart.text.slice(1) || '/'}, ...otherParts]
    : parts;
}

function createEntryMatcher(segment, isLastSegment) {
  const isNameMatch = createNameMatcher(segment);
  return ({name, isDirectory}) =>
    (isDirectory || isLastSegment) &&
    (segment.startsWith('.') || !name.startsWith('.')) &&
    isNameMatch(name);
}

async function listMatchingPaths(shell, prefix, isMatch) {
  const directoryPath = normalizeProjectPath(prefix, shell.workingDirectory);
  if (!(await shell.files.getEntry(directoryPath))?.isDirectory) {
    return [];
  }
  const entries = await shell.files.listDirectory(directoryPath);
  return entries.filter(isMatch).map(entry => prefix + entry.name);
}

async function isExistingPath(shell, path) {
  const entry = await shell.files.getEntry(
    normalizeProjectPath(path, shell.workingDirectory),
  );
  return entry !== null && (entry.isDirectory || !path.endsWith('/'));
}

async function expandGlob(shell, glob, signal) {
  const yieldIfNeeded = createTimeSlicer(signal);
  const segments = glob.split('/');
  let paths = [''];

  for (const [index, segment] of segments.entries()) {
    const prefixes = index === 0 ? paths : paths.map(path => `${path}/`);
    const isLastSegment = index === segments.length - 1;
    const isMatch =
      hasWildcard(segment) && createEntryMatcher(segment, isLastSegment);
    const pathGroups = [];
    for (const prefix of prefixes) {
      await yieldIfNeeded();
      const path = prefix + unescapeGlob(segment);
      if (isMatch) {
        pathGroups.push(await listMatchingPaths(shell, prefix, isMatch));
      } else if (!isLastSegment || (await isExistingPath(shell, path))) {
        pathGroups.push([path]);
      }
    }
    paths = pathGroups.flat();
  }
  return paths.sort();
}

/**
 * Returns the arguments that `word` stands for, after `~`, `$?` and glob
 * expansion. As in bash, a glob without a match stays as typed.
 */
export async function expandWord(shell, word, signal) {
  const parts = expandTilde(word.parts).map(part =>
    part.isExitCode ? {...part, text: String(shell.lastExitCode)} : part,
  );
  const text = parts.map(part => part.text).join('');
  const glob = parts
    .map(part => (part.isQuoted ? escapeGlob(part.text) : part.text))
    .join('');
  const paths = hasWildcard(glob) ? await expandGlob(shell, glob, signal) : [];
  return paths.length > 0 ? paths : [text];
}
