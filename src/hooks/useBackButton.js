import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Offers Android's Back button to `handleBack` while `isEnabled`; it returns
 * whether it handled the press. The most recently enabled handler is asked first.
 */
export function useBackHandler(handleBack, isEnabled = true) {
  const handlePress = useEffectEvent(handleBack);

  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handlePress(),
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}

/** Makes Android's Back button call `onClose` while `isOpen` and the component's screen is shown. */
export function useCloseOnBack(isOpen, onClose) {
  const isScreenShown = useIsFocused();
  useBackHandler(() => {
    onClose();
    return true;
  }, isOpen && isScreenShown);
}
