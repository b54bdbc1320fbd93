/**
 * Returns the line that holds the code of `line` after `changeSet` has turned
 * `previousText` into `text`, or null if the edit deleted that line.
 */
export function mapLineThroughEdit(line, {changeSet, previousText, text}) {
  if (line > previousText.lines) {
    return null;
  }
  const {from, to, text: lineText} = previousText.line(line);
  const codeOffset = from + Math.max(0, lineText.search(/\S/));
  let mappedLine = text.lineAt(changeSet.mapPos(codeOffset, 1)).number;

  changeSet.iterChangedRanges((fromA, toA, fromB, toB) => {
    if (fromA > codeOffset || toA < to) {
      return;
    }
    if (fromB < toB && fromA < toA) {
      // The line was rewritten, as by a reload: it keeps its index in the new text.
      const lineIndex = line - previousText.lineAt(fromA).number;
      mappedLine = Math.min(
        text.lineAt(fromB).number + lineIndex,
        text.lineAt(toB).number,
      );
    } else if (fromB === toB && (toA > to || (fromA < from && from < to))) {
      mappedLine = null;
    }
  });
  return mappedLine;
}

/** Returns the `breakpoints` of one file after `edit`, without those whose line it deleted. */
export function mapBreakpoints(breakpoints, edit) {
  return breakpoints
    .map(breakpoint => ({
      ...breakpoint,
      line: mapLineThroughEdit(breakpoint.line, edit),
    }))
    .filter(({line}) => line !== null);
}

/** The paused line follows an edit. An error mark ends with it, since the edit may be the fix. */
export function mapRunMark(runMark, edit) {
  const line =
    runMark?.kind === 'paused' ? mapLineThroughEdit(runMark.line, edit) : null;
  return line === null ? null : {...runMark, line};
}
