import fs from 'node:fs';
import {listVersionTexts} from 'test/listVersionTexts';
import {openTestProject} from 'test/openTestProject';

async function openFile(contents) {
  const project = await openTestProject({'a.js': contents});
  const {documents, watcher} = project.services;
  documents.isAutosaveEnabled = false;
  const textDocument = await project.openFile('a.js');
  return {
    ...project,
    textDocument,
    documents,
    pollDisk: () => watcher.readDirectory(project.id, ''),
  };
}

async function createConflict() {
  const project = await openFile('base');
  await project.typeText(' mine');
  project.writeDiskFile('a.js', 'theirs');
  await project.pollDisk();
  return project;
}

test('a clean document reloads and stays clean', async () => {
  const project = await openFile('old');
  project.writeDiskFile('a.js', 'new\r\n');

  await project.pollDisk();

  expect([project.page.getText(), project.textDocument.isDirty]).toEqual([
    'new\n',
    false,
  ]);
});

test('a change with the same size and time is seen', async () => {
  const project = await openFile('0\n');
  const time = new Date();
  fs.utimesSync(project.getDiskPath('a.js'), time, time);
  await project.pollDisk();
  project.writeDiskFile('a.js', '1\n');
  fs.utimesSync(project.getDiskPath('a.js'), time, time);

  await project.pollDisk();

  expect(project.page.getText()).toBe('1\n');
});

test('a keystroke during a reload is kept', async () => {
  const project = await openFile('old');
  project.writeDiskFile('a.js', 'new');
  project.device.onHostCall = ({methodName}) =>
    methodName === 'read' && project.page.appendText('!');

  await project.pollDisk();
  await project.pollDisk();

  expect([project.page.getText(), project.textDocument.diskState]).toEqual([
    'old!',
    'changed',
  ]);
});

test('a dirty document keeps its text and reports the change', async () => {
  const project = await createConflict();

  expect([project.page.getText(), project.textDocument.diskState]).toEqual([
    'base mine',
    'changed',
  ]);
});

test('overwriteFile resolves a conflict with the edited text', async () => {
  const project = await createConflict();

  await project.documents.overwriteFile(project.textDocument);

  expect([
    project.readDiskFile('a.js'),
    project.textDocument.diskState,
  ]).toEqual(['base mine', 'current']);
});

test('reloadDocument resolves a conflict with the disk version', async () => {
  const project = await createConflict();

  await project.documents.reloadDocument(project.textDocument);

  expect([project.page.getText(), project.textDocument.isDirty]).toEqual([
    'theirs',
    false,
  ]);
});

test('flushDocuments names a file that has a conflict', async () => {
  const project = await createConflict();
  project.answerPrompt('save');

  await expect(project.documents.flushDocuments()).rejects.toMatchObject({
    code: 'UNSAVED_CHANGES',
    details: {name: 'a.js'},
  });
});

test('a deleted file that returns unchanged is current again', async () => {
  const project = await openFile('a');
  project.removeDiskFile('a.js');
  await project.pollDisk();
  project.writeDiskFile('a.js', 'a');

  await project.pollDisk();

  expect(project.textDocument.diskState).toBe('current');
});

test('a text file that becomes binary stops being editable', async () => {
  const project = await openFile('a');
  project.writeDiskFile('a.js', Buffer.from([0, 1]));

  await project.pollDisk();

  expect(project.textDocument.kind).toBe('binary');
});

test('a file deleted during its reload is marked as deleted', async () => {
  const project = await openFile('old');
  project.writeDiskFile('a.js', 'new');
  project.device.onHostCall = ({methodName}) =>
    methodName === 'read' &&
    fs.rmSync(project.getDiskPath('a.js'), {force: true});

  await project.pollDisk();
  await project.pollDisk();

  expect(project.textDocument.diskState).toBe('deleted');
});

test('closing a document whose file was deleted keeps its text in file history', async () => {
  const project = await openFile('only copy');
  project.removeDiskFile('a.js');
  await project.pollDisk();

  await project.documents.closeDocument(project.textDocument);

  expect(await listVersionTexts(project, 'a.js')).toEqual([
    'unsaved: only copy',
  ]);
});

test('a keystroke while a document closes is kept as a draft', async () => {
  const project = await openFile('a');
  project.device.onHostCall = async ({args}) => {
    if (String(args[0]).includes('cursorLine')) {
      project.device.onHostCall = null;
      await project.typeText('!');
    }
  };

  await project.documents.closeDocument(project.textDocument);

  const reopenedDocument = await project.documents.openDocument(
    project.id,
    'a.js',
  );
  expect(reopenedDocument.text.toString()).toBe('a!');
});
