import {Pressable, StyleSheet} from 'react-native';

/**
 * The base of every control: a role, a label and pressed feedback.
 * `onOpenMenu(anchor)` runs on a long press or secondary click, with the `{x, y}` window position.
 */
export const Touchable = ({
  role = 'button',
  label,
  disabled = false,
  onOpenMenu,
  style,
  ...pressableProps
}) => {
  const openMenu = event => {
    event.preventDefault();
    onOpenMenu(getEventAnchor(event));
  };
  const menuProps = onOpenMenu && {
    onLongPress: openMenu,
    onContextMenu: openMenu,
    delayLongPress: LONG_PRESS_DELAY_MS,
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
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
