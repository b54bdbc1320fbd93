/** Runs `task` while git is idle in the project. Git is not loaded for a project without a repository. */
export async function lockRepository(services, projectId, task) {
  if (!(await services.projects.getFiles(projectId).exists('.git'))) {
    return task();
  }
  const git = await services.loadGit();
  return git.getRepository(projectId).runExclusive(task);
}
