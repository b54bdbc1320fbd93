const ABSENT = -1;
const REPEATED = -2;
const LINES_PER_STEP = 5000;

/** Returns, for each line id, its index in `ids`, or ABSENT or REPEATED. */
function getUniqueIndexes(ids, idCount) {
  const indexes = new Int32Array(idCount).fill(ABSENT);
  for (let index = 0; index < ids.length; index++) {
    indexes[ids[index]] = indexes[ids[index]] === ABSENT ? index : REPEATED;
  }
  return indexes;
}

/** Returns the index of the first of `tails` whose `newIndex` is greater than the given one. */
function findTailIndex(tails, newIndex) {
  let low = tails.at(-1)?.newIndex < newIndex ? tails.length : 0;
  let high = tails.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tails[middle].newIndex < newIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Resolves with `[oldIndex, newIndex]` pairs for the longest increasing
 * sequence of lines that occur exactly once on each side.
 */
export async function findAnchors(oldIds, newIds, yieldIfNeeded) {
  const idCount = oldIds.length + newIds.length;
  const oldIndexes = getUniqueIndexes(oldIds, idCount);
  const newIndexes = getUniqueIndexes(newIds, idCount);

  // tails[n] is the last pair of the best sequence of length n + 1.
  const tails = [];
  for (let oldIndex = 0; oldIndex < oldIds.length; oldIndex++) {
    const newIndex = newIndexes[oldIds[oldIndex]];
    if (newIndex >= 0 && oldIndexes[oldIds[oldIndex]] >= 0) {
      const tailIndex = findTailIndex(tails, newIndex);
      tails[tailIndex] = {oldIndex, newIndex, previous: tails[tailIndex - 1]};
    }
    if (oldIndex % LINES_PER_STEP === 0) {
      await yieldIfNeeded();
    }
  }

  const anchors = [];
  for (let pair = tails.at(-1); pair; pair = pair.previous) {
    anchors.push([pair.oldIndex, pair.newIndex]);
  }
  return anchors.reverse();
}
