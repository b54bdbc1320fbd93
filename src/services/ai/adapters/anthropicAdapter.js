const API_VERSION = '2026-10-21';

export const anthropicAdapter = {
  finishReasons: {
    complete: ['end_turn', 'stop_sequence'],
    truncated: ['max_tokens', 'model_context_window_exceeded'],
    refused: ['refusal'],
  },

  getHeaders: apiKey => ({
    'x-api-key': apiKey,
    'anthropic-version': API_VERSION,
  }),

  createChatRequest: ({model, system, messages}) => ({
    path: '/messages',
    body: {
      model,
      system,
      messages: messages.map(({role, text}) => ({role, content: text})),
      stream: true,
    },
  }),

  parseEvent: ({delta, content_block: block, error}) => ({
    text: delta?.type === 'text_delta' ? delta.text : '',
    isReasoning: block?.type === 'thinking' || delta?.type === 'thinking_delta',
    finishReason: delta?.stop_reason,
    error,
  }),

  parseModelPage: body => ({
    models: body.data?.map(model => model.id),
    nextPageParams: body.has_more ? {after_id: body.last_id} : null,
  }),
};
