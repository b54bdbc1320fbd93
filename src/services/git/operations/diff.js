import {BINARY_SAMPLE_BYTES, isBinary} from 'services/files/isBinary';
import {decodeLosslessText} from 'utils/losslessText';
import {
  createChange,
  FILE_MODE,
  isRegularFile,
  isSubmodule,
  isTree,
  toEntry,
} from '../entries';
import {resolveRevision} from '../history/resolveRevision';
import {MAX_TEXT_BYTES} from '../limits';
import {applyIndexChanges} from '../storage/IndexFile';
import {isTrackedChange, scanWorkingTree} from '../workingTree/scanWorkingTree';

/** In a change's entry, stands for the file as it is in the working tree. */
const WORKING_TREE_OID = '0'.repeat(40);

const TOO_LARGE = {kind: 'tooLarge'};

/** Bytes that are not UTF-8 stay distinct in `text`, so that a change of one is a difference. */
function describeBytes(bytes, oid) {
  if (isBinary(bytes)) {
    return {kind: 'binary', oid};
  }
  return bytes.length > MAX_TEXT_BYTES
    ? {...TOO_LARGE, oid}
    : {kind: 'text', text: decodeLosslessText(bytes), oid};
}

async function readWorkingSide({disk, workingTree, objects}, path, indexEntry) {
  const diskEntry = await disk.findEntry(path);
  if (!diskEntry || diskEntry.isDirectory) {
    return {kind: 'text', text: ''};
  }
  if (diskEntry.size > MAX_TEXT_BYTES) {
    const sample = await disk.readRange(path, 0, BINARY_SAMPLE_BYTES);
    return isBinary(sample) ? {kind: 'binary'} : TOO_LARGE;
  }
  const bytes = await workingTree.readAsBlob(path, diskEntry, indexEntry);
  return describeBytes(bytes, await objects.hashObject('blob', bytes));
}

async function readStoredSide({objects}, entry) {
  if (!entry || isSubmodule(entry)) {
    return {kind: entry ? 'submodule' : 'text', text: '', oid: entry?.oid};
  }
  try {
    return describeBytes(await objects.readBlob(entry.oid), entry.oid);
  } catch (error) {
    if (error.code === 'GIT_FILE_TOO_LARGE') {
      return {...TOO_LARGE, oid: entry.oid};
    }
    throw error;
  }
}

/** A conflicted path is represented by its current side. */
const getIndexEntry = (index, path) =>
  toEntry(index.get(path)?.stages?.[1] ?? index.get(path));

const createWorkingEntry = indexEntry => ({
  oid: WORKING_TREE_OID,
  mode: indexEntry?.mode ?? FILE_MODE,
});

async function findChange(context, {path, area}) {
  const indexEntry = getIndexEntry(await context.readIndex(), path);
  if (area === 'staged') {
    const headEntry = await context.trees.findEntry(
      await context.readHeadTreeOid(),
      path,
    );
    return createChange(path, isTree(headEntry) ? null : headEntry, indexEntry);
  }
  const isFile = (await context.disk.findEntry(path))?.isDirectory === false;
  return createChange(
    path,
    indexEntry,
    isFile ? createWorkingEntry(indexEntry) : null,
  );
}

/** Returns both sides of a change, given as a FileChange or as `{path, area}`. */
export async function getFileDiff(context, request) {
  const {path, oldEntry, newEntry} = request.area
    ? await findChange(context, request)
    : request;
  const oldSide = await readStoredSide(context, oldEntry);
  const newSide =
    newEntry?.oid === WORKING_TREE_OID
      ? await readWorkingSide(context, path, oldEntry)
      : await readStoredSide(context, newEntry);
  const kind = newSide.kind === 'text' ? oldSide.kind : newSide.kind;
  return {
    path,
    kind,
    oldText: kind === 'text' ? oldSide.text : null,
    newText: kind === 'text' ? newSide.text : null,
    oldOid: oldSide.oid ?? null,
    newOid: newSide.oid ?? null,
    oldMode: oldEntry?.mode ?? null,
    newMode: newEntry?.mode ?? null,
  };
}

async function diffTreeToWorkingTree(context, treeOid, index) {
  const {disk, trees, workingTree} = context;
  const {changes} = await scanWorkingTree(context, index);
  const workingChanges = [];
  for (const {path, status} of changes.filter(isTrackedChange)) {
    const treeEntry = await trees.findEntry(treeOid, path);
    const diskEntry = status !== 'deleted' && (await disk.findEntry(path));
    let newEntry = diskEntry ? createWorkingEntry(index.get(path)) : null;
    if (
      diskEntry &&
      isRegularFile(treeEntry) &&
      (await workingTree.hasContent(path, diskEntry, treeEntry))
    ) {
      newEntry = {...newEntry, oid: treeEntry.oid};
    }
    workingChanges.push({path, newEntry});
  }
  return context.diffTreeToIndex(
    treeOid,
    applyIndexChanges(index, workingChanges),
  );
}

/** `from` is a revision; `to` is a revision, "INDEX" or "WORKTREE". */
export async function listChangedFiles(context, {from, to}) {
  const fromTreeOid =
    from === 'HEAD'
      ? await context.readHeadTreeOid()
      : (await resolveRevision(context, from)).treeOid;
  if (to === 'INDEX') {
    return context.diffTreeToIndex(fromTreeOid, await context.readIndex());
  }
  if (to === 'WORKTREE') {
    return diffTreeToWorkingTree(
      context,
      fromTreeOid,
      await context.readIndex(),
    );
  }
  return context.trees.diffTrees(
    fromTreeOid,
    (await resolveRevision(context, to)).treeOid,
  );
}

/** Returns the staged text of `path`, or null if it has none. */
export async function readBaseText(context, path) {
  const entry = getIndexEntry(await context.readIndex(), path);
  if (!entry || (await context.workingTree.hasFilter(path))) {
    return null;
  }
  const {kind, text} = await readStoredSide(context, entry);
  return kind === 'text' ? text : null;
}
