/** Returns the first index below `length` for which the monotonic `isReached` holds, else `length`. */
export function findFirstIndex(length, isReached) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
