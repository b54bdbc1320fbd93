import {AppRegistry} from 'react-native';
import {createServices} from 'services/createServices';
import {App} from '../src/App';
import {createPreviewAiClient} from './createPreviewAiClient';
import {createBrowserKeyboard} from './fakes/createBrowserKeyboard';
import {createBrowserSystemUi} from './fakes/createBrowserSystemUi';
import {createSharedFakes} from './fakes/createSharedFakes';
import {createWebViewFake} from './fakes/createWebViewFake';
import {forwardBrowserKeys} from './fakes/forwardBrowserKeys';
import {loadFonts} from './loadFonts';
import {callHost, fetchThroughRelay} from './serverClient';

const searchParameters = new URLSearchParams(location.search);
const platform = searchParameters.has('android') ? 'android' : 'ios';
const sharedFakes = createSharedFakes({
  callHost,
  platform,
  keychainStore: localStorage,
  systemUi: createBrowserSystemUi(callHost),
});

const nativeModules = {
  ...sharedFakes,
  // The keyboard focus stands in for that of a screen reader.
  accessibilityInfo: {
    sendAccessibilityEvent: element => element.focus({preventScroll: true}),
  },
  clipboard: {
    setString: text => navigator.clipboard.writeText(text),
    getString: () => navigator.clipboard.readText(),
  },
  fetch: fetchThroughRelay,
  keyboard: createBrowserKeyboard({
    isOnScreen: searchParameters.has('keyboard'),
  }),
  WebView: createWebViewFake(sharedFakes),
};

forwardBrowserKeys(nativeModules.hardwareKeys);

async function loadServices() {
  await loadFonts();
  await callHost('fileSystem', 'setPlatform', [platform]);
  return createServices(nativeModules, {
    loadAiClient: async () => createPreviewAiClient(nativeModules.fetch),
  });
}

AppRegistry.registerComponent('main', () => () => (
  <App loadServices={loadServices} />
));
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});
