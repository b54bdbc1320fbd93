// Each provider's own SDK reads the same stream as AiClient, which shows that
// the streams in these tests are in the provider's format.
import Anthropic from '@anthropic-ai/sdk';
import {GoogleGenAI} from '@google/genai';
import OpenAI from 'openai';
import {createAnswerStream} from 'test/ai/answerStreams';
import {API_KEY, connectProvider} from 'test/ai/startProviderServer';

const TEXTS = ['Grüß ', 'dich 👋\n', '```js\n', 'a("\\n");\n```'];
const REQUEST = {model: 'model-1', messages: [{role: 'user', content: 'Hi'}]};

const readWithAnthropicSdk = origin =>
  new Anthropic({apiKey: API_KEY, baseURL: origin, maxRetries: 0}).messages
    .stream({...REQUEST, max_tokens: 100})
    .finalText();

const readWithOpenAiSdk = origin =>
  new OpenAI({
    apiKey: API_KEY,
    baseURL: `${origin}/v1`,
    maxRetries: 0,
  }).chat.completions
    .stream(REQUEST)
    .finalContent();

async function readWithGoogleSdk(origin) {
  const {models} = new GoogleGenAI({
    apiKey: API_KEY,
    vertexai: false,
    httpOptions: {
      baseUrl: origin,
      apiVersion: 'v1beta',
      // The SDK's dispatcher needs a Node global that Jest's sandbox hides.
      fetch: (url, {dispatcher, ...options}) => fetch(url, options),
    },
  });
  const chunks = await models.generateContentStream({
    model: 'model-1',
    contents: 'Hi',
  });
  let text = '';
  for await (const chunk of chunks) {
    text += chunk.text ?? '';
  }
  return text;
}

describe.each([
  ['anthropic', 'anthropic', readWithAnthropicSdk],
  ['openai', 'openai-compatible', readWithOpenAiSdk],
  ['google', 'google', readWithGoogleSdk],
])('the %s SDK', (id, apiStyle, readWithSdk) => {
  const getReply = () => ({body: createAnswerStream(apiStyle, TEXTS)});

  test('reads the same text', async () => {
    const {origin, sendQuestion} = await connectProvider(id, getReply);

    const answers = [await readWithSdk(origin), await sendQuestion()];

    expect(answers).toEqual([TEXTS.join(''), TEXTS.join('')]);
  });

  test('requests the same path and API version', async () => {
    const {origin, sendQuestion, requests} = await connectProvider(
      id,
      getReply,
    );

    await readWithSdk(origin);
    await sendQuestion();

    const [expected, actual] = requests.map(({url, headers}) => [
      url,
      headers['anthropic-version'],
    ]);
    expect(actual).toEqual(expected);
  });
});
