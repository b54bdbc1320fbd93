import fs from 'node:fs';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {PLATFORMS} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';

// Each character has a meaning in a URI, or is encoded in one.
const URI_NAME = '12:30 100%25 #1?é.txt';

describe.each(PLATFORMS)('DeviceStorage on %s', platform => {
  async function createStorage(contentsByPath) {
    const project = await createTestProject(contentsByPath, {platform});
    return {
      ...project,
      storage: project.services.storage,
      resolvePath: path => project.files.resolvePath(path),
    };
  }

  describe('with URI characters in a name', () => {
    test('readBytes reads the file', async () => {
      const {files} = await createStorage({[URI_NAME]: 'text'});

      expect(String(await files.readBytes(URI_NAME))).toBe('text');
    });

    test('readBytes reads a range', async () => {
      const {files} = await createStorage({[URI_NAME]: 'text'});

      const bytes = await files.readBytes(URI_NAME, {offset: 1, length: 2});

      expect(String(bytes)).toBe('ex');
    });

    test('writeBytes replaces the file', async () => {
      const project = await createStorage({[URI_NAME]: 'old'});

      await project.files.writeBytes(URI_NAME, Buffer.from('new'));

      expect(project.readDiskFiles()).toEqual({[URI_NAME]: 'new'});
    });

    test('copyFile copies the file', async () => {
      const {storage, resolvePath, readDiskFile} = await createStorage({
        [URI_NAME]: 'text',
      });

      await storage.copyFile(resolvePath(URI_NAME), resolvePath('b:c'));

      expect(readDiskFile('b:c')).toBe('text');
    });

    test('appendBase64 extends the file', async () => {
      const {storage, resolvePath, readDiskFile} = await createStorage({
        [URI_NAME]: 'a',
      });

      await storage.appendBase64(resolvePath(URI_NAME), btoa('b'));

      expect(readDiskFile(URI_NAME)).toBe('ab');
    });
  });

  test('a listed name opens a file that is stored as NFD', async () => {
    const {files} = await createStorage({['é.txt'.normalize('NFD')]: 'text'});

    const [name] = await files.listNames('');

    expect(String(await files.readBytes(name))).toBe('text');
  });

  test.each([
    {offset: 0, length: 0},
    {offset: 4, length: 1},
  ])('the range %j of four bytes is empty', async range => {
    const {files} = await createStorage({a: 'text'});

    expect(await files.readBytes('a', range)).toHaveLength(0);
  });

  test('copyFile on a full disk throws DISK_FULL', async () => {
    const {files, device} = await createStorage({a: 'text'});
    device.hosts.fileSystem.setDiskFull(true);

    await expect(files.copy('a', 'b')).rejects.toMatchObject({
      code: 'DISK_FULL',
    });
  });

  test('setModifiedAt rejects a missing file', async () => {
    const {storage, resolvePath} = await createStorage({});

    await expect(
      storage.setModifiedAt(resolvePath('a'), 0),
    ).rejects.toMatchObject({code: 'WRITE_FAILED'});
  });
});

test('a copy on iOS keeps the modification time', async () => {
  const {files, getDiskPath} = await createTestProject({a: 'text'});
  fs.utimesSync(getDiskPath('a'), 1000, 1000);

  await files.copy('a', 'b');

  expect(await files.getEntry('b')).toMatchObject({modifiedAt: 1_000_000});
});

test('a file that iOS reports as EISDIR throws READ_FAILED', async () => {
  const {files, device} = await createTestProject({a: 'text'});
  device.onHostCall = ({methodName}) => {
    if (methodName === 'read') {
      throw Object.assign(new Error('Could not open file'), {code: 'EISDIR'});
    }
  };

  await expect(
    files.readBytes('a', {offset: 0, length: 1}),
  ).rejects.toMatchObject({code: 'READ_FAILED'});
});

test('reading an iCloud directory throws IS_DIRECTORY without that native code', async () => {
  const {files, device} = await createSyncedProject('ios', {'src/a': ''});
  device.onHostCall = ({methodName}) => {
    if (methodName === 'readFile') {
      throw new Error('The file “src” couldn’t be opened.');
    }
  };

  await expect(files.readBytes('src')).rejects.toMatchObject({
    code: 'IS_DIRECTORY',
  });
});
