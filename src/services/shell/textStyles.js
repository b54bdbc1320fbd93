// Commands colour their output with ANSI codes, which the screen maps to theme colours.
const STYLE_CODES = {
  bold: '1',
  muted: '2',
  red: '31',
  green: '32',
  yellow: '33',
  blue: '34',
  magenta: '35',
  cyan: '36',
  match: '1;31',
};

export function applyStyle(styleName, text) {
  return `\x1b[${STYLE_CODES[styleName]}m${text}\x1b[0m`;
}
