import {createRunProject, runFiles} from './createRunProject';

const NEXT_PROGRAM = {'next.js': "console.log('next')"};

async function expectNextRunToWork(project) {
  expect(project.getActiveWorkerCount()).toBe(0);
  expect((await project.runProgram('next.js')).output).toEqual(['next']);
}

test.each([
  ['an infinite loop', 'for (;;) {}'],
  ['a catastrophic regular expression', "/(a+)+$/.test('a'.repeat(60) + 'b')"],
  ['an endless chain of promises', '(async () => { for (;;) await 1; })()'],
])('stop ends %s, and the next run works', async (name, source) => {
  const project = await createRunProject({
    'a.js': `console.log('started'); ${source}`,
    ...NEXT_PROGRAM,
  });
  const completion = project.runProgram();
  await project.waitForOutput();

  project.runner.stop(project.id);

  expect(await completion).toMatchObject({
    state: 'stopped',
    output: ['started'],
  });
  await expectNextRunToWork(project);
});

test.each([
  [
    'large allocations',
    'const all = []; for (;;) all.push(new Uint8Array(1e7));',
    'RUN_MEMORY_LIMIT',
  ],
  [
    'small allocations',
    'const filler = new Uint8Array(2e8); globalThis.list = null; for (;;) list = {list};',
    'RUN_MEMORY_LIMIT',
  ],
  [
    'runaway recursion',
    'const recurse = () => 1 + recurse(); recurse();',
    'RUN_STACK_OVERFLOW',
  ],
  [
    'runaway async recursion',
    'const recurse = async () => { await recurse(); }; recurse();',
    'RUN_STACK_OVERFLOW',
  ],
  ['deeply nested JSON', "JSON.parse('['.repeat(1e6));", 'RUN_STACK_OVERFLOW'],
])('a limit ends %s, and the next run works', async (name, source, code) => {
  const project = await createRunProject({'a.js': source, ...NEXT_PROGRAM});

  const {failure} = await project.runProgram();

  expect(failure.code).toBe(code);
  await expectNextRunToWork(project);
});

test('a million log lines are capped with a notice, and the next run works', async () => {
  const project = await createRunProject({
    'a.js': 'for (let i = 1; i <= 1e6; i++) console.log(i);',
    ...NEXT_PROGRAM,
  });

  const {state, output} = await project.runProgram();

  expect(state).toBe('finished');
  expect(output.slice(9999)).toEqual([
    '10000',
    expect.stringContaining('Output limit reached'),
  ]);
  await expectNextRunToWork(project);
});

test('a long line is cut with a notice', async () => {
  const {output} = await runFiles("console.log('x'.repeat(10_050));");

  expect(output).toEqual([`${'x'.repeat(10_000)}… 50 more characters`]);
});
