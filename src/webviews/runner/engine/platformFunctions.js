import inspectSource from '../guest/libraries/inspect.js?bundle';
import webApisSource from '../guest/libraries/webApis.js?bundle';

const LIBRARY_SOURCES = {inspect: inspectSource, webApis: webApisSource};

const LOCALE_VALUE_PARSERS = {
  Number,
  BigInt,
  String,
  Date: text => new Date(Number(text)),
};

/** Returns the host functions that lend the guest what QuickJS lacks. They take and return JSON values. */
export function createPlatformFunctions() {
  const decoders = [];

  return {
    getLibrarySource: name => LIBRARY_SOURCES[name],
    getTime: () => performance.now(),
    callLocaleMethod: (typeName, valueText, methodName, args) =>
      LOCALE_VALUE_PARSERS[typeName](valueText)[methodName](
        ...args.map(argument => argument ?? undefined),
      ),
    createDecoder: (label, options) => {
      const decoder = new TextDecoder(label, options);
      return {id: decoders.push(decoder) - 1, encoding: decoder.encoding};
    },
    decodeBytes: (id, bytes, options) =>
      decoders[id].decode(Uint8Array.from(bytes), options),
  };
}
