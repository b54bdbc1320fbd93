import {DrawerProgressContext} from '@react-navigation/drawer';
import {render, screen} from '@testing-library/react-native';
import {makeMutable, useReducedMotion} from 'react-native-reanimated';
import {DrawerSurface} from './DrawerSurface';

// The library reads the system setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test.each([
  {reducesMotion: false, progress: 0.5, opacity: 1},
  {reducesMotion: true, progress: 0.5, opacity: 0},
  {reducesMotion: true, progress: 1, opacity: 1},
])(
  'opacity is $opacity at progress $progress when reducesMotion is $reducesMotion',
  ({reducesMotion, progress, opacity}) => {
    useReducedMotion.mockReturnValue(reducesMotion);

    render(
      <DrawerProgressContext value={makeMutable(progress)}>
        <DrawerSurface />
      </DrawerProgressContext>,
    );

    expect(screen.root).toHaveStyle({opacity});
  },
);
