// Every operation that writes more than one file does so in a transaction. Its
// journal is saved before the first write and cleared after the last, so a
// failed or interrupted operation is rolled back, at once or after a restart.
import {throwIfCancelled} from 'utils/AppError';
import {getBaseName} from 'utils/paths';
import {invertChange, isRegularFile, isSubmodule} from '../entries';
import {applyIndexChanges} from '../storage/IndexFile';
import {excludeUnwritablePaths} from './excludeUnwritablePaths';
import {verifyFileChanges} from './verifyFileChanges';

const isAttributesFile = ({path}) => getBaseName(path) === '.gitattributes';

// A submodule is a directory, and a write to a symlink could follow it.
const needsRemoval = ({oldEntry, newEntry}) =>
  oldEntry && ![oldEntry, newEntry].every(isRegularFile);

/** Returns the changes that write a file; attributes first, since they decide line endings. */
function listWrites(changes) {
  const writes = changes.filter(change => change.newEntry);
  return [
    ...writes.filter(isAttributesFile),
    ...writes.filter(change => !isAttributesFile(change)),
  ];
}

/** Applies verified changes to the working tree. */
export async function writeFileChanges(
  {disk, workingTree},
  changes,
  {signal, onProgress} = {},
) {
  await workingTree.removeFiles(changes.filter(needsRemoval));
  const writes = listWrites(changes);
  for (const [index, change] of writes.entries()) {
    throwIfCancelled(signal);
    if (change.replacesDirectory) {
      await disk.removeEmptyTree(change.path);
    }
    await workingTree.writeFile(change.path, change.newEntry);
    onProgress?.({phase: 'writing', loaded: index + 1, total: writes.length});
  }
}

async function createJournal(
  context,
  index,
  {fileChanges, indexChanges, controlFiles},
) {
  const controlChanges = [];
  for (const [path, newText] of Object.entries(controlFiles)) {
    const oldText = await context.disk.readText(path);
    if (oldText !== newText) {
      controlChanges.push({path, oldText, newText});
    }
  }
  const newEntries = new Map(
    indexChanges.map(item => [item.path, item.newEntry]),
  );
  return {
    headOid: (await context.refs.readHead()).oid,
    fileChanges,
    indexChanges: [...newEntries].map(([path, newEntry]) => ({
      path,
      oldEntry: index.get(path) ?? null,
      newEntry,
    })),
    controlChanges,
  };
}

async function runTransaction(context, plan, options) {
  const {disk, indexFile} = context;
  const index = await context.readIndex();
  const writablePlan = await excludeUnwritablePaths(disk, index, plan);
  const journal = await createJournal(context, index, {
    ...plan,
    ...writablePlan,
    fileChanges: await verifyFileChanges(context, writablePlan.fileChanges),
  });

  await context.journal.saveJournal(journal);
  try {
    await writeFileChanges(context, journal.fileChanges, options);
    if (journal.indexChanges.length > 0) {
      await indexFile.writeEntries(
        applyIndexChanges(index, journal.indexChanges),
      );
    }
    for (const {path, newText} of journal.controlChanges) {
      await disk.writeText(path, newText);
    }
    await context.journal.saveJournal(null);
  } catch (error) {
    await rollBack(context, journal).catch(rollbackError =>
      console.warn('Rollback is left to the next operation', rollbackError),
    );
    throw error;
  }
}

/**
 * Applies all of a plan or none of it.
 *
 * - `fileChanges`: changes to the working tree, whose `oldEntry` is the expected content.
 * - `indexChanges`: `{path, newEntry}` items.
 * - `controlFiles`: `{path: text}` inside .git, written in order; null deletes.
 */
export function applyTransaction(
  context,
  {fileChanges = [], indexChanges = [], controlFiles = {}},
  options,
) {
  const plan = {fileChanges, indexChanges, controlFiles};
  const run = () => runTransaction(context, plan, options);
  return fileChanges.length > 0 ? context.changeFiles(run) : run();
}

/** Reverts each file that has the transaction's content; a file edited since then stays. */
async function rollBackFiles({disk, workingTree}, fileChanges) {
  const changes = fileChanges.map(invertChange);
  const hasEntry = async (path, entry) => {
    const diskEntry = await disk.statEntry(path);
    if (!entry || !diskEntry) {
      return !entry && !diskEntry;
    }
    return isSubmodule(entry)
      ? diskEntry.isDirectory
      : workingTree.hasContent(path, diskEntry, entry);
  };

  for (const change of changes.filter(needsRemoval)) {
    if (await hasEntry(change.path, change.oldEntry)) {
      await workingTree.removeFiles([change]);
    }
  }
  for (const change of listWrites(changes)) {
    const {path, oldEntry, newEntry} = change;
    if (!oldEntry) {
      await disk.removeEmptyTree(path);
    }
    const isReplaceable = await hasEntry(
      path,
      needsRemoval(change) ? null : oldEntry,
    );
    if (isReplaceable && !(await disk.hasFileAncestor(path))) {
      await workingTree.writeFile(path, newEntry);
    }
  }
}

async function rollBack(context, {fileChanges, indexChanges, controlChanges}) {
  const {disk, indexFile} = context;
  disk.clearListings();
  for (const {path, oldText, newText} of [...controlChanges].reverse()) {
    if ((await disk.readText(path)) === newText) {
      await disk.writeText(path, oldText);
    }
  }
  const index = await context.readIndex();
  const indexReversals = indexChanges
    .filter(({path, newEntry}) => isSameIndexEntry(index.get(path), newEntry))
    .map(({path, oldEntry}) => ({path, newEntry: oldEntry}));
  if (indexReversals.length > 0) {
    await indexFile.writeEntries(applyIndexChanges(index, indexReversals));
  }
  await rollBackFiles(context, fileChanges);
  await context.journal.saveJournal(null);
}

const describeIndexEntry = entry =>
  (entry?.stages ?? [entry]).map(item => `${item?.oid}:${item?.mode}`).join();

const isSameIndexEntry = (first, second) =>
  describeIndexEntry(first) === describeIndexEntry(second);

/** Returns true if the transaction made its last write, or another tool has moved HEAD since. */
async function isSuperseded({disk, refs}, {controlChanges, headOid}) {
  const {oid} = await refs.readHead();
  let writtenCount = 0;
  for (const {path, newText} of controlChanges) {
    writtenCount += (await disk.readText(path)) === newText ? 1 : 0;
  }
  return writtenCount > 0
    ? writtenCount === controlChanges.length
    : oid !== headOid;
}

/** Rolls back the transaction that a termination or a failed rollback left, if any. */
export async function recoverTransaction(context) {
  const journal = await context.journal.readJournal();
  if (!journal) {
    return;
  }
  if (await isSuperseded(context, journal)) {
    await context.journal.saveJournal(null);
  } else {
    await context.changeFiles(() => rollBack(context, journal));
  }
}
