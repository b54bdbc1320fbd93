import {EditorView, ViewPlugin} from '@codemirror/view';
import {debugMarksField} from './debugMarksField';

/** Scrolls back to the paused or failed line when the Run panel takes height from the editor. */
export const keepRunMarkVisible = ViewPlugin.define(view => {
  let previousHeight = 0;
  const observer = new ResizeObserver(([{contentRect}]) => {
    const {runMark} = view.state.field(debugMarksField);
    const {doc, selection} = view.state;
    const cursorLine = doc.lineAt(selection.main.head);
    if (
      contentRect.height < previousHeight &&
      runMark?.line === cursorLine.number
    ) {
      view.dispatch({
        effects: EditorView.scrollIntoView(cursorLine.from, {
          y: 'center',
        }),
      });
    }
    previousHeight = contentRect.height;
  });
  observer.observe(view.scrollDOM);
  return {destroy: () => observer.disconnect()};
});
