export const selectAssistant = state => state.assistant;
export const selectAccounts = state => state.assistant.accounts;
export const selectLoadError = state => state.assistant.loadError;
export const selectChatProjectId = state => state.assistant.projectId;
export const selectConversationId = state => state.assistant.conversationId;
export const selectConversations = state => state.assistant.conversations;
export const selectMessages = state => state.assistant.messages;
export const selectDraft = state => state.assistant.draft;
export const selectStream = state => state.assistant.stream;
export const selectIsStreaming = state => state.assistant.stream !== null;

/** Returns the chosen account, the first one if that has no key any more, or null. */
export function selectActiveAccount({
  assistant: {accounts, selectedProviderId},
}) {
  return (
    accounts?.find(account => account.providerId === selectedProviderId) ??
    accounts?.[0] ??
    null
  );
}

/** A server on the device itself needs no network. */
export const selectIsOffline = state =>
  !state.assistant.isOnline && !selectActiveAccount(state)?.isLoopback;

export const selectCanSend = state =>
  selectActiveAccount(state) !== null &&
  !selectIsOffline(state) &&
  !selectIsStreaming(state);

export function selectIsContextIncluded({assistant}, context) {
  return (
    context !== null &&
    assistant.includesContext &&
    (!context.isSensitive || context.path === assistant.allowedSensitivePath)
  );
}
