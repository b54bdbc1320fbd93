import {commandRequested} from 'store/commands/commandsActions';
import {openTestProject} from 'test/openTestProject';
import {listPositions} from 'test/runSearch';
import {waitUntil} from 'test/waitUntil';
import {
  selectSearch,
  selectSearchQuery,
  selectSearchResults,
} from './searchSelectors';
import {queryChanged, searchPaneChanged} from './searchSlice';

async function searchFoo(contentsByPath) {
  const project = await openTestProject(contentsByPath);
  project.dispatch(searchPaneChanged({isPaneVisible: true}));
  project.dispatch(queryChanged({text: 'foo'}));
  await waitUntil(() => project.select(selectSearch).summary);
  return project;
}

async function waitForNewPositions(project) {
  const previousResults = project.select(selectSearchResults);
  await waitUntil(
    () => project.select(selectSearchResults) !== previousResults,
  );
  return listPositions(project.select(selectSearchResults));
}

/** Starts a search that finds "a/first", and then blocks until `resumeSearch` is called. */
async function startBlockedSearch() {
  const project = await openTestProject({
    'a/first': 'foo\n'.padEnd(70_000, '\n'),
    'b/last': 'foo bar',
  });
  let resumeSearch;
  const resumption = new Promise(resolve => (resumeSearch = resolve));
  project.device.onHostCall = ({args}) =>
    String(args[0]).endsWith('b/last') && resumption;
  project.dispatch(queryChanged({text: 'foo'}));
  await waitUntil(() => project.select(selectSearchResults).length > 0);
  return {...project, resumeSearch};
}

test('results show while the search is still running', async () => {
  const project = await startBlockedSearch();

  expect(project.select(selectSearch)).toMatchObject({
    isSearching: true,
    results: [{path: 'a/first'}],
  });
});

test('a new query replaces the running search', async () => {
  const project = await startBlockedSearch();

  project.dispatch(queryChanged({text: 'bar'}));
  project.resumeSearch();
  await waitUntil(() => project.select(selectSearch).summary);

  expect(listPositions(project.select(selectSearchResults))).toEqual([
    'b/last:1:5',
  ]);
});

test('results follow typing in the editor', async () => {
  const project = await searchFoo({a: '', b: 'foo'});
  await project.openFile('a');

  await project.typeText('foo');

  expect(await waitForNewPositions(project)).toEqual(['a:1:1', 'b:1:1']);
});

test('results follow a rename', async () => {
  const project = await searchFoo({a: 'foo'});

  await project.files.move('a', 'b');

  expect(await waitForNewPositions(project)).toEqual(['b:1:1']);
});

test('the search command takes the selected text as its query', async () => {
  const project = await openTestProject({a: 'let total'});
  const textDocument = await project.openFile('a');
  textDocument.selection = {anchor: 9, head: 4};

  project.dispatch(commandRequested('searchProject'));

  expect(await waitUntil(() => project.select(selectSearchQuery).text)).toBe(
    'total',
  );
});
