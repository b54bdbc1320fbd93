import {runFiles} from './createRunProject';

const getLocations = ({frames}) =>
  frames.map(({path, line}) => `${path}:${line}`);

async function expectUncaught(files, message, location) {
  const {state, failure} = await runFiles(files);
  expect(state).toBe('failed');
  expect(failure.details.message).toMatch(message);
  expect(getLocations(failure)[0]).toBe(location);
}

test('an uncaught error has a stack across files', async () => {
  const {failure} = await runFiles({
    'a.ts': "import {fail} from './lib/b.cjs';\n\ntype T = 1;\nfail();",
    'lib/b.cjs': 'exports.fail = function fail() {\r\n  null.x;\r\n};',
  });

  expect(failure).toEqual({
    code: 'RUN_UNCAUGHT_ERROR',
    details: {message: "TypeError: cannot read property 'x' of null"},
    frames: [
      {functionName: 'fail', path: 'lib/b.cjs', line: 2},
      {functionName: null, path: 'a.ts', line: 4},
    ],
  });
});

test.each([
  ['a thrown string', '\nthrow "x"', "Uncaught 'x'", 2],
  [
    'an error subclass',
    'class E extends Error {\nconstructor() { super("e"); } }\nthrow new E();',
    'Error: e',
    3,
  ],
  ['a timer', 'setTimeout(() => {\nmissing();\n});', 'ReferenceError', 2],
  [
    'a microtask',
    'queueMicrotask(() => {\nmissing();\n});',
    'ReferenceError',
    2,
  ],
  ['top-level await', 'await 1;\nthrow new Error("late");', 'late', 2],
  [
    'a syntax error',
    'console.log(1);\nlet x = ;',
    'SyntaxError: Unexpected token',
    2,
  ],
  [
    'a syntax error after an export',
    'export {};\n\nlet x = ;',
    'SyntaxError: Unexpected token',
    3,
  ],
  [
    'a write to a constant',
    'const {a} = {};\na++;\nconsole.log(a);',
    'read-only',
    2,
  ],
  [
    'a failed destructuring',
    'let a = Object(), b;\nconst {c} = b;',
    'TypeError',
    2,
  ],
  ['a decorator', '\n@sealed class A {}', 'Decorators are not supported', 2],
  ['a Node built-in', "\nrequire('fs');", "'fs' is a Node built-in module", 2],
  [
    'a missing package',
    "\nimport 'left-pad';",
    "Cannot find package 'left-pad'",
    2,
  ],
  [
    'a file outside the project',
    "import '../other/a.js';",
    'outside the project',
    1,
  ],
  ['a computed require', "require('./' + 'b');", 'by a computed name', 1],
])('%s fails the run at its line', (name, source, message, line) =>
  expectUncaught(source, message, `a.js:${line}`),
);

test.each([
  ['Promise.reject', '\nPromise.reject("x");'],
  ['an executor', 'new Promise((resolve, reject) =>\nreject(new Error("x")));'],
  [
    'a then callback',
    'Promise.resolve().then(() => {\nthrow new Error("x"); });',
  ],
  [
    'an async callback',
    '[1].forEach(async () => { await 1;\nthrow new Error("x"); });',
  ],
  [
    'a returned promise',
    'const f = async () => {\nthrow new Error("x"); };\n(async () => f())();',
  ],
  [
    'an async generator',
    'async function* f() {\nthrow new Error("x"); }\n(async () => { for await (const v of f()); })();',
  ],
  ['a combinator', 'Promise.all([\nPromise.reject(new Error("x"))]);'],
  [
    'a handler attached too late',
    'const p = (async () => {\nthrow new Error("x"); })();\nsetTimeout(() => p.catch(() => {}));',
  ],
  [
    'one of two with the same reason',
    'const f = async () => {\nthrow "x"; };\nf().catch(() => {}); f();',
  ],
  ['an async parameter', '\nasync function f({x}) {}\nf();'],
  [
    'an async parameter in a nested call',
    '\nasync function f({x}) {}\nsetTimeout(() => { f(); });',
  ],
  ['a default value', '[undefined].forEach(async (\ny = x) => y);'],
  [
    'a parameter that the body redeclares',
    '\nasync function f({x}) { var x; }\nf();',
  ],
  [
    'a Promise alias',
    'const P = Promise; new P((resolve, reject) =>\nreject(new Error("x")));',
  ],
  [
    'a Promise subclass',
    'class P extends Promise {} new P((resolve, reject) =>\nreject(new Error("x")));',
  ],
  [
    'a then callback of a Promise subclass',
    'class P extends Promise {} P.resolve().then(() => {\nthrow new Error("x"); });',
  ],
])('an unhandled rejection from %s fails the run', (name, source) =>
  expectUncaught(source, /x|object/, 'a.js:2'),
);

test.each([
  ['a syntax error', {'b.js': '\n\nlet = = 1'}, 'SyntaxError', 'b.js:3'],
  ['a type syntax error', {'b.ts': '\nlet x: = 1'}, 'SyntaxError', 'b.ts:2'],
  ['invalid JSON', {'b.json': '{\r\n"x":\r\nNaN}'}, 'SyntaxError', 'b.json:3'],
  ['a missing export', {'b.js': 'export const y = 1'}, "export 'x'", 'a.js:2'],
  [
    'a namespace with values',
    {'b.ts': '\nnamespace N { export const x = 1 }'},
    'namespace',
    'b.ts:2',
  ],
])('%s of an imported file is located', (name, files, message, location) =>
  expectUncaught(
    {'a.js': "\nimport {x} from './b';", ...files},
    message,
    location,
  ),
);

test('an unhandled rejection of an imported Promise subclass fails the run', () =>
  expectUncaught(
    {
      'a.js':
        "import {Task} from './b';\nnew Task((resolve, reject) => reject(new Error('x')));",
      'b.js': 'export class Task extends Promise {}',
    },
    'x',
    'a.js:2',
  ));

test('nothing runs after an uncaught error', async () => {
  const {output} = await runFiles(
    "queueMicrotask(() => { throw 1; }); queueMicrotask(() => console.log('after')); console.log('before');",
  );

  expect(output).toEqual(['before']);
});

test('a top-level await that never settles fails the run', async () => {
  const {failure} = await runFiles('await new Promise(() => {});');

  expect(failure.code).toBe('RUN_UNSETTLED_AWAIT');
});

test('a file that is not UTF-8 is refused by name', async () => {
  const {failure} = await runFiles({
    'a.js': "require('./b')",
    'b.js': Buffer.from([0x2f, 0x2f, 0xe9]),
  });

  expect(failure).toMatchObject({
    code: 'RUN_FILE_NOT_TEXT',
    details: {path: 'b.js'},
  });
});
