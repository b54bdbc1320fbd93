import {ChangeSet} from '@codemirror/state';
import {createId} from 'utils/createId';

// Each edit and each write costs in proportion to the changes, so past these
// limits a new snapshot is stored instead.
const MAX_CHANGE_COUNT = 100;
const MAX_CHANGES_LENGTH = 16 * 1024;

/** What must be equal, besides the text, for changes to be stored against a snapshot. */
const getFormatKey = ({diskHash, encoding, content}) =>
  JSON.stringify([
    diskHash,
    encoding,
    content.hasBom,
    content.lineEnding,
    content.hasMixedLineEndings,
  ]);

/** A document as it was last stored whole, and the edits made since. */
export class DraftSnapshot {
  id = createId();

  constructor(textDocument) {
    this.content = textDocument.content;
    this.formatKey = getFormatKey(textDocument);
    this.changeSet = ChangeSet.empty(textDocument.text.length);
    /** The result of `changeSet`. */
    this.editedText = textDocument.text;
  }

  /** Takes an "edited" event. An edit to any text but `editedText` is not recorded. */
  recordEdit({textDocument, changeSet, previousText}) {
    if (previousText === this.editedText) {
      this.changeSet = this.changeSet.compose(changeSet);
      this.editedText = textDocument.text;
    }
  }

  /**
   * Returns the JSON of the `[from, to, insert]` changes from the snapshot's
   * source to that of `textDocument`, or null if it needs a new snapshot.
   */
  formatChanges(textDocument) {
    const {content} = this;
    if (
      textDocument.text !== this.editedText ||
      getFormatKey(textDocument) !== this.formatKey ||
      content.hasMixedLineEndings
    ) {
      return null;
    }
    const changes = [];
    this.changeSet.iterChanges((from, to, newFrom, newTo, inserted) =>
      changes.push([
        content.getSourceOffset(from),
        content.getSourceOffset(to),
        inserted.sliceString(0, inserted.length, content.lineEnding),
      ]),
    );
    const json = JSON.stringify(changes);
    return changes.length <= MAX_CHANGE_COUNT &&
      json.length <= MAX_CHANGES_LENGTH
      ? json
      : null;
  }
}

/** Returns `source` with the parsed result of `formatChanges` applied. */
export function applySourceChanges(source, changes) {
  const parts = [];
  let offset = 0;
  for (const [from, to, insert] of changes) {
    parts.push(source.slice(offset, from), insert);
    offset = to;
  }
  return parts.join('') + source.slice(offset);
}
