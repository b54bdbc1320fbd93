import fs from 'node:fs';
import path from 'node:path';
import {getErrorMessage} from 'localization/i18n';
import {openGitProject} from 'test/git/openGitProject';
import {runGit} from 'test/git/runGit';
import {startGitServer} from 'test/git/startGitServer';
import {waitUntil} from 'test/waitUntil';
import {
  selectDrafts,
  selectGitStatus,
  selectOperationError,
  selectRemoteProgress,
} from '../gitSelectors';
import {
  draftChanged,
  operationRequested,
  remoteCancelRequested,
  screenShown,
} from '../gitSlice';

/** Returns a project on main, with a branch "topic" whose one commit sets a.txt to "topic". */
async function openProjectWithTopic() {
  const project = await openGitProject({'a.txt': 'base\n'});
  project.runGit('switch', '--create', 'topic');
  project.commitWithGit({'a.txt': 'topic\n'});
  project.runGit('switch', 'main');
  return project;
}

async function openPublishedProject() {
  const project = await openGitProject({'a.txt': 'base\n', 'b.txt': 'base\n'});
  const server = await startGitServer();
  project.runGit('push', server.directory, 'main');
  project.runGit('remote', 'add', 'origin', server.url);
  return {project, server};
}

async function stashText(project, text) {
  project.writeDiskFile('a.txt', text);
  return project.repository.pushStash({message: text.trim()});
}

describe('changes', () => {
  const changes = [{path: 'a.txt', status: 'modified'}];

  test.each([
    ['confirm', 'base\n'],
    [null, 'edited\n'],
  ])('discard answered with %s leaves %j', async (answer, expectedText) => {
    const project = await openGitProject({'a.txt': 'base\n'});
    project.writeDiskFile('a.txt', 'edited\n');

    await project.runOperation('discardChanges', {changes}, [answer]);

    expect(project.readDiskFile('a.txt')).toBe(expectedText);
  });

  test('discarding a deletion keeps the new files of a directory in its place', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    project.removeDiskFile('a.txt');
    project.writeDiskFile('a.txt/new.txt', 'new\n');

    await project.runOperation(
      'discardChanges',
      {changes: [{path: 'a.txt', status: 'deleted'}]},
      ['confirm'],
    );

    expect(project.readDiskFile('a.txt/new.txt')).toBe('new\n');
  });

  test('a commit with nothing staged offers to stage everything', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    project.writeDiskFile('a.txt', 'edited\n');

    await project.runOperation('commit', {kind: 'commit', message: 'Edit'}, [
      'confirm',
    ]);

    expect(project.runGit('show', 'HEAD:a.txt')).toBe('edited');
  });

  test('a cancelled commit keeps its draft', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    project.writeDiskFile('a.txt', 'edited\n');
    const draft = {kind: 'commit', message: 'Edit'};
    project.dispatch(draftChanged(draft));

    await project.runOperation('commit', draft, [null]);

    expect(project.select(selectDrafts).commit).toBe('Edit');
  });

  test('Amend replaces the last commit', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});

    await project.runOperation('commit', {kind: 'amend', message: 'Reworded'});

    expect(project.runGit('log', '--format=%s')).toBe('Reworded');
  });

  test("Undo puts the commit's message above the draft", async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    project.commitWithGit({'a.txt': 'edited\n'}, 'Edit');
    project.dispatch(draftChanged({kind: 'commit', message: 'Draft'}));

    await project.runOperation('undoCommit', {}, ['confirm']);

    expect(project.select(selectDrafts).commit).toBe('Edit\n\nDraft');
  });
});

describe('branches', () => {
  test('Stash and switch keeps the changes in the stash', async () => {
    const project = await openProjectWithTopic();
    project.writeDiskFile('a.txt', 'edited\n');

    const [prompt] = await project.runOperation(
      'switchBranch',
      {name: 'topic'},
      ['confirm'],
    );

    expect(prompt.choices[0].label).toBe('Stash and switch');
    expect(project.readDiskFile('a.txt')).toBe('topic\n');
    expect(project.runGit('show', 'stash@{0}:a.txt')).toBe('edited');
  });

  test('Cancel stays on the branch, without a message', async () => {
    const project = await openProjectWithTopic();
    project.writeDiskFile('a.txt', 'edited\n');

    await project.runOperation('switchBranch', {name: 'topic'}, [null]);

    expect(project.runGit('branch', '--show-current')).toBe('main');
    expect(project.toasts).toEqual([]);
  });

  test('leaving a detached HEAD offers a branch for its commits', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    project.runGit('switch', '--detach');
    const oid = project.commitWithGit({'a.txt': 'detached\n'});

    await project.runOperation('switchBranch', {name: 'main'}, [
      'keep',
      {name: 'rescued'},
    ]);

    expect(project.runGit('rev-parse', 'rescued')).toBe(oid);
    expect(project.runGit('branch', '--show-current')).toBe('main');
  });

  test('an unmerged branch stays unless the second question is confirmed', async () => {
    const project = await openProjectWithTopic();

    const prompts = await project.runOperation(
      'deleteBranch',
      {name: 'topic'},
      ['confirm', null],
    );

    expect(prompts[1].title).toBe('“topic” isn’t merged');
    expect(project.runGit('branch', '--list', 'topic')).toBe('  topic');
  });

  test('Abort restores the file of a conflicted merge', async () => {
    const project = await openProjectWithTopic();
    project.commitWithGit({'a.txt': 'main\n'});
    await project.runOperation('mergeBranch', {name: 'topic'});

    await project.runOperation('abortMerge', {}, ['confirm']);

    expect(project.readDiskFile('a.txt')).toBe('main\n');
  });
});

describe('stash', () => {
  test('a push without changes says so', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});

    await project.runOperation('pushStash', {message: ''});

    expect(project.toasts).toEqual(['No local changes to save']);
  });

  test('Drop removes the chosen entry after its index has shifted', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    const entry = await stashText(project, 'first\n');
    await stashText(project, 'second\n');

    await project.runOperation('dropStash', {entry}, ['confirm']);

    expect(project.runGit('stash', 'list')).toBe('stash@{0}: On main: second');
  });

  test('a conflicting pop lists the files, and Apply and resolve writes markers', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    const entry = await stashText(project, 'stashed\n');
    project.commitWithGit({'a.txt': 'committed\n'});

    const [prompt] = await project.runOperation('popStash', {entry}, [
      'confirm',
    ]);

    expect(prompt.message).toContain('Conflicts: a.txt.');
    expect(project.readDiskFile('a.txt')).toMatch(
      /^<{7} .*\ncommitted\n={7}\nstashed\n>{7}/,
    );
  });
});

describe('remotes', () => {
  test('a push without a remote asks for origin, and sets the upstream', async () => {
    const project = await openGitProject({'a.txt': 'base\n'});
    const server = await startGitServer();

    await project.runOperation('push', {}, [{url: server.url}]);
    await project.refreshStatus();

    expect(runGit(server.directory, 'show', 'main:a.txt')).toBe('base');
    expect(project.select(selectGitStatus).upstream).toBe('origin/main');
  });

  test('a pull of an unrelated history asks, and keeps the files of both', async () => {
    const project = await openGitProject({'a.txt': 'local\n'});
    const server = await startGitServer({files: {'README.md': 'remote\n'}});
    project.runGit('remote', 'add', 'origin', server.url);

    await project.runOperation('pull', {}, ['confirm']);

    expect(project.readDiskFiles()).toEqual({
      'README.md': 'remote\n',
      'a.txt': 'local\n',
    });
  });

  test('a pull with uncommitted changes stashes and restores them', async () => {
    const {project, server} = await openPublishedProject();
    server.commitFiles({'b.txt': 'remote\n'});
    project.writeDiskFile('a.txt', 'edited\n');

    await project.runOperation('pull', {}, ['confirm']);

    expect(project.readDiskFiles()).toEqual({
      'a.txt': 'edited\n',
      'b.txt': 'remote\n',
    });
  });

  test('changes that conflict with a pull are named, and stay in the stash', async () => {
    const {project, server} = await openPublishedProject();
    server.commitFiles({'a.txt': 'remote\n'});
    project.writeDiskFile('a.txt', 'edited\n');

    const prompts = await project.runOperation('pull', {}, ['confirm', null]);

    expect(prompts[1].message).toContain('Conflicts: a.txt.');
    expect(project.runGit('show', 'stash@{0}:a.txt')).toBe('edited');
  });

  test('a push behind the remote offers to pull', async () => {
    const {project, server} = await openPublishedProject();
    server.commitFiles({'b.txt': 'remote\n'});
    project.commitWithGit({'a.txt': 'local\n'});

    await project.runOperation('push', {}, ['confirm']);

    expect(project.readDiskFile('b.txt')).toBe('remote\n');
  });

  test("a refused push shows the remote's message on the Git screen", async () => {
    const {project, server} = await openPublishedProject();
    const hookPath = path.join(server.directory, 'hooks/pre-receive');
    fs.mkdirSync(path.dirname(hookPath), {recursive: true});
    fs.writeFileSync(
      hookPath,
      '#!/bin/sh\necho "main is protected"\nexit 1\n',
      {mode: 0o755},
    );
    project.commitWithGit({'a.txt': 'local\n'});
    project.dispatch(screenShown());

    await project.runOperation('push');

    expect(getErrorMessage(project.select(selectOperationError))).toContain(
      'main is protected',
    );
  });

  test('a dropped connection shows "No connection"', async () => {
    const {project, server} = await openPublishedProject();
    server.sendResponse = response => response.destroy();

    await project.runOperation('fetch');

    expect(project.toasts).toEqual(['No connection']);
  });

  test('Cancel ends a fetch that gets no answer', async () => {
    const {project, server} = await openPublishedProject();
    server.sendResponse = () => {};
    project.dispatch(operationRequested({name: 'fetch', parameters: {}}));
    await waitUntil(() => server.requests.length > 0);

    project.dispatch(remoteCancelRequested());
    await waitUntil(() => project.select(selectRemoteProgress) === null);

    expect(project.toasts).toEqual([]);
  });
});
