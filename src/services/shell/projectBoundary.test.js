import fc from 'fast-check';
import {writeDiskFiles} from 'test/diskFiles';
import {createTestShell} from 'test/shell/createTestShell';

const PROJECT_DIRECTORY = '/device/Documents/demo';

test.each([
  'cat ../a.txt',
  'cd ..',
  'ls /..',
  'ls ../*',
  'echo a > ../a.txt',
  'cat < ../a.txt',
  'cp a.txt ../b.txt',
  'mv a.txt ..',
  'rm -rf ../demo',
  'grep -r a src/../..',
  'run ../a.js',
])('%s prints "Outside project"', async commandLine => {
  const {execute} = await createTestShell({'a.txt': 'a', 'src/': ''});

  expect((await execute(commandLine)).errors).toBe('Outside project\n');
});

test('/ and ~ are the project root', async () => {
  const {execute} = await createTestShell({'a.txt': 'a\n', 'src/': ''});

  const {output} = await execute('cd src; pwd; cat /a.txt ~/a.txt; cd; pwd');

  expect(output).toBe('/src\na\na\n/\n');
});

test.each(['rm -rf /', 'rm -r .', 'rm -r src/..', 'mv / src', 'mv . src'])(
  '%s leaves the project root in place',
  async commandLine => {
    const {execute, readDiskFiles} = await createTestShell({'src/a.txt': 'a'});

    const {exitCode} = await execute(commandLine);

    expect([exitCode, readDiskFiles()]).toEqual([1, {'src/a.txt': 'a'}]);
  },
);

test('no random argument, glob or redirect reaches a path outside the project', async () => {
  const {execute, device, shell, writeDiskFile} = await createTestShell();
  writeDiskFiles(device.projectsDirectory, {'other/a': 'private'});
  const segment = fc.constantFrom(
    ...['..', '..', '.', '', '*', '.*', '.?', '~', 'src', 'a', 'other', 'demo'],
    ...['"..\\"', "'..'", '\\.\\.', '[.][.]'],
  );
  const path = fc
    .array(segment, {minLength: 1, maxLength: 4})
    .map(segments => segments.join('/'));
  const template = fc.constantFrom(
    ...['cat 1', 'ls -aR 1', 'cd 1; ls', 'tree -a 1', 'find 1', 'wc 1 2'],
    ...['grep -r p 1', 'mkdir -p 1', 'touch 1', 'rm -rf 1', 'open 1'],
    ...['mv 1 2', 'cp -r 1 2', 'echo 1 > 2', 'sort < 1 >> 2'],
  );
  const isAllowed = devicePath =>
    !devicePath.split('/').includes('..') &&
    (`${devicePath}/`.startsWith(`${PROJECT_DIRECTORY}/`) ||
      devicePath.startsWith(shell.services.directories.temporary));

  await fc.assert(
    fc.asyncProperty(template, path, path, async (text, first, second) => {
      await execute('cd /; rm -rf *');
      writeDiskFile('src/a', 'a');
      device.hostCalls.length = 0;

      await execute(text.replace('1', first).replace('2', second));

      const devicePaths = device.hostCalls
        .filter(call => call.hostName === 'fileSystem')
        .flatMap(call => call.args)
        .filter(argument => String(argument).startsWith('/'));
      expect(devicePaths.filter(item => !isAllowed(item))).toEqual([]);
    }),
    {seed: 7, numRuns: 400},
  );
});
