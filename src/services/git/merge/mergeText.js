import {Buffer} from 'buffer';
import {diffArrays} from 'diff';
import mergeThreeWay from 'diff3';

// diff3 needs time and memory in the square of the number of changed lines.
const MAX_CHANGED_LINE_COUNT = 2000;

const MARKER_PATTERN = /^(<{7}|>{7})( |\r?$)/m;

// Latin-1 maps each byte to one character, so any encoding passes through unchanged.
const splitLines = bytes =>
  bytes.toString('latin1').match(/[^\n]*\n|[^\n]+/g) ?? [];

export const hasConflictMarkers = bytes =>
  MARKER_PATTERN.test(bytes.toString('latin1'));

function formatConflict({a, b}, labels, lineEnding) {
  const formatSide = lines => {
    const text = lines.join('');
    return text === '' || text.endsWith('\n') ? text : text + lineEnding;
  };
  const [current, incoming] = labels.map(label =>
    Buffer.from(label).toString('latin1'),
  );
  return [
    `<<<<<<< ${current}${lineEnding}`,
    formatSide(a),
    `=======${lineEnding}`,
    formatSide(b),
    `>>>>>>> ${incoming}${lineEnding}`,
  ].join('');
}

/** Merges by lines, and returns `{bytes, hasConflict}`. `labels` is `[current, incoming]`. */
export function mergeText({base, current, incoming}, labels) {
  const [baseLines, currentLines, incomingLines] = [
    base,
    current,
    incoming,
  ].map(splitLines);
  const isComparable = lines =>
    diffArrays(baseLines, lines, {maxEditLength: MAX_CHANGED_LINE_COUNT});
  const regions = [currentLines, incomingLines].every(isComparable)
    ? mergeThreeWay(currentLines, baseLines, incomingLines)
    : [{conflict: {a: currentLines, b: incomingLines}}];

  const firstLine = currentLines[0] ?? incomingLines[0];
  const lineEnding = firstLine?.endsWith('\r\n') ? '\r\n' : '\n';
  const texts = regions.map(({ok, conflict}) =>
    conflict ? formatConflict(conflict, labels, lineEnding) : ok.join(''),
  );
  return {
    bytes: Buffer.from(texts.join(''), 'latin1'),
    hasConflict: regions.some(region => region.conflict),
  };
}
