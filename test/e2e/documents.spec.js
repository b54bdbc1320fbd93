import {expect, test} from './fixtures';
import {
  chooseEditorAction,
  selectFirstLine,
  turnOffAutosave,
} from './steps/editorSteps';

const pasteIntoEditor = (app, type, text) =>
  app.code.evaluate(
    (element, item) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(item.type, item.text);
      element.dispatchEvent(
        new ClipboardEvent('paste', {
          clipboardData,
          bubbles: true,
          cancelable: true,
        }),
      );
    },
    {type, text},
  );

test('a new file is highlighted and saved after typing', async ({app}) => {
  const project = await app.launchProject({});
  await app.getButton('New file').first().click();
  await app.submitName('a.ts', 'Create');
  await expect(app.code).toBeFocused();

  await app.page.keyboard.type('const x = 1');

  await expect(app.code.locator('.token-keyword')).toHaveText('const');
  await expect.poll(() => project.readDiskFile('a.ts')).toBe('const x = 1');
  await expect(app.page.getByLabel('Close a.ts', {exact: true})).toBeVisible();
});

test('a clean tab shows an external change without a prompt', async ({app}) => {
  const project = await app.launchProject({'a.ts': 'old'}, {file: 'a.ts'});
  await app.expectCode('old');

  project.writeDiskFile('a.ts', 'new');

  await app.expectCode('new');
  await expect(app.getButton('Keep mine')).toBeHidden();
});

test('a dirty tab offers Keep mine and Load disk version', async ({app}) => {
  const project = await app.launchProject({'a.ts': 'base'}, {file: 'a.ts'});
  await turnOffAutosave(app);
  await app.typeCode('1');

  project.writeDiskFile('a.ts', 'theirs');

  await expect(app.getButton('Load disk version')).toBeVisible();
  await app.getButton('Keep mine').click();
  await expect.poll(() => project.readDiskFile('a.ts')).toBe('base1');
});

test.describe('in one layout', {tag: '@tablet'}, () => {
  test('a silent reload keeps the cursor and the scroll position', async ({
    app,
  }) => {
    const lines = Array.from({length: 300}, (_, index) => `line ${index}`);
    const project = await app.launchProject(
      {'a.txt': lines.join('\n')},
      {file: 'a.txt'},
    );
    await app.typeCode('');

    project.writeDiskFile(
      'a.txt',
      lines.with(0, 'first').with(290, 'changed').join('\n'),
    );

    await expect(app.code.getByText('changed')).toBeInViewport();
    await expect(app.getButton('Ln 300, Col 9')).toBeVisible();
  });

  test('a deleted file is marked and not recreated', async ({app}) => {
    const project = await app.launchProject({'a.js': 'a'}, {file: 'a.js'});
    await app.expectCode('a');

    project.removeDiskFile('a.js');

    await expect(app.getText('Deleted on disk')).toBeVisible();
    expect(project.hasDiskFile('a.js')).toBe(false);
  });

  test('a failed save says why, and Retry saves', async ({app}) => {
    const project = await app.launchProject({'a.js': 'a'}, {file: 'a.js'});
    await app.expectCode('a');
    app.hosts.fileSystem.setDiskFull(true);
    await app.typeCode('1');
    await expect(
      app.page.getByText(/^Not saved. This device is out of space/),
    ).toBeVisible();

    app.hosts.fileSystem.setDiskFull(false);
    await app.getButton('Retry').click();

    await expect.poll(() => project.readDiskFile('a.js')).toBe('a1');
  });

  test('a terminated WebView returns with the text and the cursor', async ({
    app,
    page,
  }) => {
    await app.launchProject({'a.js': 'a\nb'}, {file: 'a.js'});
    await turnOffAutosave(app);
    await app.typeCode('1');
    await expect(app.getButton('Ln 2, Col 3')).toBeVisible();

    await page.locator('iframe[title="Editor"]').dispatchEvent('terminate');
    await app.expectCode('a\nb1');
    await app.code.focus();
    await page.keyboard.type('2');

    await app.expectCode('a\nb12');
  });

  test('pasted text takes the line endings of the file', async ({app}) => {
    const project = await app.launchProject(
      {'a.txt': 'a\r\nb\r\n'},
      {file: 'a.txt'},
    );
    await app.typeCode('');

    await pasteIntoEditor(app, 'text/plain', 'x\r\ny\n');

    await expect
      .poll(() => project.readDiskFile('a.txt'))
      .toBe('a\r\nb\r\nx\r\ny\r\n');
  });

  test('a pasted text/uri-list is inserted once', async ({app}) => {
    await app.launchProject({'a.txt': ''}, {file: 'a.txt'});
    await app.typeCode('');

    await pasteIntoEditor(app, 'text/uri-list', 'https://example.com/');

    await app.expectCode('https://example.com/');
  });

  test('an autosave does not disturb a composition', async ({app, page}) => {
    const project = await app.launchProject({'a.txt': ''}, {file: 'a.txt'});
    await app.typeCode('');
    const session = await page.context().newCDPSession(page);
    await session.send('Input.imeSetComposition', {
      text: 'にほ',
      selectionStart: 2,
      selectionEnd: 2,
    });
    await expect.poll(() => project.readDiskFile('a.txt')).toBe('にほ');

    await session.send('Input.insertText', {text: '日本'});

    await app.expectCode('日本');
  });

  test('invalid UTF-8 is read-only until it is reopened with its encoding', async ({
    app,
  }) => {
    const project = await app.launchProject(
      {'a.js': Buffer.from('// café\n', 'latin1')},
      {file: 'a.js'},
    );
    await expect(app.page.getByText(/isn’t valid UTF-8/)).toBeVisible();
    await expect(app.code).toHaveAttribute('contenteditable', 'false');

    await app.getButton('Reopen with encoding').click();
    await app.chooseMenuItem('Windows-1252');
    await app.typeCode('1');

    await expect
      .poll(() => project.readDiskBytes('a.js').toString('latin1'))
      .toBe('// café\n1');
  });

  test('a binary file says so', async ({app}) => {
    await app.launchProject(
      {'a.png': Buffer.from([0x89, 0, 0])},
      {file: 'a.png'},
    );

    await expect(app.getText('Binary file')).toBeVisible();
  });

  test('a file over 2 MB is read-only and not highlighted', async ({app}) => {
    await app.launchProject(
      {'a.js': 'const a = 1;\n'.repeat(200_000)},
      {file: 'a.js'},
    );

    await expect(app.code).toContainText('const a = 1;');
    await expect(app.code).toHaveAttribute('contenteditable', 'false');
    await expect(app.code.locator('.token-keyword')).toHaveCount(0);
  });

  test('the editor keeps its undo history when the layout changes', async ({
    app,
    page,
  }) => {
    await app.launchProject({'a.js': 'a'}, {file: 'a.js'});
    await app.typeCode('!');

    await page.setViewportSize({width: 390, height: 844});
    await chooseEditorAction(app, 'Undo');

    await app.expectCode('a');
  });
});

test(
  'the context bar shows the whole file name at 320 pt',
  {tag: '@phone'},
  async ({app, page}) => {
    await page.setViewportSize({width: 320, height: 568});
    const path = 'a-long-directory-name/another-long-directory/summary.ts';
    await app.launchProject({[path]: ''}, {file: path});

    const fileCrumb = app.getText('summary.ts').first();

    await expect(fileCrumb).toBeInViewport({ratio: 1});
    expect(
      await fileCrumb.evaluate(
        element => element.scrollWidth - element.clientWidth,
      ),
    ).toBe(0);
  },
);

test(
  'the file name fits at 320 pt beside Save, Preview and Ask AI',
  {tag: '@phone'},
  async ({app, page}) => {
    await page.setViewportSize({width: 320, height: 568});
    await app.launchProject({'README.md': '# Title'}, {file: 'README.md'});
    await turnOffAutosave(app);

    await selectFirstLine(app);

    await expect(app.getButton('Ask AI about the selection')).toBeVisible();
    const fileCrumb = app.getButton('Go to file').getByText('README.md');
    expect(
      await fileCrumb.evaluate(
        element => element.scrollWidth - element.clientWidth,
      ),
    ).toBe(0);
  },
);
