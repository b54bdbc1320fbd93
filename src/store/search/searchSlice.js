import {createAction, createSlice} from '@reduxjs/toolkit';
import {projectClosed} from 'store/projects/projectsSlice';

/** The payload is a list of results, each with the matches to replace. */
export const replaceRequested = createAction('search/replaceRequested');
export const replaceCancelRequested = createAction(
  'search/replaceCancelRequested',
);
export const replaceUndoRequested = createAction('search/replaceUndoRequested');

const NO_RESULTS = {
  /** `{path, order, matches}` of ProjectSearch. */
  results: [],
  /** Null until a search ends. */
  summary: null,
  error: null,
};

const initialState = {
  ...NO_RESULTS,
  query: {
    text: '',
    globs: '',
    isCaseSensitive: false,
    isWholeWord: false,
    isRegex: false,
  },
  replacement: '',
  isSearching: false,
  collapsedPaths: [],
  isPaneVisible: false,
  isReplaceVisible: false,
  isFilterVisible: false,
  isFocusRequested: false,
  /** From 0 to 1 during a replacement or its undo, and otherwise null. */
  replaceProgress: null,
  /** `{isUndo, matchCount, fileCount, failures}` of the last replacement or undo. */
  replaceOutcome: null,
};

const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    /** The payload holds the changed fields of the query. */
    queryChanged: (state, {payload}) => {
      Object.assign(state.query, payload);
      state.isSearching = state.query.text !== '';
      state.collapsedPaths = [];
      if (!state.isSearching) {
        Object.assign(state, NO_RESULTS);
      }
    },
    /** With `{keepsResults}`, the shown results stay until the new ones are complete. */
    searchRequested: state => {
      state.isSearching = state.query.text !== '';
    },
    searchStarted: state => ({...state, ...NO_RESULTS}),
    resultsFound: (state, {payload: results}) => {
      state.results = results;
    },
    searchFinished: (state, {payload: {results, summary}}) => {
      Object.assign(state, {results, summary, error: null, isSearching: false});
    },
    searchFailed: (state, {payload: error}) => {
      Object.assign(state, NO_RESULTS, {error, isSearching: false});
    },
    resultToggled: (state, {payload: path}) => {
      state.collapsedPaths = state.collapsedPaths.includes(path)
        ? state.collapsedPaths.filter(value => value !== path)
        : [...state.collapsedPaths, path];
    },
    /** The payload holds `replacement`, `isFocusRequested` or an `is...Visible` flag. */
    searchPaneChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
    replaceProgressed: (state, {payload: fraction}) => {
      state.replaceProgress = fraction;
    },
    /** The payload is the outcome, or null to show none. */
    replaceEnded: (state, {payload: outcome}) => {
      state.replaceProgress = null;
      state.replaceOutcome = outcome;
    },
  },
  extraReducers: builder => builder.addCase(projectClosed, () => initialState),
});

export const {
  queryChanged,
  searchRequested,
  searchStarted,
  resultsFound,
  searchFinished,
  searchFailed,
  resultToggled,
  searchPaneChanged,
  replaceProgressed,
  replaceEnded,
} = searchSlice.actions;
export default searchSlice.reducer;
