import fs from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../../cleanup';
import {writeDiskFiles} from '../../diskFiles';
import {expect} from '../../e2e/fixtures';
import {suspendHostCalls} from '../hostCalls';
import {
  chooseDirectory,
  closeDialog,
  findText,
  LONG_NAME,
  returnToList,
} from '../scenarioSteps';

async function openCloudSettings(app) {
  await app.openMenuItem('Settings');
  await app.getButton('Cloud').click();
}

async function returnToProjects(app) {
  await returnToList(app);
  await app.openMenuItem('Projects');
}

async function visitICloud(app, inspectState) {
  app.writeProject('demo', {'a.js': 'const unit = "C";\n'});
  app.writeProject(LONG_NAME, {'a.js': ''});
  await app.launch();
  await openCloudSettings(app);
  await app.getControl('switch', 'Cloud sync').click();
  await inspectState('cloud-turn-on', app.getDialogButton('Turn on'));

  const resumeMove = await suspendHostCalls(
    app,
    'iCloud/setUbiquitous',
    new RegExp(LONG_NAME),
  );
  await app.getDialogButton('Turn on').click();
  await inspectState('cloud-moving', findText(app, /stations · \d of 2$/));
  resumeMove();
  await expect(app.getText('Cloud sync is on')).toBeVisible();

  writeDiskFiles(app.dataDirectory, {
    'CloudVersions/demo/a.js/1': 'const unit = "F";\n',
  });
  await inspectState('cloud-conflict', findText(app, /^Two versions of/));
  await returnToProjects(app);
  await app.openProject('demo');
  await app.chooseFileAction('a (conflict).js', 'Compare');
  await inspectState('cloud-compare', findText(app, /"F"/));
}

/** Returns the path of the sync directory, which the preview's picker uploads to External/. */
function getSyncDirectory(app) {
  const externalDirectory = path.join(app.dataDirectory, 'External');
  const [uploadName] = fs.readdirSync(externalDirectory);
  return path.join(externalDirectory, uploadName, 'Code');
}

async function visitSyncDirectory(app, inspectState) {
  const pickedDirectory = path.join(createTemporaryDirectory(), 'Code');
  writeDiskFiles(pickedDirectory, {'notes/todo.md': '# From the laptop\n'});
  // Android keeps its local projects in a subdirectory.
  app.writeProject('projects/demo', {'a.js': ''});
  app.writeProject('projects/notes', {'todo.md': '# From this device\n'});
  await app.launch({platform: 'android'});
  await openCloudSettings(app);
  await inspectState('android-cloud-off', findText(app, /^Uninstalling/));

  await app.getControl('switch', 'Cloud sync').click();
  const chooseButton = app.getDialogButton('Choose folder');
  await inspectState('android-cloud-choose', chooseButton);
  await chooseDirectory(app, chooseButton, pickedDirectory);
  await app.getDialogButton('Turn on').click();
  await inspectState('cloud-name-taken', app.getDialogButton('Keep both'));
  await app.getDialogButton('Keep both').click();
  await inspectState('android-cloud-on', app.getText('Up to date').nth(2));

  // The file goes after the tap, so that the question cannot cover the button.
  const resumeSync = await suspendHostCalls(app, 'documentTrees/listChildren');
  await app.getButton('Sync now').click();
  fs.rmSync(path.join(getSyncDirectory(app), 'demo/a.js'));
  resumeSync();
  await inspectState('android-cloud-deletion', app.getDialogButton('Keep'));
  await closeDialog(app);
  await inspectState('android-cloud-paused', app.getButton('Review deletion'));

  app.hosts.documentTrees.setAvailable(false);
  await app.getButton('Sync now').click();
  await inspectState(
    'android-cloud-unavailable',
    findText(app, /^Check your cloud app/),
  );
  await returnToProjects(app);
  await inspectState('android-projects', app.getButton('Actions for demo'));
}

export const CLOUD_SCENARIOS = {
  iCloud: visitICloud,
  'Android sync directory': visitSyncDirectory,
};
