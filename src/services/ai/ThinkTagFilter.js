const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/**
 * Removes the `<think>…</think>` block with which some models start their
 * text, and the blank lines before the answer. A later block is left alone.
 */
export class ThinkTagFilter {
  isThinking = false;
  hasAnswerStarted = false;
  bufferedText = '';

  /** Returns the part of the stream so far that is now known to be answer text. */
  filterText(text) {
    if (this.hasAnswerStarted) {
      return text;
    }
    this.bufferedText += text;
    return this.isThinking ? this.skipReasoning() : this.findAnswerStart();
  }

  /** Returns text that was held back because it could have become a tag. */
  flushText() {
    return this.isThinking ? '' : this.bufferedText.trim();
  }

  skipReasoning() {
    const tagIndex = this.bufferedText.indexOf(CLOSING_TAG);
    if (tagIndex === -1) {
      this.bufferedText = this.bufferedText.slice(-CLOSING_TAG.length);
      return '';
    }
    this.isThinking = false;
    this.bufferedText = this.bufferedText.slice(tagIndex + CLOSING_TAG.length);
    return this.findAnswerStart();
  }

  findAnswerStart() {
    const visibleText = this.bufferedText.trimStart();
    if (visibleText.startsWith(OPENING_TAG)) {
      this.isThinking = true;
      return this.skipReasoning();
    }
    if (OPENING_TAG.startsWith(visibleText)) {
      return '';
    }
    const answerText = this.bufferedText.replace(/^\s*\n/, '');
    this.hasAnswerStarted = true;
    this.bufferedText = '';
    return answerText;
  }
}
