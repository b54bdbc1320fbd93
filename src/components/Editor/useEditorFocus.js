import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {focusTracker} from 'common/Overlay/focusTracker';
import {useRestorableInput} from 'common/Overlay/useOverlayFocus';
import {useEventListener} from 'hooks/useEventListener';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {selectEditorHasFocus} from 'store/tabs/tabsSelectors';
import {TO_PAGE} from 'webviews/editor/protocol';

/** Gives the page the focus on `editor.focusEditor()`, and takes it when the screen is hidden. Returns the PageView's ref. */
export function useEditorFocus() {
  const {editor} = useServices();
  const store = useStore();
  const dismissKeyboard = useDismissKeyboard();
  const isScreenVisible = useIsFocused();
  const pageViewRef = useRef(null);
  const [isRequested, setIsRequested] = useState(false);

  const focusPage = useCallback(() => {
    // Android shows the keyboard only if the WebView itself has the focus.
    pageViewRef.current.requestFocus();
    editor.page.sendMessage(TO_PAGE.focus);
  }, [editor]);

  useRestorableInput({
    isFocused: () => selectEditorHasFocus(store.getState()),
    focus: focusPage,
  });
  useEventListener(editor, 'focusRequested', () => {
    focusTracker.cancelRestoration();
    setIsRequested(true);
  });

  useEffect(() => {
    if (isRequested && isScreenVisible) {
      focusPage();
      setIsRequested(false);
    }
  }, [isRequested, isScreenVisible, focusPage]);

  // A layout effect, so that it precedes the effect in which the next screen focuses a field.
  useLayoutEffect(() => {
    if (!isScreenVisible) {
      dismissKeyboard();
    }
  }, [isScreenVisible, dismissKeyboard]);

  return pageViewRef;
}
