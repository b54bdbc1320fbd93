import {call, put, select, take, takeEvery} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {assertRunnablePath} from 'services/runner/runnableFiles';
import {takeCommand} from 'store/commands/commandsActions';
import {paneOpened} from 'store/layout/layoutSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {projectClosed, projectOpened} from 'store/projects/projectsSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {selectActivePath, selectCursor} from 'store/tabs/tabsSelectors';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {StepMode} from 'webviews/runner/protocol';
import {
  selectIsEngineNeeded,
  selectPause,
  selectRunSession,
} from './runSelectors';
import {
  breakpointsChanged,
  outputCleared,
  outputReceived,
  runChanged,
  runRequested,
  runRestored,
} from './runSlice';

function* isProjectOpen(projectId) {
  return projectId === (yield select(selectOpenProjectId));
}

function* showRunPanel() {
  const {nativeModules} = yield getServices();
  // The panel is hidden while the keyboard types into the editor.
  nativeModules.keyboard.KeyboardController.dismiss();
  yield put(paneOpened({position: 'bottom', id: 'run'}));
}

function* showTopFrame({frames: [frame]}) {
  yield call(showRunPanel);
  if (frame) {
    yield put(fileOpenRequested({path: frame.path, line: frame.line}));
  }
}

function* runFile({payload: entryPath}) {
  assertRunnablePath(entryPath);
  const {loadRunner} = yield getServices();
  const projectId = yield select(selectOpenProjectId);
  yield call(showRunPanel);
  const runner = yield loadRunner();
  const {failure} = yield runner.start(projectId, entryPath);
  if (failure && (yield call(isProjectOpen, projectId))) {
    yield call(showTopFrame, failure);
  }
}

function* runActiveFile() {
  const path = yield select(selectActivePath);
  if (path) {
    yield put(runRequested(path));
  }
}

/** Returns a saga that calls `control(runner, projectId)` for the open project. */
function controlRun(control) {
  return function* callRunner() {
    const {loadRunner} = yield getServices();
    control(yield loadRunner(), yield select(selectOpenProjectId));
  };
}

function* toggleBreakpointAtCursor() {
  const {breakpoints} = yield getServices();
  const path = yield select(selectActivePath);
  if (path) {
    assertRunnablePath(path);
    const {line} = yield select(selectCursor);
    yield breakpoints.toggleBreakpoint(yield select(selectOpenProjectId), {
      path,
      line,
    });
  }
}

function* receiveStatus(session) {
  if (yield call(isProjectOpen, session.projectId)) {
    const previousPause = yield select(selectPause);
    yield put(runChanged(session));
    if (session.pause && session.pause.id !== previousPause?.id) {
      yield call(showTopFrame, session.pause);
    }
  }
}

/** A running program cannot gain debug hooks, so only a new run can pause. */
function* offerDebugRestart({projectId}) {
  const {prompts, loadRunner} = yield getServices();
  const choiceId = yield prompts.ask({
    title: i18n.t('run.restart.title'),
    message: i18n.t('run.restart.message'),
    choices: [{id: 'restart', label: i18n.t('run.restart.confirm')}],
  });
  if (choiceId && (yield call(isProjectOpen, projectId))) {
    (yield loadRunner()).stop(projectId);
    yield put(runRequested((yield select(selectRunSession)).entryPath));
  }
}

function* receiveOutput(output) {
  yield put(outputReceived(output));
}

function* receiveBreakpoints({projectId, breakpoints}) {
  if (yield call(isProjectOpen, projectId)) {
    yield put(breakpointsChanged(breakpoints));
  }
}

function* clearStoredOutput() {
  const {runRecords} = yield getServices();
  yield runRecords.clearOutput((yield select(selectRunSession)).id);
}

function* restoreProject({payload: {projectId}}) {
  const {breakpoints, runRecords} = yield getServices();
  yield breakpoints.loadProject(projectId);
  yield call(receiveBreakpoints, {
    projectId,
    breakpoints: breakpoints.listBreakpoints(projectId),
  });
  const run = yield runRecords.getLatestRun(projectId);
  if (run && (yield call(isProjectOpen, projectId))) {
    yield put(runRestored(run));
  }
}

/** A run of a closed project would have no panel from which to stop it. */
function* stopRunOnClose({payload: {projectId}}) {
  yield take(projectClosed);
  const {loadRunner} = yield getServices();
  if (yield select(selectIsEngineNeeded)) {
    (yield loadRunner()).stop(projectId);
  }
}

export function* runSaga() {
  const {events, breakpoints} = yield getServices();
  yield takeEveryEvent(events, 'runChanged', receiveStatus);
  yield takeEveryEvent(events, 'runOutput', receiveOutput);
  yield takeEveryEvent(events, 'runCannotPause', offerDebugRestart);
  yield takeEveryEvent(breakpoints, 'changed', receiveBreakpoints);

  yield takeEvery(runRequested, reportErrors(runFile));
  yield takeEvery(outputCleared, reportErrors(clearStoredOutput));
  yield takeEvery(projectOpened, reportErrors(restoreProject));
  yield takeEvery(projectOpened, reportErrors(stopRunOnClose));

  const stepRun = stepMode =>
    controlRun((runner, projectId) => runner.step(projectId, stepMode));
  yield takeCommand('run', runActiveFile);
  yield takeCommand(
    'stopRun',
    controlRun((runner, projectId) => runner.stop(projectId)),
  );
  yield takeCommand(
    'continueRun',
    controlRun((runner, projectId) => runner.continue(projectId)),
  );
  yield takeCommand('stepOver', stepRun(StepMode.OVER));
  yield takeCommand('stepInto', stepRun(StepMode.INTO));
  yield takeCommand('stepOut', stepRun(StepMode.OUT));
  yield takeCommand('toggleBreakpoint', toggleBreakpointAtCursor);
}
