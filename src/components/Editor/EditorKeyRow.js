import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {KeyRow} from 'common/KeyRow/KeyRow';
import {useCommandItems} from 'hooks/useCommandItems';
import {useIsKeyboardFloating} from 'hooks/useIsKeyboardFloating';
import {useDismissKeyboard, useKeyboard} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {
  selectActiveLanguageId,
  selectEditorHasFocus,
} from 'store/tabs/tabsSelectors';
import {getKeyRowSymbols} from './keyRowSymbols';

// This many symbols come before the less frequent commands, so that a phone shows them without scrolling.
const LEADING_SYMBOL_COUNT = 5;

export const EditorKeyRow = () => {
  const {t} = useTranslation();
  const {editor} = useServices();
  const keyboard = useKeyboard();
  const isKeyboardFloating = useIsKeyboardFloating();
  const dismissKeyboard = useDismissKeyboard();
  const hasFocus = useSelector(selectEditorHasFocus);
  const languageId = useSelector(selectActiveLanguageId);
  const getCommandItem = useCommandItems();
  if (!hasFocus || !(keyboard.isOnScreen || isKeyboardFloating)) {
    return null;
  }

  const getRepeatingKey = commandId => ({
    ...getCommandItem(commandId),
    repeats: true,
  });
  const symbolKeys = getKeyRowSymbols(languageId).map(symbol => ({
    label: symbol,
    onPress: () => editor.typeText(symbol),
  }));
  const keys = [
    getCommandItem('indent'),
    ...['undo', 'cursorLeft', 'cursorRight'].map(getRepeatingKey),
    ...symbolKeys.slice(0, LEADING_SYMBOL_COUNT),
    ...['cursorUp', 'cursorDown', 'redo'].map(getRepeatingKey),
    getCommandItem('outdent'),
    getCommandItem('toggleComment'),
    ...symbolKeys.slice(LEADING_SYMBOL_COUNT),
  ];

  return (
    <KeyRow
      label={t('editor.keyRow')}
      keys={keys}
      pinnedKey={{
        label: t('editor.dismissKeyboard'),
        icon: 'keyboard-close-outline',
        onPress: dismissKeyboard,
      }}
    />
  );
};
