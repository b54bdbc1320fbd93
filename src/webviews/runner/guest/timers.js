import TinyQueue from 'tinyqueue';
import {assertCallback} from './errors';
import {callHost} from './host';

const MAX_DELAY_MS = 2 ** 31 - 1;

const queue = new TinyQueue(
  [],
  (first, second) =>
    first.dueTime - second.dueTime || first.sequence - second.sequence,
);
const timersById = new Map();
const referencedTimers = new Set();
let timerCount = 0;
let scheduleCount = 0;

const getTime = () => callHost('getTime');

/** Node's timer handle, which converts to its numeric id. */
class Timeout {
  #timer;

  constructor(timer) {
    this.#timer = timer;
  }

  ref() {
    if (timersById.has(this.#timer.id)) {
      referencedTimers.add(this.#timer);
    }
    return this;
  }

  unref() {
    referencedTimers.delete(this.#timer);
    return this;
  }

  hasRef() {
    return referencedTimers.has(this.#timer);
  }

  [Symbol.toPrimitive]() {
    return this.#timer.id;
  }
}

function scheduleTimer(timer) {
  timer.dueTime = getTime() + timer.delayMs;
  timer.sequence = scheduleCount++;
  queue.push(timer);
}

function createTimer(callback, args, {delayMs, isRepeating = false}) {
  assertCallback(callback);
  const timer = {id: ++timerCount, callback, args, delayMs, isRepeating};
  timer.handle = new Timeout(timer);
  timersById.set(timer.id, timer);
  scheduleTimer(timer);
  return timer.handle.ref();
}

function clearTimer(handle) {
  const id = Number(handle);
  referencedTimers.delete(timersById.get(id));
  timersById.delete(id);
}

const normalizeDelay = delay =>
  delay >= 1 && delay <= MAX_DELAY_MS ? Math.trunc(delay) : 1;

export const TIMER_FUNCTIONS = {
  setTimeout: (callback, delay, ...args) =>
    createTimer(callback, args, {delayMs: normalizeDelay(delay)}),
  setInterval: (callback, delay, ...args) =>
    createTimer(callback, args, {
      delayMs: normalizeDelay(delay),
      isRepeating: true,
    }),
  setImmediate: (callback, ...args) =>
    createTimer(callback, args, {delayMs: 0}),
  clearTimeout: clearTimer,
  clearInterval: clearTimer,
  clearImmediate: clearTimer,
};

/** Returns the milliseconds until the next timer, or null if none keeps the program alive. */
export function getNextDelay() {
  if (referencedTimers.size === 0) {
    return null;
  }
  while (!timersById.has(queue.peek().id)) {
    queue.pop();
  }
  return queue.peek().dueTime - getTime();
}

export function runNextTimer() {
  const timer = queue.pop();
  if (timer.isRepeating) {
    scheduleTimer(timer);
  } else {
    clearTimer(timer.id);
  }
  timer.callback.apply(timer.handle, timer.args);
}
