import {createId} from 'utils/createId';

const parseRow = row => ({...row, openTabs: JSON.parse(row.openTabs)});

/** The rows of the `projects` table. */
export class ProjectRecords {
  constructor(database) {
    this.database = database;
  }

  async listRecords() {
    const rows = await this.database.getAll('SELECT * FROM projects');
    return rows.map(parseRow);
  }

  async insertRecord(name, storage) {
    const row = await this.database.getFirst(
      'INSERT INTO projects (id, name, storage, createdAt) VALUES (?, ?, ?, ?) RETURNING *',
      [createId(), name, storage, Date.now()],
    );
    return parseRow(row);
  }

  /** Also deletes a stale record that holds the same `name` and `storage`. */
  async saveLocation(id, {name, storage}) {
    await this.database.runTransaction([
      [
        'DELETE FROM projects WHERE name = ? AND storage = ? AND id != ?',
        [name, storage, id],
      ],
      [
        'UPDATE projects SET name = ?, storage = ? WHERE id = ?',
        [name, storage, id],
      ],
    ]);
  }

  async saveLastOpenedAt(id, lastOpenedAt) {
    await this.database.run(
      'UPDATE projects SET lastOpenedAt = ? WHERE id = ?',
      [lastOpenedAt, id],
    );
  }

  async saveTabs(id, {openTabs, activeFile}) {
    await this.database.run(
      'UPDATE projects SET openTabs = ?, activeFile = ? WHERE id = ?',
      [JSON.stringify(openTabs), activeFile, id],
    );
  }

  async deleteRecord(id) {
    await this.database.run('DELETE FROM projects WHERE id = ?', [id]);
  }

  /** Deletes the record of a missing directory, unless it still holds unsaved text. */
  async deleteStaleRecord(name, storage) {
    await this.database.run(
      `DELETE FROM projects WHERE name = ? AND storage = ?
       AND id NOT IN (SELECT projectId FROM editorStates WHERE dirty)`,
      [name, storage],
    );
  }
}
