const SERVICE_PREFIX = 'tabstop.';

/** JSON values in the platform keychain, one keychain service per name. */
export class SecretStore {
  constructor(keychain) {
    this.keychain = keychain;
  }

  /** Resolves with the stored value, or null. */
  async getSecret(name) {
    const credentials = await this.keychain.getGenericPassword({
      service: SERVICE_PREFIX + name,
    });
    return credentials ? JSON.parse(credentials.password) : null;
  }

  async setSecret(name, value) {
    // Android rejects an empty user name.
    await this.keychain.setGenericPassword(name, JSON.stringify(value), {
      service: SERVICE_PREFIX + name,
      accessible: this.keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  }

  async removeSecret(name) {
    await this.keychain.resetGenericPassword({service: SERVICE_PREFIX + name});
  }

  async listSecretNames() {
    const services = await this.keychain.getAllGenericPasswordServices();
    return services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => service.slice(SERVICE_PREFIX.length));
  }

  async removeAllSecrets() {
    const names = await this.listSecretNames();
    await Promise.all(names.map(name => this.removeSecret(name)));
  }
}
