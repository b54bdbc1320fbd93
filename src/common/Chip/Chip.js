import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

/** A small read-only label. `color` is a palette key. */
export const Chip = ({
  label,
  icon,
  color = 'textMuted',
  variant = 'small',
  maxFontSizeMultiplier,
  style,
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.chip, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant={variant}
        weight={variant === 'code' ? 'code' : 'medium'}
        color={color}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

/** A chip that is on or off. `role` is "radio" in a group of filters. */
export const ToggleChip = ({
  role = 'checkbox',
  label,
  icon,
  isChecked,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={label}
      style={styles.target}
      onPress={onPress}>
      <Chip
        label={label}
        icon={icon}
        variant="label"
        color={isChecked ? 'onAccent' : 'textMuted'}
        style={[styles.toggle, isChecked && styles.checked]}
      />
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  chip: {
    minHeight: 24,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBackground,
  },
  label: {flexShrink: 1},
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  toggle: {minHeight: 32, justifyContent: 'center', paddingHorizontal: 12},
  checked: {backgroundColor: colors.accentFill},
}));
