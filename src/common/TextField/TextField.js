import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {PlainTextInput} from './PlainTextInput';
import {useStyles} from './styles';

/** A labelled field with its `error` or `hint` text underneath. `accessory` sits inside, at the end. */
export const TextField = ({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  accessory,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" weight="medium">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error && styles.invalidFrame,
        ]}>
        {icon && <Icon name={icon} size={20} />}
        <PlainTextInput
          label={label}
          style={[styles.framedInput, inputStyle]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {accessory}
      </View>
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'textMuted'}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
};
