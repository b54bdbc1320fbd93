import {forEachDiagnostic} from '@codemirror/lint';
import {RangeSet, StateField} from '@codemirror/state';
import {EditorView, gutterLineClass} from '@codemirror/view';
import {ClassMarker} from '../ClassMarker';

const PROBLEM_MARKER = new ClassMarker('problem-line');

function buildMarkers(state) {
  const lineStarts = new Set();
  forEachDiagnostic(state, (_, from) =>
    lineStarts.add(state.doc.lineAt(from).from),
  );
  return RangeSet.of(
    [...lineStarts].map(from => PROBLEM_MARKER.range(from)),
    true,
  );
}

/** Puts the icon in the padding of the line numbers, so that it takes no width from the code. */
export const problemGutter = StateField.define({
  create: () => RangeSet.empty,
  update: (markers, {docChanged, effects, state}) =>
    docChanged || effects.length > 0 ? buildMarkers(state) : markers,
  provide: field => gutterLineClass.from(field),
});

function createIconUrl({danger, editorBackground}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 14 14">
    <circle cx="7" cy="7" r="7" fill="${danger}"/>
    <path d="M7 3.2v4.6M7 9.2v1.6" stroke="${editorBackground}" stroke-width="1.6"/>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

export const createProblemTheme = colors =>
  EditorView.theme({
    '.cm-lineNumbers .problem-line': {
      backgroundImage: createIconUrl(colors),
      backgroundPosition: '5px calc(0.8em - 6.5px)',
      backgroundRepeat: 'no-repeat',
      backgroundSize: '13px',
    },
    '.cm-lintRange-error': {
      backgroundImage: 'none',
      textDecorationLine: 'underline',
      textDecorationStyle: 'wavy',
      textDecorationColor: colors.danger,
      textDecorationSkipInk: 'none',
      textUnderlineOffset: '3px',
    },
  });
