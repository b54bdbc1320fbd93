import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useStyles} from './styles';

/** A one-line button with an optional `icon`. `text` defaults to `label`. */
export const HeaderButton = ({
  icon,
  label,
  text = label,
  isPrimary,
  hasMenu,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      style={[
        styles.headerButton,
        isPrimary && styles.primaryHeaderButton,
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}

      <AppText
        variant="label"
        weight="semiBold"
        color={color}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.shrink}>
        {text}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
};
