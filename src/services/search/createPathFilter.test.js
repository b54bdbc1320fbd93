import {createPathFilter} from './createPathFilter';

const PATHS = [
  'a.js',
  'a.ts',
  'src/b.js',
  'src/b.test.js',
  'src/ui/c.js',
  'lib/src/d.js',
];

test.each([
  ['', PATHS],
  ['*.ts', ['a.ts']],
  ['A.{js, TS}', ['a.js', 'a.ts']],
  ['*.ts, c.js', ['a.ts', 'src/ui/c.js']],
  ['ui/', ['src/ui/c.js']],
  ['src/*.js', ['src/b.js', 'src/b.test.js']],
  ['src/**/?.js', ['src/b.js', 'src/ui/c.js']],
  ['./src, !*.test.js', ['src/b.js', 'src/ui/c.js']],
  ['lib/**', ['lib/src/d.js']],
  ['!src', ['a.js', 'a.ts']],
  ['*.{js', []],
])('"%s" includes %j', (globList, expectedPaths) => {
  expect(PATHS.filter(createPathFilter(globList))).toEqual(expectedPaths);
});

test('braces that expand past the limit are refused', () => {
  expect(() => createPathFilter('{a,b}'.repeat(40))).toThrow(
    expect.objectContaining({code: 'TOO_MANY_GLOBS'}),
  );
});
