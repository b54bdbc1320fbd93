import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {isKeyboardOnScreen} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {focusTracker} from './focusTracker';
import {OverlayOpeningContext} from './OverlayOpeningContext';

function useFocusScreenReader() {
  const {accessibilityInfo} = useServices().nativeModules;
  return useCallback(
    view => accessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    [accessibilityInfo],
  );
}

/** Returns the focus to where it was once `isOpen` turns false, or the overlay unmounts. */
export function useFocusRestoration(isOpen) {
  const {KeyboardController} = useServices().nativeModules.keyboard;
  const focusScreenReader = useFocusScreenReader();

  useEffect(() => {
    if (isOpen) {
      focusTracker.recordOverlayOpened({
        isKeyboardOnScreen: isKeyboardOnScreen(KeyboardController),
      });
      return () => focusTracker.recordOverlayClosed(focusScreenReader);
    }
  }, [isOpen, KeyboardController, focusScreenReader]);
}

/** Returns the ref of the view that a screen reader moves to when the overlay has opened, unless a field has the focus. */
export function useInitialFocus() {
  const isOpening = useContext(OverlayOpeningContext);
  const focusScreenReader = useFocusScreenReader();
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isOpening && !focusTracker.findNewlyFocusedInput()) {
      focusScreenReader(viewRef.current);
    }
  }, [isOpening, focusScreenReader]);

  return viewRef;
}

/** Lets a text field or the editor get the keyboard back after an overlay, while its screen is shown. */
export function useRestorableInput({isFocused, focus}) {
  const navigation = useContext(NavigationContext);
  const isScreenShown = () => !navigation || navigation.isFocused();
  const isInputFocused = useEffectEvent(() => isScreenShown() && isFocused());
  const focusInput = useEffectEvent(() => isScreenShown() && focus());

  useEffect(
    () =>
      focusTracker.addInput({
        isFocused: () => isInputFocused(),
        focus: () => focusInput(),
      }),
    [],
  );
}
