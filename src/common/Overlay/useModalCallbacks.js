import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';

/**
 * Returns `isOpening`, which is true until the opening animation ends, and the
 * `callbacks` for react-native-modal. `onHidden` runs once the native Modal is gone.
 */
export function useModalCallbacks(phase, onHidden) {
  const [isOpening, setIsOpening] = useState(true);
  const hasRenderedRef = useRef(false);
  const awaitsDismissalRef = useRef(false);

  const finishHiding = () => {
    hasRenderedRef.current = false;
    awaitsDismissalRef.current = false;
    setIsOpening(true);
    onHidden();
  };

  // A Modal that is covered before its first render never calls onModalHide.
  useEffect(() => {
    hasRenderedRef.current ||= phase === 'visible';
    if (phase === 'hiding' && !hasRenderedRef.current) {
      finishHiding();
    }
  });

  // On iOS onModalHide precedes the dismissal of the view controller. A picker
  // or share sheet opened then would be presented on it, and dismissed in its place.
  const callbacks = {
    onShow: () => {
      awaitsDismissalRef.current = Platform.OS === 'ios';
    },
    onModalShow: () => setIsOpening(false),
    onModalHide: () => !awaitsDismissalRef.current && finishHiding(),
    onDismiss: () => awaitsDismissalRef.current && finishHiding(),
  };
  return {isOpening, callbacks};
}
