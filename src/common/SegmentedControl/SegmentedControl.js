import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Touchable} from 'common/Touchable/Touchable';
import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

// At this scale, Git's four tabs just fit a 320 pt window.
const MAX_FONT_SCALE = 1.2;

/** Picks one of `options` (`{value, label}`). With `isTabList`, the options are tabs, not radio buttons. */
export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  isTabList = false,
  style,
}) => {
  const styles = useStyles();

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const roleProps = isTabList
          ? {role: 'tab', 'aria-selected': isSelected}
          : {role: 'radio', 'aria-checked': isSelected};
        return (
          <Touchable
            key={option.value}
            label={option.label}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
            {...roleProps}>
            <AppText
              variant="label"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
  segment: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 3,
    borderColor: colors.inputBackground,
    borderRadius: RADIUS.control,
  },
  selectedSegment: {backgroundColor: colors.surface},
}));
