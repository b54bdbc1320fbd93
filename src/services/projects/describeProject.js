import {getLanguageForFile, PLAIN_TEXT} from 'languages/languages';
import {readHeadSummary} from 'services/git/repositorySummary';
import {formatShortOid} from 'utils/formatShortOid';

const SECONDARY_LANGUAGE_IDS = [
  PLAIN_TEXT.id,
  'json',
  'jsonc',
  'yaml',
  'toml',
  'markdown',
];

/** Resolves with the branch name, a short hash for a detached HEAD, or null without a repository. */
async function readBranchName(files) {
  const head = await readHeadSummary(files);
  return head && (head.branch ?? formatShortOid(head.detachedOid));
}

/** Returns the most frequent language in the root and `src`, preferring code to data and prose. */
async function detectMainLanguageId(files) {
  const entries = await files.listDirectory('');
  if (entries.some(entry => entry.isDirectory && entry.name === 'src')) {
    entries.push(...(await files.listDirectory('src')));
  }
  const countsById = new Map();
  for (const {name, isDirectory} of entries) {
    if (!isDirectory && !name.startsWith('.')) {
      const {id} = getLanguageForFile(name);
      countsById.set(id, (countsById.get(id) ?? 0) + 1);
    }
  }
  const ids = [...countsById.keys()].sort(
    (first, second) => countsById.get(second) - countsById.get(first),
  );
  return (
    ids.find(id => !SECONDARY_LANGUAGE_IDS.includes(id)) ??
    ids.find(id => id !== PLAIN_TEXT.id) ??
    null
  );
}

/** Resolves with the `{branch, languageId}` that a project's card shows, without loading git. */
export async function describeProject(files) {
  const [branch, languageId] = await Promise.all([
    readBranchName(files),
    detectMainLanguageId(files),
  ]);
  return {branch, languageId};
}
