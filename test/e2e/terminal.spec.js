import {expect, test} from './fixtures';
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

test('acceptance check 7: grep piped into sort prints the matching lines in order', async ({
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

test('a command sees unsaved text, and its changes show in the tab and the tree @tablet', async ({
  app,
}) => {
  await launchTerminal(app, FILES, {file: 'b.txt'});
  await app.typeCode('abc');

  await runCommand(app, 'sort b.txt > b.txt; touch new.txt');

  await app.expectCode('abc\nfoo two\n');
  await expect(app.getButton('new.txt')).toBeVisible();
});

test('the key row completes, edits and recalls above the keyboard', async ({
  app,
}) => {
  await launchTerminal(app, FILES, {hasOnScreenKeyboard: true});
  const input = app.getField('Command');
  await runCommand(app, 'pwd');

  await input.pressSequentially('cat sr');
  await app.getButton('Tab').click();
  await expect(input).toHaveValue('cat src/');
  await app.getButton('Left').click();
  await app.getButton('|').click();
  await expect(input).toHaveValue('cat src|/');
  await app.getButton('Ctrl').click();
  await app.page.keyboard.type('w');
  await expect(input).toHaveValue('cat /');
  await app.getButton('Up').click();
  await expect(input).toHaveValue('pwd');

  const keyBox = await app.getButton('Tab').boundingBox();
  const keyboardBox = await app.getText('system keyboard').boundingBox();
  expect(keyBox.y + keyBox.height).toBeLessThanOrEqual(keyboardBox.y);
});

test('hardware keys edit the line and walk the history after a restart @tablet', async ({
  app,
}) => {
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

test('Ctrl-C stops a running script @phone', async ({app}) => {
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

test('the row menu copies a line or the output, and selects text @phone', async ({
  app,
}) => {
  await launchTerminal(app);
  await runCommand(app, 'cat a.txt');
  const chooseRowAction = async action => {
    await app.getControl('listitem', 'bar').click({button: 'right'});
    await app.chooseMenuItem(action);
  };
  const readClipboard = () =>
    app.page.evaluate(() => navigator.clipboard.readText());

  await chooseRowAction('Copy line');
  await expect.poll(readClipboard).toBe('bar');
  await chooseRowAction('Copy output');
  await expect.poll(readClipboard).toBe('bar\nfoo one');
  await chooseRowAction('Select text');
  await expect(app.page.getByRole('dialog')).toContainText('bar\nfoo one');
});

test('git commit asks for a missing author, and then commits', async ({
  app,
}) => {
  await launchTerminal(app);

  await runCommand(app, 'git init; git add .; git commit -m First');
  await app.getField('Name').fill('Test Author');
  await app.getField('E-mail').fill('author@example.com');
  await app.getButton('Save').click();

  await expect(app.page.getByRole('log')).toContainText(/\[main \w{7}\] First/);
});
