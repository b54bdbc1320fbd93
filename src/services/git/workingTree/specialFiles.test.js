import fs from 'node:fs';
import {PLATFORMS} from 'test/createTestDevice';
import {createTestProject} from 'test/createTestProject';
import {attachGit, createCloningDevice} from 'test/git/createGitProject';
import {cloneRawTree, commitRawTree} from 'test/git/rawTrees';
import {startGitServer} from 'test/git/startGitServer';

const CLEAN_STATUS = {staged: [], unstaged: []};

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
  ['file', name => ['100644', name, name], '\u00e9'],
  ['directory', name => ['40000', name, [['100644', 'a', name]]], '\u00e9/a'],
])(
  'a %s in both Unicode forms is skipped once, and not deleted',
  async (kind, createEntry, skippedPath) => {
    const {project} = await cloneRawTree(
      ['e\u0301', '\u00e9'].map(createEntry),
    );

    expect(await project.repository.getStatus()).toMatchObject({
      ...CLEAN_STATUS,
      skippedPaths: [skippedPath],
    });
  },
);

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
