import {createGitShell} from 'test/shell/createGitShell';
import {createTestShell} from 'test/shell/createTestShell';

const UTF_16_BYTES = Buffer.from('\uFEFFb\r\na\r\n', 'utf16le');

test.each([
  'cat a.txt',
  'grep a a.txt',
  'cat a.txt | sort',
  'uniq a.txt',
  'head -1 a.txt',
  'tail -1 a.txt',
  'wc a.txt',
])('%s names UTF-16 as the cause of its failure', async commandLine => {
  const {execute} = await createTestShell({'a.txt': UTF_16_BYTES});

  expect(await execute(commandLine)).toMatchObject({
    output: '',
    errors: expect.stringContaining('UTF-16'),
  });
});

test('cat copies UTF-16 unchanged', async () => {
  const {execute, files} = await createTestShell({'a.txt': UTF_16_BYTES});

  await execute('cat a.txt > b.txt');

  expect(await files.hashFile('b.txt')).toBe(await files.hashFile('a.txt'));
});

test.each([
  ['sort', '\uFEFFb\nc\na\n', '\uFEFFa\nb\nc\n'],
  ['sort -n', '\uFEFF10\n9\n', '\uFEFF9\n10\n'],
  ['sort -u', 'a\r\nb\r\na', 'a\r\nb\r\n'],
  ['uniq', '\uFEFFa\r\na\r\na', '\uFEFFa\r\n'],
])('%s compares %j without its BOM and CRs', async (command, text, output) => {
  const {execute} = await createTestShell({'a.txt': text});

  expect((await execute(`${command} a.txt`)).output).toBe(output);
});

test('git diff of a Latin-1 file is a patch that git accepts', async () => {
  const {execute, runGit, writeDiskFile} = await createGitShell({
    'a.txt': Buffer.from('café\n', 'latin1'),
  });
  writeDiskFile('a.txt', Buffer.from('cafè\n', 'latin1'));

  await execute('git diff > change.patch');
  runGit('apply', '--reverse', 'change.patch');

  expect(runGit('status', '--short')).toBe('?? change.patch');
});
