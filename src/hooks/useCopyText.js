import {useCallback} from 'react';
import {useServices} from './useServices';

/** Returns `copyText(text, toastMessage)`, which puts `text` on the clipboard and says so. */
export function useCopyText() {
  const {nativeModules, prompts} = useServices();

  return useCallback(
    (text, toastMessage) => {
      nativeModules.clipboard.setString(text);
      prompts.showToast(toastMessage);
    },
    [nativeModules, prompts],
  );
}
