import {parseQuickQuery} from './parseQuickQuery';

test.each([
  ['main', {mode: 'files', text: 'main'}],
  ['main.js:12:3', {mode: 'files', text: 'main.js', line: 12, column: 3}],
  ['main:', {mode: 'files', text: 'main'}],
  [':12', {mode: 'line', text: '', line: 12}],
  ['> undo', {mode: 'commands', text: 'undo'}],
  ['@run', {mode: 'symbols', text: 'run'}],
])('parses %j', (query, expectedResult) => {
  expect(parseQuickQuery(query)).toEqual(expectedResult);
});
