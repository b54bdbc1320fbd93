export const selectRunSession = state => state.run.session;
export const selectConsoleLines = state => state.run.lines;
export const selectBreakpoints = state => state.run.breakpoints;
export const selectIsEngineNeeded = state => state.run.isEngineNeeded;

export const selectPause = state => state.run.session?.pause ?? null;
export const selectLatestPause = state => state.run.latestPause;
export const selectIsRunPaused = state => selectPause(state) !== null;
export const selectIsRunActive = state => state.run.session?.endedAt === null;
