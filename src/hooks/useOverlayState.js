import {useCallback, useState} from 'react';

/**
 * State for a menu or dialog about one `subject`. The subject outlives `close`,
 * so the content stays while the overlay animates out. `key` changes with each
 * `open`, which resets a form that uses it.
 */
export function useOverlayState() {
  const [state, setState] = useState({isVisible: false, subject: null, key: 0});
  const open = useCallback(
    subject => setState(({key}) => ({isVisible: true, subject, key: key + 1})),
    [],
  );
  const close = useCallback(
    () => setState(previous => ({...previous, isVisible: false})),
    [],
  );
  return {...state, open, close};
}
