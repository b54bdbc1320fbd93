import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useKeyboard} from 'hooks/useKeyboard';
import {COLORS} from 'theme/colors';
import {createStyles} from 'theme/createStyles';
import {
  MOTION_DURATION_MS,
  OVERLAY_SHADOW,
  RADIUS,
  TOUCH_TARGET,
} from 'theme/tokens';

// Clears the terminal's command line and key row, the tallest pair of bottom bars.
const BOTTOM_OFFSET = 112;

// The toast is dark in both themes.
const TOAST_COLORS = COLORS.dark;

const ToastCard = ({message, action, isError, onHide}) => {
  const styles = useStyles();
  const runAction = () => {
    onHide();
    action.onPress();
  };

  return (
    <View role="alert" style={styles.card}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        size={20}
        color={isError ? TOAST_COLORS.danger : TOAST_COLORS.success}
      />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={runAction}>
          <AppText variant="label" weight="semiBold" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const TOAST_CONFIG = {
  success: ({isVisible, hide, props}) =>
    isVisible && <ToastCard {...props} onHide={hide} />,
};

/** Where toasts appear. A Modal covers the root view, so each Overlay has its own. */
export const ToastView = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  // Toast reads `bottomOffset` once per message, so the container follows the keyboard.
  return (
    <View
      style={[
        styles.container,
        {bottom: Math.max(insets.bottom, keyboard.height)},
      ]}>
      <Toast
        config={TOAST_CONFIG}
        animationConfig={{type: 'timing', duration: durationMs}}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={BOTTOM_OFFSET}
      />
    </View>
  );
};

const useStyles = createStyles(() => ({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: 480,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: TOAST_COLORS.border,
    borderRadius: RADIUS.control,
    backgroundColor: TOAST_COLORS.surfaceRaised,
    boxShadow: OVERLAY_SHADOW,
  },
  message: {flexShrink: 1, paddingVertical: 12, color: TOAST_COLORS.text},
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: {color: TOAST_COLORS.accentText},
}));
