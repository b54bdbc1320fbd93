import {useDrawerProgress} from '@react-navigation/drawer';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {useStyles} from './styles';

const SETTLED_PROGRESS = 0.98;

/** The drawer's background. The navigator always slides it, so under Reduce Motion it is invisible while it moves. */
export const DrawerSurface = ({children}) => {
  const styles = useStyles();
  const progress = useDrawerProgress();
  const reducesMotion = useReducedMotion();
  const visibilityStyle = useAnimatedStyle(
    () => ({
      opacity: reducesMotion && progress.value < SETTLED_PROGRESS ? 0 : 1,
    }),
    [reducesMotion, progress],
  );

  return (
    <Animated.View style={[styles.drawerSurface, visibilityStyle]}>
      {children}
    </Animated.View>
  );
};
