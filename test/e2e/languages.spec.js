import {expect, test} from './fixtures';

const BROKEN_CODE = 'const a = 1;\nsort(a - );\n';
const MESSAGE = 'Unexpected token “)”';

const getTokens = (app, tokenType) => app.code.locator(`.token-${tokenType}`);
const getGutterMarks = app =>
  app.editorFrame.locator('.cm-lineNumbers .problem-line');

async function chooseLanguage(app, currentName, query, name) {
  await app.getButton(currentName).click();
  await app.getField('Search languages').fill(query);
  await app.getControl('radio', name).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

test('a syntax error is marked, listed and reached from the list', async ({
  app,
}) => {
  await app.launchProject({'a.ts': BROKEN_CODE}, {file: 'a.ts'});

  await expect(getGutterMarks(app)).toHaveText(['2']);
  await expect(app.code.locator('.cm-lintRange-error')).toHaveText([')']);
  await app.getButton('1 problem').click();
  await app.getButton(`${MESSAGE} Ln 2, Col 10`).click();

  await expect(app.getButton('Ln 2, Col 10')).toBeVisible();
  await expect(app.getText(`Line 2: ${MESSAGE}`)).toBeVisible();
});

test(
  'fixing the error clears its mark and message',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject({'a.json': '[1'}, {file: 'a.json'});
    await expect(app.getText('Line 1: Expected “]”')).toBeVisible();

    await app.typeCode(']');

    await expect(app.getButton('No problems')).toBeVisible();
    await expect(getGutterMarks(app)).toHaveCount(0);
    await expect(app.getText('Line 1: Expected “]”')).toBeHidden();
  },
);

test('each tab shows its own problems', {tag: '@tablet'}, async ({app}) => {
  await app.launchProject(
    {'a.js': BROKEN_CODE, 'b.js': 'b();'},
    {file: 'a.js'},
  );
  await expect(app.getButton('1 problem')).toBeVisible();

  await app.openFile('b.js');
  await expect(app.getButton('No problems')).toBeVisible();
  await app.getControl('tab', 'a.js').click();

  await expect(app.getButton('1 problem')).toBeVisible();
});

test('a chosen language colours the file and survives a restart', async ({
  app,
}) => {
  await app.launchProject(
    {notes: 'def a(): pass'},
    {file: 'notes', hasOnScreenKeyboard: true},
  );

  await chooseLanguage(app, 'Plain text', 'py', 'Python');
  await expect(getTokens(app, 'keyword')).toHaveText(['def', 'pass']);
  await app.launch();
  await app.openProject('demo');

  await expect(app.getButton('Python')).toBeVisible();
  await expect(getTokens(app, 'keyword')).toHaveText(['def', 'pass']);
});

test(
  'Auto-detect restores the language and its marks',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject({'a.js': BROKEN_CODE}, {file: 'a.js'});
    await expect(getGutterMarks(app)).toHaveCount(1);
    await chooseLanguage(app, 'JavaScript', 'plain', 'Plain text');
    await expect(getGutterMarks(app)).toHaveCount(0);

    await chooseLanguage(app, 'Plain text', '', 'Auto-detect');

    await expect(getGutterMarks(app)).toHaveCount(1);
  },
);

test(
  'a Markdown fence loads the grammar of its language',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject(
      {'a.md': '```rust\nfn a() {}\n```'},
      {file: 'a.md'},
    );

    await expect(getTokens(app, 'keyword')).toHaveText(['fn']);
  },
);

test(
  'the full parse corrects the colours at the end of a large file',
  {tag: '@tablet'},
  async ({app}) => {
    // The viewport starts inside the comment, so a parse of it alone sees keywords.
    const text = `${'const a = [1];\n'.repeat(30_000)}/*\n${'return\n'.repeat(500)}*/ throw a;`;
    await app.launchProject({'a.js': text}, {file: 'a.js'});

    await app.typeCode('');

    await expect(getTokens(app, 'keyword')).toHaveText(['throw'], {
      timeout: 30_000,
    });
  },
);

test(
  'a 1 MB line is coloured and editable at its end',
  {tag: '@tablet'},
  async ({app}) => {
    const text = `[${'{"a":1},'.repeat(125_000)}`;
    const project = await app.launchProject({'a.json': text}, {file: 'a.json'});

    await app.typeCode('42]');

    await expect(getTokens(app, 'number').last()).toHaveText('42');
    await expect
      .poll(() => project.readDiskFile('a.json').slice(text.length))
      .toBe('42]');
  },
);

test(
  'the end of a long line is coloured when it scrolls into view',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject(
      {'a.js': `[${'1, '.repeat(400)}777];`},
      {file: 'a.js'},
    );

    await app.typeCode('');

    await expect(
      app.code.locator('.token-number', {hasText: '777'}),
    ).toBeInViewport();
  },
);
