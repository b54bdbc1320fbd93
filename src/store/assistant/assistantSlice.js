import {createAction, createSlice} from '@reduxjs/toolkit';

/** The prepared questions about a selection; each is also a command. */
export const QUICK_ACTIONS = ['explain', 'fix', 'writeTests'];

/** Loads the accounts and the open project's chat. */
export const assistantOpened = createAction('assistant/opened');
/** Reads the accounts again, after a key or a model list has changed. */
export const accountsInvalidated = createAction(
  'assistant/accountsInvalidated',
);
/** `{providerId, model}` */
export const modelChosen = createAction('assistant/modelChosen');
export const draftSubmitted = createAction('assistant/draftSubmitted');
export const retryRequested = createAction('assistant/retryRequested');
export const stopRequested = createAction('assistant/stopRequested');
/** The id of a conversation, or null for a new one. */
export const conversationChosen = createAction('assistant/conversationChosen');
/** `{id, title}` */
export const conversationDeleteRequested = createAction(
  'assistant/conversationDeleteRequested',
);
/** `{action}` with one of QUICK_ACTIONS, or `{action: "problem", problem: {path, line, message}}` */
export const assistantActionRequested = createAction(
  'assistant/actionRequested',
);

const initialState = {
  isOnline: true,
  loadError: null,
  /** The providers that have a key, without the keys; null until loaded. */
  accounts: null,
  selectedProviderId: null,

  /** The project that the fields below belong to; null until loaded. */
  projectId: null,
  conversations: [],
  conversationId: null,
  messages: [],
  draft: '',
  includesContext: true,
  /** The sensitive file that the user chose to include all the same. */
  allowedSensitivePath: null,
  /** `{answerId, text, isReasoning}` while an answer arrives. */
  stream: null,
};

const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    loadFailed(state, {payload: error}) {
      state.loadError = error;
    },
    accountsLoaded(state, {payload: {accounts, selectedProviderId}}) {
      Object.assign(state, {accounts, selectedProviderId, loadError: null});
    },
    chatRestored(state, {payload: chat}) {
      Object.assign(state, chat, {allowedSensitivePath: null});
    },
    conversationsListed(state, {payload: conversations}) {
      state.conversations = conversations;
    },
    conversationLoaded(state, {payload: {conversationId, messages}}) {
      Object.assign(state, {conversationId, messages});
    },
    draftChanged(state, {payload: draft}) {
      state.draft = draft;
    },
    contextToggled(state, {payload: {isIncluded, sensitivePath = null}}) {
      state.includesContext = isIncluded;
      state.allowedSensitivePath = isIncluded ? sensitivePath : null;
    },
    turnStarted(state, {payload: {conversationId, messages}}) {
      const stream = {
        answerId: messages.at(-1).id,
        text: '',
        isReasoning: false,
      };
      Object.assign(state, {conversationId, messages, stream});
    },
    answerProgressed(state, {payload: progress}) {
      Object.assign(state.stream, progress);
    },
    turnEnded(state, {payload: answer}) {
      state.stream = null;
      if (state.messages.at(-1)?.id === answer.id) {
        state.messages[state.messages.length - 1] = answer;
      }
    },
  },
});

export const {
  accountsLoaded,
  answerProgressed,
  chatRestored,
  connectivityChanged,
  contextToggled,
  conversationLoaded,
  conversationsListed,
  draftChanged,
  loadFailed,
  turnEnded,
  turnStarted,
} = assistantSlice.actions;
export default assistantSlice.reducer;
