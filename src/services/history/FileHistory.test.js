import fs from 'node:fs';
import {createSyncedProject} from 'test/cloud/createCloudDevice';
import {createTestProject} from 'test/createTestProject';
import {createGitProject} from 'test/git/createGitProject';
import {listVersionTexts} from 'test/listVersionTexts';
import {openTestProject} from 'test/openTestProject';
import {createTestShell} from 'test/shell/createTestShell';
import {DAY_MS} from './historyLimits';

const MINUTE_MS = 60 * 1000;

function advanceClock(durationMs) {
  const timeMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

const listStoredContents = ({device}) =>
  fs.readdirSync(`${device.dataDirectory}/Library/History`);

async function openFile(contents) {
  const project = await openTestProject({a: contents});
  const {documents} = project.services;
  documents.isAutosaveEnabled = false;
  const textDocument = await project.openFile('a');
  return {
    ...project,
    documents,
    textDocument,
    async typeAndSave(text) {
      await project.typeText(text);
      await documents.saveDocument(textDocument);
    },
    async changeOnDisk(text) {
      project.writeDiskFile('a', text);
      await documents.checkDocument(textDocument);
    },
  };
}

describe('a version is kept', () => {
  test('at the first save, and then every five minutes', async () => {
    const project = await openFile('1');

    await project.typeAndSave('2');
    await project.typeAndSave('3');
    advanceClock(5 * MINUTE_MS);
    await project.typeAndSave('4');

    expect(await listVersionTexts(project, 'a')).toEqual([
      'edit: 123',
      'edit: 1',
    ]);
  });

  test('of the disk version at Keep mine', async () => {
    const project = await openFile('base');
    await project.typeText(' mine');
    await project.changeOnDisk('theirs');

    await project.documents.overwriteFile(project.textDocument);

    expect(await listVersionTexts(project, 'a')).toEqual(['overwrite: theirs']);
  });

  test('of unsaved text at Load disk version', async () => {
    const project = await openFile('base\r\n');
    await project.typeText('mine');
    await project.changeOnDisk('theirs');

    await project.documents.reloadDocument(project.textDocument);

    expect(await listVersionTexts(project, 'a')).toEqual([
      'unsaved: base\r\nmine',
    ]);
  });

  test('of unsaved text when its tab closes without saving', async () => {
    const project = await openFile('base');
    await project.typeText(' mine');

    await project.documents.closeDocument(project.textDocument, {
      discardsEdits: true,
    });

    expect(await listVersionTexts(project, 'a')).toEqual([
      'unsaved: base mine',
    ]);
  });

  test('once when another app keeps rewriting an open file', async () => {
    const project = await openFile('mine');

    await project.changeOnDisk('first');
    await project.changeOnDisk('second');

    expect(await listVersionTexts(project, 'a')).toEqual(['diskChange: mine']);
  });

  test.each(['echo x > a', 'cp b a', 'mv b a'])(
    'before %s',
    async commandLine => {
      const project = await createTestShell({a: 'old', b: 'new'});

      await project.execute(commandLine);

      expect(await listVersionTexts(project, 'a')).toEqual(['overwrite: old']);
    },
  );

  test('before git discards a change', async () => {
    const project = await createGitProject({a: 'committed'});
    project.writeDiskFile('a', 'edited');

    await project.repository.discardPaths(['a']);

    expect(await listVersionTexts(project, 'a')).toEqual(['discard: edited']);
  });

  test('before sync downloads an edit', async () => {
    const app = await createSyncedProject('android', {a: 'local'});
    app.remote.writeDiskFile('a', 'remote edit');

    await app.sync();

    expect(await listVersionTexts(app, 'a')).toEqual(['sync: local']);
  });
});

describe('when no version can be stored', () => {
  function failCopies({device}) {
    device.onHostCall = ({methodName}) => {
      if (methodName === 'copyFile') {
        throw new Error('EIO');
      }
    };
  }

  test('an overwrite is refused', async () => {
    const project = await createTestProject({a: 'old'});
    failCopies(project);

    await expect(
      project.files.writeBytes('a', Buffer.from('new')),
    ).rejects.toMatchObject({code: 'WRITE_FAILED'});
    expect(project.readDiskFile('a')).toBe('old');
  });

  test('an ordinary save succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const project = await openFile('1');
    failCopies(project);

    await project.typeAndSave('2');

    expect(project.readDiskFile('a')).toBe('12');
  });
});

test('versions follow a renamed directory', async () => {
  const project = await createTestProject({'src/a': 'old'});
  await project.files.writeBytes('src/a', Buffer.from('new'));

  await project.files.move('src', 'lib');

  expect(await listVersionTexts(project, 'lib/a')).toEqual(['overwrite: old']);
});

describe('storage', () => {
  async function createHistory(texts) {
    const project = await createTestProject();
    const {history} = project.services;
    for (const text of texts) {
      await history.saveText(project.id, 'a', text, 'unsaved');
    }
    return {...project, history};
  }

  test('a repeat of the latest version adds nothing', async () => {
    expect(
      await listVersionTexts(await createHistory(['x', 'x']), 'a'),
    ).toEqual(['unsaved: x']);
  });

  test('equal contents are stored once', async () => {
    const {history} = await createHistory(['x', 'yy', 'x']);

    expect(await history.records.getUsage()).toEqual({
      versionCount: 3,
      byteCount: 3,
    });
  });

  test('pruning deletes a version after 30 days, with its contents', async () => {
    const project = await createHistory(['old']);
    advanceClock(30 * DAY_MS + MINUTE_MS);
    await project.history.saveText(project.id, 'a', 'new', 'unsaved');

    await project.history.pruneVersions();

    expect(await listVersionTexts(project, 'a')).toEqual(['unsaved: new']);
    expect(listStoredContents(project)).toHaveLength(1);
  });

  test.each([
    {maxCountPerFile: 2, maxByteCount: 100},
    {maxCountPerFile: 100, maxByteCount: 7},
  ])('the limits %j delete the oldest version', async limits => {
    const project = await createHistory(['111', '222', '333']);

    await project.history.records.deleteExcess({minCreatedAt: 0, ...limits});

    expect(await listVersionTexts(project, 'a')).toEqual([
      'unsaved: 333',
      'unsaved: 222',
    ]);
  });

  test('clearing deletes every version', async () => {
    const project = await createHistory(['x']);

    await project.history.clearVersions();

    expect(await listVersionTexts(project, 'a')).toEqual([]);
    expect(() => listStoredContents(project)).toThrow('ENOENT');
  });
});
