import {Buffer} from 'buffer';
import {computeDiff} from 'services/diff/computeDiff';

const MARKER_PATTERN = /^(<{7}|>{7})( |\r?$)/gm;

// Latin-1 maps each byte to one character, so any encoding passes through unchanged.
const toByteString = bytes => bytes.toString('latin1');

export const countConflictMarkers = bytes =>
  toByteString(bytes).match(MARKER_PATTERN)?.length ?? 0;

/** Groups the changes of both diffs that overlap or touch into `{start, end, changesBySide}` regions of the base. */
function groupChanges(diffs) {
  const changes = diffs
    .flatMap((diff, side) => diff.changes.map(change => ({...change, side})))
    .sort((first, second) => first.oldStart - second.oldStart);
  const regions = [];
  for (const change of changes) {
    if (!(change.oldStart <= regions.at(-1)?.end)) {
      regions.push({start: change.oldStart, end: 0, changesBySide: [[], []]});
    }
    const region = regions.at(-1);
    region.end = Math.max(region.end, change.oldEnd);
    region.changesBySide[change.side].push(change);
  }
  return regions;
}

/** Returns the lines that one side has in place of `region`, or null if it left them alone. */
function getSideLines({start, end, changesBySide}, diff, side) {
  const [first, last] = [changesBySide[side][0], changesBySide[side].at(-1)];
  return first
    ? diff.newLines.slice(
        first.newStart - (first.oldStart - start),
        last.newEnd + (end - last.oldEnd),
      )
    : null;
}

function countEqualLines(first, second) {
  const index = first.findIndex((line, position) => line !== second[position]);
  return index < 0 ? first.length : index;
}

/** Lines with which both sides begin or end stay outside the markers. */
function formatConflict(sides, labels, lineEnding) {
  const prefixLength = countEqualLines(...sides);
  const suffixLength = countEqualLines(
    ...sides.map(lines => lines.slice(prefixLength).reverse()),
  );
  const [current, incoming] = sides.map(lines => {
    const text = lines
      .slice(prefixLength, lines.length - suffixLength)
      .join('');
    return text === '' || text.endsWith('\n') ? text : text + lineEnding;
  });
  const [currentLabel, incomingLabel] = labels.map(label =>
    toByteString(Buffer.from(label)),
  );
  return [
    ...sides[0].slice(0, prefixLength),
    `<<<<<<< ${currentLabel}${lineEnding}${current}`,
    `=======${lineEnding}${incoming}`,
    `>>>>>>> ${incomingLabel}${lineEnding}`,
    ...sides[0].slice(sides[0].length - suffixLength),
  ].join('');
}

/** Merges by lines, and returns `{bytes, hasConflict}`. `labels` is `[current, incoming]`. */
export async function mergeText({base, current, incoming}, labels) {
  const baseText = toByteString(base);
  const diffs = [
    await computeDiff(baseText, toByteString(current)),
    await computeDiff(baseText, toByteString(incoming)),
  ];
  const baseLines = diffs[0].oldLines;
  const firstLine = diffs[0].newLines[0] ?? diffs[1].newLines[0];
  const lineEnding = firstLine?.endsWith('\r\n') ? '\r\n' : '\n';

  const texts = [];
  let hasConflict = false;
  let baseIndex = 0;
  for (const region of groupChanges(diffs)) {
    const sides = diffs
      .map((diff, side) => getSideLines(region, diff, side))
      .filter(Boolean);
    const sideTexts = new Set(sides.map(lines => lines.join('')));
    texts.push(
      baseLines.slice(baseIndex, region.start).join(''),
      sideTexts.size === 1
        ? [...sideTexts][0]
        : formatConflict(sides, labels, lineEnding),
    );
    hasConflict ||= sideTexts.size > 1;
    baseIndex = region.end;
  }
  texts.push(baseLines.slice(baseIndex).join(''));
  return {bytes: Buffer.from(texts.join(''), 'latin1'), hasConflict};
}
