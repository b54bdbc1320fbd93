const MARKER_PATTERN = /^(<{7}|\|{7}|>{7})(?: |$)|^={7}$/;

/**
 * Returns the complete conflict blocks among `lines`, as the 1-based numbers of
 * their marker lines: `{startLine, currentEndLine, separatorLine, endLine}`.
 * `currentEndLine` is the "|||||||" line of git's diff3 style, or else the separator.
 */
export function findConflictBlocks(lines) {
  const blocks = [];
  let block = null;
  let lineNumber = 0;
  for (const line of lines) {
    lineNumber++;
    const marker = MARKER_PATTERN.test(line) ? line[0] : null;
    if (marker === '<') {
      block = {startLine: lineNumber};
    } else if (
      block &&
      !block.separatorLine &&
      (marker === '|' || marker === '=')
    ) {
      block.currentEndLine ??= lineNumber;
      block.separatorLine = marker === '=' ? lineNumber : undefined;
    } else if (block?.separatorLine && marker === '>') {
      blocks.push({...block, endLine: lineNumber});
      block = null;
    }
  }
  return blocks;
}

/** Returns the change that replaces `block` of the Text `doc` by `sides`, a list of "current" and "incoming". */
export function getResolutionChange(doc, block, sides) {
  const sliceBetween = (firstLine, lastLine) =>
    doc.sliceString(doc.line(firstLine).to + 1, doc.line(lastLine).from);
  const textsBySide = {
    current: sliceBetween(block.startLine, block.currentEndLine),
    incoming: sliceBetween(block.separatorLine, block.endLine),
  };
  return {
    from: doc.line(block.startLine).from,
    to: Math.min(doc.length, doc.line(block.endLine).to + 1),
    insert: sides.map(side => textsBySide[side]).join(''),
  };
}
