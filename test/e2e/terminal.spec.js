import {expect, test} from './fixtures';
import {submitAuthor} from './steps/gitSteps';
import {runCommand, showTerminal} from './steps/terminalSteps';

const FILES = {
  'b.txt': 'foo two\n',
  'a.txt': 'bar\nfoo one\n',
  'src/main.js': 'console.log(6 * 7);\n',
};

async function launchTerminal(app, contentsByPath = FILES, options = {}) {
  const project = await app.launchProject(contentsByPath, options);
  await showTerminal(app);
  await expect(app.getField('Command')).toBeFocused();
  return project;
}

// The list recycles its rows, so their order in the page is not their order on screen.
function readLines(app) {
  return app.page
    .getByRole('log')
    .getByRole('listitem')
    .evaluateAll(rows =>
      rows
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(row => row.textContent),
    );
}

const expectLines = (app, lines) =>
  expect.poll(() => readLines(app)).toEqual(lines);

test('grep piped into sort prints the matching lines in order', async ({
  app,
}) => {
  await launchTerminal(app);

  await runCommand(app, 'grep -r foo . | sort');

  await expectLines(app, [
    'demo ❯ grep -r foo . | sort',
    './a.txt:foo one',
    './b.txt:foo two',
  ]);
});

test('path:line opens the file at that line, and the terminal keeps its state', async ({
  app,
}) => {
  await launchTerminal(app);
  await runCommand(app, 'cd src; grep -n one ../*.txt');
  await app.getField('Command').fill('draft');

  await app.getControl('link', '../a.txt:2:foo one').click();
  await expect(app.editorFrame.locator('.cm-activeLine')).toHaveText('foo one');
  if (!app.isPhone) {
    await app.getButton('Terminal').click();
    await expect(app.getField('Command')).toBeHidden();
  }
  await showTerminal(app);

  await expect(app.getField('Command')).toHaveValue('draft');
  await expectLines(app, [
    'demo ❯ cd src; grep -n one ../*.txt',
    '../a.txt:2:foo one',
  ]);
});

test(
  'a command sees unsaved text, and its changes show in the tab and the tree',
  {tag: '@tablet'},
  async ({app}) => {
    await launchTerminal(app, FILES, {file: 'b.txt'});
    await app.typeCode('abc');

    await runCommand(app, 'sort b.txt > b.txt; touch new.txt');

    await app.expectCode('abc\nfoo two\n');
    await expect(app.getButton('new.txt')).toBeVisible();
  },
);

test('the key row completes and edits the line', async ({app}) => {
  await launchTerminal(app, FILES, {hasOnScreenKeyboard: true});
  const input = app.getField('Command');

  await input.pressSequentially('cat sr');
  await app.getButton('Tab').click();
  await expect(input).toHaveValue('cat src/');
  await app.getButton('Left').click();
  await app.getButton('|').click();
  await expect(input).toHaveValue('cat src|/');
  await app.getButton('Ctrl').click();
  await app.page.keyboard.type('w');

  await expect(input).toHaveValue('cat /');
});

test('the key row recalls a command', async ({app}) => {
  await launchTerminal(app, FILES, {hasOnScreenKeyboard: true});
  await runCommand(app, 'pwd');
  await expectLines(app, ['demo ❯ pwd', '/']);

  await app.getButton('Up').click();

  await expect(app.getField('Command')).toHaveValue('pwd');
});

test('the key row is above the keyboard', async ({app}) => {
  await launchTerminal(app, FILES, {hasOnScreenKeyboard: true});

  await expect(async () => {
    const keyBox = await app.getButton('Tab').boundingBox();
    const keyboardBox = await app.getText('system keyboard').boundingBox();
    expect(keyBox.y + keyBox.height).toBeLessThanOrEqual(keyboardBox.y);
  }).toPass();
});

test(
  'after a restart, Up recalls a command without its credentials',
  {tag: '@tablet'},
  async ({app}) => {
    await launchTerminal(app);
    await runCommand(
      app,
      'echo https://me:secret@host.test/a > /dev/null; history',
    );
    await expect(app.page.getByRole('listitem')).toHaveCount(2);
    await launchTerminal(app);
    const input = app.getField('Command');

    await expect(async () => {
      await input.press('ArrowUp');
      await expect(input).toHaveValue(
        'echo https://host.test/a > /dev/null; history',
        {timeout: 500},
      );
    }).toPass();
  },
);

test('hardware keys edit the line', {tag: '@tablet'}, async ({app}) => {
  await launchTerminal(app);
  const input = app.getField('Command');
  await input.pressSequentially('draft');

  await input.press('Control+u');
  await app.page.keyboard.type('sr');
  await input.press('Control+a');
  await app.page.keyboard.type('ls ');
  await input.press('Control+e');
  await input.press('Tab');

  await expect(input).toHaveValue('ls src/');
});

test('long output follows its end and keeps the latest 5,000 lines', async ({
  app,
}) => {
  const lines = Array.from({length: 20_000}, (_, index) => `line ${index}\n`);
  await launchTerminal(app, {'large.txt': lines.join('')});

  await runCommand(app, 'cat large.txt');
  await expect(app.getText('line 19999')).toBeInViewport();
  await app.page.getByRole('log').hover();
  await app.page.mouse.wheel(0, -1_000_000);

  await expect(
    app.getText('Only the latest 5,000 lines are kept.'),
  ).toBeInViewport();
  await expect(app.getText('line 15000')).toBeInViewport();
});

test('Ctrl-C stops a running script', {tag: '@phone'}, async ({app}) => {
  await launchTerminal(app, {
    'loop.js': 'console.log("started");\nsetInterval(() => {}, 100);\n',
  });
  await runCommand(app, 'run loop.js; echo skipped');
  await expect(
    app.page.getByRole('log').getByText('started', {exact: true}),
  ).toBeVisible();

  await app.getButton('Ctrl').click();
  await app.getButton('^C').click();

  await expect(app.getButton('Stop')).toBeHidden();
  await expectLines(app, ['demo ❯ run loop.js; echo skipped', 'started', '^C']);
});

test.describe('the row menu', {tag: '@phone'}, () => {
  async function chooseRowAction(app, action) {
    await launchTerminal(app);
    await runCommand(app, 'cat a.txt');
    await app.getControl('listitem', 'bar').click({button: 'right'});
    await app.chooseMenuItem(action);
  }

  test('copies a line', async ({app}) => {
    await chooseRowAction(app, 'Copy line');

    await expect.poll(() => app.readClipboard()).toBe('bar');
  });

  test('copies the output', async ({app}) => {
    await chooseRowAction(app, 'Copy output');

    await expect.poll(() => app.readClipboard()).toBe('bar\nfoo one');
  });

  test('shows the output as selectable text', async ({app}) => {
    await chooseRowAction(app, 'Select text');

    await expect(app.page.getByRole('dialog')).toContainText('bar\nfoo one');
  });
});

test('git commit asks for a missing author, and then commits', async ({
  app,
}) => {
  await launchTerminal(app);

  await runCommand(app, 'git init; git add .; git commit -m First');
  await submitAuthor(app);

  await expect(app.page.getByRole('log')).toContainText(/\[main \w{7}\] First/);
});
