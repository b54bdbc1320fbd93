import {LanguageSupport} from '@codemirror/language';

/** Returns `languageSupport` with the Lezer `parserConfig` applied to its parser. */
export function configureSupport(languageSupport, parserConfig) {
  const {language, support} = languageSupport;
  return new LanguageSupport(language.configure(parserConfig), support);
}
