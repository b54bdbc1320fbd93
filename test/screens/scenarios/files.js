import {expect} from '../../e2e/fixtures';
import {failHostCalls, suspendHostCalls} from '../hostCalls';
import {
  closeDialog,
  findText,
  LONG_NAME,
  openSample,
  writeSamples,
} from '../scenarioSteps';

async function visitEmptyProject(app, inspectState) {
  await app.launchProject({});
  await inspectState('editor-empty', app.getText('No file open'));
  await app.showFiles();
  await inspectState('files-empty', app.getText('No files yet'));
  await app.openMenuItem('Search');
  await inspectState('search-empty', app.getText('Search this project'));
  await app.openMenuItem('Git');
  await inspectState('git-no-repository', app.getButton('Initialise'));
  await app.getButton('Initialise').click();
  await inspectState('git-changes-empty', app.getText('No changes'));
  await app.getControl('tab', 'Stash').click();
  await inspectState('git-stash-empty', app.getText('Nothing stashed'));
  await app.getControl('tab', 'Graph').click();
  await inspectState('git-graph-empty', app.getButton('Go to Changes'));
}

async function visitFileTree(app, inspectState) {
  const fileName = `${LONG_NAME}.json`;
  writeSamples(app).writeDiskFile(`src/${fileName}`, '{}');
  await openSample(app);
  if (app.isPhone) {
    await app.getButton('Menu').click();
    await inspectState('drawer', app.getButton('Snippets'));
    await app.getButton('Files').click();
  }
  await inspectState('files', app.getButton(fileName));

  await app.getButton(fileName).click({button: 'right'});
  await inspectState('files-menu', app.getControl('menuitem', 'Move'));
  await app.chooseMenuItem('Move');
  await inspectState('files-move', app.getDialogButton('Move here'));
  await closeDialog(app);

  await app.chooseFileAction(fileName, 'Delete');
  await inspectState('files-delete', app.getDialogButton('Delete'));
  await closeDialog(app);

  await app.getButton('New file').click();
  await inspectState('files-new', app.getDialogButton('Create'));
  await closeDialog(app);

  await app.chooseFileAction(fileName, 'Rename');
  await app.getField('Name').fill('format.js');
  await inspectState('files-name-taken', findText(app, /that name exists/));
}

async function visitSearch(app, inspectState) {
  writeSamples(app);
  await openSample(app);
  await app.openMenuItem('Search');
  await app.getField('Search in project').fill('mean');
  await app.getButton('Show replace').click();
  await app.getField('Replace with').fill('average');
  await inspectState('search-results', findText(app, /matches in \d files/));

  await app.getButton('Replace all').click();
  await inspectState('search-replace', findText(app, /^Replace \d+ matches/));
  await findText(app, /^Replace \d+ matches/).click();
  await inspectState('search-replaced', findText(app, /^Replaced \d+ matches/));
  await app.getButton('Dismiss').click();

  await app.getButton('Filter files').click();
  await app.getField('Search in project').fill('median(');
  await inspectState('search-no-results', app.getText('No results'));
  await app.getControl('checkbox', 'Regular expression').click();
  await inspectState('search-invalid', findText(app, /^Invalid pattern/));
}

async function visitUnreadableProject(app, inspectState) {
  await app.launchProject({'a.js': ''});
  await app.openMenuItem('Search');
  await failHostCalls(app, 'fileSystem/readDir', /demo"/);
  const resumeListing = await suspendHostCalls(
    app,
    'fileSystem/readDir',
    /demo"/,
  );
  await app.getField('Search in project').fill('mean');
  await inspectState(
    'search-loading',
    app.page.getByRole('progressbar').first(),
  );
  resumeListing();
  await inspectState('search-error', app.getText('The search didn’t finish'));

  await app.showEditor();
  await app.getButton('Go to file').click();
  await inspectState(
    'quick-open-error',
    app.getText('Files couldn’t be listed'),
  );
}

async function visitSnippets(app, inspectState) {
  await app.launchProject(
    {'a.js': ''},
    {file: 'a.js', hasOnScreenKeyboard: true},
  );
  await app.openMenuItem('Snippets');
  await inspectState('snippets', app.getButton('For loop'));

  await app.getButton('New snippet').click();
  await app.getField('Title').fill('Greet');
  await app.getField('Code').fill('console.log(${1:name});');
  await inspectState('snippets-form', app.getDialogButton('Save'));
  await app.getDialogButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.getButton('Actions for Greet').click();
  await inspectState('snippets-menu', app.getControl('menuitem', 'Delete'));
  await closeDialog(app);

  await app.getField('Search snippets').fill('qqqq');
  await inspectState('snippets-no-match', app.getText('No matching snippets'));
}

export const FILE_SCENARIOS = {
  'empty project': visitEmptyProject,
  'file tree': visitFileTree,
  search: visitSearch,
  'unreadable project': visitUnreadableProject,
  snippets: visitSnippets,
};
