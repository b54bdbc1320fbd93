import {AppError} from 'utils/AppError';
import {createId} from 'utils/createId';
import {joinPath} from 'utils/paths';
import {MirrorRecords} from './MirrorRecords';

const OWN_PROVIDER_URI = /^content:\/\/[^/]*\.tabstop-projects\//;

/**
 * The CloudStore of Android, which has no cloud container. The container is a
 * directory of the app, mirrored to a `syncDirectory` that the user picks from
 * their own cloud app. Its projects stay editable while that is unreachable.
 */
export class SyncDirectoryStore {
  constructor(services) {
    this.services = services;
    this.storage = services.storage;
    // ProjectsProvider.kt shows this directory in the system file browser.
    this.containerPath = `${services.nativeModules.fileSystem.DocumentDirectoryPath}/cloud`;
    this.isContainerLocal = true;
    this.pollIntervalMs = 60_000;
  }

  /** Resolves with `{uri, name, deviceId}`, or with null until one is chosen. */
  getSyncDirectory() {
    return this.services.preferences.getValue('syncDirectory');
  }

  /** The hashes of the last sync belong to one directory, so a change discards them. */
  async setSyncDirectory({uri, name}) {
    if (OWN_PROVIDER_URI.test(uri)) {
      throw new AppError(
        'SYNC_DIRECTORY_INVALID',
        `uri is in the app's own provider: ${uri}`,
      );
    }
    const {database, preferences} = this.services;
    if (uri !== (await this.getSyncDirectory())?.uri) {
      await new MirrorRecords(database).deleteAllLinks();
      await preferences.setValue('syncDirectory', {
        uri,
        name,
        deviceId: createId(),
      });
    }
  }

  /** True before a directory is chosen, since turning sync on asks for one. */
  async isAvailable() {
    const syncDirectory = await this.getSyncDirectory();
    return (
      !syncDirectory ||
      (await this.services.nativeModules.documentTrees.getDocument(
        syncDirectory.uri,
      )) !== null
    );
  }

  async listRemoteNames() {
    const mirror = await this.loadMirror();
    await mirror.applyProjectDeletions();
    return (await mirror.listRemoteProjects()).map(document => document.name);
  }

  async canRejoin(sourcePath, name) {
    const mirror = await this.loadMirror();
    return (
      !(await this.storage.exists(joinPath(this.containerPath, name))) &&
      mirror.containsRemoteProject(sourcePath, name)
    );
  }

  moveIn(sourcePath, name) {
    return this.storage.move(sourcePath, joinPath(this.containerPath, name));
  }

  /** The cloud copy is the one in the sync directory, so the container's copy just moves. */
  async copyOut(project, destinationPath) {
    if (await this.getSyncDirectory()) {
      await (await this.loadMirror()).unlinkProject(project.id);
    }
    await this.storage.move(project.rootPath, destinationPath);
  }

  async syncProjectList({isEnabled}) {
    if (await this.getSyncDirectory()) {
      const mirror = await this.loadMirror();
      await mirror.applyProjectDeletions();
      if (isEnabled) {
        await mirror.downloadNewProjects();
      }
    }
  }

  async syncProject(project, options) {
    return (await this.loadMirror()).syncProject(project, options);
  }

  /** The container holds no placeholders. */
  async downloadProject() {}

  /** Answers a `bulkDeletion` of `syncProject` by restoring its files on the other side. */
  async rejectDeletion(projectId, {side, paths}) {
    const mirror = await this.loadMirror();
    await (side === 'project'
      ? mirror.unlinkProject(projectId)
      : mirror.forgetPaths(projectId, paths));
  }

  async loadMirror() {
    const syncDirectory = await this.getSyncDirectory();
    if (!syncDirectory) {
      throw new AppError(
        'SYNC_DIRECTORY_MISSING',
        'syncDirectory is not chosen',
      );
    }
    const {WorkspaceMirror} = await import('./WorkspaceMirror');
    return new WorkspaceMirror(this.services, {
      syncDirectory,
      containerPath: this.containerPath,
    });
  }
}
