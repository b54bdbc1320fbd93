import {Buffer} from 'buffer';
import fc from 'fast-check';
import {createTestShell} from 'test/shell/createTestShell';
import {decodeLosslessText, encodeLosslessText} from 'utils/losslessText';
import {CHUNK_BYTES} from './streams/readFileChunks';

test.each(['sort a > a', 'cat a | sort > a', 'sort < a > a'])(
  '%s sorts the file in place',
  async commandLine => {
    const {execute, readDiskFile} = await createTestShell({a: '2\n1\n'});

    await execute(commandLine);

    expect(readDiskFile('a')).toBe('1\n2\n');
  },
);

test.each([
  'cat missing > a',
  'nosuchcommand > a',
  'sort --nonsense a > a',
  'cat missing | sort > a',
  'grep zzz a > a',
])('%s does not empty the file, and says so', async commandLine => {
  const {execute, readDiskFile} = await createTestShell({a: 'kept\n'});

  const {errors} = await execute(commandLine);

  expect(readDiskFile('a')).toBe('kept\n');
  expect(errors).toContain('a: left unchanged');
});

test('a redirect to an invalid name stops the command before it runs', async () => {
  const {execute, readDiskFiles} = await createTestShell({a: 'a'});

  await execute('rm a > "b:c"');

  expect(readDiskFiles()).toEqual({a: 'a'});
});

test('a redirect on a full disk fails and keeps the file', async () => {
  const {execute, device, readDiskFile} = await createTestShell({a: 'kept'});
  device.hosts.fileSystem.setDiskFull(true);

  const {exitCode} = await execute('echo new > a');

  expect([exitCode, readDiskFile('a')]).toEqual([1, 'kept']);
});

test('rm names -r for a directory', async () => {
  const {execute} = await createTestShell({'src/a': 'a'});

  expect((await execute('rm src')).errors).toBe(
    'rm: src: Is a directory (use -r)\n',
  );
});

test.each([
  'cp -r src src/lib',
  'cp -r src src',
  'mv src SRC/lib',
  'cp -r . src',
])(
  '%s is refused, because the directory would go inside itself',
  async commandLine => {
    const {execute} = await createTestShell(
      {'src/lib/a': 'a'},
      {isCaseSensitive: false},
    );

    expect((await execute(commandLine)).errors).toContain(
      'A directory cannot go inside itself',
    );
  },
);

test.each([
  ['mv Notes.md notes.md', {'notes.md': 'a', 'Src/b': 'b'}],
  ['mv Src src', {'Notes.md': 'a', 'src/b': 'b'}],
  ['mv Src/b SRC', {'Notes.md': 'a', 'Src/b': 'b'}],
  ['cp Notes.md NOTES.md', {'Notes.md': 'a', 'Src/b': 'b'}],
])(
  '%s loses nothing on a case-insensitive volume',
  async (commandLine, expected) => {
    const {execute, readDiskFiles} = await createTestShell(
      {'Notes.md': 'a', 'Src/b': 'b'},
      {isCaseSensitive: false},
    );

    await execute(commandLine);

    expect(readDiskFiles()).toEqual(expected);
  },
);

test('any bytes survive decoding and encoding', () => {
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(0xef, 0xbf, 0xbd, 0xbb, 0xed, 0xb2, 0x80, 0xf0, 0x9f),
  );

  fc.assert(
    fc.property(fc.array(byte, {maxLength: 16}), bytes => {
      const text = decodeLosslessText(Buffer.from(bytes));
      expect([...encodeLosslessText(text)]).toEqual(bytes);
    }),
    {seed: 7, numRuns: 3000},
  );
});

test('a large binary file passes through a pipe and a redirect unchanged', async () => {
  const length = 3 * CHUNK_BYTES;
  const [bytes] = fc.sample(
    fc.uint8Array({minLength: length, maxLength: length}),
    {seed: 7, numRuns: 1},
  );
  const {execute, readDiskBytes} = await createTestShell({a: bytes});

  await execute('cat a | cat > b');

  expect(readDiskBytes('b').equals(bytes)).toBe(true);
});

test('a character that spans two chunks stays whole', async () => {
  const {execute} = await createTestShell({
    a: `${'x'.repeat(CHUNK_BYTES - 2)}😀y\n`,
  });

  expect((await execute('grep -o 😀y a')).output).toBe('😀y\n');
});
