import {createTestProject} from 'test/createTestProject';
import {removeUrlCredentials} from './CommandHistory';

async function addCommands(project, commands) {
  for (const command of commands) {
    await project.services.commandHistory.addCommand(project.id, command);
  }
}

const listCommands = ({services, id}) =>
  services.commandHistory.listCommands(id);

test('commands survive a restart, oldest first', async () => {
  const project = await createTestProject();

  await addCommands(project, ['ls', 'pwd']);

  expect(await listCommands(await project.restartApp())).toEqual(['ls', 'pwd']);
});

test('a repeat of the latest command is stored once', async () => {
  const project = await createTestProject();

  await addCommands(project, ['ls', 'ls', 'pwd', 'ls']);

  expect(await listCommands(project)).toEqual(['ls', 'pwd', 'ls']);
});

test('only the latest 500 commands are kept', async () => {
  const project = await createTestProject();
  const commands = Array.from({length: 502}, (_, index) => `echo ${index}`);

  await addCommands(project, commands);

  expect(await listCommands(project)).toEqual(commands.slice(2));
});

test('a stored command has no URL credentials', async () => {
  const project = await createTestProject();

  await addCommands(project, [
    'git remote add origin https://me:p@ss@host.test/a',
  ]);

  expect(await listCommands(project)).toEqual([
    'git remote add origin https://host.test/a',
  ]);
});

test.each([
  ['https://token@host.test/a', 'https://host.test/a'],
  ['https://me:ab/cd@host.test/a', 'https://host.test/a'],
  ['https://host.test:8080/@scope/a', 'https://host.test:8080/@scope/a'],
])('removeUrlCredentials turns %s into %s', (url, expected) => {
  expect(removeUrlCredentials(url)).toBe(expected);
});
