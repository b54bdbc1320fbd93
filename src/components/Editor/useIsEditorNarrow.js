import {useLayout} from 'hooks/useLayout';
import {useEditorWidth} from 'navigation/useEditorWidth';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {clamp} from 'utils/clamp';

const MIN_FULL_BARS_WIDTH = 560;

/** Returns whether the bars of the editor column fit only their main items. */
export function useIsEditorNarrow() {
  const barScale = clamp(useLayout().fontScale, 1, MAX_BAR_FONT_SCALE);
  return useEditorWidth() < MIN_FULL_BARS_WIDTH * barScale;
}
