import {isolateHistory} from '@codemirror/commands';
import {indentUnit} from '@codemirror/language';
import {Annotation, Compartment, EditorState, Text} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {
  getLoadedLanguageSupport,
  loadLanguageSupport,
} from 'languages/loadLanguageSupport';
import {
  clampSelection,
  getTextOffset,
  getTextPosition,
} from 'services/documents/textPositions';
import {COLORS} from 'theme/colors';
import {documentOptions} from './documentOptions';
import {TO_APP, TO_PAGE} from './protocol';

const editIdAnnotation = Annotation.define();
const themedCompartment = new Compartment();
const optionsCompartment = new Compartment();
const languageCompartment = new Compartment();

const NO_DOCUMENT_STATE = EditorState.create({
  extensions: [EditorState.readOnly.of(true), EditorView.editable.of(false)],
});

const getMainSelection = ({selection: {main}}) => ({
  anchor: main.anchor,
  head: main.head,
});

/** One EditorView that shows one of the open tabs, each with its own EditorState. */
export class EditorPage {
  /** `{documentId, state, version, options, scrollEffect, themedExtension}` by document id. */
  tabsById = new Map();
  pendingTextsById = new Map();
  activeTab = null;

  constructor({parent, features, postToApp}) {
    this.postToApp = postToApp;
    this.view = new EditorView({
      parent,
      state: NO_DOCUMENT_STATE,
      dispatchTransactions: transactions =>
        this.applyTransactions(this.activeTab, transactions),
    });
    this.features = features.map(createFeature => createFeature(this));
    this.messageHandlers = Object.assign(
      {
        [TO_PAGE.configure]: message => this.configurePage(message),
        [TO_PAGE.appendText]: message => this.appendText(message),
        [TO_PAGE.openDocument]: message => this.openDocument(message),
        [TO_PAGE.configureDocument]: message => this.configureDocument(message),
        [TO_PAGE.showDocument]: message =>
          this.showDocument(message.documentId),
        [TO_PAGE.closeDocument]: message =>
          this.closeDocument(message.documentId),
        [TO_PAGE.applyEdit]: message => this.applyEdit(message),
        [TO_PAGE.sync]: () => true,
      },
      ...this.features.map(feature => feature.messageHandlers),
    );
  }

  handleMessage(message) {
    const result = this.messageHandlers[message.type](message);
    if (message.requestId) {
      this.postToApp({
        type: TO_APP.reply,
        requestId: message.requestId,
        result,
      });
    }
  }

  /** Dispatches a transaction spec to a document, shown or not. An unknown id is ignored. */
  dispatchToDocument(documentId, spec) {
    const tab = this.tabsById.get(documentId);
    if (tab) {
      this.applyTransactions(tab, [tab.state.update(spec)]);
    }
  }

  // Edits are posted before the view updates, so a rendering error cannot lose them.
  applyTransactions(tab, transactions) {
    if (tab) {
      for (const transaction of transactions) {
        tab.state = transaction.state;
        this.reportTransaction(tab, transaction);
      }
    }
    if (tab === this.activeTab) {
      this.view.update(transactions);
    }
  }

  reportTransaction(tab, transaction) {
    const {documentId} = tab;
    const selection = getMainSelection(transaction.state);
    const editId = transaction.annotation(editIdAnnotation);
    if (transaction.docChanged || editId) {
      tab.version++;
      tab.scrollEffect = tab.scrollEffect?.map(transaction.changes);
      this.postToApp({
        type: TO_APP.edit,
        documentId,
        changes: transaction.changes.toJSON(),
        selection,
        editId,
      });
    } else if (transaction.selection) {
      this.postToApp({type: TO_APP.selection, documentId, selection});
    }
  }

  configurePage({settings, themeName, platform, phrases}) {
    const context = {
      settings,
      platform,
      colors: COLORS[themeName],
      isDark: themeName === 'dark',
    };
    this.settings = settings;
    // A new phrases object makes CodeMirror rebuild the view, which loses the scroll position.
    this.phrases ??= phrases;
    this.themedExtension = [
      EditorState.phrases.of(this.phrases),
      this.features.map(
        feature => feature.createThemedExtension?.(context) ?? [],
      ),
    ];
    this.refreshActiveTab();
  }

  refreshActiveTab() {
    const tab = this.activeTab;
    if (tab && tab.themedExtension !== this.themedExtension) {
      tab.themedExtension = this.themedExtension;
      this.view.dispatch({
        effects: [
          themedCompartment.reconfigure(this.themedExtension),
          optionsCompartment.reconfigure(this.createOptionsExtension(tab)),
        ],
      });
    }
  }

  createOptionsExtension({documentId, options}) {
    return [
      documentOptions.of({documentId, ...options}),
      EditorState.readOnly.of(options.isReadOnly),
      EditorView.editable.of(!options.isReadOnly),
      indentUnit.of(options.indentUnit ?? ' '.repeat(this.settings.tabWidth)),
    ];
  }

  appendText({documentId, text}) {
    const previousText = this.pendingTextsById.get(documentId) ?? Text.empty;
    this.pendingTextsById.set(
      documentId,
      previousText.append(Text.of(text.split('\n'))),
    );
  }

  openDocument({documentId, version, selection, options}) {
    const doc = this.pendingTextsById.get(documentId) ?? Text.empty;
    this.pendingTextsById.delete(documentId);
    const tab = {
      documentId,
      version,
      options,
      themedExtension: this.themedExtension,
    };
    tab.state = EditorState.create({
      doc,
      selection: clampSelection(selection, doc.length),
      extensions: [
        this.features.map(feature => feature.extension ?? []),
        themedCompartment.of(this.themedExtension),
        optionsCompartment.of(this.createOptionsExtension(tab)),
        // A grammar that is already loaded saves rendering the text twice.
        languageCompartment.of(
          getLoadedLanguageSupport(options.languageId) ?? [],
        ),
      ],
    });
    tab.scrollEffect = EditorView.scrollIntoView(tab.state.selection.main, {
      y: 'center',
    });
    this.tabsById.set(documentId, tab);
    this.loadLanguage(tab);
  }

  configureDocument({documentId, options}) {
    const tab = this.tabsById.get(documentId);
    const previousOptions = tab.options;
    // Reconfiguring for nothing, as on each change of the dirty flag, could disturb a composition.
    if (JSON.stringify(options) === JSON.stringify(previousOptions)) {
      return;
    }
    tab.options = options;
    this.dispatchToDocument(documentId, {
      effects: optionsCompartment.reconfigure(this.createOptionsExtension(tab)),
    });
    if (options.languageId !== previousOptions.languageId) {
      this.loadLanguage(tab);
    }
  }

  async loadLanguage(tab) {
    const {languageId} = tab.options;
    const languageSupport = await loadLanguageSupport(languageId);
    const isInstalled = languageCompartment.get(tab.state) === languageSupport;
    if (languageId === tab.options.languageId && !isInstalled) {
      this.dispatchToDocument(tab.documentId, {
        effects: languageCompartment.reconfigure(languageSupport ?? []),
      });
    }
  }

  showDocument(documentId) {
    const tab = this.tabsById.get(documentId) ?? null;
    if (tab === this.activeTab) {
      return;
    }
    if (this.activeTab) {
      this.activeTab.scrollEffect = this.view.scrollSnapshot();
    }
    this.activeTab = tab;
    this.view.setState(tab?.state ?? NO_DOCUMENT_STATE);
    this.refreshActiveTab();
    this.view.dispatch({effects: tab?.scrollEffect ?? []});
  }

  closeDocument(documentId) {
    if (this.activeTab?.documentId === documentId) {
      this.showDocument(null);
    }
    this.tabsById.delete(documentId);
    this.pendingTextsById.delete(documentId);
  }

  applyEdit({
    documentId,
    editId,
    baseVersion,
    changes,
    selection,
    keepsCursorLine,
  }) {
    const tab = this.tabsById.get(documentId);
    const interruptsComposition =
      keepsCursorLine && tab === this.activeTab && this.view.composing;
    if (tab?.version !== baseVersion || interruptsComposition) {
      return false;
    }
    const changeSet = tab.state.changes(changes);
    this.dispatchToDocument(documentId, {
      changes: changeSet,
      selection: keepsCursorLine
        ? getKeptCursor(tab.state, changeSet)
        : selection,
      scrollIntoView: Boolean(selection),
      annotations: [editIdAnnotation.of(editId), isolateHistory.of('full')],
    });
    return true;
  }
}

/** Returns a cursor at the same line and column if `changeSet` replaces the text around it. */
function getKeptCursor({doc, selection}, changeSet) {
  const {head} = selection.main;
  return changeSet.touchesRange(head) === 'cover'
    ? {anchor: getTextOffset(changeSet.apply(doc), getTextPosition(doc, head))}
    : undefined;
}
