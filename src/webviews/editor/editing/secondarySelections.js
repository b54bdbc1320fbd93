import {Decoration, EditorView, layer, RectangleMarker} from '@codemirror/view';

const selectionMark = Decoration.mark({class: 'secondary-selection'});

const getSecondaryRanges = ({selection}) =>
  selection.ranges.filter(range => range !== selection.main);

/**
 * Draws the selections other than the main one. CodeMirror's drawSelection would
 * also replace the main one, and with it the system's handles and loupe.
 */
export const secondarySelections = [
  EditorView.decorations.compute(['selection'], state =>
    Decoration.set(
      getSecondaryRanges(state)
        .filter(range => !range.empty)
        .map(({from, to}) => selectionMark.range(from, to)),
    ),
  ),
  layer({
    above: true,
    update: update => update.docChanged || update.selectionSet,
    markers: view =>
      getSecondaryRanges(view.state)
        .filter(range => range.empty)
        .flatMap(range =>
          RectangleMarker.forRange(view, 'secondary-cursor', range),
        ),
  }),
];

export function createSecondarySelectionTheme(colors) {
  return EditorView.theme({
    '.secondary-selection': {backgroundColor: colors.selectionBackground},
    '.secondary-cursor': {
      borderLeft: `2px solid ${colors.accent}`,
      pointerEvents: 'none',
    },
  });
}
