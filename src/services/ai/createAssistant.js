import {ChatService} from './ChatService';
import {ConversationRecords} from './ConversationRecords';
import {ProviderAccounts} from './ProviderAccounts';

/** Returns the assistant's services: `{accounts, conversations, chat}`. */
export function createAssistant({
  database,
  secrets,
  preferences,
  loadAiClient,
}) {
  const accounts = new ProviderAccounts({secrets, preferences, loadAiClient});
  const conversations = new ConversationRecords(database);
  const chat = new ChatService({accounts, conversations, loadAiClient});
  return {accounts, conversations, chat};
}
