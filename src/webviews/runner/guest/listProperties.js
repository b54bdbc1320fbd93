import {getPromiseState} from './host';
import {isIndexed, previewValue, readProperty} from './previewValue';

function listInternalEntries(object) {
  if (object instanceof Map) {
    return [...Map.prototype.entries.call(object)].map(([key, value]) => ({
      name: previewValue(key),
      value,
    }));
  }
  if (object instanceof Set) {
    return [...Set.prototype.values.call(object)].map((value, index) => ({
      name: String(index),
      value,
    }));
  }
  if (object instanceof Promise) {
    const {state, result} = getPromiseState(object);
    return [
      {name: '[[State]]', value: state},
      {name: '[[Result]]', value: result},
    ];
  }
  return [];
}

/** Returns `{count, getEntry(index)}` over the contents of `object`, without running a getter. */
export function listProperties(object) {
  if (isIndexed(object)) {
    return {
      count: object.length,
      getEntry: index => readProperty(object, index),
    };
  }
  const internalEntries = listInternalEntries(object);
  const keys = Reflect.ownKeys(object);
  return {
    count: internalEntries.length + keys.length,
    getEntry: index =>
      internalEntries[index] ??
      readProperty(object, keys[index - internalEntries.length]),
  };
}
