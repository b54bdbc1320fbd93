import {Mutex} from 'async-mutex';
import EventEmitter from 'eventemitter3';
import {getParentPath, isSameOrDescendant} from 'utils/paths';
import {applyFilesChange} from './applyFilesChange';
import {DiskSynchronizer} from './DiskSynchronizer';
import {DocumentTimers} from './DocumentTimers';
import {EditorStateRecords} from './EditorStateRecords';
import {loadDocument} from './loadDocument';
import {saveDirtyDocuments} from './saveDirtyDocuments';

/**
 * Owns the text of open files, and keeps it saved: on disk by autosave, and
 * otherwise as a draft in the database. It emits "statusChanged" with a
 * TextDocument whose `getStatus()` has a new value.
 */
export class DocumentService extends EventEmitter {
  isAutosaveEnabled = true;
  timersByDocument = new Map();
  statusesByDocument = new WeakMap();
  loadMutex = new Mutex();
  moveCount = 0;

  constructor({
    database,
    projects,
    editor,
    events,
    prompts,
    history,
    hashBytes,
  }) {
    super();
    this.editor = editor;
    this.prompts = prompts;
    this.history = history;
    this.records = new EditorStateRecords(database);
    this.disk = new DiskSynchronizer({projects, editor, history, hashBytes});

    editor.on('edited', edit => {
      this.records.recordEdit(edit);
      this.handleEdit(edit.textDocument);
    });
    editor.on('selectionChanged', textDocument =>
      this.timersByDocument.get(textDocument)?.scheduleCursor(),
    );
    events.on('filesChanged', change => {
      this.moveCount += change.type === 'moved' ? 1 : 0;
      this.runInBackground(applyFilesChange(this, change));
    });
  }

  /** Returns the open documents, or those of `projectId` at or under `path`. */
  listDocuments(projectId, path = '') {
    return [...this.timersByDocument.keys()].filter(
      textDocument =>
        !projectId ||
        (textDocument.projectId === projectId &&
          isSameOrDescendant(textDocument.path, path)),
    );
  }

  getDocument(projectId, path) {
    return (
      this.listDocuments(projectId).find(
        textDocument => textDocument.path === path,
      ) ?? null
    );
  }

  /** Returns the on-screen text of an open, editable file, with LF endings and no BOM; otherwise null. */
  getText(projectId, path) {
    const textDocument = this.getDocument(projectId, path);
    return textDocument?.isEditable ? textDocument.text.toString() : null;
  }

  /** Waits, with a timeout, until edits that the page has already made have arrived. */
  syncPage() {
    return this.editor.syncPage();
  }

  openDocument(projectId, path) {
    return this.loadMutex.runExclusive(async () => {
      const openDocument = this.getDocument(projectId, path);
      if (openDocument) {
        return openDocument;
      }
      const textDocument = await this.loadDocumentWithRetry(projectId, path);
      this.timersByDocument.get(textDocument)?.cancelAll();
      this.timersByDocument.set(textDocument, this.createTimers(textDocument));
      this.handleEdit(textDocument);
      return textDocument;
    });
  }

  /** Unsaved text stays as a draft, or with `discardsEdits` in file history. */
  async closeDocument(textDocument, {discardsEdits = false} = {}) {
    await textDocument.mutex.runExclusive(async () => {
      let storedVersion = null;
      // An edit can arrive from the page while the state is being stored.
      while (storedVersion !== textDocument.version) {
        storedVersion = textDocument.version;
        this.timersByDocument.get(textDocument)?.cancelAll();
        await this.storeFinalState(textDocument, discardsEdits);
      }
      this.unregisterDocument(textDocument);
    });
  }

  /** Resolves with whether the document is saved. Its status says why not. */
  async saveDocument(textDocument) {
    await this.updateDocument(textDocument, async () => {
      if (textDocument.isDirty && textDocument.diskState === 'current') {
        await this.disk.writeDocument(textDocument);
      }
    });
    return !textDocument.isDirty;
  }

  /** Writes the document over a changed or deleted file, at the user's request. */
  overwriteFile(textDocument) {
    return this.updateDocument(textDocument, () =>
      this.disk.writeDocument(textDocument, {overwrites: true}),
    );
  }

  saveWithEncoding(textDocument, encoding) {
    return this.updateDocument(textDocument, () =>
      this.disk.writeDocument(textDocument, {encoding}),
    );
  }

  /** Replaces the text with the disk version, at the user's request. */
  reloadDocument(textDocument) {
    return this.updateDocument(textDocument, () =>
      this.disk.reloadDocument(textDocument),
    );
  }

  /** Reads the file again in `encoding`, after saving unsaved edits. */
  async reopenWithEncoding(textDocument, encoding) {
    await this.flushDocuments([textDocument]);
    await this.updateDocument(textDocument, () =>
      this.disk.reloadDocument(textDocument, {encoding, keepsEdits: true}),
    );
  }

  /** Sets and remembers the file's language; null returns to detection. */
  async setLanguage(textDocument, languageId) {
    textDocument.chosenLanguageId = languageId;
    this.publishStatus(textDocument);
    await this.records.saveColumns(textDocument, {languageId});
  }

  /** Does now what the timers would do later: before a tab switch, backgrounding or a restart. */
  async persistDocuments() {
    // In the background Android delivers no message to the page and fires no
    // timeout, so syncPage can last until the app resumes.
    await this.flushTimers();
    await this.syncPage();
    await this.flushTimers();
  }

  async flushTimers() {
    for (const textDocument of this.listDocuments()) {
      const {scheduleDraft, scheduleCursor} =
        this.timersByDocument.get(textDocument) ?? {};
      await Promise.all([scheduleDraft?.flush(), scheduleCursor?.flush()]);
      await this.autosaveDocument(textDocument);
    }
  }

  /**
   * Makes the disk match the screen, for work that reads files. With autosave off
   * it asks first. Throws CANCELLED, or UNSAVED_CHANGES if a file cannot be saved.
   */
  async flushDocuments(textDocuments = this.listDocuments()) {
    await this.syncPage();
    await saveDirtyDocuments(this, textDocuments);
  }

  /** Checks the documents in one directory against its listing. */
  async checkDirectory(projectId, directoryPath, entries) {
    for (const textDocument of this.listDocuments(projectId, directoryPath)) {
      if (getParentPath(textDocument.path) === directoryPath) {
        await this.checkDocument(
          textDocument,
          entries.find(entry => entry.path === textDocument.path),
        );
      }
    }
  }

  async checkDocument(textDocument, entry) {
    await textDocument.mutex.runExclusive(async () => {
      if (this.timersByDocument.has(textDocument)) {
        await this.disk.checkDocument(textDocument, entry);
        this.publishStatus(textDocument);
      }
    });
  }

  /** Loads again if an entry moved meanwhile, since `path` may then name another file. */
  async loadDocumentWithRetry(projectId, path) {
    const {moveCount} = this;
    const record = await this.records.getRecord(projectId, path);
    const textDocument = await loadDocument(
      this.disk.getSource(projectId),
      {projectId, path},
      record,
    );
    return moveCount === this.moveCount
      ? textDocument
      : (this.getDocument(projectId, path) ??
          this.loadDocumentWithRetry(projectId, path));
  }

  async storeFinalState(textDocument, discardsEdits) {
    const {isDirty, diskState} = textDocument;
    // A clean document has no draft, yet it holds the last copy of a deleted file.
    if (isDirty ? discardsEdits : diskState === 'deleted') {
      await this.history.saveDocument(textDocument, 'unsaved');
    }
    await (discardsEdits
      ? this.records.clearDraft(textDocument)
      : this.records.saveDraft(textDocument));
    await this.records.saveCursor(textDocument);
  }

  /** Runs `operation` alone on an open document, then publishes and stores the result. */
  updateDocument(textDocument, operation) {
    return textDocument.mutex.runExclusive(async () => {
      if (this.timersByDocument.has(textDocument)) {
        await operation();
        this.publishStatus(textDocument);
        await this.records.saveDraft(textDocument);
      }
    });
  }

  async autosaveDocument(textDocument) {
    if (
      this.isAutosaveEnabled &&
      textDocument.isDirty &&
      textDocument.diskState === 'current'
    ) {
      await this.saveDocument(textDocument);
    }
  }

  createTimers(textDocument) {
    return new DocumentTimers({
      autosave: () => this.runInBackground(this.autosaveDocument(textDocument)),
      saveDraft: () =>
        this.runInBackground(this.records.saveDraft(textDocument)),
      saveCursor: () =>
        this.runInBackground(this.records.saveCursor(textDocument)),
    });
  }

  handleEdit(textDocument) {
    const timers = this.timersByDocument.get(textDocument);
    timers?.scheduleAutosave();
    timers?.scheduleDraft();
    this.publishStatus(textDocument);
  }

  unregisterDocument(textDocument) {
    this.timersByDocument.get(textDocument)?.cancelAll();
    this.timersByDocument.delete(textDocument);
    this.editor.removeDocument(textDocument);
  }

  publishStatus(textDocument) {
    const statusJson = JSON.stringify(textDocument.getStatus());
    if (statusJson !== this.statusesByDocument.get(textDocument)) {
      this.statusesByDocument.set(textDocument, statusJson);
      this.editor.configureDocument(textDocument);
      this.emit('statusChanged', textDocument);
    }
  }

  runInBackground(promise) {
    return promise.catch(error => this.prompts.showError(error));
  }
}
