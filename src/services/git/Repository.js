import {Mutex} from 'async-mutex';
import {normalizeProjectPath} from 'services/files/projectPaths';
import {AppError} from 'utils/AppError';
import * as branches from './operations/branches';
import {commit, undoCommit} from './operations/commit';
import {abortMerge, resolveConflict} from './operations/conflicts';
import {getFileDiff, listChangedFiles, readBaseText} from './operations/diff';
import {getCommit, getGraph, listCommits} from './operations/history';
import {initRepository} from './operations/init';
import {merge} from './operations/merge';
import * as remotes from './operations/remotes';
import * as staging from './operations/staging';
import * as stash from './operations/stash';
import {getStatus} from './operations/status';
import {movePath, removePaths} from './operations/trackedPaths';
import {recoverTransaction} from './workingTree/transaction';

// An unsaved file must not block an operation that uses no file.
const REFS_ONLY = {skipsSaving: true};

const normalizePaths = paths => paths.map(path => normalizeProjectPath(path));

async function rejectMissingRepository() {
  throw new AppError('GIT_NO_REPOSITORY', 'project has no .git/HEAD');
}

async function rejectExistingRepository() {
  throw new AppError('GIT_REPOSITORY_EXISTS', 'project has .git/HEAD');
}

/**
 * The git repository of one project, for the Git screen and the terminal alike.
 * Operations run one at a time; each is documented in operations/.
 */
export class Repository {
  constructor({createContext, guard, onChange}) {
    this.guard = guard;
    this.createContext = createContext;
    this.onChange = onChange;
    this.context = null;
    this.mutex = new Mutex();
  }

  /** Runs `task` while no git operation runs. */
  runExclusive(task) {
    return this.mutex.runExclusive(task);
  }

  getContext() {
    this.context ??= this.createContext();
    return this.context;
  }

  /** Frees the caches, unless an operation is using them. */
  releaseCaches() {
    if (!this.mutex.isLocked()) {
      this.context = null;
    }
  }

  /** Invalidates what is known about the content at `path`; a move or copy can keep size and time. */
  invalidatePath(path, changeType) {
    this.context?.indexFile.invalidateStats(path, {
      isRecursive: changeType !== 'written',
    });
  }

  /** Calls `operation(context)`, or `onMissing(context)` if there is no repository. */
  runOperation(
    operation,
    {onMissing = rejectMissingRepository, skipsRecovery, isMutation} = {},
  ) {
    return this.runExclusive(async () => {
      const context = this.getContext();
      await this.guard.prepareFiles();
      if (!(await context.refreshState())) {
        return onMissing(context);
      }
      if (!skipsRecovery) {
        await recoverTransaction(context);
      }
      return this.guard.runOperation(context, operation, {isMutation});
    });
  }

  /** Saves open documents, runs an operation, and reports a change even if it fails. */
  async runMutation(operation, {skipsSaving, ...options} = {}) {
    if (!skipsSaving) {
      await this.getContext().hooks.flushDocuments();
    }
    try {
      return await this.runOperation(operation, {...options, isMutation: true});
    } finally {
      this.onChange();
    }
  }

  getStatus() {
    return this.runOperation(getStatus, {onMissing: () => null});
  }

  initRepository() {
    return this.runMutation(rejectExistingRepository, {
      onMissing: initRepository,
    });
  }

  rebuildIndex() {
    return this.runMutation(staging.rebuildIndex, {skipsRecovery: true});
  }

  stagePaths(paths, options) {
    return this.runMutation(context =>
      staging.stagePaths(context, normalizePaths(paths), options),
    );
  }

  unstagePaths(paths) {
    return this.runMutation(context =>
      staging.unstagePaths(context, normalizePaths(paths)),
    );
  }

  discardPaths(paths, options) {
    return this.runMutation(context =>
      staging.discardPaths(context, normalizePaths(paths), options),
    );
  }

  removePaths(paths, options) {
    return this.runMutation(context =>
      removePaths(context, normalizePaths(paths), options),
    );
  }

  movePath(sourcePath, destinationPath) {
    return this.runMutation(context =>
      movePath(context, ...normalizePaths([sourcePath, destinationPath])),
    );
  }

  commit(options) {
    return this.runMutation(context => commit(context, options));
  }

  undoCommit() {
    return this.runMutation(undoCommit);
  }

  getFileDiff(change) {
    return this.runOperation(context => getFileDiff(context, change));
  }

  listChangedFiles(range) {
    return this.runOperation(context => listChangedFiles(context, range));
  }

  readBaseText(path) {
    return this.runOperation(context => readBaseText(context, path), {
      onMissing: () => null,
    });
  }

  listBranches() {
    return this.runOperation(branches.listBranches);
  }

  createBranch(name, options) {
    return this.runMutation(context =>
      branches.createBranch(context, name, options),
    );
  }

  switchBranch(target, options) {
    return this.runMutation(context =>
      branches.switchBranch(context, target, options),
    );
  }

  deleteBranch(name, options) {
    return this.runMutation(
      context => branches.deleteBranch(context, name, options),
      REFS_ONLY,
    );
  }

  merge(revision, options) {
    return this.runMutation(context => merge(context, revision, options));
  }

  resolveConflict(path, choice) {
    return this.runMutation(context => resolveConflict(context, path, choice));
  }

  abortMerge() {
    return this.runMutation(abortMerge);
  }

  listStashes() {
    return this.runOperation(stash.listStashes);
  }

  getStashFiles(index) {
    return this.runOperation(context => stash.getStashFiles(context, index));
  }

  pushStash(options) {
    return this.runMutation(context => stash.pushStash(context, options));
  }

  popStash(index, options) {
    return this.runMutation(context => stash.popStash(context, index, options));
  }

  dropStash(index) {
    return this.runMutation(
      context => stash.dropStash(context, index),
      REFS_ONLY,
    );
  }

  getGraph(options) {
    return this.runOperation(context => getGraph(context, options));
  }

  getCommit(revision) {
    return this.runOperation(context => getCommit(context, revision));
  }

  listCommits(options) {
    return this.runOperation(context => listCommits(context, options));
  }

  listRemotes() {
    return this.runOperation(remotes.listRemotes);
  }

  setRemote(url, name) {
    return this.runMutation(
      context => remotes.setRemote(context, url, name),
      REFS_ONLY,
    );
  }

  removeRemote(name) {
    return this.runMutation(
      context => remotes.removeRemote(context, name),
      REFS_ONLY,
    );
  }

  fetch(options) {
    return this.runMutation(
      context => remotes.fetch(context, options),
      REFS_ONLY,
    );
  }

  pull(options) {
    return this.runMutation(context => remotes.pull(context, options));
  }

  push(options) {
    return this.runMutation(
      context => remotes.push(context, options),
      REFS_ONLY,
    );
  }
}
