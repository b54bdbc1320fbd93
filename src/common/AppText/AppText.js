import {Text} from 'react-native';
import {FONTS, TEXT_STYLES} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';

/** `variant` is a key of TEXT_STYLES, `weight` a key of FONTS, and `color` a palette key. */
export const AppText = ({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  const themeStyle = {
    color: colors[color],
    fontFamily: weight ? FONTS[weight] : TEXT_STYLES[variant].fontFamily,
  };
  return (
    <Text style={[TEXT_STYLES[variant], themeStyle, style]} {...textProps} />
  );
};
