import {EditorView} from '@codemirror/view';

/** Inserts `text` as a key press would, so brackets and tags close. */
export function typeText(view, text) {
  const {state} = view;
  if (state.readOnly) {
    return;
  }
  const {from, to} = state.selection.main;
  const createInsertion = () =>
    state.update(state.replaceSelection(text), {
      userEvent: 'input.type',
      scrollIntoView: true,
    });
  const isHandled = state
    .facet(EditorView.inputHandler)
    .some(handleInput => handleInput(view, from, to, text, createInsertion));
  if (!isHandled) {
    view.dispatch(createInsertion());
  }
}
