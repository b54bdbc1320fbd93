/** Route names. The menu label of a route is the string `navigation.<name>`. */
export const ROUTES = {
  projects: 'Projects',
  editor: 'Editor',
  files: 'Files',
  search: 'Search',
  terminal: 'Terminal',
  git: 'Git',
  assistant: 'Assistant',
  snippets: 'Snippets',
  docs: 'Docs',
  settings: 'Settings',
};

/** The routes inside a list-and-detail screen. */
export const LIST_ROUTE = 'List';
export const DETAIL_ROUTE = 'Detail';
