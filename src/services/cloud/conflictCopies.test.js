import {createTestProject} from 'test/createTestProject';
import {keepConflictCopy, readConflictVersions} from './conflictCopies';
import {getOriginalPath} from './conflictNames';

test.each([
  ['src/a.test (conflict 2).js', 'src/a.test.js'],
  ['.env (conflict)', '.env'],
  ['a (conflict)/b.js', 'a (conflict)/b.js'],
])('getOriginalPath of "%s" is "%s"', (path, expectedPath) => {
  expect(getOriginalPath(path)).toBe(expectedPath);
});

test('keepConflictCopy replaces the original', async () => {
  const project = await createTestProject({
    'a.js': 'mine',
    'a (conflict).js': 'theirs\r\n',
  });

  await keepConflictCopy(project.files, 'a (conflict).js');

  expect(project.readDiskFiles()).toEqual({'a.js': 'theirs\r\n'});
});

test('keepConflictCopy restores a deleted original', async () => {
  const project = await createTestProject({'a (conflict).js': 'theirs'});

  await keepConflictCopy(project.files, 'a (conflict).js');

  expect(project.readDiskFiles()).toEqual({'a.js': 'theirs'});
});

test('readConflictVersions marks a binary file', async () => {
  const {files} = await createTestProject({
    'a.bin': 'text',
    'a (conflict).bin': 'a\0',
  });

  expect(await readConflictVersions(files, 'a (conflict).bin')).toMatchObject({
    original: {text: 'text'},
    copy: {status: 'binary', size: 2},
  });
});
