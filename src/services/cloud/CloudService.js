import {Mutex} from 'async-mutex';
import {AppError, serializeError} from 'utils/AppError';
import {CloudLocation} from './CloudLocation';
import {isConflictPath} from './conflictNames';
import {isInGitDirectory, isRepairablePath} from './gitPaths';
import {ICloudStore} from './icloud/ICloudStore';
import {ProjectMover} from './ProjectMover';
import {lockRepository, repairAfterSync} from './repository/repositoryAccess';
import {SyncDirectoryStore} from './syncDirectory/SyncDirectoryStore';

const createStatus = (state, fields) => ({
  state,
  placeholderPaths: [],
  conflictPaths: [],
  ...fields,
});

/**
 * Cloud sync. `store` is the platform's CloudStore; docs/cloud-sync.md describes
 * that interface. Syncs and moves run one at a time.
 *
 * `events` emits "cloudStatusChanged" with `{projectId, status}`. A status is
 * `{state, placeholderPaths, conflictPaths, error?, bulkDeletion?}`, where
 * `state` is "synced", "syncing", "paused" (by `bulkDeletion`) or "failed".
 */
export class CloudService {
  constructor(services) {
    this.services = services;
    this.usesSyncDirectory = services.nativeModules.platform === 'android';
    this.store = this.usesSyncDirectory
      ? new SyncDirectoryStore(services)
      : new ICloudStore(services);
    this.mover = new ProjectMover(services, this.store);
    this.location = new CloudLocation(this);
    this.mutex = new Mutex();
  }

  isEnabled() {
    return this.services.preferences.getValue('cloudSync', false);
  }

  /** While on, new projects sync and other devices' projects appear. This moves no project. */
  setEnabled(isEnabled) {
    return this.services.preferences.setValue('cloudSync', isEnabled);
  }

  async isInUse() {
    const records = await this.services.projects.records.listRecords();
    return (
      records.some(record => record.storage === 'cloud') ||
      (await this.isEnabled()) ||
      this.mover.hasJournal()
    );
  }

  isAvailable() {
    return this.store.isAvailable().catch(error => {
      console.warn(`isAvailable failed: ${error.message}`);
      return false;
    });
  }

  /** Resolves with whether the container's projects can be used. */
  async prepareContainer() {
    const {isContainerLocal, storage, containerPath} = this.store;
    if (!isContainerLocal) {
      return this.isAvailable();
    }
    await storage.createDirectory(containerPath);
    return true;
  }

  /** Resolves with `{isAvailable, isEnabled, syncDirectoryName}`. */
  async getState() {
    const syncDirectory = this.usesSyncDirectory
      ? await this.store.getSyncDirectory()
      : null;
    return {
      isAvailable: await this.isAvailable(),
      isEnabled: await this.isEnabled(),
      syncDirectoryName: syncDirectory?.name ?? null,
    };
  }

  /** Android only. `pickedDirectory` is a result of `systemFiles.pickDirectory`. */
  setSyncDirectory(pickedDirectory) {
    return this.mutex.runExclusive(() =>
      this.store.setSyncDirectory(pickedDirectory),
    );
  }

  /** Moves a project into the container. `options.name` renames it. */
  async moveIn(projectId, options = {}) {
    await this.services.documents.flushDocuments();
    await this.mutex.runExclusive(async () => {
      await this.assertAvailable();
      const remoteNames = await this.store.listRemoteNames();
      await this.mover.moveProject(projectId, 'cloud', {
        ...options,
        remoteNames,
      });
    });
  }

  /** Makes a project local, and leaves its cloud copy. `options` are `{name, signal, onProgress}`. */
  async copyOut(projectId, options = {}) {
    await this.services.documents.flushDocuments();
    await this.mutex.runExclusive(async () => {
      if (await this.isAvailable()) {
        await this.updateStatus(projectId, {signal: options.signal});
      }
      await this.store.downloadProject(
        this.services.projects.getFiles(projectId),
        options,
      );
      await this.mover.moveProject(projectId, 'local', options);
    });
  }

  /** Moves a project that was just created into the container, if sync is on. It stays local on failure. */
  async adoptProject(project) {
    if (!(await this.isEnabled()) || !(await this.prepareContainer())) {
      return project;
    }
    try {
      // A running sync does not know this project, so there is no need to wait for it.
      await this.mover.moveProject(project.id, 'cloud');
    } catch (error) {
      this.services.prompts.showError(error);
    }
    return this.services.projects.getProject(project.id);
  }

  /** Syncs every cloud project. `options.isThorough` compares contents, whatever the sizes and times. */
  syncAllProjects(options = {}) {
    return this.mutex.runExclusive(async () => {
      await this.assertAvailable();
      for (const {id, storage} of await this.services.projects.listProjects()) {
        if (storage === 'cloud') {
          await this.updateStatus(id, options);
        }
      }
      await this.store.syncProjectList({isEnabled: await this.isEnabled()});
    });
  }

  /** Resolves with the project's status, which holds any failure. */
  syncProject(projectId, options = {}) {
    return this.mutex.runExclusive(() => this.updateStatus(projectId, options));
  }

  /** Carries out the `bulkDeletion` of a paused project. */
  async approveDeletion(projectId, {side, paths}) {
    await (side === 'project'
      ? this.mutex.runExclusive(async () => {
          await this.store.rejectDeletion(projectId, {side});
          await this.services.projects.deleteProject(projectId);
        })
      : this.syncProject(projectId, {approvedPaths: paths}));
  }

  /** Restores the files of a paused project's `bulkDeletion` on the side that lacks them. */
  rejectDeletion(projectId, bulkDeletion) {
    return this.mutex.runExclusive(async () => {
      await this.store.rejectDeletion(projectId, bulkDeletion);
      await this.updateStatus(projectId, {});
    });
  }

  async updateStatus(projectId, options) {
    const status = await this.runSync(projectId, options).catch(error =>
      createStatus('failed', {error: serializeError(error)}),
    );
    this.reportStatus(projectId, status);
    return status;
  }

  reportStatus(projectId, status) {
    this.services.events.emit('cloudStatusChanged', {projectId, status});
  }

  async runSync(projectId, options) {
    const project = await this.services.projects.getProject(projectId);
    // The project stopped syncing while this request waited.
    if (project.storage !== 'cloud') {
      return createStatus('synced');
    }
    const {
      paths,
      placeholderPaths = [],
      bulkDeletion,
      isTransferring,
      isOverQuota,
    } = await this.store.syncProject(project, {
      ...options,
      onTransfer: () => this.reportStatus(projectId, createStatus('syncing')),
      lockRepository: task => lockRepository(this.services, projectId, task),
    });
    // Repairing now keeps the copies from reaching other devices. It needs every file.
    if (
      paths.some(isRepairablePath) &&
      placeholderPaths.length === 0 &&
      !bulkDeletion
    ) {
      await repairAfterSync(this.services, projectId);
    }
    const fields = {
      placeholderPaths: placeholderPaths.filter(
        path => !isInGitDirectory(path),
      ),
      conflictPaths: paths.filter(
        path => isConflictPath(path) && !isInGitDirectory(path),
      ),
    };
    if (bulkDeletion) {
      return createStatus('paused', {...fields, bulkDeletion});
    }
    if (isOverQuota) {
      return createStatus('failed', {
        ...fields,
        error: {code: 'CLOUD_FULL', details: {}},
      });
    }
    return createStatus(isTransferring ? 'syncing' : 'synced', fields);
  }

  async assertAvailable() {
    if (!(await this.isAvailable())) {
      throw new AppError('CLOUD_UNAVAILABLE', 'isAvailable is false');
    }
  }
}
