import {
  call,
  delay,
  put,
  race,
  select,
  take,
  takeLeading,
} from 'redux-saga/effects';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {projectClosed} from 'store/projects/projectsSlice';
import {getServices, reportErrors} from 'store/sagaHelpers';
import {selectSearch} from './searchSelectors';
import {
  replaceCancelRequested,
  replaceEnded,
  replaceProgressed,
  replaceRequested,
  replaceUndoRequested,
} from './searchSlice';

const PROGRESS_INTERVAL_MS = 200;

const loadReplacer = () => import('services/search/replaceMatches');

/** Runs `editFiles({signal, onProgress})` to its end, and publishes its progress. */
function* trackProgress(editFiles) {
  const controller = new AbortController();
  let fraction = 0;
  const editing = editFiles({
    signal: controller.signal,
    onProgress: value => (fraction = value),
  });
  while (true) {
    const [outcome, cancelAction] = yield race([
      editing,
      take([replaceCancelRequested, projectClosed]),
      delay(PROGRESS_INTERVAL_MS),
    ]);
    if (outcome) {
      return outcome;
    }
    if (cancelAction) {
      controller.abort();
    } else {
      yield put(replaceProgressed(fraction));
    }
  }
}

/** `undoState.edits` holds file text, so it stays out of the store. */
function* replaceOrUndo(undoState, action) {
  const services = yield getServices();
  const projectId = yield select(selectOpenProjectId);
  const {query, replacement} = yield select(selectSearch);
  const isUndo = replaceUndoRequested.match(action);
  let summary = null;

  yield put(replaceProgressed(0));
  try {
    const {replaceMatches, undoReplacement} = yield loadReplacer();
    const {edits, failures} = yield call(trackProgress, options =>
      isUndo
        ? undoReplacement(
            services,
            {projectId, edits: undoState.edits},
            options,
          )
        : replaceMatches(
            services,
            {projectId, query, replacement, results: action.payload},
            options,
          ),
    );
    undoState.edits = isUndo ? [] : edits;
    summary = {
      isUndo,
      matchCount: edits.reduce((count, edit) => count + edit.matchCount, 0),
      fileCount: edits.length,
      failures,
    };
  } finally {
    const isProjectOpen = projectId === (yield select(selectOpenProjectId));
    yield put(replaceEnded(isProjectOpen ? summary : null));
  }
}

export function* replaceSaga() {
  yield takeLeading(
    [replaceRequested, replaceUndoRequested],
    reportErrors(replaceOrUndo),
    {edits: []},
  );
}
