import {TEST_GIT_CREDENTIALS} from '../../dev/testGitCredentials';
import {createDiskAccess} from '../diskFiles';
import {
  commitWithGit,
  runGit,
  runGitWithOptions,
  TEST_AUTHOR,
} from '../git/runGit';
import {startGitServer} from '../git/startGitServer';
import {expect, test} from './fixtures';
import {submitAuthor} from './steps/gitSteps';

/** Writes the project "demo" as a repository with `contentsByPath` committed on main. */
function writeRepository(app, contentsByPath) {
  const project = app.writeProject('demo');
  const git = (...args) => runGit(project.directory, ...args);
  git('init', '--initial-branch=main');
  git('config', 'user.name', TEST_AUTHOR.name);
  git('config', 'user.email', TEST_AUTHOR.email);
  commitWithGit(project.directory, contentsByPath, 'Initial commit');
  return {...project, git};
}

async function openGitTab(app, name) {
  await app.launch();
  await app.openProject('demo');
  await app.openMenuItem('Git');
  await app.getControl('tab', name).click();
}

async function submitToken(app, token) {
  await app.getField('User name').fill(TEST_GIT_CREDENTIALS.username);
  await app.page.getByLabel('Token', {exact: true}).fill(token);
  await app.page.keyboard.press('Enter');
}

async function commitAllChanges(app, message) {
  await app.getButton('Stage all').click();
  await expect(app.getButton('Unstage all')).toBeVisible();
  await app.getField('Commit message').fill(message);
  await app.getButton('Commit').click();
}

test('a stash round trip brings the change back and empties the list', async ({
  app,
}) => {
  const project = writeRepository(app, {'a.txt': 'base\n'});
  project.writeDiskFile('a.txt', 'edited\n');
  await openGitTab(app, 'Stash');

  await app.getField('Stash message (optional)').fill('wip');
  await app.getButton('Stash changes').click();
  await expect(app.getText('stash@{0}: wip')).toBeVisible();
  expect(project.readDiskFile('a.txt')).toBe('base\n');
  await app.getButton('Pop').first().click();

  await expect(app.getText('Nothing stashed')).toBeVisible();
  expect(project.readDiskFile('a.txt')).toBe('edited\n');
});

test('diverging branches get two coloured lanes, and a dot shows its message', async ({
  app,
  page,
}) => {
  const {directory, git} = writeRepository(app, {'a.txt': 'base\n'});
  git('switch', '--create', 'topic');
  commitWithGit(directory, {'b.txt': 'topic\n'}, 'On topic\n\nThe reason.');
  git('switch', 'main');
  commitWithGit(directory, {'c.txt': 'main\n'}, 'On main');
  await openGitTab(app, 'Graph');
  const mainDot = app.getButton('On main').locator('circle');
  const topicDot = app.getButton('On topic').locator('circle');

  for (const attribute of ['cx', 'stroke']) {
    expect(await topicDot.getAttribute(attribute)).not.toBe(
      await mainDot.getAttribute(attribute),
    );
  }
  await topicDot.click();

  await expect(app.getText('The reason.')).toBeVisible();
  await expect(page.getByText('b.txt', {exact: true})).toBeVisible();
});

test('clone, edit, commit, pull a conflict, resolve it and push', async ({
  app,
}) => {
  const server = await startGitServer({
    files: {'a.txt': 'base\n', 'b.txt': 'base\n'},
  });
  await app.launch();
  await app.getButton('Clone').click();
  await app.getField('URL').fill(server.url);
  await app.getDialogButton('Clone').click();
  await app.openProject('remote');

  await app.openFile('a.txt');
  await app.typeCode('local\n');
  await app.openMenuItem('Git');
  await commitAllChanges(app, 'Add a local line');
  await submitAuthor(app);
  await expect(app.getButton('Push 1')).toBeVisible();

  server.commitFiles({
    'a.txt': 'base\nremote\n',
    'b.txt': 'remote\n',
    'c.txt': 'remote\n',
  });
  await app.getButton('Pull').click();
  await expect(app.getButton('Abort')).toBeVisible();
  await app.getButton('a.txt').click();
  await app.editorFrame.getByRole('button', {name: 'Accept both'}).click();
  await app.getButton('Mark resolved').click();
  await app.getButton('Commit merge').click();
  await app.getButton('Push 2').click();

  await expect(app.getText('Pushed to origin/main')).toBeVisible();
  const readRemote = (...args) => runGit(server.directory, ...args);
  expect(readRemote('show', 'main:a.txt', 'main:b.txt', 'main:c.txt')).toBe(
    'base\nlocal\nremote\nremote\nremote',
  );
  expect(
    readRemote('show', '--no-patch', '--format=%P', 'main').split(' '),
  ).toHaveLength(2);
});

test(
  'Initialise starts a repository on main',
  {tag: '@phone'},
  async ({app}) => {
    const project = await app.launchProject({'a.txt': 'text\n'});
    await app.openMenuItem('Git');

    await app.getButton('Initialise').click();

    await expect(app.getControl('tab', 'Changes · 1')).toBeVisible();
    expect(runGit(project.directory, 'branch', '--show-current')).toBe('main');
  },
);

test(
  'the tree, rail, gutter and status bar follow other apps',
  {tag: '@tablet'},
  async ({app}) => {
    const project = writeRepository(app, {'a.txt': 'one\ntwo\n'});
    await app.launch();
    await app.openProject('demo');
    await app.openFile('a.txt');
    const modifiedMarks = app.editorFrame.locator(
      '.cm-foldGutter .cm-git-modified',
    );

    project.writeDiskFile('a.txt', 'one\nTWO\n');
    await expect(app.getButton('a.txt').getByLabel('Modified')).toHaveText('M');
    await expect(app.getButton('Git')).toContainText('1');
    await expect(modifiedMarks).toHaveCount(1);

    project.git('switch', '--create', 'topic');
    project.git('commit', '--all', '--message', 'Edit');
    await expect(app.getButton('Branch topic')).toBeVisible();
    await expect(modifiedMarks).toHaveCount(0);
  },
);

test(
  'a private remote asks for a token until one is accepted, and Settings masks it',
  {tag: '@tablet'},
  async ({app, page}) => {
    const server = await startGitServer({
      files: {'a.txt': ''},
      credentials: TEST_GIT_CREDENTIALS,
    });
    await app.launch();
    await app.getButton('Clone').click();
    await app.getField('URL').fill(server.url);
    await app.getDialogButton('Clone').click();

    await submitToken(app, 'expired');
    await expect(
      page.getByText(`${server.host} rejected the token.`),
    ).toBeVisible();
    await submitToken(app, TEST_GIT_CREDENTIALS.token);
    await expect(app.getButton('remote')).toBeVisible();
    await app.openMenuItem('Settings');
    await app.getButton('Git').click();

    await expect(app.getButton(server.host)).toContainText(
      'tester · ••••••••6789',
    );
  },
);

test(
  'a failed clone keeps the form, and leaves no project',
  {tag: '@phone'},
  async ({app}) => {
    const server = await startGitServer({files: {'a.txt': ''}});
    server.sendResponse = response => response.destroy();
    await app.launch();
    await app.getButton('Clone').click();
    await app.getField('URL').fill(server.url);

    await app.getDialogButton('Clone').click();

    await expect(app.getText('No connection')).toBeVisible();
    await expect(app.getField('URL')).toHaveValue(server.url);
    expect(
      createDiskAccess(app.dataDirectory).hasDiskFile('Documents/remote'),
    ).toBe(false);
  },
);

test(
  'the graph loads commits past the first 200 on scroll',
  {tag: '@tablet'},
  async ({app, page}) => {
    const {directory} = writeRepository(app, {'a.txt': ''});
    const commands = Array.from({length: 220}, (_, index) =>
      [
        'commit refs/heads/main',
        `committer A <a@example.com> ${2_000_000_000 + index} +0000`,
        `data <<END\nChange ${index}\nEND`,
        index === 0 ? 'from refs/heads/main^0\n' : '',
      ].join('\n'),
    );
    runGitWithOptions(directory, ['fast-import'], {input: commands.join('\n')});
    await openGitTab(app, 'Graph');
    await app.getButton('Change 219').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      expect(await app.getButton('Initial commit').isVisible()).toBe(true);
    }).toPass();

    await expect(app.getButton('Change 219')).toBeHidden();
  },
);

test(
  'the author in Settings is saved while typing',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launch();
    await app.openMenuItem('Settings');
    await app.getButton('Git').click();

    await app.getField('Name').fill(TEST_AUTHOR.name);
    await app.getField('E-mail').fill(TEST_AUTHOR.email);
    await app.getButton('About').click();
    await app.getButton('Git').click();

    await expect(app.getField('E-mail')).toHaveValue(TEST_AUTHOR.email);
  },
);
