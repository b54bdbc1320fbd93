import {useLayout} from 'hooks/useLayout';
import {RAIL_WIDTH} from 'theme/tokens';
import {usePaneWidths} from './usePaneWidths';

/** Returns the width that the rail and the open panes leave to the editor column. */
export function useEditorWidth() {
  const {width, isCompact} = useLayout();
  const {side, right} = usePaneWidths();
  return width - (isCompact ? 0 : RAIL_WIDTH) - side - right;
}
