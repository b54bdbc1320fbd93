const ESCAPED_CHARACTERS = {n: '\n', t: '\t', '\\': '\\'};

/**
 * Returns the text that replaces a match of `createLineMatcher`. For a regular
 * expression, `$1` to `$9`, `$&`, `$$`, `\n`, `\t` and `\\` are expanded.
 */
export function expandReplacement(replacement, {groups}, {isRegex}) {
  if (!isRegex) {
    return replacement;
  }
  return replacement.replace(
    /\$([1-9&$])|\\([nt\\])/g,
    (token, reference, escapeName) => {
      if (escapeName) {
        return ESCAPED_CHARACTERS[escapeName];
      }
      if (reference === '$') {
        return '$';
      }
      const groupIndex = reference === '&' ? 0 : Number(reference);
      return groupIndex < groups.length ? (groups[groupIndex] ?? '') : token;
    },
  );
}
