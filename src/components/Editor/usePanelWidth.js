import {useLayout} from 'hooks/useLayout';
import {useEditorWidth} from 'navigation/useEditorWidth';

const SIDE_BY_SIDE_FRACTION = 0.45;
const MIN_SIDE_BY_SIDE_WIDTH = 320;

/** Returns the width of the bottom panel, which a short window has beside the code. */
export function usePanelWidth() {
  const {isShort} = useLayout();
  const editorWidth = useEditorWidth();
  return isShort
    ? Math.max(MIN_SIDE_BY_SIDE_WIDTH, editorWidth * SIDE_BY_SIDE_FRACTION)
    : editorWidth;
}
