import {buffers, channel} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {selectIsForeground} from 'store/lifecycle/lifecycleSelectors';
import {appBackgrounded, appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectProjects} from 'store/projects/projectsSelectors';
import {
  projectsLoaded,
  projectsRefreshRequested,
} from 'store/projects/projectsSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {AppError, serializeError} from 'utils/AppError';
import {selectCloud, selectSyncState, selectSyncStatus} from './cloudSelectors';
import {
  cloudRefreshRequested,
  cloudStateChanged,
  deletionReviewRequested,
  statusChanged,
} from './cloudSlice';

const SYNC_AFTER_CHANGE_MS = 2000;
// Polling takes at most a tenth of the time, however large the projects are.
const POLL_IDLE_FACTOR = 10;

const getListSignature = projects =>
  (projects ?? [])
    .map(({id, name, storage, isUnavailable}) =>
      [id, name, storage, isUnavailable].join('/'),
    )
    .sort()
    .join('\n');

/** Stores `fields` only if one differs, so that an idle poll renders nothing. */
function* updateCloudState(fields) {
  const state = yield select(selectCloud);
  if (JSON.stringify({...state, ...fields}) !== JSON.stringify(state)) {
    yield put(cloudStateChanged(fields));
  }
}

export function* readCloudState() {
  const {cloud} = yield getServices();
  yield call(updateCloudState, yield cloud.getState());
}

function* syncAllProjects(options) {
  const {cloud, projects} = yield getServices();
  yield call(readCloudState);
  let syncError = null;
  try {
    if ((yield select(selectCloud)).isAvailable) {
      yield cloud.syncAllProjects(options);
    }
    if (
      getListSignature(yield projects.listProjects()) !==
      getListSignature(yield select(selectProjects))
    ) {
      yield put(projectsRefreshRequested());
    }
  } catch (error) {
    syncError = serializeError(error);
  }
  yield call(updateCloudState, {syncError});
}

/** Syncs in the foreground while the cloud is in use. Projects that are created, renamed or deleted sync at once. */
export function* pollCloud() {
  const {cloud} = yield getServices();
  const requests = yield actionChannel(
    [appForegrounded, cloudRefreshRequested, projectsLoaded],
    buffers.sliding(1),
  );

  while (true) {
    const startTime = Date.now();
    const shouldSync =
      (yield select(selectIsForeground)) &&
      (yield call(reportErrors(() => cloud.isInUse())));
    if (shouldSync) {
      yield call(reportErrors(syncAllProjects), {});
      const delayMs = Math.max(
        cloud.store.pollIntervalMs,
        (Date.now() - startTime) * POLL_IDLE_FACTOR,
      );
      yield race([take(requests), delay(delayMs)]);
    } else {
      yield take(requests);
    }
  }
}

/** Syncs a cloud project shortly after its files or repository change. */
export function* syncChangedProjects() {
  const {cloud, events} = yield getServices();
  const changedIds = channel(buffers.expanding());

  function* queueProject({projectId}) {
    if (
      (yield select(selectProjects))?.some(
        ({id, storage}) => id === projectId && storage === 'cloud',
      )
    ) {
      yield put(changedIds, projectId);
    }
  }
  yield takeEveryEvent(events, 'filesChanged', queueProject);
  yield takeEveryEvent(events, 'gitChanged', queueProject);

  while (true) {
    const firstId = yield take(changedIds);
    // Timers stop in the background, so the last edit goes out without the delay.
    if (yield select(selectIsForeground)) {
      yield race([delay(SYNC_AFTER_CHANGE_MS), take(appBackgrounded)]);
    }
    for (const projectId of new Set([firstId, ...(yield flush(changedIds))])) {
      yield cloud.syncProject(projectId);
    }
  }
}

export function* syncNow({payload: projectId}) {
  const {cloud, documents, prompts} = yield getServices();
  yield documents.flushDocuments();
  yield put(cloudStateChanged({isSyncRunning: true}));
  try {
    yield projectId
      ? cloud.syncProject(projectId, {isThorough: true})
      : call(syncAllProjects, {isThorough: true});
  } finally {
    yield put(cloudStateChanged({isSyncRunning: false}));
  }

  const state = yield select();
  const projects = selectProjects(state).filter(
    ({id, storage}) => storage === 'cloud' && (!projectId || id === projectId),
  );
  const error = projects
    .map(({id}) => selectSyncStatus(state, id)?.error)
    .find(Boolean);
  if (error) {
    throw new AppError(error.code, 'a project failed to sync', error.details);
  }
  if (
    !selectCloud(state).syncError &&
    projects.every(project => selectSyncState(state, project) === 'synced')
  ) {
    prompts.showToast(i18n.t('cloud.upToDate'));
  }
}

export function* storeStatus({projectId, status}) {
  const previousStatus = yield select(selectSyncStatus, projectId);
  if (JSON.stringify(status) !== JSON.stringify(previousStatus)) {
    yield put(statusChanged({projectId, status}));
  }
  if (status.state === 'paused' && previousStatus?.state !== 'paused') {
    yield put(deletionReviewRequested(projectId));
  }
}
