import {createHardwareKeysFake} from '../../../dev/fakes/createHardwareKeysFake';
import {HardwareKeys} from './HardwareKeys';

function createKeyboard(platform = 'ios') {
  const hardwareKeys = createHardwareKeysFake();
  return {
    service: new HardwareKeys({hardwareKeys, platform}),
    pressKey: hardwareKeys.pressKey,
  };
}

test.each([
  ['ios', 'metaKey'],
  ['android', 'ctrlKey'],
])('Mod on %s is %s', (platform, modifierName) => {
  const {service, pressKey} = createKeyboard(platform);
  const handler = jest.fn();
  service.addShortcuts({'Mod-Shift-p': handler});

  pressKey({key: 'P', shiftKey: true, [modifierName]: true});

  expect(handler).toHaveBeenCalledTimes(1);
});

test('the latest registration handles a shortcut until it is removed', () => {
  const {service, pressKey} = createKeyboard('android');
  const calls = [];
  service.addShortcuts({'Mod-w': () => calls.push('app')});
  const remove = service.addShortcuts({'Ctrl-w': () => calls.push('terminal')});

  pressKey({key: 'w', ctrlKey: true});
  remove();
  pressKey({key: 'w', ctrlKey: true});

  expect(calls).toEqual(['terminal', 'app']);
});

test('a removed shortcut reaches the focused view again', () => {
  const {service, pressKey} = createKeyboard();

  service.addShortcuts({Tab: jest.fn()})();

  expect(pressKey({key: 'Tab'})).toBe(false);
});
