import {createAction, createSlice} from '@reduxjs/toolkit';

export const projectsRefreshRequested = createAction(
  'projects/refreshRequested',
);
/** `{projectId, path?}`; `path` is a file to open. */
export const projectOpenRequested = createAction('projects/openRequested');
/** The payload is the project id. */
export const projectDeleteRequested = createAction('projects/deleteRequested');
/** `{pickedDirectory, name}` */
export const projectImportRequested = createAction('projects/importRequested');
/** The payload is the transfer id. */
export const transferCancelRequested = createAction(
  'projects/transferCancelRequested',
);
/** `{projectId, type, path, previousPath?}`: a change that the app made in the open project. */
export const filesChanged = createAction('projects/filesChanged');

const projectsSlice = createSlice({
  name: 'projects',
  initialState: {
    /** Null until the first scan ends. */
    items: null,
    loadError: null,
    openProjectId: null,
    /** Projects being imported or cloned: `{id, name, icon, label, fraction}`. */
    transfers: [],
  },
  reducers: {
    projectsLoaded: (state, {payload: items}) => {
      state.items = items;
      state.loadError = null;
    },
    projectsLoadFailed: (state, {payload: error}) => {
      state.loadError = error;
    },
    /** `{projectId, tabPaths, activePath, expandedPaths}` */
    projectOpened: (state, {payload}) => {
      state.openProjectId = payload.projectId;
    },
    projectClosed: state => {
      state.openProjectId = null;
    },
    transferStarted: (state, {payload}) => {
      state.transfers.push(payload);
    },
    transferProgressed: (state, {payload}) => {
      Object.assign(
        state.transfers.find(({id}) => id === payload.id),
        payload,
      );
    },
    transferEnded: (state, {payload: transferId}) => {
      state.transfers = state.transfers.filter(({id}) => id !== transferId);
    },
  },
});

export const {
  projectsLoaded,
  projectsLoadFailed,
  projectOpened,
  projectClosed,
  transferStarted,
  transferProgressed,
  transferEnded,
} = projectsSlice.actions;
export default projectsSlice.reducer;
