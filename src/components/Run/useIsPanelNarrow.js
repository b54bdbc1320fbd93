import {usePanelWidth} from 'components/Editor/usePanelWidth';

const MIN_TWO_COLUMN_WIDTH = 640;

/** Returns whether the Run panel fits only one view at a time. */
export function useIsPanelNarrow() {
  return usePanelWidth() < MIN_TWO_COLUMN_WIDTH;
}
