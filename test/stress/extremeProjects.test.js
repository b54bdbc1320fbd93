import {selectTabPaths} from 'store/tabs/tabsSelectors';
import {selectTreeRows} from 'store/tree/treeSelectors';
import {PLATFORMS} from '../createTestDevice';
import {openTestProject} from '../openTestProject';
import {waitUntil} from '../waitUntil';

test('200 tabs return after a restart, and only the active one is read', async () => {
  const paths = Array.from({length: 200}, (_, index) => `${index}.js`);
  const firstProject = await openTestProject(
    Object.fromEntries(paths.map(path => [path, path])),
  );
  for (const path of paths) {
    await firstProject.openFile(path);
  }

  await firstProject.services.documents.persistDocuments();

  const project = await firstProject.restartApp();
  await waitUntil(() => project.page.getText());

  expect(project.select(selectTabPaths)).toEqual(paths);
  expect(
    project.services.documents.listDocuments().map(({path}) => path),
  ).toEqual(['199.js']);
}, 180_000);

test('a file 50 directories deep is revealed', async () => {
  const path = `${'d/'.repeat(50)}a.js`;
  const project = await openTestProject({[path]: ''});

  await project.openFile(path);
  await waitUntil(() => project.select(selectTreeRows).length > 50);

  expect(project.select(selectTreeRows).at(-1)).toMatchObject({
    path,
    depth: 50,
  });
});

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    ['255 bytes', `${'a'.repeat(252)}.js`],
    ['emoji', '👩‍💻 notes.md'],
    ['right-to-left text', 'ملاحظات עברית.txt'],
    ['SQL and URL syntax', "100% '_' #1.js"],
  ])(
    'a name with %s is renamed to, edited and saved',
    async (description, name) => {
      const project = await openTestProject({'a.js': 'a'}, {platform});
      await project.files.move('a.js', name);
      const textDocument = await project.openFile(name);

      await project.typeText('!');
      await project.services.documents.saveDocument(textDocument);

      expect(project.readDiskFiles()).toEqual({[name]: 'a!'});
    },
  );
});

test('a file moved onto a deleted, dirty tab raises a conflict and keeps the edit', async () => {
  const project = await openTestProject({'a.js': 'a', 'b.js': 'b'});
  project.services.documents.isAutosaveEnabled = false;
  await project.openFile('b.js');
  const textDocument = await project.openFile('a.js');
  await project.typeText('!');
  project.removeDiskFile('a.js');

  await project.files.move('b.js', 'a.js');
  await waitUntil(() => textDocument.diskState === 'changed');

  expect([project.select(selectTabPaths), project.page.getText()]).toEqual([
    ['a.js'],
    'a!',
  ]);
});
