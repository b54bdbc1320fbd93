import {Mutex} from 'async-mutex';
import {
  createDeletePathStatement,
  createMovePathStatement,
} from 'services/database/pathStatements';
import {applySourceChanges, DraftSnapshot} from './DraftSnapshot';
import {getTextPosition} from './textPositions';

function createSaveStatement({projectId, path}, valuesByColumn) {
  const columns = Object.keys(valuesByColumn);
  return [
    `INSERT INTO editorStates (projectId, path, ${columns.join(', ')})
     VALUES (?, ?, ${columns.map(() => '?').join(', ')})
     ON CONFLICT DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`,
    [projectId, path, ...Object.values(valuesByColumn)],
  ];
}

/**
 * What is remembered about a file, including its unsaved draft. A draft is a
 * snapshot of the source in `editorStates`, and the later edits in
 * `draftChanges`, so that typing does not store the whole file again.
 */
export class EditorStateRecords {
  snapshotsByDocument = new WeakMap();
  draftMutex = new Mutex();

  constructor(database) {
    this.database = database;
  }

  async getRecord(projectId, path) {
    const row = await this.database.getFirst(
      `SELECT editorStates.*, changes FROM editorStates
       LEFT JOIN draftChanges USING (projectId, path)
       WHERE projectId = ? AND path = ?`,
      [projectId, path],
    );
    if (!row) {
      return null;
    }
    // The draft is JSON, because SQLite bindings truncate text at NUL and drop a leading BOM.
    const {draft, changes, ...columns} = row;
    return {
      ...columns,
      draft:
        draft &&
        applySourceChanges(JSON.parse(draft), JSON.parse(changes) ?? []),
    };
  }

  /** Returns the `{path, dirty, isLoading}` rows that affect which tabs reopen. */
  listFlaggedRecords(projectId) {
    return this.database.getAll(
      'SELECT path, dirty, isLoading FROM editorStates WHERE projectId = ? AND (dirty OR isLoading)',
      [projectId],
    );
  }

  /** Resolves with a Map from path to the encoding that the file was last opened with. */
  async listEncodings(projectId) {
    const rows = await this.database.getAll(
      'SELECT path, encoding FROM editorStates WHERE projectId = ? AND encoding NOT NULL',
      [projectId],
    );
    return new Map(rows.map(({path, encoding}) => [path, encoding]));
  }

  /** Writes the given columns of one row. */
  async saveColumns(fileKey, valuesByColumn) {
    await this.database.run(...createSaveStatement(fileKey, valuesByColumn));
  }

  saveCursor(textDocument) {
    const {line, column} = getTextPosition(
      textDocument.text,
      textDocument.selection.head,
    );
    return this.saveColumns(textDocument, {
      cursorLine: line,
      cursorCol: column,
    });
  }

  /** Takes an "edited" event. */
  recordEdit(edit) {
    this.snapshotsByDocument.get(edit.textDocument)?.recordEdit(edit);
  }

  /** Stores the text of a dirty document, and clears the draft of a clean one. */
  saveDraft(textDocument) {
    return this.draftMutex.runExclusive(async () => {
      if (await this.saveDraftChanges(textDocument)) {
        return;
      }
      const {isDirty, diskHash, encoding} = textDocument;
      const columns = {lastSavedHash: diskHash, encoding};
      await (isDirty
        ? this.saveSnapshot(textDocument, columns)
        : this.deleteDraft(textDocument, columns));
    });
  }

  clearDraft(textDocument) {
    return this.draftMutex.runExclusive(() => this.deleteDraft(textDocument));
  }

  /** Resolves with false if changes cannot describe the document, or their snapshot is not in the database. */
  async saveDraftChanges(textDocument) {
    const snapshot = this.snapshotsByDocument.get(textDocument);
    const json = textDocument.isDirty && snapshot?.formatChanges(textDocument);
    if (!json) {
      return false;
    }
    const {changes: rowCount} = await this.database.run(
      'UPDATE draftChanges SET changes = ? WHERE snapshotId = ? AND path = ?',
      [json, snapshot.id, textDocument.path],
    );
    return rowCount === 1;
  }

  saveSnapshot(textDocument, columns) {
    const {projectId, path, content} = textDocument;
    const snapshot = new DraftSnapshot(textDocument);
    this.snapshotsByDocument.set(textDocument, snapshot);
    const draft = JSON.stringify(content.serialize());
    return this.database.runTransaction([
      createSaveStatement(textDocument, {...columns, dirty: 1, draft}),
      [
        'INSERT OR REPLACE INTO draftChanges (projectId, path, snapshotId) VALUES (?, ?, ?)',
        [projectId, path, snapshot.id],
      ],
    ]);
  }

  deleteDraft(textDocument, columns) {
    const {projectId, path} = textDocument;
    this.snapshotsByDocument.delete(textDocument);
    return this.database.runTransaction([
      createSaveStatement(textDocument, {...columns, dirty: 0, draft: null}),
      [
        'DELETE FROM draftChanges WHERE projectId = ? AND path = ?',
        [projectId, path],
      ],
    ]);
  }

  moveRecords(projectId, previousPath, path) {
    return this.database.runTransaction([
      createMovePathStatement('editorStates', projectId, previousPath, path),
    ]);
  }

  /** Deletes the rows under `path`, except drafts. */
  deleteCleanRecords(projectId, path) {
    const [sql, parameters] = createDeletePathStatement(
      'editorStates',
      projectId,
      path,
    );
    return this.database.run(`${sql} AND NOT dirty`, parameters);
  }
}
