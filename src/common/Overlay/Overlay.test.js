import {act, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import AnimatedModal from 'react-native-modal';
import {PlainTextInput} from 'common/TextField/PlainTextInput';
import {ServicesContext} from 'hooks/useServices';
import 'localization/i18n';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';
import {Overlay} from './Overlay';

const services = {nativeModules: {keyboard: createKeyboardFake()}};
const wrapper = ({children}) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

const sendNativeEvent = name =>
  act(() => screen.UNSAFE_getByType(Modal).props[name]());
const finishAnimation = name =>
  act(() => screen.UNSAFE_getByType(AnimatedModal).props[name]());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function closeOverlay({isPresented}) {
  const onHidden = jest.fn();
  render(<Overlay isVisible onHidden={onHidden} />, {wrapper});
  if (isPresented) {
    sendNativeEvent('onShow');
  }
  screen.rerender(<Overlay isVisible={false} onHidden={onHidden} />);
  finishAnimation('onModalHide');
  return onHidden;
}

test('an overlay that was never presented ends with its animation', () => {
  expect(closeOverlay({isPresented: false})).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('onHidden waits until the view controller is dismissed', () => {
    const onHidden = closeOverlay({isPresented: true});
    expect(onHidden).toHaveBeenCalledTimes(0);

    sendNativeEvent('onDismiss');

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
} else {
  test('onHidden runs after the closing animation', () => {
    expect(closeOverlay({isPresented: true})).toHaveBeenCalledTimes(1);
  });

  test('a field with autoFocus is focused once the overlay has opened', () => {
    const inputRef = {current: null};
    render(
      <Overlay isVisible>
        <PlainTextInput ref={inputRef} autoFocus label="Name" />
      </Overlay>,
      {wrapper},
    );
    const focus = jest.spyOn(inputRef.current, 'focus');
    expect(focus).toHaveBeenCalledTimes(0);

    finishAnimation('onModalShow');

    expect(focus).toHaveBeenCalledTimes(1);
  });
}
