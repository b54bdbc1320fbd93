import {screen} from '@testing-library/react-native';
import {AppRegistry, Platform} from 'react-native';
import {createTestDevice} from 'test/createTestDevice';
import {renderRoot} from 'test/screenSteps';

/** Runs index.js with each device library replaced by its fake, and returns the root component. */
function loadDeviceEntry() {
  const fakes = createTestDevice({platform: Platform.OS}).createNativeModules();
  const modulesByName = {
    '@dr.pogodin/react-native-fs': fakes.fileSystem,
    '@react-native-clipboard/clipboard': {},
    '@react-native-community/netinfo': fakes.netInfo,
    '@react-native-documents/picker': fakes.documentPicker,
    'expo-crypto': fakes.crypto,
    'expo-sqlite': fakes.sqlite,
    'expo/fetch': {fetch: fakes.fetch},
    'react-native-keychain': fakes.keychain,
    'react-native-share': fakes.share,
    'react-native-webview': {},
    './modules/document-trees': {documentTrees: fakes.documentTrees},
    './modules/hardware-keys': {hardwareKeys: fakes.hardwareKeys},
    './modules/icloud': {iCloud: fakes.iCloud},
  };
  Object.entries(modulesByName).forEach(([name, module]) =>
    jest.doMock(name, () => module),
  );
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('./index');

  // Expo registers a placeholder under the same name first.
  const [, getComponent] = registerComponent.mock.calls.findLast(
    ([name]) => name === 'main',
  );
  return getComponent();
}

// Loading the whole app is slow with a cold transform cache, so it is outside the test's timeout.
const Root = loadDeviceEntry();

test('the device entry registers an app that reaches the workspace', async () => {
  renderRoot(<Root />);

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
