import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useLayout} from 'hooks/useLayout';
import {
  selectPanes,
  selectPaneSizes,
  selectPreferredPosition,
} from 'store/layout/layoutSelectors';
import {RAIL_WIDTH} from 'theme/tokens';
import {getPaneWidths} from './getPaneWidths';

/** Returns the `{side, right}` widths of the panes beside the editor; 0 is hidden. */
export function usePaneWidths() {
  const {width, isCompact} = useLayout();
  const insets = useSafeAreaInsets();
  const panes = useSelector(selectPanes);
  const sizes = useSelector(selectPaneSizes);
  const preferredPosition = useSelector(selectPreferredPosition);
  const availableWidth = width - RAIL_WIDTH - insets.left - insets.right;
  return isCompact
    ? {side: 0, right: 0}
    : getPaneWidths({availableWidth, panes, sizes, preferredPosition});
}
