import fc from 'fast-check';
import {
  createAnswerStream,
  createOpenAiChunk,
  formatEvent,
} from 'test/ai/answerStreams';
import {ADAPTERS} from './adapters';
import {getProvider} from './providers';
import {readAnswer} from './readAnswer';

const OPENAI = 'openai-compatible';

async function readChunks(providerId, chunks) {
  const provider = {...getProvider(providerId), apiKey: 'unused-key'};
  const result = {text: '', code: null, hasReasoned: false};
  await readAnswer(chunks, provider, ADAPTERS[provider.apiStyle], {
    onText: text => (result.text += text),
    onReasoning: () => (result.hasReasoned = true),
  }).catch(error => (result.code = error.code ?? error));
  return result;
}

const readStream = (providerId, stream) =>
  readChunks(providerId, [Buffer.from(stream)]);

function splitAt(sequence, offsets) {
  const ends = offsets
    .map(offset => offset % (sequence.length + 1))
    .sort((first, second) => first - second);
  return [0, ...ends].map((start, index) => sequence.slice(start, ends[index]));
}

describe.each([
  ['anthropic', 'anthropic', 'max_tokens', 'refusal'],
  ['google', 'google', 'MAX_TOKENS', 'SAFETY'],
  ['openai', OPENAI, 'length', 'content_filter'],
])('%s', (id, apiStyle, truncatedReason, refusedReason) => {
  test('the text is the same wherever the bytes are split', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.string({unit: 'grapheme'}), {maxLength: 6}),
        fc.array(fc.nat(), {maxLength: 200, size: 'max'}),
        fc.constantFrom('\n', '\r\n'),
        async (randomTexts, offsets, lineEnding) => {
          const texts = ['é😀\n', ...randomTexts];
          const stream = createAnswerStream(apiStyle, texts);
          const bytes = Buffer.from(stream.replaceAll('\n', lineEnding));

          const result = await readChunks(id, splitAt(bytes, offsets));

          expect(result).toMatchObject({text: texts.join(''), code: null});
        },
      ),
      {seed: 4, numRuns: 100},
    ));

  test('reasoning is reported apart from the text', async () => {
    expect(await readStream(id, createAnswerStream(apiStyle, ['A']))).toEqual({
      text: 'A',
      code: null,
      hasReasoned: true,
    });
  });

  test.each([
    [null, 'AI_INTERRUPTED'],
    [truncatedReason, 'AI_TRUNCATED'],
    [refusedReason, 'AI_REFUSED'],
    ['unknown_reason', 'AI_REQUEST_FAILED'],
  ])('finish reason %s is %s, after the partial text', async (reason, code) => {
    const stream = createAnswerStream(apiStyle, ['Part'], reason);

    expect(await readStream(id, stream)).toMatchObject({text: 'Part', code});
  });

  test('an answer without text is an error', async () => {
    const {code} = await readStream(id, createAnswerStream(apiStyle, []));

    expect(code).toBe('AI_EMPTY_ANSWER');
  });
});

// prettier-ignore
test.each([
  ['anthropic', 'AI_OVERLOADED', formatEvent({type: 'error', error: {type: 'overloaded_error'}}, 'error')],
  ['google', 'AI_RATE_LIMITED', JSON.stringify({error: {code: 429, message: 'Quota'}}, null, 2)],
  ['google', 'AI_REFUSED', formatEvent({promptFeedback: {blockReason: 'OTHER'}})],
  ['openrouter', 'AI_NO_CREDIT', formatEvent({error: {code: 402, message: 'Pay'}})],
  ['groq', 'AI_REQUEST_FAILED', formatEvent({choices: [], x_groq: {error: 'Failed'}})],
  ['cerebras', 'AI_OVERLOADED', formatEvent({status_code: 503, message: 'Busy'})],
  ['deepseek', 'AI_OVERLOADED', createOpenAiChunk({}, 'insufficient_system_resource')],
  ['openai', 'AI_REFUSED', createOpenAiChunk({refusal: 'No'}, 'stop')],
  ['openai', 'AI_INTERRUPTED', 'data: [DONE]\n\n'],
  ['openai', 'AI_INTERRUPTED', `data: {"choi\n\n${createOpenAiChunk({content: 'X'}, 'stop')}`],
])('%s fails inside the stream with %s (%#)', async (id, code, ending) => {
  const start = createAnswerStream(getProvider(id).apiStyle, ['Part'], null);

  expect(await readStream(id, start + ending)).toMatchObject({text: 'Part', code});
});

test('a web page in place of a stream is an unexpected response', async () => {
  const {code} = await readStream('openai', '<html>Sign in to Wi-Fi</html>');

  expect(code).toBe('AI_UNEXPECTED_RESPONSE');
});

test('only the text parts of a content array are kept', async () => {
  const content = [
    {type: 'thinking', thinking: [{type: 'text', text: 'hidden'}]},
    {type: 'text', text: 'Shown'},
  ];

  const result = await readStream(
    'mistral',
    createOpenAiChunk({content}, 'stop'),
  );

  expect(result).toEqual({text: 'Shown', code: null, hasReasoned: true});
});

test.each([
  ['\n<think>a < b</think>\n\nAnswer', 'Answer'],
  ['Use <think>x</think>', 'Use <think>x</think>'],
  ['<thing>', '<thing>'],
  ['<', '<'],
  ['  indented', '  indented'],
])('content %j becomes %j wherever it is split', (content, expected) =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat()), async offsets => {
      const stream = createAnswerStream(OPENAI, splitAt(content, offsets));

      expect((await readStream('groq', stream)).text).toBe(expected);
    }),
    {seed: 4, numRuns: 30},
  ),
);
