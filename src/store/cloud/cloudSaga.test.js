import {createStore} from 'store/createStore';
import {selectProjects} from 'store/projects/projectsSelectors';
import {projectsRefreshRequested} from 'store/projects/projectsSlice';
import {addCleanupTask} from 'test/cleanup';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {createTestProject} from 'test/createTestProject';
import {createDiskAccess} from 'test/diskFiles';
import {waitUntil} from 'test/waitUntil';
import {selectCloud, selectSyncStatus} from './cloudSelectors';
import {
  moveCancelRequested,
  projectMoveRequested,
  syncToggleRequested,
} from './cloudSlice';

/** Starts the store as the workspace does. Prompts are recorded, and answered with `choiceId`. */
async function startStore({services}, choiceId) {
  const store = await createStore(services);
  const prompts = [];
  addCleanupTask(store.stopSagas);
  services.prompts.on('prompt', prompt => {
    prompts.push(prompt);
    prompt.resolve(choiceId);
  });
  const select = (selector, ...args) => selector(store.getState(), ...args);
  store.dispatch(projectsRefreshRequested());
  await waitUntil(() => select(selectProjects));
  return {dispatch: store.dispatch, select, prompts};
}

test('turning sync on asks for a sync directory on Android, and uploads to it', async () => {
  const project = await createTestProject({'a.js': 'a'}, {platform: 'android'});
  const drive = createDiskAccess(`${project.device.dataDirectory}/Drive`);
  drive.writeDiskFile('readme.txt', '');
  project.device.hosts.systemUi.setChosenDirectory('/device/Drive');
  const {dispatch, select, prompts} = await startStore(project, 'confirm');

  dispatch(syncToggleRequested(true));
  await waitUntil(
    () =>
      select(selectCloud).isEnabled &&
      select(selectSyncStatus, project.id)?.state === 'synced',
  );

  expect(prompts.map(prompt => prompt.title)).toEqual([
    'Choose a sync folder',
    'Turn on cloud sync?',
  ]);
  expect(drive.readDiskFile('demo/a.js')).toBe('a');
});

test('a saved file is uploaded without a request', async () => {
  const app = await createSyncedProject('android', {'a.js': 'a'});
  const {select} = await startStore(app);
  await waitUntil(() => select(selectSyncStatus, app.id));

  await app.files.writeBytes('b.js', Buffer.from('b'));
  await waitUntil(() => app.remote.hasDiskFile('b.js'));

  expect(app.remote.readDiskFile('b.js')).toBe('b');
});

test('a project that left the sync directory is deleted once the user agrees', async () => {
  const app = await createSyncedProject('android', {'a.js': 'a'});
  app.remote.removeDiskFile('');

  const {select, prompts} = await startStore(app, 'delete');
  await waitUntil(() => select(selectProjects).length === 0);

  expect(prompts.map(prompt => prompt.title)).toEqual([
    'Delete “demo” from this device?',
  ]);
});

test('a cancelled move leaves the project in the cloud', async () => {
  const app = await createSyncedProject('ios', {'a.js': 'a', 'b.js': 'b'});
  const {dispatch, select} = await startStore(app);
  app.device.onHostCall = ({methodName}) =>
    methodName === 'copyFile' && dispatch(moveCancelRequested());

  dispatch(projectMoveRequested({projectId: app.id, storage: 'local'}));
  await waitUntil(() => select(selectCloud).move?.isRunning === false);

  expect(await app.listProjects()).toEqual(['demo:cloud']);
});
