import {AppError} from 'utils/AppError';
import {
  getConnectionErrors,
  isLoopbackUrl,
  normalizeAddress,
  normalizeApiKey,
} from './connectionRules';
import {getProvider, PROVIDERS} from './providers';

const KEY_SUFFIX_LENGTH = 4;
const MIN_KEY_LENGTH_FOR_SUFFIX = 16;
const SELECTED_PROVIDER_KEY = 'ai.provider';

const getSecretName = providerId => `ai.${providerId}`;
const getModelKey = providerId => `ai.model.${providerId}`;
const getModelListKey = providerId => `ai.models.${providerId}`;

/**
 * The user's key, address and model for each provider. A key and its address
 * are one keychain entry, so nothing can pair the key with another host.
 */
export class ProviderAccounts {
  constructor({secrets, preferences, loadAiClient}) {
    this.secrets = secrets;
    this.preferences = preferences;
    this.loadAiClient = loadAiClient;
  }

  /** Resolves with a description of each provider that has a key. It holds no key. */
  async listAccounts() {
    const secretNames = await this.secrets.listSecretNames();
    return Promise.all(
      PROVIDERS.filter(({id}) => secretNames.includes(getSecretName(id))).map(
        ({id}) => this.describeAccount(id),
      ),
    );
  }

  async describeAccount(providerId) {
    const {name, apiKey, baseUrl, defaultModel, otherModels} =
      await this.getConnection(providerId);
    const model = await this.preferences.getValue(getModelKey(providerId));
    const models = await this.preferences.getValue(getModelListKey(providerId));
    return {
      providerId,
      name,
      baseUrl,
      isLoopback: isLoopbackUrl(baseUrl),
      keySuffix:
        apiKey.length >= MIN_KEY_LENGTH_FOR_SUFFIX
          ? apiKey.slice(-KEY_SUFFIX_LENGTH)
          : '',
      model: model ?? defaultModel,
      models: models ?? [defaultModel, ...otherModels],
    };
  }

  /** Resolves with the `provider` argument of AiClient's methods. */
  async getConnection(providerId) {
    const secret = await this.secrets.getSecret(getSecretName(providerId));
    if (!secret) {
      throw new AppError('AI_KEY_MISSING', `no key for provider ${providerId}`);
    }
    return {...getProvider(providerId), ...secret};
  }

  /** Validates `form`, which is `{apiKey, address}` as typed, against the saved entry. */
  async resolveForm(providerId, form) {
    const provider = getProvider(providerId);
    const saved = await this.secrets.getSecret(getSecretName(providerId));
    const errors = getConnectionErrors(provider, form, saved?.baseUrl);
    const errorCode = errors.address ?? errors.apiKey;
    if (errorCode) {
      throw new AppError(errorCode, `invalid form for provider ${providerId}`);
    }
    const secret = {
      apiKey: normalizeApiKey(form.apiKey) || saved.apiKey,
      baseUrl: normalizeAddress(provider, form.address),
    };
    return {secret, hasNewAddress: secret.baseUrl !== saved?.baseUrl};
  }

  async saveAccount(providerId, form) {
    const {secret, hasNewAddress} = await this.resolveForm(providerId, form);
    await this.secrets.setSecret(getSecretName(providerId), secret);
    if (hasNewAddress) {
      await this.preferences.setValue(getModelListKey(providerId), null);
    }
  }

  /** Resolves if the provider accepts `form`, without saving it. */
  async testAccount(providerId, form, options) {
    const {secret} = await this.resolveForm(providerId, form);
    const client = await this.loadAiClient();
    await client.testKey({...getProvider(providerId), ...secret}, options);
  }

  async removeAccount(providerId) {
    await this.secrets.removeSecret(getSecretName(providerId));
  }

  async refreshModels(providerId) {
    const client = await this.loadAiClient();
    const models = await client.listModels(
      await this.getConnection(providerId),
    );
    await this.preferences.setValue(
      getModelListKey(providerId),
      models.length > 0 ? models : null,
    );
  }

  async selectModel(providerId, model) {
    await this.preferences.setValue(getModelKey(providerId), model);
    await this.preferences.setValue(SELECTED_PROVIDER_KEY, providerId);
  }

  getSelectedProviderId() {
    return this.preferences.getValue(SELECTED_PROVIDER_KEY);
  }
}
