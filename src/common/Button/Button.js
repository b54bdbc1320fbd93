import {ActivityIndicator} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'text',
  plain: 'accentText',
  danger: 'surface',
};

/** `variant` is "primary", "secondary", "tonal", "plain" or "danger". */
export const Button = ({
  label,
  icon,
  iconColor,
  variant = 'secondary',
  isBusy = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      label={label}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isBusy && (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      )}
      {icon && !isBusy && (
        <Icon name={icon} size={18} color={iconColor ?? color} />
      )}
      <AppText
        variant="label"
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};
