import {
  createDeletePathStatement,
  createMovePathStatement,
} from 'services/database/pathStatements';
import {getTextPosition} from './textPositions';

/** The rows of `editorStates`: what is remembered about a file, including its unsaved draft. */
export class EditorStateRecords {
  constructor(database) {
    this.database = database;
  }

  async getRecord(projectId, path) {
    const row = await this.database.getFirst(
      'SELECT * FROM editorStates WHERE projectId = ? AND path = ?',
      [projectId, path],
    );
    // The draft is JSON, because SQLite bindings truncate text at NUL and drop a leading BOM.
    return row && {...row, draft: JSON.parse(row.draft)};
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
  async saveColumns({projectId, path}, valuesByColumn) {
    const columns = Object.keys(valuesByColumn);
    await this.database.run(
      `INSERT INTO editorStates (projectId, path, ${columns.join(', ')})
       VALUES (?, ?, ${columns.map(() => '?').join(', ')})
       ON CONFLICT DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`,
      [projectId, path, ...Object.values(valuesByColumn)],
    );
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

  /** Stores the text of a dirty document, and clears the draft of a clean one. */
  saveDraft(textDocument) {
    const {isDirty, content, diskHash, encoding} = textDocument;
    return this.saveColumns(textDocument, {
      dirty: Number(isDirty),
      draft: isDirty ? JSON.stringify(content.serialize()) : null,
      lastSavedHash: diskHash,
      encoding,
    });
  }

  clearDraft(fileKey) {
    return this.saveColumns(fileKey, {dirty: 0, draft: null});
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
