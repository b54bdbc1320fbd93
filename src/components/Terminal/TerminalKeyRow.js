import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {KeyRow} from 'common/KeyRow/KeyRow';
import {useIsTypingInShortWindow} from 'hooks/useIsTypingInShortWindow';
import {useDismissKeyboard, useKeyboard} from 'hooks/useKeyboard';
import {selectIsControlActive} from 'store/terminal/terminalSelectors';
import {
  controlChanged,
  lineEdited,
  symbolInserted,
} from 'store/terminal/terminalSlice';
import {CONTROL_LETTERS, KEY_ACTIONS} from './keyActions';

const SYMBOLS = [...'|-/.*>"\'&;<_~\\'];

const ARROW_ACTIONS = {
  left: lineEdited('moveLeft'),
  up: KEY_ACTIONS.ArrowUp,
  down: KEY_ACTIONS.ArrowDown,
  right: lineEdited('moveRight'),
};

export const TerminalKeyRow = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isControlActive = useSelector(selectIsControlActive);
  const keyboard = useKeyboard();
  // A short window hides the header while typing, so this key is the way out.
  const pinsHideKey = useIsTypingInShortWindow();
  const dismissKeyboard = useDismissKeyboard();
  const createKey = (label, action) => ({
    label,
    onPress: () => dispatch(action),
  });

  const arrowKeys = Object.entries(ARROW_ACTIONS).map(([name, action]) => ({
    ...createKey(t(`terminal.keys.${name}`), action),
    icon: `arrow-${name}`,
    repeats: true,
  }));
  const symbolKeys = SYMBOLS.map(symbol =>
    createKey(symbol, symbolInserted(symbol)),
  );
  const controlKeys = CONTROL_LETTERS.map(letter =>
    createKey(`^${letter.toUpperCase()}`, KEY_ACTIONS[`Ctrl-${letter}`]),
  );
  const hideKeyboardKey = {
    label: t('editor.dismissKeyboard'),
    icon: 'keyboard-close-outline',
    onPress: dismissKeyboard,
  };
  const keys = [
    createKey(t('terminal.keys.tab'), KEY_ACTIONS.Tab),
    {
      ...createKey(
        t('terminal.keys.control'),
        controlChanged(!isControlActive),
      ),
      isActive: isControlActive,
    },
    createKey(t('terminal.keys.escape'), KEY_ACTIONS.Escape),
    ...(isControlActive ? controlKeys : [...arrowKeys, ...symbolKeys]),
    ...(keyboard.isOnScreen && !pinsHideKey ? [hideKeyboardKey] : []),
  ];

  return (
    <KeyRow
      label={t('terminal.keyRow')}
      keys={keys}
      pinnedKey={pinsHideKey && hideKeyboardKey}
    />
  );
};
