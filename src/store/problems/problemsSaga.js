import {put} from 'redux-saga/effects';
import {getServices, takeEveryEvent} from 'store/sagaHelpers';
import {TO_APP} from 'webviews/editor/protocol';
import {problemsReported} from './problemsSlice';

function* publishProblems(message) {
  yield put(problemsReported(message));
}

export function* problemsSaga() {
  const {editor} = yield getServices();
  yield takeEveryEvent(editor.page, TO_APP.problems, publishProblems);
}
