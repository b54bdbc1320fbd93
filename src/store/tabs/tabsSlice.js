import {createAction, createSlice} from '@reduxjs/toolkit';
import {
  filesChanged,
  projectClosed,
  projectOpened,
} from 'store/projects/projectsSlice';
import {getMovedPath, getPathKey, isSameOrDescendant} from 'utils/paths';

/** The payload is a list of paths. A tab with unsaved text is saved first, or asks. */
export const tabsCloseRequested = createAction('tabs/closeRequested');

const initialState = {
  paths: [],
  activePath: null,
  /** `TextDocument.getStatus()` of the tabs that have loaded, by `getPathKey`. */
  statusesByPath: {},
  /** Why the active tab could not load. */
  loadError: null,
  /** 1-based; `selectionLength` counts characters. */
  cursor: {line: 1, column: 1, selectionLength: 0},
  hasFocus: false,
};

function removeTabs(state, removedPaths) {
  const activeIndex = state.paths.indexOf(state.activePath);
  const isKept = path => !removedPaths.includes(path);
  if (!isKept(state.activePath)) {
    const candidates = [
      ...state.paths.slice(activeIndex),
      ...state.paths.slice(0, activeIndex).reverse(),
    ];
    state.activePath = candidates.find(isKept) ?? null;
    state.loadError = null;
  }
  state.paths = state.paths.filter(isKept);
  removedPaths.forEach(path => delete state.statusesByPath[getPathKey(path)]);
}

function moveTabs(state, previousPath, newPath) {
  const getNewPath = path => getMovedPath(path, previousPath, newPath);
  state.paths = [...new Set(state.paths.map(getNewPath))];
  state.activePath &&= getNewPath(state.activePath);
  state.statusesByPath = Object.fromEntries(
    Object.entries(state.statusesByPath).map(([key, status]) => [
      getMovedPath(key, getPathKey(previousPath), getPathKey(newPath)),
      status,
    ]),
  );
}

const tabsSlice = createSlice({
  name: 'tabs',
  initialState,
  reducers: {
    /**
     * Opens or activates a tab and shows the editor. The payload is `{path}`, and optionally the
     * 1-based `line`, `column` and `length` of a range to select, and `takesFocus`.
     */
    fileOpenRequested: (state, {payload: {path}}) => {
      if (!state.paths.includes(path)) {
        state.paths.push(path);
      }
      state.activePath = path;
      state.loadError = null;
    },
    tabsClosed: (state, {payload: paths}) => removeTabs(state, paths),
    tabLoadFailed: (state, {payload: error}) => {
      state.loadError = error;
    },
    documentStatusChanged: (state, {payload: {path, status}}) => {
      if (state.paths.includes(path)) {
        state.statusesByPath[getPathKey(path)] = status;
      }
    },
    cursorMoved: (state, {payload}) => {
      Object.assign(state.cursor, payload);
    },
    editorFocusChanged: (state, {payload: hasFocus}) => {
      state.hasFocus = hasFocus;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(projectOpened, (state, {payload}) => ({
        ...initialState,
        paths: payload.tabPaths,
        activePath: payload.activePath,
      }))
      .addCase(projectClosed, () => initialState)
      .addCase(filesChanged, (state, {payload: change}) => {
        if (change.type === 'moved') {
          moveTabs(state, change.previousPath, change.path);
        } else if (change.type === 'deleted') {
          // A tab with unsaved text stays, marked "Deleted on disk".
          const isRemoved = path =>
            isSameOrDescendant(path, change.path) &&
            !state.statusesByPath[getPathKey(path)]?.isDirty;
          removeTabs(state, state.paths.filter(isRemoved));
        }
      }),
});

export const {
  fileOpenRequested,
  tabsClosed,
  tabLoadFailed,
  documentStatusChanged,
  cursorMoved,
  editorFocusChanged,
} = tabsSlice.actions;
export default tabsSlice.reducer;
