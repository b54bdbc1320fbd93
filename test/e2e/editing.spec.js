import {expect, test} from './fixtures';
import {chooseEditorAction} from './steps/editorSteps';

async function openCode(app, text, options) {
  await app.launchProject({'a.js': text}, {file: 'a.js', ...options});
  await app.typeCode('');
  // The grammar, which decides indentation and comments, loads after the text.
  await expect(app.code).toHaveAttribute('data-language', 'javascript');
}

async function findText(app, pattern) {
  await chooseEditorAction(app, 'Find and replace');
  await app.getField('Find').fill(pattern);
}

test.describe('the key row', {tag: '@phone'}, () => {
  test('types a symbol with its closing bracket, and keeps the focus', async ({
    app,
    page,
  }) => {
    await openCode(app, 'f', {hasOnScreenKeyboard: true});

    await app.getButton('(').click();
    await page.keyboard.type('1');

    await app.expectCode('f(1)');
  });

  test('repeats a held arrow', async ({app, page}) => {
    await openCode(app, '123456', {hasOnScreenKeyboard: true});

    await app.getButton('Left').hover();
    await page.mouse.down();
    await expect
      .poll(() => app.code.evaluate(() => getSelection().focusOffset))
      .toBe(0);
    await page.mouse.up();
    await page.keyboard.type('0');

    await app.expectCode('0123456');
  });

  test('is hidden with a hardware keyboard', async ({app}) => {
    await openCode(app, 'a');

    await expect(app.getControl('toolbar', 'Extra keys')).toBeHidden();
  });

  test('leaves the cursor visible', async ({app}) => {
    await openCode(app, `${'\n'.repeat(100)}last`, {hasOnScreenKeyboard: true});
    await expect(app.getControl('toolbar', 'Extra keys')).toBeVisible();

    await expect(app.code.getByText('last')).toBeInViewport({ratio: 1});
  });
});

test('a pinch changes the font size', {tag: '@phone'}, async ({app}) => {
  await openCode(app, 'a');

  await app.code.evaluate(target => {
    const createTouches = distance =>
      [0, distance].map(
        clientX => new Touch({identifier: clientX, target, clientX}),
      );
    target.dispatchEvent(
      new TouchEvent('touchstart', {
        touches: createTouches(100),
        bubbles: true,
      }),
    );
    target.dispatchEvent(
      new TouchEvent('touchmove', {touches: createTouches(150), bubbles: true}),
    );
  });

  await expect(app.code).toHaveCSS('font-size', '21px');
});

test('find counts matches, and Replace all expands groups', async ({app}) => {
  await openCode(app, 'a1 a2 b3');
  await findText(app, 'a(\\d)');
  await app.getControl('checkbox', 'Regular expression').click();
  await expect(app.getText('1 of 2')).toBeVisible();

  await app.getField('Replace with').fill('x$1');
  await app.getButton('Replace all').click();

  await app.expectCode('x1 x2 b3');
});

test.describe('with a hardware keyboard', {tag: '@tablet'}, () => {
  test('an invalid pattern says so', async ({app, page}) => {
    await openCode(app, 'a');

    await findText(app, '(');
    await app.getControl('checkbox', 'Regular expression').click();

    await expect(page.getByRole('search').getByRole('alert')).toContainText(
      /regular expression|pattern/i,
    );
  });

  test('a pathological pattern finishes', async ({app}) => {
    await openCode(app, `// ${'a'.repeat(5000)}!`);
    await findText(app, 'a');
    await app.getControl('checkbox', 'Regular expression').click();

    await app.getField('Find').fill('(a+)+$');

    await expect(app.getText('No matches')).toBeVisible();
  });

  test('a new line follows the tabs of the file', async ({app, page}) => {
    await openCode(app, 'if (a) {\n\tb();\n}\nif (c) ');

    await page.keyboard.type('{\n1');

    await app.expectCode('if (a) {\n\tb();\n}\nif (c) {\n\t1\n}');
  });

  test('Tab completes a word of the file', async ({app, page}) => {
    await openCode(app, '// temperature\n');

    await page.keyboard.type('temp');
    await expect(
      app.editorFrame.getByRole('option', {name: 'temperature'}),
    ).toBeVisible();
    await page.keyboard.press('Tab');

    await app.expectCode('// temperature\ntemperature');
  });

  test('Tab completes straight after a keystroke', async ({app, page}) => {
    await openCode(app, '// temperature\n');
    await page.keyboard.type('te');
    await expect(
      app.editorFrame.getByRole('option', {name: 'temperature'}),
    ).toBeVisible();

    await page.keyboard.type('mp');
    await page.keyboard.press('Tab');

    await app.expectCode('// temperature\ntemperature');
  });

  test('shortcuts move, comment and duplicate a line', async ({app, page}) => {
    await openCode(app, 'a\nb');

    for (const key of [
      'Alt+ArrowUp',
      'ControlOrMeta+/',
      'Alt+Shift+ArrowDown',
    ]) {
      await page.keyboard.press(key);
    }

    await app.expectCode('// b\n// b\na');
  });

  test('two cursors type together', async ({app, page}) => {
    await openCode(app, 'a\nb');

    await page.keyboard.press('ControlOrMeta+Alt+ArrowUp');
    await page.keyboard.type(';');

    await app.expectCode('a;\nb;');
  });

  test('a block folds from the gutter', async ({app}) => {
    await openCode(app, 'if (a) {\n  b();\n}');

    await app.editorFrame
      .locator('.fold-marker-open')
      .filter({visible: true})
      .click();

    await app.expectCode('if (a) {…}');
  });

  test('Go to line moves the cursor', async ({app, page}) => {
    await openCode(app, 'a\nb\nc');

    await page.keyboard.press('ControlOrMeta+l');
    await app.getField('Line number').fill('2');
    await app.getDialogButton('Go').click();

    await expect(app.getButton('Ln 2, Col 1')).toBeVisible();
  });

  test('a changed setting applies at once and after a restart', async ({
    app,
    page,
  }) => {
    await openCode(app, 'a');

    await page.keyboard.press('ControlOrMeta+=');
    await expect(app.code).toHaveCSS('font-size', '15px');
    await app.launch();
    await app.openProject('demo');

    await expect(app.code).toHaveCSS('font-size', '15px');
  });
});

test(
  'a wrapped line continues at its indentation',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject(
      {'a.txt': `    ${'word '.repeat(12)}`},
      {file: 'a.txt'},
    );

    await chooseEditorAction(app, 'Word wrap');

    const getRowStarts = () =>
      app.code.locator('.cm-line').evaluate(line => {
        const range = document.createRange();
        range.selectNodeContents(line);
        range.setStart(line.firstChild, '    '.length);
        return [...range.getClientRects()].map(({left}) => Math.round(left));
      });
    await expect
      .poll(async () => (await getRowStarts()).length)
      .toBeGreaterThan(1);
    const rowStarts = await getRowStarts();
    expect(Math.min(...rowStarts)).toBe(rowStarts[0]);
  },
);

test.describe('near a very long line', {tag: '@tablet'}, () => {
  const LONG_LINE = `// ${'x'.repeat(5000)}`;

  test('deleting scrolls a hidden cursor into view', async ({app, page}) => {
    await openCode(app, `${LONG_LINE}\n${'a'.repeat(300)} = 7777`);
    await expect(app.code.getByText('7777', {exact: true})).toBeInViewport();
    await app.code.evaluate(content => content.parentElement.scrollTo(0, 0));

    await page.keyboard.press('Backspace');

    await expect(app.code.getByText('777', {exact: true})).toBeInViewport();
  });

  test('a closing brace is still outdented', async ({app, page}) => {
    await openCode(app, `${LONG_LINE}\nif (a) {\n  b();\n  `);

    await page.keyboard.type('}');

    await expect
      .poll(() => app.code.locator('.cm-line').last().textContent())
      .toBe('}');
  });
});
