import fc from 'fast-check';
import {createTestShell} from 'test/shell/createTestShell';
import {AppError} from 'utils/AppError';
import {parseCommandLine} from './parseCommandLine';
import {getWordText} from './tokenizeCommandLine';

const parseWords = source =>
  parseCommandLine(source)[0].commands[0].words.map(getWordText);

test.each([
  ['echo $HOME', 'unsupported syntax: $HOME'],
  ['echo "${x}"', 'unsupported syntax: ${x}'],
  ['echo $(ls)', 'unsupported syntax: $('],
  ['echo `ls`', 'unsupported syntax: `'],
  ["echo $'a'", "unsupported syntax: $'"],
  ['mkdir src/{a,b}', 'unsupported syntax: {a,b}'],
  ['ls &', 'unsupported syntax: &'],
  ['(ls)', 'unsupported syntax: ('],
  ['cat <<END', 'unsupported syntax: <<'],
  ['ls 3> a', 'unsupported syntax: 3>'],
  ['A=1 ls', 'unsupported syntax: A=1'],
  ['for a in b; do ls; done', 'unsupported syntax: for'],
  ['echo "a', 'syntax error: unclosed "'],
  ['ls |', 'syntax error: nothing after |'],
  ['ls | | wc', 'syntax error: unexpected |'],
  ['ls -lZ', 'ls: unsupported option: -Z'],
  ['sort --random-sort', 'sort: unsupported option: --random-sort'],
  ['find . -delete', 'find: unsupported option: -delete'],
  ["echo aa | grep '\\(a\\)\\1'", 'grep: unsupported syntax: \\1'],
  ['git rebase main', 'git: unsupported command: rebase'],
  ['head -n', 'head: -n needs a value'],
  ['constructor', 'command not found: constructor'],
])('%s is an error that names the cause', async (commandLine, message) => {
  const {execute} = await createTestShell();

  expect((await execute(commandLine)).errors).toBe(`${message}\n`);
});

test('a syntax error stops the whole line before any of it runs', async () => {
  const {execute, hasDiskFile} = await createTestShell({'a.txt': 'a'});

  await execute('rm a.txt; echo "b');

  expect(hasDiskFile('a.txt')).toBe(true);
});

test.each([
  ['echo “a  b” ‘c  d’', ['echo', 'a  b', 'c  d']],
  ['echo "a  b”', ['echo', 'a  b']],
  ['echo “it’s —x”', ['echo', "it's --x"]],
  ['git log —oneline — a', ['git', 'log', '--oneline', '--', 'a']],
  ['echo "it’s “a” — b"', ['echo', 'it’s “a” — b']],
])('smart punctuation in %s', (source, expectedWords) => {
  expect(parseWords(source)).toEqual(expectedWords);
});

test('pasted lines run in order', async () => {
  const {execute} = await createTestShell();

  const {output} = await execute('echo a\r\n\necho b &&\n echo \\\n c\n');

  expect(output).toBe('a\nb\nc\n');
});

test('a comment ends only at a newline', () => {
  expect(parseWords('ls # a\u2028b\rc')).toEqual(['ls']);
});

test('a line over the length limit is refused', () => {
  expect(() => parseCommandLine('a'.repeat(10_001))).toThrow(
    expect.objectContaining({code: 'COMMAND_TOO_LONG'}),
  );
});

test('random input parses or throws an AppError', () => {
  const unit = fc.constantFrom(
    ...' \n\t\'"\\|&;<>()$`?*[]{},.#~!-=12ab“”‘’—\u2028\0😀',
  );

  fc.assert(
    fc.property(fc.string({unit, maxLength: 24}), source => {
      try {
        return Array.isArray(parseCommandLine(source));
      } catch (error) {
        return error instanceof AppError;
      }
    }),
    {seed: 7, numRuns: 20_000},
  );
});

test('any text survives single quoting', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const quotedText = `'${text.replaceAll("'", "'\\''")}'`;
      expect(parseWords(`echo ${quotedText}`)).toEqual(['echo', text]);
    }),
    {seed: 7, numRuns: 500},
  );
});
