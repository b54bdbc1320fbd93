export default {
  binary: 'Binary file. Its changes can’t be shown as text.',
  tooLarge: 'This file is too large to compare.',
  submodule: 'Submodule. Its changes belong to another repository.',
  unchanged: 'No changes to the text.',
  counts: 'Lines added: {{addedCount}}. Lines removed: {{removedCount}}.',
  unchangedLines_one: '{{count}} unchanged line',
  unchangedLines_other: '{{count}} unchanged lines',
  showMore: 'Show more',
  crlf: 'CRLF',
  lf: 'LF',
  noLineEnding: 'No newline',
};
