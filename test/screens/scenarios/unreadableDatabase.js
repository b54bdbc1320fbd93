import {expect} from '../../e2e/fixtures';
import {chooseEditorAction} from '../../e2e/steps/editorSteps';
import {failHostCalls} from '../hostCalls';
import {closeDialog, findText, returnToList} from '../scenarioSteps';

async function visitUnreadableDatabase(app, inspectState) {
  await app.launchProject({'a.js': 'a', 'b.js': ''}, {file: 'a.js'});
  await app.expectCode('a');
  await app.showFiles();
  await app.chooseFileAction('b.js', 'Delete');
  await app.getDialogButton('Delete').click();
  await expect(app.getButton('Recently deleted')).toBeVisible();
  await failHostCalls(app, 'sqlite/all');

  await app.getButton('Recently deleted').click();
  await inspectState('trash-error', findText(app, /^Deleted items couldn’t/));
  await closeDialog(app);

  await app.showEditor();
  await chooseEditorAction(app, 'File history');
  await inspectState('history-error', findText(app, /^The history couldn’t/));
  await closeDialog(app);

  await app.openMenuItem('AI');
  await inspectState('ai-load-error', findText(app, /^The assistant couldn’t/));

  await app.openMenuItem('Settings');
  await app.getButton('Git').last().click();
  await inspectState(
    'settings-git-error',
    findText(app, /^The Git settings couldn’t/),
  );

  await returnToList(app);
  await app.getButton('AI providers').click();
  await inspectState(
    'settings-providers-error',
    findText(app, /^The assistant couldn’t/),
  );
}

export const UNREADABLE_DATABASE_SCENARIOS = {
  'unreadable database': visitUnreadableDatabase,
};
