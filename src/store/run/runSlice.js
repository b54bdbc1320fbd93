import {createAction, createSlice, original} from '@reduxjs/toolkit';
import {filesChanged, projectClosed} from 'store/projects/projectsSlice';
import {moveFrames, moveLocations} from 'utils/moveLocations';
import {getMovedPath} from 'utils/paths';

/** The payload is the entry path. */
export const runRequested = createAction('run/runRequested');

const runSlice = createSlice({
  name: 'run',
  initialState: {
    /** The status of the open project's latest run; see RunSession. */
    session: null,
    /** The active run's last pause. It outlasts a step, so that the debugger's views stay. */
    latestPause: null,
    lines: [],
    breakpoints: [],
    /** Whether a run has needed the engine's page since the app started. */
    isEngineNeeded: false,
  },
  reducers: {
    runRestored: (state, {payload: {session, lines}}) => {
      if (!state.session) {
        state.session = session;
        state.lines = lines;
      }
    },
    runChanged: (state, {payload: session}) => {
      if (session.id !== state.session?.id) {
        state.lines = [];
      }
      state.session = session;
      state.latestPause =
        session.endedAt === null ? (session.pause ?? state.latestPause) : null;
      state.isEngineNeeded = true;
    },
    outputReceived: (state, {payload: {sessionId, lines}}) => {
      if (sessionId === state.session?.id) {
        // Appending to the draft would proxy each existing line.
        state.lines = Object.freeze([...original(state.lines), ...lines]);
      }
    },
    outputCleared: state => {
      state.session.failure = null;
      state.lines = [];
    },
    breakpointsChanged: (state, {payload}) => {
      state.breakpoints = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(projectClosed, state => {
        state.session = null;
        state.latestPause = null;
        state.lines = [];
        state.breakpoints = [];
      })
      .addCase(filesChanged, (state, {payload: change}) => {
        const {session} = state;
        if (change.type !== 'moved' || !session) {
          return;
        }
        state.lines = Object.freeze(
          moveLocations(original(state.lines), change),
        );
        // The runner moves the status of an active run itself.
        if (session.endedAt !== null) {
          session.entryPath = getMovedPath(
            session.entryPath,
            change.previousPath,
            change.path,
          );
          session.failure = moveFrames(session.failure, change);
        }
      }),
});

export const {
  runRestored,
  runChanged,
  outputReceived,
  outputCleared,
  breakpointsChanged,
} = runSlice.actions;
export default runSlice.reducer;
