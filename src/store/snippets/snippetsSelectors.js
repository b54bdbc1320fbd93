export const selectSnippets = state => state.snippets.items;
