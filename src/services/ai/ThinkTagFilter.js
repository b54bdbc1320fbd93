const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/**
 * Removes the `<think>…</think>` block with which some models start their
 * text, and the blank lines before the answer. A later block is left alone.
 */
export class ThinkTagFilter {
  isThinking = false;
  hasAnswerStarted = false;
  heldText = '';

  /** Returns the part of the stream so far that is now known to be answer text. */
  filterText(text) {
    if (this.hasAnswerStarted) {
      return text;
    }
    this.heldText += text;
    return this.isThinking ? this.skipReasoning() : this.findAnswerStart();
  }

  /** Returns text that was held back because it could have become a tag. */
  flushText() {
    return this.isThinking ? '' : this.heldText.trim();
  }

  skipReasoning() {
    const tagIndex = this.heldText.indexOf(CLOSING_TAG);
    if (tagIndex === -1) {
      this.heldText = this.heldText.slice(-CLOSING_TAG.length);
      return '';
    }
    this.isThinking = false;
    this.heldText = this.heldText.slice(tagIndex + CLOSING_TAG.length);
    return this.findAnswerStart();
  }

  findAnswerStart() {
    const visibleText = this.heldText.trimStart();
    if (visibleText.startsWith(OPENING_TAG)) {
      this.isThinking = true;
      return this.skipReasoning();
    }
    if (OPENING_TAG.startsWith(visibleText)) {
      return '';
    }
    const answerText = this.heldText.replace(/^\s*\n/, '');
    this.hasAnswerStarted = true;
    this.heldText = '';
    return answerText;
  }
}
