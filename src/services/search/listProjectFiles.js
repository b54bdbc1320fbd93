import {listUnignoredEntries} from 'services/files/walkUnignoredEntries';

/** Resolves with the paths of all files outside `.git` that no `.gitignore` excludes. Throws CANCELLED. */
export async function listProjectFiles(files, {signal} = {}) {
  const entries = await listUnignoredEntries(files, '', {signal});
  return entries.filter(entry => !entry.isDirectory).map(entry => entry.path);
}
