/** Returns the words of a search field's `query`, in lower case. */
export function getSearchWords(query) {
  return query.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Returns true if `text` includes every word of `query`, ignoring case and order. */
export function includesAllWords(text, query) {
  const lowerCaseText = text.toLowerCase();
  return getSearchWords(query).every(word => lowerCaseText.includes(word));
}
