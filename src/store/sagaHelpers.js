import {buffers, eventChannel} from 'redux-saga';
import {call, getContext, takeEvery} from 'redux-saga/effects';

/** `const services = yield getServices()` gives the result of `createServices`. */
export const getServices = () => getContext('services');

/** Wraps a saga so that a failure shows as a toast and does not end the root saga. */
export function reportErrors(worker) {
  return function* runReportingErrors(...args) {
    try {
      return yield call(worker, ...args);
    } catch (error) {
      const {prompts} = yield getServices();
      prompts.showError(error);
    }
  };
}

/** Runs `worker(payload)` for each `eventName` of an EventEmitter. */
export function takeEveryEvent(emitter, eventName, worker) {
  const channel = eventChannel(emit => {
    const forwardEvent = payload => emit({payload});
    emitter.on(eventName, forwardEvent);
    return () => emitter.off(eventName, forwardEvent);
  }, buffers.expanding());

  return takeEvery(channel, ({payload}) => reportErrors(worker)(payload));
}
