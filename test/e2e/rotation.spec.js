import {expect, test} from './fixtures';
import {getLineNumber} from './steps/editorSteps';

// A small tablet has the compact layout in portrait, and panes in landscape.
const SMALL_TABLET_PORTRAIT = {width: 600, height: 960};

async function rotateWindow(app) {
  const {width, height} = app.page.viewportSize();
  await app.page.setViewportSize({width: height, height: width});
}

async function pauseProgram(app) {
  await app.launchProject(
    {'a.js': 'console.log("first");\nconsole.log("second");\n'},
    {file: 'a.js'},
  );
  await getLineNumber(app, 2).click();
  await app.getButton('Run').click();
  await expect(app.getText('Paused at line 2')).toBeVisible();
}

/** Rotates, and waits until the Run panel has one column in place of two. */
async function rotateRunPanel(app) {
  await rotateWindow(app);
  await expect(app.getControl('tab', 'Console')).toBeVisible();
}

test('the Run panel keeps its chosen view', {tag: '@tablet'}, async ({app}) => {
  await pauseProgram(app);
  await app.getControl('tab', 'Call stack').click();

  await rotateRunPanel(app);

  await expect(app.getControl('tab', 'Call stack')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test(
  'the Run panel keeps a typed expression',
  {tag: '@tablet'},
  async ({app}) => {
    await pauseProgram(app);
    await app.getField('Evaluate an expression').fill('1 + 2');

    await rotateRunPanel(app);

    await expect(app.getField('Evaluate an expression')).toHaveValue('1 + 2');
  },
);

test('the console keeps its level filter', {tag: '@tablet'}, async ({app}) => {
  await pauseProgram(app);
  await app.getButton('Filter by level').click();
  await app.chooseMenuItem('Errors');

  await rotateRunPanel(app);
  await app.getControl('tab', 'Console').click();

  await expect(app.getText('No output at this level')).toBeVisible();
});

test(
  'the pane used last stays when only one fits',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject({'a.js': ''});
    await app.openMenuItem('AI');
    await app.chooseFileAction('a.js', 'Rename');
    await app.getField('Name').fill('b.js');

    await rotateWindow(app);

    await expect(app.getText('Add an API key in Settings')).toBeHidden();
    await expect(app.getField('Name')).toHaveValue('b.js');
  },
);

test(
  'the snippet form keeps its text when the layout changes',
  {tag: '@phone'},
  async ({app, page}) => {
    await page.setViewportSize(SMALL_TABLET_PORTRAIT);
    await app.launchProject({'a.js': ''});
    await app.openMenuItem('Snippets');
    await app.getButton('New snippet').click();
    await app.getField('Title').fill('Greet');

    await rotateWindow(app);

    await expect(page.getByLabel('Resize pane')).toBeAttached();
    await expect(app.getField('Title')).toHaveValue('Greet');
  },
);

test(
  'a short window has the Run panel beside the code',
  {tag: '@phone'},
  async ({app}) => {
    await pauseProgram(app);

    await rotateWindow(app);

    await expect(app.getControl('tab', 'Variables')).toBeInViewport();
    await expect
      .poll(async () => (await app.getControl('tab', 'Run').boundingBox()).x)
      .toBeGreaterThan(400);
  },
);

test(
  'the focused field of a form stays visible',
  {tag: '@phone'},
  async ({app}) => {
    await app.launch({hasOnScreenKeyboard: true});
    await app.openMenuItem('Snippets');
    await app.getButton('New snippet').click();
    await app.getField('Code').fill('a');

    await rotateWindow(app);

    await expect(app.getField('Title')).not.toBeInViewport();
    await expect(app.getField('Code')).toBeInViewport();
  },
);
