const NON_CHAT_MODEL_TYPES = [
  'audio',
  'embedding',
  'image',
  'language',
  'moderation',
  'rerank',
  'transcribe',
  'video',
];

// `content` is a string or, from Mistral, an array of text and thinking parts.
const getContentParts = content =>
  Array.isArray(content) ? content : [{type: 'text', text: content}];

const isChatModel = model =>
  model.capabilities?.completion_chat !== false &&
  model.supports_chat !== false &&
  !NON_CHAT_MODEL_TYPES.includes(model.type);

// Fireworks serves chat completions for the models that have a conversationConfig.
const parseFireworksPage = ({models, nextPageToken}) => ({
  models: models
    ?.filter(model => model.conversationConfig)
    .map(model => model.name),
  nextPageParams: nextPageToken ? {pageToken: nextPageToken} : null,
});

export const openAiAdapter = {
  finishReasons: {
    complete: ['stop', 'eos'],
    truncated: ['length', 'model_length', 'model_context_window_exceeded'],
    refused: ['content_filter', 'sensitive'],
  },

  getHeaders: apiKey => ({Authorization: `Bearer ${apiKey}`}),

  createChatRequest: ({model, system, messages}) => ({
    path: '/chat/completions',
    body: {
      model,
      messages: [
        {role: 'system', content: system},
        ...messages.map(({role, text}) => ({role, content: text})),
      ],
      stream: true,
    },
  }),

  parseEvent(event) {
    const choice = event.choices?.[0];
    const delta = choice?.delta ?? {};
    const parts = getContentParts(delta.content);
    return {
      text: parts.map(part => (part.type === 'text' ? part.text : '')).join(''),
      isReasoning:
        Boolean(delta.reasoning_content || delta.reasoning) ||
        parts.some(part => part.type === 'thinking'),
      refusal: delta.refusal,
      finishReason: choice?.finish_reason,
      error:
        event.error ??
        choice?.error ??
        event.x_groq?.error ??
        (event.status_code >= 400 ? event : null),
    };
  },

  parseModelPage(body) {
    const models = Array.isArray(body) ? body : body.data;
    return models
      ? {
          models: models.filter(isChatModel).map(model => model.id),
          nextPageParams: null,
        }
      : parseFireworksPage(body);
  },
};
