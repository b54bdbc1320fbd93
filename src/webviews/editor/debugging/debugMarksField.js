import {RangeSet, StateEffect, StateField} from '@codemirror/state';
import {
  Decoration,
  EditorView,
  gutterLineClass,
  gutterWidgetClass,
} from '@codemirror/view';
import {mapBreakpoints, mapRunMark} from 'services/runner/mapLineThroughEdit';
import {ClassMarker} from '../ClassMarker';
import {createNoteDecoration, NoteWidget} from './createNoteDecoration';
import {getInlineValues} from './getInlineValues';

export const setDebugMarks = StateEffect.define();

const GUTTER_MARKERS = {
  enabled: new ClassMarker('breakpoint'),
  disabled: new ClassMarker('breakpoint breakpoint-disabled'),
  paused: new ClassMarker('run-paused'),
  error: new ClassMarker('run-error'),
};

// A file can be shorter than its stored lines after a change on disk.
const isInDocument = (doc, mark) => mark !== null && mark.line <= doc.lines;

function createGutterMarkers(doc, {breakpoints, runMark}) {
  const marks = breakpoints.map(({line, enabled}) => ({
    line,
    kind: enabled ? 'enabled' : 'disabled',
  }));
  return RangeSet.of(
    [...marks, runMark]
      .filter(mark => isInDocument(doc, mark))
      .map(({line, kind}) => GUTTER_MARKERS[kind].range(doc.line(line).from)),
    true,
  );
}

function createLineDecorations(doc, {runMark}) {
  if (!isInDocument(doc, runMark)) {
    return Decoration.none;
  }
  const {from, to, text} = doc.line(runMark.line);
  const note =
    runMark.kind === 'error'
      ? runMark.message
      : getInlineValues(text, runMark.variables);
  return Decoration.set([
    Decoration.line({class: `run-${runMark.kind}`}).range(from),
    ...(note ? [createNoteDecoration(runMark.kind, note).range(to)] : []),
  ]);
}

/** The marks that the app last sent. They follow edits by the app's own rule, so both sides agree. */
export const debugMarksField = StateField.define({
  create: () => ({breakpoints: [], runMark: null}),

  update(marks, {effects, docChanged, changes, startState, newDoc}) {
    const effect = effects.find(candidate => candidate.is(setDebugMarks));
    if (effect || !docChanged) {
      return effect?.value ?? marks;
    }
    const edit = {
      changeSet: changes,
      previousText: startState.doc,
      text: newDoc,
    };
    return {
      breakpoints: mapBreakpoints(marks.breakpoints, edit),
      runMark: mapRunMark(marks.runMark, edit),
    };
  },

  provide: field => [
    gutterWidgetClass.of((view, widget) =>
      widget instanceof NoteWidget ? GUTTER_MARKERS[widget.kind] : null,
    ),
    gutterLineClass.compute([field], state =>
      createGutterMarkers(state.doc, state.field(field)),
    ),
    EditorView.decorations.compute([field], state =>
      createLineDecorations(state.doc, state.field(field)),
    ),
  ],
});
