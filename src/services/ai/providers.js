import providerEntries from './providers.json';

/**
 * The bundled providers. Besides its address and models, an entry may have:
 *
 * - `bodyFields`, which are added to each chat request;
 * - `errorRules`, which `createProviderError` tries before the common rules;
 * - `keyTestPath`, where the model list is public and so cannot test a key;
 * - `modelListUrl`, where "/models" is incomplete or fails for valid keys.
 */
export const PROVIDERS = providerEntries;

export function getProvider(providerId) {
  return PROVIDERS.find(provider => provider.id === providerId);
}
