import {useLayout} from 'hooks/useLayout';
import {usePaneWidths} from 'navigation/usePaneWidths';
import {RAIL_WIDTH} from 'theme/tokens';

const MIN_TWO_COLUMN_WIDTH = 640;

/** Returns whether the Run panel fits only one view at a time. */
export function useIsPanelNarrow() {
  const {width, isCompact} = useLayout();
  const {side, right} = usePaneWidths();
  return (
    width - (isCompact ? 0 : RAIL_WIDTH) - side - right < MIN_TWO_COLUMN_WIDTH
  );
}
