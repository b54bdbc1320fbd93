import {API_KEY, connectProvider} from 'test/ai/startProviderServer';

const wrapError = (message, fields) => ({error: {message, ...fields}});

async function getError(providerId, status, body) {
  const {sendQuestion} = await connectProvider(providerId, () => ({
    status,
    body,
  }));
  return sendQuestion().catch(error => error);
}

// prettier-ignore
const CASES = [
  ['anthropic', 400, 'AI_NO_CREDIT', wrapError('Your credit balance is too low')],
  ['anthropic', 429, 'AI_NO_CREDIT', wrapError('Limit', {type: 'enforced_spend_limit_reached'})],
  ['anthropic', 400, 'AI_CONTEXT_TOO_LONG', wrapError('prompt is too long: 1200000 tokens')],
  ['anthropic', 404, 'AI_UNKNOWN_MODEL', wrapError('model: x', {type: 'not_found_error'})],
  ['anthropic', 529, 'AI_OVERLOADED', wrapError('Overloaded', {type: 'overloaded_error'})],
  ['openai', 429, 'AI_NO_CREDIT', wrapError('Check your plan', {type: 'insufficient_quota'})],
  ['openai', 400, 'AI_CONTEXT_TOO_LONG', wrapError('Too long', {code: 'context_length_exceeded'})],
  ['openai', 403, 'AI_ACCESS_DENIED', wrapError('Country not supported')],
  ['google', 400, 'AI_KEY_REJECTED', wrapError('Not valid', {details: [{reason: 'API_KEY_INVALID'}]})],
  ['google', 429, 'AI_NO_CREDIT', wrapError('Your prepayment credits are depleted')],
  ['google', 429, 'AI_RATE_LIMITED', wrapError('You exceeded your quota, check your plan and billing')],
  ['google', 429, 'AI_RATE_LIMITED', wrapError('Quota exceeded: input token count per minute')],
  ['google', 400, 'AI_CONTEXT_TOO_LONG', [wrapError('The input token count exceeds the maximum')]],
  ['mistral', 400, 'AI_UNKNOWN_MODEL', {message: 'Invalid model: x', type: 'invalid_model'}],
  ['mistral', 422, 'AI_REQUEST_FAILED', {message: {detail: [{msg: 'Extra inputs'}]}}],
  ['deepseek', 402, 'AI_NO_CREDIT', wrapError('Insufficient Balance')],
  ['deepseek', 400, 'AI_UNKNOWN_MODEL', wrapError('Model Not Exist')],
  ['xai', 400, 'AI_KEY_REJECTED', {error: 'Incorrect API key provided: xa***'}],
  ['xai', 403, 'AI_NO_CREDIT', {error: 'Your team has no credits'}],
  ['xai', 200, 'AI_NO_CREDIT', {error: 'Your team has used all available credits'}],
  ['groq', 400, 'AI_NO_CREDIT', wrapError('Blocked', {code: 'blocked_api_access'})],
  ['groq', 413, 'AI_CONTEXT_TOO_LONG', wrapError('Request too large', {code: 'rate_limit_exceeded'})],
  ['openrouter', 403, 'AI_REFUSED', wrapError('Your input was flagged by moderation')],
  ['openrouter', 400, 'AI_UNKNOWN_MODEL', wrapError('x is not a valid model ID')],
  ['together', 403, 'AI_CONTEXT_TOO_LONG', wrapError('Input validation error')],
  ['together', 400, 'AI_UNKNOWN_MODEL', wrapError('Removed', {code: 'model_not_available'})],
  ['fireworks', 403, 'AI_KEY_REJECTED', {error: 'unauthorized'}],
  ['fireworks', 412, 'AI_NO_CREDIT', {error: 'Account suspended'}],
  ['cerebras', 400, 'AI_CONTEXT_TOO_LONG', {message: 'Reduce it', code: 'context_length_exceeded'}],
  ['cohere', 404, 'AI_UNKNOWN_MODEL', {message: "model 'x' not found"}],
  ['moonshot', 429, 'AI_NO_CREDIT', wrapError('Suspended', {type: 'exceeded_current_quota_error'})],
  ['moonshot', 429, 'AI_OVERLOADED', wrapError('Busy', {type: 'engine_overloaded_error'})],
  ['alibaba', 400, 'AI_NO_CREDIT', wrapError('Access denied', {code: 'Arrearage'})],
  ['alibaba', 429, 'AI_RATE_LIMITED', wrapError('Quota', {code: 'insufficient_quota'})],
  ['zai', 429, 'AI_NO_CREDIT', wrapError('Please recharge', {code: '1113'})],
];

test.each(CASES)('%s status %d is %s (%#)', async (id, status, code, body) => {
  expect((await getError(id, status, body)).code).toBe(code);
});

test.each([
  [{error: {message: 'Reason'}}],
  [{error: 'Reason'}],
  [{message: 'Reason'}],
  [{detail: 'Reason'}],
  [{message: {detail: [{msg: 'Reason'}]}}],
  ['Reason\n'],
])('the provider message is read from %j', async body => {
  const {details} = await getError('mistral', 400, body);

  expect(details.providerMessage).toBe('Reason');
});

test('a key that the provider repeats is removed', async () => {
  const {details} = await getError('openai', 401, wrapError(`Bad ${API_KEY}`));

  expect(details.providerMessage).toBe('Bad ••••');
});
