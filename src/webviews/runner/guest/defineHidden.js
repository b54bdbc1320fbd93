/** Adds `properties` to `target` as built-in properties are: writable and not enumerable. */
export function defineHidden(target, properties) {
  for (const key of Reflect.ownKeys(properties)) {
    Object.defineProperty(target, key, {
      value: properties[key],
      configurable: true,
      writable: true,
      enumerable: false,
    });
  }
}

export const INSPECT_SYMBOL = Symbol.for('nodejs.util.inspect.custom');
