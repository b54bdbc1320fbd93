import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp, TABLET_WINDOW} from 'test/renderApp';
import {pressButton} from 'test/screenSteps';

test('a hardware Tab completes the focused input', async () => {
  const {services} = await renderApp({
    contentsByPath: {'notes.txt': ''},
    window: TABLET_WINDOW,
  });
  await pressButton('demo');
  await pressButton('Terminal');
  const input = await screen.findByLabelText('Command');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'cat no');
  fireEvent(input, 'selectionChange', {
    nativeEvent: {selection: {start: 6, end: 6}},
  });

  act(() => {
    services.nativeModules.hardwareKeys.pressKey({key: 'Tab'});
  });

  expect(await screen.findByDisplayValue('cat notes.txt')).toBeOnTheScreen();
});
