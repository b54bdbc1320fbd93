import iconv from 'iconv-lite';
import fs from 'node:fs';
import {PLATFORMS} from 'test/createTestDevice';
import {openTestProject} from 'test/openTestProject';
import {waitUntil} from 'test/waitUntil';

async function openFile(contents, deviceOptions) {
  const project = await openTestProject({'src/a.js': contents}, deviceOptions);
  const textDocument = await project.openFile('src/a.js');
  const {documents} = project.services;
  return {
    ...project,
    textDocument,
    documents,
    saveDocument: () => documents.saveDocument(textDocument),
  };
}

async function openFileWithEncoding(text, encoding) {
  const project = await openFile(iconv.encode(text, encoding));
  await project.documents.reopenWithEncoding(project.textDocument, encoding);
  await project.services.editor.showMutex.waitForUnlock();
  return project;
}

test('persistDocuments saves before the page replies', async () => {
  const project = await openFile('a');
  await project.typeText('b');
  project.documents.timersByDocument.get(project.textDocument).cancelAll();
  project.services.editor.syncPage = () => new Promise(() => {});

  project.documents.persistDocuments();
  await waitUntil(() => !project.textDocument.isDirty);

  expect(project.readDiskFile('src/a.js')).toBe('ab');
});

describe.each(PLATFORMS)('on %s', platform => {
  test('an edit is saved without a request', async () => {
    const project = await openFile('a', {platform});

    await project.typeText('b');
    await waitUntil(() => !project.textDocument.isDirty);

    expect(project.readDiskFile('src/a.js')).toBe('ab');
  });

  test('a full disk leaves the document dirty, with the cause', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const project = await openFile('a', {platform});
    await project.typeText('b');
    project.device.hosts.fileSystem.setDiskFull(true);

    await project.saveDocument();

    expect(project.textDocument.getStatus()).toMatchObject({
      isDirty: true,
      saveError: {code: 'DISK_FULL'},
    });
    expect(warn).toHaveBeenCalledWith(
      expect.stringContaining('no version of src/a.js was kept'),
    );
  });

  test('a save does not overwrite a change that the poll has not seen', async () => {
    const project = await openFile('a', {platform});
    await project.typeText('b');
    project.writeDiskFile('src/a.js', 'x');

    await project.saveDocument();

    expect([
      project.readDiskFile('src/a.js'),
      project.textDocument.diskState,
    ]).toEqual(['x', 'changed']);
  });

  test('a save does not recreate a deleted file', async () => {
    const project = await openFile('a', {platform});
    await project.typeText('b');
    project.removeDiskFile('src');

    await project.saveDocument();

    expect([
      project.hasDiskFile('src'),
      project.textDocument.diskState,
    ]).toEqual([false, 'deleted']);
  });

  test('a save that races a rename lands in the renamed file', async () => {
    const project = await openFile('a', {platform});
    await project.typeText('b');

    await Promise.all([
      project.saveDocument(),
      project.files.move('src', 'lib'),
    ]);

    expect(project.readDiskFiles()).toEqual({'lib/a.js': 'ab'});
  });
});

test('overwriteFile restores a deleted file and its directory', async () => {
  const project = await openFile('a');
  project.removeDiskFile('src');
  await project.documents.checkDocument(project.textDocument);

  await project.documents.overwriteFile(project.textDocument);

  expect(project.readDiskFiles()).toEqual({'src/a.js': 'a'});
});

test('an unedited CRLF file is never written', async () => {
  const project = await openFile('a\r\nb\r\n');

  await project.documents.persistDocuments();

  expect(
    project.device.hostCalls.filter(call => call.methodName === 'writeFile'),
  ).toEqual([]);
});

test.each([
  ['CRLF', 'a\r\nb\r\n'],
  ['CR', 'a\rb\r'],
  ['mixed endings', 'a\r\nb\nc\rd\r\n'],
  ['a BOM', '\uFEFFa\n'],
  ['no final newline', 'a\nb'],
  ['other scripts', 'مرحبا 日本語 😀 e\u0301\n'],
  ['a character across two read chunks', `${'a'.repeat(128 * 1024 - 1)}😀`],
])('saving keeps %s', async (description, source) => {
  const project = await openFile(source);

  await project.typeText('x');
  await project.saveDocument();

  expect(project.readDiskFile('src/a.js')).toBe(`${source}x`);
});

test.each([
  ['utf-16le', '\uFEFFa\r\n日本'],
  ['utf-16be', 'a😀\n'],
  ['windows-1252', 'café €\r\n'],
  ['shift_jis', '日本語\n'],
  ['gbk', '中文\n'],
])('saving keeps the encoding %s', async (encoding, text) => {
  const project = await openFileWithEncoding(text, encoding);

  await project.typeText('x');
  await project.saveDocument();

  expect(project.readDiskBytes('src/a.js')).toEqual(
    iconv.encode(`${text}x`, encoding),
  );
});

test('a character that the encoding lacks fails the save', async () => {
  const project = await openFileWithEncoding('café', 'windows-1252');

  await project.typeText('日');
  await project.saveDocument();

  expect(project.textDocument.saveError).toEqual({
    code: 'UNENCODABLE_CHARACTER',
    details: {character: '日', encoding: 'Windows-1252'},
  });
});

test('bytes that an encoding cannot reproduce stay read-only', async () => {
  const project = await openFile(Buffer.from([0x61, 0x81]));

  await project.documents.reopenWithEncoding(project.textDocument, 'shift_jis');

  expect(project.textDocument.kind).toBe('invalidText');
});

test('a read-only file is never written', async () => {
  const bytes = Buffer.from('café', 'latin1');
  const project = await openFile(bytes);

  await project.typeText('x');
  await project.saveDocument();

  expect(project.readDiskBytes('src/a.js')).toEqual(bytes);
});

test.each([
  [
    'invalidText',
    Buffer.from([0x2f, 0x2f, 0x20, 0x63, 0x61, 0x66, 0xe9, 0x0a]),
  ],
  ['binary', Buffer.from([0x89, 0x50, 0x00])],
  ['largeText', Buffer.alloc(2 * 1024 * 1024 + 1, 'a\n')],
])('a file opens as %s', async (kind, bytes) => {
  expect((await openFile(bytes)).textDocument.kind).toBe(kind);
});

test('a file over 50 MB is refused without being read', async () => {
  const project = await openTestProject({'a.log': ''});
  fs.truncateSync(project.getDiskPath('a.log'), 51 * 1024 * 1024);

  const textDocument = await project.openFile('a.log');

  expect(textDocument.kind).toBe('tooLarge');
  expect(
    project.device.hostCalls.filter(call => call.methodName === 'read'),
  ).toEqual([]);
});

test('a keystroke costs the same bridge bytes in a large file', async () => {
  async function measureKeystrokeBytes(lineCount) {
    const project = await openFile('let a = 1;\n'.repeat(lineCount));
    project.page.messageLog.length = 0;
    project.page.replaceText(0, 0, 'x');
    return project.page.messageLog.join('').length;
  }

  // Only the digits of the file's length differ.
  expect(
    (await measureKeystrokeBytes(170_000)) -
      (await measureKeystrokeBytes(1700)),
  ).toBe(2);
});
