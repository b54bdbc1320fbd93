import {defineHidden} from './defineHidden';
import {callHost} from './host';

// QuickJS has these methods, but they ignore locales and options.
const LOCALE_METHODS = [
  [Number, ['toLocaleString']],
  [BigInt, ['toLocaleString']],
  [Date, ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString']],
  [String, ['toLocaleLowerCase', 'toLocaleUpperCase']],
];

/** Replaces the locale-sensitive methods with calls to those of the host. */
export function installLocaleMethods() {
  for (const [type, methodNames] of LOCALE_METHODS) {
    for (const methodName of methodNames) {
      defineHidden(type.prototype, {
        [methodName](...args) {
          const text = String(type.prototype.valueOf.call(this));
          return callHost(
            'callLocaleMethod',
            type.name,
            text,
            methodName,
            args,
          );
        },
      });
    }
  }
  defineHidden(String.prototype, {
    localeCompare(other, ...args) {
      return callHost(
        'callLocaleMethod',
        'String',
        `${this}`,
        'localeCompare',
        [`${other}`, ...args],
      );
    },
  });
}
