import {ChangeSet, Text} from '@codemirror/state';
import {setImmediate} from 'node:timers';
import {TO_APP, TO_PAGE} from 'webviews/editor/protocol';

/**
 * The editor page without a DOM. It speaks the text part of the protocol, and
 * like a WebView it delivers messages in order but later. The end-to-end tests cover the real page.
 */
export class FakeEditorPage {
  /** The JSON of every message in either direction. */
  messageLog = [];
  undeliveredCount = 0;

  constructor(connection) {
    this.connection = connection;
    this.startProcess();
  }

  /** Starts a page with no state, as after the system terminated its process. */
  startProcess() {
    this.process = {tabsById: new Map(), textsById: new Map(), activeId: null};
    this.connection.connect(message =>
      this.deliverMessage(message, copy => this.handleMessage(copy)),
    );
  }

  /** The text on screen, or null. */
  getText() {
    return (
      this.process.tabsById.get(this.process.activeId)?.text.toString() ?? null
    );
  }

  /** Replaces a range of the shown document, as the user would. */
  replaceText(from, to, insert) {
    this.applyChanges(this.process.activeId, {from, to, insert});
  }

  appendText(text) {
    const {length} = this.getText();
    this.replaceText(length, length, text);
  }

  /** Resolves when no message is on its way. */
  async waitUntilIdle() {
    while (this.undeliveredCount > 0) {
      await new Promise(setImmediate);
    }
  }

  deliverMessage(message, receiveMessage) {
    const {process} = this;
    const json = JSON.stringify(message);
    this.messageLog.push(json);
    this.undeliveredCount++;
    setImmediate(() => {
      this.undeliveredCount--;
      if (process === this.process) {
        receiveMessage(JSON.parse(json));
      }
    });
  }

  postToApp(message) {
    this.deliverMessage(message, copy => this.connection.receiveMessage(copy));
  }

  applyChanges(documentId, changes, editId) {
    const tab = this.process.tabsById.get(documentId);
    const changeSet = ChangeSet.of(changes, tab.text.length);
    tab.text = changeSet.apply(tab.text);
    tab.version++;
    tab.cursor = editId
      ? changeSet.mapPos(tab.cursor)
      : changeSet.mapPos(changes.to, 1);
    const selection = {anchor: tab.cursor, head: tab.cursor};
    this.postToApp({
      type: TO_APP.edit,
      documentId,
      changes: changeSet.toJSON(),
      selection,
      editId,
    });
  }

  handleMessage(message) {
    const {type, documentId, requestId} = message;
    const {tabsById, textsById} = this.process;
    let result = true;

    if (type === TO_PAGE.appendText) {
      textsById.set(
        documentId,
        (textsById.get(documentId) ?? '') + message.text,
      );
    } else if (type === TO_PAGE.openDocument) {
      const text = Text.of((textsById.get(documentId) ?? '').split('\n'));
      tabsById.set(documentId, {
        text,
        version: message.version,
        cursor: Math.min(message.selection.head, text.length),
      });
      textsById.delete(documentId);
    } else if (type === TO_PAGE.showDocument) {
      this.process.activeId = documentId;
    } else if (type === TO_PAGE.closeDocument) {
      tabsById.delete(documentId);
      textsById.delete(documentId);
    } else if (type === TO_PAGE.applyEdit) {
      result = tabsById.get(documentId)?.version === message.baseVersion;
      if (result) {
        this.applyChanges(documentId, message.changes, message.editId);
      }
    }
    if (requestId) {
      this.postToApp({type: TO_APP.reply, requestId, result});
    }
  }
}
