import fs from 'node:fs';
import path from 'node:path';
import {
  chooseEditorAction,
  selectFirstLine,
  turnOffAutosave,
} from '../../e2e/steps/editorSteps';
import {failHostCalls, suspendHostCalls} from '../hostCalls';
import {
  closeDialog,
  findLoadingIndicator,
  findText,
  LONG_NAME,
  openSample,
  writeSamples,
} from '../scenarioSteps';

async function visitEditorDialogs(app, inspectState) {
  writeSamples(app);
  await openSample(app);
  await inspectState('editor', app.getButton('No problems'));

  await app.getButton('More').click();
  await inspectState('editor-menu', app.getControl('menuitem', 'Undo'));
  await app.chooseMenuItem('Edit');
  await inspectState(
    'editor-edit-menu',
    app.getControl('menuitem', 'Duplicate line'),
  );
  await closeDialog(app);
  await chooseEditorAction(app, 'Reopen with encoding');
  await inspectState('editor-encodings', app.getControl('menuitem', 'UTF-8'));
  await closeDialog(app);
  await app.getControl('tab', 'summary.ts').click({button: 'right'});
  await inspectState(
    'editor-tab-menu',
    app.getControl('menuitem', 'Close all tabs'),
  );
  await closeDialog(app);

  await chooseEditorAction(app, 'Go to line');
  await inspectState('editor-go-to-line', app.getField('Line number'));
  await closeDialog(app);

  await app.getButton('TypeScript').click();
  await inspectState('editor-language', app.getField('Search languages'));
  await closeDialog(app);

  await app.getButton('Go to file').click();
  await inspectState('quick-open', app.getDialogButton('readings.ts'));
  await app.getField('File, command, symbol or line').fill('>line');
  await inspectState('commands', app.getDialogButton('Duplicate line'));
  await app.getField('File, command, symbol or line').fill('@');
  await inspectState('symbols', app.getDialogButton('summarize'));
  await app.getField('File, command, symbol or line').fill('qqqq');
  await inspectState('quick-open-no-match', app.getText('No matching files'));
  await closeDialog(app);

  await app.getButton('No problems').click();
  await inspectState('problems-empty', findText(app, /^No syntax errors/));

  await chooseEditorAction(app, 'File history');
  await inspectState('history-empty', app.getText('No earlier versions'));
}

async function visitTyping(app, inspectState) {
  writeSamples(app);
  await openSample(app, {hasOnScreenKeyboard: true});
  await app.typeCode('summ');
  await inspectState(
    'editor-completions',
    app.editorFrame.getByRole('listbox'),
  );
  await app.page.keyboard.type('arize(1 - )');
  await inspectState('editor-keyboard', findText(app, /^Line 19: /));

  await app.getButton('Hide keyboard').click();
  await app.getButton('1 problem').click();
  await inspectState('problems', findText(app, /^Ln 19, Col 15/));
  await app.getButton('Hide panel').click();

  await chooseEditorAction(app, 'File history');
  await inspectState('history', app.getDialogButton('Before editing'));
  await app.getDialogButton('Before editing').click();
  await inspectState('history-version', app.getDialogButton('Restore'));
  await closeDialog(app);

  await chooseEditorAction(app, 'Find and replace');
  await app.getField('Find').fill('mean');
  await inspectState('editor-find', findText(app, /^\d+ of \d+$/));

  await app.getButton('Go to file').click();
  await inspectState('quick-open-keyboard', app.getDialogButton('README.md'));
}

async function visitUnsavedMarkdown(app, inspectState) {
  const project = writeSamples(app);
  await openSample(app);
  await app.openFile('README.md');
  await turnOffAutosave(app);
  await app.typeCode('More');
  await selectFirstLine(app);
  await inspectState(
    'editor-all-buttons',
    app.getButton('Ask AI about the selection'),
  );
  await app.getButton('Ask AI about the selection').click();
  await inspectState('editor-ai-menu', app.page.getByRole('menuitem').first());
  await closeDialog(app);

  await app.getButton('Preview').click();
  await inspectState('markdown-preview', app.getControl('heading', 'Try it'));
  await app.getButton('Preview').click();

  project.writeDiskFile('README.md', '# Changed');
  await inspectState('editor-changed-on-disk', app.getButton('Keep mine'));
  await app.page.getByLabel('Close README.md, unsaved').click();
  await inspectState('editor-close-unsaved', app.getDialogButton('Don’t save'));
}

async function visitFileErrors(app, inspectState) {
  const longPath = `reports/stations/${LONG_NAME}.js`;
  await app.launchProject(
    {
      'logo.png': Buffer.from([0x89, 0, 0]),
      'latin.js': Buffer.from('// café\n', 'latin1'),
      [longPath]: 'const a = 1;\n',
    },
    {file: 'logo.png'},
  );
  await inspectState('editor-binary', app.getText('Binary file'));
  await app.openFile('latin.js');
  await inspectState('editor-encoding', findText(app, /isn’t valid UTF-8/));

  await app.openFile(longPath);
  app.hosts.fileSystem.setDiskFull(true);
  await app.typeCode('a;');
  await inspectState('editor-save-failed', findText(app, /^Not saved/));
}

async function visitUnreadableFiles(app, inspectState) {
  const project = await app.launchProject({
    'locked.js': '',
    'large.log': 'GET /readings 200\n'.repeat(120_000),
    'dump.sql': '',
    'old.js': 'const a = 1;\n',
  });
  await failHostCalls(app, 'fileSystem/stat', /locked/);
  const resumeRead = await suspendHostCalls(app, 'fileSystem/stat', /locked/);
  await app.openFile('locked.js');
  await inspectState('editor-loading', findLoadingIndicator(app));
  resumeRead();
  await inspectState('editor-load-error', app.getButton('Retry'));

  fs.truncateSync(path.join(project.directory, 'dump.sql'), 60 * 1024 ** 2);
  await app.openFile('dump.sql');
  await inspectState('editor-too-large', app.getText('Too large to open'));
  await app.openFile('large.log');
  await inspectState('editor-read-only', findText(app, /^Files over 2 MB/));

  await app.openFile('old.js');
  await app.expectCode('const a = 1;\n');
  fs.rmSync(path.join(project.directory, 'old.js'));
  await inspectState('editor-deleted', app.getButton('Restore file'));
}

export const EDITOR_SCENARIOS = {
  'editor dialogs': visitEditorDialogs,
  typing: visitTyping,
  'unsaved Markdown': visitUnsavedMarkdown,
  'file errors': visitFileErrors,
  'unreadable files': visitUnreadableFiles,
};
