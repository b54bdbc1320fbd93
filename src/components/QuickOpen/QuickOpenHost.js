import {Suspense, lazy} from 'react';
import {useCommandHandler} from 'hooks/useCommandHandler';
import {useOverlayState} from 'hooks/useOverlayState';

const QuickOpenDialog = lazy(async () => ({
  default: (await import('./QuickOpenDialog')).QuickOpenDialog,
}));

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
      <Suspense>
        <QuickOpenDialog
          key={key}
          initialQuery={initialQuery}
          isVisible={isVisible}
          onClose={close}
        />
      </Suspense>
    )
  );
};
