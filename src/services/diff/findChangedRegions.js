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

/** Returns the index of the first of the sorted `tails` that is greater than `newIndex`. */
function findTailIndex(tails, newIndex) {
  let low = tails[tails.length - 1] < newIndex ? tails.length : 0;
  let high = tails.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tails[middle] < newIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Resolves with the `{oldStart, oldEnd, newStart, newEnd}` regions between anchors.
 * The anchors are the longest increasing sequence of lines that occur exactly
 * once on each side.
 */
export async function findChangedRegions(oldIds, newIds, yieldIfNeeded) {
  const idCount = oldIds.length + newIds.length;
  const oldIndexes = getUniqueIndexes(oldIds, idCount);
  const newIndexes = getUniqueIndexes(newIds, idCount);

  // An anchor is named by its new index. tails[n] ends the best sequence of length n + 1.
  const tails = [];
  const previousAnchors = new Int32Array(newIds.length);
  for (let oldIndex = 0; oldIndex < oldIds.length; oldIndex++) {
    const newIndex = newIndexes[oldIds[oldIndex]];
    if (newIndex >= 0 && oldIndexes[oldIds[oldIndex]] >= 0) {
      const tailIndex = findTailIndex(tails, newIndex);
      tails[tailIndex] = newIndex;
      previousAnchors[newIndex] = tailIndex > 0 ? tails[tailIndex - 1] : ABSENT;
    }
    if (oldIndex % LINES_PER_STEP === 0) {
      await yieldIfNeeded();
    }
  }

  const regions = [];
  let oldEnd = oldIds.length;
  let newEnd = newIds.length;
  for (
    let anchor = tails.at(-1) ?? ABSENT;
    anchor !== ABSENT;
    anchor = previousAnchors[anchor]
  ) {
    const oldStart = oldIndexes[newIds[anchor]] + 1;
    const newStart = anchor + 1;
    if (oldStart < oldEnd || newStart < newEnd) {
      regions.push({oldStart, oldEnd, newStart, newEnd});
    }
    oldEnd = oldStart - 1;
    newEnd = anchor;
  }
  regions.push({oldStart: 0, oldEnd, newStart: 0, newEnd});
  return regions.reverse();
}
