import fs from 'node:fs';
import path from 'node:path';
import {createTestDevice} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';

const DAMAGED_CONTENTS = 'damaged '.repeat(1000);

async function restartWithDamagedDatabase() {
  const project = await createTestProject({'a.js': ''});
  await project.services.secrets.setSecret('key', 'value');
  const libraryDirectory = path.join(project.device.dataDirectory, 'Library');
  fs.writeFileSync(
    path.join(libraryDirectory, 'Database/tabstop.db'),
    DAMAGED_CONTENTS,
  );
  return {...(await project.restartApp()), libraryDirectory};
}

test('stored values survive a restart', async () => {
  const device = createTestDevice();
  await (await device.launchApp()).preferences.setValue('width', {value: 1});

  const services = await device.launchApp();

  expect(await services.preferences.getValue('width')).toEqual({value: 1});
});

test('a database from a later release is refused', async () => {
  const device = createTestDevice();
  await (await device.launchApp()).database.run('PRAGMA user_version = 1000');

  await expect(device.launchApp()).rejects.toMatchObject({
    code: 'DATABASE_TOO_NEW',
  });
});

test('projects open after the database is damaged', async () => {
  const {files} = await restartWithDamagedDatabase();

  expect(await files.listNames('')).toEqual(['a.js']);
});

test('a damaged database file is kept', async () => {
  const {libraryDirectory} = await restartWithDamagedDatabase();

  const backupName = fs
    .readdirSync(libraryDirectory)
    .find(name => name.includes('damaged'));
  expect(
    fs.readFileSync(
      path.join(libraryDirectory, backupName, 'tabstop.db'),
      'utf8',
    ),
  ).toBe(DAMAGED_CONTENTS);
});

test('secrets survive a damaged database', async () => {
  const {services} = await restartWithDamagedDatabase();

  expect(await services.secrets.getSecret('key')).toBe('value');
});

test('a new installation clears secrets left in the keychain', async () => {
  const device = createTestDevice();
  await (await device.launchApp()).secrets.setSecret('key', 'value');
  fs.rmSync(path.join(device.dataDirectory, 'Library/Database'), {
    recursive: true,
  });

  const services = await device.launchApp();

  expect(await services.secrets.getSecret('key')).toBeNull();
});
