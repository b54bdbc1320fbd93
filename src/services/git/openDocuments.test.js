import {attachGit} from 'test/git/createGitProject';
import {runGit} from 'test/git/runGit';
import {startGitServer} from 'test/git/startGitServer';
import {openTestProject} from 'test/openTestProject';
import {waitUntil} from 'test/waitUntil';

async function openClonedFile() {
  const server = await startGitServer({files: {'a.txt': 'a'}});
  const project = await attachGit(await openTestProject({}));
  runGit(project.directory, 'clone', server.directory, '.');
  await project.repository.setRemote(server.url);
  return {server, project, textDocument: await project.openFile('a.txt')};
}

test('a stash takes text that autosave has not written, and the tab follows', async () => {
  const {project, textDocument} = await openClonedFile();
  await project.typeText(' typed');

  await project.repository.pushStash();

  expect(project.runGit('show', 'stash:a.txt')).toBe('a typed');
  await waitUntil(() => textDocument.text.toString() === 'a');
});

test('text typed while a pull downloads stops the merge, and is saved', async () => {
  const {server, project} = await openClonedFile();
  server.commitFiles({'a.txt': 'theirs'});
  const {sendResponse} = server;
  server.sendResponse = async (response, result, {method}) => {
    if (method === 'POST') {
      await project.typeText(' typed');
    }
    sendResponse(response, result);
  };

  await expect(project.repository.pull()).rejects.toMatchObject({
    code: 'GIT_UNCOMMITTED_CHANGES',
  });

  expect(project.readDiskFile('a.txt')).toBe('a typed');
});

test('an unsaved file of another project does not stop an operation', async () => {
  const project = await openTestProject({'a.txt': 'a'});
  await project.openFile('a.txt');
  await project.typeText(' typed');
  project.writeDiskFile('a.txt', 'conflicting');
  const {id} = await project.services.projects.createProject('other');
  const repository = (await project.services.loadGit()).getRepository(id);

  await repository.initRepository();

  expect((await repository.getStatus()).branch).toBe('main');
});
