import {RangeSet, StateEffect, StateField} from '@codemirror/state';
import {gutterLineClass, ViewPlugin} from '@codemirror/view';
import {computeDiff} from 'services/diff/computeDiff';
import {ClassMarker} from '../ClassMarker';
import {gitStateField} from './gitState';

const TYPING_DEBOUNCE_MS = 250;

const ADDED = new ClassMarker('cm-git-added');
const MODIFIED = new ClassMarker('cm-git-modified');
const DELETED_ABOVE = new ClassMarker('cm-git-deleted');

/** Resolves with a RangeSet that marks the lines of the Text `doc` that differ from `baseText`. */
export async function computeChangeMarkers(baseText, doc) {
  const {changes} = await computeDiff(baseText, doc.toString());
  const ranges = [];
  for (const {oldStart, oldEnd, newStart, newEnd} of changes) {
    if (newStart === newEnd) {
      ranges.push(
        DELETED_ABOVE.range(doc.line(Math.min(newStart + 1, doc.lines)).from),
      );
    }
    for (let index = newStart; index < newEnd; index++) {
      ranges.push(
        (oldStart === oldEnd ? ADDED : MODIFIED).range(
          doc.line(index + 1).from,
        ),
      );
    }
  }
  return RangeSet.of(ranges);
}

const setMarkers = StateEffect.define();

const markersField = StateField.define({
  create: () => RangeSet.empty,
  update: (markers, {effects, changes}) =>
    effects.find(effect => effect.is(setMarkers))?.value ??
    markers.map(changes),
  provide: field => gutterLineClass.from(field),
});

class MarkerUpdater {
  constructor(view) {
    this.view = view;
    this.scheduleUpdate(0);
  }

  update({docChanged, startState, state}) {
    if (startState.field(gitStateField) !== state.field(gitStateField)) {
      this.scheduleUpdate(0);
    } else if (docChanged && state.field(gitStateField).baseText !== null) {
      this.scheduleUpdate(TYPING_DEBOUNCE_MS);
    }
  }

  scheduleUpdate(delayMs) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.updateMarkers(), delayMs);
  }

  async updateMarkers() {
    const {timer} = this;
    const {state} = this.view;
    const {baseText} = state.field(gitStateField);
    const markers =
      baseText === null
        ? RangeSet.empty
        : await computeChangeMarkers(baseText, state.doc);
    const isCurrent = timer === this.timer;
    if (isCurrent && markers.size + state.field(markersField).size > 0) {
      this.view.dispatch({effects: setMarkers.of(markers)});
    }
  }

  destroy() {
    clearTimeout(this.timer);
    this.timer = null;
  }
}

/** Marks added, modified and deleted lines in the gutter, and follows typing. */
export const changedLines = [markersField, ViewPlugin.fromClass(MarkerUpdater)];
