import {screen} from '@testing-library/react-native';
import path from 'node:path';
import {Dimensions, Platform, View} from 'react-native';
import {createKeyboardFake} from '../dev/fakes/createKeyboardFake';
import {App} from '../src/App';
import {createTestDevice} from './createTestDevice';
import {createDiskAccess, writeDiskFiles} from './diskFiles';
import {renderRoot} from './screenSteps';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
export const TABLET_WINDOW = {width: 1194, height: 834, scale: 2, fontScale: 1};

/**
 * Renders the app under the current Jest preset's platform, with the project
 * "demo" on disk if `contentsByPath` is given. The WebView is an empty view.
 */
export async function renderApp({
  contentsByPath,
  window = PHONE_WINDOW,
  serviceOverrides,
} = {}) {
  Dimensions.set({window, screen: window});
  const nativeModules = {
    clipboard: {setString: jest.fn()},
    keyboard: createKeyboardFake(),
    WebView: () => <View />,
  };
  const device = createTestDevice({
    platform: Platform.OS,
    nativeModules,
    serviceOverrides,
  });
  const directory = path.join(device.projectsDirectory, 'demo');
  if (contentsByPath) {
    writeDiskFiles(directory, contentsByPath);
  }

  const services = await device.launchApp();
  renderRoot(<App loadServices={async () => services} />);
  await screen.findByRole('heading', {name: 'Projects'});
  return {device, services, ...createDiskAccess(directory)};
}
