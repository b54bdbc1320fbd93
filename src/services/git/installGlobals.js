import {Buffer} from 'buffer';

/**
 * Defines the globals that isomorphic-git reads and Hermes lacks. Without
 * `crypto.subtle` it computes SHA-1 in JavaScript, which is half of a clone's time.
 */
export function installGlobals(nativeCrypto) {
  globalThis.Buffer ??= Buffer;
  globalThis.crypto ??= {};
  globalThis.crypto.subtle ??= {
    digest: (algorithm, bytes) => nativeCrypto.digest(algorithm, bytes),
  };
}
