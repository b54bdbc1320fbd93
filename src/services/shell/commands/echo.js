import {
  decodeLosslessText,
  encodeLosslessText,
  escapeByte,
} from 'utils/losslessText';

const ESCAPE_PATTERN =
  /\\(?:0[0-7]{0,3}|x[\da-fA-F]{1,2}|u[\da-fA-F]{1,4}|[abceEfnrtv\\])/g;

const ESCAPED_CHARACTERS = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  E: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
  '\\': '\\',
};

function getEscapedText(sequence) {
  const [, letter] = sequence;
  if (letter === 'u') {
    return String.fromCharCode(parseInt(sequence.slice(2), 16));
  }
  if (letter === 'x' || letter === '0') {
    const byte =
      letter === 'x'
        ? parseInt(sequence.slice(2), 16)
        : parseInt(sequence.slice(1), 8) % 256;
    return byte < 0x80 ? String.fromCharCode(byte) : escapeByte(byte);
  }
  return ESCAPED_CHARACTERS[letter];
}

function interpretEscapes(text, ending) {
  // \c ends the output.
  const stop = [...text.matchAll(ESCAPE_PATTERN)].find(
    ([sequence]) => sequence === '\\c',
  );
  const source = stop ? text.slice(0, stop.index) : text;
  const result = source.replace(ESCAPE_PATTERN, getEscapedText);
  // Consecutive escaped bytes can form a UTF-8 character.
  return decodeLosslessText(
    encodeLosslessText(stop ? result : result + ending),
  );
}

// As in bash, only leading arguments made of n, e and E are options.
export async function runEcho(context) {
  const words = [...context.args];
  let flags = '';
  while (/^-[neE]+$/.test(words[0])) {
    flags += words.shift();
  }
  const text = words.join(' ');
  const ending = flags.includes('n') ? '' : '\n';
  const hasEscapes = flags.lastIndexOf('e') > flags.lastIndexOf('E');
  await context.write(
    hasEscapes ? interpretEscapes(text, ending) : text + ending,
  );
}
