import {call, put, select} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {getServices} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {loadAssistant, readAccounts} from './accountsSaga';
import {
  selectAssistant,
  selectChatProjectId,
  selectConversationId,
} from './assistantSelectors';
import {
  chatRestored,
  conversationLoaded,
  conversationsListed,
  loadFailed,
} from './assistantSlice';
import {stopStream} from './streamSaga';

const CHAT_PREFERENCE_KEY = 'ai.chat';
const NEW_CHAT = {conversationId: null, draft: '', includesContext: true};

function* readConversation(conversationId) {
  const {conversations} = yield call(loadAssistant);
  const messages = yield conversations.listMessages(conversationId);
  return {
    conversationId: messages.length > 0 ? conversationId : null,
    messages,
  };
}

export function* listConversations(projectId) {
  const {conversations} = yield call(loadAssistant);
  yield put(
    conversationsListed(yield conversations.listConversations(projectId)),
  );
}

/** Loads the accounts and the open project's chat, unless they are loaded already. */
export function* restoreChat() {
  const {preferences} = yield getServices();
  const projectId = yield select(selectOpenProjectId);
  if (projectId === (yield select(selectChatProjectId))) {
    return;
  }
  yield call(stopStream);
  yield call(readAccounts);
  yield call(listConversations, projectId);
  const chat = yield preferences.getProjectValue(
    projectId,
    CHAT_PREFERENCE_KEY,
    NEW_CHAT,
  );
  const conversation = yield call(readConversation, chat.conversationId);
  yield put(chatRestored({...chat, ...conversation, projectId}));
}

export function* openAssistant() {
  try {
    yield call(restoreChat);
  } catch (error) {
    yield put(loadFailed(serializeError(error)));
  }
}

export function* saveChat() {
  const {preferences} = yield getServices();
  const {projectId, conversationId, draft, includesContext} =
    yield select(selectAssistant);
  yield preferences.setProjectValue(projectId, CHAT_PREFERENCE_KEY, {
    conversationId,
    draft,
    includesContext,
  });
}

export function* chooseConversation({payload: conversationId}) {
  if (conversationId !== (yield select(selectConversationId))) {
    yield call(stopStream);
    yield put(conversationLoaded(yield call(readConversation, conversationId)));
  }
}

export function* deleteConversation({payload: {id, title}}) {
  const {prompts} = yield getServices();
  const isConfirmed = yield prompts.confirm({
    title: i18n.t('assistant.deleteChatTitle', {title}),
    message: i18n.t('assistant.deleteChatMessage'),
    label: i18n.t('common.delete'),
  });
  if (!isConfirmed) {
    return;
  }
  if (id === (yield select(selectConversationId))) {
    yield call(chooseConversation, {payload: null});
  }
  const {conversations} = yield call(loadAssistant);
  yield conversations.deleteConversation(id);
  yield call(listConversations, yield select(selectChatProjectId));
}
