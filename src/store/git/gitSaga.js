import {fork, put, select, takeEvery} from 'redux-saga/effects';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {projectOpened} from 'store/projects/projectsSlice';
import {getServices, reportErrors} from 'store/sagaHelpers';
import {cloneProject} from './cloneSaga';
import {editorMarksSaga} from './editorMarksSaga';
import {cloneRequested, draftChanged, operationRequested} from './gitSlice';
import {runOperation} from './operationSaga';
import {statusSaga} from './statusSaga';

const DRAFT_KEY = 'commitMessageDraft';

function* restoreDraft({payload: {projectId}}) {
  const {preferences} = yield getServices();
  const message = yield preferences.getProjectValue(projectId, DRAFT_KEY, '');
  if (message !== '' && projectId === (yield select(selectOpenProjectId))) {
    yield put(draftChanged({kind: 'commit', message}));
  }
}

function* saveDraft({payload: {kind, message}}) {
  const {preferences} = yield getServices();
  if (kind === 'commit') {
    yield preferences.setProjectValue(
      yield select(selectOpenProjectId),
      DRAFT_KEY,
      message,
    );
  }
}

export function* gitSaga() {
  yield fork(statusSaga);
  yield fork(editorMarksSaga);
  yield takeEvery(projectOpened, reportErrors(restoreDraft));
  yield takeEvery(draftChanged, reportErrors(saveDraft));
  yield takeEvery(operationRequested, reportErrors(runOperation));
  yield takeEvery(cloneRequested, reportErrors(cloneProject));
}
