import fs from 'node:fs';
import {PLATFORMS} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';
import {
  attachGit,
  cloneGitProject,
  createCloningDevice,
  createGitProject,
} from 'test/git/createGitProject';
import {runGit, runGitWithOptions} from 'test/git/runGit';
import {startGitServer} from 'test/git/startGitServer';

const CLEAN_STATUS = {staged: [], unstaged: []};

/** Commits `[mode, name, contents]` entries, which no checkout could produce; an array is a tree. */
function commitRawTree({directory}, entries) {
  const writeObject = (type, input) =>
    runGitWithOptions(
      directory,
      ['hash-object', '-w', '--literally', '-t', type, '--stdin'],
      {input},
    );
  const writeTree = treeEntries =>
    writeObject(
      'tree',
      Buffer.concat(
        treeEntries.flatMap(([mode, name, contents]) => [
          Buffer.from(`${mode} ${name}\0`),
          Buffer.from(
            Array.isArray(contents)
              ? writeTree(contents)
              : writeObject('blob', contents),
            'hex',
          ),
        ]),
      ),
    );
  const parentArgs = runGit(directory, 'branch') ? ['-p', 'main'] : [];
  const oid = runGit(
    directory,
    'commit-tree',
    '-m',
    'Raw',
    ...parentArgs,
    writeTree(entries),
  );
  runGit(directory, 'update-ref', 'refs/heads/main', oid);
}

async function cloneRawTree(entries, deviceOptions) {
  const server = await startGitServer();
  commitRawTree(server, entries);
  return {server, project: await cloneGitProject(server.url, deviceOptions)};
}

test.each(PLATFORMS)(
  'modes, symlinks and submodules survive every operation on %s',
  async platform => {
    const {project} = await cloneRawTree(
      [
        ['120000', 'link', 'run.sh'],
        ['160000', 'module', 'stands for a commit'],
        ['100755', 'run.sh', 'one'],
      ],
      {platform},
    );
    const {repository} = project;
    await repository.createBranch('topic', {shouldSwitch: true});
    project.writeDiskFile('run.sh', 'two');
    project.writeDiskFile('link', 'other.sh');
    await repository.pushStash();
    await repository.popStash();
    await project.commitFiles({});
    await repository.switchBranch('main');
    await project.commitFiles({'new.txt': 'new'});
    await repository.merge('topic');

    expect(
      project.runGit('ls-tree', '--format=%(objectmode) %(path)', 'HEAD'),
    ).toBe('120000 link\n160000 module\n100644 new.txt\n100755 run.sh');
    expect(project.runGit('status', '--short')).toBe('');
  },
);

test.each(PLATFORMS)(
  'real symlinks are neither followed nor deleted on %s',
  async platform => {
    const project = await attachGit(
      await createTestProject({'src/a.txt': 'a'}, {platform}),
    );
    fs.symlinkSync('src', project.getDiskPath('directoryLink'));
    fs.symlinkSync('src/a.txt', project.getDiskPath('fileLink'));
    project.runGit('init');
    project.commitWithGit({});

    expect(await project.repository.getStatus()).toMatchObject(CLEAN_STATUS);
  },
);

test('a directory that still holds a real symlink survives a checkout', async () => {
  const project = await attachGit(
    await createTestProject({'a.txt': 'a', 'bin/': ''}),
  );
  fs.symlinkSync('../a.txt', project.getDiskPath('bin/link'));
  project.runGit('init');
  project.commitWithGit({});
  project.commitWithGit({'bin/tool': 'tool'});

  await project.repository.switchBranch('HEAD~', {detach: true});

  expect(fs.readlinkSync(project.getDiskPath('bin/link'))).toBe('../a.txt');
});

test('replacing a real symlink does not write to its target', async () => {
  const project = await attachGit(
    await createTestProject({'a.txt': 'a', link: 'file'}),
  );
  project.runGit('init');
  project.commitWithGit({});
  project.removeDiskFile('link');
  fs.symlinkSync('a.txt', project.getDiskPath('link'));
  project.commitWithGit({});

  await project.repository.switchBranch('HEAD~', {detach: true});

  expect(project.readDiskFiles()).toEqual({'a.txt': 'a', link: 'file'});
});

test.each([
  [
    'differ only by case',
    [
      ['100644', 'README', 'upper'],
      ['100644', 'readme', 'lower'],
    ],
    'readme',
  ],
  [
    'are in directories that differ only by case',
    [
      ['40000', 'Docs', [['100644', 'a', 'a']]],
      ['40000', 'docs', [['100644', 'b', 'b']]],
    ],
    'docs/b',
  ],
  ['are too long', [['100644', 'x'.repeat(300), 'long']], 'x'.repeat(300)],
])(
  'files whose names %s stay in later commits',
  async (_, entries, skippedPath) => {
    const {project} = await cloneRawTree(entries, {isCaseSensitive: false});
    expect(await project.repository.getStatus()).toMatchObject({
      ...CLEAN_STATUS,
      skippedPaths: [skippedPath],
    });

    await project.commitFiles({'new.txt': 'new'});

    expect(project.runGit('diff', '--name-status', 'HEAD~', 'HEAD')).toBe(
      'A\tnew.txt',
    );
  },
);

test('a skipped file is written once its collision is gone', async () => {
  const lowerEntry = ['100644', 'readme', 'lower'];
  const {server, project} = await cloneRawTree(
    [['100644', 'README', 'upper'], lowerEntry],
    {isCaseSensitive: false},
  );
  commitRawTree(server, [lowerEntry]);

  await project.repository.pull();

  expect(project.readDiskFiles()).toEqual({readme: 'lower'});
  expect(await project.repository.getStatus()).toMatchObject({
    ...CLEAN_STATUS,
    skippedPaths: [],
  });
});

test('a decomposed name is unchanged, although iOS lists it composed', async () => {
  const {project} = await cloneRawTree(
    [['40000', 'e\u0301', [['100644', 'a\u0300.txt', 'a']]]],
    {isCaseSensitive: false},
  );

  expect(await project.repository.getStatus()).toMatchObject(CLEAN_STATUS);
});

test.each([
  '..',
  '.git',
  '.GIT',
  '.git ',
  '.g\u200cit',
  'git~1',
  '../escape',
  '.',
])('a remote directory named "%s" is refused', async name => {
  const server = await startGitServer();
  commitRawTree(server, [['40000', name, [['100644', 'config', 'text']]]]);
  const {device, clone} = await createCloningDevice();

  await expect(clone({url: server.url})).rejects.toMatchObject({
    code: 'GIT_UNSAFE_PATH',
  });

  expect(fs.readdirSync(device.projectsDirectory)).toEqual([]);
});

test('a pull with a path into .git changes nothing', async () => {
  const {server, project} = await cloneRawTree([['100644', 'a.txt', 'a']]);
  commitRawTree(server, [
    ['40000', '.git', [['100644', 'written', 'text']]],
    ['100644', 'a.txt', 'new'],
  ]);

  await expect(project.repository.pull()).rejects.toMatchObject({
    code: 'GIT_UNSAFE_PATH',
  });

  expect(project.hasDiskFile('.git/written')).toBe(false);
  expect(project.readDiskFile('a.txt')).toBe('a');
});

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
