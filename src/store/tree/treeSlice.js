import {createAction, createSlice} from '@reduxjs/toolkit';
import {
  filesChanged,
  projectClosed,
  projectOpened,
} from 'store/projects/projectsSlice';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {
  getAncestorPaths,
  getMovedPath,
  getPathKey,
  isSameOrDescendant,
} from 'utils/paths';

/** Each payload is the entry's path. */
export const entryDeleteRequested = createAction('tree/deleteRequested');
export const entryDuplicateRequested = createAction('tree/duplicateRequested');
export const treeRefreshRequested = createAction('tree/refreshRequested');

const initialState = {
  /** Sorted `{name, path, isDirectory}` lists by the `getPathKey` of their directory. */
  entriesByDirectory: {},
  expandedPaths: [],
  loadError: null,
};

function expandAncestors(state, path) {
  const collapsedPaths = getAncestorPaths(path).filter(
    ancestor => !state.expandedPaths.includes(ancestor),
  );
  state.expandedPaths.push(...collapsedPaths);
}

const treeSlice = createSlice({
  name: 'tree',
  initialState,
  reducers: {
    directoryLoaded: (state, {payload: {path, entries}}) => {
      state.entriesByDirectory[getPathKey(path)] = entries;
    },
    treeLoadFailed: (state, {payload: error}) => {
      state.loadError = error;
    },
    directoryToggled: (state, {payload: path}) => {
      state.expandedPaths = state.expandedPaths.includes(path)
        ? state.expandedPaths.filter(expandedPath => expandedPath !== path)
        : [...state.expandedPaths, path];
    },
    entryRevealed: (state, {payload: path}) => expandAncestors(state, path),
  },
  extraReducers: builder =>
    builder
      .addCase(projectOpened, (state, {payload}) => ({
        ...initialState,
        expandedPaths: payload.expandedPaths,
      }))
      .addCase(projectClosed, () => initialState)
      .addCase(fileOpenRequested, (state, {payload}) =>
        expandAncestors(state, payload.path),
      )
      .addCase(filesChanged, (state, {payload: {type, path, previousPath}}) => {
        if (type === 'moved') {
          state.expandedPaths = state.expandedPaths.map(expandedPath =>
            getMovedPath(expandedPath, previousPath, path),
          );
        } else if (type === 'deleted') {
          state.expandedPaths = state.expandedPaths.filter(
            expandedPath => !isSameOrDescendant(expandedPath, path),
          );
        }
      }),
});

export const {
  directoryLoaded,
  treeLoadFailed,
  directoryToggled,
  entryRevealed,
} = treeSlice.actions;
export default treeSlice.reducer;
