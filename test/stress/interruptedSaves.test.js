import {runCleanupTasks} from '../cleanup';
import {interruptHostCall} from '../cloud/interruptHostCall';
import {PLATFORMS} from '../createTestDevice';
import {createTestProject} from '../createTestProject';

const CASES = PLATFORMS.flatMap(platform =>
  ['fail', 'kill'].map(mode => [platform, mode]),
);

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe.each(CASES)(
  'on %s, with a %s at each native call',
  (platform, mode) => {
    /** Interrupts `operate` on a.js, which holds "saved" and the draft "saved edit", then restarts and calls `verify`. */
    async function interruptEveryCall(operate, verify) {
      let callIndex = 0;
      for (let wasInterrupted = true; wasInterrupted; callIndex++) {
        const project = await createTestProject(
          {'a.js': 'saved'},
          {platform, isCaseSensitive: false},
        );
        const {documents, editor} = project.services;
        documents.isAutosaveEnabled = false;
        const textDocument = await documents.openDocument(project.id, 'a.js');
        await editor.applyEdit(textDocument, {
          baseVersion: 0,
          changes: {from: 5, insert: ' edit'},
        });
        await documents.persistDocuments();

        wasInterrupted = await interruptHostCall(
          project.device,
          {callIndex, mode},
          async () => {
            await operate(project, textDocument);
            await documents.persistDocuments();
          },
        );
        await verify(await project.restartApp());
        await runCleanupTasks();
      }
      expect(callIndex).toBeGreaterThan(3);
    }

    async function readDocumentTexts({id, services: {documents}, files}) {
      const records = await documents.records.listFlaggedRecords(id);
      const paths = new Set([
        ...records.map(record => record.path),
        ...(await files.listNames('')),
      ]);
      const textDocuments = await Promise.all(
        [...paths].map(path => documents.openDocument(id, path)),
      );
      return textDocuments.map(textDocument => textDocument.text.toString());
    }

    test('a save leaves a whole version on disk, and the edit in the editor', () =>
      interruptEveryCall(
        ({services}, textDocument) =>
          services.documents.saveDocument(textDocument),
        async project => {
          expect([{'a.js': 'saved'}, {'a.js': 'saved edit'}]).toContainEqual(
            project.readDiskFiles(),
          );
          expect(await readDocumentTexts(project)).toEqual(['saved edit']);
        },
      ));

    test.each(['b.js', 'A.js'])(
      'a rename to %s keeps the file and the edit',
      newPath =>
        interruptEveryCall(
          ({files}) => files.move('a.js', newPath),
          async project => {
            expect(Object.values(project.readDiskFiles())).toEqual(['saved']);
            expect(await readDocumentTexts(project)).toContain('saved edit');
          },
        ),
    );
  },
);
