import {useEditorWidth} from 'navigation/useEditorWidth';

const MIN_TWO_COLUMN_WIDTH = 640;

/** Returns whether the Run panel fits only one view at a time. */
export function useIsPanelNarrow() {
  return useEditorWidth() < MIN_TWO_COLUMN_WIDTH;
}
