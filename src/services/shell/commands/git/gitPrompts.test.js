import {TEST_AUTHOR} from 'test/git/runGit';
import {TEST_GIT_CREDENTIALS} from '../../../../../dev/testGitCredentials';
import {startGitServer} from 'test/git/startGitServer';
import {createGitShell} from 'test/shell/createGitShell';
import {createTestShell} from 'test/shell/createTestShell';

/** Answers each dialog with its first choice, or with Cancel. */
function answerPrompts({services}, isAccepted) {
  const prompts = [];
  services.prompts.on('prompt', prompt => {
    prompts.push(prompt);
    prompt.resolve(isAccepted ? prompt.choices[0].id : null);
  });
  return prompts;
}

/** Answers each form with the values of `submitForm(props)`; null dismisses it. */
function answerForms({services}, submitForm) {
  services.events.on('gitFormRequested', async ({props, resolve}) =>
    resolve(await submitForm(props)),
  );
}

test('a commit asks for a missing author, and continues', async () => {
  const project = await createTestShell({'a.txt': 'a'});
  answerForms(project, async () => {
    await project.services.gitSettings.setAuthor(TEST_AUTHOR);
    return TEST_AUTHOR;
  });

  await project.execute('git init && git add . && git commit -m first');

  expect((await project.execute('git log')).output).toContain(
    'Author: Test Author <author@example.com>',
  );
});

test('a commit whose author form is dismissed points to Settings', async () => {
  const project = await createTestShell({'a.txt': 'a'});
  answerForms(project, () => null);

  const {errors} = await project.execute(
    'git init && git add . && git commit -m first',
  );

  expect(errors).toBe(
    'git: Enter your name and e-mail in Settings, under Git.\n',
  );
});

test('a push asks for a missing token, and continues', async () => {
  const server = await startGitServer({credentials: TEST_GIT_CREDENTIALS});
  const project = await createGitShell();
  answerForms(project, async ({host}) => {
    await project.services.gitSettings.setToken({
      host,
      ...TEST_GIT_CREDENTIALS,
    });
    return {host};
  });

  const {output} = await project.execute(
    `git remote add origin ${server.url} && git push`,
  );

  expect(output).toContain('Pushed to origin/main');
});

test.each([
  ['git restore a.txt', true, 'a\n'],
  ['git restore a.txt', false, 'changed\n'],
  ['git checkout -- .', true, 'a\n'],
  ['git checkout a.txt', false, 'changed\n'],
])(
  '%s discards only if confirmed (%s)',
  async (commandLine, isAccepted, expected) => {
    const project = await createGitShell();
    answerPrompts(project, isAccepted);

    await project.execute(`echo changed > a.txt; ${commandLine}`);

    expect(project.readDiskFile('a.txt')).toBe(expected);
  },
);

test('git checkout restores a deleted file', async () => {
  const project = await createGitShell();
  answerPrompts(project, true);

  await project.execute('rm a.txt; git checkout a.txt');

  expect(project.readDiskFile('a.txt')).toBe('a\n');
});

test.each([
  [true, 'topic'],
  [false, 'main'],
])(
  'switching with changes offers "Stash and switch" (%s)',
  async (isAccepted, branch) => {
    const project = await createGitShell();
    const prompts = answerPrompts(project, isAccepted);

    await project.execute('git branch topic; echo b > a.txt; git switch topic');

    expect(prompts[0].choices[0].label).toBe('Stash and switch');
    expect(project.runGit('branch', '--show-current')).toBe(branch);
  },
);

test('git switch -c says that it stashed the changes', async () => {
  const project = await createGitShell();
  answerPrompts(project, true);
  await project.execute('echo b > a.txt; git commit -am b; echo c > a.txt');

  const {output} = await project.execute('git switch -c topic HEAD~1');

  expect(output).toContain('Your changes are in stash@{0}');
});

test('leaving a detached HEAD offers a branch for its commits', async () => {
  const project = await createGitShell();
  answerPrompts(project, true);
  answerForms(project, () => ({name: 'rescued'}));
  await project.execute('git switch -d HEAD; echo b > a.txt; git commit -am b');

  await project.execute('git switch main');

  expect(project.runGit('show', 'rescued:a.txt')).toBe('b');
});

test('a conflicting pop keeps the entry and names the file', async () => {
  const project = await createGitShell();
  answerPrompts(project, false);
  await project.execute(
    'echo b > a.txt; git stash; echo c > a.txt; git commit -am c',
  );

  const {errors, output} = await project.execute(
    'git stash pop || git stash list',
  );

  expect(errors).toContain('a.txt');
  expect(output).toContain('stash@{0}');
});

test('a conflicting pop offers Apply and resolve', async () => {
  const project = await createGitShell();
  answerPrompts(project, true);
  await project.execute(
    'echo b > a.txt; git stash; echo c > a.txt; git commit -am c',
  );

  expect(await project.execute('git stash pop')).toEqual({
    output: 'Applied stash@{0}\n',
    errors: 'CONFLICT: a.txt\n',
    exitCode: 1,
  });
});

test.each([
  [true, ''],
  [false, 'stash@{0}: wip\n'],
])(
  'git stash drop drops only if confirmed (%s)',
  async (isAccepted, expected) => {
    const project = await createGitShell();
    answerPrompts(project, isAccepted);

    await project.execute('echo b > a.txt; git stash -m wip; git stash drop');

    expect((await project.execute('git stash list')).output).toBe(expected);
  },
);

test.each([
  [true, 'c\n'],
  [false, 'resolved\n'],
])(
  'git merge --abort aborts only if confirmed (%s)',
  async (isAccepted, expected) => {
    const project = await createGitShell();
    answerPrompts(project, isAccepted);
    await project.execute(
      'git switch -c topic; echo b > a.txt; git commit -am b',
    );
    await project.execute('git switch main; echo c > a.txt; git commit -am c');

    await project.execute(
      'git merge topic; echo resolved > a.txt; git merge --abort',
    );

    expect(project.readDiskFile('a.txt')).toBe(expected);
  },
);

test.each([
  [true, '* main\n'],
  [false, '* main\n  topic\n'],
])(
  'git branch -D deletes an unmerged branch only if confirmed (%s)',
  async (isAccepted, expected) => {
    const project = await createGitShell();
    answerPrompts(project, isAccepted);
    await project.execute(
      'git switch -c topic; echo b > a.txt; git commit -am b; git switch main',
    );

    await project.execute('git branch -D topic');

    expect((await project.execute('git branch')).output).toBe(expected);
  },
);

test('git branch -D deletes a merged branch without a question', async () => {
  const project = await createGitShell();
  const prompts = answerPrompts(project, false);

  await project.execute('git branch topic; git branch -D topic');

  expect([prompts, project.runGit('branch')]).toEqual([[], '* main']);
});

test.each([
  [true, ''],
  [false, 'origin'],
])(
  'git remote remove removes only if confirmed (%s)',
  async (isAccepted, expected) => {
    const project = await createGitShell();
    answerPrompts(project, isAccepted);
    await project.execute('git remote add origin https://host.test/a.git');

    await project.execute('git remote remove origin');

    expect(project.runGit('remote')).toBe(expected);
  },
);
