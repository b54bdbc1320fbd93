import {throwIfCancelled} from 'utils/AppError';
import {createId} from 'utils/createId';
import {getMovedPath, getParentPath, joinPath} from 'utils/paths';
import {getNameKey} from './fileNames';
import {walkDirectory} from './walkDirectory';

/**
 * Calls `populate(temporaryPath)` on a new directory and then moves it to
 * `destinationPath`, so that a failure leaves no partial directory there.
 */
export async function publishDirectory(storage, destinationPath, populate) {
  const temporaryPath = storage.createTemporaryPath();
  try {
    await storage.createDirectory(temporaryPath);
    await populate(temporaryPath);
    await storage.move(temporaryPath, destinationPath);
  } catch (error) {
    await storage.remove(temporaryPath);
    throw error;
  }
}

/**
 * Copies the contents of `sourcePath` into the existing directory
 * `destinationPath`, and calls `onProgress(copiedCount, totalCount)` per entry.
 * Android's copyFile rejects directories, so the recursion is done here.
 */
export async function copyDirectoryContents(
  storage,
  sourcePath,
  destinationPath,
  {signal, onProgress} = {},
) {
  const entries = [];
  for await (const entry of walkDirectory(storage, sourcePath, {signal})) {
    entries.push(entry);
  }
  for (const [index, entry] of entries.entries()) {
    throwIfCancelled(signal);
    const copyPath = getMovedPath(entry.path, sourcePath, destinationPath);
    if (entry.isDirectory) {
      await storage.createDirectory(copyPath);
    } else {
      await storage.copyFile(entry.path, copyPath);
    }
    onProgress?.(index + 1, entries.length);
  }
}

/** Like `storage.move`, but also changes only the letter case on a case-insensitive volume. */
export async function moveEntry(storage, sourcePath, destinationPath) {
  if (getNameKey(sourcePath) !== getNameKey(destinationPath)) {
    await storage.move(sourcePath, destinationPath);
    return;
  }
  // The intermediate path is a sibling, so an interruption leaves the entry visible.
  const intermediatePath = joinPath(
    getParentPath(sourcePath),
    `renaming-${createId()}`,
  );
  await storage.move(sourcePath, intermediatePath);
  try {
    await storage.move(intermediatePath, destinationPath);
  } catch (error) {
    await storage.move(intermediatePath, sourcePath);
    throw error;
  }
}
