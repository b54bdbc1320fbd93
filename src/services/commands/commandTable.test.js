import {i18n} from 'localization/i18n';
import {COMMANDS} from './commandTable';
import {formatShortcut} from './formatShortcut';

test('every command has a label', () => {
  expect(COMMANDS.filter(({id}) => !i18n.exists(`commands.${id}`))).toEqual([]);
});

test.each(['ios', 'android'])(
  'no two commands share a shortcut on %s',
  platform => {
    const shortcuts = COMMANDS.filter(({key}) => key).map(({key}) =>
      formatShortcut(key, platform),
    );

    expect(shortcuts).toEqual([...new Set(shortcuts)]);
  },
);

test.each([
  ['Mod-Shift-z', 'ios', '⌘⇧Z'],
  ['Mod-Shift-z', 'android', 'Ctrl+Shift+Z'],
  ['Mod--', 'android', 'Ctrl+-'],
  ['Alt-ArrowUp', 'ios', '⌥↑'],
])('formatShortcut writes %s on %s', (key, platform, expectedText) => {
  expect(formatShortcut(key, platform)).toBe(expectedText);
});
