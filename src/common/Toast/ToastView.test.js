import {act, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {renderControl} from 'test/renderControl';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';
import {ToastView} from './ToastView';

beforeEach(() => jest.useFakeTimers());

test('a visible toast moves down when the keyboard closes', () => {
  const keyboard = createKeyboardFake();
  keyboard.setHeight(300);
  renderControl(<ToastView />, {nativeModules: {keyboard}});
  act(() => Toast.show({props: {message: 'Saved'}, autoHide: false}));

  act(() => keyboard.setHeight(0));

  expect(screen.root).toHaveStyle({bottom: 0});
});
