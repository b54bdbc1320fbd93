import {Annotation, EditorState, Prec, Transaction} from '@codemirror/state';
import {EditorView} from '@codemirror/view';

// From this length on, CodeMirror renders only a part of a line.
const MIN_CLIPPED_LINE_LENGTH = 4000;

const scrollDeferredAnnotation = Annotation.define();

const isTyping = transaction =>
  transaction.isUserEvent('input.type') || transaction.isUserEvent('delete');

const hasClippedLine = view =>
  view.viewportLineBlocks.some(line => line.length >= MIN_CLIPPED_LINE_LENGTH);

const deferScroll = transaction => ({
  changes: transaction.changes,
  selection: transaction.selection,
  effects: transaction.effects,
  userEvent: transaction.annotation(Transaction.userEvent),
  annotations: scrollDeferredAnnotation.of(true),
});

function isCursorVisible(view) {
  const cursor = view.coordsAtPos(view.state.selection.main.head);
  const bounds = view.scrollDOM.getBoundingClientRect();
  const margins = view.state
    .facet(EditorView.scrollMargins)
    .map(getMargins => getMargins(view));
  const getMargin = side =>
    Math.max(0, ...margins.map(margin => margin?.[side] ?? 0));
  return (
    cursor !== null &&
    cursor.top >= bounds.top + getMargin('top') &&
    cursor.bottom <= bounds.bottom - getMargin('bottom') &&
    cursor.left >= bounds.left + getMargin('left') &&
    cursor.right < bounds.left + view.scrollDOM.clientWidth
  );
}

/**
 * Near a very long line, typing scrolls only if the cursor is out of view. A
 * pending scroll makes CodeMirror 6.45 clip that line around the cursor's
 * position even when the cursor is on another line, so each keystroke would
 * render it twice.
 */
export const scrollOnlyWhenHidden = page => [
  // The highest filter runs last, after automatic indentation.
  Prec.highest(
    EditorState.transactionFilter.of(transaction =>
      transaction.scrollIntoView &&
      isTyping(transaction) &&
      hasClippedLine(page.view)
        ? deferScroll(transaction)
        : transaction,
    ),
  ),
  EditorView.updateListener.of(({view, transactions}) => {
    const isDeferred = transactions.some(transaction =>
      transaction.annotation(scrollDeferredAnnotation),
    );
    if (isDeferred && !isCursorVisible(view)) {
      view.dispatch({scrollIntoView: true});
    }
  }),
];
