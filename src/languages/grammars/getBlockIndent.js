/**
 * Returns the indent column of a line in a stream mode, or null to keep that of
 * the previous line. `blockIndents` has the indent of each open block's first line.
 */
export function getBlockIndent(blockIndents, isClosingLine, indentUnit) {
  if (blockIndents.length === 0) {
    return null;
  }
  return blockIndents.at(-1) + (isClosingLine ? 0 : indentUnit);
}
