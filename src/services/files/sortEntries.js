const NUMBER_WIDTH = 20;

// Intl.Collator crosses into native code on each comparison in Hermes, so keys are precomputed.
function getSortKey({name, isDirectory}) {
  const naturalName = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
  return `${isDirectory ? 0 : 1}${naturalName}\0${name}`;
}

/** Returns the entries with directories first, in natural order: "a2" before "A10". */
export function sortEntries(entries) {
  const entriesByKey = new Map(
    entries.map(entry => [getSortKey(entry), entry]),
  );
  return [...entriesByKey.keys()].sort().map(key => entriesByKey.get(key));
}
