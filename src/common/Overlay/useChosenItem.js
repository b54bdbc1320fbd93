import {useRef} from 'react';
import {focusTracker} from './focusTracker';

/**
 * `chooseItem(item)` closes a menu, and `runChosenItem`, the Overlay's `onHidden`,
 * calls `item.onPress`. By then it can take the focus or present something else.
 */
export function useChosenItem(onClose) {
  const chosenItemRef = useRef(null);

  const chooseItem = item => {
    chosenItemRef.current = item;
    focusTracker.recordMenuChoice();
    onClose();
  };
  const runChosenItem = () => {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
  };
  return {chooseItem, runChosenItem};
}
