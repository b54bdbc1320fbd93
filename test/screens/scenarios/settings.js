import {AI_TEST_KEYS} from '../../../dev/aiTestKeys';
import {closeDialog, findText, returnToList} from '../scenarioSteps';

async function visitSettings(app, inspectState) {
  const openSection = async name => {
    await returnToList(app);
    await app.getButton(name).last().click();
  };
  app.hosts.iCloud.setAvailable(false);
  await app.launch();
  await app.openMenuItem('Settings');
  await inspectState('settings', app.getButton('About'));
  await app.getButton('Appearance').click();
  await inspectState('settings-appearance', app.getControl('radio', 'Dark'));
  await openSection('Editor');
  await inspectState('settings-editor', app.getControl('switch', 'Autosave'));
  await openSection('Git');
  await inspectState('settings-git', app.getButton('Add token'));
  await openSection('Cloud');
  await inspectState('cloud-unavailable', findText(app, /not available/));
  await openSection('History');
  await inspectState('settings-history', findText(app, /of 200 MB/));

  await openSection('About');
  await inspectState('settings-about', app.getButton('Open-source licences'));
  await app.getButton('Open-source licences').click();
  await inspectState('licenses', app.getDialogButton('@babel/runtime'));
  await closeDialog(app);

  await openSection('AI providers');
  await inspectState('settings-providers', app.getButton('OpenAI'));
  await app.getButton('OpenAI').click();
  await app.getField('API key').fill(AI_TEST_KEYS.rejected);
  await app.getButton('Test key').click();
  await inspectState('settings-key-rejected', app.getText('Key rejected'));
}

async function visitDocs(app, inspectState) {
  await app.launch();
  await app.openMenuItem('Docs');
  await inspectState('docs', app.getButton('Ask an AI'));
  await app.getButton('Terminal commands').click();
  await inspectState('docs-reference', findText(app, 'List files and folders'));
  await returnToList(app);
  await app.getButton('Ask an AI').click();
  await inspectState('docs-guide', app.getButton('Add an API key'));
}

export const SETTINGS_SCENARIOS = {settings: visitSettings, docs: visitDocs};
