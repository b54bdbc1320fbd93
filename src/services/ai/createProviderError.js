import {AppError} from 'utils/AppError';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_CLASSIFIED_LENGTH = 4000;

// A rule applies when its `status` and `pattern`, where given, both match. The
// body comes first, because providers disagree about what a status means.
const COMMON_RULES = [
  {
    pattern: 'invalid.api.key|incorrect api key|authentication_error',
    code: 'AI_KEY_REJECTED',
  },
  {pattern: 'insufficient.(quota|balance|credits)', code: 'AI_NO_CREDIT'},
  {
    pattern:
      'context.(length|window)|prompt is too long|maximum prompt length|input token count.{0,20} exceeds|range of input length|model token limit|request.too.large',
    code: 'AI_CONTEXT_TOO_LONG',
  },
  {
    pattern:
      'model.not.(found|available|exist)|model_decommissioned|(invalid|unknown).model|not a valid model|model .{0,100}(does not exist|not found)',
    code: 'AI_UNKNOWN_MODEL',
  },
  {
    pattern: 'content.(filter|policy)|data.?inspection.?failed',
    code: 'AI_REFUSED',
  },
  {pattern: 'overloaded|insufficient_system_resource', code: 'AI_OVERLOADED'},
  {status: 401, code: 'AI_KEY_REJECTED'},
  {status: 402, code: 'AI_NO_CREDIT'},
  {status: 403, code: 'AI_ACCESS_DENIED'},
  {status: 404, code: 'AI_UNKNOWN_MODEL'},
  {status: 413, code: 'AI_CONTEXT_TOO_LONG'},
  {status: 429, code: 'AI_RATE_LIMITED'},
  {status: 503, code: 'AI_OVERLOADED'},
  {status: 529, code: 'AI_OVERLOADED'},
  {pattern: 'rate.limit', code: 'AI_RATE_LIMITED'},
];

/** Returns the message within any of the error shapes that providers use. */
function findMessage(value) {
  if (typeof value === 'string' || value === null || value === undefined) {
    return value ?? '';
  }
  const inner = Array.isArray(value)
    ? value[0]
    : (value.error ?? value.message ?? value.detail ?? value.msg);
  return inner ? findMessage(inner) : JSON.stringify(value);
}

/** An error inside a 200 response carries its status in the body. */
function findStatus(body) {
  const statuses = [body?.status_code, body?.code, body?.error?.code];
  return statuses.find(value => value >= 400 && value < 600);
}

function getErrorCode(provider, status, body) {
  const bodyText = JSON.stringify(body).slice(0, MAX_CLASSIFIED_LENGTH);
  const matchingRule = [...(provider.errorRules ?? []), ...COMMON_RULES].find(
    rule =>
      (!rule.status || rule.status === status) &&
      (!rule.pattern || new RegExp(rule.pattern, 'i').test(bodyText)),
  );
  return matchingRule?.code ?? 'AI_REQUEST_FAILED';
}

/**
 * Returns the typed error for `body`, which is parsed JSON or plain text.
 * `code` overrides the classification. The API key, which some providers
 * repeat, is removed from `details.providerMessage`.
 */
export function createProviderError(provider, {body, status, code}) {
  const errorStatus = status ?? Number(findStatus(body));
  const errorCode = code ?? getErrorCode(provider, errorStatus, body);
  const providerMessage = findMessage(body)
    .replaceAll(provider.apiKey, '••••')
    .trim()
    .slice(0, MAX_MESSAGE_LENGTH);
  return new AppError(
    errorCode,
    `request to provider ${provider.id} failed with ${errorCode}`,
    {status, providerMessage},
  );
}
