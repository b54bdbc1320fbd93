import {openTestProject} from 'test/openTestProject';
import {attachShell} from 'test/shell/createTestShell';
import {waitUntil} from 'test/waitUntil';
import {trashDeleteRequested} from './historySlice';

const FILES = {'src/a.js': 'a', 'src/b.js': 'b'};

const waitForToast = ({services}) =>
  new Promise(resolve => services.prompts.once('toast', resolve));

test('one Undo reverts all deletions of a command', async () => {
  const project = attachShell(await openTestProject(FILES));
  const toast = waitForToast(project);
  await project.execute('rm -r src/a.js src');

  (await toast).action.onPress();
  await waitForToast(project);

  expect(project.toasts).toEqual(['Deleted 2 items', 'Restored 2 items']);
  expect(project.readDiskFiles()).toEqual(FILES);
});

test('a permanent deletion asks first', async () => {
  const project = await openTestProject(FILES);
  const {trash} = project.services;
  await project.files.remove('src');
  const prompt = project.answerPrompt('confirm');

  project.dispatch(trashDeleteRequested(await trash.listItems()));
  await waitUntil(async () => (await trash.listItems()).length === 0);

  expect((await prompt).title).toBe('Delete “src” forever?');
});
