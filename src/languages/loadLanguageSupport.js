import {getLanguageById, PLAIN_TEXT} from './languages';

async function loadStockGrammar(grammarName) {
  const {languages} = await import('@codemirror/language-data');
  return languages.find(({name}) => name === grammarName).load();
}

const GRAMMAR_LOADERS = {
  jsonc: () => loadStockGrammar('JSON-LD'),
  json5: () => loadStockGrammar('JSON-LD'),
  jsonl: () => loadStockGrammar('JSON-LD'),
};

/** Resolves with the CodeMirror LanguageSupport for language `id`, or null for plain text. */
export async function loadLanguageSupport(id) {
  const language = getLanguageById(id);
  if (language === PLAIN_TEXT) {
    return null;
  }
  return (
    GRAMMAR_LOADERS[id]?.() ??
    loadStockGrammar(language.grammarName ?? language.name)
  );
}
