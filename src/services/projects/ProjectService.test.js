import fs from 'node:fs';
import path from 'node:path';
import {createTestDevice} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';
import {writeDiskFiles} from 'test/diskFiles';

const listNames = async services =>
  (await services.projects.listProjects()).map(({name}) => name);

test('createProject adds one directory and nothing else', async () => {
  const device = createTestDevice();
  const services = await device.launchApp();

  await services.projects.createProject('demo');

  expect(fs.readdirSync(device.projectsDirectory, {recursive: true})).toEqual([
    'demo',
  ]);
});

test('createProject leaves nothing when populate fails', async () => {
  const device = createTestDevice();
  const services = await device.launchApp();

  const creation = services.projects.createProject('demo', async files => {
    await files.createFile('a.js');
    throw new Error('populate failed');
  });

  await expect(creation).rejects.toThrow('populate failed');
  expect(fs.readdirSync(device.projectsDirectory)).toEqual([]);
});

test('listProjects finds directories of other apps, except system directories', async () => {
  const {device, services} = await createTestProject();
  writeDiskFiles(device.projectsDirectory, {
    'notes/': '',
    '.Trash/': '',
    'Inbox/': '',
    'a.txt': '',
  });

  expect(await listNames(services)).toEqual(['demo', 'notes']);
});

test('listProjects omits a directory that another app removed', async () => {
  const {directory, services} = await createTestProject();
  fs.rmdirSync(directory);

  expect(await listNames(services)).toEqual([]);
});

test('listProjects keeps the id of a directory that another app renamed', async () => {
  const {id, device, directory, services} = await createTestProject({
    'a.js': '',
  });
  await services.projects.records.saveTabs(id, {
    openTabs: ['a.js'],
    activeFile: 'a.js',
  });
  fs.renameSync(directory, path.join(device.projectsDirectory, 'renamed'));

  expect(await services.projects.listProjects()).toMatchObject([
    {id, name: 'renamed'},
  ]);
});

test('createProject does not take over the record of a missing project', async () => {
  const {id, directory, services} = await createTestProject({'a.js': ''});
  await services.projects.records.saveTabs(id, {
    openTabs: ['a.js'],
    activeFile: 'a.js',
  });
  fs.rmSync(directory, {recursive: true});

  const project = await services.projects.createProject('other', files =>
    files.createFile('a.js'),
  );

  expect(project.id).not.toBe(id);
});

test('renameProject keeps its ProjectFiles usable', async () => {
  const {id, files, services} = await createTestProject({'a.js': 'text'});

  await services.projects.renameProject(id, 'Demo');

  expect(String(await files.readBytes('a.js'))).toBe('text');
});

test('deleteProject removes the directory', async () => {
  const {id, directory, services} = await createTestProject({'a.js': ''});

  await services.projects.deleteProject(id);

  expect(fs.existsSync(directory)).toBe(false);
});
