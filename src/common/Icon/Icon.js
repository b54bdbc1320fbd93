import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'theme/useTheme';

/** A decorative icon. `color` is a palette key or a literal colour. */
export const Icon = ({name, size = 22, color = 'textMuted', style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};
