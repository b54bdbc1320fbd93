import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderControl} from 'test/renderControl';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';
import {ErrorBoundary} from './ErrorBoundary';

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const FailingScreen = () => {
    if (onError.mock.calls.length === 0) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  };
  renderControl(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
    {nativeModules: {keyboard: createKeyboardFake()}},
  );
  return onError;
}

test('a render error calls onError', () => {
  expect(renderFailingScreen()).toHaveBeenCalledTimes(1);
});

test('Restart mounts the screens again', () => {
  renderFailingScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Restart'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
