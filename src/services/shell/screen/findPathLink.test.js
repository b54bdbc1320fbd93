import {findPathLink} from './findPathLink';

test.each([
  ['src/a.js:12:const a', {path: 'src/a.js', line: 12, from: 0, to: 11}],
  ['my notes.txt:3:a', {path: 'my notes.txt', line: 3, from: 0, to: 14}],
  ['Makefile:3:all', {path: 'Makefile', line: 3, from: 0, to: 10}],
  ['./a.js:const a', {path: './a.js', line: null, from: 0, to: 6}],
  ['    at f (../a.js:7)', {path: '../a.js', line: 7, from: 10, to: 19}],
  ['12:30:45', null],
  ['see https://host.test:8080/a', null],
  ['cat: a.txt: Is a directory', null],
])('findPathLink in %j', (text, expected) => {
  expect(findPathLink(text)).toEqual(expected);
});
