import {expect, test} from './fixtures';
import {chooseEditorAction} from './steps/editorSteps';

async function editAndSave(app, project) {
  await app.typeCode(' second');
  await expect.poll(() => project.readDiskFile('a.txt')).toBe('first second');
}

async function deleteFile(app, name) {
  await app.chooseFileAction(name, 'Delete');
  await app.getDialogButton('Delete').click();
  await expect(app.getText(`Deleted “${name}”`)).toBeVisible();
}

test('file history restores the text from before an edit', async ({app}) => {
  const project = await app.launchProject({'a.txt': 'first'}, {file: 'a.txt'});
  await editAndSave(app, project);

  await chooseEditorAction(app, 'File history');
  await app.getDialogButton('Before editing').click();
  await expect(
    app.page.getByRole('dialog').getByText('first second'),
  ).toBeVisible();
  await app.getDialogButton('Restore').click();

  await app.expectCode('first');
  expect(project.readDiskFile('a.txt')).toBe('first');
});

test('Settings clears file history', async ({app}) => {
  const project = await app.launchProject({'a.txt': 'first'}, {file: 'a.txt'});
  await editAndSave(app, project);

  await app.openMenuItem('Settings');
  await app.getButton('History').click();
  await expect(app.getText('5 bytes of 200 MB')).toBeVisible();
  await app.getButton('Clear file history').click();
  await app.getDialogButton('Clear').click();

  await expect(app.getText('0 bytes of 200 MB')).toBeVisible();
});

test('Undo in the toast brings a deleted directory back', async ({app}) => {
  const project = await app.launchProject({'src/a.js': 'a'});
  await deleteFile(app, 'src');

  await app.getButton('Undo').click();

  await expect(app.getButton('src')).toBeVisible();
  expect(project.readDiskFiles()).toEqual({'src/a.js': 'a'});
});

test('Recently deleted restores a file beside its replacement', async ({
  app,
}) => {
  const project = await app.launchProject({'a.js': 'old'});
  await deleteFile(app, 'a.js');
  project.writeDiskFile('a.js', 'new');

  await app.getButton('Recently deleted').click();
  await app.getDialogButton('Restore a.js').click();

  await expect(app.getControl('heading', 'Nothing to restore')).toBeVisible();
  expect(project.readDiskFiles()).toEqual({
    'a.js': 'new',
    'a (restored).js': 'old',
  });
});

test('a deleted project is restored after a restart', async ({app}) => {
  const project = app.writeProject('demo', {'a.js': 'a'});
  await app.launch();
  await app.chooseProjectAction('demo', 'Delete');
  await app.getDialogButton('Delete').click();
  await expect(app.getControl('heading', 'No projects yet')).toBeVisible();

  await app.launch();
  await app.getButton('Recently deleted').click();
  await app.getDialogButton('Restore demo').click();
  await app.getDialogButton('Close').click();

  await expect(app.getButton('demo')).toBeVisible();
  expect(project.readDiskFiles()).toEqual({'a.js': 'a'});
});
