import {createHttpClient} from 'http/createHttpClient';
import {AiClient} from 'services/ai/AiClient';
import {AI_TEST_KEYS} from './aiTestKeys';
import {FakeAiClient} from './FakeAiClient';

/** Returns a client that is the fake for AI_TEST_KEYS and the real one for any other key. */
export function createPreviewAiClient(fetch) {
  const realClient = new AiClient(createHttpClient(fetch));
  const fakeClient = new FakeAiClient({chunkIntervalMs: 30});
  const getClient = ({apiKey}) =>
    Object.values(AI_TEST_KEYS).includes(apiKey) ? fakeClient : realClient;

  return {
    send: (provider, ...args) => getClient(provider).send(provider, ...args),
    listModels: (provider, options) =>
      getClient(provider).listModels(provider, options),
    testKey: (provider, options) =>
      getClient(provider).testKey(provider, options),
  };
}
