import {clamp} from 'utils/clamp';

export const MIN_PANE_SIZES = {side: 200, right: 300, bottom: 120};

export const MIN_EDITOR_WIDTH = 320;
const MIN_EDITOR_WIDTH_BETWEEN_PANES = 560;

/**
 * Returns the `{side, right}` widths of the panes beside the editor; 0 is hidden.
 * Two open panes shrink to leave the editor 560 pt; if they cannot, only `preferredPosition` shows.
 */
export function getPaneWidths({
  availableWidth,
  panes,
  sizes,
  preferredPosition,
}) {
  const sharedWidth = availableWidth - MIN_EDITOR_WIDTH_BETWEEN_PANES;
  const fitWidth = (position, maximum) =>
    clamp(sizes[position], MIN_PANE_SIZES[position], maximum);

  if (
    panes.side &&
    panes.right &&
    sharedWidth >= MIN_PANE_SIZES.side + MIN_PANE_SIZES.right
  ) {
    const right = fitWidth('right', sharedWidth - MIN_PANE_SIZES.side);
    return {right, side: fitWidth('side', sharedWidth - right)};
  }
  const position = [preferredPosition, 'side', 'right'].find(
    candidate => panes[candidate],
  );
  return {
    side: 0,
    right: 0,
    ...(position && {
      [position]: fitWidth(position, availableWidth - MIN_EDITOR_WIDTH),
    }),
  };
}
