import {createParser} from 'eventsource-parser';
import {AppError} from 'utils/AppError';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const MAX_UNFRAMED_LENGTH = 100_000;

/** Returns the parsed value of `text`, or `text` itself when it is not a JSON object. */
function parseBody(text) {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' && value !== null ? value : text;
  } catch {
    return text;
  }
}

async function* decodeChunks(chunks) {
  const decoder = new TextDecoder();
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new AppError(
        'AI_UNEXPECTED_RESPONSE',
        `response exceeds ${MAX_RESPONSE_BYTES} bytes`,
      );
    }
    yield decoder.decode(chunk, {stream: true});
  }
}

/** Resolves with a whole response body: an object for JSON, otherwise a string. */
export async function readBody(chunks) {
  let text = '';
  for await (const part of decodeChunks(chunks)) {
    text += part;
  }
  return parseBody(text);
}

/**
 * Calls `onEvent` with the data of each server-sent event, parsed as by
 * `readBody`, until it returns true or the stream ends. Resolves with whatever
 * arrived outside the event framing, which is how some providers report errors.
 */
export async function readEvents(chunks, onEvent, yieldIfNeeded) {
  let pendingData = [];
  let unframedText = '';
  const parser = createParser({
    onEvent: event => pendingData.push(event.data),
    onError: error => {
      if (unframedText.length < MAX_UNFRAMED_LENGTH) {
        unframedText += `${error.line}\n`;
      }
    },
  });

  async function feedParser(text) {
    parser.feed(text);
    const dataItems = pendingData;
    pendingData = [];
    for (const data of dataItems) {
      if (onEvent(parseBody(data))) {
        return true;
      }
      await yieldIfNeeded();
    }
    return false;
  }

  for await (const text of decodeChunks(chunks)) {
    if (await feedParser(text)) {
      return '';
    }
  }
  // The last line and the last event may lack their terminators.
  await feedParser('\n\n');
  return parseBody(unframedText.trim());
}
