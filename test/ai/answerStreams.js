// Server-sent event streams in each provider style, with reasoning before the text.

export const formatEvent = (data, name) =>
  `${name ? `event: ${name}\n` : ''}data: ${JSON.stringify(data)}\n\n`;

export const createOpenAiChunk = (delta, finishReason = null) =>
  formatEvent({
    id: 'chatcmpl-1',
    object: 'chat.completion.chunk',
    created: 1,
    model: 'model',
    choices: [{index: 0, delta, finish_reason: finishReason}],
  });

const createOpenAiEvents = (texts, finishReason = 'stop') => [
  ': keep-alive\n\n',
  createOpenAiChunk({role: 'assistant', content: null}),
  createOpenAiChunk({reasoning_content: 'hidden'}),
  ...texts.map(content => createOpenAiChunk({content})),
  ...(finishReason
    ? [createOpenAiChunk({}, finishReason), 'data: [DONE]\n\n']
    : []),
];

function createAnthropicEvents(texts, finishReason = 'end_turn') {
  const usage = {input_tokens: 1, output_tokens: 1};
  const createBlock = (index, block, deltas) => [
    {type: 'content_block_start', index, content_block: block},
    ...deltas.map(delta => ({type: 'content_block_delta', index, delta})),
    {type: 'content_block_stop', index},
  ];
  const endEvents = [
    {type: 'message_delta', delta: {stop_reason: finishReason}, usage},
    {type: 'message_stop'},
  ];
  return [
    {
      type: 'message_start',
      message: {id: 'msg_1', role: 'assistant', content: [], usage},
    },
    {type: 'ping'},
    ...createBlock(0, {type: 'thinking', thinking: ''}, [
      {type: 'thinking_delta', thinking: 'hidden'},
      {type: 'signature_delta', signature: 'c2ln'},
    ]),
    ...createBlock(
      1,
      {type: 'text', text: ''},
      texts.map(text => ({type: 'text_delta', text})),
    ),
    ...(finishReason ? endEvents : []),
  ].map(event => formatEvent(event, event.type));
}

function createGoogleEvents(texts, finishReason = 'STOP') {
  const createChunk = (part, fields) =>
    formatEvent({
      candidates: [{content: {role: 'model', parts: [part]}, ...fields}],
    });
  return [
    createChunk({text: 'hidden', thought: true}),
    ...texts.map(text => createChunk({text})),
    ...(finishReason ? [createChunk({text: ''}, {finishReason})] : []),
  ];
}

const EVENT_FACTORIES = {
  anthropic: createAnthropicEvents,
  google: createGoogleEvents,
  'openai-compatible': createOpenAiEvents,
};

/** Returns the stream that delivers `texts`. A null `finishReason` leaves it unfinished. */
export const createAnswerStream = (apiStyle, texts, finishReason) =>
  EVENT_FACTORIES[apiStyle](texts, finishReason).join('');
