import {buffers, eventChannel} from 'redux-saga';
import {actionChannel, call, put, take, takeEvery} from 'redux-saga/effects';
import {takeCommand} from 'store/commands/commandsActions';
import {getServices, reportErrors} from 'store/sagaHelpers';
import {chooseModel, loadAccounts} from './accountsSaga';
import * as actions from './assistantSlice';
import {
  chooseConversation,
  deleteConversation,
  openAssistant,
  saveChat,
} from './conversationSaga';
import {retryQuestion, runQuickAction, submitDraft} from './questionSaga';

const REQUEST_HANDLERS = {
  [actions.assistantOpened.type]: openAssistant,
  [actions.accountsInvalidated.type]: loadAccounts,
  [actions.modelChosen.type]: chooseModel,
  [actions.conversationChosen.type]: chooseConversation,
  [actions.conversationDeleteRequested.type]: deleteConversation,
  [actions.draftSubmitted.type]: submitDraft,
  [actions.retryRequested.type]: retryQuestion,
  [actions.assistantActionRequested.type]: runQuickAction,
};

const CHAT_CHANGES = [
  actions.contextToggled,
  actions.conversationLoaded,
  actions.draftChanged,
  actions.turnStarted,
];

function* updateConnectivity(isOnline) {
  yield put(actions.connectivityChanged(isOnline));
}

function* requestQuickAction({payload: commandId}) {
  yield put(actions.assistantActionRequested({action: commandId}));
}

export function* assistantSaga() {
  const {network} = yield getServices();
  yield takeEvery(
    eventChannel(emit => network.subscribe(emit), buffers.sliding(1)),
    updateConnectivity,
  );
  yield takeEvery(CHAT_CHANGES, reportErrors(saveChat));
  for (const commandId of actions.QUICK_ACTIONS) {
    yield takeCommand(commandId, requestQuickAction);
  }

  // Requests run one at a time, so a second tap sees the result of the first.
  const requests = yield actionChannel(Object.keys(REQUEST_HANDLERS));
  while (true) {
    const action = yield take(requests);
    yield call(reportErrors(REQUEST_HANDLERS[action.type]), action);
  }
}
