import fs from 'node:fs';
import {setImmediate} from 'node:timers/promises';
import {selectTabPaths} from 'store/tabs/tabsSelectors';
import {tabsCloseRequested} from 'store/tabs/tabsSlice';
import {PLATFORMS} from '../createTestDevice';
import {
  assertInterleavings,
  EDITOR_ACTIONS,
  listLostTokens,
  openStressProject,
  pickDiskPath,
  pickItem,
} from './assertInterleavings';

const ACTIONS = {
  ...EDITOR_ACTIONS,
  closeOtherTab(project, number) {
    const activePath = project.services.editor.activeDocument?.path;
    const path = pickItem(
      project.select(selectTabPaths).filter(tabPath => tabPath !== activePath),
      number,
    );
    return path && project.dispatch(tabsCloseRequested([path]));
  },
  writeExternally(project, number) {
    const path = pickDiskPath(project, number);
    // Another app can always win the instant between the hash check and the write; that is left out.
    return (
      path &&
      project.files.mutex.runExclusive(
        () =>
          project.hasDiskFile(path) &&
          fs.appendFileSync(project.getDiskPath(path), ' x'),
      )
    );
  },
  deleteExternally(project) {
    const textDocument = project.services.editor.activeDocument;
    return (
      textDocument?.isDirty &&
      fs.rmSync(project.getDiskPath(textDocument.path), {force: true})
    );
  },
  renameInShell: (project, number) =>
    project.execute(
      `mv ${pickDiskPath(project, number)} moved${project.renameCount++}.txt`,
    ),
  renameInTree(project, number) {
    const path = pickDiskPath(project, number);
    return (
      path &&
      project.files
        .move(path, `renamed${project.renameCount++}.txt`)
        .catch(error => expect(error.code).toBe('NOT_FOUND'))
    );
  },
  async terminatePage(project) {
    // A keystroke that has not left the page when its process dies is out of reach.
    while (project.page.undeliveredCount > 0) {
      await setImmediate();
    }
    project.page.startProcess();
  },
};

/** Answers every banner with Keep mine or Restore file, and returns the texts on disk. */
async function saveAllDocuments(project) {
  const {documents} = project.services;
  for (const textDocument of documents.listDocuments()) {
    await documents.checkDocument(textDocument);
    if (textDocument.isDirty || textDocument.diskState !== 'current') {
      await documents.overwriteFile(textDocument);
    }
  }
  return Object.values(project.readDiskFiles());
}

test.each(PLATFORMS)(
  'on %s, no edit is lost or lands in another file',
  platform =>
    assertInterleavings({
      createProject: async () => ({
        ...(await openStressProject(platform)),
        renameCount: 0,
      }),
      actions: ACTIONS,
      maxTickCount: 6,
      runCount: 15,
      async verifyProject(project) {
        const texts = await saveAllDocuments(project);

        expect(listLostTokens(project.tokens, texts)).toEqual([]);
      },
    }),
  300_000,
);
