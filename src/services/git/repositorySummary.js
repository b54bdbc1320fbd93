// This module loads with the app, so it imports nothing else of git.

export const HEAD_PATH = '.git/HEAD';
export const BRANCH_PREFIX = 'refs/heads/';

const SIGNATURE_FILE_NAMES = [
  'index',
  'packed-refs',
  'MERGE_HEAD',
  'FETCH_HEAD',
];

export const formatAttachedHead = branch => `ref: ${BRANCH_PREFIX}${branch}\n`;

/** Returns `{branch, detachedOid}`, of which one is null. */
export function parseHead(text) {
  const branch = /^ref: refs\/heads\/(.+)/.exec(text)?.[1].trim() ?? null;
  return {branch, detachedOid: branch ? null : text.trim()};
}

async function readOptionalText(files, path) {
  try {
    return (await files.readBytes(path)).toString();
  } catch (error) {
    if (error.code === 'NOT_FOUND') {
      return null;
    }
    throw error;
  }
}

/** Returns `{branch, detachedOid}`, or null if the project has no repository. */
export async function readHeadSummary(files) {
  const text = await readOptionalText(files, HEAD_PATH);
  return text === null ? null : parseHead(text);
}

/** Returns a string that changes with HEAD, its branch and the index, or null without a repository. */
export async function readRepositorySignature(files) {
  const head = await readHeadSummary(files);
  if (!head) {
    return null;
  }
  const oid =
    head.detachedOid ??
    (await readOptionalText(files, `.git/${BRANCH_PREFIX}${head.branch}`));
  const stats = (await files.listDirectory('.git'))
    .filter(({name}) => SIGNATURE_FILE_NAMES.includes(name))
    .map(({name, size, modifiedAt}) => `${name}:${size}:${modifiedAt}`);
  return [head.branch, oid, ...stats.sort()].join(' ');
}
