import {parseAllDocuments} from 'yaml';

// The check for duplicate keys compares every pair of keys in a map.
const MAX_UNIQUE_KEYS_TEXT_LENGTH = 100_000;
// A Helm or Jinja template is YAML only after it has been rendered.
const TEMPLATE_DIRECTIVE = /^[ \t]*\{[{%]|(?<!\$)\{\{-? *[.a-z]/m;

export function findYamlProblems(text) {
  if (TEMPLATE_DIRECTIVE.test(text)) {
    return [];
  }
  const documents = parseAllDocuments(text, {
    prettyErrors: false,
    uniqueKeys: text.length <= MAX_UNIQUE_KEYS_TEXT_LENGTH,
  });
  return documents
    .flatMap(({errors}) => errors)
    .map(({pos: [from, to], message}) => ({from, to, message}));
}
