import {DIRECTORY_HASH, planSync} from './planSync';

const toEntries = hashesByPath =>
  new Map(Object.entries(hashesByPath).map(([path, hash]) => [path, {hash}]));

async function listChanges(localHashes, syncedHashes) {
  const baseline = toEntries(syncedHashes);
  const {changes} = await planSync({
    local: toEntries(localHashes),
    remote: baseline,
    baseline,
  });
  return changes.map(({type, path}) => `${type} ${path}`);
}

test('git objects and working files are transferred before refs', async () => {
  const changes = await listChanges(
    {'.git/HEAD': '1', '.git/objects/ab/c': '2', 'a.js': '3'},
    {'b.js': '4'},
  );

  expect(changes).toEqual([
    'upload .git/objects/ab/c',
    'upload a.js',
    'deleteRemote b.js',
    'upload .git/HEAD',
  ]);
});

test('a change of letter case frees the name first', async () => {
  expect(await listChanges({'notes.md': '1'}, {'Notes.md': '1'})).toEqual([
    'deleteRemote Notes.md',
    'upload notes.md',
  ]);
});

test('the directories of a nested repository are created before its objects', async () => {
  const directoryPaths = ['lib', 'lib/.git', 'lib/.git/objects'];
  const directoryHashes = Object.fromEntries(
    directoryPaths.map(path => [path, DIRECTORY_HASH]),
  );

  const changes = await listChanges(
    {...directoryHashes, 'lib/.git/objects/c': '1'},
    {},
  );

  expect(changes).toEqual([
    'upload lib',
    'upload lib/.git',
    'upload lib/.git/objects',
    'upload lib/.git/objects/c',
  ]);
});
