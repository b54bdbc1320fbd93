import {throwIfCancelled} from './AppError';
import {waitForDelay} from './waitForDelay';

const TIME_SLICE_MS = 20;

/**
 * Returns an async function for long loops to await. It yields to the event
 * loop once per time slice, and throws CANCELLED after `signal` is aborted.
 */
export function createTimeSlicer(signal) {
  let sliceStartTime = Date.now();

  return async function yieldIfNeeded() {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await waitForDelay(0);
      sliceStartTime = Date.now();
    }
    throwIfCancelled(signal);
  };
}
