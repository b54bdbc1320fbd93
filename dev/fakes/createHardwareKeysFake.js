import EventEmitter from 'eventemitter3';

const MODIFIER_NAMES = ['ctrlKey', 'metaKey', 'altKey', 'shiftKey'];

function isMatch(shortcut, event) {
  const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
  return (
    shortcut.key === key &&
    MODIFIER_NAMES.every(name => shortcut[name] === Boolean(event[name]))
  );
}

/**
 * The API of modules/hardware-keys. `pressKey(event)` takes a KeyboardEvent, or
 * an object like one, and returns true if a shortcut took the key.
 */
export function createHardwareKeysFake() {
  const events = new EventEmitter();
  let shortcuts = [];

  return {
    async setShortcuts(newShortcuts) {
      shortcuts = newShortcuts;
    },
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return {remove: () => events.off(eventName, listener)};
    },
    pressKey(event) {
      const shortcut = shortcuts.find(candidate => isMatch(candidate, event));
      return Boolean(shortcut) && events.emit('onShortcut', {id: shortcut.id});
    },
  };
}
