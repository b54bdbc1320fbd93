import {getLanguageById} from 'languages/languages';
import {
  selectActiveLanguageId,
  selectActivePath,
  selectCursor,
  selectHasActiveText,
} from 'store/tabs/tabsSelectors';

const NO_PROBLEMS = [];

export const selectIsActiveFileChecked = state =>
  selectHasActiveText(state) &&
  getLanguageById(selectActiveLanguageId(state)).isChecked;

/** Returns the problems of the active file. */
export const selectProblems = state =>
  selectIsActiveFileChecked(state) &&
  state.problems.path === selectActivePath(state)
    ? state.problems.problems
    : NO_PROBLEMS;

export const selectCursorLineProblem = state =>
  selectProblems(state).find(({line}) => line === selectCursor(state).line);
