import {createTestProject} from 'test/createTestProject';
import {applyCodeEdit, insertCode, prepareReplacement} from './editorActions';

async function openFile(text, selection) {
  const project = await createTestProject({'a.js': text});
  const {documents, editor} = project.services;
  const textDocument = await documents.openDocument(project.id, 'a.js');
  await editor.showDocument(textDocument);
  textDocument.selection = selection;

  async function saveAndRead() {
    await documents.saveDocument(textDocument);
    await documents.closeDocument(textDocument);
    return project.readDiskFile('a.js');
  }
  return {editor, saveAndRead};
}

test('inserted code takes the line endings of the file', async () => {
  const {editor, saveAndRead} = await openFile('a\r\nb\r\n', {
    anchor: 2,
    head: 2,
  });

  await insertCode(editor, 'x\ny\r\n');

  expect(await saveAndRead()).toBe('a\r\nx\r\ny\r\nb\r\n');
});

test('inserting keeps the selected text', async () => {
  const {editor, saveAndRead} = await openFile('ab', {anchor: 0, head: 1});

  await insertCode(editor, 'x');

  expect(await saveAndRead()).toBe('axb');
});

test('a backward selection is replaced', async () => {
  const {editor, saveAndRead} = await openFile('abc', {anchor: 2, head: 1});

  await applyCodeEdit(editor, await prepareReplacement(editor, 'x'));

  expect(await saveAndRead()).toBe('axc');
});

test('a replacement is refused after the text has changed', async () => {
  const {editor, saveAndRead} = await openFile('abc', {anchor: 2, head: 1});
  const replacement = await prepareReplacement(editor, 'x');
  await insertCode(editor, '!');

  await expect(applyCodeEdit(editor, replacement)).rejects.toMatchObject({
    code: 'AI_FILE_CHANGED',
  });
  expect(await saveAndRead()).toBe('a!bc');
});

test('a replacement needs a selection', async () => {
  const {editor, saveAndRead} = await openFile('abc', {anchor: 1, head: 1});

  await expect(prepareReplacement(editor, 'x')).rejects.toMatchObject({
    code: 'AI_NO_SELECTION',
  });
  expect(await saveAndRead()).toBe('abc');
});
