import {getPaneWidths} from './getPaneWidths';

const layout = {
  panes: {side: 'Files', right: 'Assistant'},
  sizes: {side: 260, right: 380},
  preferredPosition: 'right',
};

test.each([
  [1290, {side: 260, right: 380}],
  [1118, {side: 200, right: 358}],
  [758, {side: 0, right: 380}],
  [624, {side: 0, right: 304}],
])('two open panes in %d pt', (availableWidth, expectedWidths) => {
  expect(getPaneWidths({...layout, availableWidth})).toEqual(expectedWidths);
});
