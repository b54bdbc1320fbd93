import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {FadeInView} from 'common/FadeInView/FadeInView';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import {createStyles} from 'theme/createStyles';
import {TOUCH_TARGET} from 'theme/tokens';

// With less room than this at the default text size, the actions go under the message.
const MIN_MESSAGE_WIDTH = 180;

const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A full-width notice. `tone` is "info", "warning" or "danger"; `actions` are `{label, onPress}`. */
export const Banner = ({
  tone = 'info',
  icon = ICONS[tone],
  message,
  actions = [],
  style,
}) => {
  const styles = useStyles();
  const flexBasis = MIN_MESSAGE_WIDTH * useLayout().fontScale;

  return (
    <FadeInView role="alert" style={[styles.banner, styles[tone], style]}>
      <View style={[styles.messageRow, {flexBasis}]}>
        <Icon name={icon} size={18} color={tone} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(({label, onPress}) => (
          <Touchable
            key={label}
            label={label}
            style={styles.action}
            onPress={onPress}>
            <AppText variant="label" weight="semiBold" color={tone}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FadeInView>
  );
};

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 16,
    paddingRight: 4,
  },
  info: {backgroundColor: colors.selectionBackground},
  warning: {backgroundColor: colors.pausedLineBackground},
  danger: {backgroundColor: colors.diffRemovedBackground},
  messageRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingRight: 8,
  },
  message: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
}));
