import fc from 'fast-check';
import fs from 'node:fs';
import {setImmediate} from 'node:timers/promises';
import {appBackgrounded, appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectTabPaths} from 'store/tabs/tabsSelectors';
import {fileOpenRequested, tabsCloseRequested} from 'store/tabs/tabsSlice';
import {treeRefreshRequested} from 'store/tree/treeSlice';
import {runCleanupTasks} from '../cleanup';
import {PLATFORMS} from '../createTestDevice';
import {openTestProject} from '../openTestProject';
import {attachShell} from '../shell/createTestShell';

// Each file starts with its own letter, and each typed token repeats the letter
// of the text that was on screen, so a token in the wrong file shows.
const FILES = {'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c'};
const MAX_TICK_COUNT = 6;

const pickItem = (items, number) => items[number % items.length];
const pickDiskPath = (world, number) =>
  pickItem(Object.keys(world.readDiskFiles()), number);

/** Each starts one thing that a user, another app or the system does. None waits for the others. */
const ACTIONS = {
  type(world) {
    const text = world.page.getText();
    if (text) {
      const token = ` ${text[0]}${world.tokens.length};`;
      world.tokens.push(token);
      world.page.appendText(token);
    }
  },
  switchTab: (world, number) =>
    world.dispatch(
      fileOpenRequested({path: pickDiskPath(world, number) ?? 'a.txt'}),
    ),
  closeOtherTab(world, number) {
    const activePath = world.services.editor.activeDocument?.path;
    const path = pickItem(
      world.select(selectTabPaths).filter(tabPath => tabPath !== activePath),
      number,
    );
    return path && world.dispatch(tabsCloseRequested([path]));
  },
  writeExternally(world, number) {
    const path = pickDiskPath(world, number);
    // Another app can always win the instant between the hash check and the write; that is left out.
    return (
      path &&
      world.files.mutex.runExclusive(
        () =>
          world.hasDiskFile(path) &&
          fs.appendFileSync(world.getDiskPath(path), ' x'),
      )
    );
  },
  deleteExternally(world) {
    const textDocument = world.services.editor.activeDocument;
    return (
      textDocument?.isDirty &&
      fs.rmSync(world.getDiskPath(textDocument.path), {force: true})
    );
  },
  rename: (world, number) =>
    world.execute(
      `mv ${pickDiskPath(world, number)} moved${world.renameCount++}.txt`,
    ),
  renameInTree(world, number) {
    const path = pickDiskPath(world, number);
    return (
      path &&
      world.files
        .move(path, `renamed${world.renameCount++}.txt`)
        .catch(error => expect(error.code).toBe('NOT_FOUND'))
    );
  },
  commit: world => world.execute('git add . && git commit -m step'),
  poll: world => world.dispatch(treeRefreshRequested()),
  background(world) {
    world.dispatch(appBackgrounded());
    world.dispatch(appForegrounded());
  },
  async terminatePage(world) {
    // A keystroke that has not left the page when its process dies is out of reach.
    while (world.page.undeliveredCount > 0) {
      await setImmediate();
    }
    world.page.startProcess();
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    {arbitrary: fc.constant('type'), weight: 1},
    {arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 2},
  ),
  number: fc.nat(11),
  tickCount: fc.nat(MAX_TICK_COUNT),
});

async function createWorld(platform) {
  const world = {
    ...attachShell(await openTestProject(FILES, {platform})),
    tokens: [],
    renameCount: 0,
  };
  await world.services.gitSettings.setAuthor({
    name: 'Test',
    email: 'test@example.com',
  });
  await world.execute('git init');
  // Closing a tab that has a conflict asks; Cancel keeps it open.
  world.services.prompts.on('prompt', prompt => prompt.resolve(null));
  await world.openFile('a.txt');
  return world;
}

/** Answers every banner with Keep mine or Restore file, and returns the texts on disk. */
async function saveEverything(world) {
  const {documents} = world.services;
  await world.page.waitUntilIdle();
  for (const textDocument of documents.listDocuments()) {
    await documents.checkDocument(textDocument);
    if (textDocument.isDirty || textDocument.diskState !== 'current') {
      await documents.overwriteFile(textDocument);
    }
  }
  return Object.values(world.readDiskFiles());
}

test.each(PLATFORMS)(
  'on %s, no edit is lost or lands in another file',
  platform =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 30, maxLength: 40}),
        async steps => {
          const world = await createWorld(platform);

          const pendingActions = [];
          for (const {name, number, tickCount} of steps) {
            pendingActions.push(ACTIONS[name](world, number));
            for (let tick = 0; tick < tickCount; tick++) {
              await setImmediate();
            }
          }
          await Promise.all(pendingActions);
          const texts = await saveEverything(world);

          const isKept = token =>
            texts.some(text => text[0] === token[1] && text.includes(token));
          const isMisplaced = token =>
            texts.some(text => text[0] !== token[1] && text.includes(token));
          expect(
            world.tokens.filter(token => !isKept(token) || isMisplaced(token)),
          ).toEqual([]);
          await runCleanupTasks();
        },
      ),
      {
        seed: 1,
        numRuns: 15,
        endOnFailure: true,
      },
    ),
  300_000,
);
