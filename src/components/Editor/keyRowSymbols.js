const MARKUP_SYMBOLS = '<>/="\'{}!-:;#.&()';
const STYLE_SYMBOLS = '{}:;.#-()%,"@!>*';
const DATA_SYMBOLS = '{}[]":,-_.';

const SYMBOLS_BY_LANGUAGE_ID = {
  html: MARKUP_SYMBOLS,
  xml: MARKUP_SYMBOLS,
  vue: MARKUP_SYMBOLS,
  svelte: MARKUP_SYMBOLS,
  css: STYLE_SYMBOLS,
  scss: STYLE_SYMBOLS,
  less: STYLE_SYMBOLS,
  json: DATA_SYMBOLS,
  jsonc: DATA_SYMBOLS,
  yaml: ':-"\'#[]{}|>&*_',
  markdown: '#*-`[]()_>|!~',
  python: '():="\'[]{}_#.,<>*+-/%',
  shell: '$"\'|-/&><{}()[]=;#*~\\',
};

const DEFAULT_SYMBOLS = '{([=;.\'"`})]<>:,/_!&|+-*?$\\';

/** Returns the symbols that the key row offers for a language, the most used first. */
export function getKeyRowSymbols(languageId) {
  return [...(SYMBOLS_BY_LANGUAGE_ID[languageId] ?? DEFAULT_SYMBOLS)];
}
