import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

/** A 44 pt button. `variant` is optional and takes Button's values. */
export const IconButton = ({
  icon,
  color,
  size,
  variant,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.iconButton, styles[variant], style]}
      {...touchableProps}>
      <Icon
        name={icon}
        size={size}
        color={variant === 'primary' ? 'onAccent' : color}
      />
    </Touchable>
  );
};
