import {configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen transforms its modules, which is slow on a small machine.
configure({asyncUtilTimeout: 30_000});

// react-native-modal and the drawer read InteractionManager, whose first read warns.
const warn = jest.spyOn(console, 'warn').mockImplementation();
expect(require('react-native').InteractionManager).toBeDefined();
expect(warn.mock.calls).toEqual([
  [expect.stringContaining('InteractionManager has been deprecated')],
]);
warn.mockRestore();
