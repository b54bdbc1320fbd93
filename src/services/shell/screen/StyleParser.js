/* eslint-disable no-control-regex -- terminal output consists of these characters */
const SPECIAL_PATTERN = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/;
const SEQUENCE_PATTERN = /\x1b\[([0-?]*)[ -/]*([@-~])/g;
// A surrogate pair is matched so that it is kept; a lone surrogate is an undecodable byte.
const UNPRINTABLE_PATTERN =
  /[\ud800-\udbff][\udc00-\udfff]|[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/g;

const COLOR_NAMES = [
  null,
  'red',
  'green',
  'yellow',
  'blue',
  'magenta',
  'cyan',
  null,
];
const PLAIN_STYLE = {color: null, isBold: false};

const toPrintable = text =>
  text
    .replaceAll('\r', '')
    .replace(UNPRINTABLE_PATTERN, match =>
      match.length === 2 ? match : '\ufffd',
    );

function applyCode(style, code) {
  if (code === 0) {
    return PLAIN_STYLE;
  }
  if (code === 1) {
    return {...style, isBold: true};
  }
  if (code === 2 || code === 90) {
    return {...style, color: 'muted'};
  }
  if (code === 22) {
    return {color: style.color === 'muted' ? null : style.color, isBold: false};
  }
  if ((code >= 30 && code <= 39) || (code >= 91 && code <= 97)) {
    return {...style, color: COLOR_NAMES[code % 10] ?? null};
  }
  return style;
}

/**
 * Turns lines with ANSI codes into `{text, color, isBold}` spans. A style lasts
 * across lines until it is reset. Other escape sequences are dropped.
 */
export class StyleParser {
  constructor() {
    this.style = PLAIN_STYLE;
  }

  parseSpans(line) {
    if (!SPECIAL_PATTERN.test(line)) {
      return line === '' ? [] : [{text: line, ...this.style}];
    }
    const spans = [];
    const addSpan = text =>
      spans.push({text: toPrintable(text), ...this.style});
    let offset = 0;
    for (const match of line.matchAll(SEQUENCE_PATTERN)) {
      const [sequence, parameters, finalCharacter] = match;
      addSpan(line.slice(offset, match.index));
      offset = match.index + sequence.length;
      if (finalCharacter === 'm') {
        // The arguments of 256-colour and RGB codes are not codes themselves.
        const codes = parameters.replace(
          /\b[34]8;(?:5;\d+|2(?:;\d+){3})/g,
          '39',
        );
        this.style = codes.split(';').map(Number).reduce(applyCode, this.style);
      }
    }
    addSpan(line.slice(offset));
    return spans.filter(span => span.text !== '');
  }
}
