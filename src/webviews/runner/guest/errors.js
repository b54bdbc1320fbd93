import {MAX_CONSOLE_LINE_LENGTH} from '../protocol';
import {inspect} from './format';
import {callHost} from './host';
import {captureStack, getErrorFrames, parseStack} from './stack';

const MAX_FRAME_COUNT = 50;
const MISSING_EXPORT_PATTERN =
  /^Could not find export '(.+)' in module '\/(.+)'$/;

let lastThrow = null;

/** Remembers where `value` was thrown, if it has no stack of its own. */
export function recordThrow(value) {
  if (!(value instanceof Error)) {
    lastThrow = {value, stack: captureStack()};
  }
  return value;
}

// QuickJS gives no location for an import of a name that is not exported.
function locateMissingExport({message}) {
  const [, name, exporterPath] = MISSING_EXPORT_PATTERN.exec(message) ?? [];
  const location =
    name && callHost('locateMissingExport', {name, exporterPath});
  return location ? [{functionName: null, ...location}] : null;
}

function describeThrownValue(value) {
  if (value instanceof Error) {
    return {
      message: Error.prototype.toString.call(value),
      frames: locateMissingExport(value) ?? getErrorFrames(value),
    };
  }
  const wasRecorded = lastThrow && Object.is(lastThrow.value, value);
  return {
    message: `Uncaught ${value === null ? value : inspect(value)}`,
    frames: wasRecorded ? parseStack(lastThrow.stack) : [],
  };
}

/** Fails the run with the thrown `value`. The page then terminates the worker. */
export function reportError(value) {
  const {message, frames} = describeThrownValue(value);
  callHost('reportError', {
    message: message.slice(0, MAX_CONSOLE_LINE_LENGTH),
    frames: frames.slice(0, MAX_FRAME_COUNT),
  });
}

export function runGuarded(callback) {
  try {
    callback();
  } catch (error) {
    reportError(error);
  }
}

export function assertCallback(callback) {
  if (typeof callback !== 'function') {
    throw new TypeError('The "callback" argument must be of type function');
  }
}
