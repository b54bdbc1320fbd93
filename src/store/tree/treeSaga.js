import {fork, put, select, takeEvery} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {RETENTION_DAYS} from 'services/trash/trashItems';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {fileOpenRequested, tabsClosed} from 'store/tabs/tabsSlice';
import {getBaseName} from 'utils/paths';
import {selectExpandedPaths} from './treeSelectors';
import {
  directoryToggled,
  entryDeleteRequested,
  entryDuplicateRequested,
  entryRevealed,
} from './treeSlice';
import {storeListing, watchOpenProject} from './watchSaga';

const PREFERENCE_KEY = 'expandedPaths';

export function readExpandedPaths({preferences}, projectId) {
  return preferences.getProjectValue(projectId, PREFERENCE_KEY, []);
}

function* saveExpandedPaths() {
  const {preferences} = yield getServices();
  yield preferences.setProjectValue(
    yield select(selectOpenProjectId),
    PREFERENCE_KEY,
    yield select(selectExpandedPaths),
  );
}

function* deleteEntry({payload: path}) {
  const {projects, documents, prompts} = yield getServices();
  const projectId = yield select(selectOpenProjectId);
  const files = projects.getFiles(projectId);
  const name = getBaseName(path);
  const isDirectory = (yield files.getEntry(path))?.isDirectory;
  const isConfirmed = yield prompts.confirm({
    title: i18n.t('files.deleteTitle', {name}),
    message: i18n.t(
      isDirectory ? 'files.deleteDirectoryMessage' : 'files.deleteFileMessage',
      {dayCount: RETENTION_DAYS},
    ),
    label: i18n.t('common.delete'),
  });
  if (!isConfirmed) {
    return;
  }

  yield documents.persistDocuments();
  yield files.remove(path);
  // Clean tabs close with the change event; the text of dirty ones goes to file history.
  const dirtyDocuments = documents.listDocuments(projectId, path);
  yield Promise.all(
    dirtyDocuments.map(textDocument =>
      documents.closeDocument(textDocument, {discardsEdits: true}),
    ),
  );
  yield put(tabsClosed(dirtyDocuments.map(textDocument => textDocument.path)));
  yield documents.records.deleteCleanRecords(projectId, path);
}

function* duplicateEntry({payload: path}) {
  const {projects, documents, prompts} = yield getServices();
  const files = projects.getFiles(yield select(selectOpenProjectId));
  yield documents.persistDocuments();
  const copyPath = yield files.duplicate(path);
  prompts.showToast(i18n.t('files.copied', {name: getBaseName(copyPath)}));
}

export function* treeSaga() {
  const {events} = yield getServices();
  yield takeEveryEvent(events, 'directoryRead', storeListing);
  yield takeEvery(
    [directoryToggled, entryRevealed, fileOpenRequested],
    reportErrors(saveExpandedPaths),
  );
  yield takeEvery(entryDeleteRequested, reportErrors(deleteEntry));
  yield takeEvery(entryDuplicateRequested, reportErrors(duplicateEntry));
  yield fork(watchOpenProject);
}
