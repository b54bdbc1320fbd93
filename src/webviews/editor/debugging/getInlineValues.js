const MAX_VALUE_COUNT = 3;
const MAX_PREVIEW_LENGTH = 32;

// A quoted string, a comment or a property access matches without the group.
const TOKEN_PATTERN =
  /'[^']*'|"[^"]*"|\/\/.*|\.\.\.|\.[\p{ID_Continue}$]+|([\p{ID_Start}_$][\p{ID_Continue}$]*)/gu;

const shortenPreview = preview =>
  preview.length > MAX_PREVIEW_LENGTH
    ? `${preview.slice(0, MAX_PREVIEW_LENGTH)}…`
    : preview;

/** Returns "a = 1, b = 2" for the `variables` that `lineText` names, with primitive values first. */
export function getInlineValues(lineText, variables) {
  const names = new Set(
    Array.from(lineText.matchAll(TOKEN_PATTERN), match => match[1]),
  );
  return [...names]
    .map(name => variables.find(variable => variable.name === name))
    .filter(variable => variable && !variable.preview.startsWith('ƒ'))
    .sort(
      (first, second) =>
        (first.reference !== null) - (second.reference !== null),
    )
    .slice(0, MAX_VALUE_COUNT)
    .map(({name, preview}) => `${name} = ${shortenPreview(preview)}`)
    .join(', ');
}
