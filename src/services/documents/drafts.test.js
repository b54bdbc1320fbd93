import fc from 'fast-check';
import {MIGRATIONS} from 'services/database/migrations';
import {createTestProject} from 'test/createTestProject';

const RELEASED_VERSION = 7;

/** Opens a file with autosave off and no timers, so that only the test stores drafts. */
async function openDocument(project, path = 'a.js') {
  const {documents, editor} = project.services;
  documents.isAutosaveEnabled = false;
  const textDocument = await documents.openDocument(project.id, path);
  const cancelTimers = () =>
    documents.timersByDocument.get(textDocument).cancelAll();
  cancelTimers();

  return {
    ...project,
    textDocument,
    /** Applies one change and stores the draft. */
    async editText(from, to, insert) {
      await editor.applyEdit(textDocument, {
        baseVersion: textDocument.version,
        changes: {from, to, insert},
      });
      cancelTimers();
      await documents.records.saveDraft(textDocument);
    },
    readDraft: async () =>
      (await documents.records.getRecord(project.id, textDocument.path)).draft,
  };
}

const openSource = async source =>
  openDocument(await createTestProject({'a.js': source}));

async function readAfterRestart(project, path) {
  const {textDocument} = await openDocument(await project.restartApp(), path);
  return textDocument.content.serialize();
}

async function countStoredCharacters(source) {
  const project = await openSource(source);
  await project.editText(0, 0, 'x');
  project.device.hostCalls.length = 0;
  await project.editText(1, 1, 'y');
  return JSON.stringify(project.device.hostCalls).length;
}

test('a later edit stores as much in a large file as in a small one', async () => {
  expect(await countStoredCharacters('line\n'.repeat(20_000))).toBe(
    await countStoredCharacters('line\n'),
  );
});

test('edits after the snapshot return after a restart', async () => {
  const project = await openSource('\uFEFFa\r\nb\r\n');
  await project.editText(0, 0, 'x');
  await project.editText(4, 4, '\nc');

  expect(await readAfterRestart(project)).toBe('\uFEFFxa\r\nb\r\nc\r\n');
});

test('a draft does not depend on the file', async () => {
  const project = await openSource('a');
  await project.editText(1, 1, 'b');
  await project.editText(2, 2, 'c');
  project.writeDiskFile('a.js', 'other');

  expect(await readAfterRestart(project)).toBe('abc');
});

test('edits after the snapshot follow a rename', async () => {
  const project = await openSource('a');
  await project.editText(1, 1, 'b');
  await project.editText(2, 2, 'c');

  await project.files.move('a.js', 'b.js');

  expect(await project.readDraft()).toBe('abc');
});

test('a moved draft replaces the edits of the draft at its destination', async () => {
  const project = await createTestProject({'a.js': 'a', 'b.js': 'b'});
  const {records} = project.services.documents;
  for (const path of ['a.js', 'b.js']) {
    const {editText} = await openDocument(project, path);
    await editText(1, 1, '1');
    await editText(2, 2, path);
  }

  await records.moveRecords(project.id, 'a.js', 'b.js');

  expect((await records.getRecord(project.id, 'b.js')).draft).toBe('a1a.js');
});

test('the edit after a failed snapshot is stored with the whole text', async () => {
  const project = await openSource('a');
  await project.editText(1, 1, 'b');
  project.device.onHostCall = ({args: [sql]}) => {
    if (String(sql).includes('INTO draftChanges')) {
      throw new Error('database or disk is full');
    }
  };
  const paste = 'c'.repeat(20_000);
  await expect(project.editText(2, 2, paste)).rejects.toThrow('full');
  project.device.onHostCall = null;

  await project.editText(0, 0, 'x');

  expect(await project.readDraft()).toBe(`xab${paste}`);
});

test('a draft of the released schema survives the migration', async () => {
  const project = await createTestProject({'a.js': 'a'});
  const {sqlite} = project.device.hosts;
  const tables = sqlite.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  sqlite.exec(`
    PRAGMA foreign_keys = OFF;
    ${tables.map(({name}) => `DROP TABLE ${name};`).join('\n')}
    ${MIGRATIONS.slice(0, RELEASED_VERSION).join('\n')}
    PRAGMA user_version = ${RELEASED_VERSION};
    INSERT INTO projects (id, name, storage, createdAt) VALUES ('p', 'demo', 'local', 0);
    INSERT INTO editorStates (projectId, path, dirty, draft) VALUES ('p', 'a.js', 1, '"a\\r\\nb"');
  `);

  expect(await readAfterRestart(project)).toBe('a\r\nb');
});

test('the stored draft equals the source after any edits', async () => {
  const createText = units =>
    fc.array(fc.constantFrom(...units)).map(parts => parts.join(''));
  const source = fc.tuple(
    fc.constantFrom('', '\uFEFF'),
    fc
      .subarray(['\n', '\r\n', '\r'], {minLength: 1})
      .chain(lineEndings => createText(['a', '😀', ...lineEndings])),
  );
  const edit = fc.tuple(fc.nat(), fc.nat(3), createText(['b', '\0', '\n']));
  const project = await createTestProject();
  let fileCount = 0;

  await fc.assert(
    fc.asyncProperty(source, fc.array(edit), async ([bom, text], edits) => {
      const path = `${fileCount++}.txt`;
      project.writeDiskFile(path, bom + text);
      const {textDocument, editText, readDraft} = await openDocument(
        project,
        path,
      );
      for (const [position, deletedLength, insert] of edits) {
        const {length} = textDocument.text;
        const from = position % (length + 1);
        await editText(from, Math.min(length, from + deletedLength), insert);

        expect(await readDraft()).toBe(
          textDocument.isDirty ? textDocument.content.serialize() : null,
        );
      }
    }),
    {seed: 1, numRuns: 60},
  );
});
