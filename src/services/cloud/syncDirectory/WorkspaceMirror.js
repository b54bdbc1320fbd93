import {getProjectNameError, isNameTaken} from 'services/files/fileNames';
import {ProjectFiles} from 'services/files/ProjectFiles';
import {publishDirectory} from 'services/files/transferEntries';
import {AppError} from 'utils/AppError';
import {joinPath} from 'utils/paths';
import {getConflictName} from '../conflictNames';
import {DocumentProvider} from './DocumentProvider';
import {LocalTree} from './LocalTree';
import {MirrorRecords} from './MirrorRecords';
import {ProjectMirror} from './ProjectMirror';
import {RemoteTree} from './RemoteTree';

const isProjectDirectory = ({isDirectory, name}) =>
  isDirectory && !getProjectNameError(name);

const findByName = (items, name) => items.find(item => item.name === name);
const getNames = items => items.map(item => item.name);

/** Pairs the container's projects with the directories of `syncDirectory`, and mirrors each pair. */
export class WorkspaceMirror {
  constructor(services, {syncDirectory, containerPath}) {
    this.services = services;
    this.syncDirectory = syncDirectory;
    this.containerPath = containerPath;
    this.provider = new DocumentProvider(services);
    this.records = new MirrorRecords(services.database);
  }

  listRemoteProjects() {
    return this.provider.listChildren(this.syncDirectory, isProjectDirectory);
  }

  /** Returns whether `directory` already has every file of the remote project `name`. */
  async containsRemoteProject(directory, name) {
    const root = findByName(await this.listRemoteProjects(), name);
    return (
      Boolean(root) &&
      this.withMirror(this.createFiles(directory), root, mirror =>
        mirror.containsRemoteFiles(),
      )
    );
  }

  /** Deletes the remote copy of each project that the user deleted, unless another device has edited it. */
  async applyProjectDeletions() {
    const {projects} = this.services;
    const listedProjects = await projects.listProjects();
    const records = await projects.records.listRecords();

    for (const {remoteName, projectId} of await this.records.listLinks()) {
      if (
        listedProjects.some(
          ({id, storage}) => id === projectId && storage === 'cloud',
        )
      ) {
        continue;
      }
      const downloadedProject =
        projectId === null && findByName(listedProjects, remoteName);
      if (downloadedProject?.storage === 'cloud') {
        await this.records.saveLink(remoteName, downloadedProject.id);
        continue;
      }
      // A record without a directory means that another app removed it; the project downloads again.
      if (projectId !== null && !records.some(({id}) => id === projectId)) {
        await this.deleteRemoteProject(remoteName);
      }
      await this.records.deleteLink(remoteName);
    }
  }

  async deleteRemoteProject(remoteName) {
    const root = findByName(await this.listRemoteProjects(), remoteName);
    if (
      root &&
      !(await this.withMirror(null, root, mirror =>
        mirror.hasEdits(mirror.remoteTree),
      ))
    ) {
      await this.provider.deleteDocument(root);
    }
  }

  /** Downloads each remote project that this device lacks. A project appears only when complete. */
  async downloadNewProjects() {
    const {projects, storage} = this.services;
    const linkedNames = (await this.records.listLinks()).map(
      link => link.remoteName,
    );

    for (const root of await this.listRemoteProjects()) {
      if (
        isNameTaken(root.name, [
          ...linkedNames,
          ...getNames(await projects.listProjects()),
        ])
      ) {
        continue;
      }
      await this.records.saveLink(root.name, null);
      await publishDirectory(
        storage,
        joinPath(this.containerPath, root.name),
        directory =>
          this.withMirror(this.createFiles(directory), root, mirror =>
            mirror.sync(),
          ),
      );
      const cloudProjects = (await projects.listProjects()).filter(
        project => project.storage === 'cloud',
      );
      await this.records.saveLink(
        root.name,
        findByName(cloudProjects, root.name).id,
      );
    }
  }

  /** Resolves as `ProjectMirror.sync` does. A missing remote project is a bulk deletion of the side "project". */
  async syncProject(project, options) {
    const files = this.services.projects.getFiles(project.id);
    const link = await this.findLink(project.id);
    const remoteProjects = await this.listRemoteProjects();
    let root = link && findByName(remoteProjects, link.remoteName);

    if (link && !root) {
      const isEdited =
        project.name !== link.remoteName ||
        (await this.withMirror(files, {name: link.remoteName}, mirror =>
          mirror.hasEdits(mirror.localTree),
        ));
      if (!isEdited) {
        return {
          paths: [],
          bulkDeletion: {side: 'project', fileCount: 0, paths: []},
        };
      }
      await this.records.deleteLink(link.remoteName);
    }
    if (!root) {
      root = await this.linkProject(project, remoteProjects);
    } else if (root.name !== project.name) {
      root = await this.renameRemoteProject(project, root, remoteProjects);
    }
    return this.withMirror(files, root, mirror => mirror.sync(options));
  }

  async linkProject(project, remoteProjects) {
    const isLinked = (await this.records.listLinks()).some(
      link => link.remoteName === project.name,
    );
    const canRejoin =
      !isLinked &&
      (await this.containsRemoteProject(project.rootPath, project.name));
    const root = canRejoin
      ? findByName(remoteProjects, project.name)
      : await this.provider.createDirectory(
          this.syncDirectory,
          await this.claimName(project, remoteProjects),
        );
    await this.records.deleteLink(root.name);
    await this.records.saveLink(root.name, project.id);
    return root;
  }

  async renameRemoteProject(project, root, remoteProjects) {
    const name = await this.claimName(
      project,
      remoteProjects.filter(document => document !== root),
    );
    const renamedRoot = await this.provider.renameDocument(root, name);
    await this.records.renameLink(root.name, renamedRoot.name);
    return renamedRoot;
  }

  /** Returns the project's name. If one of `remoteProjects` has it, the project is renamed, never merged. */
  async claimName(project, remoteProjects) {
    const {projects} = this.services;
    if (!isNameTaken(project.name, getNames(remoteProjects))) {
      return project.name;
    }
    const takenNames = getNames([
      ...remoteProjects,
      ...(await projects.listProjects()),
    ]);
    const name = getConflictName(project.name, takenNames, {isDirectory: true});
    if (getProjectNameError(name)) {
      throw new AppError(
        'SYNC_NAME_REFUSED',
        `name is taken: ${project.name}`,
        {name: project.name},
      );
    }
    await projects.renameProject(project.id, name);
    return name;
  }

  /** Makes the next sync treat `paths` as new, so that it restores them on the other side. */
  async forgetPaths(projectId, paths) {
    await this.records.deleteEntries(
      (await this.findLink(projectId)).remoteName,
      paths,
    );
  }

  async unlinkProject(projectId) {
    const link = await this.findLink(projectId);
    if (link) {
      await this.records.deleteLink(link.remoteName);
    }
  }

  async findLink(projectId) {
    return (await this.records.listLinks()).find(
      link => link.projectId === projectId,
    );
  }

  createFiles(rootDirectory) {
    return new ProjectFiles({
      storage: this.services.storage,
      rootDirectory,
      onChange: () => {},
    });
  }

  async withMirror(files, root, task) {
    const {storage} = this.services;
    const temporaryDirectory = storage.createTemporaryPath();
    const {provider, records} = this;
    const {deviceId} = this.syncDirectory;
    try {
      await storage.createDirectory(temporaryDirectory);
      return await task(
        new ProjectMirror({
          localTree: new LocalTree({files, temporaryDirectory}),
          remoteTree: new RemoteTree({
            provider,
            root,
            deviceId,
            temporaryDirectory,
          }),
          records,
          remoteName: root.name,
        }),
      );
    } finally {
      await storage.remove(temporaryDirectory);
    }
  }
}
