import {createTestProject} from 'test/createTestProject';
import {openTestProject} from 'test/openTestProject';
import {listPositions, runSearch} from 'test/runSearch';
import {ProjectSearch} from './ProjectSearch';

async function findPositions(contentsByPath, query) {
  const {results} = await runSearch(
    await createTestProject(contentsByPath),
    query,
  );
  return listPositions(results);
}

async function getPreview(line) {
  const project = await createTestProject({'a.js': line});
  const {results} = await runSearch(project, {text: 'foo'});
  return results[0].matches[0].preview;
}

const createNumberedFiles = count =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [`${index}.txt`, 'foo']),
  );

test('finds every match, in path order', async () => {
  expect(
    await findPositions({'b.js': 'foo', 'a/c.js': 'x\nfoo foo'}, {text: 'foo'}),
  ).toEqual(['a/c.js:2:1', 'a/c.js:2:5', 'b.js:1:1']);
});

test.each([
  [{text: 'foo', isCaseSensitive: false}, ['a:1:1', 'a:1:5']],
  [{text: 'foo', isCaseSensitive: true}, ['a:1:5']],
  [{text: 'foo', isCaseSensitive: false, isWholeWord: true}, ['a:1:1']],
  [{text: 'o+d$', isRegex: true}, ['a:1:6']],
  [{text: 'foo', globs: '*.js'}, []],
])('applies the options of %j', async (query, expectedPositions) => {
  expect(await findPositions({a: 'Foo food\r\n'}, query)).toEqual(
    expectedPositions,
  );
});

test('positions ignore a BOM, and count CR and CRLF as one line break', async () => {
  expect(
    await findPositions({a: '\uFEFFfoo\r\nfoo\rfoo'}, {text: 'foo'}),
  ).toEqual(['a:1:1', 'a:2:1', 'a:3:1']);
});

test('searches the unsaved text of an open file', async () => {
  const project = await openTestProject({'a.js': 'x '});
  project.services.documents.isAutosaveEnabled = false;
  await project.openFile('a.js');
  await project.typeText('foo');

  const {results} = await runSearch(project, {text: 'foo'});

  expect(listPositions(results)).toEqual(['a.js:1:3']);
});

test('reads a file in the encoding that it was reopened with', async () => {
  const project = await createTestProject({a: Buffer.from('café', 'utf16le')});
  await project.services.documents.records.saveColumns(
    {projectId: project.id, path: 'a'},
    {encoding: 'utf-16le'},
  );

  const {results} = await runSearch(project, {text: 'é'});

  expect(listPositions(results)).toEqual(['a:1:4']);
});

test('counts what it skips, except .git', async () => {
  const project = await createTestProject({
    '.git/config': 'foo',
    '.gitignore': 'build\n*.log',
    'build/a.js': 'foo',
    'a.log': 'foo',
    'a.png': 'foo\0',
    'large.txt': 'foo\n'.repeat(600_000),
  });

  expect(await runSearch(project, {text: 'foo'})).toEqual({
    results: [],
    searchedCount: 1,
    skippedCounts: {
      ignoredDirectories: 1,
      ignoredFiles: 1,
      binary: 1,
      tooLarge: 1,
    },
    isTruncated: false,
  });
});

test('a very long line is skipped and counted, and the rest of its file is searched', async () => {
  const project = await createTestProject({a: `${'foo '.repeat(30_000)}\nfoo`});

  const {results, skippedCounts} = await runSearch(project, {text: 'foo'});

  expect([listPositions(results), skippedCounts]).toEqual([
    ['a:2:1'],
    {longLines: 1},
  ]);
});

test('an unreadable file is counted, and the search continues', async () => {
  const project = await createTestProject({'a.js': 'foo', 'b.js': 'foo'});
  project.device.onHostCall = ({methodName, args}) => {
    if (methodName === 'read' && args[0].endsWith('a.js')) {
      throw new Error('EIO');
    }
  };

  expect(await runSearch(project, {text: 'foo'})).toMatchObject({
    results: [{path: 'b.js'}],
    skippedCounts: {unreadable: 1},
  });
});

test.each([
  [10_000, false],
  [10_001, true],
])(
  'of %i matches it lists 10,000, and isTruncated is %s',
  async (count, expected) => {
    const project = await createTestProject({a: 'x\n'.repeat(count)});

    const {results, isTruncated} = await runSearch(project, {text: 'x'});

    expect([results[0].matches.length, isTruncated]).toEqual([
      10_000,
      expected,
    ]);
  },
);

test('aborting at the first result leaves later files unread', async () => {
  const project = await createTestProject(createNumberedFiles(40));
  const controller = new AbortController();

  await expect(
    runSearch(
      project,
      {text: 'foo'},
      {signal: controller.signal, onResult: () => controller.abort()},
    ),
  ).rejects.toMatchObject({code: 'CANCELLED'});

  expect(
    project.device.hostCalls.filter(call => call.methodName === 'read'),
  ).toHaveLength(8);
});

test('a pathological regular expression terminates, with the right matches', async () => {
  expect(
    await findPositions(
      {a: `${'a'.repeat(9000)}!\naaa`},
      {text: '^(a+)+$', isRegex: true},
    ),
  ).toEqual(['a:2:1']);
});

test('an invalid pattern names its field', async () => {
  const {services, id} = await createTestProject();

  expect(
    () => new ProjectSearch(services, id, {text: '(', isRegex: true}),
  ).toThrow(
    expect.objectContaining({
      code: 'INVALID_PATTERN',
      details: expect.objectContaining({field: 'text'}),
    }),
  );
});

test('a preview drops the indentation', async () => {
  expect(await getPreview(`${' '.repeat(20)}a.foo();`)).toEqual({
    before: 'a.',
    text: 'foo',
    after: '();',
  });
});

test('a preview shortens a long prefix between characters', async () => {
  expect((await getPreview(`${'😀'.repeat(20)} foo`)).before).toBe(
    `…${'😀'.repeat(9)} `,
  );
});

test('a shortened preview starts at a word', async () => {
  expect((await getPreview('export const maximumTotal = foo')).before).toBe(
    '…maximumTotal = ',
  );
});
