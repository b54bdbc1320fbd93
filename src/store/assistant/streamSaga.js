import {buffers, channel} from 'redux-saga';
import {all, cancel, put, select, take, takeEvery} from 'redux-saga/effects';
import {getServices} from 'store/sagaHelpers';
import {selectIsStreaming} from './assistantSelectors';
import {answerProgressed, stopRequested, turnEnded} from './assistantSlice';

function* showProgress(progress) {
  yield put(answerProgressed(progress));
}

/** Streams the answer of `turn` until it ends or is stopped, and stores it. */
export function* streamTurn({chat, conversations}, turn) {
  const {prompts} = yield getServices();
  const controller = new AbortController();
  const progressChannel = channel(buffers.sliding(1));
  const watchers = [
    yield takeEvery(progressChannel, showProgress),
    yield takeEvery(stopRequested, () => controller.abort()),
  ];

  const answer = yield chat.streamAnswer(turn, {
    signal: controller.signal,
    onProgress: progressChannel.put,
  });
  yield cancel(watchers);
  try {
    yield conversations.saveAnswer(answer);
  } catch (error) {
    prompts.showError(error);
  }
  yield put(turnEnded(answer));
}

/** Stops the answer that is arriving, if any, and waits until its text is stored. */
export function* stopStream() {
  if (yield select(selectIsStreaming)) {
    yield all([take(turnEnded), put(stopRequested())]);
  }
}
