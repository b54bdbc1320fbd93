import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useHardwareShortcuts} from 'hooks/useHardwareShortcuts';
import {useKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {createLine} from 'services/shell/screen/lineEditing';
import {
  selectIsFocusPending,
  selectIsTerminalUnused,
} from 'store/terminal/terminalSelectors';
import {
  focusApplied,
  lineReplaced,
  submitRequested,
  terminalShown,
} from 'store/terminal/terminalSlice';
import {CommandInput} from './CommandInput';
import {KEY_ACTIONS} from './keyActions';
import {ScrollbackList} from './ScrollbackList';
import {HORIZONTAL_PADDING, useStyles} from './styles';
import {TerminalKeyRow} from './TerminalKeyRow';
import {useTerminalFont} from './useTerminalFont';
import {Welcome} from './Welcome';

/** The scrollback, the input and the key row, for the phone's screen and the tablet's pane. */
export const TerminalView = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();
  const keyboard = useKeyboard();
  const {characterWidth} = useTerminalFont();
  const isOnScreen = useIsFocused();
  const isFocusPending = useSelector(selectIsFocusPending);
  const isUnused = useSelector(selectIsTerminalUnused);
  const inputRef = useRef(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [width, setWidth] = useState(0);

  // A floating keyboard reports no height; a hardware one reports its shortcut bar.
  const hasHardwareKeyboard = keyboard.height > 0 && !keyboard.isOnScreen;
  const showsKeyRow = isCompact || (hasFocus && !hasHardwareKeyboard);

  const focusInput = useCallback(() => inputRef.current.focus(), []);
  const submitLine = () => {
    const columnCount = Math.floor(
      (width - 2 * HORIZONTAL_PADDING) / characterWidth,
    );
    dispatch(submitRequested({columnCount}));
  };
  const runCommand = commandLine => {
    dispatch(lineReplaced(createLine(commandLine)));
    submitLine();
  };

  useEffect(() => {
    dispatch(terminalShown());
  }, [dispatch]);

  useEffect(() => {
    if (!isOnScreen) {
      inputRef.current.blur();
    } else if (isFocusPending) {
      focusInput();
      dispatch(focusApplied());
    }
  }, [isOnScreen, isFocusPending, focusInput, dispatch]);

  useHardwareShortcuts(
    Object.fromEntries(
      Object.entries(KEY_ACTIONS).map(([notation, action]) => [
        notation,
        () => dispatch(action),
      ]),
    ),
    hasFocus,
  );

  return (
    <View
      style={[styles.fill, isCompact && styles.screenBody]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {isUnused ? (
        <Welcome onRunCommand={runCommand} />
      ) : (
        <ScrollbackList onFocusInput={focusInput} />
      )}
      <CommandInput
        ref={inputRef}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        onSubmitEditing={submitLine}
      />
      {showsKeyRow && <TerminalKeyRow />}
    </View>
  );
};
