import {isolateHistory} from '@codemirror/commands';
import {Decoration, EditorView, WidgetType} from '@codemirror/view';
import {findConflictBlocks, getResolutionChange} from './conflictBlocks';
import {gitStateField} from './gitState';

const SIDES_BY_PHRASE = {
  'Accept current': ['current'],
  'Accept incoming': ['incoming'],
  'Accept both': ['current', 'incoming'],
};

function acceptSides(view, position, sides) {
  const {doc} = view.state;
  const lineNumber = doc.lineAt(position).number;
  const block = findConflictBlocks(doc.iterLines()).find(
    ({startLine}) => startLine === lineNumber,
  );
  const changes = getResolutionChange(doc, block, sides);
  view.dispatch({
    changes,
    selection: {anchor: changes.from},
    annotations: isolateHistory.of('full'),
  });
}

class ConflictActionsWidget extends WidgetType {
  toDOM(view) {
    const container = document.createElement('div');
    container.className = 'cm-conflict-actions';
    for (const [phrase, sides] of Object.entries(SIDES_BY_PHRASE)) {
      const button = document.createElement('button');
      button.textContent = view.state.phrase(phrase);
      button.className = `cm-conflict-accept-${sides.join('-')}`;
      // Taking the focus would open the on-screen keyboard.
      button.onmousedown = event => event.preventDefault();
      button.onclick = () => acceptSides(view, view.posAtDOM(container), sides);
      container.append(button);
    }
    return container;
  }
}

const ACTIONS_DECORATION = Decoration.widget({
  widget: new ConflictActionsWidget(),
  block: true,
  side: -1,
});
const CURRENT_LINE = Decoration.line({class: 'cm-conflict-current'});
const INCOMING_LINE = Decoration.line({class: 'cm-conflict-incoming'});
const MARKER_LINE = Decoration.line({class: 'cm-conflict-marker'});

function decorateBlock(
  doc,
  {startLine, currentEndLine, separatorLine, endLine},
) {
  const ranges = [ACTIONS_DECORATION.range(doc.line(startLine).from)];
  for (let lineNumber = startLine; lineNumber <= endLine; lineNumber++) {
    const {from} = doc.line(lineNumber);
    if (lineNumber < currentEndLine || lineNumber > separatorLine) {
      ranges.push(
        (lineNumber < currentEndLine ? CURRENT_LINE : INCOMING_LINE).range(
          from,
        ),
      );
    }
    if (
      [startLine, currentEndLine, separatorLine, endLine].includes(lineNumber)
    ) {
      ranges.push(MARKER_LINE.range(from));
    }
  }
  return ranges;
}

/** Tints the two sides of each conflict, and puts the Accept buttons above it. */
export const conflictDecorations = EditorView.decorations.compute(
  ['doc', gitStateField],
  state => {
    const blocks = state.field(gitStateField).isConflicted
      ? findConflictBlocks(state.doc.iterLines())
      : [];
    return Decoration.set(
      blocks.flatMap(block => decorateBlock(state.doc, block)),
      true,
    );
  },
);
