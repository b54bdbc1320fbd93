import {useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {focusTracker} from 'common/Overlay/focusTracker';

/**
 * The base of every control: a role, a label and pressed feedback.
 * `onOpenMenu(anchor)` runs on a long press or secondary click, with the `{x, y}` window position.
 * An overlay that the control opens returns the focus to it.
 */
export const Touchable = ({
  role = 'button',
  label,
  disabled = false,
  dimsWhenDisabled = true,
  onPress,
  onOpenMenu,
  style,
  ...pressableProps
}) => {
  const controlRef = useRef(null);

  const handlePress = event => {
    focusTracker.recordPress(controlRef);
    onPress?.(event);
  };
  const openMenu = event => {
    event.preventDefault();
    focusTracker.recordPress(controlRef);
    onOpenMenu(getEventAnchor(event));
  };
  const menuProps = onOpenMenu && {
    onLongPress: openMenu,
    onContextMenu: openMenu,
    delayLongPress: LONG_PRESS_DELAY_MS,
  };

  return (
    <Pressable
      ref={controlRef}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
      onPress={handlePress}
      {...menuProps}
      {...pressableProps}
    />
  );
};

const LONG_PRESS_DELAY_MS = 400;

/** Returns the window position of a press event, at which a popover opens. */
export function getEventAnchor(event) {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  return pageX ? {x: pageX, y: pageY} : null;
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
