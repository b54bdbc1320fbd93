import {fireEvent, render, screen} from '@testing-library/react-native';

/**
 * Renders the whole app. It runs on real timers and files, so its state changes
 * outside any `act` call, and its tests wait with the `findBy` queries.
 */
export function renderRoot(element) {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(element);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}
