import {lazy, Suspense} from 'react';
import {useEventListener} from 'hooks/useEventListener';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';

const SnippetForm = lazy(async () => ({
  default: (await import('./SnippetForm')).SnippetForm,
}));

/**
 * Shows the form on "snippetFormRequested", with `{initialSnippet, onSaved}`. It is
 * outside the Snippets pane, which a rotation or a resized window can unmount.
 */
export const SnippetFormHost = () => {
  const {subject: request, isVisible, key, open, close} = useOverlayState();
  useEventListener(useServices().events, 'snippetFormRequested', open);

  return (
    <Suspense>
      {request && (
        <SnippetForm
          key={key}
          {...request}
          isVisible={isVisible}
          onClose={close}
        />
      )}
    </Suspense>
  );
};
