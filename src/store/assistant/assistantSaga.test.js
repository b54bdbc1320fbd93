import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {createAnswerStream} from 'test/ai/answerStreams';
import {launchChat} from 'test/ai/launchChat';
import {API_KEY, startProviderServer} from 'test/ai/startProviderServer';
import {AppError} from 'utils/AppError';
import {AI_TEST_KEYS} from '../../../dev/aiTestKeys';
import * as actions from './assistantSlice';

const getTexts = chat => chat.getState().messages.map(message => message.text);

async function launchWithServer(getReply, options) {
  const {origin, requests} = await startProviderServer(getReply);
  const chat = await launchChat({apiKey: API_KEY, address: origin, ...options});
  return {chat, requests};
}

/** Resolves once "Part" of an answer that never ends is on screen. */
async function launchPartialAnswer() {
  const body = createAnswerStream('openai-compatible', ['Part'], null);
  const {chat} = await launchWithServer(() => ({body, isLeftOpen: true}));
  chat.submitDraft('Hi');
  await chat.waitForState(state => state.stream?.text === 'Part');
  return chat;
}

const getAnswerReply = () => ({
  body: createAnswerStream('openai-compatible', ['Ok']),
});
const getLastPrompt = requests => requests.at(-1).body.messages.at(-1).content;

test('a question is answered and the draft is cleared', async () => {
  const chat = await launchChat();

  await chat.askQuestion('Hi');

  expect([getTexts(chat), chat.getState().draft]).toEqual([
    ['Hi', 'You said:\n\nHi'],
    '',
  ]);
});

test('a second tap on Send asks nothing', async () => {
  const chat = await launchChat();

  chat.submitDraft('Hi');
  chat.dispatch(actions.draftSubmitted());
  await chat.waitForAnswer();

  expect(getTexts(chat)).toHaveLength(2);
});

test('the conversation and the draft survive a restart', async () => {
  const chat = await launchChat();
  await chat.askQuestion('Hi');
  chat.dispatch(actions.draftChanged('Unsent'));

  const restartedChat = await chat.restartApp();

  expect(restartedChat.getState()).toMatchObject({
    draft: 'Unsent',
    messages: [{text: 'Hi'}, {error: null}],
  });
});

test('a kill during an answer keeps its text, marked as interrupted', async () => {
  const chat = await launchPartialAnswer();

  const restartedChat = await chat.restartApp();

  expect(restartedChat.getState().messages[1]).toMatchObject({
    text: 'Part',
    error: {code: 'AI_INTERRUPTED'},
  });
});

test('Stop keeps the partial answer', async () => {
  const chat = await launchPartialAnswer();

  chat.dispatch(actions.stopRequested());
  await chat.waitForAnswer();

  expect(chat.getState().messages[1]).toMatchObject({
    text: 'Part',
    error: {code: 'CANCELLED'},
  });
});

test('a new chat leaves the arriving answer in its own conversation', async () => {
  const chat = await launchPartialAnswer();
  const {conversationId} = chat.getState();

  chat.dispatch(actions.conversationChosen(null));
  await chat.waitForState(state => state.messages.length === 0);
  chat.dispatch(actions.conversationChosen(conversationId));
  await chat.waitForState(state => state.messages.length > 0);

  expect(getTexts(chat)).toEqual(['Hi', 'Part']);
});

test('a draft that cannot be stored as a question is kept', async () => {
  const chat = await launchChat();
  chat.device.onHostCall = ({args}) => {
    if (JSON.stringify(args).includes('INSERT INTO aiMessages')) {
      throw new AppError('DISK_FULL', 'database or disk is full');
    }
  };
  const toast = once(chat.services.prompts, 'toast');

  chat.submitDraft('Hi');
  await toast;

  expect(chat.getState()).toMatchObject({draft: 'Hi', messages: []});
});

test('Retry sends the failed question with its original code, once', async () => {
  const replies = [{status: 429, body: ''}, getAnswerReply()];
  const {chat, requests} = await launchWithServer(() => replies.shift(), {
    file: ['a.js', 'old'],
  });
  await chat.askQuestion('Hi');
  await chat.typeText('new ');

  chat.dispatch(actions.retryRequested());
  await chat.waitForState(state => state.messages[1].error === null);

  expect(requests[1].body).toEqual(requests[0].body);
  expect(getTexts(chat)).toEqual(['Hi', 'Ok']);
});

test('the included file has its unsaved text', async () => {
  const {chat, requests} = await launchWithServer(getAnswerReply, {
    file: ['a.js', 'saved'],
  });
  await chat.typeText('un');

  await chat.askQuestion('Hi');

  expect(getLastPrompt(requests)).toBe(
    'File a.js, lines 1-1:\n```\nunsaved\n```\n\nHi',
  );
});

test('with the toggle off, no code is sent, not even earlier code', async () => {
  const {chat, requests} = await launchWithServer(getAnswerReply, {
    file: ['a.js', 'PRIVATE'],
  });
  await chat.askQuestion('One');

  chat.dispatch(actions.contextToggled({isIncluded: false}));
  await chat.askQuestion('Two');

  expect(JSON.stringify(requests[1].body)).not.toContain('PRIVATE');
});

test('.env is left out by default', async () => {
  const {chat, requests} = await launchWithServer(getAnswerReply, {
    file: ['.env', 'A=1'],
  });

  await chat.askQuestion('Hi');

  expect(getLastPrompt(requests)).toBe('Hi');
});

test('.env is sent once the user includes it', async () => {
  const {chat, requests} = await launchWithServer(getAnswerReply, {
    file: ['.env', 'A=1'],
  });

  chat.dispatch(
    actions.contextToggled({isIncluded: true, sensitivePath: '.env'}),
  );
  await chat.askQuestion('Hi');

  expect(getLastPrompt(requests)).toContain('A=1');
});

test('Explain on .env only fills in the draft', async () => {
  const chat = await launchChat({file: ['.env', 'A=1']});

  chat.dispatch(actions.assistantActionRequested({action: 'explain'}));
  await chat.waitForState(state => state.draft !== '');

  expect(chat.getState()).toMatchObject({
    draft: 'Explain this code.',
    messages: [],
  });
});

test('Ask AI sends the problem with its file', async () => {
  const {chat, requests} = await launchWithServer(getAnswerReply, {
    file: ['a.js', 'let'],
  });
  const problem = {path: 'a.js', line: 1, message: 'Unexpected <eof>'};

  chat.dispatch(actions.assistantActionRequested({action: 'problem', problem}));
  await chat.waitForAnswer();

  expect(getLastPrompt(requests)).toBe(
    'File a.js, lines 1-1:\n```\nlet\n```\n\nExplain and fix this problem on line 1: Unexpected <eof>',
  );
});

test('a server on the device works offline', async () => {
  const {chat} = await launchWithServer(getAnswerReply);

  chat.services.nativeModules.netInfo.setConnected(false);
  await chat.askQuestion('Hi');

  expect(getTexts(chat)).toEqual(['Hi', 'Ok']);
});

test('a rate limit is stored as an error message', async () => {
  const chat = await launchChat({apiKey: AI_TEST_KEYS.rateLimited});

  await chat.askQuestion('Hi');

  expect((await chat.restartApp()).getState().messages[1]).toMatchObject({
    role: 'error',
    error: {code: 'AI_RATE_LIMITED'},
  });
});

test('after a chat and a failure, the key is in neither the data directory nor the store', async () => {
  const replies = [
    getAnswerReply(),
    {status: 401, body: {error: {message: `Bad key ${API_KEY}`}}},
  ];
  const {chat} = await launchWithServer(() => replies.shift());

  await chat.askQuestion('One');
  await chat.askQuestion('Two');

  const {dataDirectory} = chat.device;
  const diskText = fs
    .readdirSync(dataDirectory, {recursive: true})
    .map(relativePath => path.join(dataDirectory, relativePath))
    .filter(filePath => fs.statSync(filePath).isFile())
    .map(filePath => fs.readFileSync(filePath, 'latin1'))
    .join('');
  const storeText = JSON.stringify(chat.store.getState());
  for (const text of [diskText, storeText]) {
    expect(text).toContain('Bad key');
    expect(text).not.toContain(API_KEY);
  }
});
