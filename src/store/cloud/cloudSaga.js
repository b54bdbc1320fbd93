import {fork, takeEvery, takeLatest, takeLeading} from 'redux-saga/effects';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {
  cloudRefreshRequested,
  conflictResolutionRequested,
  deletionReviewRequested,
  projectMoveRequested,
  syncDirectoryChangeRequested,
  syncRequested,
  syncToggleRequested,
} from './cloudSlice';
import {resolveConflict, reviewDeletion} from './decisionsSaga';
import {
  changeSyncDirectory,
  moveRequestedProject,
  toggleSync,
} from './moveSaga';
import {
  pollCloud,
  readCloudState,
  storeStatus,
  syncChangedProjects,
  syncNow,
} from './syncSaga';

export function* cloudSaga() {
  const {events} = yield getServices();
  yield takeEveryEvent(events, 'cloudStatusChanged', storeStatus);
  yield takeLatest(cloudRefreshRequested, reportErrors(readCloudState));
  yield takeLeading(syncRequested, reportErrors(syncNow));
  yield takeLeading(syncToggleRequested, reportErrors(toggleSync));
  yield takeLeading(projectMoveRequested, reportErrors(moveRequestedProject));
  yield takeLeading(
    syncDirectoryChangeRequested,
    reportErrors(changeSyncDirectory),
  );
  yield takeEvery(deletionReviewRequested, reportErrors(reviewDeletion));
  yield takeEvery(conflictResolutionRequested, reportErrors(resolveConflict));
  yield fork(pollCloud);
  yield fork(syncChangedProjects);
}
