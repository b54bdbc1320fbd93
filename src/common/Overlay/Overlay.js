import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastView} from 'common/Toast/ToastView';
import {useKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {MOTION_DURATION_MS} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {clamp} from 'utils/clamp';
import {OverlayOpeningContext} from './OverlayOpeningContext';
import {useStyles} from './styles';
import {useModalCallbacks} from './useModalCallbacks';
import {useFocusRestoration} from './useOverlayFocus';
import {useOverlayPhase} from './useOverlayPhase';

const WINDOW_MARGIN = 12;

// The default omits upside-down portrait, which would rotate an iPad that is held that way.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const OverlayContent = ({
  label,
  anchor,
  width,
  isFullHeight,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const [cardHeight, setCardHeight] = useState(0);
  const bottomInset = Math.max(keyboard.height, insets.bottom) + WINDOW_MARGIN;
  const topInset = insets.top + WINDOW_MARGIN;

  const sheetStyle = [styles.sheet, {paddingBottom: bottomInset}];
  const dialogStyle = [styles.dialog, {width, marginBottom: bottomInset}];
  const popoverStyle = anchor && [
    styles.popover,
    {
      width,
      maxHeight: layout.height - topInset - bottomInset,
      left: clamp(
        anchor.x,
        WINDOW_MARGIN,
        layout.width - width - WINDOW_MARGIN,
      ),
      top: clamp(
        anchor.y + WINDOW_MARGIN,
        topInset,
        layout.height - cardHeight - bottomInset,
      ),
    },
  ];

  return (
    <View
      style={[
        styles.frame,
        layout.isCompact && styles.sheetFrame,
        {paddingTop: topInset},
      ]}>
      <View
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
        style={[
          styles.card,
          layout.isCompact ? sheetStyle : (popoverStyle ?? dialogStyle),
          isFullHeight &&
            (layout.isCompact
              ? styles.fullHeightSheet
              : styles.fullHeightDialog),
        ]}>
        {layout.isCompact && <View style={styles.grabber} />}
        {children}
      </View>
    </View>
  );
};

/**
 * A bottom sheet in the compact layout; otherwise a centred dialog, or a
 * popover at `anchor`. Children unmount while another overlay covers this one,
 * so form state belongs in the parent. `isFullHeight` gives a list a fixed height.
 * `onHidden` runs once the overlay is gone, when a system sheet can be presented.
 * The focus then returns to where it was, unless `onHidden` moves it.
 */
export const Overlay = ({
  isVisible,
  onClose,
  onHidden,
  width = 440,
  ...contentProps
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const layout = useLayout();
  const {isCompact} = layout;
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  const {phase, finishHiding} = useOverlayPhase(isVisible);
  const [closeCount, setCloseCount] = useState(0);
  const {isOpening, callbacks} = useModalCallbacks(phase, () => {
    finishHiding();
    if (!isVisible) {
      setCloseCount(count => count + 1);
    }
  });

  useFocusRestoration(isVisible || phase !== 'hidden');

  // An effect runs after the Modal has unmounted, so `onHidden` can move the focus.
  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (closeCount > 0) {
      notifyHidden();
    }
  }, [closeCount]);

  if (phase === 'hidden') {
    return null;
  }

  // A Pressable is focusable, and would get the focus before the content.
  const backdrop = (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onClose}
    />
  );

  return (
    <Modal
      aria-label={contentProps.label}
      isVisible={phase === 'visible'}
      animationIn={isCompact ? 'slideInUp' : 'fadeIn'}
      animationOut={isCompact ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={contentProps.anchor && !isCompact ? 0.1 : 0.5}
      // react-native-modal does not follow a resized window by itself.
      deviceWidth={layout.width}
      deviceHeight={layout.height}
      customBackdrop={backdrop}
      supportedOrientations={ORIENTATIONS}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
      onBackButtonPress={onClose}
      {...callbacks}>
      <OverlayOpeningContext value={isOpening}>
        <OverlayContent width={width} onClose={onClose} {...contentProps} />
      </OverlayOpeningContext>
      {phase === 'visible' && <ToastView />}
    </Modal>
  );
};
