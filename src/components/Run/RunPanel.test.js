import {act, fireEvent, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {openTestProject} from 'test/openTestProject';
import {renderControl} from 'test/renderControl';
import {ScriptedRunner} from 'test/ScriptedRunner';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';
import {RunPanel} from './RunPanel';

const PAUSE = {
  frames: [],
  scopes: [
    {kind: 'local', variables: [{name: 'user', preview: '{…}', reference: 0}]},
  ],
};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

async function renderPausedRun() {
  const nativeModules = {
    keyboard: createKeyboardFake(),
    clipboard: {setString: jest.fn()},
  };
  const {id, services, store} = await openTestProject(
    {'a.js': '1'},
    {nativeModules},
  );
  const runner = new ScriptedRunner(
    [{lines: ['first', 'second']}, {pause: PAUSE}, {end: 'finished'}],
    services.events,
  );
  services.loadRunner = async () => runner;
  runner.start(id, 'a.js');
  renderControl(
    <Provider store={store}>
      <RunPanel />
    </Provider>,
    services,
  );
  return {runner, services};
}

test('a variable loads its properties when it is expanded', async () => {
  const {runner} = await renderPausedRun();
  runner.propertiesByReference[0] = [
    {name: 'age', preview: '7', reference: null},
  ];

  await pressButton('user = {…}');

  expect(await screen.findByText('age = 7')).toBeOnTheScreen();
});

test('Copy output copies the lines of a finished run', async () => {
  const {services} = await renderPausedRun();

  await pressButton('Continue');
  await pressButton('Copy output');

  expect(services.nativeModules.clipboard.setString).toHaveBeenCalledWith(
    'first\nsecond',
  );
});
