import fc from 'fast-check';
import {TO_APP} from 'webviews/editor/protocol';
import {openTestProject} from '../openTestProject';

test('malformed messages from the editor page change no text and throw nothing', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const project = await openTestProject({'a.js': 'text'});
  const textDocument = await project.openFile('a.js');
  const {editor} = project.services;
  const messageArbitrary = fc.record({
    type: fc.constantFrom(
      TO_APP.edit,
      TO_APP.selection,
      TO_APP.reply,
      TO_APP.command,
      'unknown',
    ),
    documentId: fc.constant(textDocument.id),
    changes: fc.oneof(fc.jsonValue({maxDepth: 2}), fc.constant([[4, 'other']])),
    selection: fc.jsonValue({maxDepth: 1}),
    commandId: fc.string(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(messageArbitrary, fc.jsonValue({maxDepth: 1})),
      async message => {
        project.page.startProcess();
        await editor.showMutex.waitForUnlock();

        editor.page.receiveMessage(message);

        expect([textDocument.text.toString(), textDocument.selection]).toEqual([
          'text',
          {anchor: 0, head: 0},
        ]);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
