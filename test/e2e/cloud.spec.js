import fs from 'node:fs';
import path from 'node:path';
import {createDiskAccess, writeDiskFiles} from '../diskFiles';
import {expect, test} from './fixtures';

const getCloudDisk = (app, name = 'demo') =>
  createDiskAccess(path.join(app.dataDirectory, 'Cloud', name));

async function openCloudSettings(app) {
  await app.openMenuItem('Settings');
  await app.getButton('Cloud').click();
}

async function toggleSync(app, label) {
  await app.getControl('switch', 'Cloud sync').click();
  await app.getDialogButton(label).click();
  await expect(
    app.getText(label === 'Turn on' ? 'Cloud sync is on' : 'Cloud sync is off'),
  ).toBeVisible();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Launches with "demo" moved to the cloud from its card. */
async function launchCloudProject(app, contentsByPath) {
  app.writeProject('demo', contentsByPath);
  await app.launch();
  await app.chooseProjectAction('demo', 'Move to cloud');
  await expect(app.getButton('demo')).toContainText('Cloud');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  return getCloudDisk(app);
}

test('turning sync on and off moves the project there and copies it back', async ({
  app,
}) => {
  const localDisk = app.writeProject('demo', {'a.js': 'first'});
  await app.launch();
  await openCloudSettings(app);

  await toggleSync(app, 'Turn on');
  expect(localDisk.hasDiskFile('')).toBe(false);
  getCloudDisk(app).writeDiskFile('a.js', 'second');
  await toggleSync(app, 'Turn off');

  expect(localDisk.readDiskFiles()).toEqual({'a.js': 'second'});
  expect(getCloudDisk(app).readDiskFiles()).toEqual({'a.js': 'second'});
  await expect(app.getControl('switch', 'demo')).toHaveCount(1);
});

test("another device's project appears", {tag: '@tablet'}, async ({app}) => {
  await app.launch();
  await openCloudSettings(app);
  await toggleSync(app, 'Turn on');
  await app.openMenuItem('Projects');

  getCloudDisk(app, 'notes').writeDiskFile('a.md', '');

  await expect(app.getButton('notes')).toContainText('Cloud');
});

test(
  "another device's edit appears in the open tab",
  {tag: '@phone'},
  async ({app}) => {
    const cloudDisk = await launchCloudProject(app, {'a.js': 'first'});
    await app.openProject('demo');
    await app.openFile('a.js');

    cloudDisk.writeDiskFile('a.js', 'second');

    await app.expectCode('second');
  },
);

test('a conflict is flagged, compared and resolved', async ({app}) => {
  const cloudDisk = await launchCloudProject(app, {'a.js': 'mine'});
  writeDiskFiles(app.dataDirectory, {'CloudVersions/demo/a.js/1': 'theirs'});
  await expect(app.getButton('demo')).toContainText('Conflict');
  await app.openProject('demo');
  await app.showFiles();
  await expect(app.getControl('img', 'Conflict')).toBeVisible();

  await app.chooseFileAction('a (conflict).js', 'Compare');
  await expect(app.page.getByRole('dialog')).toContainText('theirs');
  await app.getDialogButton('Keep a (conflict).js').click();

  await expect(app.getButton('a (conflict).js')).toBeHidden();
  expect(cloudDisk.readDiskFiles()).toEqual({'a.js': 'theirs'});
});

test(
  'a file that is not downloaded is marked, and downloads when opened',
  {tag: '@tablet'},
  async ({app}) => {
    const cloudDisk = await launchCloudProject(app, {'a.js': 'text'});
    fs.renameSync(
      cloudDisk.getDiskPath('a.js'),
      cloudDisk.getDiskPath('.a.js.icloud'),
    );
    await app.openProject('demo');
    await expect(app.getControl('img', 'Not downloaded')).toBeVisible();

    await app.openFile('a.js');

    await app.expectCode('text');
    await expect(app.getControl('img', 'Not downloaded')).toBeHidden();
  },
);

test(
  'a name that is taken in the cloud offers to keep both',
  {tag: '@phone'},
  async ({app}) => {
    getCloudDisk(app).writeDiskFile('a.js', 'theirs');
    app.writeProject('demo', {'a.js': 'mine'});
    await app.launch();

    await app.chooseProjectAction('demo', 'Move to cloud');
    await app.getDialogButton('Keep both').click();

    await expect(app.getButton('demo 2')).toContainText('Cloud');
    expect(getCloudDisk(app).readDiskFile('a.js')).toBe('theirs');
  },
);

test('the toggle is disabled while the cloud is unavailable', async ({app}) => {
  app.hosts.iCloud.setAvailable(false);
  await app.launch();

  await openCloudSettings(app);

  await expect(app.getText('Cloud storage not available')).toBeVisible();
  await expect(app.getControl('switch', 'Cloud sync')).toBeDisabled();
});

test(
  'an unavailable project says why it does not open',
  {tag: '@phone'},
  async ({app}) => {
    await launchCloudProject(app, {'a.js': 'a'});
    app.hosts.iCloud.setAvailable(false);
    await app.launch();

    await app.getButton('demo').click();

    // Once on the card, and once in the toast.
    await expect(app.getText('Cloud storage not available')).toHaveCount(2);
  },
);

test(
  'unsaved text survives a restart while the cloud is unavailable',
  {tag: '@tablet'},
  async ({app}) => {
    const cloudDisk = await launchCloudProject(app, {'a.js': 'a'});
    await app.openProject('demo');
    await app.openFile('a.js');
    await app.expectCode('a');
    app.hosts.iCloud.setAvailable(false);
    await app.typeCode('b');
    await expect
      .poll(() =>
        app.hosts.sqlite.all('SELECT path FROM editorStates WHERE dirty'),
      )
      .toHaveLength(1);

    await app.launch();
    await expect(app.getButton('demo')).toContainText('Unavailable');
    app.hosts.iCloud.setAvailable(true);
    await expect(app.getButton('demo')).not.toContainText('Unavailable');
    await app.openProject('demo');

    await expect.poll(() => cloudDisk.readDiskFile('a.js')).toBe('ab');
  },
);
