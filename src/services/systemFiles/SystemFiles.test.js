import {unzipSync, strFromU8} from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import {PLATFORMS, createTestDevice} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';
import {readDiskFiles, writeDiskFiles} from 'test/diskFiles';

describe.each(PLATFORMS)('on %s', platform => {
  async function pickTestDirectory(contentsByPath, name = 'my app #1') {
    const device = createTestDevice({platform});
    writeDiskFiles(
      path.join(device.dataDirectory, 'External', name),
      contentsByPath,
    );
    device.hosts.systemUi.setChosenDirectory(`/device/External/${name}`);
    const {systemFiles} = await device.launchApp();
    return {
      device,
      systemFiles,
      pickedDirectory: await systemFiles.pickDirectory(),
    };
  }

  async function shareTestEntry(contentsByPath, entryPath) {
    const {id, services, device} = await createTestProject(contentsByPath, {
      platform,
    });
    await services.systemFiles.shareEntry(id, entryPath);
    const [sharedPath] = device.hosts.systemUi.sharedPaths;
    return {
      name: path.basename(sharedPath),
      bytes: fs.readFileSync(sharedPath),
    };
  }

  const listArchive = bytes => Object.keys(unzipSync(bytes)).sort();

  test('pickDirectory resolves with null when cancelled', async () => {
    const {systemFiles} = await createTestDevice({platform}).launchApp();

    expect(await systemFiles.pickDirectory()).toBeNull();
  });

  test('pickDirectory decodes the name', async () => {
    const {pickedDirectory} = await pickTestDirectory({}, '100% 日本語');

    expect(pickedDirectory.name).toBe('100% 日本語');
  });

  test('importDirectory copies nested and hidden files', async () => {
    const contentsByPath = {'.env': 'A=1', 'src/a b%20.js': 'a\r\n'};
    const {device, systemFiles, pickedDirectory} =
      await pickTestDirectory(contentsByPath);

    await systemFiles.importDirectory(pickedDirectory, 'app');

    expect(readDiskFiles(path.join(device.projectsDirectory, 'app'))).toEqual(
      contentsByPath,
    );
  });

  test('importDirectory reports progress', async () => {
    const {systemFiles, pickedDirectory} = await pickTestDirectory({
      a: '',
      b: '',
    });
    const onProgress = jest.fn();

    await systemFiles.importDirectory(pickedDirectory, 'app', {onProgress});

    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  test('a cancelled import leaves no project', async () => {
    const {device, systemFiles, pickedDirectory} = await pickTestDirectory({
      a: '',
      b: '',
    });
    const controller = new AbortController();

    const result = systemFiles.importDirectory(pickedDirectory, 'app', {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({code: 'CANCELLED'});
    expect(fs.readdirSync(device.projectsDirectory)).toEqual([]);
  });

  test('an import to a full disk fails with DISK_FULL', async () => {
    const {device, systemFiles, pickedDirectory} = await pickTestDirectory({
      a: 'a',
    });
    device.hosts.fileSystem.setDiskFull(true);

    await expect(
      systemFiles.importDirectory(pickedDirectory, 'app'),
    ).rejects.toMatchObject({code: 'DISK_FULL'});
  });

  test.each([['a #b/c.js'], ['a #b']])(
    'revealEntry of "%s" opens the directory',
    async entryPath => {
      const project = await createTestProject({'a #b/c.js': ''}, {platform});

      await project.services.systemFiles.revealEntry(project.id, entryPath);

      expect(project.device.hosts.systemUi.revealedPaths).toEqual([
        project.getDiskPath('a #b'),
      ]);
    },
  );

  test('shareEntry shares a file under its own name', async () => {
    const {name, bytes} = await shareTestEntry(
      {'src/50% a.js': 'a'},
      'src/50% a.js',
    );

    expect([name, bytes.toString()]).toEqual(['50% a.js', 'a']);
  });

  test('a shared project leaves out .git and ignored files', async () => {
    const {name, bytes} = await shareTestEntry(
      {
        '.git/HEAD': '',
        '.gitignore': '\uFEFFbuild/\r\n*.log\r\n',
        'build/a.js': '',
        'a.log': '',
        'src/.gitignore': '!b.log',
        'src/b.log': '',
      },
      '',
    );

    expect(name).toBe('demo.zip');
    expect(listArchive(bytes)).toEqual([
      'demo/',
      'demo/.gitignore',
      'demo/src/',
      'demo/src/.gitignore',
      'demo/src/b.log',
    ]);
  });

  test('a shared directory follows the .gitignore above it', async () => {
    const {bytes} = await shareTestEntry(
      {'.gitignore': '.env', 'src/.env': '', 'src/a.js': ''},
      'src',
    );

    expect(listArchive(bytes)).toEqual(['src/', 'src/a.js']);
  });

  test('an ignored directory is shared with its contents', async () => {
    const {bytes} = await shareTestEntry(
      {'.gitignore': 'build/', 'build/a.js': ''},
      'build',
    );

    expect(listArchive(bytes)).toEqual(['build/', 'build/a.js']);
  });

  test.each([[0], [65_536], [200_001]])(
    'an archive keeps a file of %d bytes',
    async byteCount => {
      const text = Array.from({length: byteCount}, (_, index) => index)
        .join('')
        .slice(0, byteCount);

      const {bytes} = await shareTestEntry({'日本.txt': text}, '');

      expect(strFromU8(unzipSync(bytes)['demo/日本.txt'])).toBe(text);
    },
  );

  test.each([1970, 2101])('an archive takes a file dated %d', async year => {
    const project = await createTestProject({'a.js': 'a'}, {platform});
    const time = new Date(year, 6, 1);
    fs.utimesSync(project.getDiskPath('a.js'), time, time);

    await project.services.systemFiles.shareEntry(project.id, '');

    const [sharedPath] = project.device.hosts.systemUi.sharedPaths;
    expect(listArchive(fs.readFileSync(sharedPath))).toContain('demo/a.js');
  });

  test('a directory over 100 MB is refused', async () => {
    const project = await createTestProject({'a.bin': ''}, {platform});
    fs.truncateSync(project.getDiskPath('a.bin'), 101 * 1024 ** 2);

    await expect(
      project.services.systemFiles.shareEntry(project.id, ''),
    ).rejects.toMatchObject({code: 'ARCHIVE_TOO_LARGE'});
  });
});

test.each([
  [
    'a provider that refuses persistent access',
    {
      uri: 'content://provider/%2Fdevice%2FDocuments',
      bookmarkStatus: 'error',
      bookmarkError: 'No persistable permission grants found',
    },
  ],
  [
    'a tree without a root document',
    {uri: 'content://provider/%2Fdevice%2Fmissing'},
  ],
])('pickDirectory on Android rejects %s', async (description, pickerResult) => {
  const {systemFiles} = await createTestDevice({
    platform: 'android',
    nativeModules: {documentPicker: {pickDirectory: async () => pickerResult}},
  }).launchApp();

  await expect(
    systemFiles.pickDirectory({isPersistent: true}),
  ).rejects.toMatchObject({code: 'DIRECTORY_INACCESSIBLE'});
});
