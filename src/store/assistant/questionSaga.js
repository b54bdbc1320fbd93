import {call, put, select, spawn} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import {getServices} from 'store/sagaHelpers';
import {AppError} from 'utils/AppError';
import {createId} from 'utils/createId';
import {loadAssistant} from './accountsSaga';
import {
  selectActiveAccount,
  selectAssistant,
  selectCanSend,
  selectDraft,
  selectIsContextIncluded,
} from './assistantSelectors';
import {draftChanged, turnStarted} from './assistantSlice';
import {listConversations, restoreChat} from './conversationSaga';
import {streamTurn} from './streamSaga';

/** Stores the turn that `saveTurn(chat, request)` resolves with, and starts its answer. */
function* startTurn(saveTurn) {
  const assistant = yield call(loadAssistant);
  const {projectId, conversationId: openId} = yield select(selectAssistant);
  const {providerId, model} = yield select(selectActiveAccount);
  const conversationId = openId ?? createId();
  const turn = yield call(saveTurn, assistant.chat, {
    projectId,
    conversationId,
    providerId,
    model,
  });
  yield put(turnStarted({conversationId, messages: turn.messages}));
  yield spawn(streamTurn, assistant, turn);
  yield call(listConversations, projectId);
}

/** Returns the context of the active file, or of the whole file at `path`. */
function* readContext(path) {
  const {editor, documents} = yield getServices();
  const {getDocumentContext} = yield import('services/ai/fileContext');
  const {projectId} = yield select(selectAssistant);
  yield editor.syncPage();
  return path
    ? getDocumentContext(documents.getDocument(projectId, path), {
        ignoresSelection: true,
      })
    : getDocumentContext(editor.activeDocument);
}

export function* submitDraft() {
  const draft = yield select(selectDraft);
  if (draft.trim() === '' || !(yield select(selectCanSend))) {
    return;
  }
  const context = yield call(readContext);
  const isIncluded = yield select(selectIsContextIncluded, context);
  yield call(startTurn, (chat, request) =>
    chat.createTurn(request, draft.trim(), isIncluded ? context : null),
  );

  // The draft is cleared only once the question is stored, and keeps what was typed meanwhile.
  const currentDraft = yield select(selectDraft);
  if (currentDraft.startsWith(draft)) {
    yield put(draftChanged(currentDraft.slice(draft.length)));
  }
}

export function* retryQuestion() {
  const {messages} = yield select(selectAssistant);
  if (messages.at(-1)?.error && (yield select(selectCanSend))) {
    yield call(startTurn, (chat, request) => chat.repeatLastTurn(request));
  }
}

/**
 * Asks a prepared question about the active file. If it cannot be sent, or the
 * file may hold secrets, it is added to the draft for the user to send.
 */
export function* runQuickAction({payload: {action, problem}}) {
  yield call(restoreChat);
  const context = yield call(readContext, problem?.path);
  if (!context) {
    throw new AppError('AI_NO_EDITABLE_FILE', 'no open document has text');
  }
  yield put(destinationRequested({route: ROUTES.assistant}));
  const question = i18n.t(`assistant.prompts.${action}`, {replace: problem});
  const isAllowed =
    !context.isSensitive || (yield select(selectIsContextIncluded, context));
  if (isAllowed && (yield select(selectCanSend))) {
    yield call(startTurn, (chat, request) =>
      chat.createTurn(request, question, context),
    );
  } else {
    const draft = yield select(selectDraft);
    yield put(draftChanged(draft === '' ? question : `${draft}\n${question}`));
  }
}
