import {useEditorWidth} from 'navigation/useEditorWidth';

const MIN_FULL_BARS_WIDTH = 560;

/** Returns whether the bars of the editor column fit only their main items. */
export function useIsEditorNarrow() {
  return useEditorWidth() < MIN_FULL_BARS_WIDTH;
}
