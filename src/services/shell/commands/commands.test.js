import fs from 'node:fs';
import {createTestShell} from 'test/shell/createTestShell';
import {COMMAND_DEFINITIONS} from '../commandDefinitions';
import {COMMANDS} from '.';

test('every command has a definition and an implementation', () => {
  const names = COMMAND_DEFINITIONS.map(definition => definition.name);

  expect(names.sort()).toEqual(Object.keys(COMMANDS));
});

test('--help prints the definition', async () => {
  const {execute} = await createTestShell();

  expect((await execute('cat --help')).output).toBe(
    'Usage: cat [-n] [file...]\nPrint files\n  -n, --number  Number the lines\n',
  );
});

test.each([
  ['node a.js', /^command not found: node\nUse run /],
  ['git clone url', /^git: unsupported command: clone\nUse Clone /],
])('%s names what to use instead', async (commandLine, expectedPattern) => {
  const {execute} = await createTestShell();

  expect((await execute(commandLine)).errors).toMatch(expectedPattern);
});

test('git help lists the commands of git', async () => {
  const {execute} = await createTestShell();

  expect((await execute('git help')).output).toContain('Stage changes');
});

test('help lists every command', async () => {
  const {execute} = await createTestShell();

  const {output} = await execute('help');

  expect(output.match(/^ {2}\w+/gm)).toHaveLength(COMMAND_DEFINITIONS.length);
});

test('ls fills columns that fit the screen', async () => {
  const {execute} = await createTestShell({aa: '', b: '', c: '', d: '', e: ''});

  expect((await execute('ls', {columnCount: 10})).output).toBe(
    'aa  c   e\nb   d\n',
  );
});

test('ls -l shows type, size and time', async () => {
  const {execute, getDiskPath} = await createTestShell({'a.txt': 'abc'});
  const time = new Date(2024, 2, 5, 14, 30);
  fs.utimesSync(getDiskPath('a.txt'), time, time);

  expect((await execute('ls -l')).output).toBe('- 3 2024-03-05 14:30 a.txt\n');
});

test('touch updates the time of an existing file', async () => {
  const {execute, getDiskPath} = await createTestShell({'a.txt': 'abc'});
  fs.utimesSync(getDiskPath('a.txt'), 1, 1);

  await execute('touch a.txt');

  expect(fs.statSync(getDiskPath('a.txt')).mtimeMs).toBeGreaterThan(1000);
});

test('cd - returns to the previous directory and prints it', async () => {
  const {execute} = await createTestShell({'src/': '', 'docs/': ''});

  expect((await execute('cd src; cd ../docs; cd -')).output).toBe('/src\n');
});

test('grep anchors match in a file with a BOM and CRLF', async () => {
  const {execute} = await createTestShell({a: '\ufefffoo\r\nfoo\r\n'});

  expect((await execute("grep -c '^foo$' a")).output).toBe('2\n');
});

test('colours stay out of files', async () => {
  const {execute, readDiskFile} = await createTestShell({a: 'foo\n'});

  await execute('grep -n foo a > b');

  expect(readDiskFile('b')).toBe('1:foo\n');
});

test('a filter without a file or a pipe reports that it has no input', async () => {
  const {execute} = await createTestShell();

  expect((await execute('sort')).errors).toBe(
    'sort: no input; name a file or use a pipe\n',
  );
});

test('open passes the project path and the line to the editor', async () => {
  const {execute} = await createTestShell({'src/a.js': ''});
  const openFile = jest.fn();

  await execute('cd src; open a.js:3', {openFile});

  expect(openFile).toHaveBeenCalledWith('src/a.js', 3);
});

test('history prints the latest commands with their numbers', async () => {
  const {execute, services, id} = await createTestShell();
  await services.commandHistory.addCommand(id, 'ls');
  await services.commandHistory.addCommand(id, 'pwd');

  expect((await execute('history 1')).output).toBe('    2  pwd\n');
});

test('a change is reported to the tree and tabs', async () => {
  const {execute, services} = await createTestShell({a: ''});
  const listener = jest.fn();
  services.events.on('filesChanged', listener);

  await execute('mv a b');

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({type: 'moved', path: 'b', previousPath: 'a'}),
  );
});
