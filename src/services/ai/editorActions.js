import {getSelectedRange} from 'services/documents/textPositions';
import {AppError} from 'utils/AppError';
import {createReplacement} from './answerCode';

async function getEditableDocument(editor) {
  await editor.syncPage();
  if (!editor.activeDocument?.isEditable) {
    throw new AppError('AI_NO_EDITABLE_FILE', 'activeDocument is not editable');
  }
  return editor.activeDocument;
}

/** Applies an edit as one undo step, unless the text has changed since `baseVersion`. */
export async function applyCodeEdit(
  editor,
  {textDocument, baseVersion, change},
) {
  const cursor = change.from + change.insert.length;
  const isApplied =
    textDocument === editor.activeDocument &&
    (await editor.applyEdit(textDocument, {
      baseVersion,
      changes: [change],
      selection: {anchor: cursor, head: cursor},
    }));
  if (!isApplied) {
    throw new AppError(
      'AI_FILE_CHANGED',
      `text is not at version ${baseVersion}`,
    );
  }
}

// The editor's text has LF endings; the file's own endings return when it is saved.
const normalizeLineEndings = code => code.replace(/\r\n?/g, '\n');

/** Inserts `code` at the cursor of the active document, and resolves with that document. Selected text is kept. */
export async function insertCode(editor, code) {
  const textDocument = await getEditableDocument(editor);
  const {head} = textDocument.selection;
  await applyCodeEdit(editor, {
    textDocument,
    baseVersion: textDocument.version,
    change: {from: head, to: head, insert: normalizeLineEndings(code)},
  });
  return textDocument;
}

/** Resolves with the edit, for `applyCodeEdit`, that replaces the selection, and its preview. */
export async function prepareReplacement(editor, code) {
  const textDocument = await getEditableDocument(editor);
  const range = getSelectedRange(textDocument);
  if (range.from === range.to) {
    throw new AppError('AI_NO_SELECTION', 'selection is empty');
  }
  return {
    textDocument,
    baseVersion: textDocument.version,
    ...createReplacement(textDocument.text, range, normalizeLineEndings(code)),
  };
}
