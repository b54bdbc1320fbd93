import {commitWithGit, runGit} from '../../git/runGit';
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

  await app.getControl('tab', 'Graph').click();
  await inspectState('git-graph', app.getButton('Convert CSV exports'));
  await app.getButton('Convert CSV exports').click();
  await inspectState('git-commit', findText(app, /convert\.py/));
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
  await app.getButton('a.js').click();
  await inspectState(
    'editor-conflict',
    app.editorFrame.getByRole('button', {name: 'Accept both'}),
  );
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
  'damaged repository': visitDamagedRepository,
};
