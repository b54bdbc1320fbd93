const SLICE_LENGTH = 2048;

async function mergeRuns(first, second, yieldIfNeeded) {
  const merged = Array(first.length + second.length);
  let firstIndex = 0;
  let secondIndex = 0;
  for (let index = 0; index < merged.length; index++) {
    if (index % SLICE_LENGTH === 0) {
      await yieldIfNeeded();
    }
    const takesFirst =
      secondIndex === second.length ||
      (firstIndex < first.length && first[firstIndex] <= second[secondIndex]);
    merged[index] = takesFirst ? first[firstIndex++] : second[secondIndex++];
  }
  return merged;
}

/** A merge sort of strings that awaits `yieldIfNeeded`, since one Array#sort call cannot be interrupted. */
export async function sortInSlices(strings, yieldIfNeeded) {
  async function sortRange(from, to) {
    if (to - from <= SLICE_LENGTH) {
      await yieldIfNeeded();
      return strings.slice(from, to).sort();
    }
    const middle = Math.floor((from + to) / 2);
    const first = await sortRange(from, middle);
    const second = await sortRange(middle, to);
    return mergeRuns(first, second, yieldIfNeeded);
  }

  return sortRange(0, strings.length);
}
