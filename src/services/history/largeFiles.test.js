import {keepConflictCopy} from 'services/cloud/conflictCopies';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {createTestProject} from 'test/createTestProject';
import {MAX_VERSION_BYTES} from './historyLimits';

const LARGE_BYTES = Buffer.alloc(MAX_VERSION_BYTES + 1, 'x');

async function listTrashItems({services}) {
  const items = await services.trash.listItems();
  return items.map(({path, size}) => ({path, size}));
}

const overwriteFile = ({files}) => files.writeBytes('a', Buffer.from('new'));

function failHostMethod({device}, failingMethodName) {
  device.onHostCall = ({methodName}) => {
    if (methodName === failingMethodName) {
      throw new Error('EIO');
    }
  };
}

describe('a file that is too large for a version', () => {
  const expectedItems = [{path: 'a', size: LARGE_BYTES.length}];

  test('restores beside the file that overwrote it', async () => {
    const project = await createTestProject({a: LARGE_BYTES});
    const {trash} = project.services;
    await overwriteFile(project);

    await trash.restoreItem((await trash.listItems())[0]);

    expect(project.readDiskFile('a')).toBe('new');
    expect(project.readDiskBytes('a (restored)').equals(LARGE_BYTES)).toBe(
      true,
    );
  });

  test('goes to the trash before sync downloads an edit', async () => {
    const app = await createSyncedProject('android', {a: LARGE_BYTES});
    app.remote.writeDiskFile('a', 'remote edit');

    await app.sync();

    expect(await listTrashItems(app)).toEqual(expectedItems);
  });

  test('goes to the trash before it is overwritten in iCloud', async () => {
    const app = await createSyncedProject('ios', {a: LARGE_BYTES});

    await overwriteFile(app);

    expect(await listTrashItems(app)).toEqual(expectedItems);
  });

  test('is not overwritten if it cannot be copied', async () => {
    const project = await createTestProject({a: LARGE_BYTES});
    failHostMethod(project, 'copyFile');

    await expect(overwriteFile(project)).rejects.toMatchObject({
      code: 'WRITE_FAILED',
    });
    expect(project.readDiskBytes('a').equals(LARGE_BYTES)).toBe(true);
  });

  test('is copied once when a failed overwrite is retried', async () => {
    const project = await createTestProject({a: LARGE_BYTES});
    failHostMethod(project, 'writeFile');
    await expect(overwriteFile(project)).rejects.toThrow('EIO');
    project.device.onHostCall = null;

    await overwriteFile(project);

    expect(await listTrashItems(project)).toEqual(expectedItems);
  });
});

test('keeping a large conflict copy moves it, and puts the original in the trash', async () => {
  const project = await createTestProject({
    a: 'old',
    'a (conflict)': LARGE_BYTES,
  });
  failHostMethod(project, 'readFile');

  await keepConflictCopy(project.files, 'a (conflict)');

  expect(project.readDiskBytes('a').equals(LARGE_BYTES)).toBe(true);
  expect(await listTrashItems(project)).toEqual([{path: 'a', size: 3}]);
});
