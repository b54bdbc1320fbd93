import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {ServicesContext} from 'hooks/useServices';
import {i18n} from 'localization/i18n';
import {createKeyboardFake} from '../../../dev/fakes/createKeyboardFake';
import {openTestProject} from '../../../test/openTestProject';
import {ScriptedRunner} from '../../../test/ScriptedRunner';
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
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <RunPanel />
        </Provider>
      </ServicesContext>
    </I18nextProvider>,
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
