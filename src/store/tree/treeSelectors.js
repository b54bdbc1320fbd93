import {createSelector} from '@reduxjs/toolkit';
import {selectTabPaths} from 'store/tabs/tabsSelectors';
import {getParentPath, getPathKey} from 'utils/paths';

const selectEntriesByDirectory = state => state.tree.entriesByDirectory;

export const selectExpandedPaths = state => state.tree.expandedPaths;
export const selectTreeLoadError = state => state.tree.loadError;

/** Returns the directory's sorted entries, or undefined until it has been read. */
export const selectDirectoryEntries = (state, path) =>
  state.tree.entriesByDirectory[getPathKey(path)];

/** The visible rows in order, as `{name, path, isDirectory, depth, isExpanded}`. */
export const selectTreeRows = createSelector(
  [selectEntriesByDirectory, selectExpandedPaths],
  (entriesByDirectory, expandedPaths) => {
    const expandedPathSet = new Set(expandedPaths);
    const rows = [];

    function addRows(directoryPath, depth) {
      for (const entry of entriesByDirectory[getPathKey(directoryPath)] ?? []) {
        const isExpanded = entry.isDirectory && expandedPathSet.has(entry.path);
        rows.push({...entry, depth, isExpanded});
        if (isExpanded) {
          addRows(entry.path, depth + 1);
        }
      }
    }

    addRows('', 0);
    return rows;
  },
);

/** The directories that the poll reads: the root, expanded rows, and those of open tabs. */
export const selectWatchedDirectories = createSelector(
  [selectTreeRows, selectTabPaths],
  (rows, tabPaths) => [
    ...new Set([
      '',
      ...rows.filter(row => row.isExpanded).map(row => row.path),
      ...tabPaths.map(getParentPath),
    ]),
  ],
);
