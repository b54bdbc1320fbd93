const MAX_HISTORY_LENGTH = 100_000;

const SYSTEM_PROMPT = [
  'You are a programming assistant inside a code editor on a tablet or phone.',
  'Answer concisely, in Markdown, in the language of the question.',
  'Put code in fenced blocks that name their language.',
  'When you change a selection, give its complete replacement as one block, with the original indentation.',
].join(' ');

/** Returns a fence that no run of backticks in `text` can close. */
function getFence(text) {
  const runs = text.match(/`{3,}/g) ?? [];
  const longestLength = runs.reduce(
    (length, run) => Math.max(length, run.length),
    2,
  );
  return '`'.repeat(longestLength + 1);
}

function formatContext({path, text, isSelection, firstLine, lastLine, isCut}) {
  const fence = getFence(text);
  const subject = isSelection ? 'Selection in' : 'File';
  const truncationNotice = isCut ? ' (the rest is omitted)' : '';
  return `${subject} ${path}, lines ${firstLine}-${lastLine}${truncationNotice}:\n${fence}\n${text}\n${fence}`;
}

/** Joins neighbours with one role, since some providers require roles to alternate. */
function mergeMessages(messages) {
  const mergedMessages = [];
  for (const {role, text} of messages) {
    const previous = mergedMessages.at(-1);
    if (previous?.role === role) {
      previous.text += `\n\n${text}`;
    } else {
      mergedMessages.push({role, text});
    }
  }
  return mergedMessages;
}

/** Returns `{system, messages}`, with `context` placed before the last question. */
export function createPrompt(messages, context) {
  const contextMessages = context
    ? [{role: 'user', text: formatContext(context)}]
    : [];
  return {
    system: SYSTEM_PROMPT,
    messages: mergeMessages([
      ...messages.slice(0, -1),
      ...contextMessages,
      messages.at(-1),
    ]),
  };
}

/**
 * Returns the newest `messages` that fit the history limit, starting at a
 * question, and how many were omitted. The last message is always kept.
 */
export function trimHistory(messages) {
  const history = messages.filter(message => message.text !== '');
  let startIndex = history.length - 1;
  let totalLength = 0;
  for (let index = history.length - 1; index >= 0; index--) {
    totalLength += history[index].text.length;
    if (totalLength > MAX_HISTORY_LENGTH) {
      break;
    }
    if (history[index].role === 'user') {
      startIndex = index;
    }
  }
  return {messages: history.slice(startIndex), omittedCount: startIndex};
}
