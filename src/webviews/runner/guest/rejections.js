// QuickJS does not report unhandled rejections to the host, so they are tracked here.
//
// A promise from `new Promise`, `then` or a static method is tracked by identity.
// The promise of an async function is out of reach when the function throws, so
// those rejections are counted by reason, and discounted when a promise that has
// a handler rejects with that reason.
import {defineHidden} from './defineHidden';
import {assertCallback, recordThrow, runGuarded} from './errors';
import {getPromiseState} from './host';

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

const isPlainPromise = value =>
  typeof value === 'object' &&
  value !== null &&
  Object.getPrototypeOf(value) === NativePromise.prototype;

/** `observeRejection` has to give such a promise a temporary `constructor`. */
function isObservableSubclassPromise(value) {
  if (
    !(value instanceof NativePromise) ||
    !Object.isExtensible(value) ||
    Object.hasOwn(value, 'constructor')
  ) {
    return false;
  }
  // An object that only inherits from Promise.prototype is settled without a result.
  const description = getPromiseState(value);
  return description.state === 'pending' || 'result' in description;
}

const isObservable = value =>
  isPlainPromise(value) || isObservableSubclassPromise(value);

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
  if (isPlainPromise(promise)) {
    runUntracked(() => nativeThen.call(promise, undefined, onRejected));
    return;
  }
  // Without this, `then` would run the constructor of the subclass again.
  defineHidden(promise, {constructor: undefined});
  nativeThen.call(promise, undefined, onRejected);
  delete promise.constructor;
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
  if (handledPromises.has(promise)) {
    return;
  }
  if (trackedPromises.has(promise)) {
    handledPromises.add(promise);
    trackedRejections.delete(promise);
  } else if (isObservable(promise)) {
    handledPromises.add(promise);
    observeRejection(promise, discountRejection);
  }
}

export function trackPromise(promise) {
  if (isObservable(promise) && !trackedPromises.has(promise)) {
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
 * function that fails in parameters that the compiler could not move into its body.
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
  if (isObservable(result)) {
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
      const derivedPromise = nativeThen.call(this, onFulfilled, onRejected);
      // A subclass has its own `constructor`, so the getter above has not run.
      markHandled(this);
      return trackPromise(derivedPromise);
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
