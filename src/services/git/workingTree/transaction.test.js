import fs from 'node:fs';
import {createTemporaryDirectory} from 'test/cleanup';
import {PLATFORMS} from 'test/createTestDevice';
import {cloneGitProject, createGitProject} from 'test/git/createGitProject';
import {startGitServer} from 'test/git/startGitServer';
import {interruptHostCall} from 'test/interruptHostCall';
import {AppError} from 'utils/AppError';

const WRITING_METHODS = ['writeFile', 'moveFile', 'mkdir', 'unlink', 'run'];
const BASE_FILES = {edited: 'base\n', changed: 'base', deleted: 'base'};
const INCOMING_FILES = {changed: 'incoming', 'new/added': 'incoming'};
const SAVED_TEXT = 'saved edit\n';

/** Answers a repeated request from memory, so that hundreds of pulls start no process. */
function createReplayingFetch(responses) {
  return async (url, options) => {
    const key = `${url} ${options.body}`;
    if (!responses.has(key)) {
      const response = await fetch(url, options);
      responses.set(key, [
        await response.arrayBuffer(),
        {headers: response.headers},
      ]);
    }
    return new Response(...responses.get(key));
  };
}

async function createBranchedProject(platform) {
  const project = await createGitProject(BASE_FILES, {platform});
  await project.repository.createBranch('topic', {shouldSwitch: true});
  project.removeDiskFile('deleted');
  await project.commitFiles(INCOMING_FILES);
  await project.repository.switchBranch('main');
  return project;
}

async function createEditedProject(platform) {
  const project = await createGitProject(BASE_FILES, {platform});
  project.writeDiskFile('edited', SAVED_TEXT);
  await project.repository.stagePaths(['edited']);
  return project;
}

// `hasEdit` means that the file "edited" holds SAVED_TEXT, which must survive.
const SCENARIOS = {
  commit: {
    hasEdit: true,
    createProject: createEditedProject,
    runOperation: repository => repository.commit({message: 'Edit'}),
  },
  checkout: {
    createProject: createBranchedProject,
    runOperation: repository => repository.switchBranch('topic'),
  },
  'stash push': {
    hasEdit: true,
    createProject: createEditedProject,
    runOperation: repository => repository.pushStash(),
  },
  'stash pop': {
    hasEdit: true,
    async createProject(platform) {
      const project = await createEditedProject(platform);
      await project.repository.pushStash();
      return project;
    },
    runOperation: repository => repository.popStash(),
  },
  pull: {
    hasEdit: true,
    async createProject(platform) {
      const server = await startGitServer({files: BASE_FILES});
      const responses = new Map();
      const nativeModules = {fetch: createReplayingFetch(responses)};
      const project = await cloneGitProject(server.url, {
        platform,
        nativeModules,
      });
      server.commitFiles({changed: 'incoming'});
      responses.clear();
      project.writeDiskFile('edited', SAVED_TEXT);
      return project;
    },
    runOperation: repository => repository.pull({autoStash: true}),
  },
};

// A termination before a read leaves the same disk as one before the next write.
const FAULTS = {
  failure: {
    mode: 'fail',
    // Git has no other state in memory, and this is much quicker than a launch.
    restartGit(project) {
      project.repository.releaseCaches();
      return project;
    },
  },
  termination: {
    isTarget: ({methodName}) => WRITING_METHODS.includes(methodName),
    mode: 'kill',
    restartGit: project => project.restartApp(),
  },
};

/** Runs `task` with `fault` at its target call number `callIndex`. Returns false if there is none. */
async function runWithFault(device, fault, callIndex, task) {
  let taskError = null;
  const didInject = await interruptHostCall(device, {...fault, callIndex}, () =>
    task().catch(error => {
      taskError = error;
      throw error;
    }),
  );
  if (taskError && !(taskError instanceof AppError)) {
    expect(taskError.message).toBe(
      `injected failure at callIndex ${callIndex}`,
    );
  }
  return didInject;
}

async function readStashedTexts(repository) {
  const texts = [];
  for (const {index} of await repository.listStashes()) {
    for (const change of await repository.getStashFiles(index)) {
      texts.push((await repository.getFileDiff(change)).newText);
    }
  }
  return texts;
}

/** Returns what must be exactly as before or as after the operation, and where the edit is. */
async function readState(project) {
  const {branch, headMessage, staged, unstaged} =
    await project.repository.getStatus();
  const {edited, ...otherFiles} = project.readDiskFiles();
  const otherChanges = [...staged, ...unstaged].filter(
    ({path}) => path !== 'edited',
  );
  return {
    checkout: {branch, headMessage, otherFiles, otherChanges},
    editedTexts: [edited, ...(await readStashedTexts(project.repository))],
  };
}

async function verifyEveryCall(scenario, platform, fault) {
  let project = await scenario.createProject(platform);
  project.writeDiskFile('untracked', 'untracked');
  const template = createTemporaryDirectory();
  fs.cpSync(project.directory, template, {recursive: true});
  const stateBefore = await readState(project);
  await scenario.runOperation(project.repository);
  const stateAfter = await readState(project);
  expect(stateAfter).not.toEqual(stateBefore);
  const checkedLayouts = new Set();

  let callIndex = 0;
  for (let didInject = true; didInject; callIndex++) {
    fs.rmSync(project.directory, {recursive: true});
    fs.cpSync(template, project.directory, {recursive: true});
    const {repository} = project;
    repository.releaseCaches();
    didInject = await runWithFault(project.device, fault, callIndex, () =>
      scenario.runOperation(repository),
    );

    project = await fault.restartGit(project);
    const {checkout, editedTexts} = await readState(project);
    expect([stateBefore.checkout, stateAfter.checkout]).toContainEqual(
      checkout,
    );
    expect(editedTexts).toContain(
      scenario.hasEdit ? SAVED_TEXT : BASE_FILES.edited,
    );

    const fileCount = fs.readdirSync(project.getDiskPath('.git'), {
      recursive: true,
    }).length;
    const layout = JSON.stringify([checkout, editedTexts, fileCount]);
    if (!checkedLayouts.has(layout)) {
      checkedLayouts.add(layout);
      expect(project.runGit('fsck', '--strict', '--no-dangling')).toBe('');
    }
  }
  expect(callIndex).toBeGreaterThan(5);
}

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(Object.keys(SCENARIOS))('%s', name => {
    test.each(Object.keys(FAULTS))(
      'loses nothing after a %s at any native call',
      faultName =>
        verifyEveryCall(SCENARIOS[name], platform, FAULTS[faultName]),
      180_000,
    );
  });
});

test('a file edited after an interrupted checkout is not rolled back', async () => {
  const project = await createBranchedProject('ios');
  const fault = {
    ...FAULTS.termination,
    isTarget: ({methodName, args}) =>
      methodName === 'writeFile' && args[0].endsWith('.git/index'),
  };
  await runWithFault(project.device, fault, 0, () =>
    project.repository.switchBranch('topic'),
  );
  project.writeDiskFile('changed', SAVED_TEXT);

  const {repository} = await project.restartApp();

  expect((await repository.getStatus()).branch).toBe('main');
  expect(project.readDiskFiles()).toEqual({...BASE_FILES, changed: SAVED_TEXT});
});

test('a checkout on a full disk is rolled back once there is space', async () => {
  const project = await createBranchedProject('android');
  const {fileSystem} = project.device.hosts;
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  fileSystem.setDiskFull(true);
  await expect(project.repository.switchBranch('topic')).rejects.toMatchObject({
    code: 'DISK_FULL',
  });
  warn.mockRestore();

  fileSystem.setDiskFull(false);

  expect(await project.repository.getStatus()).toMatchObject({
    branch: 'main',
    staged: [],
    unstaged: [],
  });
  expect(project.readDiskFiles()).toEqual(BASE_FILES);
});
