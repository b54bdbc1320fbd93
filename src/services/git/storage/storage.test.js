import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {createGitProject} from 'test/git/createGitProject';

const FILES = {'a.txt': 'a', 'src/ab.txt': 'b', 'src/abc.txt': 'c'};

/** Returns text that barely compresses, so that it spans several pack blocks. */
const createNoise = lineCount =>
  Array.from({length: lineCount}, (_, index) =>
    createHash('sha256').update(String(index)).digest('base64'),
  ).join('\n');

test.each([
  ['offset deltas', 'true'],
  ['reference deltas', 'false'],
])(
  'every version of a file is read from a pack with %s',
  async (_, usesOffsets) => {
    const project = await createGitProject();
    const versions = [5000, 4000, 3000, 10, 0].map(createNoise);
    const oids = versions.map(text => project.commitWithGit({'a.txt': text}));
    project.runGit(
      '-c',
      `repack.useDeltaBaseOffset=${usesOffsets}`,
      'repack',
      '-adf',
    );

    for (const [index, oid] of oids.entries()) {
      const {files} = await project.repository.getCommit(oid);
      expect((await project.repository.getFileDiff(files[0])).newText).toBe(
        versions[index],
      );
    }
  },
);

test('real git reads a large blob that the app wrote', async () => {
  const text = createNoise(10_000);
  const project = await createGitProject({'a.txt': text});

  expect(project.runGit('show', 'HEAD:a.txt')).toBe(text);
});

test('objects are found after another app repacks', async () => {
  const project = await createGitProject(FILES);
  project.runGit('gc');
  await project.repository.getGraph();
  project.commitWithGit({'a.txt': 'new'});
  project.runGit('gc');

  expect(await project.repository.readBaseText('a.txt')).toBe('new');
});

test('a damaged object is reported and never checked out', async () => {
  const project = await createGitProject(FILES);
  const oid = project.runGit('rev-parse', 'HEAD:a.txt');
  project.writeDiskFile(
    `.git/objects/${oid.slice(0, 2)}/${oid.slice(2)}`,
    'damaged',
  );
  project.writeDiskFile('a.txt', 'edited');

  await expect(
    project.repository.discardPaths(['a.txt']),
  ).rejects.toMatchObject({code: 'GIT_OBJECT_DAMAGED', details: {oid}});

  expect(project.readDiskFile('a.txt')).toBe('edited');
});

test('a version 4 index is read', async () => {
  const project = await createGitProject(FILES);
  project.runGit('update-index', '--index-version', '4');

  expect(await project.repository.getStatus()).toMatchObject({
    staged: [],
    unstaged: [],
  });
});

test('an intent-to-add entry is not committed, and survives', async () => {
  const project = await createGitProject(FILES);
  project.writeDiskFile('later.txt', 'later');
  project.runGit('add', '--intent-to-add', 'later.txt');
  project.writeDiskFile('a.txt', 'edited');

  await project.repository.stagePaths(['a.txt']);
  await project.repository.commit({message: 'Edit'});

  expect(project.runGit('status', '--short')).toBe(' A later.txt');
});

test.each([
  ['empty', project => project.writeDiskFile('.git/index', '')],
  [
    'truncated',
    project => fs.truncateSync(project.getDiskPath('.git/index'), 80),
  ],
  ['missing', project => project.removeDiskFile('.git/index')],
  ['split', project => project.runGit('update-index', '--split-index')],
])(
  'an index that is %s is reported, and can be rebuilt',
  async (_, damageIndex) => {
    const project = await createGitProject(FILES);
    project.writeDiskFile('a.txt', 'edited');
    damageIndex(project);

    await expect(project.repository.getStatus()).rejects.toMatchObject({
      code: 'GIT_INDEX_DAMAGED',
    });
    await project.repository.rebuildIndex();

    expect(project.runGit('status', '--short')).toBe(' M a.txt');
  },
);

test('a file above the size limit is refused without being read', async () => {
  const project = await createGitProject();
  project.writeDiskFile('video.mp4', '');
  fs.truncateSync(project.getDiskPath('video.mp4'), 65 * 1024 * 1024);

  await expect(project.repository.stagePaths([''])).rejects.toMatchObject({
    code: 'GIT_FILE_TOO_LARGE',
    details: {path: 'video.mp4', limitMegabytes: 64},
  });
});
