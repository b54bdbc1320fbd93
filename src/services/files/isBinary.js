export const BINARY_SAMPLE_BYTES = 8000;

/** Applies git's rule: content is binary if its first 8,000 bytes include NUL. */
export function isBinary(bytes) {
  return Uint8Array.prototype.includes.call(
    bytes.subarray(0, BINARY_SAMPLE_BYTES),
    0,
  );
}
