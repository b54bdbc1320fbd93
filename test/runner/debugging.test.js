import {once} from 'node:events';
import {createRunProject, getPreviews} from './createRunProject';

const getLocation = ({pause}) =>
  `${pause.frames[0].path}:${pause.frames[0].line}`;

async function pauseAt(files, line, path) {
  const project = await createRunProject(
    typeof files === 'string' ? {'a.js': files} : files,
  );
  await project.toggleBreakpoint(line, path);
  return {project, status: await project.runToPause()};
}

async function collectStepLines(project, stepModes) {
  const lines = [];
  for (const stepMode of stepModes) {
    const {pause, state} = await project.stepRun(stepMode);
    lines.push(pause?.frames[0].line ?? state);
  }
  return lines;
}

// Each entry pauses once, with its name in the variable `context`.
const CONTEXTS = {
  function: 'function run(context) { debugger; } run(NAME);',
  constructor:
    'new (class extends Object { constructor(context) { debugger; super(); } })(NAME);',
  method:
    'new (class { #run(context) { debugger; } run() { this.#run(NAME); } })().run();',
  getter: '({get value() { const context = NAME; debugger; }}).value;',
  'static block': '(class { static { const context = NAME; debugger; } });',
  generator: '[...(function* (context) { yield; debugger; })(NAME)];',
  'array callback': '[NAME].map(context => { debugger; });',
  'sort comparator':
    '[1, 2].sort(() => { const context = NAME; debugger; return 0; });',
  'JSON reviver':
    'JSON.parse(JSON.stringify(NAME), (key, context) => { debugger; });',
  'proxy trap': 'new Proxy({}, {get(target, context) { debugger; }})[NAME];',
  'catch clause': 'try { throw NAME; } catch (context) { debugger; }',
  loop: 'for (const context of [NAME]) debugger;',
  'switch case': 'switch (1) { case 1: const context = NAME; debugger; }',
  'deep recursion':
    'const descend = (context, n) => { if (n) descend(context, n - 1); else debugger; }; descend(NAME, 300);',
  'after await': 'await (async context => { await null; debugger; })(NAME);',
  'then callback':
    'await Promise.resolve(NAME).then(context => { debugger; });',
  'async generator':
    'for await (const _ of (async function* (context) { yield; debugger; })(NAME));',
  microtask:
    'await new Promise(resolve => queueMicrotask((context = NAME) => { debugger; resolve(); }));',
  timer:
    'await new Promise(resolve => setTimeout(context => { debugger; resolve(); }, 1, NAME));',
  'ES module': "await import('./b.mjs');",
  'CommonJS module': "await import('./c.cjs');",
  'top-level await': 'const context = await NAME; debugger;',
};

test('a program pauses, shows its variables and resumes in each kind of context', async () => {
  const project = await createRunProject({
    'a.mjs': Object.entries(CONTEXTS)
      .map(([name, source]) => `{ ${source.replaceAll('NAME', `'${name}'`)} }`)
      .join('\n'),
    'b.mjs': "const context = 'ES module'; debugger;",
    'c.cjs': "const context = 'CommonJS module'; debugger;",
  });

  const contexts = [];
  let status = await project.runToPause();
  for (; status.pause; status = await project.continueRun()) {
    contexts.push(getPreviews(status, 'local').context);
  }

  expect(status.failure).toBeNull();
  expect(contexts).toEqual(Object.keys(CONTEXTS).map(name => `'${name}'`));
});

test('a breakpoint pauses before its line, and continue finishes the run', async () => {
  const {project, status} = await pauseAt('const a = 1;\nconsole.log(2);', 2);
  expect([getLocation(status), project.lines]).toEqual(['a.js:2', []]);

  expect((await project.continueRun()).state).toBe('finished');
  expect(project.lines).toMatchObject([{text: '2'}]);
});

test('a breakpoint in an imported TypeScript file binds to the next statement', async () => {
  const {status} = await pauseAt(
    {
      'a.ts': "import {add} from './b';\nadd(1);",
      'b.ts':
        'export function add(n: number) {\n  type T = 1;\n\n  return n + 1;\n}',
    },
    2,
    'b.ts',
  );

  expect(status.pause.frames).toEqual([
    {functionName: 'add', path: 'b.ts', line: 4},
    {functionName: null, path: 'a.ts', line: 2},
  ]);
});

test('a disabled breakpoint does not pause', async () => {
  const project = await createRunProject({'a.js': 'console.log(1);'});
  const {breakpoints} = project.services;
  await project.toggleBreakpoint(1);
  await breakpoints.setEnabled(
    project.id,
    breakpoints.listBreakpoints(project.id)[0].id,
    false,
  );

  expect((await project.runToPause()).state).toBe('finished');
});

test('breakpoints changed while paused apply at once', async () => {
  const {project} = await pauseAt('for (const i of [1, 2]) {\ni;\n}\n0;', 2);

  await project.toggleBreakpoint(2);
  await project.toggleBreakpoint(4);

  expect(getLocation(await project.continueRun())).toBe('a.js:4');
});

test.each([
  ['a timer', 'setInterval(() => {\ni++;\n});'],
  ['a busy loop', 'for (;;) {\ni++;\n}'],
  ['a busy chain of promises', 'for (;;) {\nawait i++;\n}'],
])('a breakpoint added during a debug run pauses %s', async (name, source) => {
  const {project} = await pauseAt(`let i = 0;\nconsole.log(i); ${source}`, 1);
  const halt = project.continueRun();
  await project.waitForOutput();

  await project.toggleBreakpoint(3);

  expect(getLocation(await halt)).toBe('a.js:3');
});

test.each([
  ['a run without the debugger', '', 'a.js'],
  ['a package that has no hooks', 'if (false) debugger;', 'node_modules/b.js'],
])('a breakpoint added to %s is reported', async (name, source, path) => {
  const project = await createRunProject({
    'a.js': `${source} require('./node_modules/b.js'); console.log(1); for (;;);`,
    'node_modules/b.js': '0;',
  });
  const report = once(project.services.events, 'runCannotPause');
  const completion = project.runProgram();
  await project.waitForOutput();

  await project.toggleBreakpoint(1, path);

  expect(await report).toMatchObject([{state: 'running'}]);
  project.runner.stop(project.id);
  await completion;
});

test('the destructured parameters of an async function are its variables', async () => {
  const {status} = await pauseAt(
    '(async ({a}, b = a + 1) => {\nconst c = 3;\nreturn c;\n})({a: 1});',
    3,
  );

  expect(getPreviews(status, 'local')).toMatchObject({a: '1', b: '2', c: '3'});
});

test('a file that is renamed during a run pauses and logs under its new name', async () => {
  const {project} = await pauseAt(
    'for (const i of [1, 2]) {\nconsole.log(i);\n}',
    2,
  );
  const breakpointsChange = once(project.services.breakpoints, 'changed');
  await project.files.move('a.js', 'b.js');
  await breakpointsChange;

  expect(getLocation(await project.continueRun())).toBe('b.js:2');
  expect(project.lines).toMatchObject([{text: '1', path: 'b.js'}]);
});

test('variables are grouped by scope, without shadowed or uninitialised ones', async () => {
  const {status} = await pauseAt(
    'const top = [1, {}], x = 0;\n(outer => function (x) {\nlet later = 1;\n}.call({id: 1}, new Map([[1, "a"]])))(2n);',
    3,
  );

  expect(
    ['local', 'closure', 'module'].map(kind => getPreviews(status, kind)),
  ).toEqual([
    {x: "Map(1) {1 => 'a'}", this: '{id: 1}'},
    {outer: '2n'},
    {top: '(2) [1, {…}]'},
  ]);
});

test('expanding a variable runs no getter', async () => {
  const {project, status} = await pauseAt(
    "const user = {name: 'A', get age() { console.log('ran'); }};\n0;",
    2,
  );
  const [{reference}] = status.pause.scopes[0].variables;

  expect(await project.runner.getProperties(project.id, reference)).toEqual([
    {name: 'name', preview: "'A'", reference: null},
    {name: 'age', preview: '[Getter]', reference: null},
  ]);
  expect(project.lines).toEqual([]);
});

test('a long array expands a page at a time', async () => {
  const {project, status} = await pauseAt(
    'const list = Array(1e6).fill(0);\n0;',
    2,
  );
  const [{reference}] = status.pause.scopes[0].variables;

  const firstPage = await project.runner.getProperties(project.id, reference);
  const secondPage = await project.runner.getProperties(
    project.id,
    firstPage[100].reference,
  );

  expect([firstPage[100].preview, secondPage[0].name]).toEqual([
    '999900 more',
    '100',
  ]);
});

test('an evaluated expression reads and writes variables, and does not pause', async () => {
  const {project} = await pauseAt(
    'let n = 2; const double = x => {\nreturn x * 2; };\nconsole.log(n);',
    3,
  );
  await project.toggleBreakpoint(2);

  const {variable} = await project.runner.evaluate(project.id, 'n = double(n)');
  await project.continueRun();

  expect([variable.preview, project.lines[0].text]).toEqual(['4', '4']);
});

test('an expression that throws leaves the program paused', async () => {
  const {project} = await pauseAt('0;', 1);

  expect(await project.runner.evaluate(project.id, 'missing')).toMatchObject({
    isError: true,
    variable: {preview: "ReferenceError: 'missing' is not defined"},
  });
  expect((await project.continueRun()).state).toBe('finished');
});

const CALLS =
  'function add(a) {\nconst b = a + 1;\nreturn b;\n}\nadd(1);\nadd(2);\nadd(3);';

test('steps go over, into and out of calls', async () => {
  const {project} = await pauseAt(CALLS, 5);

  expect(
    await collectStepLines(project, ['over', 'into', 'over', 'out', 'over']),
  ).toEqual([6, 2, 3, 7, 'finished']);
});

test('step over stays in an async function across await, then returns to its caller', async () => {
  const {project} = await pauseAt(
    'async function load() {\nawait new Promise(resolve => setTimeout(resolve));\nreturn 1;\n}\nconst promise = load();\n0;\nawait promise;\n0;',
    2,
  );

  expect(await collectStepLines(project, ['over', 'over'])).toEqual([3, 8]);
});

test('step into skips packages', async () => {
  const {project} = await pauseAt(
    {
      'a.js': "const run = require('run');\nrun();\n0;",
      'node_modules/run/index.js': 'module.exports = () => 1;',
    },
    2,
  );

  expect(getLocation(await project.stepRun('into'))).toBe('a.js:3');
});
