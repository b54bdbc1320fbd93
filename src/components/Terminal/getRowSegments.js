const TAB_WIDTH = 8;

// Native text has no tab stops of its own.
function expandTabs(text, startColumn) {
  return text.split('\t').reduce((result, part) => {
    const column = startColumn + result.length;
    return result + ' '.repeat(TAB_WIDTH - (column % TAB_WIDTH)) + part;
  });
}

/** Splits `spans` at the ends of `link`, marks the parts inside it with `isLink`, and expands tabs. */
export function getRowSegments(spans, link) {
  const segments = [];
  let offset = 0;
  let column = 0;
  for (const span of spans) {
    const from = Math.max(0, (link?.from ?? 0) - offset);
    const to = Math.max(0, (link?.to ?? 0) - offset);
    const parts = [
      {text: span.text.slice(0, from), isLink: false},
      {text: span.text.slice(from, to), isLink: true},
      {text: span.text.slice(to), isLink: false},
    ];
    for (const part of parts.filter(({text}) => text !== '')) {
      const text = expandTabs(part.text, column);
      segments.push({...span, ...part, text});
      column += text.length;
    }
    offset += span.text.length;
  }
  return segments;
}
