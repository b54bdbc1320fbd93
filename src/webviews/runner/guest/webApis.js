import {defineHidden} from './defineHidden';
import {callHost} from './host';
import {loadLibrary} from './loadLibrary';
import {runUntracked} from './rejections';

const LIBRARY_GLOBAL_NAMES = [
  'URL',
  'URLSearchParams',
  'structuredClone',
  'atob',
  'btoa',
  'DOMException',
];

class TextEncoder {
  get encoding() {
    return 'utf-8';
  }

  encode(text = '') {
    const byteText = unescape(encodeURIComponent(`${text}`.toWellFormed()));
    return Uint8Array.from(byteText, character => character.charCodeAt(0));
  }

  encodeInto(text, destination) {
    let read = 0;
    let written = 0;
    for (const character of text) {
      const bytes = this.encode(character);
      if (written + bytes.length > destination.length) {
        break;
      }
      destination.set(bytes, written);
      read += character.length;
      written += bytes.length;
    }
    return {read, written};
  }
}

class TextDecoder {
  #id;

  constructor(label = 'utf-8', {fatal = false, ignoreBOM = false} = {}) {
    const {id, encoding} = callHost('createDecoder', label, {fatal, ignoreBOM});
    this.#id = id;
    Object.assign(this, {encoding, fatal, ignoreBOM});
  }

  decode(input = new Uint8Array(), {stream = false} = {}) {
    if (!(input instanceof ArrayBuffer) && !ArrayBuffer.isView(input)) {
      throw new TypeError(
        'The "input" argument must be an ArrayBuffer or a view',
      );
    }
    const {buffer = input, byteOffset = 0, byteLength} = input;
    const bytes = new Uint8Array(buffer, byteOffset, byteLength);
    return callHost('decodeBytes', this.#id, Array.from(bytes), {stream});
  }
}

function installLibraryGlobals() {
  const replacedGlobals = {};
  for (const name of LIBRARY_GLOBAL_NAMES) {
    const descriptor = Object.getOwnPropertyDescriptor(globalThis, name);
    if (descriptor?.writable) {
      replacedGlobals[name] = descriptor.value;
    }
    delete globalThis[name];
  }
  runUntracked(() => loadLibrary('webApis'));
  defineHidden(globalThis, replacedGlobals);
}

export function installWebApis() {
  const startTime = callHost('getTime');
  defineHidden(globalThis, {
    TextEncoder,
    TextDecoder,
    performance: {
      timeOrigin: Date.now(),
      now: () => callHost('getTime') - startTime,
    },
  });
  for (const name of LIBRARY_GLOBAL_NAMES) {
    Object.defineProperty(globalThis, name, {
      configurable: true,
      get() {
        installLibraryGlobals();
        return globalThis[name];
      },
      set(value) {
        defineHidden(globalThis, {[name]: value});
      },
    });
  }
}
