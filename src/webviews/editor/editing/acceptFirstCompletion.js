import {
  acceptCompletion,
  completionStatus,
  moveCompletionSelection,
  selectedCompletion,
} from '@codemirror/autocomplete';
import {EditorView} from '@codemirror/view';

const waitingViews = new WeakSet();

/**
 * Accepts the selected completion, or else the first. After each keystroke the
 * open list is briefly disabled while it refreshes; the command then waits for it.
 */
export function acceptFirstCompletion(view) {
  if (view.dom.querySelector('.cm-tooltip-autocomplete-disabled')) {
    waitingViews.add(view);
    return true;
  }
  if (!selectedCompletion(view.state)) {
    moveCompletionSelection(true)(view);
  }
  return acceptCompletion(view);
}

/** Finishes a waiting `acceptFirstCompletion`, unless the user has typed since. */
export const deferredAcceptance = EditorView.updateListener.of(
  ({view, state, docChanged}) => {
    const isRefreshing = completionStatus(state) === 'pending';
    if (
      (docChanged || !isRefreshing) &&
      waitingViews.delete(view) &&
      !docChanged
    ) {
      acceptFirstCompletion(view);
    }
  },
);
