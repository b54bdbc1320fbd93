import {forceParsing, language} from '@codemirror/language';
import {ViewPlugin} from '@codemirror/view';

export const PARSE_SLICE_MS = 25;
// Lets the browser paint the change before the first slice.
const FIRST_SLICE_DELAY_MS = 60;
// A slice between two keystrokes would delay the second.
const TYPING_PAUSE_MS = 250;

/**
 * Parses up to the end of the viewport in slices. CodeMirror's own background
 * parser stops after a time budget, before the end of a large file.
 */
export const viewportParser = ViewPlugin.fromClass(
  class {
    constructor(view) {
      this.view = view;
      this.scheduleSlice(FIRST_SLICE_DELAY_MS);
    }

    update({docChanged, viewportChanged, startState, state}) {
      const isLanguageChanged =
        startState.facet(language) !== state.facet(language);
      if (docChanged) {
        this.scheduleSlice(TYPING_PAUSE_MS);
      } else if (viewportChanged || isLanguageChanged) {
        this.scheduleSlice(FIRST_SLICE_DELAY_MS);
      }
    }

    scheduleSlice(delayMs) {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.parseSlice(), delayMs);
    }

    parseSlice() {
      const {view} = this;
      if (
        view.state.facet(language) &&
        !forceParsing(view, view.viewport.to, PARSE_SLICE_MS)
      ) {
        this.scheduleSlice(0);
      }
    }

    destroy() {
      clearTimeout(this.timer);
    }
  },
);
