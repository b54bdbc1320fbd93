import {cloneGitProject} from 'test/git/createGitProject';
import {startGitServer} from 'test/git/startGitServer';
import {createGitShell} from 'test/shell/createGitShell';
import {attachShell, createTestShell} from 'test/shell/createTestShell';
import {completeCommandLine} from '../../completeCommandLine';

const LINES = Array.from({length: 30}, (_, index) => `line ${index}\n`).join(
  '',
);

async function createChangedProject() {
  const project = await createGitShell({
    'a.txt': LINES,
    'src/b.txt': 'b\n',
    'c.txt': 'c\n',
  });
  await project.execute(
    'echo second >> c.txt; git commit -am "Extend c"; git branch topic',
  );
  project.writeDiskFile(
    'a.txt',
    `${LINES.replace('line 1\n', '').replace('line 8', 'x').replace('line 17', 'y\nz')}end`,
  );
  await project.execute(
    'echo new > d.txt; rm c.txt; git add c.txt d.txt; touch e.txt; echo more >> d.txt',
  );
  return project;
}

test.each([
  'status -s',
  'diff',
  'diff --staged',
  'diff HEAD~1',
  'diff HEAD~1 HEAD',
  'diff --name-only HEAD -- d.txt',
  'diff a.txt',
  'log',
  'log --oneline -1',
  'log --oneline -- src',
  'branch',
])('git %s prints what git prints', async argumentText => {
  const {execute, runGit} = await createChangedProject();

  const {output} = await execute(`git ${argumentText} | cat`);

  // Git also prints blob ids, and a heading after each hunk range.
  const expected = runGit(...argumentText.split(' '))
    .replace(/^index .*\n/gm, '')
    .replace(/^(@@ .* @@).*/gm, '$1');
  expect(output).toBe(`${expected}\n`);
});

test('git status groups changes, with paths from the working directory', async () => {
  const {execute} = await createChangedProject();

  expect((await execute('cd src; git status')).output).toBe(
    [
      'On branch main',
      'Changes to be committed:',
      '  deleted:    ../c.txt',
      '  new file:   ../d.txt',
      'Changes not staged for commit:',
      '  modified:   ../a.txt',
      '  modified:   ../d.txt',
      'Untracked files:',
      '  ../e.txt\n',
    ].join('\n'),
  );
});

test('git outside a repository names git init', async () => {
  const {execute} = await createTestShell();

  expect((await execute('git status')).errors).toBe(
    'git: not a git repository (use git init)\n',
  );
});

test('git add . stages only the working directory', async () => {
  const {execute, runGit} = await createGitShell();

  await execute('mkdir src; touch b.txt src/c.txt; cd src; git add .');

  expect(runGit('diff', '--staged', '--name-only')).toBe('src/c.txt');
});

test('git commit --amend --no-edit keeps the message', async () => {
  const {execute, runGit} = await createGitShell();

  await execute('echo b > a.txt; git commit -a --amend --no-edit');

  expect(runGit('log', '--format=%s', '--name-only')).toBe(
    'Initial commit\n\na.txt',
  );
});

test('git restore --staged keeps the change', async () => {
  const {execute, runGit} = await createGitShell();

  await execute('echo b > a.txt; git add a.txt; git restore --staged a.txt');

  expect(runGit('status', '-s')).toBe(' M a.txt');
});

test('an unmerged branch needs -D', async () => {
  const {execute} = await createGitShell();
  await execute(
    'git checkout -b topic; echo b > a.txt; git commit -am b; git checkout main',
  );

  expect((await execute('git branch -d topic')).errors).toContain('use -D');
});

test('a conflicting merge is named, resolved and committed with both parents', async () => {
  const {execute, runGit} = await createGitShell();
  await execute('git switch -c topic; echo b > a.txt; git commit -am b');
  await execute('git switch main; echo c > a.txt; git commit -am c');

  const merge = await execute('git merge topic');
  await execute('echo d > a.txt; git add a.txt; git commit');

  expect(merge).toMatchObject({errors: 'CONFLICT: a.txt\n', exitCode: 1});
  expect(runGit('log', '-1', '--format=%p').split(' ')).toHaveLength(2);
});

test.each(['git stash push -m wip', 'git stash push "wip"'])(
  '%s makes an entry that list shows and pop restores',
  async commandLine => {
    const {execute} = await createGitShell();
    await execute(`echo b > a.txt; ${commandLine}`);

    const listed = await execute('git stash list; cat a.txt');
    const popped = await execute(
      'git stash pop > /dev/null; git stash list; cat a.txt',
    );

    expect([listed.output, popped.output]).toEqual([
      'stash@{0}: wip\na\n',
      'b\n',
    ]);
  },
);

test('git stash list names an option that only push takes', async () => {
  const {execute} = await createGitShell();

  expect((await execute('git stash list -u')).errors).toBe(
    'git: unsupported option: -u\n',
  );
});

test('git stash without changes says so', async () => {
  const {execute} = await createGitShell();

  expect((await execute('git stash')).errors).toBe(
    'No local changes to save\n',
  );
});

test('git push publishes to a remote that was added', async () => {
  const server = await startGitServer();
  const {execute} = await createGitShell();

  const {output} = await execute(
    `git remote add origin ${server.url} && git push -u origin main`,
  );

  expect(output).toContain('Pushed to origin/main');
});

test('git push to another branch is refused by name', async () => {
  const {execute} = await createGitShell();

  expect((await execute('git push origin other')).errors).toContain(
    'unsupported target origin other',
  );
});

test.each(['git pull', 'git fetch && git merge origin/main'])(
  '%s brings in remote commits',
  async commandLine => {
    const server = await startGitServer({files: {'a.txt': 'a\n'}});
    const project = attachShell(await cloneGitProject(server.url));
    server.commitFiles({'a.txt': 'remote\n'});

    await project.execute(commandLine);

    expect(project.readDiskFile('a.txt')).toBe('remote\n');
  },
);

test('Tab completes a branch', async () => {
  const {execute, shell} = await createGitShell();
  await execute('git branch feature/login');

  expect((await completeCommandLine(shell, 'git switch fe')).text).toBe(
    'git switch feature/login ',
  );
});
