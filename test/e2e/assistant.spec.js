import {AI_TEST_KEYS} from '../../dev/aiTestKeys';
import {createOpenAiChunk} from '../ai/answerStreams';
import {API_KEY, startProviderServer} from '../ai/startProviderServer';
import {expect, test} from './fixtures';
import {
  connectAssistant,
  createReply,
  fillKeyForm,
  getAssistant,
  getPromptField,
  OPEN_REPLY,
  sendQuestion,
} from './steps/assistantSteps';
import {chooseEditorAction, selectFirstLine} from './steps/editorSteps';

async function launchAssistant(app, form, contents = 'a();\n') {
  const project = await app.launchProject({'a.js': contents}, {file: 'a.js'});
  await connectAssistant(app, form);
  return project;
}

async function launchWithServer(app, getReply, contents) {
  const {origin, requests} = await startProviderServer(getReply);
  const project = await launchAssistant(
    app,
    {apiKey: API_KEY, address: origin},
    contents,
  );
  return {project, requests};
}

test('without a key, sending is disabled', async ({app}) => {
  await app.launchProject({});

  await app.openMenuItem('AI');
  await getPromptField(app).fill('Hello');

  await expect(app.getText('Add an API key in Settings')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});

test('offline shows "No connection" and keeps the prompt', async ({
  app,
  page,
}) => {
  await launchAssistant(app, {apiKey: AI_TEST_KEYS.echo});

  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await getPromptField(app).fill('Hello');
  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();

  await page.evaluate(() => dispatchEvent(new Event('online')));
  await app.getButton('Send').click();
  await expect(app.getText('Hello')).toHaveCount(2);
});

test('an answer about the selection replaces it, and one undo restores it', async ({
  app,
}) => {
  const reply = createReply('Use this:\n\n```js\nfixed();\nmore();\n```');
  const {project} = await launchWithServer(
    app,
    () => reply,
    'broken();\r\nend();\r\n',
  );
  await selectFirstLine(app);

  await app.getButton('Ask AI about the selection').click();
  await app.chooseMenuItem('Fix');
  await app.getButton('Replace selection').click();
  await expect(app.getText('+2')).toBeVisible();
  await app.getDialogButton('Replace').click();
  await expect
    .poll(() => project.readDiskFile('a.js'))
    .toBe('fixed();\r\nmore();\r\nend();\r\n');

  await chooseEditorAction(app, 'Undo');
  await app.expectCode('broken();\nend();\n');
});

test(
  'each of several code blocks can be inserted or copied alone',
  {tag: '@tablet'},
  async ({app}) => {
    await launchWithServer(app, () =>
      createReply('```js\none();\n```\nor\n```js\ntwo();\n```'),
    );
    await sendQuestion(app, 'Hi');

    await app.getButton('Copy').first().click();
    await app.getButton('Insert at cursor').nth(1).click();

    await app.expectCode('two();a();\n');
    expect(await app.readClipboard()).toBe('one();');
  },
);

test(
  'a stopped answer is kept and cannot replace a selection',
  {tag: '@phone'},
  async ({app}) => {
    await launchWithServer(app, () => OPEN_REPLY);
    await sendQuestion(app, 'Hi');
    await expect(app.getText('Part')).toBeVisible();

    await app.getButton('Stop').click();

    await expect(app.getText('Stopped')).toBeVisible();
    await expect(app.getText('Part')).toBeVisible();
    await expect(app.getButton('Replace selection')).toBeDisabled();
  },
);

test(
  'the view follows a growing answer until the user scrolls up',
  {tag: '@tablet'},
  async ({app, page}) => {
    const {requests} = await launchWithServer(app, () => OPEN_REPLY);
    const appendText = text =>
      requests[0].response.write(
        createOpenAiChunk({content: `${'\n\nFiller'.repeat(40)}\n\n${text}`}),
      );
    await sendQuestion(app, 'Hi');
    await app.getText('Part').hover();

    appendText('First end');
    await expect(app.getText('First end')).toBeInViewport();
    await page.mouse.wheel(0, -300);
    await expect(app.getButton('Jump to the end')).toBeVisible();
    appendText('Second end');
    await expect(app.getText('Second end')).toBeAttached();
    await expect(app.getText('Second end')).not.toBeInViewport();

    await app.getButton('Jump to the end').click();
    await expect(app.getText('Second end')).toBeInViewport();
  },
);

test(
  'HTML stays text and a remote image is not loaded',
  {tag: '@phone'},
  async ({app}) => {
    const {origin, requests} = await startProviderServer(() => ({body: ''}));
    await launchWithServer(app, () =>
      createReply(`<b>Bold</b>\n\n![Chart](${origin}/a.png)`),
    );

    await sendQuestion(app, 'Hi');

    await expect(app.getText('<b>Bold</b>')).toBeVisible();
    await expect(app.getText('[Chart]')).toBeVisible();
    expect(requests).toEqual([]);
  },
);

test(
  'a failed question shows the reason and can be retried',
  {tag: '@phone'},
  async ({app}) => {
    const replies = [
      {status: 429, body: {error: {message: 'Slow down'}}},
      createReply('Done'),
    ];
    await launchWithServer(app, () => replies.shift());
    await sendQuestion(app, 'Hi');

    await expect(app.getText('Rate limited, try later')).toBeVisible();
    await app.getButton('Show details').click();
    await expect(app.getText('HTTP 429: Slow down')).toBeVisible();
    await app.getButton('Retry').click();

    await expect(app.getText('Done')).toBeVisible();
  },
);

test('Test key reports a rejected key', {tag: '@phone'}, async ({app}) => {
  await app.launchProject({});
  await fillKeyForm(app, {apiKey: AI_TEST_KEYS.rejected});

  await app.getButton('Test key').click();

  await expect(app.getText('Key rejected')).toBeVisible();
});

test(
  'a model from the refreshed list is used',
  {tag: '@tablet'},
  async ({app}) => {
    const {requests} = await launchWithServer(app, ({method}) =>
      method === 'GET'
        ? {body: {data: [{id: 'new-model'}]}}
        : createReply('Done'),
    );

    await app.page.getByRole('button', {name: /^OpenAI · /}).click();
    await app.getButton('Refresh list').click();
    await app.getControl('radio', 'new-model').click();
    await sendQuestion(app, 'Hi');

    await expect(app.getText('Done')).toBeVisible();
    expect(requests.at(-1).body.model).toBe('new-model');
  },
);

test(
  'an earlier chat can be reopened and deleted',
  {tag: '@phone'},
  async ({app}) => {
    await launchWithServer(app, () => createReply('Done'));
    await sendQuestion(app, 'First');
    await expect(app.getText('Done')).toBeVisible();
    await app.getButton('New chat').click();
    await expect(app.getText('Done')).toBeHidden();

    await app.getButton('Chats').click();
    await app.getButton('First').click();
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await expect(app.getText('Done')).toBeVisible();
    await app.getButton('Chats').click();
    await app.getButton('Delete “First”').click();
    await app.getDialogButton('Delete').click();

    await expect(app.getText('No chats yet')).toBeVisible();
  },
);

test(
  'Ask AI on a problem sends the problem',
  {tag: '@phone'},
  async ({app}) => {
    await launchAssistant(app, {apiKey: AI_TEST_KEYS.echo}, 'let = ;');
    await selectFirstLine(app);

    await app.getButton('Ask AI').click();

    await expect(getAssistant(app)).toContainText(
      'You said:Explain and fix this problem on line 1',
    );
  },
);
