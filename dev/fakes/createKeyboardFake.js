import EventEmitter from 'eventemitter3';

/** The part of react-native-keyboard-controller that the app uses. `setHeight` plays the system. */
export function createKeyboardFake({onDismiss} = {}) {
  const emitter = new EventEmitter();
  let height = 0;

  function setHeight(newHeight) {
    if (newHeight !== height) {
      height = newHeight;
      const eventNames =
        height > 0
          ? ['keyboardWillShow', 'keyboardDidShow']
          : ['keyboardWillHide', 'keyboardDidHide'];
      eventNames.forEach(eventName => emitter.emit(eventName, {height}));
    }
  }

  return {
    setHeight,
    /** Plays Android moving the focus to a Modal's window, which skips keyboardWillHide. */
    hideWithoutAnimation() {
      height = 0;
      emitter.emit('keyboardDidHide', {height});
    },
    KeyboardProvider: ({children}) => children,
    KeyboardEvents: {
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return {remove: () => emitter.off(eventName, listener)};
      },
    },
    KeyboardController: {
      isVisible: () => height > 0,
      state: () => ({height}),
      async dismiss() {
        onDismiss?.();
        setHeight(0);
      },
    },
  };
}
