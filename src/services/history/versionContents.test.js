import {createTestProject} from 'test/createTestProject';
import {listVersionTexts} from 'test/listVersionTexts';
import {openTestProject} from 'test/openTestProject';
import {compareVersion, restoreVersion} from './versionContents';

async function overwriteFile({files, services, id}, path) {
  await files.writeBytes(path, Buffer.from('new'));
  const [version] = await services.history.listVersions(id, path);
  return version;
}

async function createDirtyFile() {
  const project = await openTestProject({a: 'old'});
  project.services.documents.isAutosaveEnabled = false;
  const version = await overwriteFile(project, 'a');
  const textDocument = await project.openFile('a');
  await project.typeText(' unsaved');
  return {...project, version, textDocument};
}

test('a version is compared with the unsaved text', async () => {
  const {services, version} = await createDirtyFile();

  expect(await compareVersion(services, version)).toEqual({
    currentText: 'new unsaved',
    versionText: 'old',
  });
});

test('a binary version has no text to compare', async () => {
  const project = await createTestProject({a: '\0'});
  const version = await overwriteFile(project, 'a');

  expect(await compareVersion(project.services, version)).toEqual({
    status: 'binary',
  });
});

test('restoring gives back the exact bytes', async () => {
  const bytes = Buffer.from([0xef, 0xbb, 0xbf, 0xe9, 0x0d, 0x0a, 0x00]);
  const project = await createTestProject({a: bytes});

  await restoreVersion(project.services, await overwriteFile(project, 'a'));

  expect(project.readDiskBytes('a')).toEqual(bytes);
});

test('restoring replaces the text of an open tab', async () => {
  const {services, version, textDocument} = await createDirtyFile();

  await restoreVersion(services, version);

  expect([textDocument.text.toString(), textDocument.isDirty]).toEqual([
    'old',
    false,
  ]);
});

test('restoring keeps the saved and the unsaved text as versions', async () => {
  const project = await createDirtyFile();

  await restoreVersion(project.services, project.version);

  expect(await listVersionTexts(project, 'a')).toEqual([
    'unsaved: new unsaved',
    'restore: new',
    'overwrite: old',
  ]);
});

test('restoring creates a missing file and its directory', async () => {
  const project = await createTestProject({'src/a': 'old'});
  const version = await overwriteFile(project, 'src/a');
  project.removeDiskFile('src');

  await restoreVersion(project.services, version);

  expect(project.readDiskFiles()).toEqual({'src/a': 'old'});
});

test('unsaved text is restored in the encoding of the file', async () => {
  const {services, id, readDiskBytes} = await createTestProject({a: 'x'});
  await services.documents.records.saveColumns(
    {projectId: id, path: 'a'},
    {encoding: 'iso-8859-1'},
  );
  await services.history.saveText(id, 'a', 'é', 'unsaved');

  await restoreVersion(
    services,
    (await services.history.listVersions(id, 'a'))[0],
  );

  expect([...readDiskBytes('a')]).toEqual([0xe9]);
});
