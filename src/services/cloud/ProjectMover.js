import {getUnusedName, isNameTaken} from 'services/files/fileNames';
import {AppError, throwIfCancelled} from 'utils/AppError';
import {
  lockRepository,
  recordRepositoryHead,
} from './repository/repositoryAccess';

const JOURNAL_KEY = 'cloudMove';

/**
 * Moves a project between the local and cloud locations. The project keeps its
 * id, and with it its tabs, breakpoints and conversations. One atomic rename
 * commits a move; a journal lets the record follow after an interruption.
 */
export class ProjectMover {
  constructor(services, store) {
    this.services = services;
    this.store = store;
  }

  /** Throws CLOUD_NAME_TAKEN, whose `details.unusedName` can be passed as `name`. */
  async moveProject(
    projectId,
    storage,
    {name, remoteNames = [], ...options} = {},
  ) {
    const {projects} = this.services;
    const project = await projects.getProject(projectId);
    const files = projects.getFiles(projectId);
    const target = {...project, storage, name: name ?? project.name};
    const takenNames = [...remoteNames, ...(await this.listNames(storage))];
    const isTaken = isNameTaken(target.name, takenNames);

    const commitMove = async () => {
      throwIfCancelled(options.signal);
      if (
        isTaken &&
        !(
          storage === 'cloud' &&
          (await this.store.canRejoin(project.rootPath, target.name))
        )
      ) {
        throw await this.createNameError(target.name, takenNames);
      }
      if (storage === 'cloud') {
        await recordRepositoryHead(this.services, projectId);
      }
      await this.saveJournal({source: project, target});
      await (storage === 'cloud'
        ? this.store.moveIn(project.rootPath, target.name, {
            isRejoining: isTaken,
          })
        : this.store.copyOut(project, projects.getRootPath(target), options));
      projects.attachFiles(target);
      await this.recoverMove();
      // A getProject during that update attaches the previous directory.
      projects.attachFiles(target);
    };

    await lockRepository(this.services, projectId, () =>
      projects.mutex.runExclusive(() =>
        files.applyChange({type: 'written', path: ''}, commitMove),
      ),
    );
  }

  /** Points the record at the project's directory if the journal's move was committed. */
  async recoverMove() {
    const {preferences, projects} = this.services;
    const journal = await preferences.getValue(JOURNAL_KEY);
    if (!journal) {
      return;
    }
    const {source, target} = journal;
    const hasDirectory = record =>
      projects.locations[record.storage].storage.exists(
        projects.getRootPath(record),
      );
    const isCommitted =
      (await hasDirectory(target)) &&
      (target.storage === 'local' || !(await hasDirectory(source)));
    if (isCommitted) {
      await projects.records.saveLocation(target.id, target);
    }
    await preferences.setValue(JOURNAL_KEY, null);
  }

  async hasJournal() {
    return (await this.services.preferences.getValue(JOURNAL_KEY)) !== null;
  }

  saveJournal({source, target}) {
    const pickLocation = ({id, name, storage}) => ({id, name, storage});
    return this.services.preferences.setValue(JOURNAL_KEY, {
      source: pickLocation(source),
      target: pickLocation(target),
    });
  }

  async listNames(storageName) {
    const {storage, directory} = this.services.projects.locations[storageName];
    return (await storage.listDirectory(directory)).map(entry => entry.name);
  }

  async createNameError(name, takenNames) {
    const records = await this.services.projects.records.listRecords();
    const names = [...takenNames, ...records.map(record => record.name)];
    const unusedName = getUnusedName(name, names, number => ` ${number + 1}`, {
      isDirectory: true,
    });
    return new AppError(
      'CLOUD_NAME_TAKEN',
      `name exists at the destination: ${name}`,
      {name, unusedName},
    );
  }
}
