import {RunCommand, RunEvent, StepMode} from '../protocol';
import {callHost, receiveMessages, waitForCommand} from './host';
import {PausedFrame} from './PausedFrame';
import {getCurrentFrames} from './stack';

const MAX_FRAME_COUNT = 100;
const MODULE_FRAME = 0;

/** By statement id: whether the statement's hook asks `shouldPause`. */
export const flags = [];

let isEnabled = false;
let breakpointIds = new Set();
/** `{mode, frame, isAsync, depth}` of the pause from which a step began, or null. */
let step = null;
let canPause = true;
let isPollRequested = false;

function updateFlags(statementCount = flags.length) {
  for (let id = 0; id < statementCount; id++) {
    flags[id] = step !== null || breakpointIds.has(id);
  }
}

function applyBreakpointChanges() {
  const changes = callHost('takeBreakpointChanges');
  if (changes) {
    breakpointIds = new Set(changes.statementIds);
    updateFlags(changes.statementCount);
  }
}

/** A busy worker receives no message, so this makes the next hook poll for breakpoints. */
export function requestBreakpointPoll() {
  isPollRequested = true;
  flags.fill(true);
}

function pollBreakpoints() {
  isPollRequested = false;
  receiveMessages();
  updateFlags();
  applyBreakpointChanges();
}

export function enableDebugging() {
  isEnabled = true;
  applyBreakpointChanges();
}

/** Called before each timer or import, when the call stack is empty. */
export function beginTask() {
  // The function that was stepped through has returned, unless it can await.
  if (step && !step.isAsync && step.frame !== MODULE_FRAME) {
    step.mode = StepMode.INTO;
  }
  if (isEnabled) {
    applyBreakpointChanges();
  }
}

export function exitAsyncFrame(frame) {
  if (step?.frame === frame) {
    step.mode = StepMode.INTO;
  }
}

export function runWithoutPausing(callback) {
  const couldPause = canPause;
  canPause = false;
  try {
    return callback();
  } finally {
    canPause = couldPause;
  }
}

function isStepComplete(frame) {
  if (step.mode === StepMode.INTO) {
    return true;
  }
  if (frame === step.frame) {
    return step.mode === StepMode.OVER;
  }
  // The callers of an async function run while it awaits. An older frame that is
  // deeper in the stack is a resumed generator, and not a caller.
  return (
    !step.isAsync &&
    frame < step.frame &&
    getCurrentFrames().length <= step.depth
  );
}

export function shouldPause(statementId, frame) {
  if (!canPause) {
    return false;
  }
  if (isPollRequested) {
    pollBreakpoints();
  }
  return (
    breakpointIds.has(statementId) || (step !== null && isStepComplete(frame))
  );
}

/** Answers the app's requests until it resumes the program, and returns the step mode. */
function serveCommands(pausedFrame, frames) {
  let command = waitForCommand({
    type: RunEvent.PAUSED,
    frames: frames.slice(0, MAX_FRAME_COUNT),
    scopes: pausedFrame.describeScopes(),
  });
  while (command.type !== RunCommand.RESUME) {
    const result =
      command.type === RunCommand.EVALUATE
        ? pausedFrame.evaluate(command.expression)
        : pausedFrame.getProperties(command.reference);
    const {requestId} = command;
    command = waitForCommand({type: RunEvent.REPLY, requestId, result});
  }
  return command.stepMode;
}

export function pause(frame, isAsync, getThis, scopes) {
  if (!canPause) {
    return;
  }
  const frames = getCurrentFrames();
  const mode = runWithoutPausing(() =>
    serveCommands(new PausedFrame(getThis, scopes), frames),
  );
  step = mode && {mode, frame, isAsync, depth: frames.length};
  updateFlags();
  applyBreakpointChanges();
}
