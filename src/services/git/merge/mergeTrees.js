import {Buffer} from 'buffer';
import {isBinary} from 'services/files/isBinary';
import {AppError} from 'utils/AppError';
import {getAncestorPaths} from 'utils/paths';
import {isRegularFile, isSameEntry, isTree} from '../entries';
import {findMergeBases} from '../history/ancestry';
import {MAX_TEXT_BYTES} from '../limits';
import {mergeText} from './mergeText';

const isUtf8 = bytes => Buffer.from(bytes.toString()).equals(bytes);

/** Returns the `{base, current, incoming}` bytes, or null if they cannot be merged by lines. */
async function readMergeableSides({objects, workingTree}, path, stages) {
  const [base, current, incoming] = stages;
  const {filter, merge} = await workingTree.attributes.getAttributes(path);
  const isMergeDisabled = filter || merge === false || merge === 'binary';
  if (isMergeDisabled || ![current, incoming].every(isRegularFile)) {
    return null;
  }
  const sides = {
    base: isRegularFile(base)
      ? await objects.readBlob(base.oid)
      : Buffer.alloc(0),
    current: await objects.readBlob(current.oid),
    incoming: await objects.readBlob(incoming.oid),
  };
  const isText = bytes => bytes.length <= MAX_TEXT_BYTES && !isBinary(bytes);
  return Object.values(sides).every(isText) ? sides : null;
}

// The editor opens other encodings read-only, so their markers could not be removed.
const isEditable = sides => isUtf8(sides.current) && isUtf8(sides.incoming);

/** Returns true if a conflict between `stages` is shown with markers in the file. */
export async function canShowMarkers(context, path, stages) {
  const sides = await readMergeableSides(context, path, stages);
  return Boolean(sides) && isEditable(sides);
}

/** Returns the value of the side that changed it, or undefined if both did. */
function pickChangedValue([base, current, incoming]) {
  if (current === incoming || incoming === base) {
    return current;
  }
  return current === base ? incoming : undefined;
}

/** Returns `{newEntry, stages?}` for a path that both sides changed. */
async function mergeEntries(context, path, stages, labels) {
  const [, current, incoming] = stages;
  const unmergedResult = {newEntry: current ?? incoming, stages};
  const mode = pickChangedValue(stages.map(entry => entry?.mode));
  const oid = pickChangedValue(stages.map(entry => entry?.oid));
  if (oid && mode && [current, incoming].every(isRegularFile)) {
    return {newEntry: {oid, mode}};
  }
  const sides = await readMergeableSides(context, path, stages);
  if (!sides) {
    return unmergedResult;
  }
  const {bytes, hasConflict} = await mergeText(sides, labels);
  if (hasConflict && !isEditable(sides)) {
    return unmergedResult;
  }
  const newEntry = {
    oid: await context.objects.writeObject('blob', bytes),
    mode: mode ?? current.mode,
  };
  return hasConflict || !mode ? {newEntry, stages} : {newEntry};
}

export const createDirectoryConflictError = paths =>
  new AppError(
    'GIT_DIRECTORY_CONFLICT',
    `paths are both file and directory: ${paths}`,
    {paths},
  );

async function assertNoDirectoryConflict({trees}, currentOid, changes) {
  const deletedPaths = new Set(
    changes.filter(change => !change.newEntry).map(({path}) => path),
  );
  const paths = new Set();
  for (const {path} of changes.filter(change => !change.oldEntry)) {
    for (const ancestorPath of getAncestorPaths(path)) {
      const entry = await trees.findEntry(currentOid, ancestorPath);
      if (entry && !isTree(entry) && !deletedPaths.has(ancestorPath)) {
        paths.add(ancestorPath);
      }
    }
    const entry = await trees.findEntry(currentOid, path);
    const files = isTree(entry)
      ? await trees.listFiles(entry.oid, `${path}/`)
      : new Map();
    if ([...files.keys()].some(filePath => !deletedPaths.has(filePath))) {
      paths.add(path);
    }
  }
  if (paths.size > 0) {
    throw createDirectoryConflictError([...paths]);
  }
}

/**
 * Merges three trees without touching any file, and returns the changes to the
 * current tree. A conflict also has `stages`, and its `newEntry` is the file to show.
 */
export async function mergeTrees(
  context,
  {baseOid, currentOid, incomingOid},
  labels,
) {
  const {trees, disk} = context;
  const changes = [];
  for (const change of await trees.diffTrees(baseOid, incomingOid)) {
    const {path, oldEntry: base, newEntry: incoming} = change;
    const found = await trees.findEntry(currentOid, path);
    const current = isTree(found) ? null : found;
    if (isSameEntry(current, base)) {
      changes.push(change);
    } else if (!isSameEntry(current, incoming)) {
      const result = await mergeEntries(
        context,
        path,
        [base, current, incoming],
        labels,
      );
      changes.push({path, oldEntry: current, ...result});
    }
    await disk.yieldIfNeeded();
  }
  await assertNoDirectoryConflict(context, currentOid, changes);
  return changes;
}

/** Returns the tree to merge against. Several bases are merged into one, as git does. */
export async function createBaseTree(context, baseOids) {
  const {commits, trees} = context;
  let treeOid = await commits.readTreeOid(baseOids[0]);
  for (let index = 1; index < baseOids.length; index++) {
    const oid = baseOids[index];
    const ancestorOids = await findMergeBases(
      context,
      oid,
      baseOids.slice(0, index),
    );
    const treeOids = {
      baseOid: await createBaseTree(context, ancestorOids),
      currentOid: treeOid,
      incomingOid: await commits.readTreeOid(oid),
    };
    const changes = await mergeTrees(context, treeOids, ['base', 'base']);
    // A conflict without markers keeps its base, so that neither side wins silently.
    const baseChanges = changes.map(({path, oldEntry, newEntry, stages}) => ({
      path,
      newEntry:
        stages && (!oldEntry || isSameEntry(oldEntry, newEntry))
          ? stages[0]
          : newEntry,
    }));
    treeOid = await trees.updateTree(treeOid, baseChanges);
  }
  return treeOid;
}

export const toIndexChange = ({path, newEntry, stages}) => ({
  path,
  newEntry: stages ? {stages} : newEntry,
});

export const listConflictPaths = changes =>
  changes.filter(change => change.stages).map(({path}) => path);
