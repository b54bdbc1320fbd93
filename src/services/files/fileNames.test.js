import {getCopyName, getFileNameError, getProjectNameError} from './fileNames';

test.each([
  ['', 'NAME_EMPTY'],
  ['  ', 'NAME_EMPTY'],
  ['.', 'NAME_RESERVED'],
  ['..', 'NAME_RESERVED'],
  ...[...'/\\:*?"<>|\n'].map(character => [
    `a${character}b`,
    'NAME_INVALID_CHARACTER',
  ]),
  ['é'.repeat(128), 'NAME_TOO_LONG'],
  ['README.MD', 'ALREADY_EXISTS'],
  ['cafe\u0301', 'ALREADY_EXISTS'],
])('getFileNameError rejects %j', (name, code) => {
  expect(getFileNameError(name, ['readme.md', 'café']).code).toBe(code);
});

test.each(['.env', 'a'.repeat(255), '日本語.txt', '{{name}} 100% #1'])(
  'getFileNameError accepts %j',
  name => {
    expect(getFileNameError(name)).toBeNull();
  },
);

test.each([
  ['a'.repeat(65), 'PROJECT_NAME_TOO_LONG'],
  ['Inbox', 'NAME_RESERVED'],
  ['.hidden', 'NAME_RESERVED'],
  ['Demo', 'PROJECT_EXISTS'],
])('getProjectNameError rejects %j', (name, code) => {
  expect(getProjectNameError(name, ['demo']).code).toBe(code);
});

test.each([
  ['a.ts', [], 'a copy.ts'],
  ['a.ts', ['A COPY.ts'], 'a copy 2.ts'],
  ['.env', [], '.env copy'],
  [`${'a'.repeat(252)}.ts`, [], `${'a'.repeat(247)} copy.ts`],
])('getCopyName of %j beside %j', (name, siblingNames, expectedName) => {
  expect(getCopyName(name, siblingNames)).toBe(expectedName);
});
