import {createProviderError} from 'services/ai/createProviderError';
import {AppError, throwIfCancelled} from 'utils/AppError';
import {getExtension} from 'utils/paths';
import {AI_TEST_KEYS} from './aiTestKeys';

const HANG_TIMEOUT_MS = 60_000;
const MAX_CHUNK_COUNT = 50;
const MIN_CHUNK_LENGTH = 12;

const FAILURES = {
  [AI_TEST_KEYS.rejected]: {status: 401, body: 'Invalid API key.'},
  [AI_TEST_KEYS.rateLimited]: {status: 429, body: 'Too many requests.'},
};

function waitForTimeout(timeoutMs, signal) {
  throwIfCancelled(signal);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new AppError('CANCELLED', 'signal was aborted'));
    });
  });
}

async function checkKey(provider, signal) {
  if (provider.apiKey in FAILURES) {
    throw createProviderError(provider, FAILURES[provider.apiKey]);
  }
  if (provider.apiKey === AI_TEST_KEYS.hang) {
    await waitForTimeout(HANG_TIMEOUT_MS, signal);
    throw new AppError('NO_CONNECTION', 'no data', {isTimeout: true});
  }
}

/** The included code is echoed only when the prompt has no code of its own. */
function createEcho(prompt, context) {
  if (!context || prompt.includes('```')) {
    return `You said:\n\n${prompt}`;
  }
  const language = getExtension(context.path).slice(1);
  return `You said:\n\n${prompt}\n\n\`\`\`${language}\n${context.text}\n\`\`\``;
}

/** An AiClient without a network, whose behaviour the key selects from AI_TEST_KEYS. */
export class FakeAiClient {
  constructor({chunkIntervalMs = 0} = {}) {
    this.chunkIntervalMs = chunkIntervalMs;
  }

  async send(provider, model, messages, context, {onText, signal} = {}) {
    await checkKey(provider, signal);
    const text = createEcho(messages.at(-1).text, context);
    const chunkLength = Math.max(
      MIN_CHUNK_LENGTH,
      Math.ceil(text.length / MAX_CHUNK_COUNT),
    );
    for (let index = 0; index < text.length; index += chunkLength) {
      await waitForTimeout(this.chunkIntervalMs, signal);
      onText?.(text.slice(index, index + chunkLength));
    }
    return text;
  }

  async listModels(provider, {signal} = {}) {
    await checkKey(provider, signal);
    return [provider.defaultModel, ...provider.otherModels, 'echo-1'];
  }

  async testKey(provider, {signal} = {}) {
    await checkKey(provider, signal);
  }
}
