import {
  call,
  fork,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {ROUTES} from 'navigation/routes';
import {getTextOffset, getTextPosition} from 'services/documents/textPositions';
import {addRecentPath} from 'services/quickOpen/recentFiles';
import {takeCommand} from 'store/commands/commandsActions';
import {destinationRequested} from 'store/layout/layoutSlice';
import {appBackgrounded} from 'store/lifecycle/lifecycleSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {filesChanged, projectOpened} from 'store/projects/projectsSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {TO_APP} from 'webviews/editor/protocol';
import {closeOrphanedDocuments, closeTabs} from './closeTabsSaga';
import {selectActivePath, selectTabPaths} from './tabsSelectors';
import {
  cursorMoved,
  documentStatusChanged,
  editorFocusChanged,
  fileOpenRequested,
  tabLoadFailed,
  tabsClosed,
  tabsCloseRequested,
} from './tabsSlice';

const TAB_LIST_ACTIONS = [
  fileOpenRequested,
  tabsClosed,
  projectOpened,
  action => filesChanged.match(action) && action.payload.type !== 'written',
];

function* publishStatus(textDocument) {
  if (textDocument.projectId === (yield select(selectOpenProjectId))) {
    yield put(
      documentStatusChanged({
        path: textDocument.path,
        status: textDocument.getStatus(),
      }),
    );
  }
}

function* publishCursor(textDocument) {
  const {editor} = yield getServices();
  if (textDocument === editor.activeDocument) {
    const {anchor, head} = textDocument.selection;
    yield put(
      cursorMoved({
        ...getTextPosition(textDocument.text, head),
        selectionLength: Math.abs(head - anchor),
      }),
    );
  }
}

function* showDocument(projectId, path) {
  const {documents, editor} = yield getServices();
  const textDocument = yield documents.openDocument(projectId, path);
  const showing = editor.showDocument(textDocument);
  yield call(publishStatus, textDocument);
  yield call(publishCursor, textDocument);
  yield showing;
}

/** Flags a first load in the database, so that a file that kills the app is not reopened. */
function* showDocumentGuarded(projectId, path) {
  const {documents} = yield getServices();
  if (documents.getDocument(projectId, path)) {
    yield call(showDocument, projectId, path);
    return;
  }
  const saveFlag = isLoading =>
    documents.runInBackground(
      documents.records.saveColumns({projectId, path}, {isLoading}),
    );
  try {
    yield saveFlag(1);
    yield call(showDocument, projectId, path);
  } finally {
    saveFlag(0);
  }
}

function* showActiveTab({payload: {line, column, length = 0, takesFocus}}) {
  const {editor} = yield getServices();
  const path = yield select(selectActivePath);
  try {
    yield path
      ? call(showDocumentGuarded, yield select(selectOpenProjectId), path)
      : editor.showDocument(null);
  } catch (error) {
    editor.showDocument(null);
    yield put(tabLoadFailed(serializeError(error)));
  }
  if (line && editor.activeDocument) {
    const anchor = getTextOffset(editor.activeDocument.text, {line, column});
    editor.revealRange({anchor, head: anchor + length});
  }
  if (takesFocus) {
    editor.focusEditor();
  }
}

// A move can change the language of any tab under the moved path.
function* publishMovedStatuses({payload: {projectId, type, path}}) {
  const {documents} = yield getServices();
  for (const textDocument of type === 'moved'
    ? documents.listDocuments(projectId, path)
    : []) {
    yield call(publishStatus, textDocument);
  }
}

function* saveTabList() {
  const {projects} = yield getServices();
  const projectId = yield select(selectOpenProjectId);
  const openTabs = yield select(selectTabPaths);
  yield projects.records.saveTabs(projectId, {
    openTabs,
    activeFile: yield select(selectActivePath),
  });
}

function* persistDocuments() {
  const {documents} = yield getServices();
  yield documents.persistDocuments();
}

function* showEditor() {
  yield fork(reportErrors(persistDocuments));
  yield put(destinationRequested({route: ROUTES.editor}));
}

function* saveRecentFile({payload: {path}}) {
  const {preferences} = yield getServices();
  yield addRecentPath(preferences, yield select(selectOpenProjectId), path);
}

function* saveActiveTab() {
  const {documents, editor} = yield getServices();
  const textDocument = editor.activeDocument;
  if (textDocument) {
    yield documents.syncPage();
    yield documents.saveDocument(textDocument);
  }
}

function* closeActiveTab() {
  const path = yield select(selectActivePath);
  yield put(tabsCloseRequested(path ? [path] : []));
}

function* activateAdjacentTab(step) {
  const paths = yield select(selectTabPaths);
  if (paths.length > 0) {
    const index = paths.indexOf(yield select(selectActivePath));
    yield put(
      fileOpenRequested({path: paths.at((index + step) % paths.length)}),
    );
  }
}

function* publishFocus(message) {
  yield put(editorFocusChanged(Boolean(message?.hasFocus)));
}

export function* tabsSaga() {
  const {documents, editor} = yield getServices();
  yield takeEveryEvent(documents, 'statusChanged', publishStatus);
  yield takeEveryEvent(editor, 'selectionChanged', publishCursor);
  yield takeEveryEvent(editor.page, TO_APP.focusChange, publishFocus);
  yield takeEveryEvent(editor.page, 'disconnected', publishFocus);

  yield takeLatest(TAB_LIST_ACTIONS, reportErrors(showActiveTab));
  yield takeEvery(TAB_LIST_ACTIONS, reportErrors(saveTabList));
  yield takeEvery(filesChanged, publishMovedStatuses);
  yield takeEvery(fileOpenRequested, showEditor);
  yield takeEvery(fileOpenRequested, reportErrors(saveRecentFile));
  yield takeEvery(tabsCloseRequested, reportErrors(closeTabs));
  yield takeEvery(tabsClosed, reportErrors(closeOrphanedDocuments));
  yield takeEvery(appBackgrounded, reportErrors(persistDocuments));

  yield takeCommand('save', saveActiveTab);
  yield takeCommand('closeTab', closeActiveTab);
  yield takeCommand('nextTab', () => activateAdjacentTab(1));
  yield takeCommand('previousTab', () => activateAdjacentTab(-1));
}
