/**
 * The part of react-native-keychain that the app uses. `store` has the `getItem`
 * and `setItem` methods of localStorage, so secrets stay out of the data directory.
 */
export function createKeychainFake(store) {
  const readEntries = () => JSON.parse(store.getItem('keychain') ?? '{}');
  const writeEntry = (service, entry) =>
    store.setItem(
      'keychain',
      JSON.stringify({...readEntries(), [service]: entry}),
    );

  return {
    ACCESSIBLE: {
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
    },

    getAllGenericPasswordServices: async () => Object.keys(readEntries()),
    getGenericPassword: async ({service}) => readEntries()[service] ?? false,

    async setGenericPassword(username, password, {service}) {
      if (!username || !password) {
        throw new Error('username and password must not be empty');
      }
      writeEntry(service, {service, username, password});
      return {service};
    },

    async resetGenericPassword({service}) {
      writeEntry(service, undefined);
      return true;
    },
  };
}
