import {createRunProject, runFiles} from './createRunProject';

test('TypeScript runs with enums, parameter properties and type-only code', async () => {
  const {output} = await runFiles({
    'a.ts': `
      import {Point, type Shape} from './shapes/index.js';
      import type {Missing} from 'types-only';
      import data from './data.json' with {type: 'json'};
      namespace Types { export type Id = string }
      enum Color {Red, Green = 5}
      const first = <T,>(items: T[]): T => items[0]!;
      console.log(new Point(1), Color[5], first(data satisfies number[]));`,
    'shapes/index.ts':
      'export interface Shape {} export class Point { constructor(readonly x: number) {} }',
    'shapes/index.js': "throw 'stale output';",
    'data.json': '[7]',
  });

  expect(output).toEqual(['Point { x: 1 } Green 7']);
});

test('an extension in capitals is TypeScript too', async () => {
  const {output} = await runFiles({'A.TS': 'console.log(1 as number);'});

  expect(output).toEqual(['1']);
});

test('require loads an ES module once, also when it is imported', async () => {
  const {output} = await runFiles({
    'a.js':
      "const b = require('./b'); import('./b.js').then(same => console.log(b.x, same === b));",
    'b.ts': "console.log('loaded'); export const x: number = 1;",
  });

  expect(output).toEqual(['loaded', '1 true']);
});

test('a console line has its level and source location', async () => {
  const {lines} = await runFiles({
    'a.js': "console.info('a');\nimport('./my dir/b (1).js');",
    'my dir/b (1).js': '\n[1].forEach(n => console.warn({n}));',
  });

  expect(lines).toMatchObject([
    {level: 'info', text: 'a', path: 'a.js', line: 1, isValue: false},
    {
      level: 'warn',
      text: '{ n: 1 }',
      path: 'my dir/b (1).js',
      line: 2,
      isValue: true,
    },
  ]);
});

test('an error prints with its stack, properties and cause', async () => {
  const {output} = await runFiles(
    "const cause = new RangeError('inner');\nconst create = () => Object.assign(new Error('outer', {cause}), {code: 7});\nconsole.log(create());",
  );

  expect(output[0].split('\n')).toEqual([
    'Error: outer',
    '    at create (a.js:2)',
    '    at a.js:3 {',
    '  code: 7,',
    '  [cause]: RangeError: inner',
    '      at a.js:1',
    '}',
  ]);
});

test('error.stack starts with the message, and still locates the error', async () => {
  const {output, failure} = await runFiles(
    "class AppError extends Error { constructor() { super('no'); Error.captureStackTrace(this); } }\nconst error = new AppError();\nconsole.log(error.stack); throw error;",
  );

  expect(output).toEqual(['Error: no\n    at /a.js:2']);
  expect(failure.frames).toMatchObject([{path: 'a.js', line: 2}]);
});

test('console.timeEnd prints the label and a duration', async () => {
  const {output} = await runFiles("console.time('t'); console.timeEnd('t');");

  expect(output).toEqual([expect.stringMatching(/^t: [\d.]+m?s$/)]);
});

test('a program sees no network, host or app globals', async () => {
  const {output} = await runFiles(
    `const host = Function('return this')();
     console.log(['fetch', 'XMLHttpRequest', 'WebSocket', 'postMessage', 'self', 'process', '__tabstopHost'].filter(name => name in host));`,
  );

  expect(output).toEqual(['[]']);
});

test('a closed file runs in the encoding that was chosen for it', async () => {
  const project = await createRunProject({
    'a.js': Buffer.from("\uFEFFconsole.log('é');", 'utf16le'),
  });
  const {documents} = project.services;
  const textDocument = await documents.openDocument(project.id, 'a.js');
  await documents.reopenWithEncoding(textDocument, 'utf-16le');
  await documents.closeDocument(textDocument);

  expect((await project.runProgram()).output).toEqual(['é']);
});
