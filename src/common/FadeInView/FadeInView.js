import Animated, {useReducedMotion} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from 'theme/tokens';

// A layout animation (`entering`) would hide the view at first, which defeats a child's autoFocus in a browser.
const FADE_IN_STYLE = {
  animationName: {from: {opacity: 0}, to: {opacity: 1}},
  animationDuration: MOTION_DURATION_MS,
  animationTimingFunction: 'ease-out',
};

/** A View that fades in when it mounts, unless Reduce Motion is on. */
export const FadeInView = ({style, ...viewProps}) => (
  <Animated.View
    style={useReducedMotion() ? style : [style, FADE_IN_STYLE]}
    {...viewProps}
  />
);
