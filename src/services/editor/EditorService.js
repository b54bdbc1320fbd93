import {ChangeSet} from '@codemirror/state';
import {Mutex} from 'async-mutex';
import EventEmitter from 'eventemitter3';
import {clampSelection} from 'services/documents/textPositions';
import {PageConnection} from 'services/pages/PageConnection';
import {createId} from 'utils/createId';
import {TO_APP, TO_PAGE} from 'webviews/editor/protocol';

const TEXT_CHUNK_LENGTH = 256 * 1024;

const getDocumentOptions = ({path, languageId, isEditable, indentUnit}) => ({
  path,
  languageId,
  indentUnit,
  isReadOnly: !isEditable,
});

function assertSelection({anchor, head}, textLength) {
  if (
    ![anchor, head].every(
      offset => Number.isInteger(offset) && offset >= 0 && offset <= textLength,
    )
  ) {
    throw new RangeError(
      `selection ${anchor}..${head} is outside textLength ${textLength}`,
    );
  }
}

/**
 * Mirrors TextDocuments into the editor page. While the page holds a document
 * it is the only writer, and the app's own edits are requests that it echoes.
 *
 * Events: "edited" with `{textDocument, changeSet, previousText}`;
 * "selectionChanged" and "documentShown" with the TextDocument. A new page has
 * no state, so a feature resends its marks on "documentShown".
 */
export class EditorService extends EventEmitter {
  page = new PageConnection();
  activeDocument = null;
  configuration = null;
  /** The documents that the current page holds. */
  documentsById = new Map();
  callbacksByEditId = new Map();
  showMutex = new Mutex();
  /** Changes with each new page, which ends a transfer to the previous one. */
  pageNumber = 0;

  constructor() {
    super();
    this.page.on('connected', () => {
      this.page.sendMessage(TO_PAGE.configure, this.configuration);
      this.showDocument(this.activeDocument);
    });
    this.page.on('disconnected', () => {
      this.pageNumber++;
      this.documentsById.clear();
      this.callbacksByEditId.clear();
    });
    this.page.on(TO_APP.edit, message => this.receiveEdit(message));
    this.page.on(TO_APP.selection, message => this.receiveSelection(message));
  }

  configurePage(configuration) {
    this.configuration = configuration;
    this.page.sendMessage(TO_PAGE.configure, configuration);
  }

  configureDocument(textDocument) {
    if (this.documentsById.has(textDocument.id)) {
      const options = getDocumentOptions(textDocument);
      this.page.sendMessage(TO_PAGE.configureDocument, {
        documentId: textDocument.id,
        options,
      });
    }
  }

  /** Shows `textDocument`, or nothing for null, and resolves when the page has done so. */
  showDocument(textDocument) {
    this.activeDocument = textDocument;
    return this.showMutex.runExclusive(async () => {
      if (textDocument !== this.activeDocument || !this.page.isConnected) {
        return;
      }
      if (textDocument?.hasText && !this.documentsById.has(textDocument.id)) {
        await this.transferDocument(textDocument);
      }
      const isShown = this.documentsById.has(textDocument?.id);
      await this.page.sendRequest(TO_PAGE.showDocument, {
        documentId: isShown ? textDocument.id : null,
      });
      if (isShown) {
        this.emit('documentShown', textDocument);
      }
    });
  }

  removeDocument(textDocument) {
    if (this.activeDocument === textDocument) {
      this.activeDocument = null;
    }
    this.documentsById.delete(textDocument.id);
    this.page.sendMessage(TO_PAGE.closeDocument, {documentId: textDocument.id});
  }

  /** Sends a document again after its content was replaced as a whole. */
  resetDocument(textDocument) {
    const wasActive = this.activeDocument === textDocument;
    textDocument.version++;
    this.removeDocument(textDocument);
    if (wasActive) {
      this.showDocument(textDocument);
    }
  }

  /**
   * Applies `changes` (`{from, to, insert}`, computed at `baseVersion`) as one undo
   * step, and resolves with false if the text has changed since. `selection` is
   * optional. `onApplied` runs together with the edit, before "edited" is emitted.
   */
  async applyEdit(
    textDocument,
    {baseVersion, changes, selection, keepsCursorLine, onApplied},
  ) {
    if (!textDocument.isEditable || baseVersion !== textDocument.version) {
      return false;
    }
    const editId = createId();
    this.callbacksByEditId.set(editId, onApplied);
    if (!this.documentsById.has(textDocument.id)) {
      const changeSet = ChangeSet.of(changes, textDocument.text.length);
      const {anchor, head} = textDocument.selection;
      const mappedSelection = {
        anchor: changeSet.mapPos(anchor),
        head: changeSet.mapPos(head),
      };
      this.commitEdit(textDocument, changeSet, {
        selection: selection ?? mappedSelection,
        editId,
      });
      return true;
    }
    const request = {
      documentId: textDocument.id,
      editId,
      baseVersion,
      changes,
      selection,
      keepsCursorLine,
    };
    const isApplied = await this.page.sendRequest(TO_PAGE.applyEdit, request);
    // After a timeout the page may still apply the edit, so its callback stays.
    if (isApplied === false) {
      this.callbacksByEditId.delete(editId);
    }
    return isApplied === true;
  }

  async syncPage() {
    await this.page.sendRequest(TO_PAGE.sync);
  }

  runCommand(commandId) {
    this.page.sendMessage(TO_PAGE.runCommand, {commandId});
  }

  typeText(text) {
    this.page.sendMessage(TO_PAGE.typeText, {text});
  }

  /** Selects a range of the active document and scrolls it to the centre. */
  revealRange({anchor, head = anchor}) {
    if (this.activeDocument) {
      const {length} = this.activeDocument.text;
      const selection = clampSelection({anchor, head}, length);
      this.activeDocument.selection = selection;
      this.page.sendMessage(TO_PAGE.revealRange, selection);
    }
  }

  /** Asks the editor's view to take the focus, which it can only do once it is on screen. */
  focusEditor() {
    this.emit('focusRequested');
  }

  async transferDocument(textDocument) {
    const {id: documentId, text, version} = textDocument;
    const {pageNumber} = this;
    for (let offset = 0; offset < text.length; offset += TEXT_CHUNK_LENGTH) {
      const chunk = text.sliceString(offset, offset + TEXT_CHUNK_LENGTH);
      this.page.sendMessage(TO_PAGE.appendText, {documentId, text: chunk});
      if (offset + TEXT_CHUNK_LENGTH < text.length) {
        await this.syncPage();
      }
    }
    if (pageNumber === this.pageNumber && version === textDocument.version) {
      const {selection} = textDocument;
      this.page.sendMessage(TO_PAGE.openDocument, {
        documentId,
        version,
        selection,
        options: getDocumentOptions(textDocument),
      });
      this.documentsById.set(documentId, textDocument);
    } else if (this.page.isConnected) {
      this.page.sendMessage(TO_PAGE.closeDocument, {documentId});
      await this.transferDocument(textDocument);
    }
  }

  receiveEdit(message) {
    const textDocument = this.documentsById.get(message.documentId);
    if (textDocument) {
      this.commitEdit(
        textDocument,
        ChangeSet.fromJSON(message.changes),
        message,
      );
    }
  }

  commitEdit(textDocument, changeSet, {selection, editId}) {
    const previousText = textDocument.text;
    assertSelection(selection, changeSet.newLength);
    textDocument.applyChanges(changeSet);
    textDocument.selection = selection;
    this.callbacksByEditId.get(editId)?.();
    this.callbacksByEditId.delete(editId);
    this.emit('edited', {textDocument, changeSet, previousText});
    this.emit('selectionChanged', textDocument);
  }

  receiveSelection({documentId, selection}) {
    const textDocument = this.documentsById.get(documentId);
    if (textDocument) {
      assertSelection(selection, textDocument.text.length);
      textDocument.selection = selection;
      this.emit('selectionChanged', textDocument);
    }
  }
}
