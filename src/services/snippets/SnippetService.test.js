import {createTestDevice} from 'test/createTestDevice';
import {getSnippetErrors} from './snippetRules';

const SNIPPET = {
  title: 'Greet',
  prefix: 'hi',
  language: 'python',
  body: 'print("${1:hi}")',
};

const listUserSnippets = async services =>
  (await (await services.loadSnippets()).listSnippets()).filter(
    snippet => !snippet.builtIn,
  );

test('a saved snippet survives a restart', async () => {
  const device = createTestDevice();
  await (await (await device.launchApp()).loadSnippets()).saveSnippet(SNIPPET);

  expect(await listUserSnippets(await device.launchApp())).toMatchObject([
    SNIPPET,
  ]);
});

test('a pasted body is stored with LF line endings', async () => {
  const services = await createTestDevice().launchApp();
  const snippets = await services.loadSnippets();

  await snippets.saveSnippet({...SNIPPET, body: 'a\r\nb\rc'});

  expect(await listUserSnippets(services)).toMatchObject([{body: 'a\nb\nc'}]);
});

test('saving with an id replaces that snippet', async () => {
  const services = await createTestDevice().launchApp();
  const snippets = await services.loadSnippets();
  await snippets.saveSnippet(SNIPPET);
  const [savedSnippet] = await listUserSnippets(services);

  await snippets.saveSnippet({...savedSnippet, title: 'Renamed'});

  expect(await listUserSnippets(services)).toMatchObject([{title: 'Renamed'}]);
});

test('built-in snippets are not copied into the database', async () => {
  const services = await createTestDevice().launchApp();

  await (await services.loadSnippets()).listSnippets();

  expect(await services.database.getAll('SELECT * FROM snippets')).toEqual([]);
});

test.each([
  ['title', ' ', 'SNIPPET_TITLE_EMPTY'],
  ['title', 'a'.repeat(61), 'SNIPPET_TITLE_TOO_LONG'],
  ['prefix', 'two words', 'SNIPPET_PREFIX_INVALID'],
  ['body', '\n', 'SNIPPET_BODY_EMPTY'],
  ['body', 'a'.repeat(10_001), 'SNIPPET_BODY_TOO_LONG'],
])('an invalid %s is rejected (%#)', (fieldName, value, code) => {
  expect(
    getSnippetErrors({...SNIPPET, [fieldName]: value})[fieldName].code,
  ).toBe(code);
});
