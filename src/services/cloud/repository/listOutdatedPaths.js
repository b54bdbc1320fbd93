import {findMergeBases} from 'services/git/history/ancestry';

async function findBaseOid(context, headOid, knownOid) {
  if (!knownOid || !headOid) {
    return null;
  }
  const [baseOid = null] = await findMergeBases(context, headOid, [knownOid]);
  return baseOid;
}

async function isOutdated(
  {disk, workingTree},
  index,
  {path, oldEntry, newEntry},
) {
  const indexEntry = index.get(path);
  if (
    oldEntry?.oid === newEntry?.oid ||
    workingTree.isOpaque(indexEntry ?? oldEntry ?? newEntry)
  ) {
    return false;
  }
  if (indexEntry?.oid === oldEntry?.oid) {
    return true;
  }
  const diskEntry = await disk.findEntry(path);
  if (!diskEntry) {
    return oldEntry === null;
  }
  return oldEntry !== null && workingTree.hasContent(path, diskEntry, oldEntry);
}

/**
 * Returns the paths that another device's commits changed, but whose file or
 * index entry is still as it was before them. Committing those would reverse
 * the commits. `knownOid` is the last HEAD that was complete on this device.
 */
export async function listOutdatedPaths(context, {headOid, knownOid}) {
  const {commits, trees} = context;
  const baseTreeOid = await commits.readTreeOid(
    await findBaseOid(context, headOid, knownOid),
  );
  const index = await context.readIndex();
  const paths = [];
  for (const change of await trees.diffTrees(
    baseTreeOid,
    await commits.readTreeOid(headOid),
  )) {
    if (await isOutdated(context, index, change)) {
      paths.push(change.path);
    }
    await context.disk.yieldIfNeeded();
  }
  return paths;
}
