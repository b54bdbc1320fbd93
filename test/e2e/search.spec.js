import {expect, test} from './fixtures';

const FILES = {
  '.gitignore': 'build/\n',
  'build/bundle.js': 'const total = 0;\n',
  'logo.png': Buffer.from('\0total'),
  'notes.md': 'Total so far\n',
  'src/sum.js': 'let total = 1;\r\ntotal += 2;\r\n',
};

async function searchProject(app, text) {
  await app.openMenuItem('Search');
  await app.getField('Search in project').fill(text);
}

async function enterReplacement(app, text) {
  await app.getButton('Show replace').click();
  await app.getField('Replace with').fill(text);
}

test('a result opens its file with the match selected', async ({app, page}) => {
  await app.launchProject(FILES);
  await searchProject(app, 'total');
  await expect(app.getText('3 matches in 2 files')).toBeVisible();
  await expect(
    app.getText('Searched 3 files. Skipped 1 ignored folder, 1 binary file.'),
  ).toBeVisible();

  await app.getButton('Line 2: total += 2;').click();

  await app.expectCode('let total = 1;\ntotal += 2;\n');
  await expect(page.getByText(/Ln 2, Col 6/)).toBeVisible();
});

test('options and globs narrow the results', async ({app}) => {
  await app.launchProject(FILES);
  await searchProject(app, 'total');

  await app.getControl('checkbox', 'Match case').click();
  await expect(app.getText('2 matches in 1 file')).toBeVisible();
  await app.getButton('Filter files').click();
  await app.getField('Files to include').fill('*.md');

  await expect(app.getControl('heading', 'No results')).toBeVisible();
});

test('an invalid regular expression is explained under the field', async ({
  app,
}) => {
  await app.launchProject(FILES);
  await searchProject(app, 'total(');

  await app.getControl('checkbox', 'Regular expression').click();

  await expect(app.getText('Invalid pattern: missing closing )')).toBeVisible();
});

test('Replace all changes the previewed files, and Undo reverts them', async ({
  app,
}) => {
  const project = await app.launchProject(FILES, {file: 'src/sum.js'});
  await searchProject(app, 'total');
  await enterReplacement(app, 'sum');

  await app.getButton('Replace all').click();
  await expect(app.getText('sum += 2;')).toBeVisible();
  await app.getControl('checkbox', 'Include notes.md').click();
  await app.getDialogButton('Replace 2 matches').click();

  await expect(app.getText('1 match in 1 file')).toBeVisible();
  await expect
    .poll(() => project.readDiskFile('src/sum.js'))
    .toBe('let sum = 1;\r\nsum += 2;\r\n');

  await app.getButton('Undo').click();

  await expect(app.getText('3 matches in 2 files')).toBeVisible();
  await expect
    .poll(() => project.readDiskFile('src/sum.js'))
    .toBe(FILES['src/sum.js']);
});

test('one match is replaced from its row', async ({app}) => {
  const project = await app.launchProject(FILES);
  await searchProject(app, 'total');
  await enterReplacement(app, 'sum');

  await app.getButton('Replace on line 2 of src/sum.js').click();

  await expect(app.getText('2 matches in 2 files')).toBeVisible();
  expect(project.readDiskFile('src/sum.js')).toBe(
    'let total = 1;\r\nsum += 2;\r\n',
  );
});

test('the shortcut opens Search with its field focused', async ({
  app,
  page,
}) => {
  await app.launchProject(FILES, {file: 'notes.md'});
  await app.code.click();

  await page.keyboard.press('ControlOrMeta+Shift+F');

  await expect(app.getField('Search in project')).toBeFocused();
});
