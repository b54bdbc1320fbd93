import {ADAPTERS} from './adapters';
import {createProviderError} from './createProviderError';
import {createPrompt} from './createPrompt';
import {getProvider} from './providers';
import {readAnswer} from './readAnswer';
import {readBody} from './readResponse';

const MAX_MODEL_PAGE_COUNT = 50;

// Most model lists do not state a model's kind, so its id has to tell.
const NON_CHAT_MODEL_PATTERN =
  /embed|rerank|moderation|guard|whisper|transcribe|realtime|dall-e|davinci|babbage|\b(tts|asr|ocr|audio|speech|image|imagen|imagine|video|sora|veo)\b/i;

// With another address, the key must not go to the provider's own host.
function getModelListUrl({id, baseUrl, modelListUrl}) {
  const isOwnAddress = baseUrl === getProvider(id).baseUrl;
  return modelListUrl && isOwnAddress ? modelListUrl : `${baseUrl}/models`;
}

/**
 * Talks directly to AI providers. In every method, `provider` is an entry of
 * PROVIDERS with the user's `apiKey` and `baseUrl`.
 */
export class AiClient {
  constructor(httpClient) {
    this.httpClient = httpClient;
  }

  /**
   * Resolves with the answer to `messages`, which are `{role, text}` in order.
   * `context` comes from `createFileContext`, or is null.
   *
   * `onText` receives each new piece of the answer, and `onReasoning` is called
   * while the model reasons. Anything but a whole answer throws an AppError.
   */
  async send(provider, model, messages, context, options = {}) {
    const adapter = ADAPTERS[provider.apiStyle];
    const {path, body} = adapter.createChatRequest({
      model,
      ...createPrompt(messages, context),
    });
    const chunks = await this.sendRequest(provider, provider.baseUrl + path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Accept: 'text/event-stream',
      },
      data: JSON.stringify({...body, ...provider.bodyFields}),
      signal: options.signal,
    });
    return readAnswer(chunks, provider, adapter, options);
  }

  /** Resolves with the sorted ids of the provider's chat models. */
  async listModels(provider, {signal} = {}) {
    const adapter = ADAPTERS[provider.apiStyle];
    const modelIds = new Set();
    let params = {};
    for (let index = 0; params && index < MAX_MODEL_PAGE_COUNT; index++) {
      const body = await this.getJson(provider, getModelListUrl(provider), {
        params,
        signal,
      });
      const {models, nextPageParams} = adapter.parseModelPage(body);
      if (!models) {
        throw createProviderError(provider, {body});
      }
      models.forEach(modelId => modelIds.add(modelId));
      params = nextPageParams;
    }
    return [...modelIds]
      .filter(modelId => modelId && !NON_CHAT_MODEL_PATTERN.test(modelId))
      .sort();
  }

  /** Resolves if the provider accepts the key. It uses no credit. */
  async testKey(provider, {signal} = {}) {
    const url = provider.keyTestPath
      ? provider.baseUrl + provider.keyTestPath
      : getModelListUrl(provider);
    await this.getJson(provider, url, {signal});
  }

  async getJson(provider, url, config) {
    const body = await readBody(await this.sendRequest(provider, url, config));
    if (typeof body === 'string') {
      throw createProviderError(provider, {
        body,
        code: 'AI_UNEXPECTED_RESPONSE',
      });
    }
    if (body.error) {
      throw createProviderError(provider, {body});
    }
    return body;
  }

  async sendRequest(provider, url, config) {
    const {status, data} = await this.httpClient.request({
      ...config,
      url,
      headers: {
        ...config.headers,
        ...ADAPTERS[provider.apiStyle].getHeaders(provider.apiKey),
      },
    });
    if (status >= 200 && status < 300) {
      return data;
    }
    // A redirect, or a 404 for a request that names no model, means a wrong address.
    const isWrongAddress = status < 400 || (status === 404 && !config.data);
    throw createProviderError(provider, {
      status,
      body: await readBody(data),
      code: isWrongAddress ? 'AI_UNEXPECTED_RESPONSE' : undefined,
    });
  }
}
