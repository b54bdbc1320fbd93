import {useWindowDimensions} from 'react-native';

const MIN_PANES_WIDTH = 700;
const MIN_PANES_HEIGHT = 500;
const MIN_LARGE_FONT_SCALE = 1.3;

/**
 * Describes the window, not the device, so Split View and rotation work.
 * `isCompact` has one pane and a drawer, and no rail. With `isLargeText`, rows
 * stack what they would put side by side.
 */
export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isShort = height < MIN_PANES_HEIGHT;
  const isCompact = isShort || width < MIN_PANES_WIDTH;
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  return {width, height, fontScale, isShort, isCompact, isLargeText};
}
