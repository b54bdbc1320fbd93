import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Platform} from 'react-native';
import {focusTracker} from 'common/Overlay/focusTracker';
import {OverlayOpeningContext} from 'common/Overlay/OverlayOpeningContext';
import {useRestorableInput} from 'common/Overlay/useOverlayFocus';

/**
 * Returns the `ref` and `autoFocus` props of a TextInput. Android attaches a
 * Modal's views before its window can take the focus, and then shows no
 * keyboard, so there the field is focused once the Overlay has opened.
 */
export function useAutoFocus(forwardedRef, autoFocus) {
  const inputRef = useRef(null);
  const isOverlayOpening = useContext(OverlayOpeningContext);
  const [isDeferred] = useState(
    autoFocus && isOverlayOpening && Platform.OS === 'android',
  );

  useImperativeHandle(forwardedRef, () => inputRef.current, []);
  useRestorableInput({
    isFocused: () => inputRef.current?.isFocused(),
    focus: () => inputRef.current?.focus(),
  });
  useEffect(() => {
    if (autoFocus) {
      focusTracker.cancelRestoration();
    }
  }, [autoFocus]);
  useEffect(() => {
    if (isDeferred && !isOverlayOpening) {
      inputRef.current.focus();
    }
  }, [isDeferred, isOverlayOpening]);

  return {ref: inputRef, autoFocus: autoFocus && !isDeferred};
}
