import {AI_TEST_KEYS} from '../../../dev/aiTestKeys';
import {expect} from '../../e2e/fixtures';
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
  await app.getButton('Add token').click();
  await app.getField('Host').fill('git.example.com');
  await app.getField('Token').fill('catalogue-token-1234');
  await inspectState('settings-token-form', app.getDialogButton('Save'));
  await app.getDialogButton('Save').click();
  await app.getButton('Remove the token for git.example.com').click();
  await inspectState('settings-token-remove', app.getDialogButton('Remove'));
  await closeDialog(app);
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
  await app.getField('API key').fill(AI_TEST_KEYS.echo);
  await app.getDialogButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await inspectState('settings-provider-connected', app.getText('Connected'));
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
  await returnToList(app);
  await app.getField('Search docs').fill('qqqq');
  await inspectState('docs-no-match', app.getText('Nothing found'));
}

export const SETTINGS_SCENARIOS = {settings: visitSettings, docs: visitDocs};
