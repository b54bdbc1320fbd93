// Inserted code sits between these comments, so that the guest's
// Function.prototype.toString can return the text that the user wrote.
// The source of an arrow function ends before its last comment.
const INSERTION_PATTERN = /\/\*<tabstop\*\/.*?(\/\*tabstop>\*\/|$)/g;

export const markInsertion = code =>
  code === '' ? '' : `/*<tabstop*/${code}/*tabstop>*/`;

export const removeInsertions = code => code.replace(INSERTION_PATTERN, '');
