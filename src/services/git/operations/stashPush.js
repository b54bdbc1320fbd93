import {AppError} from 'utils/AppError';
import {getPaths, invertChange} from '../entries';
import {createNoCommitsError} from '../history/resolveRevision';
import {assertNoOperation} from '../merge/mergeState';
import {
  formatSignature,
  getStashLogUpdate,
  readStashLog,
} from '../storage/stashLog';
import {
  isTrackedChange,
  scanWorkingTree,
  storeChanges,
} from '../workingTree/scanWorkingTree';
import {applyTransaction} from '../workingTree/transaction';
import {REFUSAL_CODES} from '../workingTree/verifyFileChanges';

// The identity that git itself uses for a stash when none is configured.
const FALLBACK_AUTHOR = {name: 'git stash', email: 'git@stash'};

async function collectChanges(context, includeUntracked) {
  const index = await context.readIndex();
  const staged = await context.listStagedChanges(index);
  const {changes} = await scanWorkingTree(context, index);
  // A file whose deletion is staged is untracked, but the reset would overwrite it.
  const stagedPaths = new Set(getPaths(staged));
  const isStashed = change =>
    isTrackedChange(change) || stagedPaths.has(change.path);
  const untracked = includeUntracked
    ? changes.filter(change => !isStashed(change))
    : [];
  if (staged.length + untracked.length === 0 && !changes.some(isStashed)) {
    throw new AppError(
      'GIT_NO_LOCAL_CHANGES',
      'working tree and index are clean',
    );
  }
  const entries = new Map(index);
  staged
    .filter(change => !change.newEntry)
    .forEach(({path, oldEntry}) => entries.set(path, oldEntry));
  return {
    staged,
    unstaged: await storeChanges(context, entries, changes.filter(isStashed)),
    untracked: await storeChanges(context, index, untracked),
  };
}

/** Writes git's stash commit: the working tree, with HEAD, the index and untracked files as parents. */
async function createStashRecord(context, head, treeOids, message) {
  const {commits} = context;
  const committer = await context.createCommitter(FALLBACK_AUTHOR);
  const branch = head.branch ?? '(no branch)';
  const {subject} = await commits.readCommit(head.oid);
  const baseText = `${branch}: ${head.oid.slice(0, 7)} ${subject}`;
  const writeCommit = (treeOid, parentOids, text) =>
    commits.writeCommit({treeOid, parentOids, message: text, committer});

  const parentOids = [
    head.oid,
    await writeCommit(treeOids.index, [head.oid], `index on ${baseText}`),
  ];
  if (treeOids.untracked) {
    parentOids.push(
      await writeCommit(
        treeOids.untracked,
        [],
        `untracked files on ${baseText}`,
      ),
    );
  }
  const singleLine = message.replace(/[\s\0]+/g, ' ').trim();
  const fullMessage = singleLine
    ? `On ${branch}: ${singleLine}`
    : `WIP on ${baseText}`;
  return {
    oid: await writeCommit(treeOids.working, parentOids, fullMessage),
    signature: formatSignature(committer),
    message: fullMessage,
  };
}

/** The stash has just read each `oldEntry` from the disk, so a mismatch is a concurrent write. */
function translateRefusal(error, fileChanges) {
  const stashedPaths = new Set(
    getPaths(fileChanges.filter(({oldEntry}) => oldEntry)),
  );
  const isConcurrentWrite =
    error.code === 'GIT_WOULD_OVERWRITE' &&
    error.details.paths.every(path => stashedPaths.has(path));
  return isConcurrentWrite
    ? new AppError(
        'GIT_CHANGED_DURING_STASH',
        `paths changed after they were read: ${error.details.paths}`,
        error.details,
      )
    : error;
}

/** Moves the uncommitted changes to a new stash entry, and returns its oid. */
export async function saveStash(context, {message, includeUntracked} = {}) {
  const {trees, refs} = context;
  await assertNoOperation(context);
  const head = await refs.readHead();
  if (!head.oid) {
    throw createNoCommitsError();
  }
  const {staged, unstaged, untracked} = await collectChanges(
    context,
    includeUntracked,
  );
  const headTreeOid = await context.readHeadTreeOid();
  const treeOids = {index: await trees.updateTree(headTreeOid, staged)};
  treeOids.working = await trees.updateTree(treeOids.index, unstaged);
  treeOids.untracked =
    untracked.length > 0 && (await trees.updateTree(null, untracked));
  const record = await createStashRecord(
    context,
    head,
    treeOids,
    message ?? '',
  );

  const plan = {
    fileChanges: [
      ...(await trees.diffTrees(treeOids.working, headTreeOid)),
      ...untracked.map(invertChange),
    ],
    indexChanges: [
      ...unstaged
        .filter(({oldEntry}) => oldEntry?.isIntentToAdd)
        .map(({path}) => ({path, newEntry: null})),
      ...staged.map(invertChange),
    ],
  };
  // The entry is published on its own, so that no rollback of the reset can remove it.
  const records = await readStashLog(context);
  await applyTransaction(context, {
    controlFiles: getStashLogUpdate([record, ...records]),
  });
  try {
    await applyTransaction(context, plan);
  } catch (error) {
    if (REFUSAL_CODES.includes(error.code)) {
      await applyTransaction(context, {
        controlFiles: getStashLogUpdate(records),
      });
    }
    throw translateRefusal(error, plan.fileChanges);
  }
  return record.oid;
}
