import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {sortEntries} from 'services/files/sortEntries';
import {selectIsForeground} from 'store/lifecycle/lifecycleSelectors';
import {appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {
  filesChanged,
  projectOpened,
  projectsRefreshRequested,
} from 'store/projects/projectsSlice';
import {getServices} from 'store/sagaHelpers';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {serializeError} from 'utils/AppError';
import {
  selectDirectoryEntries,
  selectTreeLoadError,
  selectWatchedDirectories,
} from './treeSelectors';
import {
  directoryLoaded,
  directoryToggled,
  entryRevealed,
  treeLoadFailed,
  treeRefreshRequested,
} from './treeSlice';

const POLL_INTERVAL_MS = 2000;

const IMMEDIATE_POLL_ACTIONS = [
  projectOpened,
  appForegrounded,
  filesChanged,
  fileOpenRequested,
  directoryToggled,
  entryRevealed,
  treeRefreshRequested,
];

function hasSameEntries(previousEntries, entries) {
  if (previousEntries?.length !== entries.length) {
    return false;
  }
  const isDirectoryByName = new Map(
    previousEntries.map(entry => [entry.name, entry.isDirectory]),
  );
  return entries.every(
    entry => isDirectoryByName.get(entry.name) === entry.isDirectory,
  );
}

/** Stores a listing only if it differs, so an idle poll renders nothing. */
export function* storeListing({projectId, path, entries}) {
  if (projectId !== (yield select(selectOpenProjectId))) {
    return;
  }
  if (!entries && path === '') {
    yield put(projectsRefreshRequested());
    return;
  }
  const visibleEntries = (entries ?? []).filter(entry => entry.name !== '.git');
  if (
    !hasSameEntries(yield select(selectDirectoryEntries, path), visibleEntries)
  ) {
    const rows = visibleEntries.map(entry => ({
      name: entry.name,
      path: entry.path,
      isDirectory: entry.isDirectory,
    }));
    yield put(directoryLoaded({path, entries: sortEntries(rows)}));
  }
}

/** Reads each watched directory once. A listing can reveal more expanded directories. */
function* readWatchedDirectories(projectId) {
  const {watcher} = yield getServices();
  const readPaths = new Set();
  let firstError = null;
  while (projectId === (yield select(selectOpenProjectId))) {
    const paths = (yield select(selectWatchedDirectories)).filter(
      path => !readPaths.has(path),
    );
    if (paths.length === 0) {
      break;
    }
    paths.forEach(path => readPaths.add(path));
    const results = yield Promise.allSettled(
      paths.map(path => watcher.readDirectory(projectId, path)),
    );
    firstError ??= results.find(result => result.reason)?.reason ?? null;
  }
  return firstError;
}

function* pollProject(projectId) {
  const {events} = yield getServices();
  const error = yield call(readWatchedDirectories, projectId);
  if (Boolean(error) !== Boolean(yield select(selectTreeLoadError))) {
    yield put(treeLoadFailed(error && serializeError(error)));
  }
  events.emit('polled', {projectId});
}

/** Polls the open project every 2 s in the foreground, and at once after a relevant action. */
export function* watchOpenProject() {
  const requests = yield actionChannel(
    IMMEDIATE_POLL_ACTIONS,
    buffers.sliding(1),
  );
  while (true) {
    const projectId = yield select(selectOpenProjectId);
    if (projectId && (yield select(selectIsForeground))) {
      yield call(pollProject, projectId);
      yield race([take(requests), delay(POLL_INTERVAL_MS)]);
    } else {
      yield take(requests);
    }
  }
}
