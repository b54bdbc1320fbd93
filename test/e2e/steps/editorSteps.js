export const getLineNumber = (app, line) =>
  app.editorFrame
    .locator('.cm-lineNumbers .cm-gutterElement:visible')
    .getByText(String(line), {exact: true});

export async function chooseEditorAction(app, name) {
  await app.getButton('More').click();
  await app.chooseMenuItem(name);
}

export async function selectFirstLine(app) {
  await app.showEditor();
  await app.code.click();
  await app.page.keyboard.press('ControlOrMeta+Home');
  await app.page.keyboard.press('Shift+End');
}

export async function turnOffAutosave(app) {
  await app.openMenuItem('Settings');
  await app.getButton('Editor').last().click();
  await app.getControl('switch', 'Autosave').click();
  if (app.isPhone) {
    await app.getButton('Back').click();
  }
  await app.showEditor();
}
