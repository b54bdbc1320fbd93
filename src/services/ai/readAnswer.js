import {createTimeSlicer} from 'utils/createTimeSlicer';
import {createProviderError} from './createProviderError';
import {readEvents} from './readResponse';
import {ThinkTagFilter} from './ThinkTagFilter';

/** Returns the arguments of `createProviderError` for an ended stream, or null for a whole answer. */
function getFailure(stream, {complete, truncated, refused}) {
  const {text, refusal, finishReason, eventCount, unframedBody} = stream;
  if (refusal || refused.includes(finishReason)) {
    return {code: 'AI_REFUSED', body: refusal || finishReason};
  }
  if (truncated.includes(finishReason)) {
    return {code: 'AI_TRUNCATED', body: finishReason};
  }
  if (complete.includes(finishReason)) {
    return text === '' ? {code: 'AI_EMPTY_ANSWER', body: ''} : null;
  }
  if (finishReason) {
    return {body: finishReason};
  }
  if (typeof unframedBody === 'object' && !unframedBody.choices) {
    return {body: unframedBody};
  }
  return eventCount === 0 && unframedBody !== ''
    ? {code: 'AI_UNEXPECTED_RESPONSE', body: unframedBody}
    : {code: 'AI_INTERRUPTED', body: ''};
}

/** Reads a streamed answer from `chunks`, with the contract of `AiClient.send`. */
export async function readAnswer(chunks, provider, adapter, options) {
  const {onText, onReasoning, signal} = options;
  const filter = new ThinkTagFilter();
  const stream = {text: '', refusal: '', finishReason: null, eventCount: 0};

  function appendText(text) {
    if (text !== '') {
      stream.text += text;
      onText?.(text);
    }
  }

  function handleEvent(event) {
    stream.eventCount++;
    // Broken JSON ends the stream, since skipping it would leave a gap in the answer.
    if (typeof event === 'string') {
      return event === '[DONE]' || event.startsWith('{');
    }
    const update = adapter.parseEvent(event);
    appendText(filter.filterText(update.text));
    if (update.error) {
      throw createProviderError(provider, {body: update.error});
    }
    if (update.isReasoning || filter.isThinking) {
      onReasoning?.();
    }
    stream.refusal += update.refusal ?? '';
    stream.finishReason = update.finishReason;
    return Boolean(update.finishReason);
  }

  stream.unframedBody = await readEvents(
    chunks,
    handleEvent,
    createTimeSlicer(signal),
  );
  appendText(filter.flushText());
  const failure = getFailure(stream, adapter.finishReasons);
  if (failure) {
    throw createProviderError(provider, failure);
  }
  return stream.text;
}
