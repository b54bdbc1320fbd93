import {screen, userEvent} from '@testing-library/react-native';
import {commitWithGit, runGit} from 'test/git/runGit';
import {renderApp, TABLET_WINDOW} from 'test/renderApp';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

test('a damaged index offers a rebuild, after which the changes show', async () => {
  const project = await renderApp({
    contentsByPath: {'a.txt': 'base\n'},
    window: TABLET_WINDOW,
  });
  runGit(project.directory, 'init', '--initial-branch=main');
  commitWithGit(project.directory, {});
  project.writeDiskFile('a.txt', 'edited\n');
  project.writeDiskFile('.git/index', 'damaged');
  await pressControl('button', 'demo');
  await pressControl('button', 'Git');

  await pressControl('button', 'Rebuild index');

  expect(
    await screen.findByRole('tab', {name: 'Changes · 1'}),
  ).toBeOnTheScreen();
});
