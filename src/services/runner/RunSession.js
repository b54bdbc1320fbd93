import {createId} from 'utils/createId';
import {moveFrames, moveLocations} from 'utils/moveLocations';
import {getMovedPath} from 'utils/paths';

const TIME_LIMIT_MS = 30_000;

/** The state of one run, and its clock, which counts only while the state is "running". */
export class RunSession {
  id = createId();
  /** "running", "paused", "finished", "failed" or "stopped". */
  state = 'running';
  startedAt = Date.now();
  endedAt = null;
  /** `{id, frames, scopes}` while paused. */
  pause = null;
  /** `{code, details, frames}` after a failure. */
  failure = null;
  /** Whether the page has been told to start the program. */
  isLaunched = false;
  /** The loaded modules that cannot pause. */
  pathsWithoutHooks = new Set();
  hasReportedBreakpoint = false;
  /** The `{previousPath, path}` of each move since the start. The program keeps its original paths. */
  moves = [];
  /** Resolves when the page has terminated the worker and sent its last lines. */
  termination = null;
  remainingTimeMs = TIME_LIMIT_MS;

  constructor({projectId, entryPath, onLines, onTimeLimit}) {
    this.projectId = projectId;
    this.entryPath = entryPath;
    this.onLines = onLines;
    this.onTimeLimit = onTimeLimit;
    this.completion = new Promise(resolve => {
      this.resolveCompletion = resolve;
    });
    this.startClock();
  }

  get hasEnded() {
    return this.endedAt !== null;
  }

  /** Restarts the clock, so that loading the engine is not charged to the program. */
  markLaunched() {
    this.isLaunched = true;
    clearTimeout(this.timer);
    this.startClock();
  }

  markPaused(pause) {
    clearTimeout(this.timer);
    this.remainingTimeMs -= Date.now() - this.clockStartTime;
    this.state = 'paused';
    this.pause = pause;
  }

  markResumed() {
    this.state = 'running';
    this.pause = null;
    this.startClock();
  }

  markEnded(state, failure) {
    clearTimeout(this.timer);
    this.state = state;
    this.failure = failure;
    this.pause = null;
    this.endedAt = Date.now();
    this.resolveCompletion();
  }

  recordMove(move) {
    this.moves.push(move);
    this.entryPath = getMovedPath(this.entryPath, move.previousPath, move.path);
    this.pause = moveFrames(this.pause, move);
  }

  toCurrentLocations(programLocations) {
    return this.moves.reduce(moveLocations, programLocations);
  }

  toProgramLocations(currentLocations) {
    return this.moves.reduceRight(
      (locations, {path, previousPath}) =>
        moveLocations(locations, {path: previousPath, previousPath: path}),
      currentLocations,
    );
  }

  startClock() {
    this.clockStartTime = Date.now();
    this.timer = setTimeout(this.onTimeLimit, this.remainingTimeMs);
  }

  getStatus() {
    const {id, projectId, entryPath, state} = this;
    const {startedAt, endedAt, pause, failure} = this;
    return {
      id,
      projectId,
      entryPath,
      state,
      startedAt,
      endedAt,
      pause,
      failure,
    };
  }
}
