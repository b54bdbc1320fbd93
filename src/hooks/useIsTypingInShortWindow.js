import {useKeyboard} from './useKeyboard';
import {useLayout} from './useLayout';

/** Returns whether the on-screen keyboard is up in a short window, where headers give their rows to the content. */
export function useIsTypingInShortWindow() {
  const {isShort} = useLayout();
  const keyboard = useKeyboard();
  return isShort && keyboard.isOnScreen;
}
