import {buffers, channel} from 'redux-saga';
import {cancel, put, select, takeEvery} from 'redux-saga/effects';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {getServices} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {
  selectDrafts,
  selectGitStatus,
  selectIsGitScreenVisible,
  selectIsOperationRunning,
} from './gitSelectors';
import {
  operationEnded,
  operationFailed,
  operationStarted,
  remoteCancelRequested,
} from './gitSlice';

// A second request for any other operation, while the first runs, is a double tap.
const REPEATABLE_OPERATIONS = ['stagePaths', 'unstagePaths'];

async function executeOperation({name, parameters}, context) {
  const {services, projectId} = context;
  const [git, {OPERATIONS}] = await Promise.all([
    services.loadGit(),
    import('./operations/operations'),
  ]);
  const repository = git.getRepository(projectId);
  await OPERATIONS[name](
    {...context, repository, prompts: services.prompts},
    parameters,
  );
}

function* reportFailure(projectId, error) {
  const {prompts} = yield getServices();
  const showsBanner =
    error.code !== 'CANCELLED' &&
    projectId === (yield select(selectOpenProjectId)) &&
    (yield select(selectIsGitScreenVisible));
  if (showsBanner) {
    yield put(operationFailed(serializeError(error)));
  } else {
    prompts.showError(error);
  }
}

/** Runs one of OPERATIONS. It outlives its project's closing, after which its actions are dropped. */
export function* runOperation({payload: request}) {
  const {name} = request;
  if (
    !REPEATABLE_OPERATIONS.includes(name) &&
    (yield select(selectIsOperationRunning, name))
  ) {
    return;
  }
  const projectId = yield select(selectOpenProjectId);
  const controller = new AbortController();
  const actions = channel(buffers.expanding());

  function* putIfProjectIsOpen(action) {
    if (projectId === (yield select(selectOpenProjectId))) {
      yield put(action);
    }
  }

  yield put(operationStarted(name));
  const watchers = [
    yield takeEvery(actions, putIfProjectIsOpen),
    yield takeEvery(remoteCancelRequested, () => controller.abort()),
  ];
  try {
    yield executeOperation(request, {
      services: yield getServices(),
      projectId,
      status: yield select(selectGitStatus),
      drafts: yield select(selectDrafts),
      signal: controller.signal,
      dispatch: actions.put,
    });
  } catch (error) {
    yield* reportFailure(projectId, error);
  }
  yield* putIfProjectIsOpen(operationEnded(name));
  yield cancel(watchers);
}
