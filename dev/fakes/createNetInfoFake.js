/**
 * The part of @react-native-community/netinfo that the app uses. In a browser
 * it follows the page's online state; a test calls `setConnected`.
 */
export function createNetInfoFake() {
  const listeners = new Set();
  let isConnected = global.navigator?.onLine ?? true;

  const netInfo = {
    configuration: null,

    configure(configuration) {
      netInfo.configuration = configuration;
    },

    addEventListener(listener) {
      listeners.add(listener);
      Promise.resolve().then(() => listener({isConnected}));
      return () => listeners.delete(listener);
    },

    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener({isConnected}));
    },
  };

  global.addEventListener?.('online', () => netInfo.setConnected(true));
  global.addEventListener?.('offline', () => netInfo.setConnected(false));
  return netInfo;
}
