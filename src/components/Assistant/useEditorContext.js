import throttle from 'lodash.throttle';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {getDocumentContext} from 'services/ai/fileContext';
import {selectActivePath, selectHasActiveText} from 'store/tabs/tabsSelectors';

// Typing in the editor must not render the composer on every keystroke.
const UPDATE_INTERVAL_MS = 250;
const EDITOR_EVENTS = ['selectionChanged', 'documentShown'];

/** Returns what a question would include about the active file, or null. */
export function useEditorContext() {
  const {editor} = useServices();
  const path = useSelector(selectActivePath);
  const hasText = useSelector(selectHasActiveText);
  const [context, setContext] = useState(null);

  useEffect(() => {
    const updateContext = throttle(
      () => setContext(getDocumentContext(editor.activeDocument)),
      UPDATE_INTERVAL_MS,
    );
    updateContext();
    EDITOR_EVENTS.forEach(eventName => editor.on(eventName, updateContext));
    return () => {
      EDITOR_EVENTS.forEach(eventName => editor.off(eventName, updateContext));
      updateContext.cancel();
    };
  }, [editor, path, hasText]);

  return hasText ? context : null;
}
