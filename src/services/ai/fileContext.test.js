import {Text} from '@codemirror/state';
import {createFileContext} from './fileContext';

const createDoc = text => Text.of(text.split('\n'));

test('an empty selection includes the whole file', () => {
  expect(
    createFileContext('a.js', createDoc('a\nb'), {from: 1, to: 1}),
  ).toMatchObject({
    text: 'a\nb',
    isSelection: false,
    firstLine: 1,
    lastLine: 2,
    isCut: false,
  });
});

test('a selection of whole lines ends at its last selected line', () => {
  expect(
    createFileContext('a.js', createDoc('a\nb\nc\nd'), {from: 2, to: 6}),
  ).toMatchObject({
    text: 'b\nc\n',
    isSelection: true,
    firstLine: 2,
    lastLine: 3,
  });
});

test.each([
  [100_000, false],
  [100_001, true],
])('a file of %d characters has isCut %s', (length, isCut) => {
  const context = createFileContext('a.js', createDoc('x'.repeat(length)));

  expect([context.text.length, context.isCut]).toEqual([100_000, isCut]);
});

test('the cut does not split a surrogate pair', () => {
  const {text} = createFileContext(
    'a.js',
    createDoc(`${'x'.repeat(99_999)}😀`),
  );

  expect(text).toHaveLength(99_999);
});

test.each([
  ['.env', true],
  ['api/.ENV.local', true],
  ['prod.env', true],
  ['keys/id_ed25519', true],
  ['AuthKey.p8', true],
  ['.npmrc', true],
  ['config/secrets.yml', true],
  ['.git/config', true],
  ['src/env.js', false],
  ['src/keyboard.js', false],
  ['.gitignore', false],
])('%s has isSensitive %s', (path, expected) => {
  expect(createFileContext(path, createDoc('')).isSensitive).toBe(expected);
});

test('a private key is sensitive in any file', () => {
  const doc = createDoc('{"key": "-----BEGIN RSA PRIVATE KEY-----"}');

  expect(createFileContext('account.json', doc).isSensitive).toBe(true);
});
