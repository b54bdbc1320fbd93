import {Platform, TextInput} from 'react-native';
import {TEXT_STYLES} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';
import {useAutoFocus} from './useAutoFocus';

/** A themed TextInput without a frame. It corrects nothing unless `isProse` is set. */
export const PlainTextInput = ({
  ref,
  label,
  variant = 'body',
  isProse = false,
  autoFocus = false,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const {name, colors} = useTheme();
  const focusProps = useAutoFocus(ref, autoFocus);
  // A lineHeight on a single-line iOS field pushes the text off centre.
  const {lineHeight, ...textStyle} = TEXT_STYLES[variant];

  return (
    <TextInput
      aria-label={label}
      autoCapitalize={isProse ? 'sentences' : 'none'}
      autoCorrect={isProse}
      spellCheck={isProse}
      keyboardAppearance={name}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionColor={Platform.select({ios: colors.accent})}
      disableFullscreenUI
      style={[
        styles.input,
        textStyle,
        inputProps.multiline && [styles.multilineInput, {lineHeight}],
        style,
      ]}
      {...focusProps}
      {...inputProps}
    />
  );
};
