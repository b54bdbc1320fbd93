import {expect, test} from './fixtures';
import {getLineNumber} from './steps/editorSteps';

const getConsole = app => app.getControl('log', 'Console');

async function pauseAtLine(app, source, line) {
  await app.launchProject({'a.js': source}, {file: 'a.js'});
  await getLineNumber(app, line).click();
  await expect(getLineNumber(app, line)).toHaveClass(/breakpoint/);
  await app.getButton('Run').click();
  await expect(app.getText(`Paused at line ${line}`)).toBeVisible();
}

test('a run pauses at a breakpoint, and Continue prints and finishes', async ({
  app,
}) => {
  await pauseAtLine(app, 'const a = 1;\nconsole.log(2);\n', 2);
  await expect(app.code.locator('.run-paused')).toHaveText('console.log(2);');

  await app.getButton('Continue').click();

  await expect(app.getText('Finished')).toBeVisible();
  await expect(getConsole(app).getByText('2', {exact: true})).toBeVisible();
});

test(
  'the paused line of a long file stays visible, with its values',
  {tag: '@phone'},
  async ({app}) => {
    const source = `const n = 7;${'\n'.repeat(20)}n;${'\n'.repeat(60)}`;
    await pauseAtLine(app, source, 21);

    await expect(app.code.locator('.run-paused')).toBeInViewport();
    await expect(app.code.locator('.run-note')).toHaveText('n = 7');
  },
);

test(
  'an expanded variable follows an evaluation and a step',
  {tag: '@tablet'},
  async ({app}) => {
    await pauseAtLine(app, 'const user = {age: 1};\nuser.age++;\nuser;', 2);
    await app.getButton('user = {age: 1}').click();

    await app.getField('Evaluate an expression').fill('user.age = 40');
    await app.getButton('Evaluate').click();
    await expect(app.getText('age = 40')).toBeVisible();
    await app.getButton('Step over').click();

    await expect(app.getText('age = 41')).toBeVisible();
  },
);

test(
  'an error opens its file and line, and Run again runs the entry file',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject(
      {
        'a.js': "console.log('start');\nrequire('./b');",
        'b.js': '\nthrow new Error("no");',
      },
      {file: 'a.js'},
    );

    await app.getButton('Run').click();
    await expect(app.code.locator('.run-error')).toContainText('Error: no');
    await app.typeCode(' //');
    await app.getButton('Clear output').click();
    await app.getButton('Run again').click();

    await expect(getConsole(app).getByText('start')).toBeVisible();
  },
);

test('Run uses text typed just before it', {tag: '@tablet'}, async ({app}) => {
  await app.launchProject({'a.js': 'console.log(1);'}, {file: 'a.js'});

  await app.typeCode('console.log(6 * 7)');
  await app.getButton('Run').click();

  await expect(getConsole(app).getByText('42', {exact: true})).toBeVisible();
});

test(
  'the editor takes typing during an infinite loop, which Stop ends',
  {tag: '@tablet'},
  async ({app}) => {
    const source = "console.log('looping'); for (;;);";
    await app.launchProject({'a.js': source}, {file: 'a.js'});
    await app.getButton('Run').click();
    await expect(getConsole(app).getByText('looping')).toBeVisible();

    await app.typeCode(' 12');
    await app.expectCode(`${source} 12`);
    await app.getButton('Stop').click();

    await expect(app.getText('Stopped')).toBeVisible();
  },
);

test(
  'the console shows the end of a million lines',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject(
      {'a.js': 'for (let i = 0; i < 1e6; i++) console.log(i);'},
      {file: 'a.js'},
    );

    await app.getButton('Run').click();

    await expect(
      getConsole(app).getByText('Output limit reached'),
    ).toBeInViewport({timeout: 30_000});
  },
);

test(
  'the level filter hides other lines, and a location opens its line',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject(
      {'a.js': "console.log('plain');\n\nconsole.warn('careful');"},
      {file: 'a.js'},
    );
    await app.getButton('Run').click();

    await app.getButton('Filter by level').click();
    await app.chooseMenuItem('Warnings');
    await expect(getConsole(app).getByText('plain')).toBeHidden();
    await app.getControl('link', 'a.js:3').click();

    await expect(app.getText('Ln 3, Col 1')).toBeVisible();
  },
);

test(
  'a breakpoint added to a run without the debugger offers a restart that pauses',
  {tag: '@tablet'},
  async ({app}) => {
    await app.launchProject(
      {'a.js': "console.log('started');\nfor (;;) {\n  Math.random();\n}"},
      {file: 'a.js'},
    );
    await app.getButton('Run').click();
    await expect(getConsole(app).getByText('started')).toBeVisible();

    await getLineNumber(app, 3).click();
    await app.getDialogButton('Restart and debug').click();

    await expect(app.getText('Paused at line 3')).toBeVisible();
  },
);
