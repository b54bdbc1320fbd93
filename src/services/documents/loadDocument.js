import {parseContent} from './DocumentContent';
import {readDiskVersion} from './readDiskVersion';
import {UTF_8} from './textCodec';
import {TextDocument} from './TextDocument';
import {getTextOffset} from './textPositions';

/** Puts the unsaved text of the last session over the disk version, whatever became of that. */
async function restoreDraft(textDocument, record) {
  const draftContent = await parseContent(record.draft);
  if (
    textDocument.isEditable &&
    textDocument.savedContent?.text.eq(draftContent.text)
  ) {
    return;
  }
  if (textDocument.diskHash !== record.lastSavedHash) {
    textDocument.savedContent = null;
    textDocument.diskHash = record.lastSavedHash;
    textDocument.diskState =
      textDocument.diskState === 'current' ? 'changed' : textDocument.diskState;
  }
  textDocument.kind = 'text';
  textDocument.content = draftContent;
}

/** Creates the TextDocument of a file from the disk and its `editorStates` record, which may be null. */
export async function loadDocument(source, {projectId, path}, record) {
  const textDocument = new TextDocument({
    projectId,
    path,
    encoding: record?.encoding ?? UTF_8,
    chosenLanguageId: record?.languageId ?? null,
  });

  try {
    textDocument.adoptDiskVersion(
      await readDiskVersion(source, path, textDocument.encoding),
    );
  } catch (error) {
    if (!record?.dirty) {
      throw error;
    }
    textDocument.diskState = error.code === 'NOT_FOUND' ? 'deleted' : 'changed';
  }
  if (record?.dirty) {
    await restoreDraft(textDocument, record);
  }
  if (record) {
    const offset = getTextOffset(textDocument.text, {
      line: record.cursorLine,
      column: record.cursorCol,
    });
    textDocument.selection = {anchor: offset, head: offset};
  }
  return textDocument;
}
