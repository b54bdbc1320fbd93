import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {useCommandHandler} from 'hooks/useCommandHandler';
import {useLayout} from 'hooks/useLayout';
import {ROUTES} from 'navigation/routes';
import {selectPanes} from 'store/layout/layoutSelectors';
import {destinationRequested, paneClosed} from 'store/layout/layoutSlice';

/** Shows or hides the terminal pane. On a phone only its command remains, and opens the screen. */
export const TerminalButton = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();
  const isOpen =
    useSelector(selectPanes).bottom === ROUTES.terminal && !isCompact;

  const toggleTerminal = () =>
    dispatch(
      isOpen
        ? paneClosed('bottom')
        : destinationRequested({route: ROUTES.terminal}),
    );
  useCommandHandler('toggleTerminal', toggleTerminal);

  return (
    !isCompact && (
      <IconButton
        icon="console"
        label={t('navigation.Terminal')}
        aria-expanded={isOpen}
        color={isOpen ? 'accentText' : 'textMuted'}
        onPress={toggleTerminal}
      />
    )
  );
};
