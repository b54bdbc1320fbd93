import {isolateHistory} from '@codemirror/commands';
import {StateEffect} from '@codemirror/state';
import {Decoration, EditorView, ViewPlugin} from '@codemirror/view';
import debounce from 'lodash.debounce';
import {withOpacity} from 'theme/tokens';
import {serializeError} from 'utils/AppError';
import {TO_APP, TO_PAGE} from '../protocol';
import {FindSession} from './FindSession';

const REFRESH_DELAY_MS = 100;

const setMarks = StateEffect.define();
const matchMark = Decoration.mark({class: 'find-match'});
const selectedMatchMark = Decoration.mark({
  class: 'find-match find-match-selected',
});

const marksPlugin = ViewPlugin.define(
  () => ({
    marks: Decoration.none,
    update({transactions, changes}) {
      const effect = transactions
        .flatMap(({effects}) => effects)
        .find(candidate => candidate.is(setMarks));
      this.marks = effect?.value ?? this.marks.map(changes);
    },
  }),
  {decorations: plugin => plugin.marks},
);

const createFindTheme = colors =>
  EditorView.theme({
    '.find-match': {
      backgroundColor: colors.pausedLineBackground,
      outline: `1px solid ${withOpacity(colors.warning, 0.45)}`,
      borderRadius: '2px',
    },
    '.find-match-selected': {outline: `2px solid ${colors.accent}`},
  });

/** Matches, marks and replaces for the app's find bar. */
export const findFeature = page => {
  const {view} = page;
  let session = null;

  function publishMatches(error) {
    const matches = session?.getMatches(view.state.doc) ?? [];
    const selectedIndex = session?.getSelectedIndex(view.state) ?? -1;
    const ranges = matches.map(({from, to}, index) =>
      (index === selectedIndex ? selectedMatchMark : matchMark).range(from, to),
    );
    view.dispatch({effects: setMarks.of(Decoration.set(ranges))});
    page.postToApp({
      type: TO_APP.findResult,
      matchCount: matches.length,
      position: selectedIndex + 1,
      error,
    });
  }
  const scheduleRefresh = debounce(
    () => session && publishMatches(),
    REFRESH_DELAY_MS,
  );

  function selectMatch(match) {
    if (match) {
      view.dispatch({
        selection: {anchor: match.from, head: match.to},
        effects: EditorView.scrollIntoView(match.from, {
          y: 'nearest',
          yMargin: 48,
          xMargin: 96,
        }),
      });
    }
    publishMatches();
    return true;
  }

  const findNext = () =>
    selectMatch(
      session?.findMatchAfter(view.state.doc, view.state.selection.main.to),
    );
  const findPrevious = () =>
    selectMatch(
      session?.findMatchBefore(view.state.doc, view.state.selection.main.from),
    );

  function setQuery({pattern, options}) {
    session = null;
    try {
      session = pattern === '' ? null : new FindSession(pattern, options);
    } catch (error) {
      publishMatches(serializeError(error));
      return;
    }
    selectMatch(
      session?.findMatchAfter(view.state.doc, view.state.selection.main.from),
    );
  }

  function replaceMatches({replacement, replacesAll}) {
    const {state} = view;
    if (!session || state.readOnly) {
      return;
    }
    const selectedIndex = session.getSelectedIndex(state);
    const changes = session
      .getMatches(state.doc)
      .filter((match, index) => replacesAll || index === selectedIndex)
      .map(match => session.createChange(match, replacement));
    view.dispatch({
      changes,
      userEvent: 'input.replace',
      annotations: isolateHistory.of('full'),
    });
    findNext();
  }

  return {
    extension: [
      marksPlugin,
      // A plugin is created each time a document is shown.
      ViewPlugin.define(() => {
        scheduleRefresh();
        return {
          update: update =>
            (update.docChanged || update.selectionSet) && scheduleRefresh(),
        };
      }),
    ],
    createThemedExtension: ({colors}) => createFindTheme(colors),
    commands: {findNext, findPrevious},
    messageHandlers: {
      [TO_PAGE.setFindQuery]: setQuery,
      [TO_PAGE.replaceMatches]: replaceMatches,
    },
  };
};
