import {AppError} from 'utils/AppError';
import {BRANCH_PREFIX} from '../repositorySummary';
import {REMOTE_PREFIX, TAG_PREFIX} from '../storage/RefStore';
import {readStashLog} from '../storage/stashLog';

async function resolveName(context, name) {
  const {refs, objects} = context;
  if (['HEAD', '@'].includes(name)) {
    return (await refs.readHead()).oid;
  }
  const stashMatch = /^stash@\{(\d+)\}$/.exec(name);
  const stash = stashMatch && (await readStashLog(context))[stashMatch[1]];
  if (stash) {
    return stash.oid;
  }
  const refNames = name.startsWith('refs/')
    ? [name]
    : [BRANCH_PREFIX, TAG_PREFIX, REMOTE_PREFIX, 'refs/'].map(
        prefix => prefix + name,
      );
  for (const refName of refNames) {
    const oid = await refs.readRef(refName);
    if (oid) {
      return oid;
    }
  }
  const oids = /^[0-9a-f]{4,40}$/i.test(name)
    ? await objects.findOids(name.toLowerCase())
    : [];
  return oids.length === 1 ? oids[0] : null;
}

async function followParents(commits, startCommit, suffix) {
  let commit = startCommit;
  for (const [, operator, digits] of suffix.matchAll(/([~^])(\d*)/g)) {
    const number = digits === '' ? 1 : Number(digits);
    const stepCount = operator === '~' ? number : Math.min(number, 1);
    for (let step = 0; commit && step < stepCount; step++) {
      const parentOid = commit.parentOids[operator === '~' ? 0 : number - 1];
      commit = parentOid ? await commits.readCommit(parentOid) : null;
    }
  }
  return commit;
}

/** Returns the commit named by a ref, stash or abbreviated oid with optional ~n and ^n. */
export async function resolveRevision(context, revision) {
  const [, name, suffix] = /^([^~^]+)((?:[~^]\d*)*)$/.exec(revision) ?? [];
  const oid = name && (await resolveName(context, name));
  if (!oid && name === 'HEAD') {
    throw createNoCommitsError();
  }
  const namedCommit = oid && (await context.commits.findCommit(oid));
  const commit =
    namedCommit && (await followParents(context.commits, namedCommit, suffix));
  if (!commit) {
    throw new AppError(
      'GIT_REVISION_NOT_FOUND',
      `revision names no commit: ${revision}`,
      {revision},
    );
  }
  return commit;
}

export const createNoCommitsError = () =>
  new AppError('GIT_NO_COMMITS', 'HEAD has no commit');
