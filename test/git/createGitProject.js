import {createTestDevice} from '../createTestDevice';
import {createTestProject, getFirstProject} from '../createTestProject';
import {commitWithGit, runGit, TEST_AUTHOR} from './runGit';

/** Adds the app's `repository`, and real git as `runGit` and `commitWithGit`, to a test project. */
export async function attachGit(project) {
  const git = await project.services.loadGit();
  const repository = git.getRepository(project.id);

  return {
    ...project,
    git,
    repository,
    runGit: (...args) => runGit(project.directory, ...args),
    commitWithGit: (contentsByPath, message) =>
      commitWithGit(project.directory, contentsByPath, message),
    restartApp: async () => attachGit(await project.restartApp()),

    /** Writes files and commits everything through the app. */
    async commitFiles(contentsByPath, message = 'Change files') {
      Object.entries(contentsByPath).forEach(([path, contents]) =>
        project.writeDiskFile(path, contents),
      );
      await repository.stagePaths(['']);
      return (await repository.commit({message})).oid;
    },
  };
}

/** Returns a project whose repository the app created, with `contentsByPath` committed on main. */
export async function createGitProject(contentsByPath, deviceOptions) {
  const project = await attachGit(await createTestProject({}, deviceOptions));
  await project.services.gitSettings.setAuthor(TEST_AUTHOR);
  await project.repository.initRepository();
  if (contentsByPath) {
    await project.commitFiles(contentsByPath, 'Initial commit');
  }
  return project;
}

/** Launches a device without projects. `clone(options)` resolves with a project like the above. */
export async function createCloningDevice(deviceOptions) {
  const device = createTestDevice(deviceOptions);
  const services = await device.launchApp();
  await services.gitSettings.setAuthor(TEST_AUTHOR);

  async function clone(options) {
    await (await services.loadGit()).cloneRepository(options);
    return attachGit(await getFirstProject(device, services));
  }

  return {device, services, clone};
}

export async function cloneGitProject(url, deviceOptions) {
  return (await createCloningDevice(deviceOptions)).clone({url});
}
