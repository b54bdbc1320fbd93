import {getNameKey, isNameTooLong} from 'services/files/fileNames';
import {getAncestorPaths} from 'utils/paths';
import {createChange} from '../entries';
import {applyIndexChanges} from '../storage/IndexFile';

/** Returns a function that maps paths naming the same file on this volume to one key. */
export async function loadPathKeyFunction(disk) {
  return (await disk.isCaseInsensitive())
    ? getNameKey
    : path => path.normalize('NFC');
}

/** Records the spelling under which each file and directory is on disk. */
class SpellingTable {
  constructor(getPathKey) {
    this.getPathKey = getPathKey;
    this.spellings = new Map();
  }

  /** Returns false, and adds nothing, if a part of `filePath` is present under another spelling. */
  addPath(filePath) {
    const paths = [...getAncestorPaths(filePath), filePath];
    const keys = paths.map(this.getPathKey);
    const isColliding = (key, index) =>
      (this.spellings.get(key) ?? paths[index]) !== paths[index];
    if (keys.some(isColliding)) {
      return false;
    }
    keys.forEach((key, index) => this.spellings.set(key, paths[index]));
    return true;
  }
}

/**
 * Keeps files that this volume cannot hold out of `fileChanges`, and marks them
 * skip-worktree in `indexChanges`, so that they never count as deleted.
 */
export async function excludeUnwritablePaths(
  disk,
  index,
  {fileChanges, indexChanges},
) {
  const changes = fileChanges.map(change =>
    index.get(change.path)?.isSkipped
      ? createChange(change.path, null, change.newEntry)
      : change,
  );
  const isAddition = change => !change.oldEntry && change.newEntry;
  const isDeletion = change => change.oldEntry && !change.newEntry;
  if (!changes.some(change => isAddition(change) || isDeletion(change))) {
    return {
      fileChanges: changes.filter(change => change.newEntry),
      indexChanges,
    };
  }

  const getPathKey = await loadPathKeyFunction(disk);
  const table = new SpellingTable(getPathKey);
  const deletedKeys = new Set(
    changes.filter(isDeletion).map(({path}) => getPathKey(path)),
  );
  const changedPaths = new Set(changes.map(({path}) => path));
  const keptPaths = new Set(
    changes
      .filter(change => change.oldEntry && change.newEntry)
      .map(({path}) => path),
  );
  const newIndex = applyIndexChanges(index, indexChanges);
  const additions = changes.filter(isAddition);
  for (const [path, entry] of newIndex) {
    if (changedPaths.has(path) && !keptPaths.has(path)) {
      continue;
    }
    if (!entry.isSkipped) {
      table.addPath(path);
    } else if (deletedKeys.has(getPathKey(path))) {
      additions.push(createChange(path, null, entry));
    }
    await disk.yieldIfNeeded();
  }

  const result = {
    fileChanges: changes.filter(change => change.oldEntry),
    indexChanges: [...indexChanges],
  };
  for (const change of additions) {
    const {path, newEntry} = change;
    const entry = newIndex.get(path);
    // Only content that the index also holds may stay unwritten.
    const isTracked = entry?.oid === newEntry.oid;
    const isWritable =
      !path.split('/').some(isNameTooLong) && table.addPath(path);
    if (isWritable || !isTracked) {
      result.fileChanges.push(change);
    }
    if (isTracked && isWritable === Boolean(entry.isSkipped)) {
      const flaggedEntry = isWritable
        ? newEntry
        : {...newEntry, isSkipped: true};
      result.indexChanges.push({path, newEntry: flaggedEntry});
    }
    await disk.yieldIfNeeded();
  }
  return result;
}
