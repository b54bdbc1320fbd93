// Inserted code sits between comments, and removed code inside one, so that the
// guest's Function.prototype.toString can return the text that the user wrote.
// The source of a function can end before its last comment.
const INSERTION_PATTERN = /\/\*<tabstop\*\/.*?(\/\*tabstop>\*\/|$)/g;
const REMOVAL_PATTERN = /\/\*<tabstop-removed (.*?)\*\//gs;

export const markInsertion = code =>
  code === '' ? '' : `/*<tabstop*/${code}/*tabstop>*/`;

/** Line breaks in `code` stay. */
export const markRemoval = code =>
  `/*<tabstop-removed ${code.replaceAll('*/', '*\\/')}*/`;

export const restoreSource = code =>
  code
    .replace(INSERTION_PATTERN, '')
    .replace(REMOVAL_PATTERN, (comment, removedCode) =>
      removedCode.replaceAll('*\\/', '*/'),
    );
