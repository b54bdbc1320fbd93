import {expect, test} from './fixtures';

test('Copy duplicates a file, and Delete asks before removing it', async ({
  app,
}) => {
  const project = await app.launchProject({'a.ts': 'text'});

  await app.chooseFileAction('a.ts', 'Copy');
  await app.chooseFileAction('a copy.ts', 'Delete');
  await expect(app.getText('Delete “a copy.ts”?')).toBeVisible();
  expect(project.readDiskFile('a copy.ts')).toBe('text');
  await app.getDialogButton('Delete').click();

  await expect(app.getButton('a copy.ts')).toBeHidden();
  expect(project.readDiskFiles()).toEqual({'a.ts': 'text'});
});

test(
  'a taken name is rejected while typing',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject({'a.ts': ''});
    await app.showFiles();

    await app.getButton('New folder').click();
    await app.getField('Name').fill('A.TS');

    await expect(app.getText('A file with that name exists')).toBeVisible();
  },
);

test(
  'a renamed file keeps its undo history',
  {tag: '@tablet'},
  async ({app, page}) => {
    await app.launchProject({'a.js': 'a'}, {file: 'a.js'});
    await app.typeCode('!');

    await app.chooseFileAction('a.js', 'Rename');
    await app.submitName('b.js', 'Rename');
    await app.code.click();
    await page.keyboard.press('ControlOrMeta+z');

    await expect(app.getControl('tab', 'b.js')).toBeVisible();
    await app.expectCode('a');
  },
);

test(
  'Move puts a file into the chosen directory',
  {tag: '@phone'},
  async ({app}) => {
    const project = await app.launchProject({'a.js': 'a', 'src/': ''});

    await app.chooseFileAction('a.js', 'Move');
    await app.getDialogButton('src').click();
    await app.getDialogButton('Move here').click();

    await expect.poll(project.readDiskFiles).toEqual({'src/a.js': 'a'});
  },
);

test(
  'a directory of 10,000 files renders only the visible rows',
  {tag: '@tablet'},
  async ({app, page}) => {
    const entries = Array.from({length: 10_000}, (_, index) => [
      `f${index}.js`,
      '',
    ]);
    await app.launchProject(Object.fromEntries(entries));
    await app.getButton('f0.js').hover();

    await page.mouse.wheel(0, 1_000_000);

    await expect(app.getButton('f9999.js')).toBeVisible();
    expect(
      await page.getByRole('button', {name: /^f\d+/}).count(),
    ).toBeLessThan(100);
  },
);
