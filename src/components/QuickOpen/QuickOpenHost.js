import {useCommandHandler} from 'hooks/useCommandHandler';
import {useOverlayState} from 'hooks/useOverlayState';
// Not lazy: text typed right after the shortcut would reach the file while the dialog loads.
import {QuickOpenDialog} from './QuickOpenDialog';

/** Opens quick open or the command palette from any screen. */
export const QuickOpenHost = () => {
  const {
    subject: initialQuery,
    isVisible,
    key,
    open,
    close,
  } = useOverlayState();
  useCommandHandler('quickOpen', () => open(''));
  useCommandHandler('showCommands', () => open('>'));
  useCommandHandler('goToSymbol', () => open('@'));

  return (
    key > 0 && (
      <QuickOpenDialog
        key={key}
        initialQuery={initialQuery}
        isVisible={isVisible}
        onClose={close}
      />
    )
  );
};
