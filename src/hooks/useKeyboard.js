import {useEffect, useState} from 'react';
import {useServices} from './useServices';

// With a hardware keyboard, the system still reports its shortcut bar as a short keyboard.
export const MIN_ON_SCREEN_KEYBOARD_HEIGHT = 120;

const getKeyboardHeight = KeyboardController =>
  KeyboardController.isVisible() ? KeyboardController.state().height : 0;

/** The current value of `useKeyboard().isOnScreen`, without a subscription. */
export const isKeyboardOnScreen = KeyboardController =>
  getKeyboardHeight(KeyboardController) >= MIN_ON_SCREEN_KEYBOARD_HEIGHT;

/** Returns the `height` that the keyboard covers, and whether its keys are on screen. */
export function useKeyboard() {
  const {KeyboardController, KeyboardEvents} =
    useServices().nativeModules.keyboard;
  const [height, setHeight] = useState(() =>
    getKeyboardHeight(KeyboardController),
  );

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', event =>
        setHeight(event.height),
      ),
      KeyboardEvents.addListener('keyboardDidShow', event =>
        setHeight(event.height),
      ),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
      // Android sends only this event when a Modal takes the focus, and a component can mount after keyboardWillHide.
      KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [KeyboardEvents]);

  return {height, isOnScreen: height >= MIN_ON_SCREEN_KEYBOARD_HEIGHT};
}

/** Returns a function that closes the keyboard, for a native field and a WebView alike. */
export function useDismissKeyboard() {
  return useServices().nativeModules.keyboard.KeyboardController.dismiss;
}
