import {buffers, channel} from 'redux-saga';
import {
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {ROUTES} from 'navigation/routes';
import {getSelectionQuery} from 'services/documents/textPositions';
import {takeCommand} from 'store/commands/commandsActions';
import {destinationRequested} from 'store/layout/layoutSlice';
import {appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {filesChanged, projectClosed} from 'store/projects/projectsSlice';
import {getServices} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {replaceSaga} from './replaceSaga';
import {
  selectSearch,
  selectSearchQuery,
  selectSearchResults,
} from './searchSelectors';
import {
  queryChanged,
  resultsFound,
  searchFailed,
  searchFinished,
  searchPaneChanged,
  searchRequested,
  searchStarted,
} from './searchSlice';

const TYPING_DELAY_MS = 150;
const RENDER_INTERVAL_MS = 100;
const REFRESH_DELAY_MS = 200;

/** Stands for changes whose paths are unknown. */
const PROJECT_ROOT = '';

function* streamResults(search, {signal, keepsResults}) {
  const results = [];
  const searching = search.searchAllFiles({
    signal,
    onResult: result => results.push(result),
  });
  let shownCount = 0;
  if (!keepsResults) {
    yield put(searchStarted());
  }
  while (true) {
    const [summary] = yield race([searching, delay(RENDER_INTERVAL_MS)]);
    if (summary) {
      yield put(searchFinished({results, summary}));
      return summary;
    }
    if (!keepsResults && results.length > shownCount) {
      shownCount = results.length;
      yield put(resultsFound([...results]));
    }
  }
}

function* takeChangedPaths(changes) {
  yield take(changes.notifications);
  while (!(yield select(selectSearch)).isPaneVisible) {
    yield take(searchPaneChanged);
  }
  yield delay(REFRESH_DELAY_MS);
  const paths = [...changes.paths];
  changes.paths.clear();
  return paths;
}

/** Keeps visible results current: a changed file is searched alone, and a changed tree in full. */
function* followChanges(search, summary, changes) {
  const {documents} = yield getServices();
  const isKnownFile = path =>
    search.ordersByPath.has(path) ||
    documents.getDocument(search.projectId, path);

  while (true) {
    const paths = yield call(takeChangedPaths, changes);
    if (paths.length === 0) {
      continue;
    }
    if (summary.isTruncated || !paths.every(isKnownFile)) {
      yield put(searchRequested({keepsResults: true}));
      return;
    }
    const newResults = yield search.searchFiles(paths);
    const newPaths = new Set(paths);
    const results = (yield select(selectSearchResults))
      .filter(result => !newPaths.has(result.path))
      .concat(newResults.filter(result => result.matches.length > 0))
      .sort((first, second) => first.order - second.order);
    yield put(resultsFound(results));
  }
}

function* runSearch(changes, action) {
  const services = yield getServices();
  const query = yield select(selectSearchQuery);
  if (query.text === '') {
    return;
  }
  const controller = new AbortController();
  try {
    if (queryChanged.match(action)) {
      yield delay(TYPING_DELAY_MS);
    }
    const {ProjectSearch} = yield import('services/search/ProjectSearch');
    const search = new ProjectSearch(
      services,
      yield select(selectOpenProjectId),
      query,
    );
    changes.paths.clear();
    const summary = yield call(streamResults, search, {
      signal: controller.signal,
      keepsResults: action.payload?.keepsResults,
    });
    yield call(followChanges, search, summary, changes);
  } catch (error) {
    yield put(searchFailed(serializeError(error)));
  } finally {
    controller.abort();
  }
}

/** Opens the pane, with the editor's selection as the query if it is short and on one line. */
function* showSearch() {
  const {editor} = yield getServices();
  yield editor.syncPage();
  const text =
    editor.activeDocument && getSelectionQuery(editor.activeDocument);
  if (text) {
    yield put(queryChanged({text, isRegex: false}));
  }
  yield put(destinationRequested({route: ROUTES.search}));
  yield put(searchPaneChanged({isFocusRequested: true}));
}

export function* searchSaga() {
  const {editor} = yield getServices();
  const changes = {
    paths: new Set(),
    notifications: channel(buffers.sliding(1)),
  };
  const addChange = path => {
    changes.paths.add(path);
    changes.notifications.put(path);
  };

  editor.on('edited', ({textDocument}) => addChange(textDocument.path));
  yield takeEvery(appForegrounded, () => addChange(PROJECT_ROOT));
  yield takeEvery(filesChanged, ({payload: {type, path}}) =>
    addChange(type === 'written' ? path : PROJECT_ROOT),
  );
  yield takeLatest(
    [queryChanged, searchRequested, projectClosed],
    runSearch,
    changes,
  );
  yield takeCommand('searchProject', showSearch);
  yield fork(replaceSaga);
}
