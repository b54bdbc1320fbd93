export default {
  title: 'Language',
  search: 'Search languages',
  autoDetect: 'Auto-detect',
  noMatchTitle: 'No language found',
  noMatchMessage: 'Try another name, or a file extension such as “py”.',
};
