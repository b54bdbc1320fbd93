import {AppError, throwIfCancelled} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getBaseName, getParentPath} from 'utils/paths';
import {isGitIndex} from '../gitPaths';
import {DIRECTORY_HASH, findBulkDeletion, planSync} from './planSync';

const MAX_PASS_COUNT = 5;

const isLocalChange = ({type}) => type === 'download' || type === 'deleteLocal';

const hasSameFields = (entry, otherEntry) =>
  Object.keys(entry).every(key => entry[key] === otherEntry?.[key]);

/**
 * Makes a LocalTree and a RemoteTree equal, by comparing both with the hashes
 * of the last sync. Each step is recorded once it is complete, so the next
 * sync continues after an interruption.
 */
export class ProjectMirror {
  constructor({localTree, remoteTree, records, remoteName}) {
    this.localTree = localTree;
    this.remoteTree = remoteTree;
    this.records = records;
    this.remoteName = remoteName;
  }

  /**
   * Resolves with `{paths, bulkDeletion}`. With a `bulkDeletion`, nothing was
   * deleted; pass its paths as `approvedPaths` to proceed. `isThorough` hashes
   * every file, and `lockRepository(task)` keeps git idle while local files change.
   * `onTransfer()` runs if there is anything to transfer.
   */
  async sync({
    approvedPaths = [],
    lockRepository = task => task(),
    ...options
  } = {}) {
    const approvedPathSet = new Set(approvedPaths);
    for (let passNumber = 1; passNumber <= MAX_PASS_COUNT; passNumber++) {
      const trees = await this.scanTrees(options);
      const {kept, forgotten, conflicts, changes} = await planSync(trees);
      await this.saveUnchanged(kept, forgotten, trees.baseline);
      if (conflicts.length > 0) {
        await this.renameConflicts(conflicts, trees);
        continue;
      }
      const confirmedChanges = await this.dropUnconfirmedDeletions(
        changes,
        trees,
      );
      const unapprovedChanges = confirmedChanges.filter(
        ({path}) => !approvedPathSet.has(path),
      );
      const bulkDeletion = findBulkDeletion(unapprovedChanges, trees);
      const applyChanges = () =>
        this.applyChanges(confirmedChanges, trees.baseline, options);
      if (
        bulkDeletion ||
        (await (confirmedChanges.some(isLocalChange)
          ? lockRepository(applyChanges)
          : applyChanges()))
      ) {
        return {paths: [...this.localTree.entries.keys()], bulkDeletion};
      }
    }
    throw new AppError(
      'SYNC_FAILED',
      `files changed during each of ${MAX_PASS_COUNT} passes`,
    );
  }

  /** Returns whether this device has every remote file, with equal contents. */
  async containsRemoteFiles() {
    const {local, remote} = await this.scanTrees({isThorough: true});
    return [...remote].every(
      ([path, {hash}]) =>
        hash === DIRECTORY_HASH ||
        isGitIndex(path) ||
        local.get(path)?.hash === hash,
    );
  }

  /** Returns whether `tree` has a file that was added or edited since the last sync. */
  async hasEdits(tree) {
    const baseline = await this.records.getBaseline(this.remoteName);
    const entries = await tree.scan(baseline, {isThorough: true});
    return [...entries].some(
      ([path, {hash}]) =>
        !isGitIndex(path) && baseline.get(path)?.hash !== hash,
    );
  }

  async scanTrees(options) {
    const baseline = await this.records.getBaseline(this.remoteName);
    const remote = await this.remoteTree.scan(baseline, options);
    const local = await this.localTree.scan(baseline, options);
    return {baseline, remote, local};
  }

  // The next pass sees a new file and an edit against a deletion, and keeps both.
  async renameConflicts(conflicts, {local, remote}) {
    const namesByParent = new Map(
      conflicts.map(({path}) => [getParentPath(path), []]),
    );
    for (const path of [...local.keys(), ...remote.keys()]) {
      namesByParent.get(getParentPath(path))?.push(getBaseName(path));
    }
    for (const {path} of conflicts) {
      const tree =
        remote.get(path).hash === DIRECTORY_HASH
          ? this.localTree
          : this.remoteTree;
      await tree.renameAsConflict(path, namesByParent.get(getParentPath(path)));
    }
  }

  async dropUnconfirmedDeletions(changes, {baseline, remote}) {
    const listedUris = new Set(
      [...remote.values()].map(entry => entry.document.uri),
    );
    const confirmedChanges = [];
    for (const change of changes) {
      if (
        change.type !== 'deleteLocal' ||
        !(await this.remoteTree.mayStillExist(
          baseline.get(change.path),
          listedUris,
        ))
      ) {
        confirmedChanges.push(change);
      }
    }
    return confirmedChanges;
  }

  /** Returns false, and stops, at a path that has changed since the scan. */
  async applyChanges(changes, baseline, {signal, onTransfer}) {
    if (changes.length > 0) {
      onTransfer?.();
    }
    try {
      for (const change of changes) {
        throwIfCancelled(signal);
        if (!(await this.applyChange(change, baseline.get(change.path)))) {
          return false;
        }
      }
      return true;
    } finally {
      if (changes.some(isLocalChange)) {
        this.localTree.files.onChange({type: 'written', path: ''});
      }
    }
  }

  async applyChange({type, path}, baseEntry) {
    const isApplied = await {
      upload: () => this.uploadEntry(path),
      download: () => this.downloadEntry(path),
      deleteLocal: () => this.localTree.deleteEntry(path),
      deleteRemote: () => this.remoteTree.deleteEntry(path),
    }[type]();

    if (isApplied) {
      await (this.localTree.entries.has(path)
        ? this.records.saveEntries(this.remoteName, [this.describeEntry(path)])
        : this.records.deleteEntries(this.remoteName, [path]));
      return true;
    }
    if (baseEntry) {
      // The stamps hid a change, so the next pass hashes both sides.
      await this.records.saveEntries(this.remoteName, [
        {...baseEntry, localStamp: null, remoteStamp: null},
      ]);
    }
    // A directory that is not empty yet waits for a later sync.
    return type.startsWith('delete') && baseEntry.hash === DIRECTORY_HASH;
  }

  async uploadEntry(path) {
    const {hash} = this.localTree.entries.get(path);
    if (hash === DIRECTORY_HASH) {
      return this.remoteTree.putDirectory(path);
    }
    const snapshotPath = await this.localTree.createSnapshot(path);
    if (!snapshotPath) {
      return false;
    }
    const isUploaded = await this.remoteTree.putFile(path, snapshotPath, hash);
    await this.localTree.files.storage.remove(snapshotPath);
    return isUploaded;
  }

  async downloadEntry(path) {
    const {hash} = this.remoteTree.entries.get(path);
    if (hash === DIRECTORY_HASH) {
      return this.localTree.putDirectory(path);
    }
    const downloadPath = await this.remoteTree.getDownloadPath(path);
    return (
      downloadPath !== null && this.localTree.putFile(path, downloadPath, hash)
    );
  }

  async saveUnchanged(kept, forgotten, baseline) {
    const yieldIfNeeded = createTimeSlicer();
    const entries = [];
    for (const {path} of kept) {
      await yieldIfNeeded();
      const entry = this.describeEntry(path);
      if (!hasSameFields(entry, baseline.get(path))) {
        entries.push(entry);
      }
    }
    await this.records.saveEntries(this.remoteName, entries);
    if (forgotten.length > 0) {
      await this.records.deleteEntries(
        this.remoteName,
        forgotten.map(({path}) => path),
      );
    }
  }

  describeEntry(path) {
    const local = this.localTree.entries.get(path);
    const remote = this.remoteTree.entries.get(path);
    return {
      path,
      hash: local.hash,
      localStamp: local.stamp,
      remoteStamp: remote.stamp,
      remoteUri: remote.document.uri,
    };
  }
}
