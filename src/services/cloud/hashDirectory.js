import {walkDirectory} from 'services/files/walkDirectory';
import {isGitIndex} from './gitPaths';

/** Returns a Map from the relative path of each file, except git's index, to its hash. */
export async function hashDirectory(storage, directory) {
  const hashes = new Map();
  for await (const entry of walkDirectory(storage, directory)) {
    const path = entry.path.slice(directory.length + 1);
    if (!entry.isDirectory && !isGitIndex(path)) {
      hashes.set(path, await storage.hashFile(entry.path));
    }
  }
  return hashes;
}
