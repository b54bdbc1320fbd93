import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions} from 'react-native';
import {useIsKeyboardFloating} from './useIsKeyboardFloating';

const SCREEN = {width: 1194, height: 834, scale: 2, fontScale: 1};

test.each([
  ['a floating keyboard', {width: 320, height: 295, screenY: 400}, true],
  ['a docked keyboard', {width: 1194, height: 400, screenY: 434}, false],
  ['a shortcut bar', {width: 320, height: 55, screenY: 770}, false],
  [
    'a keyboard below the screen',
    {width: 320, height: 295, screenY: 834},
    false,
  ],
])('the frame of %s, %j, gives %s', (name, endCoordinates, expected) => {
  Dimensions.set({window: SCREEN, screen: SCREEN});
  const {result} = renderHook(useIsKeyboardFloating);

  act(() =>
    DeviceEventEmitter.emit('keyboardDidChangeFrame', {endCoordinates}),
  );

  expect(result.current).toBe(expected);
});
