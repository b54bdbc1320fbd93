import {createTestProject} from 'test/createTestProject';
import {listProjectFiles} from './listProjectFiles';

test('lists files depth first, without .git', async () => {
  const {files} = await createTestProject({
    'b.js': '',
    'a/c.js': '',
    'empty/': '',
    '.git/HEAD': '',
  });

  expect(await listProjectFiles(files)).toEqual(['a/c.js', 'b.js']);
});

test('omits ignored files and directories', async () => {
  const {files} = await createTestProject({
    '.gitignore': '\uFEFFbuild/\r\n*.log\r\n',
    'build/a.js': '',
    'src/a.log': '',
    'src/a.js': '',
  });

  expect(await listProjectFiles(files)).toEqual(['.gitignore', 'src/a.js']);
});

test('a deeper .gitignore overrides the one above it', async () => {
  const {files} = await createTestProject({
    '.gitignore': 'build/\n',
    'src/.gitignore': '!build/\n',
    'src/build/a.js': '',
  });

  expect(await listProjectFiles(files)).toContain('src/build/a.js');
});

test('a directory that is deleted during the listing is omitted', async () => {
  const project = await createTestProject({'a/b.js': '', 'c.js': ''});
  project.device.onHostCall = ({methodName, args}) => {
    if (methodName === 'readDir' && args[0].endsWith('/a')) {
      project.removeDiskFile('a');
    }
  };

  expect(await listProjectFiles(project.files)).toEqual(['c.js']);
});

test('an aborted signal cancels the listing', async () => {
  const {files} = await createTestProject({'a.js': ''});

  await expect(
    listProjectFiles(files, {signal: AbortSignal.abort()}),
  ).rejects.toMatchObject({code: 'CANCELLED'});
});
