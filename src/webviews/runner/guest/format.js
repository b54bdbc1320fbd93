import {defineHidden, INSPECT_SYMBOL} from './defineHidden';
import {getPromiseState} from './host';
import {loadLibrary} from './loadLibrary';
import {formatFrames, getErrorFrames} from './stack';

const MAX_PRINTED_FRAME_COUNT = 10;

const printableErrors = new WeakMap();
let library = null;

function getLibrary() {
  if (!library) {
    // The library reads Atomics and URL while it loads, and never uses them here.
    globalThis.Atomics = {};
    try {
      loadLibrary('inspect', {
        URL: class {},
        exportLibrary: exports => (library = exports),
      });
    } finally {
      delete globalThis.Atomics;
    }
  }
  return library;
}

export const inspect = (value, options) => getLibrary().inspect(value, options);

const isPlainText = value => typeof value === 'string' && !value.includes('%');
const isPlainNumber = value => typeof value === 'number' && value !== 0;

/** Formats the arguments of `console.log` as Node does. */
export function formatArguments(args) {
  return args.every(value => isPlainText(value) || isPlainNumber(value))
    ? args.join(' ')
    : getLibrary().formatWithOptions({}, ...args);
}

defineHidden(Error.prototype, {
  // A QuickJS stack lacks the heading that the library expects, so it prints a copy.
  [INSPECT_SYMBOL]() {
    const copy =
      printableErrors.get(this) ?? Object.create(Object.getPrototypeOf(this));
    printableErrors.set(this, copy);
    const frames = getErrorFrames(this).slice(0, MAX_PRINTED_FRAME_COUNT);
    defineHidden(copy, {name: this.name, message: this.message});
    for (const key of Reflect.ownKeys(this)) {
      const descriptor = Object.getOwnPropertyDescriptor(this, key);
      Object.defineProperty(copy, key, {...descriptor, configurable: true});
    }
    defineHidden(copy, {
      stack: Error.prototype.toString.call(this) + formatFrames(frames),
      [INSPECT_SYMBOL]: undefined,
    });
    return copy;
  },
});

defineHidden(Promise.prototype, {
  [INSPECT_SYMBOL](depth, options) {
    const {state, result} = getPromiseState(this);
    if (depth < 0) {
      return '[Promise]';
    }
    if (state === 'pending') {
      return 'Promise { <pending> }';
    }
    const text = inspect(result, {...options, depth: depth - 1});
    return `Promise { ${state === 'rejected' ? '<rejected> ' : ''}${text} }`;
  },
});

// Only the engine can read an iterator without advancing it; the library would print it as empty.
for (const collection of [new Map(), new Set()]) {
  defineHidden(Object.getPrototypeOf(collection.keys()), {
    [INSPECT_SYMBOL]() {
      return `[${this[Symbol.toStringTag]}] { <items unknown> }`;
    },
  });
}
