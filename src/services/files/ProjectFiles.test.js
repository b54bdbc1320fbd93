import {PLATFORMS} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';

describe.each(PLATFORMS)('ProjectFiles on %s', platform => {
  const createProject = (contentsByPath, options) =>
    createTestProject(contentsByPath, {platform, ...options});

  test('writeBytes replaces the contents', async () => {
    const project = await createProject({'a.txt': 'old'});

    await project.files.writeBytes('a.txt', Buffer.from('new'));

    expect(project.readDiskFiles()).toEqual({'a.txt': 'new'});
  });

  test('writeBytes on a full disk keeps the previous contents', async () => {
    const project = await createProject({'a.txt': 'old'});
    project.device.hosts.fileSystem.setDiskFull(true);

    await expect(
      project.files.writeBytes('a.txt', Buffer.from('new')),
    ).rejects.toMatchObject({code: 'DISK_FULL'});
    expect(project.readDiskFiles()).toEqual({'a.txt': 'old'});
  });

  test('writeBytes rejects a stale expectedHash', async () => {
    const project = await createProject({'a.txt': 'old'});
    const expectedHash = await project.files.hashFile('a.txt');
    project.writeDiskFile('a.txt', 'external');

    await expect(
      project.files.writeBytes('a.txt', Buffer.from('new'), {expectedHash}),
    ).rejects.toMatchObject({code: 'CHANGED_ON_DISK'});
    expect(project.readDiskFile('a.txt')).toBe('external');
  });

  test.each([
    ['a missing file', files => files.readBytes('missing'), 'NOT_FOUND'],
    [
      'a missing directory',
      files => files.listDirectory('missing'),
      'NOT_FOUND',
    ],
    [
      'a missing parent',
      files => files.writeBytes('missing/a', Buffer.alloc(1)),
      'NOT_FOUND',
    ],
    ['reading a directory', files => files.readBytes('src'), 'IS_DIRECTORY'],
    [
      'writing a directory',
      files => files.writeBytes('src', Buffer.alloc(1)),
      'IS_DIRECTORY',
    ],
    ['listing a file', files => files.listDirectory('a.txt'), 'NOT_DIRECTORY'],
    [
      'a directory over a file',
      files => files.ensureDirectory('a.txt'),
      'ALREADY_EXISTS',
    ],
    [
      'a name in another case',
      files => files.createFile('A.TXT'),
      'ALREADY_EXISTS',
    ],
    [
      'moving onto a file',
      files => files.move('src/b.txt', 'a.txt'),
      'ALREADY_EXISTS',
    ],
    [
      'moving into itself',
      files => files.move('src', 'src/inner'),
      'INTO_ITSELF',
    ],
    [
      'copying into itself',
      files => files.copy('src', 'src/inner'),
      'INTO_ITSELF',
    ],
    ['removing the root', files => files.remove('/'), 'PROJECT_ROOT'],
    [
      'a path above the root',
      files => files.remove('../demo'),
      'OUTSIDE_PROJECT',
    ],
  ])('rejects %s', async (description, runOperation, code) => {
    const project = await createProject({'a.txt': 'a', 'src/b.txt': 'b'});

    await expect(runOperation(project.files)).rejects.toMatchObject({code});
    expect(project.readDiskFiles()).toEqual({'a.txt': 'a', 'src/b.txt': 'b'});
  });

  test('move changes only the letter case on a case-insensitive volume', async () => {
    const project = await createProject(
      {'Notes.md': 'text'},
      {isCaseSensitive: false},
    );

    await project.files.move('Notes.md', 'notes.md');

    expect(project.readDiskFiles()).toEqual({'notes.md': 'text'});
  });

  test('duplicate copies a directory recursively', async () => {
    const project = await createProject({'v1.0/inner/a.txt': 'a'});

    await project.files.duplicate('v1.0');

    expect(project.readDiskFile('v1.0 copy/inner/a.txt')).toBe('a');
  });

  test('move emits one filesChanged event', async () => {
    const project = await createProject({'a.txt': 'a'});
    const changes = [];
    project.services.events.on('filesChanged', change => changes.push(change));

    await project.files.move('a.txt', './b.txt');

    expect(changes).toEqual([
      {
        projectId: project.id,
        type: 'moved',
        path: 'b.txt',
        previousPath: 'a.txt',
      },
    ]);
  });
});
