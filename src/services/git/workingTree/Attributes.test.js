import {createGitProject} from 'test/git/createGitProject';
import {cloneRawTree} from 'test/git/rawTrees';

const CLEAN_STATUS = {staged: [], unstaged: []};

describe('a decrypted file with a filter attribute', () => {
  let project;
  beforeEach(async () => {
    project = await createGitProject();
    project.commitWithGit({
      '.gitattributes': 'secrets/** filter=git-crypt\n',
      'secrets/key': 'encrypted 1',
    });
    project.commitWithGit({'secrets/key': 'encrypted 2'});
    project.writeDiskFile('secrets/key', 'plain text');
  });

  test('is reported apart from the changes', async () => {
    expect(await project.repository.getStatus()).toMatchObject({
      ...CLEAN_STATUS,
      filteredPaths: ['secrets/key'],
    });
  });

  test('is left out of stage all, like a new one', async () => {
    await project.commitFiles({'a.txt': 'a', 'secrets/new': 'plain text'});

    expect(project.runGit('diff', '--name-only', 'HEAD~', 'HEAD')).toBe(
      'a.txt',
    );
  });

  test.each([
    ['staged', repository => repository.stagePaths(['secrets/key'])],
    ['discarded', repository => repository.discardPaths(['secrets/key'])],
    [
      'checked out',
      repository => repository.switchBranch('HEAD~', {detach: true}),
    ],
  ])('cannot be %s', async (_, runOperation) => {
    await expect(runOperation(project.repository)).rejects.toMatchObject({
      code: 'GIT_FILTERED_PATH',
      details: {paths: ['secrets/key']},
    });

    expect(project.readDiskFile('secrets/key')).toBe('plain text');
  });
});

test.each([
  ['* text=auto', 'a\r\nb\r\n'],
  ['* text=auto', 'a\r\n\0'],
  ['*.txt eol=crlf', 'a\r\nb\n'],
  ['* text\n/src/*.tx[st] -text', 'a\r\n'],
  ['* text\r\n*.txt binary\r\n', 'a\r\n'],
  ['src text', 'a\r\n'],
])('under %j, %j is staged as git stages it', async (attributes, text) => {
  const project = await createGitProject({
    '.gitattributes': attributes,
    'src/a.txt': text,
  });

  expect(project.runGit('rev-parse', 'HEAD:src/a.txt')).toBe(
    project.runGit('hash-object', 'src/a.txt'),
  );
});

test('an eol=crlf file is checked out with CRLF, and is unchanged', async () => {
  const {project} = await cloneRawTree([
    ['100644', '+a.bat', 'a\n'],
    ['100644', '.gitattributes', '*.bat text eol=crlf'],
  ]);

  expect(project.readDiskFile('+a.bat')).toBe('a\r\n');
  expect(await project.repository.getStatus()).toMatchObject(CLEAN_STATUS);
});

test('a file committed with CRLF keeps it under core.autocrlf', async () => {
  const project = await createGitProject({'a.txt': 'a\r\n'});
  project.runGit('config', 'core.autocrlf', 'true');

  await project.commitFiles({'a.txt': 'a\r\nb\r\n'});

  expect(project.runGit('cat-file', '-s', 'HEAD:a.txt')).toBe('6');
});
