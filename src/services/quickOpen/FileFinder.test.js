import {createFileFinder} from './FileFinder';

const PATHS = ['README.md', 'lib/summary.js', 'src/summary.js'];

async function findPaths(query, recentPaths = []) {
  return (await createFileFinder(PATHS, recentPaths))
    .findFiles(query)
    .map(match => match.path);
}

test('scattered letters match', async () => {
  expect(await findPaths('rdm')).toEqual(['README.md']);
});

test('an empty query lists recent files first, without deleted ones', async () => {
  expect(await findPaths('', ['gone.js', 'src/summary.js'])).toEqual([
    'src/summary.js',
    'README.md',
    'lib/summary.js',
  ]);
});

test('a recent file precedes an equal match', async () => {
  expect(await findPaths('summ', ['lib/summary.js'])).toEqual([
    'lib/summary.js',
    'src/summary.js',
  ]);
});

test('a match keeps its indexes after another search', async () => {
  const finder = await createFileFinder(PATHS, []);
  const [match] = finder.findFiles('read');

  finder.findFiles('md');

  expect(match.indexes).toEqual([0, 1, 2, 3]);
});
