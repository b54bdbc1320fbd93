import {Mutex} from 'async-mutex';
import {isInGitDirectory} from 'services/cloud/gitPaths';
import {encodeText, UTF_8} from 'services/documents/textCodec';
import {AppError} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {joinPath} from 'utils/paths';
import {
  DAY_MS,
  MAX_HISTORY_BYTES,
  MAX_VERSION_AGE_DAYS,
  MAX_VERSION_BYTES,
  MAX_VERSIONS_PER_FILE,
  PERIODIC_INTERVAL_MINUTES,
} from './historyLimits';
import {VersionRecords} from './VersionRecords';

const PERIODIC_REASONS = ['edit', 'diskChange'];
const PERIODIC_INTERVAL_MS = PERIODIC_INTERVAL_MINUTES * 60 * 1000;

// Pruning reads the whole table, so it waits until this much has been added.
const PRUNE_INTERVAL_BYTES = MAX_HISTORY_BYTES / 20;

/**
 * Earlier versions of files, outside every project: a row per version, and a
 * file per distinct content, named by its SHA-1.
 *
 * A version's `reason` names what replaced it. A periodic reason is recorded
 * once per interval, and its failure is only logged. For any other reason a
 * failure throws, so that the caller does not destroy the text.
 */
export class FileHistory {
  mutex = new Mutex();
  unprunedByteCount = 0;

  constructor(services) {
    const {database, directories, storage, events, prompts} = services;
    this.services = services;
    this.storage = storage;
    this.records = new VersionRecords(database);
    this.directory = joinPath(directories.support, 'History');

    events.on('filesChanged', ({projectId, type, path, previousPath}) => {
      if (type === 'moved') {
        this.mutex
          .runExclusive(() =>
            this.records.movePath(projectId, previousPath, path),
          )
          .catch(error => prompts.showError(error));
      }
    });
  }

  /** Returns `{id, projectId, path, hash, size, encoding, reason, createdAt}` rows, newest first. */
  listVersions(projectId, path) {
    return this.mutex.runExclusive(() =>
      this.records.listVersions(projectId, path),
    );
  }

  getContentPath({hash}) {
    return joinPath(this.directory, hash);
  }

  readVersionBytes(version) {
    return this.storage.readBytes(this.getContentPath(version));
  }

  /**
   * Keeps the file's bytes as they are on disk. A missing file adds no version.
   * One over MAX_VERSION_BYTES would displace many versions, so its copy goes to the trash.
   */
  saveFile(projectId, path, reason) {
    const files = this.services.projects.getFiles(projectId);
    return this.addVersion({projectId, path, reason}, async () => {
      const entry = await files.getEntry(path);
      if (!entry || entry.isDirectory) {
        return null;
      }
      if (entry.size > MAX_VERSION_BYTES) {
        await this.services.trash.addCopy(projectId, path, entry);
        return null;
      }
      return {
        size: entry.size,
        encoding: null,
        computeHash: () => files.hashFile(path),
        writeTo: async (contentPath, hash) => {
          await files.storage.copyFile(files.resolvePath(path), contentPath);
          // Another app can write between the hashing and the copy.
          if ((await this.storage.hashFile(contentPath)) !== hash) {
            await this.storage.remove(contentPath);
            throw new AppError('CHANGED_ON_DISK', `${path} differs from hash`);
          }
        },
      };
    });
  }

  /** Keeps `text`, which has its BOM and line endings, as a version of the file. */
  saveText(projectId, path, text, reason) {
    return this.addVersion({projectId, path, reason}, async () => {
      const bytes = await encodeText(text, UTF_8);
      return {
        size: bytes.length,
        encoding: UTF_8,
        computeHash: () => this.services.hashBytes(bytes),
        writeTo: contentPath => this.storage.writeBytes(contentPath, bytes),
      };
    });
  }

  /** Keeps the on-screen text of an editable TextDocument. */
  async saveDocument({projectId, path, content, isEditable}, reason) {
    if (isEditable) {
      await this.saveText(projectId, path, content.serialize(), reason);
    }
  }

  /** Applies the limits of age, count and size. */
  pruneVersions() {
    return this.mutex.runExclusive(() => this.deleteExcessVersions());
  }

  deleteProjectVersions(projectId) {
    return this.mutex.runExclusive(async () => {
      await this.records.deleteProject(projectId);
      await this.deleteUnusedContents();
    });
  }

  clearVersions() {
    return this.mutex.runExclusive(async () => {
      // The files go first, because a full disk may refuse the database write.
      await this.storage.remove(this.directory);
      await this.records.deleteAll();
    });
  }

  async addVersion(version, readContent) {
    try {
      await this.mutex.runExclusive(() =>
        this.storeVersion(version, readContent),
      );
    } catch (error) {
      if (!PERIODIC_REASONS.includes(version.reason)) {
        throw error;
      }
      console.warn(`no version of ${version.path} was kept: ${error.message}`);
    }
  }

  async storeVersion({projectId, path, reason}, readContent) {
    const latestVersion = await this.records.getLatestVersion(projectId, path);
    if (isInGitDirectory(path) || isWithinInterval(latestVersion, reason)) {
      return;
    }
    const content = await readContent();
    if (!content || content.size === 0) {
      return;
    }
    const hash = await content.computeHash();
    if (hash === latestVersion?.hash) {
      return;
    }

    const {size, encoding} = content;
    const contentPath = this.getContentPath({hash});
    if (!(await this.storage.exists(contentPath))) {
      await this.storage.createDirectory(this.directory);
      await content.writeTo(contentPath, hash);
      this.unprunedByteCount += size;
    }
    await this.records.insertVersion({
      projectId,
      path,
      hash,
      size,
      encoding,
      reason,
    });
    if (this.unprunedByteCount > PRUNE_INTERVAL_BYTES) {
      await this.deleteExcessVersions();
    }
  }

  async deleteExcessVersions() {
    this.unprunedByteCount = 0;
    await this.records.deleteExcess({
      minCreatedAt: Date.now() - MAX_VERSION_AGE_DAYS * DAY_MS,
      maxCountPerFile: MAX_VERSIONS_PER_FILE,
      maxByteCount: MAX_HISTORY_BYTES - PRUNE_INTERVAL_BYTES,
    });
    await this.deleteUnusedContents();
  }

  async deleteUnusedContents() {
    if (!(await this.storage.exists(this.directory))) {
      return;
    }
    const yieldIfNeeded = createTimeSlicer();
    const usedHashes = new Set(await this.records.listHashes());
    for (const {name} of await this.storage.listDirectory(this.directory)) {
      await yieldIfNeeded();
      if (!usedHashes.has(name)) {
        await this.storage.remove(joinPath(this.directory, name));
      }
    }
  }
}

function isWithinInterval(latestVersion, reason) {
  return (
    PERIODIC_REASONS.includes(reason) &&
    latestVersion?.reason === reason &&
    // The clock can be set back.
    Math.abs(Date.now() - latestVersion.createdAt) < PERIODIC_INTERVAL_MS
  );
}
