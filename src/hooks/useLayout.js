import {useWindowDimensions} from 'react-native';

const MIN_PANES_WIDTH = 700;
const MIN_PANES_HEIGHT = 500;

/**
 * Describes the window, not the device, so Split View and rotation work.
 * `isCompact` has one pane and a drawer, and no rail.
 */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const isShort = height < MIN_PANES_HEIGHT;
  const isCompact = isShort || width < MIN_PANES_WIDTH;
  return {width, height, isShort, isCompact};
}
