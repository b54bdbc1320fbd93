import {getNameKey} from 'services/files/fileNames';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getAncestorPaths} from 'utils/paths';
import {isInGitDirectory} from '../gitPaths';

/** The hash of every directory, so that directories follow the same rules as files. */
export const DIRECTORY_HASH = 'directory';

const BULK_DELETION_FILE_COUNT = 20;

const isDeletion = ({type}) =>
  type === 'deleteLocal' || type === 'deleteRemote';

/** A hash is undefined where the path is missing. An edit wins over a deletion. */
function getActionType(localHash, remoteHash, baseHash) {
  if (localHash === remoteHash) {
    return localHash ? 'keep' : 'forget';
  }
  if (localHash === baseHash) {
    return remoteHash ? 'download' : 'deleteLocal';
  }
  if (remoteHash === baseHash) {
    return localHash ? 'upload' : 'deleteRemote';
  }
  if (localHash && remoteHash) {
    return 'conflict';
  }
  return localHash ? 'upload' : 'download';
}

// A reader that stops at any step never finds a ref before its objects and files.
function getPhase(action) {
  if (action.isDirectory) {
    return isDeletion(action) ? 'directoryDeletions' : 'directories';
  }
  if (!isInGitDirectory(action.path)) {
    return isDeletion(action) ? 'fileDeletions' : 'files';
  }
  if (isDeletion(action)) {
    return 'gitDeletions';
  }
  return action.path.includes('.git/objects/') ? 'objects' : 'refs';
}

/**
 * Compares three Maps from path to `{hash}`, and returns `{type, path}` actions
 * grouped as `{kept, forgotten, conflicts, changes}`. `changes` are in the order
 * to apply them; their types are upload, download, deleteLocal and deleteRemote.
 */
export async function planSync({local, remote, baseline}) {
  const yieldIfNeeded = createTimeSlicer();
  const paths = [
    ...new Set([...local.keys(), ...remote.keys(), ...baseline.keys()]),
  ].sort();
  const plan = {kept: [], forgotten: [], conflicts: []};
  const changes = [];
  const requiredDirectories = new Set();

  // Children come first: a directory with a surviving child counts as edited.
  for (const path of paths.reverse()) {
    await yieldIfNeeded();
    const baseHash = requiredDirectories.has(path)
      ? undefined
      : baseline.get(path)?.hash;
    const [localHash, remoteHash] = [local, remote].map(
      entries => entries.get(path)?.hash,
    );
    const type = getActionType(localHash, remoteHash, baseHash);
    const hash = ['upload', 'deleteLocal'].includes(type)
      ? localHash
      : remoteHash;
    const action = {type, path, isDirectory: hash === DIRECTORY_HASH};
    const group = {
      keep: plan.kept,
      forget: plan.forgotten,
      conflict: plan.conflicts,
    }[action.type];
    (group ?? changes).push(action);
    if (action.type !== 'forget' && !isDeletion(action)) {
      getAncestorPaths(path).forEach(ancestorPath =>
        requiredDirectories.add(ancestorPath),
      );
    }
  }
  return {...plan, changes: await orderChanges(changes, yieldIfNeeded)};
}

/** `changes` arrive children first, which suits deletions; copies need parents first. */
async function orderChanges(changes, yieldIfNeeded) {
  const phases = {
    blockingDeletions: [],
    directories: [],
    objects: [],
    files: [],
    fileDeletions: [],
    refs: [],
    gitDeletions: [],
    directoryDeletions: [],
  };
  const copiedKeys = new Set();
  for (const action of changes
    .filter(change => !isDeletion(change))
    .reverse()) {
    await yieldIfNeeded();
    copiedKeys.add(getNameKey(action.path));
    phases[getPhase(action)].push(action);
  }
  for (const action of changes.filter(isDeletion)) {
    await yieldIfNeeded();
    // The name is needed by a copy, after a change of type or of letter case.
    const key = getNameKey(action.path);
    const isBlocking = [key, ...getAncestorPaths(key)].some(path =>
      copiedKeys.has(path),
    );
    phases[isBlocking ? 'blockingDeletions' : getPhase(action)].push(action);
  }
  return Object.values(phases).flat();
}

/**
 * Returns `{side, paths}` if `changes` delete many files on one side, or every
 * file on this device, and otherwise null. A moved file is not a deletion.
 */
export function findBulkDeletion(changes, {local, remote}) {
  const sides = [
    {
      side: 'local',
      entries: local,
      sources: remote,
      deleteType: 'deleteLocal',
      copyType: 'download',
    },
    {
      side: 'remote',
      entries: remote,
      sources: local,
      deleteType: 'deleteRemote',
      copyType: 'upload',
    },
  ];
  for (const {side, entries, sources, deleteType, copyType} of sides) {
    const listPaths = type =>
      changes.filter(change => change.type === type).map(change => change.path);
    const copiedHashes = new Set(
      listPaths(copyType).map(path => sources.get(path).hash),
    );
    const paths = listPaths(deleteType);
    const fileCount = paths
      .map(path => entries.get(path).hash)
      .filter(
        hash => hash !== DIRECTORY_HASH && !copiedHashes.has(hash),
      ).length;
    const isEmptied =
      side === 'local' &&
      fileCount > 0 &&
      [...remote.values()].every(entry => entry.hash === DIRECTORY_HASH);
    if (fileCount >= BULK_DELETION_FILE_COUNT || isEmptied) {
      return {side, fileCount, paths};
    }
  }
  return null;
}
