import fc from 'fast-check';
import {createGitShell} from 'test/shell/createGitShell';
import {COMMAND_DEFINITIONS} from './commandDefinitions';

const OPERANDS = [
  ...['a.txt', 'src', 'src/', 'src/b.txt', 'missing/a', '.', '/', '-', '--'],
  ...['""', '*', '[z-a]', '"["', '"a\\{2"', '0', '2', '+1', '99999999999'],
  ...['main', 'HEAD', 'HEAD~1', 'topic', 'constructor', '😀', '| cat'],
  ...['> out', '>> a.txt', '< a.txt', 'list', 'pop', 'add'],
];

const listCommands = ({name, options, subcommands}) =>
  subcommands
    ? subcommands.map(subcommand => ({
        ...subcommand,
        name: `${name} ${subcommand.name}`,
      }))
    : [{name, options}];

// `run` needs the runner page, and has tests of its own.
const commandLineArbitrary = fc
  .constantFrom(
    ...COMMAND_DEFINITIONS.filter(({name}) => name !== 'run').flatMap(
      listCommands,
    ),
  )
  .chain(({name, options}) => {
    const flags = options.flatMap(option => option.flags);
    return fc
      .array(fc.constantFrom(...flags, ...OPERANDS), {maxLength: 4})
      .map(words => [name, ...words].join(' '));
  });

test('no random command line causes an unexpected error', async () => {
  const {execute, services} = await createGitShell({
    'a.txt': 'a\n',
    'src/b.txt': 'b\n',
  });
  services.prompts.on('prompt', prompt => prompt.resolve(null));
  services.events.on('gitFormRequested', form => form.resolve(null));

  for (const commandLine of fc.sample(commandLineArbitrary, {
    seed: 7,
    numRuns: 300,
  })) {
    // `execute` rejects if the shell prints the message of an unexpected error.
    await expect(execute(commandLine)).resolves.toHaveProperty('exitCode');
    await execute('cd /; mkdir -p src; echo a > a.txt; touch src/b.txt');
  }
});
