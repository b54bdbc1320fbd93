// Shared by the tests that start actions without waiting for earlier ones.
import fc from 'fast-check';
import {setImmediate} from 'node:timers/promises';
import {appBackgrounded, appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {treeRefreshRequested} from 'store/tree/treeSlice';
import {runCleanupTasks} from '../cleanup';
import {TEST_AUTHOR} from '../git/runGit';
import {openTestProject} from '../openTestProject';
import {attachShell} from '../shell/createTestShell';

// Each file starts with its own letter, and each typed token repeats the letter
// of the text that was on screen, so a token in the wrong file shows.
const FILES = {'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c'};

export const pickItem = (items, number) => items[number % items.length];
export const pickDiskPath = (project, number) =>
  pickItem(Object.keys(project.readDiskFiles()), number);

/** Each action takes the project and a random number, and may return a promise. */
export const EDITOR_ACTIONS = {
  typeToken(project) {
    const text = project.page.getText();
    if (text) {
      const token = ` ${text[0]}${project.tokens.length};`;
      project.tokens.push(token);
      project.page.appendText(token);
    }
  },
  switchTab: (project, number) =>
    project.dispatch(
      fileOpenRequested({path: pickDiskPath(project, number) ?? 'a.txt'}),
    ),
  commitAll: project => project.execute('git add . && git commit -m step'),
  pollDisk: project => project.dispatch(treeRefreshRequested()),
  backgroundApp(project) {
    project.dispatch(appBackgrounded());
    project.dispatch(appForegrounded());
  },
};

/** Returns an open project with a shell, an empty repository, and a.txt on screen. */
export async function openStressProject(platform) {
  const project = attachShell(await openTestProject(FILES, {platform}));
  await project.services.gitSettings.setAuthor(TEST_AUTHOR);
  await project.execute('git init');
  // Closing a tab that has a conflict asks; Cancel keeps it open.
  project.services.prompts.on('prompt', prompt => prompt.resolve(null));
  await project.openFile('a.txt');
  return {...project, tokens: []};
}

/** Returns the `tokens` that are in none of the `texts` of their file, or in a text of another file. */
export function listLostTokens(tokens, texts) {
  return tokens.filter(token => {
    const matchingTexts = texts.filter(text => text.includes(token));
    return (
      matchingTexts.length === 0 ||
      matchingTexts.some(text => text[0] !== token[1])
    );
  });
}

async function runSteps(project, actions, steps) {
  const pendingActions = [];
  for (const {name, number, tickCount} of steps) {
    pendingActions.push(actions[name](project, number));
    for (let tick = 0; tick < tickCount; tick++) {
      await setImmediate();
    }
  }
  await Promise.all(pendingActions);
  await project.page.waitUntilIdle();
}

/**
 * Starts random `actions` on `runCount` new projects, at most `maxTickCount`
 * event loop ticks apart, and calls `verifyProject` when they have ended.
 */
export function assertInterleavings({
  createProject,
  actions,
  maxTickCount,
  runCount,
  verifyProject,
}) {
  const stepArbitrary = fc.record({
    name: fc.oneof(
      {arbitrary: fc.constant('typeToken'), weight: 1},
      {arbitrary: fc.constantFrom(...Object.keys(actions)), weight: 2},
    ),
    number: fc.nat(11),
    tickCount: fc.nat(maxTickCount),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 30, maxLength: 40}),
      async steps => {
        const project = await createProject();
        await runSteps(project, actions, steps);
        await verifyProject(project);
        await runCleanupTasks();
      },
    ),
    {seed: 1, numRuns: runCount, endOnFailure: true},
  );
}
