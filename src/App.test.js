import {fireEvent, render, screen} from '@testing-library/react-native';
import fs from 'node:fs';
import {renderApp, TABLET_WINDOW} from 'test/renderApp';
import {pressButton} from 'test/screenSteps';
import {AppError} from 'utils/AppError';
import {App} from './App';

test('a fresh installation shows the empty workspace', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('an invalid project name shows its reason while typing', async () => {
  await renderApp();
  await pressButton('New project');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'a/b');

  expect(
    screen.getByText('A name can’t contain / \\ : * ? " < > |'),
  ).toBeOnTheScreen();
});

test('creating a project makes its directory and opens the editor', async () => {
  const {device} = await renderApp({window: TABLET_WINDOW});
  await pressButton('New project');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'demo');
  await pressButton('Create');

  await screen.findByText('No files yet', {includeHiddenElements: true});
  expect(fs.readdirSync(device.projectsDirectory)).toEqual(['demo']);
});

test('a failed launch names the cause', async () => {
  const error = new AppError('DISK_FULL', 'cannot create the database');

  render(<App loadServices={() => Promise.reject(error)} />);

  expect(
    await screen.findByText(
      'This device is out of space. Free some up, then try again.',
    ),
  ).toBeOnTheScreen();
});
