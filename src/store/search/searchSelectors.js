import {createSelector} from '@reduxjs/toolkit';

export const selectSearch = state => state.search;
export const selectSearchQuery = state => state.search.query;
export const selectSearchResults = state => state.search.results;

export const selectCanReplace = ({search}) =>
  !search.isSearching &&
  search.replaceProgress === null &&
  search.results.length > 0;

export const countMatches = results =>
  results.reduce((count, result) => count + result.matches.length, 0);

/** The list's rows: `{result, isCollapsed}` for a file, and `{result, match}` below it. */
export const selectSearchRows = createSelector(
  [selectSearchResults, state => state.search.collapsedPaths],
  (results, collapsedPaths) =>
    results.flatMap(result => {
      const isCollapsed = collapsedPaths.includes(result.path);
      const matches = isCollapsed ? [] : result.matches;
      return [
        {result, isCollapsed},
        ...matches.map(match => ({result, match})),
      ];
    }),
);
