import {setImmediate} from 'node:timers/promises';
import {PLATFORMS} from '../createTestDevice';
import {runGit} from '../git/runGit';
import {
  assertInterleavings,
  EDITOR_ACTIONS,
  listLostTokens,
  openStressProject,
} from './assertInterleavings';

// A git operation takes about this many native calls.
const MAX_TICK_COUNT = 80;

const ACTIONS = {
  ...EDITOR_ACTIONS,
  pushStash: project => project.execute('git stash'),
  popStash: project => project.execute('git stash pop'),
  switchBranch: (project, number) =>
    project.execute(`git switch ${number % 2 ? 'main' : 'topic'}`),
  stashAndSwitch: (project, number) =>
    project.execute(
      `git stash -u; git switch ${number % 2 ? 'main' : 'topic'}`,
    ),
};

/** The branch "topic" changes a.txt and deletes b.txt. */
async function createBranchedProject(platform) {
  const project = await openStressProject(platform);
  await project.execute(
    'git add . && git commit -m base && git switch -c topic',
  );
  project.writeDiskFile('a.txt', 'a topic');
  project.removeDiskFile('b.txt');
  await project.execute('git add . && git commit -m topic && git switch main');
  // Typing can then fall between any two native calls.
  project.device.onHostCall = () => setImmediate();
  return project;
}

/** Returns the text of each file version that a branch or a stash entry holds. */
function readRepositoryTexts({directory}) {
  const listLines = (...args) =>
    runGit(directory, ...args)
      .split('\n')
      .filter(Boolean);
  const stashOids = listLines('stash', 'list', '--format=%H');
  const commitOids = listLines('rev-list', '--branches', ...stashOids);
  return listLines('grep', '-h', '.', ...commitOids);
}

async function checkDocuments({services: {documents}}) {
  for (const textDocument of documents.listDocuments()) {
    await documents.checkDocument(textDocument);
  }
  return documents.listDocuments();
}

test.each(PLATFORMS)(
  'on %s, no edit is lost by a stash, a pop or a branch switch',
  platform =>
    assertInterleavings({
      createProject: () => createBranchedProject(platform),
      actions: ACTIONS,
      maxTickCount: MAX_TICK_COUNT,
      runCount: 6,
      async verifyProject(project) {
        const textDocuments = await checkDocuments(project);
        const texts = [
          ...textDocuments
            .filter(textDocument => textDocument.isDirty)
            .map(textDocument => textDocument.text.toString()),
          ...Object.values(project.readDiskFiles()),
          ...readRepositoryTexts(project),
        ];

        expect(listLostTokens(project.tokens, texts)).toEqual([]);
        expect(project.toasts).toEqual([]);
      },
    }),
  300_000,
);
