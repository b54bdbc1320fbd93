import fs from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../cleanup';
import {readDiskFiles, writeDiskFiles} from '../diskFiles';
import {expect, test} from './fixtures';

const listDocuments = app =>
  fs.readdirSync(path.join(app.dataDirectory, 'Documents'));

test('a new project is one card and one directory', async ({app}) => {
  await app.launch();

  await app.getButton('New project').click();
  await app.submitName('demo', 'Create');
  await expect(app.getText('No file open')).toBeVisible();
  await app.openMenuItem('Projects');

  await expect(
    app.page.getByRole('button', {name: /^Actions for/}),
  ).toHaveCount(1);
  expect(listDocuments(app)).toEqual(['demo']);
});

test('a starter opens its entry file', {tag: '@phone'}, async ({app}) => {
  await app.launch();

  await app.getButton('New project').click();
  await app.getControl('radio', 'TypeScript').click();
  await app.submitName('demo', 'Create');

  await expect(app.code).toContainText('const names: string[]');
});

test(
  'a picked directory is imported',
  {tag: '@tablet'},
  async ({app, page}) => {
    const directory = path.join(createTemporaryDirectory(), 'site');
    writeDiskFiles(directory, {'src/a.js': 'a\r\n'});
    await app.launch();

    const fileChooser = page.waitForEvent('filechooser');
    await app.getButton('Import from folder').click();
    await (await fileChooser).setFiles(directory);
    await app.getDialogButton('Import').click();

    await expect(app.getButton('Actions for site')).toBeVisible();
    expect(
      readDiskFiles(path.join(app.dataDirectory, 'Documents/site')),
    ).toEqual({'src/a.js': 'a\r\n'});
  },
);

test('search filters the cards', {tag: '@phone'}, async ({app}) => {
  app.writeProject('Alpha');
  app.writeProject('beta');
  await app.launch();

  await app.getField('Search projects').fill('alp');

  await expect(
    app.page.getByRole('button', {name: /^Actions for/}),
  ).toHaveAccessibleName('Actions for Alpha');
});

test(
  'renaming a project renames its directory',
  {tag: '@tablet'},
  async ({app}) => {
    app.writeProject('demo');
    await app.launch();

    await app.chooseProjectAction('demo', 'Rename');
    await app.submitName('site', 'Rename');

    await expect(app.getButton('site')).toBeVisible();
    expect(listDocuments(app)).toEqual(['site']);
  },
);

test(
  'deleting the open project empties the workspace',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject({'a.js': ''}, {file: 'a.js'});
    await app.openMenuItem('Projects');

    await app.chooseProjectAction('demo', 'Delete');
    await app.getDialogButton('Delete').click();

    await expect(app.getText('No projects yet')).toBeVisible();
    expect(listDocuments(app)).toEqual([]);
  },
);
