import {
  actionChannel,
  fork,
  put,
  select,
  take,
  takeLatest,
} from 'redux-saga/effects';
import {createLine} from 'services/shell/screen/lineEditing';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {projectClosed, projectOpened} from 'store/projects/projectsSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {selectInputLine, selectIsCommandRunning} from './terminalSelectors';
import {
  clearRequested,
  completionRequested,
  historyLoaded,
  interruptRequested,
  lineReplaced,
  lineReset,
  linkOpenRequested,
  screenChanged,
  submitRequested,
  terminalShown,
} from './terminalSlice';

function* loadHistory(session) {
  yield put(historyLoaded(yield session.listHistory()));
}

function* recordCommand(session, commandLine) {
  yield session.addToHistory(commandLine);
  yield loadHistory(session);
}

function* submitLine(session, {columnCount}) {
  const {text} = yield select(selectInputLine);
  const activePath = yield select(selectActivePath);
  yield put(lineReset());
  // A history that cannot be written, as on a full disk, must not block `rm`.
  yield fork(reportErrors(recordCommand), session, text);
  yield session.submitCommand(text, {columnCount, activePath});
  // The command may have been `history -c`.
  yield loadHistory(session);
}

function* interruptCommand(session) {
  const {text} = yield select(selectInputLine);
  if (!(yield select(selectIsCommandRunning))) {
    yield put(lineReset());
  }
  session.interrupt(text);
}

function* completeLine(session) {
  const {text, end} = yield select(selectInputLine);
  const completedText = yield session.completeText(text.slice(0, end));
  if ((yield select(selectInputLine)).text === text) {
    const line = createLine(
      completedText + text.slice(end),
      completedText.length,
    );
    yield put(lineReplaced(line));
  }
}

// Each is called as `(session, payload)`.
const WORKERS = {
  [terminalShown.type]: loadHistory,
  [submitRequested.type]: submitLine,
  [interruptRequested.type]: interruptCommand,
  [completionRequested.type]: completeLine,
  [clearRequested.type]: session => session.clearScreen(),
  [linkOpenRequested.type]: (session, link) => session.openLink(link),
};

function* updateScreen(screen) {
  yield put(screenChanged(screen));
}

function* openFile({path, line}) {
  yield put(fileOpenRequested({path, line}));
}

/** Starts the shell at the first request, and stops it when the project closes. */
function* serveOpenProject() {
  const services = yield getServices();
  const requests = yield actionChannel(Object.keys(WORKERS));
  let session = null;
  try {
    let request = yield take(requests);
    session = yield services.createTerminalSession(
      yield select(selectOpenProjectId),
    );
    yield takeEveryEvent(session, 'change', updateScreen);
    yield takeEveryEvent(session, 'openFile', openFile);
    for (;;) {
      yield fork(reportErrors(WORKERS[request.type]), session, request.payload);
      request = yield take(requests);
    }
  } finally {
    requests.close();
    session?.close();
  }
}

export function* terminalSaga() {
  yield takeLatest(
    [projectOpened, projectClosed],
    reportErrors(serveOpenProject),
  );
}
