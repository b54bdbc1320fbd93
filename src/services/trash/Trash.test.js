import fs from 'node:fs';
import {DAY_MS} from 'services/history/historyLimits';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {PLATFORMS} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';
import {readDiskFiles} from 'test/diskFiles';
import {createGitProject} from 'test/git/createGitProject';
import {interruptEveryCall} from 'test/interruptEveryCall';
import {listVersionTexts} from 'test/listVersionTexts';
import {createTestShell} from 'test/shell/createTestShell';

const FILES = {'a.js': 'a', 'src/b.js': 'b'};

async function listItemPaths({services}) {
  return (await services.trash.listItems()).map(item => item.path);
}

async function restoreItem({services: {trash}}, path) {
  const items = await trash.listItems();
  return trash.restoreItem(items.find(item => item.path === path));
}

const listStoredContents = ({device}) =>
  fs.readdirSync(`${device.dataDirectory}/Library/Trash`);

describe.each(PLATFORMS)('on %s', platform => {
  test.each(['a.js', 'src'])('%s is restored after a restart', async path => {
    const project = await createTestProject(FILES, {platform});
    await project.files.remove(path);
    expect(project.hasDiskFile(path)).toBe(false);

    await restoreItem(await project.restartApp(), path);

    expect(project.readDiskFiles()).toEqual(FILES);
  });

  test('restoring never overwrites, whatever the letter case', async () => {
    const project = await createTestProject({'a.js': 'old'}, {platform});
    await project.files.remove('a.js');
    project.writeDiskFile('A.js', 'new');

    await restoreItem(project, 'a.js');

    expect(project.readDiskFiles()).toEqual({
      'A.js': 'new',
      'a (restored).js': 'old',
    });
  });

  test('a synced project is restored', async () => {
    const app = await createSyncedProject(platform, FILES);
    await app.services.projects.deleteProject(app.id);

    await restoreItem(app, '');

    const {id} = await app.findProject();
    expect(
      String(await app.services.projects.getFiles(id).readBytes('src/b.js')),
    ).toBe('b');
  });
});

test('restoring creates missing parent directories', async () => {
  const project = await createTestProject(FILES);
  await project.files.remove('src/b.js');
  project.removeDiskFile('src');

  await restoreItem(project, 'src/b.js');

  expect(project.readDiskFiles()).toEqual(FILES);
});

test('restoring keeps a file that has taken the name of the parent directory', async () => {
  const project = await createTestProject({'src/b.js': 'b'});
  await project.files.remove('src/b.js');
  project.removeDiskFile('src');
  project.writeDiskFile('src', 'file');

  await restoreItem(project, 'src/b.js');

  expect(project.readDiskFiles()).toEqual({
    src: 'file',
    'src (restored)/b.js': 'b',
  });
});

test('an item cannot be restored twice', async () => {
  const {files, services} = await createTestProject(FILES);
  await files.remove('a.js');
  const [item] = await services.trash.listItems();
  await services.trash.restoreItem(item);

  await expect(services.trash.restoreItem(item)).rejects.toMatchObject({
    code: 'TRASH_ITEM_MISSING',
  });
});

test.each(['fail', 'kill'])(
  'a %s at any native call of a deletion loses nothing',
  mode =>
    interruptEveryCall({mode, minRunCount: 2}, async () => {
      const project = await createTestProject(FILES);
      return {
        device: project.device,
        operation: () => project.files.remove('src'),
        async verify() {
          const {trash} = (await project.restartApp()).services;
          for (const item of await trash.listItems()) {
            await trash.restoreItem(item);
          }
          expect(project.readDiskFiles()).toEqual(FILES);
        },
      };
    }),
);

describe('the trash receives', () => {
  test('what rm deletes', async () => {
    const project = await createTestShell(FILES);

    await project.execute('rm -r a.js src');

    expect(await listItemPaths(project)).toEqual(['src', 'a.js']);
  });

  test('nothing when mv replaces a file', async () => {
    const project = await createTestShell(FILES);

    await project.execute('mv a.js src/b.js');

    expect(await listItemPaths(project)).toEqual([]);
  });

  test('an untracked file that git discards', async () => {
    const project = await createGitProject(FILES);
    project.writeDiskFile('new.js', 'new');

    await project.repository.discardPaths(['']);

    expect(await listItemPaths(project)).toEqual(['new.js']);
  });

  test('the files that sync deletes, except those of git', async () => {
    const app = await createSyncedProject('android', {
      ...FILES,
      '.git/ORIG_HEAD': 'x',
      '.git/HEAD': 'y',
    });
    app.remote.removeDiskFile('src');
    app.remote.removeDiskFile('.git/ORIG_HEAD');

    await app.sync();

    expect(await listItemPaths(app)).toEqual(['src/b.js']);
  });

  test('the contents of an iCloud file that was not downloaded', async () => {
    const app = await createSyncedProject('ios', FILES);
    fs.renameSync(
      app.disk.getDiskPath('src/b.js'),
      app.disk.getDiskPath('src/.b.js.icloud'),
    );

    await app.files.remove('src');
    await restoreItem(app, 'src');

    expect(app.disk.readDiskFiles()).toEqual(FILES);
  });
});

describe('a deleted project', () => {
  async function deleteProject(prepare) {
    const project = await createTestProject(FILES);
    await prepare?.(project);
    await project.services.projects.deleteProject(project.id);
    return project;
  }

  test('is restored beside a new project of its name', async () => {
    const project = await deleteProject();
    await project.services.projects.createProject('demo');

    await restoreItem(project, '');

    expect(readDiskFiles(project.device.projectsDirectory)).toEqual({
      'demo (restored)/a.js': 'a',
      'demo (restored)/src/b.js': 'b',
    });
  });

  test('returns with its unsaved text in file history', async () => {
    const project = await deleteProject(({services, id}) =>
      services.documents.records.saveColumns(
        {projectId: id, path: 'a.js'},
        {dirty: 1, draft: '"draft"'},
      ),
    );

    await restoreItem(project, '');

    const [{id}] = await project.services.projects.listProjects();
    expect(await listVersionTexts({...project, id}, 'a.js')).toEqual([
      'unsaved: draft',
    ]);
  });

  test('must be restored before a file that was deleted from it', async () => {
    const project = await deleteProject(({files}) => files.remove('a.js'));

    await expect(restoreItem(project, 'a.js')).rejects.toMatchObject({
      code: 'TRASH_PROJECT_DELETED',
    });
    await restoreItem(project, '');
    await restoreItem(project, 'a.js');

    expect(project.readDiskFiles()).toEqual(FILES);
  });

  test('loses its file history when it is deleted permanently', async () => {
    const project = await deleteProject(({files}) =>
      files.writeBytes('a.js', Buffer.from('new')),
    );
    const {trash} = project.services;

    await trash.deleteItems(await trash.listItems());

    expect(await listVersionTexts(project, 'a.js')).toEqual([]);
  });
});

test('a file whose project another app deleted is restored into a new project', async () => {
  const project = await createTestProject(FILES);
  await project.files.remove('a.js');
  project.removeDiskFile('');

  await restoreItem(project, 'a.js');

  expect(project.readDiskFiles()).toEqual({'a.js': 'a'});
});

test.each([
  [29.9, 1],
  [30, 0],
])(
  'after %d days, %i items remain on disk',
  async (dayCount, expectedCount) => {
    const project = await createTestProject(FILES);
    await project.files.remove('a.js');
    const timeMs = Date.now() + dayCount * DAY_MS;
    jest.spyOn(Date, 'now').mockReturnValue(timeMs);

    await project.services.trash.deleteExpiredItems();

    expect(listStoredContents(project)).toHaveLength(expectedCount);
  },
);

test.each([
  ['a.js', {'Recovered/Recovered': 'a'}],
  ['src', {'Recovered/b.js': 'b'}],
])(
  '%s can be restored after the database lost its row',
  async (path, expectedFiles) => {
    const project = await createTestProject(FILES);
    const {database, trash} = project.services;
    await project.files.remove(path);
    await database.run('DELETE FROM trashItems');

    await trash.deleteExpiredItems();
    await trash.recoverOrphanedItems();
    await trash.restoreItem((await trash.listItems())[0]);

    expect(readDiskFiles(project.device.projectsDirectory)).toMatchObject(
      expectedFiles,
    );
  },
);
