import {indentMore} from '@codemirror/commands';
import {indentUnit} from '@codemirror/language';
import {countColumn, EditorSelection} from '@codemirror/state';

/** Indents the selected lines, or with only cursors, advances each to the next tab stop. */
export function insertIndentation({state, dispatch}) {
  if (state.readOnly || state.selection.ranges.some(range => !range.empty)) {
    return indentMore({state, dispatch});
  }
  const unit = state.facet(indentUnit);
  const changes = state.changeByRange(({head}) => {
    const line = state.doc.lineAt(head);
    const column = countColumn(line.text, state.tabSize, head - line.from);
    const insert = unit === '\t' ? unit : unit.slice(column % unit.length);
    return {
      changes: {from: head, insert},
      range: EditorSelection.cursor(head + insert.length),
    };
  });
  dispatch(
    state.update(changes, {userEvent: 'input.indent', scrollIntoView: true}),
  );
  return true;
}
