import {EditorView} from '@codemirror/view';
import {clampFontSize} from 'services/settings/fontSizes';
import {TO_APP} from '../protocol';

const getTouchDistance = ({touches: [first, second]}) =>
  Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);

function listenToPinch(page) {
  let pinch = null;

  window.addEventListener('touchstart', event => {
    const {fontSize} = page.settings;
    pinch =
      event.touches.length === 2
        ? {distance: getTouchDistance(event), fontSize}
        : null;
  });
  window.addEventListener('touchmove', event => {
    if (pinch && event.touches.length === 2) {
      const fontSize = clampFontSize(
        (pinch.fontSize * getTouchDistance(event)) / pinch.distance,
      );
      if (fontSize !== page.settings.fontSize) {
        page.postToApp({type: TO_APP.fontSize, fontSize});
      }
    }
  });
}

// The WebView shrinks when the keyboard opens.
function keepCursorVisible({view}) {
  window.addEventListener('resize', () => {
    if (view.hasFocus) {
      view.dispatch({
        effects: EditorView.scrollIntoView(view.state.selection.main.head),
      });
    }
  });
}

export const touchFeature = page => {
  listenToPinch(page);
  keepCursorVisible(page);
  return {extension: EditorView.scrollMargins.of(() => ({top: 8, bottom: 24}))};
};
