import {Mutex} from 'async-mutex';
import detectIndent from 'detect-indent';
import {getLanguageForFile, PLAIN_TEXT} from 'languages/languages';
import {createId} from 'utils/createId';
import {EMPTY_CONTENT, LINE_ENDING_NAMES} from './DocumentContent';
import {clampSelection} from './textPositions';

const INDENTATION_SAMPLE_LENGTH = 8000;
const SHEBANG_SAMPLE_LENGTH = 200;
const MAX_INDENT_WIDTH = 8;

/** Returns the file's own unit of indentation, or null if it shows none. */
function detectIndentUnit(text) {
  const {type, amount, indent} = detectIndent(
    text.sliceString(0, INDENTATION_SAMPLE_LENGTH),
  );
  if (type === 'tab') {
    return '\t';
  }
  return amount > 1 && amount <= MAX_INDENT_WIDTH ? indent : null;
}

/** The state of one open file. */
export class TextDocument {
  /** Stays the same when the file moves. */
  id = createId();
  /** Serialises saves, reloads and disk checks. */
  mutex = new Mutex();
  /** See readDiskVersion. */
  kind = 'text';
  content = EMPTY_CONTENT;
  /** The content of the disk version last read or written; null if the text derives from none. */
  savedContent = null;
  /** Counts edits. An edit request names the version that it was computed for. */
  version = 0;
  selection = {anchor: 0, head: 0};
  size = 0;
  indentUnit = null;
  /** The SHA-1 of the disk version last read or written. */
  diskHash = null;
  /** The size and time at which the file was last known to be unchanged. */
  diskStamp = null;
  /** "current", "changed" (by another app, while dirty) or "deleted". */
  diskState = 'current';
  /** The serialised error of the last save, if it failed. */
  saveError = null;

  constructor({projectId, path, encoding, chosenLanguageId}) {
    this.projectId = projectId;
    this.path = path;
    this.encoding = encoding;
    this.chosenLanguageId = chosenLanguageId;
  }

  /** The CodeMirror Text on screen. */
  get text() {
    return this.content.text;
  }

  get isDirty() {
    return !this.savedContent || !this.text.eq(this.savedContent.text);
  }

  get isEditable() {
    return this.kind === 'text';
  }

  get hasText() {
    return this.kind !== 'binary' && this.kind !== 'tooLarge';
  }

  get languageId() {
    if (this.kind === 'largeText') {
      return PLAIN_TEXT.id;
    }
    const firstLine = this.text.line(1).text.slice(0, SHEBANG_SAMPLE_LENGTH);
    return this.chosenLanguageId ?? getLanguageForFile(this.path, firstLine).id;
  }

  applyChanges(changeSet) {
    this.content = this.content.applyChanges(changeSet);
    this.version++;
    // Undoing back to the saved text also restores the line endings of deleted lines.
    if (!this.isDirty) {
      this.content = this.savedContent;
    }
  }

  /** Takes over a result of readDiskVersion. */
  adoptDiskVersion({kind, content, hash, size}) {
    this.kind = kind;
    this.content = content;
    this.selection = clampSelection(this.selection, content.text.length);
    this.indentUnit = detectIndentUnit(content.text);
    this.markSaved({content, hash, size});
  }

  markSaved({content, hash, size}) {
    this.savedContent = content;
    this.diskHash = hash;
    this.size = size;
    this.diskState = 'current';
    this.saveError = null;
  }

  /** Returns what the interface shows about the document; it has no text. */
  getStatus() {
    return {
      kind: this.kind,
      isDirty: this.isDirty,
      diskState: this.diskState,
      saveError: this.saveError,
      encoding: this.encoding,
      languageId: this.languageId,
      indentUnit: this.indentUnit,
      size: this.isEditable ? null : this.size,
      lineEnding: LINE_ENDING_NAMES[this.content.lineEnding],
      hasMixedLineEndings: this.content.hasMixedLineEndings,
    };
  }
}
