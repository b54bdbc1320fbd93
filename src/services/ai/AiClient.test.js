import {once} from 'node:events';
import {createAnswerStream} from 'test/ai/answerStreams';
import {
  connectProvider,
  startProviderServer,
} from 'test/ai/startProviderServer';

const OPEN_STREAM_REPLY = {
  body: createAnswerStream('openai-compatible', ['Part'], null),
  isLeftOpen: true,
};

async function listModels(providerId, getBody) {
  const {client, provider} = await connectProvider(providerId, request => ({
    body: getBody(request.url),
  }));
  return client.listModels(provider);
}

afterEach(() => jest.useRealTimers());

test('aborting the signal closes the connection', async () => {
  const {sendQuestion, requests} = await connectProvider(
    'openai',
    () => OPEN_STREAM_REPLY,
  );
  const controller = new AbortController();
  let closing;

  const sending = sendQuestion({
    signal: controller.signal,
    onText: () => {
      closing = once(requests[0].response, 'close');
      controller.abort();
    },
  });

  await expect(sending).rejects.toMatchObject({code: 'CANCELLED'});
  await closing;
});

test('a dropped connection is NO_CONNECTION', async () => {
  const {sendQuestion, requests} = await connectProvider(
    'openai',
    () => OPEN_STREAM_REPLY,
  );

  const sending = sendQuestion({onText: () => requests[0].response.destroy()});

  await expect(sending).rejects.toMatchObject({code: 'NO_CONNECTION'});
});

test('a request times out after 60 s without data', async () => {
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'Date']});
  const {sendQuestion} = await connectProvider(
    'openai',
    () => OPEN_STREAM_REPLY,
  );

  const sending = sendQuestion({
    onText: () => setImmediate(() => jest.advanceTimersByTime(60_000)),
  });

  await expect(sending).rejects.toMatchObject({
    code: 'NO_CONNECTION',
    details: {isTimeout: true},
  });
});

test('a redirect does not carry the key to another host', async () => {
  const otherServer = await startProviderServer(() => ({body: ''}));
  const {sendQuestion} = await connectProvider('anthropic', () => ({
    status: 307,
    headers: {location: otherServer.origin},
    body: '',
  }));

  await expect(sendQuestion()).rejects.toMatchObject({
    code: 'AI_UNEXPECTED_RESPONSE',
  });
  expect(otherServer.requests).toEqual([]);
});

test('listModels follows the pages of anthropic', async () => {
  const models = await listModels('anthropic', url =>
    url.endsWith('?after_id=b')
      ? {data: [{id: 'a'}], has_more: false}
      : {data: [{id: 'b'}], has_more: true, last_id: 'b'},
  );

  expect(models).toEqual(['a', 'b']);
});

test('listModels follows the pages of google', async () => {
  const createModel = (id, method) => ({
    name: `models/${id}`,
    supportedGenerationMethods: [method],
  });

  const models = await listModels('google', url =>
    url.endsWith('?pageToken=next')
      ? {
          models: [
            createModel('b', 'generateContent'),
            createModel('c', 'predict'),
          ],
        }
      : {models: [createModel('a', 'generateContent')], nextPageToken: 'next'},
  );

  expect(models).toEqual(['a', 'b']);
});

test('listModels follows the pages of fireworks', async () => {
  const models = await listModels('fireworks', url =>
    url.endsWith('&pageToken=next')
      ? {models: [{name: 'b', conversationConfig: {}}, {name: 'c'}]}
      : {models: [{name: 'a', conversationConfig: {}}], nextPageToken: 'next'},
  );

  expect(models).toEqual(['a', 'b']);
});

test.each([
  ['openai', {data: [{id: 'a'}, {id: 'text-embedding-3'}, {id: 'tts-1'}]}],
  [
    'together',
    [
      {id: 'a', type: 'chat'},
      {id: 'b', type: 'image'},
    ],
  ],
  [
    'mistral',
    {data: [{id: 'a'}, {id: 'b', capabilities: {completion_chat: false}}]},
  ],
])('listModels keeps only the chat models of %s', async (id, body) => {
  expect(await listModels(id, () => body)).toEqual(['a']);
});

test('listModels rejects a body that is not a model list', async () => {
  await expect(listModels('zai', () => ({msg: 'No'}))).rejects.toMatchObject({
    code: 'AI_REQUEST_FAILED',
  });
});

test('testKey avoids the public model list of openrouter', async () => {
  const {client, provider, urls} = await connectProvider('openrouter', () => ({
    body: {},
  }));

  await client.testKey(provider);

  expect(urls).toEqual(['https://openrouter.ai/api/v1/key']);
});

test.each([
  [
    'https://api.fireworks.ai/inference/v1',
    'https://api.fireworks.ai/v1/accounts/fireworks/models?filter=supports_serverless%3Dtrue',
  ],
  ['https://proxy.example/v1', 'https://proxy.example/v1/models'],
])('testKey of fireworks at %s requests %s', async (baseUrl, expectedUrl) => {
  const {client, provider, urls} = await connectProvider('fireworks', () => ({
    body: {},
  }));

  await client.testKey({...provider, baseUrl});

  expect(urls).toEqual([expectedUrl]);
});

test('testKey reports a 404 as a wrong address', async () => {
  const {client, provider} = await connectProvider('openai', () => ({
    status: 404,
    body: '',
  }));

  await expect(client.testKey(provider)).rejects.toMatchObject({
    code: 'AI_UNEXPECTED_RESPONSE',
  });
});
