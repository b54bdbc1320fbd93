import fs from 'node:fs';
import {PLATFORMS} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';
import {attachGit, createGitProject} from 'test/git/createGitProject';
import {readHeadSummary, readRepositorySignature} from '../repositorySummary';

const getUnstaged = async ({repository}) =>
  (await repository.getStatus()).unstaged;

function setModifiedTime(project, path, seconds) {
  fs.utimesSync(project.getDiskPath(path), seconds, seconds);
}

test('a project without a repository has no status', async () => {
  const {repository, files} = await attachGit(await createTestProject());

  expect(await repository.getStatus()).toBeNull();
  expect(await readHeadSummary(files)).toBeNull();
});

test('initRepository starts on main', async () => {
  const {repository, files} = await createGitProject();

  expect(await repository.getStatus()).toMatchObject({
    branch: 'main',
    headOid: null,
  });
  expect(await readHeadSummary(files)).toEqual({
    branch: 'main',
    detachedOid: null,
  });
});

test.each(PLATFORMS)(
  'a same-size edit within one second is modified on %s',
  async platform => {
    const project = await createGitProject({'a.txt': '0\n'}, {platform});
    await project.repository.getStatus();

    project.writeDiskFile('a.txt', '1\n');

    expect(await getUnstaged(project)).toEqual([
      {path: 'a.txt', status: 'modified'},
    ]);
  },
);

test('status does not read a file whose size and time are known', async () => {
  const project = await createGitProject({'a.txt': 'a\n'});
  setModifiedTime(project, 'a.txt', 1000);
  await project.repository.getStatus();
  project.device.hostCalls.length = 0;

  await project.repository.getStatus();

  expect(JSON.stringify(project.device.hostCalls)).not.toContain('a.txt');
});

test('a file moved over another of equal size and time is modified', async () => {
  const project = await createGitProject({'a.txt': 'a\n', 'b.txt': 'b\n'});
  ['a.txt', 'b.txt'].forEach(path => setModifiedTime(project, path, 1000));
  await project.repository.getStatus();

  await project.files.remove('a.txt');
  await project.files.move('b.txt', 'a.txt');

  expect(await getUnstaged(project)).toContainEqual({
    path: 'a.txt',
    status: 'modified',
  });
});

test('status and the signature follow a commit by another app', async () => {
  const project = await createGitProject({'a.txt': 'a\n'});
  await project.repository.getStatus();
  const signature = await readRepositorySignature(project.files);

  const headOid = project.commitWithGit({'b.txt': 'b\n'});

  expect(await readRepositorySignature(project.files)).not.toBe(signature);
  expect(await project.repository.getStatus()).toMatchObject({
    headOid,
    staged: [],
    unstaged: [],
  });
});

test('untracked files are those that git lists under nested ignore files', async () => {
  const project = await createGitProject({'out/tracked.js': ''});
  const paths = [
    'a.log',
    'keep.log',
    'A.LOG',
    'build/a',
    'out/new.js',
    'top',
    'src/top',
    'src/a.log',
    'src/build/a',
    'src/build/a.tmp',
    'private',
    '...',
  ];
  paths.forEach(path => project.writeDiskFile(path, ''));
  project.writeDiskFile(
    '.gitignore',
    '\ufeff*.log\r\n!keep.log\r\nbuild/\r\nout\r\n/top\r\n*.tmp',
  );
  project.writeDiskFile('src/.gitignore', '!a.log\n!build/\n');
  project.writeDiskFile('.git/info/exclude', 'private\n');

  const untrackedPaths = (await getUnstaged(project)).map(({path}) => path);

  expect(untrackedPaths.join('\n')).toBe(
    project.runGit(
      '-c',
      'core.ignorecase=false',
      'ls-files',
      '--others',
      '--exclude-standard',
    ),
  );
});

test('a nested repository is not staged', async () => {
  const project = await createGitProject();
  project.writeDiskFile('vendor/a.js', '');
  project.runGit('init', 'vendor');

  expect(await getUnstaged(project)).toEqual([]);
});

test('stagePaths refuses an ignored file unless forced', async () => {
  const project = await createGitProject({'.gitignore': '.env'});
  project.writeDiskFile('.env', 'KEY=1');

  await expect(project.repository.stagePaths(['.env'])).rejects.toMatchObject({
    code: 'GIT_PATH_IGNORED',
  });
  await project.repository.stagePaths(['.env'], {force: true});

  expect(project.runGit('status', '--short')).toBe('A  .env');
});

test('stagePaths replaces a file by a directory of its name', async () => {
  const project = await createGitProject({a: 'file'});
  project.removeDiskFile('a');
  project.writeDiskFile('a/b', 'nested');

  await project.repository.stagePaths(['a/b']);

  expect(project.runGit('ls-files')).toBe('a/b');
});

test('unstagePaths works before the first commit', async () => {
  const project = await createGitProject();
  project.writeDiskFile('a.txt', 'a');
  await project.repository.stagePaths(['']);

  await project.repository.unstagePaths(['']);

  expect(project.runGit('status', '--short')).toBe('?? a.txt');
});

test('discardPaths restores tracked files, deletes untracked ones and keeps ignored ones', async () => {
  const files = {'.gitignore': '*.log', 'a.txt': 'a', 'b.txt': 'b'};
  const project = await createGitProject(files);
  project.writeDiskFile('a.txt', 'edited');
  project.removeDiskFile('b.txt');
  project.writeDiskFile('new/c.txt', 'c');
  project.writeDiskFile('new/c.log', 'log');

  await project.repository.discardPaths(['']);

  expect(project.readDiskFiles()).toEqual({...files, 'new/c.log': 'log'});
});

test('a discard listener sees the content before it is discarded', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  project.writeDiskFile('a.txt', 'edited');
  const snapshots = [];
  project.git.addDiscardListener(({paths}) =>
    snapshots.push(...paths.map(project.readDiskFile)),
  );

  await project.repository.discardPaths(['a.txt']);

  expect(snapshots).toEqual(['edited']);
});

test('discarding a deletion does not overwrite the same name in another case', async () => {
  const project = await createGitProject(
    {'Notes.md': 'old'},
    {isCaseSensitive: false},
  );
  project.removeDiskFile('Notes.md');
  project.writeDiskFile('notes.md', 'new');

  await expect(
    project.repository.discardPaths(['Notes.md']),
  ).rejects.toMatchObject({code: 'GIT_WOULD_OVERWRITE'});

  expect(project.readDiskFiles()).toEqual({'notes.md': 'new'});
});

test('concurrent operations do not lose each other’s changes', async () => {
  const project = await createGitProject();
  const paths = ['a', 'b', 'c'];
  paths.forEach(path => project.writeDiskFile(path, path));

  await Promise.all(paths.map(path => project.repository.stagePaths([path])));

  expect(project.runGit('ls-files')).toBe('a\nb\nc');
});

test.each([
  ['is UTF-16', Buffer.from('\uFEFF.env\r\n*.log\r\n', 'utf16le')],
  ['has a line appended as UTF-16', '*.log\n.\0e\0n\0v\0\r\0\n\0'],
])('a .gitignore that %s applies', async (name, contents) => {
  const project = await createGitProject();
  project.writeDiskFile('.gitignore', contents);
  project.writeDiskFile('.env', 'secret');
  project.writeDiskFile('a.log', '');

  await project.repository.stagePaths(['']);

  expect(project.runGit('ls-files')).toBe('.gitignore');
});
