import fc from 'fast-check';
import {createTestProject} from 'test/createTestProject';
import {listVersionTexts} from 'test/listVersionTexts';
import {openTestProject} from 'test/openTestProject';
import {runSearch} from 'test/runSearch';
import {
  previewReplacement,
  replaceMatches,
  undoReplacement,
} from './replaceMatches';

const FOO_QUERY = {text: 'foo'};

/** Searches now, and returns the function that replaces those results. */
async function prepareReplacement(project, replacement, query = FOO_QUERY) {
  const {results} = await runSearch(project, query);
  return options =>
    replaceMatches(
      project.services,
      {projectId: project.id, query, replacement, results},
      options,
    );
}

async function replaceAll(project, replacement, query) {
  return (await prepareReplacement(project, replacement, query))();
}

const undoEdits = ({services, id}, {edits}) =>
  undoReplacement(services, {projectId: id, edits});

const listFailures = ({failures}) =>
  failures.map(({path, error}) => `${path} ${error.code}`);

async function createLatin1Project() {
  const project = await createTestProject({a: Buffer.from('é foo', 'latin1')});
  await project.services.documents.records.saveColumns(
    {projectId: project.id, path: 'a'},
    {encoding: 'iso-8859-1'},
  );
  return project;
}

test('a replacement changes only the matches, and its undo restores every byte', async () => {
  const project = await createTestProject();
  const piece = fc.constantFrom('foo', 'é', '😀', ' ', '\n', 'x\r', '\r\n');
  const property = fc.asyncProperty(
    fc.constantFrom('', '\uFEFF'),
    fc.array(piece),
    fc.constantFrom('', 'bar', 'foofoo', '$&'),
    async (bom, pieces, replacement) => {
      const source = bom + pieces.join('');
      // Deleting the text between a CR and an LF joins them into one line break.
      fc.pre(replacement !== '' || !/\r(foo)+\n/.test(source));
      project.writeDiskFile('a', source);

      const outcome = await replaceAll(project, replacement);
      expect(project.readDiskFile('a')).toBe(
        source.replaceAll('foo', () => replacement),
      );

      await undoEdits(project, outcome);
      expect(project.readDiskFile('a')).toBe(source);
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 40});
});

test('a regular expression expands groups, and \\n takes the line ending of the file', async () => {
  const project = await createTestProject({a: 'a=1\r\n'});

  await replaceAll(project, '$2\\n$1', {text: '(\\w)=(\\d)', isRegex: true});

  expect(project.readDiskFile('a')).toBe('1\r\na\r\n');
});

test('a file keeps its encoding', async () => {
  const project = await createLatin1Project();

  await replaceAll(project, 'ü');

  expect([...project.readDiskBytes('a')]).toEqual([0xe9, 0x20, 0xfc]);
});

test('a replacement that the encoding lacks is refused', async () => {
  const outcome = await replaceAll(await createLatin1Project(), '→');

  expect(listFailures(outcome)).toEqual(['a UNENCODABLE_CHARACTER']);
});

test('a file that is not valid UTF-8 is left as it is', async () => {
  const bytes = Buffer.from('é foo', 'latin1');
  const project = await createTestProject({a: bytes});

  const outcome = await replaceAll(project, 'bar');

  expect(listFailures(outcome)).toEqual(['a REPLACE_INVALID_ENCODING']);
  expect(project.readDiskBytes('a')).toEqual(bytes);
});

test('a file whose matches moved since the search is skipped, and the others change', async () => {
  const project = await createTestProject({a: 'foo', b: 'foo'});
  const replace = await prepareReplacement(project, 'bar');
  project.writeDiskFile('a', 'new foo');

  const outcome = await replace();

  expect(listFailures(outcome)).toEqual(['a SEARCH_RESULT_STALE']);
  expect(project.readDiskFiles()).toEqual({a: 'new foo', b: 'bar'});
});

test('aborting stops after the current file', async () => {
  const project = await createTestProject({a: 'foo', b: 'foo'});
  const replace = await prepareReplacement(project, 'bar');
  const controller = new AbortController();

  await replace({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(project.readDiskFiles()).toEqual({a: 'bar', b: 'foo'});
});

test('undo skips a file that has changed since', async () => {
  const project = await createTestProject({a: 'foo', b: 'foo'});
  const outcome = await replaceAll(project, 'bar');
  project.writeDiskFile('a', 'bar!');

  const undoOutcome = await undoEdits(project, outcome);

  expect(listFailures(undoOutcome)).toEqual(['a REPLACE_UNDO_STALE']);
  expect(project.readDiskFiles()).toEqual({a: 'bar!', b: 'foo'});
});

test('file history keeps the text from before a replacement', async () => {
  const project = await createTestProject({a: 'foo'});

  await replaceAll(project, 'bar');

  expect(await listVersionTexts(project, 'a')).toEqual(['replace: foo']);
});

test('a preview changes nothing', async () => {
  const project = await createTestProject({a: 'a foo'});
  const {results} = await runSearch(project, FOO_QUERY);

  const preview = await previewReplacement(project.services, {
    projectId: project.id,
    result: results[0],
    query: FOO_QUERY,
    replacement: 'bar',
  });

  expect(preview).toEqual({oldText: 'a foo', newText: 'a bar'});
  expect(project.readDiskFile('a')).toBe('a foo');
});

describe('an open file, with autosave off', () => {
  async function openFile() {
    const project = await openTestProject({a: 'foo'});
    project.services.documents.isAutosaveEnabled = false;
    return {...project, textDocument: await project.openFile('a')};
  }

  test('is edited and saved if it was clean', async () => {
    const project = await openFile();

    await replaceAll(project, 'bar');

    expect([
      project.textDocument.text.toString(),
      project.readDiskFile('a'),
    ]).toEqual(['bar', 'bar']);
  });

  test('is edited and stays unsaved if it was dirty', async () => {
    const project = await openFile();
    await project.typeText(' foo');

    await replaceAll(project, 'bar');

    expect([
      project.textDocument.text.toString(),
      project.readDiskFile('a'),
    ]).toEqual(['bar bar', 'foo']);
  });
});
