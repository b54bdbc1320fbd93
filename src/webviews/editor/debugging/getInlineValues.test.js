import {getInlineValues} from './getInlineValues';

const VARIABLES = [
  {name: 'list', preview: '(1) [1]', reference: 0},
  {name: 'size', preview: '2', reference: null},
  {name: 'add', preview: 'ƒ add()', reference: null},
];

test.each([
  ['add(...list, size);', 'size = 2, list = (1) [1]'],
  ["map.size + 'list'; // size", ''],
])('getInlineValues of %s', (lineText, expectedText) => {
  expect(getInlineValues(lineText, VARIABLES)).toBe(expectedText);
});
