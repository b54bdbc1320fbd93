import path from 'node:path';
import {createTemporaryDirectory} from '../../cleanup';
import {writeDiskFiles} from '../../diskFiles';
import {expect} from '../../e2e/fixtures';
import {startGitServer} from '../../git/startGitServer';
import {suspendHostCalls} from '../hostCalls';
import {
  chooseDirectory,
  closeDialog,
  findText,
  LONG_NAME,
  writeSamples,
} from '../scenarioSteps';

async function visitFirstLaunch(app, inspectState) {
  const server = await startGitServer({
    files: {'a.txt': ''},
    credentials: {username: 'tester', token: 'loopback-server-token-1234'},
  });
  await app.launch({hasOnScreenKeyboard: true});
  await inspectState('projects-empty', app.getText('No projects yet'));
  await app.openMenuItem('Snippets');
  await inspectState('snippets-no-project', app.getButton('For loop'));
  await app.openMenuItem('Projects');

  await app.getButton('New project').click();
  await app.getField('Name').fill('a/b');
  await inspectState('projects-new-invalid', app.page.getByRole('alert'));
  await closeDialog(app);

  await app.getButton('Clone').click();
  await app.getField('URL').fill(server.url);
  await inspectState('clone-form', app.getField('URL'));
  await app.getDialogButton('Clone').click();
  await inspectState('clone-sign-in', app.getField('User name'));
}

async function visitProjects(app, inspectState) {
  const server = await startGitServer({files: {'a.txt': ''}});
  writeSamples(app);
  app.writeProject(LONG_NAME);
  await app.launch();
  await inspectState('projects', app.getButton('weather-report'));

  await app.getField('Search projects').fill('nothing');
  await inspectState('projects-no-match', app.getText('No matching projects'));
  await app.getButton('Clear search').click();

  await app.getButton(`Actions for ${LONG_NAME}`).click();
  await inspectState('projects-menu', app.getControl('menuitem', 'Delete'));
  await app.chooseMenuItem('Delete');
  await inspectState('projects-delete', app.getDialogButton('Delete'));
  await app.getDialogButton('Delete').click();
  await inspectState('toast', app.getButton('Undo'));
  await app.getButton('Recently deleted').click();
  await inspectState('trash', app.getButton(`Restore ${LONG_NAME}`));
  await app.getButton(`Delete ${LONG_NAME} forever`).click();
  await inspectState('trash-delete', app.getDialogButton('Delete forever'));
  await app.getDialogButton('Delete forever').click();
  await inspectState('trash-empty', app.getText('Nothing to restore'));
  await closeDialog(app);

  server.sendResponse = response => response.destroy();
  await app.getButton('Clone').click();
  await app.getField('URL').fill(server.url);
  await app.getDialogButton('Clone').click();
  await inspectState('clone-offline', app.getText('No connection'));

  server.sendResponse = response => response.flushHeaders();
  await app.getDialogButton('Clone').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await inspectState('clone-loading', findText(app, /Connecting/));
}

async function visitImport(app, inspectState) {
  const pickedDirectory = path.join(createTemporaryDirectory(), 'portfolio');
  writeDiskFiles(pickedDirectory, {'index.html': '', 'style.css': ''});
  await app.launch();
  await chooseDirectory(
    app,
    app.getButton('Import from folder'),
    pickedDirectory,
  );
  await inspectState('projects-import', app.getDialogButton('Import'));

  await suspendHostCalls(app, 'iCloud/copyFile', /style/);
  await app.getDialogButton('Import').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await inspectState('projects-importing', app.getText('Importing · 1 of 2'));
}

export const WORKSPACE_SCENARIOS = {
  'first launch': visitFirstLaunch,
  projects: visitProjects,
  import: visitImport,
};
