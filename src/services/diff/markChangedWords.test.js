import {findChangedRanges, markChangedWords} from './markChangedWords';

test.each([
  [false, [[4, 7]]],
  [true, [[4, 9]]],
])('with isAdded %s the changed word is at %j', (isAdded, expected) => {
  expect(findChangedRanges('let sum = 0;', 'let total = 0;', isAdded)).toEqual(
    expected,
  );
});

test('unrelated lines have no changed ranges', () => {
  expect(findChangedRanges('let sum', 'return x', true)).toEqual([]);
});

test('a range splits the spans that it overlaps', () => {
  const spans = [
    {text: 'ab', tokenType: 'keyword'},
    {text: 'cd', tokenType: null},
  ];

  expect(markChangedWords(spans, [[1, 3]])).toEqual([
    {text: 'a', tokenType: 'keyword', isChanged: false},
    {text: 'b', tokenType: 'keyword', isChanged: true},
    {text: 'c', tokenType: null, isChanged: true},
    {text: 'd', tokenType: null, isChanged: false},
  ]);
});
