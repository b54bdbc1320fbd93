export default {
  title: 'Settings',
  appearance: 'Appearance',
  editor: 'Editor',
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  fontSize: 'Font size',
  tabWidth: 'Tab width',
  tabWidthHint: 'A file that is already indented keeps its own style.',
  wordWrap: 'Word wrap',
  autosave: 'Autosave',
  autosaveHint: 'Saves 1 second after you stop typing',
};
