const ROLE_NAMES = {user: 'user', assistant: 'model'};

const removeModelPrefix = name => name.replace(/^models\//, '');

export const googleAdapter = {
  finishReasons: {
    complete: ['STOP'],
    truncated: ['MAX_TOKENS', 'CONTINUATION'],
    refused: [
      'SAFETY',
      'RECITATION',
      'BLOCKLIST',
      'PROHIBITED_CONTENT',
      'SPII',
    ],
  },

  getHeaders: apiKey => ({'x-goog-api-key': apiKey}),

  createChatRequest: ({model, system, messages}) => ({
    path: `/models/${encodeURIComponent(removeModelPrefix(model))}:streamGenerateContent?alt=sse`,
    body: {
      systemInstruction: {parts: [{text: system}]},
      contents: messages.map(({role, text}) => ({
        role: ROLE_NAMES[role],
        parts: [{text}],
      })),
    },
  }),

  parseEvent({candidates, promptFeedback, error}) {
    const parts = candidates?.[0]?.content?.parts ?? [];
    return {
      text: parts.map(part => (part.thought ? '' : part.text)).join(''),
      isReasoning: parts.some(part => part.thought),
      refusal: promptFeedback?.blockReason,
      finishReason: candidates?.[0]?.finishReason,
      error,
    };
  },

  parseModelPage: body => ({
    models: body.models
      ?.filter(model =>
        model.supportedGenerationMethods?.includes('generateContent'),
      )
      .map(model => removeModelPrefix(model.name)),
    nextPageParams: body.nextPageToken ? {pageToken: body.nextPageToken} : null,
  }),
};
