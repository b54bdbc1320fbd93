import {LANGUAGES, PLAIN_TEXT} from './languages';

/**
 * Returns the languages that match `query`: an exact extension or alias first,
 * then names that start with it, then names that contain it. An empty query matches all.
 */
export function searchLanguages(query) {
  const term = query.trim().toLowerCase();
  const key = term.replace(/^\./, '');
  const languages = [PLAIN_TEXT, ...LANGUAGES];
  return [
    ...new Set([
      ...languages.filter(({id, extensions, aliases}) =>
        [id, ...extensions, ...aliases].includes(key),
      ),
      ...languages.filter(({name}) => name.toLowerCase().startsWith(term)),
      ...languages.filter(({name}) => name.toLowerCase().includes(term)),
    ]),
  ];
}
