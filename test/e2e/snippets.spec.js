import {expect, test} from './fixtures';

const FOR_LOOP = 'for (let n = 0; n < count; n++) {\n  \n}';

async function openSnippets(app) {
  await app.launchProject({'a.js': ''}, {file: 'a.js'});
  await app.openMenuItem('Snippets');
}

async function typeAtFirstStop(app, text) {
  await expect(app.code).toContainText('for (let i');
  await expect(app.code).toBeFocused();
  await app.page.keyboard.type(text);
}

test('the for loop is inserted with its first tab stop selected', async ({
  app,
}) => {
  await openSnippets(app);

  await app.getButton('For loop').click();
  await typeAtFirstStop(app, 'n');

  await app.expectCode(FOR_LOOP);
});

test('a user snippet is created, inserted and deleted', async ({app}) => {
  await openSnippets(app);
  await app.getButton('New snippet').click();
  await app.getField('Title').fill('Greet');
  await app.getField('Code').fill('`Hi ${name}` + ${1:rest}');
  await app.getDialogButton('Save').click();

  await app.getButton('Greet').click();
  await app.expectCode('`Hi ${name}` + rest');
  if (app.isPhone) {
    await app.openMenuItem('Snippets');
  }
  await app.getButton('Actions for Greet').click();
  await app.chooseMenuItem('Delete');
  await app.getDialogButton('Delete').click();

  await expect(app.getButton('Greet')).toBeHidden();
});

test(
  'the key row moves to the next tab stop',
  {tag: '@phone'},
  async ({app, page}) => {
    await app.launchProject(
      {'a.js': ''},
      {file: 'a.js', hasOnScreenKeyboard: true},
    );
    await app.openMenuItem('Snippets');
    await app.getButton('For loop').click();

    await app.getButton('Tab').click();
    await page.keyboard.type('9');

    await app.expectCode('for (let i = 0; i < 9; i++) {\n  \n}');
  },
);

test('typing a prefix offers the snippet', {tag: '@tablet'}, async ({app}) => {
  await app.launchProject({'a.js': ''}, {file: 'a.js'});

  await app.typeCode('for');
  await app.editorFrame
    .getByRole('option')
    .filter({hasText: 'For loop'})
    .click();
  await typeAtFirstStop(app, 'n');

  await app.expectCode(FOR_LOOP);
});

test(
  'without an editable file, a tap says so',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launch();
    await app.openMenuItem('Snippets');

    await app.getButton('For…of loop').click();

    await expect(
      app.page.getByText(/^Open a file that you can edit/),
    ).toBeVisible();
  },
);
