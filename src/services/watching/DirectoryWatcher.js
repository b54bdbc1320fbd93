import {getEntryStamp} from 'services/files/getEntryStamp';
import {waitForDelay} from 'utils/waitForDelay';

// From this size, listing, comparing and storing a directory exceed one time slice together.
const LARGE_DIRECTORY_ENTRY_COUNT = 1000;

const MISSING_DIRECTORY_CODES = ['NOT_FOUND', 'NOT_DIRECTORY'];

async function yieldIfLarge(entries) {
  if (entries?.length >= LARGE_DIRECTORY_ENTRY_COUNT) {
    await waitForDelay(0);
  }
}

/**
 * Reads single directories, and emits "directoryRead" on `events` with
 * `{projectId, path, entries, changedPaths}`. `changedPaths` holds the entries
 * added, modified or removed since the last read, and is empty on the first.
 */
export class DirectoryWatcher {
  stampsByDirectory = new Map();

  constructor({projects, documents, events}) {
    this.projects = projects;
    this.documents = documents;
    this.events = events;
  }

  /** Resolves with the entries, or null if the directory is gone. Open files in it are checked. */
  async readDirectory(projectId, path) {
    const entries = await this.listEntries(projectId, path);
    await yieldIfLarge(entries);
    const directoryKey = `${projectId}/${path}`;
    const stamps = new Map(
      entries?.map(entry => [entry.path, getEntryStamp(entry)]),
    );
    const previousStamps = this.stampsByDirectory.get(directoryKey) ?? stamps;
    this.stampsByDirectory.set(directoryKey, stamps);
    const changedPaths = [
      ...new Set([...stamps.keys(), ...previousStamps.keys()]),
    ].filter(
      entryPath => stamps.get(entryPath) !== previousStamps.get(entryPath),
    );

    await yieldIfLarge(entries);
    this.events.emit('directoryRead', {projectId, path, entries, changedPaths});
    await this.documents.checkDirectory(projectId, path, entries ?? []);
    return entries;
  }

  async listEntries(projectId, path) {
    try {
      return await this.projects.getFiles(projectId).listDirectory(path);
    } catch (error) {
      if (MISSING_DIRECTORY_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  }
}
