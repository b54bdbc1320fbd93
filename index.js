// Expo comes first: it installs the URL, TextDecoder and structuredClone that Hermes lacks.
import {registerRootComponent} from 'expo';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import clipboard from '@react-native-clipboard/clipboard';
import netInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as crypto from 'expo-crypto';
import * as sqlite from 'expo-sqlite';
import {fetch} from 'expo/fetch';
import {AccessibilityInfo, Appearance, Linking, Platform} from 'react-native';
import {
  KeyboardController,
  KeyboardEvents,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import * as keychain from 'react-native-keychain';
import share from 'react-native-share';
import {WebView} from 'react-native-webview';
import {createServices} from 'services/createServices';
import {createLazyLoader} from 'utils/createLazyLoader';
import {documentTrees} from './modules/document-trees';
import {hardwareKeys} from './modules/hardware-keys';
import {iCloud} from './modules/icloud';
import {App} from './src/App';

const nativeModules = {
  platform: Platform.OS,
  accessibilityInfo: AccessibilityInfo,
  appearance: Appearance,
  clipboard,
  crypto,
  documentPicker,
  documentTrees,
  fetch,
  fileSystem,
  hardwareKeys,
  iCloud,
  keyboard: {KeyboardController, KeyboardEvents, KeyboardProvider},
  keychain,
  linking: Linking,
  netInfo,
  share,
  sqlite,
  WebView,
};

// Android recreates the root view without restarting JavaScript; the services outlive it.
const loadServices = createLazyLoader(() => createServices(nativeModules));

registerRootComponent(() => <App loadServices={loadServices} />);
