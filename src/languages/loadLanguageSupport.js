import {LanguageDescription} from '@codemirror/language';
import {loadGrammar} from './grammars/loadGrammar';
import {getLanguageById, LANGUAGES} from './languages';

// A description caches its grammar, and lets Markdown load one during a parse.
const descriptionsById = new Map(
  LANGUAGES.map(({id, name}) => [
    id,
    LanguageDescription.of({
      name,
      load: () => loadGrammar(getLanguageById(id), descriptionsById),
    }),
  ]),
);

/** Resolves with the CodeMirror LanguageSupport for language `id`, or null for plain text. */
export async function loadLanguageSupport(id) {
  return descriptionsById.get(id)?.load() ?? null;
}

/** Returns the LanguageSupport for language `id` if it has already loaded, and otherwise null. */
export function getLoadedLanguageSupport(id) {
  return descriptionsById.get(id)?.support ?? null;
}
