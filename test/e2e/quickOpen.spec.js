import {expect, test} from './fixtures';

const FILES = {
  'a.js': 'function first() {}\nfunction second() {}',
  'src/summary.js': '1\n2\n3',
};

const getQueryField = app => app.getField('File, command, symbol or line');

test('a fuzzy name and a line open that position', async ({app}) => {
  await app.launchProject(FILES);

  await app.getButton('Go to file').click();
  await getQueryField(app).fill('smry:3');
  await app.getDialogButton('summary.js').click();

  await expect(app.getButton('Ln 3, Col 1')).toBeVisible();
});

test('the palette runs a command', async ({app}) => {
  await app.launchProject(FILES, {file: 'src/summary.js'});

  await app.getButton('Go to file').click();
  await getQueryField(app).fill('>dupl');
  await app.getDialogButton('Duplicate line').click();

  await app.expectCode('1\n1\n2\n3');
});

test(
  'a symbol is chosen with the keyboard alone',
  {tag: '@tablet'},
  async ({app, page}) => {
    await app.launchProject(FILES, {file: 'a.js'});
    await expect(app.code).toHaveAttribute('data-language', 'javascript');

    await page.keyboard.press('Meta+p');
    await getQueryField(app).fill('@');
    await expect(app.getDialogButton('second')).toBeVisible();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(app.getButton('Ln 2, Col 10')).toBeVisible();
  },
);
