import {useIsFocused} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useEventListener} from 'hooks/useEventListener';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {TO_PAGE} from 'webviews/editor/protocol';

/** Gives the page the focus on `editor.focusEditor()`, and takes it when the screen is hidden. Returns the PageView's ref. */
export function useEditorFocus() {
  const {editor} = useServices();
  const dismissKeyboard = useDismissKeyboard();
  const isScreenVisible = useIsFocused();
  const pageViewRef = useRef(null);
  const [isRequested, setIsRequested] = useState(false);
  useEventListener(editor, 'focusRequested', () => setIsRequested(true));

  useEffect(() => {
    if (isRequested && isScreenVisible) {
      // Android shows the keyboard only if the WebView itself has the focus.
      pageViewRef.current.requestFocus();
      editor.page.sendMessage(TO_PAGE.focus);
      setIsRequested(false);
    }
  }, [isRequested, isScreenVisible, editor]);

  // A layout effect, so that it precedes the effect in which the next screen focuses a field.
  useLayoutEffect(() => {
    if (!isScreenVisible) {
      dismissKeyboard();
    }
  }, [isScreenVisible, dismissKeyboard]);

  return pageViewRef;
}
