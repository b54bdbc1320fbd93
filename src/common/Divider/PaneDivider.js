import {useRef} from 'react';
import {View} from 'react-native';
import {createStyles} from 'theme/createStyles';
import {clamp} from 'utils/clamp';

const HANDLE_SIZE = 16;
const ACCESSIBILITY_STEP = 40;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * The draggable line on the `edge` ("left", "right" or "top") of a pane of
 * `size`. While dragging it calls `onResize(newSize)`, within `minSize` and `maxSize`.
 */
export const PaneDivider = ({
  label,
  edge,
  size,
  minSize,
  maxSize,
  onResize,
}) => {
  const styles = useStyles();
  const dragStartRef = useRef(null);
  const isHorizontal = edge === 'top';

  const resizePane = newSize => onResize(clamp(newSize, minSize, maxSize));
  const getOutwardPosition = ({nativeEvent}) => {
    const position = isHorizontal ? nativeEvent.pageY : nativeEvent.pageX;
    return edge === 'right' ? position : -position;
  };
  const startDrag = event => {
    dragStartRef.current = {size, position: getOutwardPosition(event)};
  };
  const continueDrag = event => {
    const dragStart = dragStartRef.current;
    resizePane(dragStart.size + getOutwardPosition(event) - dragStart.position);
  };
  const stepSize = ({nativeEvent}) =>
    resizePane(
      size +
        (nativeEvent.actionName === 'increment'
          ? ACCESSIBILITY_STEP
          : -ACCESSIBILITY_STEP),
    );

  return (
    <View
      style={[
        styles.line,
        isHorizontal ? styles.horizontalLine : styles.verticalLine,
      ]}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait, so VoiceOver could not step it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minSize}
        aria-valuemax={Math.round(maxSize)}
        aria-valuenow={Math.round(size)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSize}
        style={[
          styles.handle,
          isHorizontal ? styles.horizontalHandle : styles.verticalHandle,
        ]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
      />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  line: {zIndex: 1, backgroundColor: colors.border},
  horizontalLine: {height: 1},
  verticalLine: {width: 1},
  handle: {position: 'absolute', userSelect: 'none'},
  horizontalHandle: {
    left: 0,
    right: 0,
    top: -HANDLE_SIZE / 2,
    height: HANDLE_SIZE,
  },
  verticalHandle: {
    top: 0,
    bottom: 0,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
  },
}));
