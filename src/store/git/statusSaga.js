import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  debounce,
  put,
  select,
  take,
} from 'redux-saga/effects';
import {readRepositorySignature} from 'services/git/repositorySummary';
import {appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {
  filesChanged,
  projectOpened,
  projectsRefreshRequested,
} from 'store/projects/projectsSlice';
import {getServices, takeEveryEvent} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {selectGitStatus, selectStatusVersion} from './gitSelectors';
import {
  screenShown,
  statusLoaded,
  statusLoadFailed,
  statusRefreshRequested,
} from './gitSlice';

const FILE_CHANGE_DEBOUNCE_MS = 300;

const REFRESH_ACTIONS = [
  projectOpened,
  appForegrounded,
  screenShown,
  statusRefreshRequested,
];

/** An unreadable repository gets its error code as signature, so the status reports it once. */
const readSignature = ({projects}, projectId) =>
  readRepositorySignature(projects.getFiles(projectId)).catch(
    error => serializeError(error).code,
  );

/** Resolves with the action that stores the result. A project without a repository does not load git. */
async function readStatus(services, projectId, signature) {
  if (signature === null) {
    return statusLoaded(null);
  }
  try {
    const git = await services.loadGit();
    return statusLoaded(await git.getRepository(projectId).getStatus());
  } catch (error) {
    return statusLoadFailed(serializeError(error));
  }
}

const getHeadName = status => status?.branch ?? status?.headOid;

/** The project's card and the drawer name the branch too, so they follow a change of HEAD. */
function* storeStatus(action) {
  const isFirstStatus = (yield select(selectStatusVersion)) === 0;
  const previousName = getHeadName(yield select(selectGitStatus));
  yield put(action);
  if (
    !isFirstStatus &&
    previousName !== getHeadName(yield select(selectGitStatus))
  ) {
    yield put(projectsRefreshRequested());
  }
}

function* requestRefresh() {
  yield put(statusRefreshRequested());
}

function* requestProjectRefresh({projectId}) {
  if (projectId === (yield select(selectOpenProjectId))) {
    yield call(requestRefresh);
  }
}

function* checkDirectory({projectId, changedPaths}) {
  if (changedPaths.length > 0) {
    yield call(requestProjectRefresh, {projectId});
  }
}

/**
 * Reads the full status only after a sign of change. The poll itself compares
 * the repository's signature and the listings that the tree reads anyway.
 */
export function* statusSaga() {
  const services = yield getServices();
  const requests = yield actionChannel(REFRESH_ACTIONS, buffers.sliding(1));
  let knownSignature = null;

  function* checkSignature({projectId}) {
    const isOpen = projectId === (yield select(selectOpenProjectId));
    if (
      isOpen &&
      (yield readSignature(services, projectId)) !== knownSignature
    ) {
      yield call(requestProjectRefresh, {projectId});
    }
  }

  yield debounce(FILE_CHANGE_DEBOUNCE_MS, filesChanged, requestRefresh);
  yield takeEveryEvent(services.events, 'gitChanged', requestProjectRefresh);
  yield takeEveryEvent(services.events, 'directoryRead', checkDirectory);
  yield takeEveryEvent(services.events, 'polled', checkSignature);

  while (true) {
    yield take(requests);
    const projectId = yield select(selectOpenProjectId);
    if (projectId) {
      knownSignature = yield readSignature(services, projectId);
      const action = yield readStatus(services, projectId, knownSignature);
      if (projectId === (yield select(selectOpenProjectId))) {
        yield call(storeStatus, action);
      }
    }
  }
}
