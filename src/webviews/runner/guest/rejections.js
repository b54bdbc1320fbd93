// QuickJS does not report unhandled rejections to the host, so they are tracked here.
//
// A promise from `new Promise`, `then` or a static method is tracked by identity.
// The promise of an async function is out of reach when the function throws, so
// those rejections are counted by reason, and discounted when a promise that has
// a handler rejects with that reason.
import {defineHidden} from './defineHidden';
import {assertCallback, recordThrow, runGuarded} from './errors';

const NativePromise = Promise;
const {then: nativeThen} = Promise.prototype;
const {resolve: nativeResolve, reject: nativeReject} = Promise;
const COMBINATOR_NAMES = ['all', 'allSettled', 'any', 'race', 'try'];

const trackedPromises = new WeakSet();
const handledPromises = new WeakSet();
const trackedRejections = new Map();
const asyncRejectionCounts = new Map();
const resolvedPromise = Promise.resolve();
let isInternalAccess = false;

// Observing an instance of a subclass would run its constructor again.
const isPlainPromise = value =>
  typeof value === 'object' &&
  value !== null &&
  Object.getPrototypeOf(value) === NativePromise.prototype;

/** Runs `callback` without counting its reads of `constructor` as handlers. */
export function runUntracked(callback) {
  const wasInternalAccess = isInternalAccess;
  isInternalAccess = true;
  try {
    return callback();
  } finally {
    isInternalAccess = wasInternalAccess;
  }
}

function observeRejection(promise, onRejected) {
  runUntracked(() => nativeThen.call(promise, undefined, onRejected));
}

function discountRejection(reason) {
  const count = asyncRejectionCounts.get(reason) ?? 0;
  if (count > 1) {
    asyncRejectionCounts.set(reason, count - 1);
  } else {
    asyncRejectionCounts.delete(reason);
  }
}

function markHandled(promise) {
  if (!isPlainPromise(promise) || handledPromises.has(promise)) {
    return;
  }
  handledPromises.add(promise);
  if (trackedPromises.has(promise)) {
    trackedRejections.delete(promise);
  } else {
    observeRejection(promise, discountRejection);
  }
}

export function trackPromise(promise) {
  if (isPlainPromise(promise)) {
    trackedPromises.add(promise);
    observeRejection(promise, reason => {
      if (!handledPromises.has(promise)) {
        trackedRejections.set(promise, reason);
      }
    });
  }
  return promise;
}

/**
 * Tracks the result of a top-level call by identity. That also covers an async
 * function that fails in its parameters, before its body can count the rejection.
 */
export function trackCallResult(result) {
  if (
    isPlainPromise(result) &&
    !trackedPromises.has(result) &&
    !handledPromises.has(result)
  ) {
    observeRejection(result, discountRejection);
    trackPromise(result);
  }
}

export function trackAsyncThrow(reason) {
  asyncRejectionCounts.set(reason, (asyncRejectionCounts.get(reason) ?? 0) + 1);
  return reason;
}

/** An async function that returns a promise rejects when that promise does. */
export function trackAsyncResult(result) {
  if (isPlainPromise(result)) {
    observeRejection(result, trackAsyncThrow);
  }
  return result;
}

/** Returns `{reason}` or null. It is called when no promise job is pending. */
export function takeUnhandledRejection() {
  const reasons = [
    ...trackedRejections.values(),
    ...asyncRejectionCounts.keys(),
  ];
  return reasons.length > 0 ? {reason: reasons[0]} : null;
}

export function queueMicrotask(callback) {
  assertCallback(callback);
  runUntracked(() =>
    nativeThen.call(resolvedPromise, () => runGuarded(callback)),
  );
}

export function installRejectionTracking() {
  // `await`, `then`, `catch` and `finally` all read the promise's `constructor`.
  Object.defineProperty(NativePromise.prototype, 'constructor', {
    configurable: true,
    get() {
      if (!isInternalAccess) {
        markHandled(this);
      }
      return NativePromise;
    },
    set(constructor) {
      defineHidden(this, {constructor});
    },
  });
  defineHidden(NativePromise.prototype, {
    then(onFulfilled, onRejected) {
      return trackPromise(nativeThen.call(this, onFulfilled, onRejected));
    },
  });
  defineHidden(NativePromise, {
    resolve(value) {
      const promise = runUntracked(() => nativeResolve.call(this, value));
      return promise === value ? promise : trackPromise(promise);
    },
    reject(reason) {
      return trackPromise(nativeReject.call(this, recordThrow(reason)));
    },
    withResolvers() {
      const resolvers = {promise: null};
      resolvers.promise = trackPromise(
        new this((resolve, reject) =>
          Object.assign(resolvers, {resolve, reject}),
        ),
      );
      return resolvers;
    },
  });
  for (const name of COMBINATOR_NAMES) {
    const combinator = NativePromise[name];
    defineHidden(NativePromise, {
      [name](...args) {
        return trackPromise(combinator.apply(this, args));
      },
    });
  }
}
