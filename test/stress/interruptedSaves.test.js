import {createTestProject} from '../createTestProject';
import {INTERRUPTION_CASES, interruptEveryCall} from '../interruptEveryCall';

/** Returns a project whose a.js holds "saved", and has the draft "saved edit". */
async function createDraftProject(platform) {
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
  return {...project, textDocument};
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

describe.each(INTERRUPTION_CASES)(
  'on %s, with a %s at each native call',
  (platform, mode) => {
    /** Interrupts `runOperation` on a draft project, then restarts and calls `verifyProject`. */
    const interruptDraftProject = (runOperation, verifyProject) =>
      interruptEveryCall({mode, minRunCount: 4}, async () => {
        const project = await createDraftProject(platform);
        return {
          device: project.device,
          async operation() {
            await runOperation(project);
            await project.services.documents.persistDocuments();
          },
          verify: async () => verifyProject(await project.restartApp()),
        };
      });

    test('a save leaves a whole version on disk, and the edit in the editor', () =>
      interruptDraftProject(
        ({services, textDocument}) =>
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
        interruptDraftProject(
          ({files}) => files.move('a.js', newPath),
          async project => {
            expect(Object.values(project.readDiskFiles())).toEqual(['saved']);
            expect(await readDocumentTexts(project)).toContain('saved edit');
          },
        ),
    );
  },
);
