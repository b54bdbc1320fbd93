import Joi from 'joi';

const LOOPBACK_HOST_NAMES = ['localhost', '127.0.0.1'];

// A key becomes a header value, so it is limited to visible ASCII.
const apiKeySchema = Joi.string()
  .max(4096)
  .pattern(/^[\x21-\x7E]+$/);
const addressSchema = Joi.string()
  .uri({scheme: ['http', 'https']})
  .pattern(/[?#@]/, {invert: true});

const isValid = (schema, value) => !schema.validate(value).error;

/** Removes whitespace, and the zero-width characters that copying from a web page adds. */
export const normalizeApiKey = apiKey =>
  apiKey.replace(/[\u200B-\u200D\u2060]/g, '').trim();

/** Returns the base URL for a typed `address`; an empty one means the provider's own. */
export const normalizeAddress = (provider, address) =>
  address
    .trim()
    .replace(/^https?:/i, scheme => scheme.toLowerCase())
    .replace(/(\/chat\/completions|\/messages)?\/*$/, '') || provider.baseUrl;

export const isLoopbackUrl = url =>
  LOOPBACK_HOST_NAMES.includes(new URL(url).hostname);

function getAddressErrorCode(baseUrl) {
  if (!isValid(addressSchema, baseUrl) || !URL.canParse(baseUrl)) {
    return 'AI_ADDRESS_INVALID';
  }
  return baseUrl.startsWith('https:') || isLoopbackUrl(baseUrl)
    ? null
    : 'AI_ADDRESS_INSECURE';
}

function getKeyErrorCode(apiKey, baseUrl, savedBaseUrl) {
  if (apiKey !== '') {
    return isValid(apiKeySchema, apiKey) ? null : 'AI_KEY_INVALID';
  }
  if (!savedBaseUrl) {
    return 'AI_KEY_EMPTY';
  }
  const hasHostChanged =
    baseUrl && new URL(baseUrl).origin !== new URL(savedBaseUrl).origin;
  return hasHostChanged ? 'AI_KEY_NEEDED_FOR_HOST' : null;
}

/**
 * Returns `{apiKey, address}` with an error code or null for each field of
 * `form`. An empty key stands for the saved one, if `savedBaseUrl` has the same origin.
 */
export function getConnectionErrors(provider, form, savedBaseUrl) {
  const baseUrl = normalizeAddress(provider, form.address);
  const addressErrorCode = getAddressErrorCode(baseUrl);
  return {
    address: addressErrorCode,
    apiKey: getKeyErrorCode(
      normalizeApiKey(form.apiKey),
      addressErrorCode ? null : baseUrl,
      savedBaseUrl,
    ),
  };
}
