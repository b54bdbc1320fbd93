import {spawnSync} from 'node:child_process';
import {GIT_ENVIRONMENT} from 'test/git/runGit';
import {createGitShell} from 'test/shell/createGitShell';

const FILES = {'a.txt': 'a\n', 'src/b.txt': 'b\n', 'src/lib/c.txt': 'c\n'};

const listFiles = async ({execute}) =>
  (await execute('tree; grep -r "" a.txt src')).output;

function describeIndex({runGit}) {
  return [runGit('ls-files', '--stage'), runGit('status', '--short')];
}

test.each([
  ['', 'rm a.txt'],
  ['', 'rm -r src'],
  ['', 'rm src'],
  ['', 'rm -r --cached .'],
  ['', 'rm a.txt missing.txt'],
  ['rm a.txt', 'rm a.txt'],
  ['echo x > src/new.txt', 'rm -r src'],
  ['echo x > a.txt', 'rm a.txt'],
  ['echo x > a.txt', 'rm -f a.txt'],
  ['echo x > a.txt', 'rm --cached a.txt'],
  ['echo x > a.txt; git add .', 'rm a.txt'],
  ['echo x > a.txt; git add .; echo y > a.txt', 'rm --cached a.txt'],
  ['', 'mv a.txt d.txt'],
  ['', 'mv a.txt A.txt'],
  ['', 'mv a.txt src/b.txt'],
  ['', 'mv a.txt src/b.txt src/lib'],
  ['', 'mv a.txt missing/a.txt'],
  ['echo x > a.txt', 'mv a.txt src'],
  ['echo x > new.txt', 'mv new.txt d.txt'],
  ['echo x > src/new.txt', 'mv src app'],
])('after "%s", git %s does what real git does', async (setUp, args) => {
  const project = await createGitShell(FILES);
  const reference = await createGitShell(FILES);
  await project.execute(setUp);
  await reference.execute(setUp);
  const {status} = spawnSync('git', args.split(' '), {
    cwd: reference.directory,
    env: GIT_ENVIRONMENT,
  });

  const {exitCode} = await project.execute(`git ${args}`);

  expect(exitCode === 0).toBe(status === 0);
  expect(describeIndex(project)).toEqual(describeIndex(reference));
  expect(await listFiles(project)).toEqual(await listFiles(reference));
});

test('git rm -f keeps an edited file in Recently deleted', async () => {
  const {services, execute} = await createGitShell(FILES);

  await execute('echo x > a.txt; git rm -f a.txt');

  expect(await services.trash.listItems()).toMatchObject([{path: 'a.txt'}]);
});

test('git rm resolves a conflict as a deletion', async () => {
  const {execute, runGit} = await createGitShell(FILES);
  await execute('git switch -c topic; git rm a.txt; git commit -m remove');
  await execute('git switch main; echo x > a.txt; git commit -am edit');

  await execute('git merge topic; git rm a.txt');

  expect(runGit('status', '--short')).toBe('D  a.txt');
});

test('git mv takes an open tab along', async () => {
  const {id, services, execute} = await createGitShell(FILES);
  const textDocument = await services.documents.openDocument(id, 'a.txt');

  await execute('git mv a.txt d.txt');

  expect(textDocument.path).toBe('d.txt');
});
