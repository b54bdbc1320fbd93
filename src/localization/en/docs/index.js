export default {
  title: 'Docs',
  search: 'Search docs',
  guide: 'Getting started',
  reference: 'Reference',
  readGuide: 'Read the guide',
  next: 'Next: {{title}}',
  noMatchTitle: 'Nothing found',
  noMatchMessage: 'No page mentions “{{query}}”.',
};
