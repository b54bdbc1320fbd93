import {useEffect, useState} from 'react';
import {Dimensions, Keyboard} from 'react-native';
import {MIN_ON_SCREEN_KEYBOARD_HEIGHT} from './useKeyboard';

function isFloatingFrame({width, height, screenY}) {
  const screen = Dimensions.get('screen');
  return (
    height >= MIN_ON_SCREEN_KEYBOARD_HEIGHT &&
    width < screen.width &&
    screenY < screen.height
  );
}

/**
 * Returns whether the iPad's floating keyboard is on screen. iOS reports it as
 * hidden, so `useKeyboard` misses it; only the change of its frame is announced.
 */
export function useIsKeyboardFloating() {
  const [isFloating, setIsFloating] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidChangeFrame', event =>
      setIsFloating(isFloatingFrame(event.endCoordinates)),
    );
    return () => subscription.remove();
  }, []);

  return isFloating;
}
