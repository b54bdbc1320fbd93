import {createTestProject} from 'test/createTestProject';
import {AppError} from 'utils/AppError';
import {getRowText} from './screen/scrollbackRows';

async function createSession(contentsByPath) {
  const project = await createTestProject(contentsByPath);
  const session = await project.services.createTerminalSession(project.id);
  return {
    ...project,
    session,
    submitCommand: commandLine =>
      session.submitCommand(commandLine, {columnCount: 80}),
    getScreenLines: () => session.scrollback.getRows().map(getRowText),
  };
}

test('a line submitted during a command runs after it', async () => {
  const {submitCommand, getScreenLines} = await createSession({a: 'text\n'});

  await Promise.all([submitCommand('cat a'), submitCommand('echo next')]);

  expect(getScreenLines()).toEqual(['cat a', 'text', 'echo next', 'next']);
});

test('Ctrl-C drops the waiting lines, but not later ones', async () => {
  const {session, submitCommand, readDiskFiles} = await createSession({a: ''});
  const submissions = [submitCommand('cat a'), submitCommand('touch waiting')];

  session.interrupt('');
  await Promise.all([...submissions, submitCommand('touch later')]);

  expect(readDiskFiles()).toEqual({a: '', later: ''});
});

test('a link opens relative to the directory in which it was printed', async () => {
  const {session} = await createSession({'src/a.js': ''});
  const listener = jest.fn();
  session.on('openFile', listener);

  await session.openLink({path: './a.js', line: 2, directory: 'src'});

  expect(listener).toHaveBeenCalledWith({path: 'src/a.js', line: 2});
});

test('a command does not run while a tab cannot be saved', async () => {
  const {services, submitCommand, hasDiskFile} = await createSession({a: ''});
  jest
    .spyOn(services.documents, 'flushDocuments')
    .mockRejectedValue(
      new AppError('UNSAVED_CHANGES', 'a is dirty', {name: 'a'}),
    );

  await submitCommand('rm a');

  expect(hasDiskFile('a')).toBe(true);
});
