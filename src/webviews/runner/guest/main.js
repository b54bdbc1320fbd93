import {restoreSource} from '../compiler/insertionMarkers';
import {createConsole} from './console';
import * as debugging from './debugger';
import {defineHidden} from './defineHidden';
import {recordThrow, reportError, runGuarded} from './errors';
import {callHost} from './host';
import {installLocaleMethods} from './locale';
import * as modules from './modules';
import * as rejections from './rejections';
import {addStackHeading, captureStack} from './stack';
import * as timers from './timers';
import {installWebApis} from './webApis';

const getFunctionSource = Function.prototype.toString;

defineHidden(Function.prototype, {
  toString() {
    return restoreSource(getFunctionSource.call(this));
  },
});
defineHidden(Error, {
  captureStackTrace: target => defineHidden(target, {stack: captureStack()}),
});
defineHidden(globalThis, {
  global: globalThis,
  console: createConsole(),
  queueMicrotask: rejections.queueMicrotask,
  ...timers.TIMER_FUNCTIONS,
});
installWebApis();
installLocaleMethods();
rejections.installRejectionTracking();

/** Returns `{importRequest}` or `{delayMs}`, or null if the program has ended. */
function getNextTask() {
  const rejection = rejections.takeUnhandledRejection();
  if (rejection) {
    reportError(rejection.reason);
    return null;
  }
  const importRequest = modules.getNextImportRequest();
  if (importRequest) {
    return {importRequest};
  }
  const delayMs = timers.getNextDelay();
  if (delayMs !== null) {
    return {delayMs};
  }
  if (modules.isEntryPending()) {
    callHost('reportUnsettledAwait');
  }
  return null;
}

function runNextTask() {
  debugging.beginTask();
  runGuarded(
    modules.getNextImportRequest()
      ? modules.completeImportRequest
      : timers.runNextTimer,
  );
}

function runEntry(path, canSuspend) {
  if (canSuspend) {
    debugging.enableDebugging();
  }
  runGuarded(() => modules.runEntry(path));
}

defineHidden(globalThis, {
  __tabstop: {
    // Called by the host.
    runEntry,
    getNextTask,
    runNextTask,
    requestBreakpointPoll: debugging.requestBreakpointPoll,
    // Called by instrumented code.
    recordThrow,
    addStackHeading,
    import: modules.importModule,
    requireFromFacade: modules.requireFromFacade,
    trackPromise: rejections.trackPromise,
    trackCallResult: rejections.trackCallResult,
    trackAsyncResult: rejections.trackAsyncResult,
    trackAsyncThrow: rejections.trackAsyncThrow,
    frameCount: 0,
    flags: debugging.flags,
    shouldPause: debugging.shouldPause,
    pause: debugging.pause,
    exitAsyncFrame: debugging.exitAsyncFrame,
  },
});
