import {i18n} from 'localization/i18n';
import {AppError} from 'utils/AppError';
import {getBaseName} from 'utils/paths';

async function confirmSaving(prompts, dirtyDocuments) {
  const choiceId = await prompts.ask({
    title: i18n.t('editor.saveFirstTitle'),
    message: i18n.t('editor.saveFirstMessage', {
      count: dirtyDocuments.length,
      name: getBaseName(dirtyDocuments[0].path),
    }),
    choices: [{id: 'save', label: i18n.t('editor.saveAndContinue')}],
  });
  if (!choiceId) {
    throw new AppError('CANCELLED', 'the user declined to save');
  }
}

/** Saves the dirty ones of `textDocuments`, with the contract of `DocumentService.flushDocuments`. */
export async function saveDirtyDocuments(documents, textDocuments) {
  const dirtyDocuments = textDocuments.filter(
    textDocument => textDocument.isDirty,
  );
  if (dirtyDocuments.length > 0 && !documents.isAutosaveEnabled) {
    await confirmSaving(documents.prompts, dirtyDocuments);
  }
  for (const textDocument of dirtyDocuments) {
    await documents.saveDocument(textDocument);
    const {path, isDirty, saveError, diskState} = textDocument;
    // A document that is dirty only from an edit made during the save has not failed.
    if (isDirty && (saveError || diskState !== 'current')) {
      throw new AppError('UNSAVED_CHANGES', `cannot save ${path}`, {
        name: getBaseName(path),
      });
    }
  }
}
