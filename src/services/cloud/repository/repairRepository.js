import {getUnusedName} from 'services/files/fileNames';
import {rebuildIndex} from 'services/git/operations/staging';
import {getBranchPath} from 'services/git/storage/RefStore';
import {joinPath} from 'utils/paths';
import {getOriginalGitPath, isGitIndex, isRepairablePath} from '../gitPaths';

async function listFilePaths(disk, directoryPath, shouldEnter) {
  const paths = [];
  for (const {name, isDirectory} of (
    await disk.listDirectory(directoryPath)
  ).values()) {
    const path = joinPath(directoryPath, name);
    if (!isDirectory) {
      paths.push(path);
    } else if (shouldEnter(path)) {
      paths.push(...(await listFilePaths(disk, path, shouldEnter)));
    }
  }
  return paths;
}

async function listConflictCopies(disk) {
  // The 256 object directories are many native calls, and an object never conflicts with itself.
  const shouldEnter = path =>
    !/^\.git\/(?:objects\/[^/ ]+|logs\/refs\/.+|hooks|lfs|modules)$/.test(path);
  return (await listFilePaths(disk, '.git', shouldEnter)).filter(
    isRepairablePath,
  );
}

/** Returns the `{name, oid}` of each commit that a copy of `originalPath` points to. */
function parseTips(originalPath, text) {
  const findMatches = pattern => [...text.matchAll(pattern)];
  if (originalPath === '.git/packed-refs') {
    return findMatches(/^([0-9a-f]{40}) refs\/(?:heads|tags)\/(.+)$/gm).map(
      ([, oid, name]) => ({name, oid}),
    );
  }
  if (originalPath === '.git/logs/refs/stash') {
    return findMatches(/^[0-9a-f]{40} ([0-9a-f]{40}) /gm).map(([, oid]) => ({
      name: 'stash',
      oid,
    }));
  }
  // The next fetch restores a remote-tracking ref.
  if (originalPath.startsWith('.git/refs/remotes/')) {
    return [];
  }
  const name =
    originalPath === '.git/HEAD'
      ? 'detached'
      : originalPath.replace(/^\.git\/refs\/(?:heads\/|tags\/)?/, '');
  return findMatches(/^[0-9a-f]{40}\b/g).map(([oid]) => ({name, oid}));
}

async function createConflictBranches({disk, refs}, tips) {
  const stashLog = (await disk.readText('.git/logs/refs/stash')) ?? '';
  for (const {name, oid} of tips) {
    const branches = await refs.listRefs('refs/heads/');
    const keptRefs = [...branches, ...(await refs.listRefs('refs/tags/'))];
    if (keptRefs.some(ref => ref.oid === oid) || stashLog.includes(oid)) {
      continue;
    }
    const getSuffix = number =>
      number === 1 ? '-conflict' : `-conflict-${number}`;
    const branchName = getUnusedName(
      name,
      branches.map(branch => branch.name),
      getSuffix,
      {isDirectory: true},
    );
    await disk.writeText(getBranchPath(branchName), `${oid}\n`);
  }
}

async function repairCopy(context, path) {
  const {disk} = context;
  const originalPath = getOriginalGitPath(path);
  if (!(await disk.findEntry(originalPath))) {
    await disk.writeBytes(
      originalPath,
      await disk.readBytes(path, (await disk.findEntry(path)).size),
    );
  } else if (
    !isGitIndex(originalPath) &&
    !originalPath.startsWith('.git/objects/')
  ) {
    await createConflictBranches(
      context,
      parseTips(originalPath, await disk.readText(path)),
    );
  }
  await disk.remove(path);
}

async function isIndexDamaged(context) {
  try {
    await context.readIndex();
    return false;
  } catch (error) {
    if (error.code === 'GIT_INDEX_DAMAGED') {
      return true;
    }
    throw error;
  }
}

/**
 * Removes the conflict copies that sync leaves inside .git. Each commit that
 * only a copy points to gets a branch "name-conflict" first. The index is
 * rebuilt if it is damaged, or may belong to another commit than HEAD.
 */
export async function repairRepository(context, {hasHeadMoved}) {
  const copyPaths = await listConflictCopies(context.disk);
  const isIndexCopy = path => isGitIndex(getOriginalGitPath(path));
  const indexCopyPaths = copyPaths.filter(isIndexCopy);
  const otherCopyPaths = copyPaths.filter(path => !isIndexCopy(path));

  for (const path of otherCopyPaths) {
    await repairCopy(context, path);
  }
  const hasRefConflict = otherCopyPaths.some(path =>
    /^\.git\/(?:HEAD|refs\/heads)/.test(getOriginalGitPath(path)),
  );
  if (
    hasRefConflict ||
    (indexCopyPaths.length > 0 && hasHeadMoved) ||
    (await isIndexDamaged(context))
  ) {
    await rebuildIndex(context);
  }
  for (const path of indexCopyPaths) {
    await repairCopy(context, path);
  }
}
