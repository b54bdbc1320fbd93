// One-line previews for the debugger. They read descriptors, so no getter runs.
import {getPromiseState} from './host';

const MAX_STRING_LENGTH = 1000;
const MAX_NESTED_STRING_LENGTH = 24;
const MAX_ITEM_COUNT = 5;

export const isObject = value => Object(value) === value;

export const isIndexed = object =>
  Array.isArray(object) ||
  (ArrayBuffer.isView(object) && !(object instanceof DataView));

/** Returns `{name, value}` for a data property, and `{name, preview}` for any other. */
export function readProperty(object, key) {
  const name = String(key);
  const descriptor = Object.getOwnPropertyDescriptor(object, key);
  if (!descriptor) {
    return {name, preview: '<empty>'};
  }
  if ('value' in descriptor) {
    return {name, value: descriptor.value};
  }
  return {name, preview: descriptor.get ? '[Getter]' : '[Setter]'};
}

function readInheritedValue(object, key) {
  for (let owner = object; owner; owner = Object.getPrototypeOf(owner)) {
    if (Object.hasOwn(owner, key)) {
      return readProperty(owner, key).value;
    }
  }
  return undefined;
}

function getClassName(object) {
  const constructor = readInheritedValue(
    Object.getPrototypeOf(object),
    'constructor',
  );
  return (constructor && readInheritedValue(constructor, 'name')) || 'Object';
}

function previewString(text, maxLength) {
  const escapedText = JSON.stringify(text.slice(0, maxLength))
    .slice(1, -1)
    .replaceAll('\\"', '"')
    .replaceAll("'", "\\'");
  return `'${escapedText}${text.length > maxLength ? '…' : ''}'`;
}

function previewPrimitive(value, maxLength) {
  if (typeof value === 'string') {
    return previewString(value, maxLength);
  }
  if (typeof value === 'bigint') {
    return `${value}n`;
  }
  return Object.is(value, -0) ? '-0' : String(value);
}

function previewNested({value, preview}) {
  if (preview || !isObject(value)) {
    return preview ?? previewPrimitive(value, MAX_NESTED_STRING_LENGTH);
  }
  if (typeof value === 'function') {
    return 'ƒ';
  }
  return isIndexed(value) ? '[…]' : '{…}';
}

function previewItems(iterator, previewItem) {
  const texts = [];
  for (const item of iterator) {
    if (texts.length === MAX_ITEM_COUNT) {
      return `${texts.join(', ')}, …`;
    }
    texts.push(previewItem(item));
  }
  return texts.join(', ');
}

function previewObject(object) {
  if (object instanceof Promise) {
    return `Promise {<${getPromiseState(object).state}>}`;
  }
  const className = getClassName(object);
  if (isIndexed(object)) {
    const items = previewItems(Array.prototype.keys.call(object), index =>
      previewNested(readProperty(object, index)),
    );
    return `${className === 'Array' ? '' : className}(${object.length}) [${items}]`;
  }
  if (object instanceof Map) {
    const items = previewItems(Map.prototype.entries.call(object), entry =>
      entry.map(value => previewNested({value})).join(' => '),
    );
    return `${className}(${object.size}) {${items}}`;
  }
  if (object instanceof Set) {
    const items = previewItems(Set.prototype.values.call(object), value =>
      previewNested({value}),
    );
    return `${className}(${object.size}) {${items}}`;
  }
  if (object instanceof Error) {
    return `${className}: ${readInheritedValue(object, 'message') ?? ''}`;
  }
  if (object instanceof Date) {
    return Date.prototype.toJSON.call(object) ?? 'Invalid Date';
  }
  if (object instanceof RegExp) {
    return RegExp.prototype.toString.call(object);
  }
  const items = previewItems(
    Object.keys(object),
    key => `${key}: ${previewNested(readProperty(object, key))}`,
  );
  return `${className === 'Object' ? '' : `${className} `}{${items}}`;
}

export function previewValue(value) {
  if (!isObject(value)) {
    return previewPrimitive(value, MAX_STRING_LENGTH);
  }
  try {
    return typeof value === 'function'
      ? `ƒ ${readInheritedValue(value, 'name')}()`
      : previewObject(value).slice(0, MAX_STRING_LENGTH);
  } catch (error) {
    // A revoked proxy, or a module namespace with an uninitialised export.
    return `<${error?.message}>`;
  }
}
