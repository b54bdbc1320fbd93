import {createShellError} from '../../shellErrors';

const KEY_PATTERN = /^([1-9]\d*)([bfnr]*)(?:,([1-9]\d*)([fnr]*))?$/;
const NUMBER_PATTERN = /^[ \t]*(-?)0*(\d*)(?:\.(\d*))?/;
const BLANK_FIELD_PATTERN = /[ \t]*[^ \t]+|[ \t]+/g;
// eslint-disable-next-line no-control-regex -- these code units need recoding
const RECODED_PATTERN = /[\0\x01\ud800-\uffff]/g;
const MAX_CODE_UNIT = 0xffff;
const VALUE_TERMINATOR = '\0';

// Returns a string without NUL whose UTF-16 order is the UTF-8 byte order of `text`.
function toByteOrder(text) {
  return text.replace(RECODED_PATTERN, character => {
    const code = character.charCodeAt(0);
    if (code <= 1) {
      return String.fromCharCode(1, code + 1);
    }
    // Surrogates move above U+E000 to U+FFFF.
    return String.fromCharCode(code < 0xe000 ? code + 0x2000 : code - 0x800);
  });
}

function toReverseOrder(text) {
  let result = '';
  for (let index = 0; index < text.length; index++) {
    result += String.fromCharCode(MAX_CODE_UNIT - text.charCodeAt(index));
  }
  return result;
}

// Returns a string that sorts as the leading number of `text` does. Unlike a
// double, it keeps long identifiers distinct, which matters for -u.
function toNumericOrder(text) {
  const [, sign, integer, fraction = ''] = NUMBER_PATTERN.exec(text);
  let digits = integer + fraction;
  while (digits.endsWith('0')) {
    digits = digits.slice(0, -1);
  }
  if (digits === '') {
    return '1';
  }
  const magnitude = String.fromCharCode(integer.length) + digits;
  if (sign === '') {
    return `2${magnitude}`;
  }
  return `0${toReverseOrder(magnitude + VALUE_TERMINATOR)}`;
}

function parseKey(specification, options) {
  const match = KEY_PATTERN.exec(specification);
  if (!match) {
    throw createShellError('UNSUPPORTED_OPTION', {
      option: `-k ${specification}`,
    });
  }
  const [, firstField, firstModifiers, lastField, lastModifiers = ''] = match;
  const modifiers = firstModifiers + lastModifiers;
  // A key with modifiers of its own inherits no global option.
  const ordering =
    modifiers === ''
      ? options
      : {
          skipsBlanks: modifiers.includes('b'),
          ignoresCase: modifiers.includes('f'),
          isNumeric: modifiers.includes('n'),
          isReversed: modifiers.includes('r'),
        };
  return {
    ...ordering,
    fieldRange: [firstField - 1, lastField ? Number(lastField) : Infinity],
  };
}

// Without a separator, a field includes the blanks before it.
function getFieldText(line, fieldRange, separator) {
  const fields = separator
    ? line.split(separator)
    : (line.match(BLANK_FIELD_PATTERN) ?? []);
  return fields.slice(...fieldRange).join(separator ?? '');
}

function getKeyValue(line, key, separator) {
  const text = key.fieldRange
    ? getFieldText(line, key.fieldRange, separator)
    : line;
  if (key.isNumeric) {
    return toNumericOrder(text);
  }
  const trimmedText = key.skipsBlanks ? text.replace(/^[ \t]+/, '') : text;
  return toByteOrder(key.ignoresCase ? trimmedText.toUpperCase() : trimmedText);
}

/**
 * Returns a function that maps a line to one string, such that plain string
 * order is the order that the options of `sort` ask for, before any global -r.
 */
export function createSortKeyEncoder(options) {
  const {separator, keySpecifications} = options;
  if (separator !== undefined && [...separator].length !== 1) {
    throw createShellError('INVALID_SEPARATOR', {separator});
  }
  const keys = keySpecifications?.map(text => parseKey(text, options)) ?? [
    options,
  ];
  // Lines with equal keys compare as a whole, unless they count as duplicates.
  const hasPartialKey = keys.some(
    key => key.fieldRange || key.isNumeric || key.ignoresCase,
  );
  if (hasPartialKey && !options.isUnique) {
    keys.push({isReversed: options.isReversed});
  }
  const isGloballyReversed = Boolean(options.isReversed);

  return line => {
    let sortKey = '';
    for (const key of keys) {
      const value = getKeyValue(line, key, separator) + VALUE_TERMINATOR;
      sortKey +=
        Boolean(key.isReversed) === isGloballyReversed
          ? value
          : toReverseOrder(value);
    }
    return sortKey;
  };
}
