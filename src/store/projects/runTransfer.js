import throttle from 'lodash.throttle';
import {buffers, channel} from 'redux-saga';
import {cancel, put, takeEvery} from 'redux-saga/effects';
import {createId} from 'utils/createId';
import {
  transferCancelRequested,
  transferEnded,
  transferProgressed,
  transferStarted,
} from './projectsSlice';

const PROGRESS_INTERVAL_MS = 100;

/**
 * Shows a card with progress and Cancel while `runTask({signal, onProgress})`
 * creates a project, and returns its result. `onProgress` takes `{label, fraction}`.
 */
export function* runTransfer({name, icon, label}, runTask) {
  const id = createId();
  const controller = new AbortController();
  const progressChannel = channel(buffers.sliding(1));
  const onProgress = throttle(
    progress => progressChannel.put(progress),
    PROGRESS_INTERVAL_MS,
  );

  yield put(transferStarted({id, name, icon, label, fraction: 0}));
  const watchers = [
    yield takeEvery(progressChannel, function* publishProgress(progress) {
      yield put(transferProgressed({id, ...progress}));
    }),
    yield takeEvery(
      transferCancelRequested,
      ({payload}) => payload === id && controller.abort(),
    ),
  ];
  try {
    return yield runTask({signal: controller.signal, onProgress});
  } finally {
    onProgress.cancel();
    yield cancel(watchers);
    yield put(transferEnded(id));
  }
}
