import {createAction, createSlice} from '@reduxjs/toolkit';

/** Reads the settings and availability again, and syncs if the cloud is in use. */
export const cloudRefreshRequested = createAction('cloud/refreshRequested');
/** Sync now. The payload is a project id, or undefined for every project. */
export const syncRequested = createAction('cloud/syncRequested');
/** The payload is the new value of the Cloud sync setting. */
export const syncToggleRequested = createAction('cloud/toggleRequested');
/** `{projectId, storage}` */
export const projectMoveRequested = createAction('cloud/projectMoveRequested');
export const moveCancelRequested = createAction('cloud/moveCancelRequested');
export const syncDirectoryChangeRequested = createAction(
  'cloud/syncDirectoryChangeRequested',
);
/** The payload is the id of a paused project. */
export const deletionReviewRequested = createAction(
  'cloud/deletionReviewRequested',
);
/** `{conflictPath, keepsCopy, isConfirmed?}`, in the open project. */
export const conflictResolutionRequested = createAction(
  'cloud/conflictResolutionRequested',
);

const cloudSlice = createSlice({
  name: 'cloud',
  initialState: {
    /** Null until the first lookup ends. */
    isAvailable: null,
    isEnabled: false,
    syncDirectoryName: null,
    /** A failure that belongs to no project on this device. */
    syncError: null,
    isSyncRunning: false,
    /** The statuses that CloudService reports. */
    statusByProjectId: {},
    /** `{isRunning, storage, name, number, count, fraction}` of the current or last move. */
    move: null,
    /** `{id, isVisible, conflictPath}` of the current or last comparison. */
    comparison: null,
  },
  reducers: {
    cloudStateChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
    statusChanged: (state, {payload: {projectId, status}}) => {
      state.statusByProjectId[projectId] = status;
    },
    moveProgressed: (state, {payload}) => {
      state.move = {...state.move, ...payload};
    },
    comparisonOpened: (state, {payload: conflictPath}) => {
      state.comparison = {
        id: (state.comparison?.id ?? 0) + 1,
        isVisible: true,
        conflictPath,
      };
    },
    comparisonClosed: state => {
      state.comparison.isVisible = false;
    },
  },
});

export const {
  cloudStateChanged,
  statusChanged,
  moveProgressed,
  comparisonOpened,
  comparisonClosed,
} = cloudSlice.actions;
export default cloudSlice.reducer;
