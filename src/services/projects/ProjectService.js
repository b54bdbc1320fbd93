import {Mutex} from 'async-mutex';
import {
  getProjectNameError,
  isSystemDirectoryName,
} from 'services/files/fileNames';
import {ProjectFiles} from 'services/files/ProjectFiles';
import {moveEntry, publishDirectory} from 'services/files/transferEntries';
import {AppError} from 'utils/AppError';
import {joinPath} from 'utils/paths';
import {ProjectRecords} from './ProjectRecords';

/**
 * The workspace: each top-level directory of a location is a project. The disk
 * decides which projects exist, and the database adds their metadata. A record
 * outlives a missing directory, so its drafts return if the directory does.
 *
 * `locations` maps a project's `storage` value to `{directory, storage}`. The
 * cloud location adds `prepareScan`, `isListed` and `adoptProject`; while it
 * cannot be listed, its projects have `isUnavailable`.
 */
export class ProjectService {
  constructor({database, locations, events, history, trash}) {
    this.records = new ProjectRecords(database);
    this.locations = locations;
    this.events = events;
    this.history = history;
    this.trash = trash;
    this.filesByProjectId = new Map();
    /** Names of projects being added, whose new directories are not renames. */
    this.pendingNames = new Set();
    this.mutex = new Mutex();
  }

  /** Rescans every location and returns the projects found. */
  listProjects() {
    return this.mutex.runExclusive(() => this.scanLocations());
  }

  async getProject(projectId) {
    const records = await this.records.listRecords();
    const record = records.find(({id}) => id === projectId);
    if (!record) {
      throw new AppError('NOT_FOUND', `projectId has no record: ${projectId}`);
    }
    return this.attachFiles(record);
  }

  /** Returns the ProjectFiles of a project that this service has returned. */
  getFiles(projectId) {
    return this.filesByProjectId.get(projectId);
  }

  /**
   * Creates a project. `populate(files)` fills it outside the workspace,
   * so a failure or cancellation leaves no partial project.
   */
  createProject(name, populate) {
    const {storage} = this.locations.local;
    return this.addProject(name, (rootPath, projectName) =>
      publishDirectory(storage, rootPath, async rootDirectory => {
        await populate?.(
          new ProjectFiles({storage, rootDirectory, onChange: () => {}}),
        );
        assertNameAvailable(projectName, await this.listProjects());
      }),
    );
  }

  /** Moves the directory at `sourcePath` into the workspace as a project. A failed move leaves it there. */
  adoptDirectory(name, sourcePath) {
    return this.addProject(name, rootPath =>
      this.locations.local.storage.move(sourcePath, rootPath),
    );
  }

  async addProject(name, createRootDirectory) {
    const projectName = name.normalize('NFC');
    assertNameAvailable(projectName, await this.listProjects());
    await this.records.deleteStaleRecord(projectName, 'local');

    this.pendingNames.add(projectName);
    try {
      await createRootDirectory(
        joinPath(this.locations.local.directory, projectName),
        projectName,
      );
      const projects = await this.listProjects();
      const project = projects.find(entry => entry.name === projectName);
      return await this.locations.cloud.adoptProject(project);
    } finally {
      this.pendingNames.delete(projectName);
    }
  }

  renameProject(projectId, name) {
    const projectName = name.normalize('NFC');
    return this.mutex.runExclusive(async () => {
      const projects = await this.scanLocations();
      assertNameAvailable(
        projectName,
        projects.filter(({id}) => id !== projectId),
      );
      const project = await this.getProject(projectId);
      const renamedProject = {...project, name: projectName};
      const files = this.getFiles(projectId);

      return files.mutex.runExclusive(async () => {
        await moveEntry(
          files.storage,
          project.rootPath,
          this.getRootPath(renamedProject),
        );
        await this.records.saveLocation(projectId, renamedProject);
        return this.attachFiles(renamedProject);
      });
    });
  }

  /** Moves the project to Recently deleted. */
  deleteProject(projectId) {
    return this.mutex.runExclusive(async () => {
      await this.trash.addEntry(projectId, '');
      await this.records.deleteRecord(projectId);
      this.filesByProjectId.delete(projectId);
    });
  }

  async scanLocations() {
    const isCloudListable = await this.locations.cloud.prepareScan();
    const records = await this.records.listRecords();
    const projects = [];
    for (const storageName of Object.keys(this.locations)) {
      const locationRecords = records.filter(
        record => record.storage === storageName,
      );
      const listedNames = projects.map(project => project.name);
      projects.push(
        ...(storageName === 'cloud' && !isCloudListable
          ? locationRecords.map(record => ({...record, isUnavailable: true}))
          : await this.scanLocation(storageName, locationRecords, listedNames)),
      );
    }
    return projects.map(record => this.attachFiles(record));
  }

  async scanLocation(storageName, records, listedNames) {
    const location = this.locations[storageName];
    const entries = await location.storage.listDirectory(location.directory);
    const names = entries
      .filter(entry => entry.isDirectory && !isSystemDirectoryName(entry.name))
      .map(entry => entry.name)
      .filter(name => location.isListed?.(name, records, listedNames) ?? true);
    const missingRecords = new Set(
      records.filter(record => !names.includes(record.name)),
    );

    const presentRecords = [];
    for (const name of names) {
      presentRecords.push(
        records.find(record => record.name === name) ??
          (await this.adoptRenamedRecord(name, missingRecords)) ??
          (await this.records.insertRecord(name, storageName)),
      );
    }
    return presentRecords;
  }

  /** Treats a new directory as a rename by another app if it has a missing project's open files. */
  async adoptRenamedRecord(name, missingRecords) {
    if (this.pendingNames.has(name)) {
      return null;
    }
    for (const record of missingRecords) {
      const renamedRecord = {...record, name};
      const {storage} = this.locations[record.storage];
      const rootPath = this.getRootPath(renamedRecord);
      const presenceFlags = await Promise.all(
        record.openTabs.map(path => storage.exists(joinPath(rootPath, path))),
      );
      if (presenceFlags.length > 0 && presenceFlags.every(Boolean)) {
        missingRecords.delete(record);
        await this.records.saveLocation(record.id, renamedRecord);
        return renamedRecord;
      }
    }
    return null;
  }

  getRootPath(record) {
    return joinPath(this.locations[record.storage].directory, record.name);
  }

  /** Points the project's one ProjectFiles at its current directory, and returns the project. */
  attachFiles(record) {
    const rootPath = this.getRootPath(record);
    const location = {
      storage: this.locations[record.storage].storage,
      rootDirectory: rootPath,
    };
    const files = this.getFiles(record.id);
    if (files) {
      Object.assign(files, location);
    } else {
      const onChange = change =>
        this.events.emit('filesChanged', {projectId: record.id, ...change});
      const recovery = {
        saveVersion: (path, reason) =>
          this.history.saveFile(record.id, path, reason),
        moveToTrash: path => this.trash.addEntry(record.id, path),
      };
      this.filesByProjectId.set(
        record.id,
        new ProjectFiles({...location, onChange, recovery}),
      );
    }
    return {...record, rootPath};
  }
}

function assertNameAvailable(name, projects) {
  const error = getProjectNameError(
    name,
    projects.map(project => project.name),
  );
  if (error) {
    throw error;
  }
}
