import {createAction, createSlice} from '@reduxjs/toolkit';
import {projectClosed} from 'store/projects/projectsSlice';

/** `{name, parameters}`; `name` is a key of OPERATIONS. */
export const operationRequested = createAction('git/operationRequested');
export const remoteCancelRequested = createAction('git/remoteCancelRequested');
export const statusRefreshRequested = createAction(
  'git/statusRefreshRequested',
);
export const cloneRequested = createAction('git/cloneRequested');

const INITIAL_STATE = {
  /** Counts the loaded statuses. Whatever else was read from the repository is stale when it changes. */
  statusVersion: 0,
  /** The result of `Repository.getStatus`; null without a repository. */
  status: null,
  statusError: null,
  isScreenVisible: false,
  tab: 'changes',
  /** Typed messages. `amend` is null unless Amend is on, and `merge` until it is edited. */
  drafts: {commit: '', amend: null, merge: null, stash: ''},
  runningOperations: [],
  /** `{phase, loaded, total}` during a fetch, pull or push. */
  remoteProgress: null,
  operationError: null,
};

const gitSlice = createSlice({
  name: 'git',
  initialState: INITIAL_STATE,
  reducers: {
    statusLoaded: (state, {payload: status}) => {
      if (status?.headOid !== state.status?.headOid || !status?.canAmend) {
        state.drafts.amend = null;
      }
      if (status?.operation !== 'merge') {
        state.drafts.merge = null;
      }
      state.statusVersion++;
      state.status = status;
      state.statusError = null;
    },
    statusLoadFailed: (state, {payload: error}) => {
      state.status = null;
      state.statusError = error;
    },
    screenShown: state => {
      state.isScreenVisible = true;
    },
    screenHidden: state => {
      state.isScreenVisible = false;
    },
    tabSelected: (state, {payload: tab}) => {
      state.tab = tab;
      state.operationError = null;
    },
    /** `{kind, message}`; `kind` is a key of `drafts`. */
    draftChanged: (state, {payload: {kind, message}}) => {
      state.drafts[kind] = message;
    },
    operationStarted: (state, {payload: name}) => {
      state.runningOperations.push(name);
      state.operationError = null;
    },
    operationFailed: (state, {payload: error}) => {
      state.operationError = error;
    },
    operationEnded: (state, {payload: name}) => {
      state.runningOperations = state.runningOperations.filter(
        runningName => runningName !== name,
      );
    },
    operationErrorDismissed: state => {
      state.operationError = null;
    },
    remoteProgressChanged: (state, {payload: progress}) => {
      state.remoteProgress = progress;
    },
  },
  extraReducers: builder => builder.addCase(projectClosed, () => INITIAL_STATE),
});

export const {
  statusLoaded,
  statusLoadFailed,
  screenShown,
  screenHidden,
  tabSelected,
  draftChanged,
  operationStarted,
  operationFailed,
  operationEnded,
  operationErrorDismissed,
  remoteProgressChanged,
} = gitSlice.actions;
export default gitSlice.reducer;
