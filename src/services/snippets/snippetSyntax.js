// "${1}" or "${1:label}" is a tab stop, and "\${1}" is the literal text "${1}".
const TAB_STOP_PATTERN = /\\(\$\{\d)|\$\{(\d+)(?::([^{}\n]*))?\}/g;
// In a shell, "${1:-x}" is a parameter expansion.
const SHELL_EXPANSION_PATTERN = /^[-=?+]/;

/**
 * Splits a snippet's body into `{text}` parts and `{text, stopNumber}` tab stops.
 * Stops with the same number all get the first label given for it.
 */
export function parseSnippet({body, language}) {
  const parts = [];
  let offset = 0;
  for (const match of body.matchAll(TAB_STOP_PATTERN)) {
    const [source, escapedText, digits, label = ''] = match;
    const isLiteral =
      escapedText ||
      (language === 'shell' && SHELL_EXPANSION_PATTERN.test(label));
    parts.push({text: body.slice(offset, match.index)});
    parts.push(
      isLiteral
        ? {text: escapedText ?? source}
        : {text: label, stopNumber: Number(digits)},
    );
    offset = match.index + source.length;
  }
  parts.push({text: body.slice(offset)});

  const labelsByNumber = new Map();
  for (const {text, stopNumber} of parts) {
    labelsByNumber.set(stopNumber, labelsByNumber.get(stopNumber) || text);
  }
  return parts.map(part =>
    part.stopNumber === undefined
      ? part
      : {...part, text: labelsByNumber.get(part.stopNumber)},
  );
}

/** Returns the code that a snippet inserts, with each leading tab as `indentUnit`. */
export function expandSnippet(snippet, indentUnit = '  ') {
  return parseSnippet(snippet)
    .map(part => part.text)
    .join('')
    .replace(/^\t+/gm, tabs => indentUnit.repeat(tabs.length));
}

/** Returns a body that inserts `code`, whose first line had the indentation `baseIndent`. */
export function createSnippetBody(code, {baseIndent, indentUnit}) {
  const convertLine = line => {
    let rest = line.startsWith(baseIndent)
      ? line.slice(baseIndent.length)
      : line;
    let tabs = '';
    while (rest.startsWith(indentUnit)) {
      rest = rest.slice(indentUnit.length);
      tabs += '\t';
    }
    return tabs + rest;
  };
  return code
    .replace(/\$\{\d/g, '\\$&')
    .split('\n')
    .map(convertLine)
    .join('\n');
}
