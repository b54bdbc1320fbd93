import {openGitProject} from 'test/git/openGitProject';
import {waitUntil} from 'test/waitUntil';

/** Opens a.txt, and resolves with the git state that the editor page gets for it. */
async function getSentGitState(project) {
  await project.openFile('a.txt');
  return JSON.parse(
    await waitUntil(() =>
      project.page.messageLog.find(message => message.includes('setGitState')),
    ),
  );
}

/** Returns a project in which real git has left conflict markers in a.txt. */
async function openConflictedProject(encoding) {
  const project = await openGitProject({'a.txt': 'base\n'});
  project.runGit('switch', '--create', 'topic');
  project.commitWithGit({'a.txt': Buffer.from('thé\n', encoding)});
  project.runGit('switch', 'main');
  project.commitWithGit({'a.txt': Buffer.from('café\n', encoding)});
  expect(() => project.runGit('merge', 'topic')).toThrow();
  await project.refreshStatus();
  return project;
}

test('the editor compares a CRLF file with its staged text in LF form', async () => {
  const project = await openGitProject({'a.txt': '\uFEFFa\r\nb\r\n'});

  expect((await getSentGitState(project)).baseText).toBe('a\nb\n');
});

test('a conflicted file gets the Accept buttons', async () => {
  const project = await openConflictedProject('utf8');

  expect((await getSentGitState(project)).isConflicted).toBe(true);
});

test('a conflicted file that is read-only gets no Accept buttons', async () => {
  const project = await openConflictedProject('latin1');

  expect((await getSentGitState(project)).isConflicted).toBe(false);
});
