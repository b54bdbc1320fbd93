import {Buffer} from 'buffer';

/**
 * Defines the globals that isomorphic-git reads and Hermes lacks. Without
 * `crypto.subtle` it computes SHA-1 in JavaScript, which is half of a clone's time.
 */
export function installGlobals(hashBytes, globals = globalThis) {
  globals.Buffer ??= Buffer;
  globals.crypto ??= {};
  globals.crypto.subtle ??= {
    async digest(algorithm, bytes) {
      if (algorithm !== 'SHA-1') {
        throw new TypeError(`algorithm is unsupported: ${algorithm}`);
      }
      return new Uint8Array(Buffer.from(await hashBytes(bytes), 'hex')).buffer;
    },
  };
}
