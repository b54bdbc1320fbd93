import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useStyles} from './styles';

/** A one-line button whose `text` may be shorter than its `label`, or empty. */
export const HeaderButton = ({
  icon,
  text,
  isPrimary,
  hasMenu,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      style={[
        styles.headerButton,
        isPrimary && styles.primaryHeaderButton,
        style,
      ]}
      {...touchableProps}>
      <Icon name={icon} size={18} color={color} />
      {text !== '' && (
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
      )}
      {hasMenu && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
};
