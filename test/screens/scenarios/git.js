import {expect} from '../../e2e/fixtures';
import {commitWithGit, runGit} from '../../git/runGit';
import {startGitServer} from '../../git/startGitServer';
import {
  closeDetail,
  closeDialog,
  findText,
  LONG_NAME,
  openSample,
  writeSamples,
} from '../scenarioSteps';

async function visitRepository(app, inspectState) {
  const project = writeSamples(app);
  const git = (...args) => runGit(project.directory, ...args);
  project.writeDiskFile('README.md', '# Weather\n');
  git('stash', 'push', '--message', 'Shorten the introduction');
  git('branch', `feature/${LONG_NAME}`);
  project.writeDiskFile(`src/${LONG_NAME}.json`, '{}\n');
  git('add', `src/${LONG_NAME}.json`);
  project.writeDiskFile(
    'src/readings.ts',
    project.readDiskFile('src/readings.ts').replace('[],', '[4, 6, 5],'),
  );
  await openSample(app);
  await app.openMenuItem('Git');
  await inspectState('git-changes', app.getButton('Stage all'));
  await app.getButton('readings.ts').click();
  await inspectState('git-diff', findText(app, /Nairobi/));
  await closeDetail(app);

  await app.getButton('Discard all').click();
  await inspectState('git-discard', app.getDialogButton('Discard'));
  await closeDialog(app);

  await app.getButton('Branch main').click();
  await inspectState(
    'git-branch-picker',
    app.getControl('menuitem', 'csv-import'),
  );
  await closeDialog(app);

  await app.getButton('More Git actions').click();
  await inspectState('git-menu', app.getControl('menuitem', 'Fetch'));
  await app.chooseMenuItem('Add origin');
  await app.getField('URL').fill('git@example.com:owner/weather-report.git');
  await inspectState('git-origin', app.getDialogButton('Use HTTPS'));
  await closeDialog(app);

  await app.getField('Commit message').fill('Add readings for Oslo');
  await app.getButton('Commit').click();
  await inspectState('git-author', app.getField('E-mail'));
  await closeDialog(app);

  await app.getControl('tab', 'Branches').click();
  await inspectState('git-branches', app.getButton('csv-import'));
  await app.getButton('New branch').click();
  await app.getField('Name').fill('a..b');
  await inspectState('git-branch-invalid', app.page.getByRole('alert'));
  await closeDialog(app);

  await app.getControl('tab', 'Stash').click();
  await inspectState('git-stash', findText(app, /Shorten the introduction/));
  await findText(app, /Shorten the introduction/).click();
  await inspectState('git-stash-entry', app.getButton('Drop'));
  await closeDetail(app);

  await app.getControl('tab', 'Graph').click();
  await inspectState('git-graph', app.getButton('Convert CSV exports'));
  await app.getButton('Convert CSV exports').click();
  await inspectState('git-commit', findText(app, /convert\.py/));
  await app.page.getByRole('button', {name: /^Actions for \w{7}$/}).click();
  await inspectState(
    'git-commit-menu',
    app.getControl('menuitem', 'Check out'),
  );
}

async function visitMergeConflict(app, inspectState) {
  const {directory} = app.writeProject('demo');
  runGit(directory, 'init', '--initial-branch=main');
  commitWithGit(directory, {'a.js': 'const unit = "K";\n'}, 'Add a unit');
  runGit(directory, 'switch', '--create', 'topic');
  commitWithGit(directory, {'a.js': 'const unit = "F";\n'}, 'Use Fahrenheit');
  runGit(directory, 'switch', 'main');
  commitWithGit(directory, {'a.js': 'const unit = "C";\n'}, 'Use Celsius');
  runGit(directory, 'config', 'user.name', 'Test Author');
  runGit(directory, 'config', 'user.email', 'author@example.com');
  await app.launch();
  await app.openProject('demo');
  await app.openMenuItem('Git');
  await app.getControl('tab', 'Branches').click();
  await app.getButton('topic').click();
  await inspectState('git-branch-menu', app.getControl('menuitem', 'Switch'));

  await app.chooseMenuItem('Merge into main');
  await inspectState('git-conflicts', app.getButton('a.js'));
  await app.getButton('Actions for a.js').click();
  await inspectState(
    'git-conflict-menu',
    app.getControl('menuitem', 'Mark resolved'),
  );
  await closeDialog(app);
  await app.getButton('a.js').click();
  await inspectState(
    'editor-conflict',
    app.editorFrame.getByRole('button', {name: 'Accept both'}),
  );
}

async function visitRemote(app, inspectState) {
  const server = await startGitServer({files: {'a.js': ''}});
  const {directory} = app.writeProject('demo');
  runGit(directory, 'clone', server.directory, '.');
  runGit(directory, 'remote', 'set-url', 'origin', server.url);
  commitWithGit(directory, {'a.js': 'const unit = "C";\n'}, 'Add a unit');
  await app.launch({hasOnScreenKeyboard: true});
  await app.openProject('demo');
  await app.openMenuItem('Git');
  await app.getField('Commit message').fill('Convert to Celsius');
  await inspectState('git-keyboard', app.getText('system keyboard'));
  await app.getField('Commit message').blur();
  await app.getControl('tab', 'Branches').click();
  await expect(app.getButton('origin/main')).toBeVisible();

  server.sendResponse = response => response.flushHeaders();
  await app.getButton('Push 1').click();
  await inspectState('git-pushing', findText(app, /^Connecting/));
  await app.getButton('Cancel').click();

  server.sendResponse = response => response.destroy();
  await app.getButton('Push 1').click();
  await inspectState('git-offline', app.getButton('Dismiss'));
  await app.getButton('Dismiss').click();

  runGit(directory, 'switch', '--detach');
  await app.openMenuItem('Projects');
  await app.openMenuItem('Git');
  await inspectState('git-detached', findText(app, /^You aren’t on a branch/));
}

async function visitDamagedRepository(app, inspectState) {
  writeSamples(app).writeDiskFile('.git/index', 'damaged');
  await app.launch();
  await app.openProject('weather-report');
  await app.openMenuItem('Git');
  await inspectState('git-error', app.getButton('Rebuild index'));
}

export const GIT_SCENARIOS = {
  repository: visitRepository,
  'merge conflict': visitMergeConflict,
  remote: visitRemote,
  'damaged repository': visitDamagedRepository,
};
