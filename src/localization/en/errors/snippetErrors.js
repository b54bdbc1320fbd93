export default {
  SNIPPET_NEEDS_FILE:
    'Open a file that you can edit, then tap the snippet again.',
  SNIPPET_TITLE_EMPTY: 'Enter a title',
  SNIPPET_TITLE_TOO_LONG: 'A title can have at most 60 characters',
  SNIPPET_PREFIX_INVALID:
    'Use one word of up to 30 letters or digits, starting with a letter',
  SNIPPET_BODY_EMPTY: 'Enter the code to insert',
  SNIPPET_BODY_TOO_LONG: 'A snippet can have at most 10,000 characters',
};
