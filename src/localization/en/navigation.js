export default {
  appName: 'Tabstop',
  Projects: 'Projects',
  Editor: 'Editor',
  Files: 'Files',
  Search: 'Search',
  Terminal: 'Terminal',
  Git: 'Git',
  Assistant: 'AI',
  Snippets: 'Snippets',
  Docs: 'Docs',
  Settings: 'Settings',
};
