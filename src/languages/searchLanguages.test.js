import {LANGUAGES} from './languages';
import {searchLanguages} from './searchLanguages';

test.each([
  ['java', ['Java', 'JavaScript']],
  [' .RS ', ['Rust']],
  ['c++', ['C++', 'Objective-C++']],
  ['bash', ['Shell']],
  ['(((', []],
])('searchLanguages finds %j', (query, expectedNames) => {
  expect(searchLanguages(query).map(({name}) => name)).toEqual(expectedNames);
});

test('searchLanguages lists plain text and every language for an empty query', () => {
  expect(searchLanguages('')).toHaveLength(LANGUAGES.length + 1);
});
