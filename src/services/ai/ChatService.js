import throttle from 'lodash.throttle';
import {serializeError} from 'utils/AppError';
import {createId} from 'utils/createId';
import {trimHistory} from './createPrompt';

const PROGRESS_INTERVAL_MS = 80;
const SAVE_INTERVAL_MS = 2000;

// An answer is stored with this error until it ends, so a kill leaves it marked.
const INTERRUPTED_ERROR = {code: 'AI_INTERRUPTED', details: {}};

function createQuestion(text, context) {
  const {
    text: contextText,
    path = null,
    isSensitive,
    ...attachment
  } = context ?? {};
  return {
    id: createId(),
    role: 'user',
    text,
    contextPath: path,
    attachment: context ? attachment : null,
    ts: Date.now(),
  };
}

const updateAnswer = (answer, text, error) => ({
  ...answer,
  role: text === '' ? 'error' : 'assistant',
  text,
  error,
});

/**
 * Runs the turns of a conversation and stores them. A `request` is
 * `{projectId, conversationId, providerId, model}`, and a turn is
 * `{request, answer, history, messages}`.
 */
export class ChatService {
  constructor({accounts, conversations, loadAiClient}) {
    this.accounts = accounts;
    this.conversations = conversations;
    this.loadAiClient = loadAiClient;
  }

  /** Stores the question `text`, before anything is sent, and resolves with its turn. */
  async createTurn(request, text, context) {
    const messages = await this.conversations.listMessages(
      request.conversationId,
    );
    return this.saveTurn({...request, context}, text, messages, []);
  }

  /** Replaces the last turn with a new one that has the same question and context. */
  async repeatLastTurn(request) {
    const {conversationId} = request;
    const messages = await this.conversations.listMessages(conversationId);
    const context = await this.conversations.getLastContext(conversationId);
    const [question, answer] = messages.splice(-2);
    return this.saveTurn({...request, context}, question.text, messages, [
      question.id,
      answer.id,
    ]);
  }

  async saveTurn(request, text, earlierMessages, replacedIds) {
    const question = createQuestion(text, request.context);
    const history = trimHistory([...earlierMessages, question]);
    question.omittedCount = history.omittedCount;
    const answer = updateAnswer(
      {id: createId(), ts: question.ts},
      '',
      INTERRUPTED_ERROR,
    );
    await this.conversations.saveTurn(request, {question, answer, replacedIds});
    return {
      request,
      answer,
      history: history.messages,
      messages: [...earlierMessages, question, answer],
    };
  }

  /**
   * Streams the answer of `turn`, calling `onProgress({text, isReasoning})` at
   * a bounded rate. Resolves with the answer message, which holds the text so
   * far and an `error` if the request failed or `signal` was aborted.
   */
  async streamAnswer({request, answer, history}, {onProgress, signal}) {
    let text = '';
    let error = null;
    const reportProgress = throttle(
      isReasoning => onProgress({text, isReasoning}),
      PROGRESS_INTERVAL_MS,
    );
    const savePartialAnswer = throttle(
      () =>
        this.conversations
          .saveAnswer(updateAnswer(answer, text, INTERRUPTED_ERROR))
          .catch(console.error),
      SAVE_INTERVAL_MS,
    );

    try {
      const client = await this.loadAiClient();
      const provider = await this.accounts.getConnection(request.providerId);
      await client.send(provider, request.model, history, request.context, {
        signal,
        onReasoning: () => reportProgress(true),
        onText: newText => {
          text += newText;
          reportProgress(false);
          savePartialAnswer();
        },
      });
    } catch (sendError) {
      error = serializeError(sendError);
    }

    reportProgress.cancel();
    savePartialAnswer.cancel();
    return updateAnswer(answer, text, error);
  }
}
