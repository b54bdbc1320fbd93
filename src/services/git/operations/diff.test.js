import {createGitProject} from 'test/git/createGitProject';

async function createEditedProject() {
  const project = await createGitProject({'a.txt': 'committed'});
  project.writeDiskFile('a.txt', 'staged');
  await project.repository.stagePaths(['a.txt']);
  project.writeDiskFile('a.txt', 'saved');
  return project;
}

test.each([
  ['staged', 'committed', 'staged'],
  ['unstaged', 'staged', 'saved'],
])('the %s diff compares "%s" with "%s"', async (area, oldText, newText) => {
  const {repository} = await createEditedProject();

  expect(await repository.getFileDiff({path: 'a.txt', area})).toMatchObject({
    kind: 'text',
    oldText,
    newText,
  });
});

test('listChangedFiles compares a revision with the working tree', async () => {
  const {repository} = await createEditedProject();

  const [change] = await repository.listChangedFiles({
    from: 'HEAD',
    to: 'WORKTREE',
  });

  expect(await repository.getFileDiff(change)).toMatchObject({
    oldText: 'committed',
    newText: 'saved',
  });
});

test('readBaseText returns the staged text, and null for an untracked file', async () => {
  const {repository} = await createEditedProject();

  expect(await repository.readBaseText('a.txt')).toBe('staged');
  expect(await repository.readBaseText('new.txt')).toBeNull();
});

test.each([
  ['binary', Buffer.from([1, 0, 2])],
  ['tooLarge', 'x'.repeat(2 * 1024 * 1024 + 1)],
])('a %s file has no text diff', async (kind, contents) => {
  const project = await createGitProject();
  project.writeDiskFile('a', contents);

  expect(
    await project.repository.getFileDiff({path: 'a', area: 'unstaged'}),
  ).toMatchObject({kind, newText: null});
});
