import {createLazyComponent} from 'common/Lazy/createLazyComponent';
import {useEventListener} from 'hooks/useEventListener';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';

const SnippetForm = createLazyComponent(
  () => import('./SnippetForm'),
  'SnippetForm',
  {fallback: null},
);

/**
 * Shows the form on "snippetFormRequested", with `{initialSnippet, onSaved}`. It is
 * outside the Snippets pane, which a rotation or a resized window can unmount.
 */
export const SnippetFormHost = () => {
  const {subject: request, isVisible, key, open, close} = useOverlayState();
  useEventListener(useServices().events, 'snippetFormRequested', open);

  return (
    request && (
      <SnippetForm
        key={key}
        {...request}
        isVisible={isVisible}
        onClose={close}
      />
    )
  );
};
