import {put, select} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {getServices} from 'store/sagaHelpers';
import {getBaseName} from 'utils/paths';
import {selectTabPaths} from './tabsSelectors';
import {tabsClosed} from './tabsSlice';

/** Saves or asks as needed. Resolves with false if the tab must stay open. */
async function resolveUnsavedText({documents, prompts}, textDocument) {
  await documents.autosaveDocument(textDocument);
  if (!textDocument.isDirty) {
    return true;
  }
  const {diskState} = textDocument;
  const choiceId = await prompts.ask({
    title: i18n.t('editor.closeTitle', {name: getBaseName(textDocument.path)}),
    message: i18n.t(`editor.closeMessage.${diskState}`),
    choices: [
      {id: 'save', label: i18n.t('common.save')},
      {id: 'discard', label: i18n.t('editor.discard')},
    ],
  });
  if (choiceId !== 'save') {
    return choiceId === 'discard';
  }
  await (diskState === 'current'
    ? documents.saveDocument(textDocument)
    : documents.overwriteFile(textDocument));
  return !textDocument.isDirty;
}

export function* closeTabs({payload: paths}) {
  const services = yield getServices();
  const {documents} = services;
  const projectId = yield select(selectOpenProjectId);
  yield documents.syncPage();

  const closedPaths = [];
  try {
    for (const path of paths) {
      const textDocument = documents.getDocument(projectId, path);
      if (textDocument) {
        if (!(yield resolveUnsavedText(services, textDocument))) {
          break;
        }
        yield documents.closeDocument(textDocument, {discardsEdits: true});
      }
      closedPaths.push(path);
    }
  } finally {
    // After a failure too, since a tab whose document is closed shows no text.
    yield put(tabsClosed(closedPaths));
  }
}

/** Closes the document of a tab that closed while its file was still loading. */
export function* closeOrphanedDocuments({payload: closedPaths}) {
  const {documents} = yield getServices();
  const projectId = yield select(selectOpenProjectId);
  yield documents.loadMutex.waitForUnlock();
  for (const path of closedPaths) {
    const textDocument = documents.getDocument(projectId, path);
    if (textDocument && !(yield select(selectTabPaths)).includes(path)) {
      yield documents.closeDocument(textDocument);
    }
  }
}
