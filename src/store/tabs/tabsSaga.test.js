import {appBackgrounded} from 'store/lifecycle/lifecycleSlice';
import {settingsChanged} from 'store/settings/settingsSlice';
import {entryDeleteRequested} from 'store/tree/treeSlice';
import {openTestProject} from 'test/openTestProject';
import {waitUntil} from 'test/waitUntil';
import {AppError} from 'utils/AppError';
import {
  selectActivePath,
  selectActiveStatus,
  selectCursor,
  selectTabPaths,
} from './tabsSelectors';
import {fileOpenRequested, tabsCloseRequested} from './tabsSlice';

/** Opens a.js, whose disk text is "a", with the unsaved text "a!" and autosave off. */
async function openDirtyTab() {
  const project = await openTestProject({'a.js': 'a', 'b.js': 'b'});
  project.dispatch(settingsChanged({autosave: false}));
  await project.openFile('a.js');
  await project.typeText('!');
  return project;
}

async function waitForDraft(project) {
  await waitUntil(
    async () =>
      (await project.services.documents.records.getRecord(project.id, 'a.js'))
        ?.dirty,
  );
  return project;
}

async function restartWithTab(project) {
  const restartedProject = await project.restartApp();
  await waitUntil(() => restartedProject.page.getText() !== null);
  return restartedProject;
}

async function closeTab(project, path) {
  project.dispatch(tabsCloseRequested([path]));
  await waitUntil(() => !project.select(selectTabPaths).includes(path));
}

test('an edit made just before a tab switch lands in its own file', async () => {
  const project = await openTestProject({'a.js': 'a', 'b.js': 'b'});
  const textDocument = await project.openFile('a.js');

  project.page.appendText('!');
  await project.openFile('b.js');
  await waitUntil(() => !textDocument.isDirty);

  expect(project.readDiskFiles()).toEqual({'a.js': 'a!', 'b.js': 'b'});
});

test('backgrounding saves without waiting for the autosave delay', async () => {
  const project = await openTestProject({'a.js': 'a'});
  const textDocument = await project.openFile('a.js');
  await project.typeText('!');
  project.services.documents.timersByDocument.get(textDocument).cancelAll();

  project.dispatch(appBackgrounded());
  await waitUntil(() => !textDocument.isDirty);

  expect(project.readDiskFile('a.js')).toBe('a!');
});

test('closing a tab saves it', async () => {
  const project = await openTestProject({'a.js': 'a'});
  await project.openFile('a.js');
  project.page.appendText('!');

  await closeTab(project, 'a.js');

  expect(project.readDiskFile('a.js')).toBe('a!');
});

test.each([
  ['save', 'a!'],
  ['discard', 'a'],
])(
  'with autosave off, closing a dirty tab asks, and "%s" leaves %j',
  async (choiceId, expectedText) => {
    const project = await openDirtyTab();
    project.answerPrompt(choiceId);

    await closeTab(project, 'a.js');

    expect(project.readDiskFile('a.js')).toBe(expectedText);
  },
);

test('when one tab cannot close, the tabs before it are still removed', async () => {
  const project = await openTestProject({'a.js': 'a', 'b.js': 'b'});
  await project.openFile('a.js');
  await project.openFile('b.js');
  project.device.onHostCall = ({args}) => {
    if (JSON.stringify(args).includes('"b.js",0,null]')) {
      throw new AppError('DISK_FULL', 'database or disk is full');
    }
  };

  project.dispatch(tabsCloseRequested(['a.js', 'b.js']));

  await waitUntil(() => project.toasts.length > 0);
  expect(project.select(selectTabPaths)).toEqual(['b.js']);
});

test('a new page gets the unsaved text', async () => {
  const project = await openDirtyTab();

  project.page.startProcess();

  expect(await waitUntil(() => project.page.getText())).toBe('a!');
});

test('unsaved text survives the app being killed', async () => {
  const project = await restartWithTab(
    await waitForDraft(await openDirtyTab()),
  );

  expect([project.page.getText(), project.readDiskFile('a.js')]).toEqual([
    'a!',
    'a',
  ]);
});

test.each([
  ['changed', project => project.writeDiskFile('a.js', 'other')],
  ['deleted', project => project.removeDiskFile('a.js')],
])(
  'a draft whose file was %s while the app was closed says so',
  async (diskState, changeDisk) => {
    const killedProject = await waitForDraft(await openDirtyTab());
    changeDisk(killedProject);

    const project = await restartWithTab(killedProject);

    expect([
      project.page.getText(),
      project.select(selectActiveStatus).diskState,
    ]).toEqual(['a!', diskState]);
  },
);

test('tabs and the cursor return after a restart', async () => {
  const killedProject = await openTestProject({'a.js': 'a', 'b.js': 'b\n'});
  await killedProject.openFile('a.js');
  await killedProject.openFile('b.js');
  await killedProject.typeText('cc');
  await killedProject.services.documents.persistDocuments();

  const project = await restartWithTab(killedProject);

  expect(project.select(selectTabPaths)).toEqual(['a.js', 'b.js']);
  expect(project.select(selectCursor)).toMatchObject({line: 2, column: 3});
});

test('a tab whose load never finished is not reopened', async () => {
  const killedProject = await openTestProject({'a.js': 'a', 'b.js': 'b'});
  await killedProject.openFile('a.js');
  await new Promise(resolve => {
    killedProject.device.onHostCall = ({methodName}) =>
      methodName === 'read' && new Promise(() => resolve());
    killedProject.dispatch(fileOpenRequested({path: 'b.js'}));
  });
  killedProject.device.onHostCall = null;

  const project = await killedProject.restartApp();

  expect(project.select(selectTabPaths)).toEqual(['a.js']);
});

test('a rename carries the tab, its unsaved text and its language', async () => {
  const project = await openDirtyTab();

  await project.files.move('a.js', 'a.py');

  expect(project.select(selectActivePath)).toBe('a.py');
  expect(project.select(selectActiveStatus)).toMatchObject({
    isDirty: true,
    languageId: 'python',
  });
});

test('a deletion by a command keeps a dirty tab', async () => {
  const project = await openDirtyTab();

  await project.files.remove('a.js');
  await waitUntil(
    () => project.select(selectActiveStatus).diskState === 'deleted',
  );

  expect(project.page.getText()).toBe('a!');
});

test('a confirmed deletion discards the tab and its draft', async () => {
  const project = await waitForDraft(await openDirtyTab());
  project.answerPrompt('confirm');

  project.dispatch(entryDeleteRequested('a.js'));
  await waitUntil(() => project.toasts.length > 0);

  expect((await project.restartApp()).select(selectTabPaths)).toEqual([]);
});

test('a file named like an Object property opens', async () => {
  const project = await openTestProject({['__proto__']: 'a', constructor: 'b'});

  await project.openFile('constructor');
  await project.openFile('__proto__');

  expect(project.page.getText()).toBe('a');
});

test('a tab closed while loading leaves no document', async () => {
  const project = await openTestProject({'a.js': 'a'});
  const {documents} = project.services;
  const finishRead = await new Promise(resolve => {
    project.device.onHostCall = ({methodName}) =>
      methodName === 'read' && new Promise(resolve);
    project.dispatch(fileOpenRequested({path: 'a.js'}));
  });
  await closeTab(project, 'a.js');

  finishRead();
  await documents.loadMutex.waitForUnlock();
  await waitUntil(() => documents.listDocuments().length === 0);

  expect(documents.getText(project.id, 'a.js')).toBeNull();
});
