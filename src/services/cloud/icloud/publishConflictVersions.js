import {getBaseName, getParentPath, joinPath} from 'utils/paths';
import {getConflictName, getOriginalPath} from '../conflictNames';

async function hasEqualCopy(files, path, siblings, hash) {
  const copies = siblings.filter(
    entry => !entry.isDirectory && getOriginalPath(entry.path) === path,
  );
  const hashes = await Promise.all(
    copies.map(entry => files.hashFile(entry.path)),
  );
  return hashes.includes(hash);
}

/**
 * Turns each conflict version of `path` into a sibling "name (conflict).ext".
 * A version is resolved only once its contents exist as a file, so an
 * interruption loses nothing and a repeat adds no second copy. This takes no
 * lock of `files` and reports no change.
 */
export async function publishConflictVersions(iCloud, files, path) {
  const parentPath = getParentPath(path);
  const {storage} = files;
  const absolutePath = files.resolvePath(path);
  for (const versionPath of await iCloud.listConflictVersions(absolutePath)) {
    const temporaryPath = storage.createTemporaryPath();
    await storage.createDirectory(getParentPath(temporaryPath));
    await iCloud.copyConflictVersion(absolutePath, versionPath, temporaryPath);

    const siblings = await files.listDirectory(parentPath);
    if (
      await hasEqualCopy(
        files,
        path,
        siblings,
        await storage.hashFile(temporaryPath),
      )
    ) {
      await storage.remove(temporaryPath);
    } else {
      const name = getConflictName(
        getBaseName(path),
        siblings.map(entry => entry.name),
      );
      await storage.move(
        temporaryPath,
        files.resolvePath(joinPath(parentPath, name)),
      );
    }
    await iCloud.resolveConflictVersion(absolutePath, versionPath);
  }
}
