// grep's "path:line:" and "path:" prefixes; only the first can contain spaces.
const NUMBERED_PREFIX_PATTERN =
  /^([^\s:][^:]*\.[a-z]\w*|[./a-z][^\s:]*):(\d+):/i;
const PREFIX_PATTERN = /^([^\s:]+\.[a-z]\w*):(?!\/\/|\d)/i;
// "path:line" elsewhere, as in a stack trace.
const INLINE_PATTERN = /(^|[\s('"])([^\s:('"]+\.[a-z]\w*):(\d+)/i;

const MAX_SCANNED_LENGTH = 300;

/** Returns `{path, line, from, to}` for the first file reference in `text`, or null. `line` can be null. */
export function findPathLink(text) {
  const scannedText = text.slice(0, MAX_SCANNED_LENGTH);
  if (!scannedText.includes(':')) {
    return null;
  }
  const prefixMatch =
    NUMBERED_PREFIX_PATTERN.exec(scannedText) ??
    PREFIX_PATTERN.exec(scannedText);
  if (prefixMatch) {
    const [prefix, path, line] = prefixMatch;
    return {
      path,
      line: line ? Number(line) : null,
      from: 0,
      to: prefix.length - 1,
    };
  }
  const match = INLINE_PATTERN.exec(scannedText);
  return (
    match && {
      path: match[2],
      line: Number(match[3]),
      from: match.index + match[1].length,
      to: match.index + match[0].length,
    }
  );
}
