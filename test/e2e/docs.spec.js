import {expect, test} from './fixtures';

test('the empty workspace leads to the guide', async ({app}) => {
  await app.launch();

  await app.getButton('Read the guide').click();
  await app.getButton('Next: Edit a file').click();

  await expect(
    app.getControl('heading', 'If another app changes the file'),
  ).toBeVisible();
});

test(
  'a guide button opens its Settings page',
  {tag: '@phone'},
  async ({app}) => {
    await app.launch();
    await app.openMenuItem('Docs');
    await app.getButton('Ask an AI').click();

    await app.getButton('Add an API key').click();

    await expect(app.getControl('heading', 'AI providers')).toBeVisible();
  },
);

test('search finds a terminal option', {tag: '@tablet'}, async ({app}) => {
  await app.launch();
  await app.openMenuItem('Docs');

  await app.getField('Search docs').fill('-maxdepth');

  await expect(app.getButton('Terminal commands')).toBeVisible();
  await expect(app.getButton('Privacy')).toBeHidden();
});

test('About lists open-source licences', {tag: '@phone'}, async ({app}) => {
  await app.launch();
  await app.openMenuItem('Settings');
  await app.getButton('About').click();

  await app.getButton('Open-source licences').click();
  await app.getDialogButton('@babel/runtime').click();

  await expect(
    app.page.getByText(/Permission is hereby granted/),
  ).toBeVisible();
});
