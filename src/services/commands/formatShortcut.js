const ARROW_NAMES = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
};

const KEY_NAMES = {
  ios: {...ARROW_NAMES, Mod: '⌘', Ctrl: '⌃', Alt: '⌥', Shift: '⇧'},
  android: {...ARROW_NAMES, Mod: 'Ctrl'},
};

/** Returns "⌘⇧Z" on iOS and "Ctrl+Shift+Z" on Android for the key "Mod-Shift-z". */
export function formatShortcut(key, platform) {
  return key
    .split(/-(?!$)/)
    .map(
      name =>
        KEY_NAMES[platform][name] ??
        (name.length === 1 ? name.toUpperCase() : name),
    )
    .join(platform === 'ios' ? '' : '+');
}
