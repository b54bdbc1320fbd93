import {ScriptedRunner} from 'test/ScriptedRunner';
import {createTestShell} from 'test/shell/createTestShell';

async function createRunShell(script) {
  const runner = new ScriptedRunner(script);
  const project = await createTestShell(
    {'src/a.js': '', 'a.py': ''},
    {serviceOverrides: {loadRunner: async () => runner}},
  );
  return {...project, runner};
}

test('console output goes through a pipe, and errors do not', async () => {
  const {execute} = await createRunShell([
    {lines: ['b', {level: 'error', text: 'oops'}, 'a']},
    {end: 'finished'},
  ]);

  expect(await execute('run src/a.js | sort')).toEqual({
    output: 'a\nb\n',
    errors: 'oops\n',
    exitCode: 0,
  });
});

test('run without an operand runs the open file', async () => {
  const {execute, runner} = await createRunShell([{end: 'finished'}]);

  await execute('run', {activePath: 'src/a.js'});

  expect(runner.calls).toEqual([['start', 'src/a.js']]);
});

test('a failure prints its frames relative to the working directory', async () => {
  const frames = [{functionName: 'main', path: 'src/a.js', line: 3}];
  const {execute} = await createRunShell([
    {end: 'failed', failure: {code: 'RUN_TIME_LIMIT', details: {}, frames}},
  ]);

  expect(await execute('cd src; run a.js')).toMatchObject({
    errors: 'Time limit reached\n    at main (a.js:3)\n',
    exitCode: 1,
  });
});

test('another language is not supported', async () => {
  const {execute} = await createRunShell([]);

  expect((await execute('run a.py')).errors).toBe(
    'Run not supported for .py\n',
  );
});

test('Ctrl-C stops the run', async () => {
  const {execute, runner} = await createRunShell([{lines: ['started']}]);
  const controller = new AbortController();

  const {exitCode} = await execute('run src/a.js', {
    signal: controller.signal,
    writeOutput: () => controller.abort(),
  });

  expect([exitCode, runner.calls.at(-1)]).toEqual([130, ['stop']]);
});
