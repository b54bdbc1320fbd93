import {AppError} from 'utils/AppError';
import {createChange, isSameEntry, sortBytewise} from './entries';
import {HEAD_PATH} from './repositorySummary';
import {CommitStore, createSignature} from './storage/CommitStore';
import {Config} from './storage/Config';
import {
  createLibraryFileSystem,
  LIBRARY_ROOT,
} from './storage/createLibraryFileSystem';
import {IndexFile} from './storage/IndexFile';
import {ObjectStore} from './storage/ObjectStore';
import {ProjectDisk} from './storage/ProjectDisk';
import {RefStore} from './storage/RefStore';
import {TreeStore} from './storage/TreeStore';
import {WorkingTree} from './workingTree/WorkingTree';

const UNSUPPORTED_PATHS = [
  '.git/reftable',
  '.git/commondir',
  '.git/objects/info/alternates',
];

export const createUnsupportedError = reason =>
  new AppError('GIT_UNSUPPORTED_REPOSITORY', `repository has ${reason}`);

/** The stores and caches of one repository, which every operation receives. */
export class RepositoryContext {
  /** `hooks` has `flushDocuments()` and `notifyDiscard(paths)`. */
  constructor({files, journal, hooks, hashBytes, settings, loadHttpClient}) {
    Object.assign(this, {
      files,
      journal,
      hooks,
      hashBytes,
      settings,
      loadHttpClient,
    });
    this.disk = new ProjectDisk(files);
    this.libraryOptions = {
      fs: createLibraryFileSystem(this.disk),
      dir: LIBRARY_ROOT,
    };
    this.config = new Config(this.libraryOptions);
    this.refs = new RefStore(this.disk);
    this.objects = new ObjectStore(this.disk, hashBytes);
    this.trees = new TreeStore(this.objects);
    this.commits = new CommitStore(this);
    this.indexFile = new IndexFile(this.disk, hashBytes);
    this.workingTree = new WorkingTree(this);
    this.memos = new Map();
  }

  /** Forgets what another app may have changed. Returns false if there is no repository. */
  async refreshState() {
    const {disk} = this;
    disk.clearListings();
    this.objects.invalidatePacks();
    if ((await disk.findEntry('.git'))?.isDirectory === false) {
      throw createUnsupportedError('a .git file');
    }
    if (!(await disk.findEntry(HEAD_PATH))) {
      return false;
    }
    for (const path of UNSUPPORTED_PATHS) {
      if (await disk.findEntry(path)) {
        throw createUnsupportedError(path);
      }
    }
    if ((await this.config.getValue('extensions.objectformat')) === 'sha256') {
      throw createUnsupportedError('SHA-256 objects');
    }
    await this.commits.loadShallowOids();
    await this.workingTree.loadSettings();
    return true;
  }

  /** Returns the last result of `compute` under `name`, if `keys` are identical. */
  async memoize(name, keys, compute) {
    const memo = this.memos.get(name);
    if (memo?.keys.every((key, index) => key === keys[index])) {
      return memo.value;
    }
    const value = await compute();
    this.memos.set(name, {keys, value});
    return value;
  }

  /** Runs `task` while the editor cannot save, then refreshes tabs and tree. */
  changeFiles(task) {
    return this.files.applyChange({type: 'written', path: ''}, task);
  }

  async readHeadTreeOid() {
    return this.commits.readTreeOid((await this.refs.readHead()).oid);
  }

  async readIndex() {
    const index = await this.indexFile.readIfPresent();
    // Without this check, a lost index would stage the deletion of every file.
    if (
      !index &&
      (await this.trees.readTree(await this.readHeadTreeOid())).size > 0
    ) {
      throw new AppError('GIT_INDEX_DAMAGED', 'index is missing');
    }
    return index ?? new Map();
  }

  /** Returns the changes from a tree to `index`, without conflicted paths. */
  diffTreeToIndex(treeOid, index) {
    return this.memoize('indexChanges', [treeOid, index], async () => {
      const treeFiles = await this.trees.listFiles(treeOid);
      const changes = [];
      await this.disk.forEachInSlices(index, ([path, entry]) => {
        const treeEntry = treeFiles.get(path);
        if (
          !entry.stages &&
          !entry.isIntentToAdd &&
          !isSameEntry(treeEntry, entry)
        ) {
          changes.push(createChange(path, treeEntry, entry));
        }
      });
      await this.disk.forEachInSlices(treeFiles, ([path, treeEntry]) => {
        if (!index.has(path)) {
          changes.push(createChange(path, treeEntry, null));
        }
      });
      return sortBytewise(changes);
    });
  }

  async listStagedChanges(index) {
    return this.diffTreeToIndex(await this.readHeadTreeOid(), index);
  }

  /** Returns the signature of the repository's own user, else of the app's author, else of `fallback`. */
  async createCommitter(fallback) {
    const author = (await this.settings.getAuthor()) ?? fallback;
    const name = (await this.config.getValue('user.name')) || author?.name;
    const email = (await this.config.getValue('user.email')) || author?.email;
    if (!name || !email) {
      throw new AppError('GIT_AUTHOR_MISSING', 'author name or email is unset');
    }
    return createSignature({name, email});
  }
}
