import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text} from 'react-native';
import {ServicesContext} from 'hooks/useServices';
import {i18n} from 'localization/i18n';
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
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext
        value={{nativeModules: {keyboard: createKeyboardFake()}}}>
        <ErrorBoundary onError={onError}>
          <FailingScreen />
        </ErrorBoundary>
      </ServicesContext>
    </I18nextProvider>,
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
