import {useEffect, useEffectEvent} from 'react';
import {useServices} from './useServices';

/**
 * Takes the hardware key combinations of `{notation: handler}` while `isEnabled`,
 * wherever the focus is. The notation is CodeMirror's, as in "Mod-Shift-p".
 */
export function useHardwareShortcuts(handlersByNotation, isEnabled = true) {
  const {hardwareKeys} = useServices();
  const handleShortcut = useEffectEvent(notation =>
    handlersByNotation[notation]?.(),
  );
  const notationList = isEnabled
    ? Object.keys(handlersByNotation).join(' ')
    : '';

  useEffect(() => {
    const entries = notationList
      .split(' ')
      .filter(Boolean)
      .map(notation => [notation, () => handleShortcut(notation)]);
    return hardwareKeys.addShortcuts(Object.fromEntries(entries));
  }, [hardwareKeys, notationList]);
}
