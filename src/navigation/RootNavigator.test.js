import {act, screen} from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  Platform,
  StyleSheet,
} from 'react-native';
import {renderApp, TABLET_WINDOW} from 'test/renderApp';
import {pressButton} from 'test/screenSteps';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

async function openProject() {
  await renderApp({contentsByPath: {'a.js': ''}, window: TABLET_WINDOW});
  await pressButton('demo');
  await screen.findByRole('button', {name: 'Terminal'});
}

function listDisplayValues(element) {
  return element
    ? [
        StyleSheet.flatten(element.props.style)?.display,
        ...listDisplayValues(element.parent),
      ]
    : [];
}

if (Platform.OS === 'ios') {
  // iOS destroys the native views under `display: none`, the editor's WebView included.
  test('the inactive editor screen keeps its native views', async () => {
    await openProject();
    const editorButton = screen.getByRole('button', {name: 'Terminal'});

    await pressButton('Projects');
    await screen.findByRole('heading', {name: 'Projects'});

    expect(listDisplayValues(editorButton)).not.toContain('none');
  });
} else {
  test('Back closes the bottom panel, not the editor', async () => {
    await openProject();
    await pressButton('Terminal');
    await screen.findByLabelText('Command');

    pressBack();

    expect(screen.queryByLabelText('Command')).toBeNull();
    expect(screen.getByRole('button', {name: 'Terminal'})).toBeOnTheScreen();
  });

  test('Back leads from the editor to Projects', async () => {
    await openProject();

    pressBack();

    expect(screen.getByRole('heading', {name: 'Projects'})).toBeOnTheScreen();
  });

  test('Back leaves the app from Projects', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderApp();

    pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
