import {createAnswerStream} from 'test/ai/answerStreams';
import {API_KEY, connectProvider} from 'test/ai/startProviderServer';
import {getProvider, PROVIDERS} from './providers';

const HISTORY = [
  {role: 'user', text: 'One'},
  {role: 'assistant', text: 'Two'},
  {role: 'user', text: 'Three'},
];
const CHAT_MESSAGES = [
  {role: 'user', content: 'One'},
  {role: 'assistant', content: 'Two'},
  {role: 'user', content: 'Three'},
];
const SYSTEM_TEXT = expect.stringContaining('programming assistant');
const OUTPUT_LIMIT = {max_tokens: 32000};

async function sendHistory(providerId) {
  const body = createAnswerStream(getProvider(providerId).apiStyle, ['Ok']);
  const {client, provider, requests, urls} = await connectProvider(
    providerId,
    () => ({body}),
  );
  await client.send(provider, 'model-1', HISTORY, null);
  return {...requests[0], url: urls[0]};
}

test('fifteen providers are bundled', () => {
  expect(new Set(PROVIDERS.map(provider => provider.id)).size).toBe(15);
});

test.each([
  ['openai', 'api.openai.com/v1', {store: false}],
  ['mistral', 'api.mistral.ai/v1', {}],
  ['deepseek', 'api.deepseek.com', {}],
  ['xai', 'api.x.ai/v1', {}],
  ['groq', 'api.groq.com/openai/v1', {}],
  ['openrouter', 'openrouter.ai/api/v1', {}],
  ['together', 'api.together.ai/v1', OUTPUT_LIMIT],
  ['fireworks', 'api.fireworks.ai/inference/v1', OUTPUT_LIMIT],
  ['cerebras', 'api.cerebras.ai/v1', {}],
  ['cohere', 'api.cohere.ai/compatibility/v1', {}],
  ['moonshot', 'api.moonshot.ai/v1', {}],
  ['alibaba', 'dashscope-intl.aliyuncs.com/compatible-mode/v1', {}],
  ['zai', 'api.z.ai/api/paas/v4', {}],
])('%s gets a chat completion request', async (id, address, extraFields) => {
  const request = await sendHistory(id);

  expect(request.url).toBe(`https://${address}/chat/completions`);
  expect(request.headers.authorization).toBe(`Bearer ${API_KEY}`);
  expect(request.body).toEqual({
    model: 'model-1',
    messages: [{role: 'system', content: SYSTEM_TEXT}, ...CHAT_MESSAGES],
    stream: true,
    ...extraFields,
  });
});

test('anthropic gets a messages request', async () => {
  const request = await sendHistory('anthropic');

  expect(request.url).toBe('https://api.anthropic.com/v1/messages');
  expect(request.headers).toMatchObject({
    'x-api-key': API_KEY,
    'anthropic-version': '2026-10-21',
    'content-type': 'application/json',
  });
  expect(request.body).toEqual({
    model: 'model-1',
    system: SYSTEM_TEXT,
    messages: CHAT_MESSAGES,
    stream: true,
    ...OUTPUT_LIMIT,
  });
});

test('google gets a streamGenerateContent request', async () => {
  const request = await sendHistory('google');

  expect(request.url).toBe(
    'https://generativelanguage.googleapis.com/v1beta/models/model-1:streamGenerateContent?alt=sse',
  );
  expect(request.headers['x-goog-api-key']).toBe(API_KEY);
  expect(request.body).toEqual({
    systemInstruction: {parts: [{text: SYSTEM_TEXT}]},
    contents: [
      {role: 'user', parts: [{text: 'One'}]},
      {role: 'model', parts: [{text: 'Two'}]},
      {role: 'user', parts: [{text: 'Three'}]},
    ],
  });
});

describe.each(PROVIDERS)('$id', ({id, apiStyle}) => {
  test('streams the text without the reasoning', async () => {
    const body = createAnswerStream(apiStyle, ['Grüß ', 'dich 👋']);
    const {sendQuestion} = await connectProvider(id, () => ({body}));
    const texts = [];

    const answer = await sendQuestion({onText: text => texts.push(text)});

    expect([answer, texts]).toEqual(['Grüß dich 👋', ['Grüß ', 'dich 👋']]);
  });

  test.each([
    [401, 'AI_KEY_REJECTED'],
    [402, 'AI_NO_CREDIT'],
    [429, 'AI_RATE_LIMITED'],
  ])('reports a plain %d as %s', async (status, code) => {
    const {sendQuestion} = await connectProvider(id, () => ({
      status,
      body: '',
    }));

    await expect(sendQuestion()).rejects.toMatchObject({code});
  });
});
