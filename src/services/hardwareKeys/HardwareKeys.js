// CodeMirror's notation: modifiers, then the key, as in "Mod-Shift-p" or "Ctrl--".
function parseShortcut(notation, platform) {
  const names = notation.split(/-(?!$)/);
  const key = names.pop();
  const modifiers = names
    .map(name =>
      name === 'Mod' ? (platform === 'ios' ? 'Meta' : 'Ctrl') : name,
    )
    .sort();
  return {
    id: [...modifiers, key].join('-'),
    key,
    ctrlKey: modifiers.includes('Ctrl'),
    metaKey: modifiers.includes('Meta'),
    altKey: modifiers.includes('Alt'),
    shiftKey: modifiers.includes('Shift'),
  };
}

/**
 * Hardware keyboard shortcuts. A registered shortcut is taken before the
 * focused view sees it, wherever the focus is; the latest registration wins.
 */
export class HardwareKeys {
  constructor({hardwareKeys, platform}) {
    this.nativeModule = hardwareKeys;
    this.platform = platform;
    this.registrations = [];
    hardwareKeys.addListener('onShortcut', ({id}) =>
      this.registrations
        .findLast(({shortcut}) => shortcut.id === id)
        ?.handler(),
    );
  }

  /**
   * Registers `{notation: handler}` and returns a function that removes them.
   * "Mod" is Cmd on iOS and Ctrl on Android.
   */
  addShortcuts(handlersByNotation) {
    const added = Object.entries(handlersByNotation).map(
      ([notation, handler]) => ({
        shortcut: parseShortcut(notation, this.platform),
        handler,
      }),
    );
    this.setRegistrations([...this.registrations, ...added]);
    return () =>
      this.setRegistrations(
        this.registrations.filter(
          registration => !added.includes(registration),
        ),
      );
  }

  setRegistrations(registrations) {
    this.registrations = registrations;
    const shortcutsById = new Map(
      registrations.map(({shortcut}) => [shortcut.id, shortcut]),
    );
    this.nativeModule.setShortcuts([...shortcutsById.values()]);
  }
}
