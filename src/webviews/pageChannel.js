/** Sends a JSON `message` from a page to the app. */
export function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Calls `handleMessage` with each JSON message that the app sends to this page. */
export function listenToApp(handleMessage) {
  const handleEvent = event => handleMessage(JSON.parse(event.data));
  // react-native-webview dispatches on window on iOS, and on document on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', handleEvent);
}
