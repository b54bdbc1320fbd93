import {readDiskVersion} from 'services/documents/readDiskVersion';
import {encodeText, UTF_8} from 'services/documents/textCodec';
import {AppError} from 'utils/AppError';

const HISTORY_REASON = 'replace';

export const createStaleError = path =>
  new AppError('SEARCH_RESULT_STALE', `${path} differs from the searched text`);

async function editDocument(
  {editor, documents, history},
  textDocument,
  {changeSet, baseVersion},
) {
  const wasDirty = textDocument.isDirty;
  await history.saveDocument(textDocument, HISTORY_REASON);
  const changes = [];
  changeSet.iterChanges((from, to, newFrom, newTo, inserted) =>
    changes.push({from, to, insert: inserted.toString()}),
  );
  if (!(await editor.applyEdit(textDocument, {baseVersion, changes}))) {
    throw createStaleError(textDocument.path);
  }
  // Earlier unsaved edits are the user's to save.
  if (!wasDirty) {
    await documents.saveDocument(textDocument);
  }
}

function assertEditable({kind}, path) {
  if (kind !== 'text') {
    throw kind === 'invalidText'
      ? new AppError(
          'REPLACE_INVALID_ENCODING',
          `${path} is not valid in its encoding`,
        )
      : createStaleError(path);
  }
}

/**
 * Resolves with `{text, applyChanges(changeSet)}` for an open or a closed file.
 * `text` is a CodeMirror Text. `applyChanges` keeps the encoding, BOM and line
 * endings, adds to file history, and throws if the file has changed since.
 */
export async function openFileForEdit(services, projectId, path) {
  const {documents, projects, hashBytes} = services;
  const textDocument = documents.getDocument(projectId, path);
  if (textDocument) {
    assertEditable(textDocument, path);
    const {text, version: baseVersion} = textDocument;
    return {
      text,
      applyChanges: changeSet =>
        editDocument(services, textDocument, {changeSet, baseVersion}),
    };
  }

  const files = projects.getFiles(projectId);
  const record = await documents.records.getRecord(projectId, path);
  const encoding = record?.encoding ?? UTF_8;
  const diskVersion = await readDiskVersion({files, hashBytes}, path, encoding);
  assertEditable(diskVersion, path);
  const {content, hash} = diskVersion;
  return {
    text: content.text,
    applyChanges: async changeSet => {
      const source = content.applyChanges(changeSet).serialize();
      await files.writeBytes(path, await encodeText(source, encoding), {
        expectedHash: hash,
        reason: HISTORY_REASON,
      });
    },
  };
}
