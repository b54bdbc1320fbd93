import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Header} from 'common/Header/Header';
import {useKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {clearRequested} from 'store/terminal/terminalSlice';
import {TerminalView} from './TerminalView';

export const ClearButton = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <IconButton
      icon="broom"
      label={t('terminal.clear')}
      onPress={() => dispatch(clearRequested())}
    />
  );
};

export const TerminalScreen = () => {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const keyboard = useKeyboard();

  return (
    <>
      {!(isShort && keyboard.isOnScreen) && (
        <Header title={t('navigation.Terminal')}>
          <ClearButton />
        </Header>
      )}
      <TerminalView />
    </>
  );
};
