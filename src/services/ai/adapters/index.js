import {anthropicAdapter} from './anthropicAdapter';
import {googleAdapter} from './googleAdapter';
import {openAiAdapter} from './openAiAdapter';

/**
 * One adapter per `apiStyle`. Each is a set of pure functions:
 *
 * - `getHeaders(apiKey)`
 * - `createChatRequest({model, system, messages})` returns `{path, body}`.
 * - `parseEvent(event)` returns any of `{text, isReasoning, refusal, finishReason, error}`.
 * - `parseModelPage(body)` returns `{models, nextPageParams}`.
 *
 * `finishReasons` groups the provider's finish reasons by outcome.
 */
export const ADAPTERS = {
  anthropic: anthropicAdapter,
  google: googleAdapter,
  'openai-compatible': openAiAdapter,
};
