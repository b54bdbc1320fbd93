import {RepositoryGuard} from 'services/cloud/repository/RepositoryGuard';
import {installGlobals} from './installGlobals';
import {cloneRepository} from './operations/clone';
import {parseRemoteUrl} from './remoteUrls';
import {Repository} from './Repository';
import {RepositoryContext} from './RepositoryContext';
import {JournalStore} from './workingTree/JournalStore';

/** Git for every project. `services.events` emits "gitChanged" with `{projectId}`. */
export class GitService {
  constructor(services) {
    installGlobals(services.hashBytes);
    this.services = services;
    this.repositories = new Map();
    this.discardListeners = [];

    // Git's own writes are reported for the root, and invalidate their paths themselves.
    services.events.on('filesChanged', ({projectId, type, path}) => {
      if (path !== '') {
        this.repositories.get(projectId)?.invalidatePath(path, type);
      }
    });
  }

  /** `listener({projectId, paths, isDeletion})` is awaited before uncommitted content is discarded. */
  addDiscardListener(listener) {
    this.discardListeners.push(listener);
  }

  /** Returns the project's one Repository. Other projects give up their caches. */
  getRepository(projectId) {
    for (const [otherId, repository] of this.repositories) {
      if (otherId !== projectId) {
        repository.releaseCaches();
      }
    }
    if (!this.repositories.has(projectId)) {
      this.repositories.set(projectId, this.createRepository(projectId));
    }
    return this.repositories.get(projectId);
  }

  /** Creates a project from a remote. A failure or cancellation leaves nothing behind. */
  async cloneRepository({url, name, ...options}) {
    const projectName = name ?? parseRemoteUrl(url).name;
    return this.services.projects.createProject(projectName, files =>
      cloneRepository(this.createContext({files}), url, options),
    );
  }

  createRepository(projectId) {
    const {services} = this;
    const hooks = {
      flushDocuments: () =>
        services.documents.flushDocuments(
          services.documents.listDocuments(projectId),
        ),
      notifyDiscard: async (paths, {isDeletion = false} = {}) => {
        for (const listener of paths.length > 0 ? this.discardListeners : []) {
          await listener({projectId, paths, isDeletion});
        }
      },
    };
    return new Repository({
      createContext: () =>
        this.createContext({
          files: services.projects.getFiles(projectId),
          journal: new JournalStore(services.preferences, projectId),
          hooks,
        }),
      guard: new RepositoryGuard(services, projectId),
      onChange: () => services.events.emit('gitChanged', {projectId}),
    });
  }

  createContext(projectDependencies) {
    const {hashBytes, gitSettings, loadHttpClient} = this.services;
    return new RepositoryContext({
      ...projectDependencies,
      hashBytes,
      loadHttpClient,
      settings: gitSettings,
    });
  }
}
