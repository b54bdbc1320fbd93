import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {PlainTextInput} from 'common/TextField/PlainTextInput';
import {findTypedCharacter} from 'services/shell/screen/lineEditing';
import {
  selectInputLine,
  selectIsCommandRunning,
  selectIsControlActive,
  selectIsSelectionPending,
  selectWorkingDirectory,
} from 'store/terminal/terminalSelectors';
import {
  interruptRequested,
  selectionChanged,
  textTyped,
} from 'store/terminal/terminalSlice';
import {useTheme} from 'theme/useTheme';
import {KEY_ACTIONS} from './keyActions';
import {DirectoryName, PROMPT_SYMBOL} from './Prompt';
import {useStyles} from './styles';
import {useTerminalFont} from './useTerminalFont';

export const CommandInput = inputProps => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const {textStyle} = useTerminalFont();
  const {text, start, end} = useSelector(selectInputLine);
  const isSelectionPending = useSelector(selectIsSelectionPending);
  const isControlActive = useSelector(selectIsControlActive);
  const isRunning = useSelector(selectIsCommandRunning);
  const workingDirectory = useSelector(selectWorkingDirectory);

  const handleTextChange = newText => {
    const letter = isControlActive && findTypedCharacter(text, newText);
    const controlAction = letter && KEY_ACTIONS[`Ctrl-${letter.toLowerCase()}`];
    dispatch(controlAction || textTyped(newText));
  };

  return (
    <View style={styles.inputRow}>
      <DirectoryName
        directory={workingDirectory}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={[textStyle, styles.prompt]}
      />
      <AppText aria-hidden variant="code" color="textMuted" style={textStyle}>
        {` ${PROMPT_SYMBOL}`}
      </AppText>
      <PlainTextInput
        label={t('terminal.input')}
        variant="code"
        value={text}
        // A selection that is always controlled disturbs input methods such as Hangul.
        selection={isSelectionPending ? {start, end} : undefined}
        autoComplete="off"
        smartInsertDelete={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        style={[styles.input, {fontSize: textStyle.fontSize}]}
        onChangeText={handleTextChange}
        onSelectionChange={event =>
          dispatch(selectionChanged(event.nativeEvent.selection))
        }
        {...inputProps}
      />
      {isRunning && (
        <>
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.textMuted}
          />
          <IconButton
            icon="stop-circle-outline"
            color="danger"
            label={t('terminal.stop')}
            onPress={() => dispatch(interruptRequested())}
          />
        </>
      )}
    </View>
  );
};
