import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Header} from 'common/Header/Header';
import {useIsTypingInShortWindow} from 'hooks/useIsTypingInShortWindow';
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
  const showsHeader = !useIsTypingInShortWindow();

  return (
    <>
      {showsHeader && (
        <Header title={t('navigation.Terminal')}>
          <ClearButton />
        </Header>
      )}
      <TerminalView />
    </>
  );
};
