import {act, renderHook} from '@testing-library/react-native';
import {createKeyboardFake} from '../../dev/fakes/createKeyboardFake';
import {useKeyboard} from './useKeyboard';
import {ServicesContext} from './useServices';

test('the height returns to 0 when the keyboard hides without animation', () => {
  const keyboard = createKeyboardFake();
  const services = {nativeModules: {keyboard}};
  keyboard.setHeight(300);
  const {result} = renderHook(useKeyboard, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

  act(keyboard.hideWithoutAnimation);

  expect(result.current.height).toBe(0);
});
