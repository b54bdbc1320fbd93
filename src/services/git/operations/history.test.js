import fc from 'fast-check';
import {createGitProject} from 'test/git/createGitProject';
import {runGitWithOptions} from 'test/git/runGit';
import {LaneLayout} from '../history/LaneLayout';

/** Imports `{branch, seconds, parents}` commits, where `parents` are indexes of earlier ones. */
async function createHistory(commits) {
  const project = await createGitProject();
  const commands = commits.flatMap(
    ({branch = 'main', seconds, parents}, index) => [
      `reset refs/heads/${branch}`,
      `commit refs/heads/${branch}`,
      `mark :${index + 1}`,
      `committer Test <test@example.com> ${seconds} +0000`,
      `data <<END\ncommit ${index}\nEND`,
      ...parents.map(
        (parent, position) => `${position ? 'merge' : 'from'} :${parent + 1}`,
      ),
    ],
  );
  runGitWithOptions(project.directory, ['fast-import', '--force'], {
    input: `${commands.join('\n')}\n`,
  });
  return project;
}

const createChain = length =>
  Array.from({length}, (_, index) => ({
    seconds: 1000 + index,
    parents: index ? [index - 1] : [],
  }));

const parentListsArbitrary = fc
  .array(fc.uniqueArray(fc.nat({max: 5}), {minLength: 1, maxLength: 3}), {
    minLength: 30,
    maxLength: 60,
  })
  .map(distanceLists =>
    distanceLists.map((distances, index) =>
      distances
        .map(distance => index - 1 - distance)
        .filter(parent => parent >= 0),
    ),
  );

test('an unborn branch has an empty graph', async () => {
  const {repository} = await createGitProject();

  expect(await repository.getGraph()).toEqual({
    rows: [],
    hasMore: false,
    laneCount: 0,
  });
});

test('two diverged branches get two lanes, with HEAD in the first', async () => {
  const {repository} = await createHistory([
    ...createChain(2),
    {branch: 'topic', seconds: 2000, parents: [0]},
  ]);

  const {rows, laneCount} = await repository.getGraph();

  expect(laneCount).toBe(2);
  expect(rows).toMatchObject([
    {subject: 'commit 2', lane: 1, refs: [{name: 'topic', isCurrent: false}]},
    {subject: 'commit 1', lane: 0, refs: [{name: 'main', isCurrent: true}]},
    {subject: 'commit 0', lane: 0, refs: []},
  ]);
});

test('the graph has 200 rows, and more on request without changing them', async () => {
  const {repository} = await createHistory(createChain(250));

  const firstPage = await repository.getGraph();
  const bothPages = await repository.getGraph({count: 400});

  expect([firstPage.rows.length, firstPage.hasMore]).toEqual([200, true]);
  expect([bothPages.rows.length, bothPages.hasMore]).toEqual([250, false]);
  expect(bothPages.rows.slice(0, 200)).toEqual(firstPage.rows);
});

test('an annotated tag labels its commit', async () => {
  const {repository, runGit} = await createHistory(createChain(1));
  runGit('tag', '--annotate', '--message', 'Release', 'v1');

  expect((await repository.getGraph()).rows[0].refs).toContainEqual({
    name: 'v1',
    type: 'tag',
    isCurrent: false,
  });
});

test('each row’s lines continue exactly in the next row', () => {
  const describeEnds = (edges, end) =>
    [...new Set(edges.map(edge => `${edge[end]}:${edge.colorIndex}`))].sort();

  fc.assert(
    fc.property(parentListsArbitrary, parentLists => {
      const layout = new LaneLayout('c20');
      const rows = [...parentLists.entries()]
        .reverse()
        .map(([index, parents]) =>
          layout.addCommit(
            `c${index}`,
            parents.map(parent => `c${parent}`),
          ),
        );

      rows.forEach((row, index) =>
        expect(describeEnds(row.bottomEdges, 'toLane')).toEqual(
          describeEnds(rows[index + 1]?.topEdges ?? [], 'fromLane'),
        ),
      );
    }),
    {seed: 6, numRuns: 30},
  );
});

describe.each([
  ['one date', () => 1000],
  ['wrong clocks', index => 1000 + index + (index % 7 === 0 ? -5 : 0)],
])('in a random history with %s', (_, getSeconds) => {
  let project;
  beforeEach(async () => {
    const [parentLists] = fc.sample(parentListsArbitrary, {
      seed: 6,
      numRuns: 1,
    });
    project = await createHistory(
      parentLists.map((parents, index) => ({
        branch: ['main', 'topic'][index % 2],
        seconds: getSeconds(index),
        parents,
      })),
    );
  });

  test('the graph lists every commit above its parents', async () => {
    const {rows} = await project.repository.getGraph();

    const oids = rows.map(({oid}) => oid);
    const misplacedRows = rows.filter(({parentOids}, index) =>
      parentOids.some(oid => oids.indexOf(oid) < index),
    );
    expect(misplacedRows).toEqual([]);
    expect(String(rows.length)).toBe(
      project.runGit('rev-list', '--all', '--count'),
    );
  });

  test('ahead and behind counts are git’s', async () => {
    project.runGit('remote', 'add', 'origin', 'https://example.invalid/a.git');
    project.runGit('update-ref', 'refs/remotes/origin/main', 'topic');
    project.runGit('branch', '--set-upstream-to=origin/main');

    const {aheadCount, behindCount} = await project.repository.getStatus();

    expect(`${aheadCount}\t${behindCount}`).toBe(
      project.runGit('rev-list', '--left-right', '--count', 'main...topic'),
    );
  });
});

test('getCommit returns the message, author and files of an abbreviated oid', async () => {
  const project = await createGitProject({'a.txt': 'a'});
  const oid = await project.commitFiles({'b.txt': 'b'}, 'Subject\n\nBody');

  expect(await project.repository.getCommit(oid.slice(0, 7))).toMatchObject({
    subject: 'Subject',
    body: 'Body',
    author: {name: 'Test Author'},
    files: [{path: 'b.txt', status: 'added'}],
  });
});

test('listCommits filters by path', async () => {
  const project = await createGitProject({'src/a.txt': 'a'});
  await project.commitFiles({'b.txt': 'b'});

  expect(await project.repository.listCommits({paths: ['src']})).toMatchObject([
    {subject: 'Initial commit'},
  ]);
});
