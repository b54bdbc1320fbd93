// The parts of sync that involve git. Git is loaded only for a project with a repository.

async function findRepository({projects, loadGit}, projectId) {
  const hasRepository = await projects.getFiles(projectId).exists('.git');
  return hasRepository ? (await loadGit()).getRepository(projectId) : null;
}

/** Runs `task` while git is idle in the project. */
export async function lockRepository(services, projectId, task) {
  const repository = await findRepository(services, projectId);
  return repository ? repository.runExclusive(task) : task();
}

/** Runs an empty git operation, before which RepositoryGuard repairs the repository. */
export async function repairAfterSync(services, projectId) {
  const repository = await findRepository(services, projectId);
  const doNothing = () => {};
  await repository.runOperation(doNothing, {onMissing: doNothing});
  services.events.emit('gitChanged', {projectId});
}

/** Marks the HEAD of a project that is about to sync as complete. Call it inside `lockRepository`. */
export async function recordRepositoryHead(services, projectId) {
  const repository = await findRepository(services, projectId);
  if (!repository) {
    return;
  }
  const context = repository.getContext();
  try {
    if (await context.refreshState()) {
      await repository.guard.recordHead(context);
    }
  } catch (error) {
    // A repository that git refuses still syncs as files.
    if (!error.code?.startsWith('GIT_')) {
      throw error;
    }
  }
}
