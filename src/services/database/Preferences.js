const parseRow = (row, defaultValue) =>
  row ? JSON.parse(row.value) : defaultValue;

/** Small JSON values stored by key, for the whole app or for one project. */
export class Preferences {
  constructor(database) {
    this.database = database;
  }

  async getValue(key, defaultValue = null) {
    const row = await this.database.getFirst(
      'SELECT value FROM preferences WHERE key = ?',
      [key],
    );
    return parseRow(row, defaultValue);
  }

  async setValue(key, value) {
    await this.database.run(
      'REPLACE INTO preferences (key, value) VALUES (?, ?)',
      [key, JSON.stringify(value)],
    );
  }

  async getProjectValue(projectId, key, defaultValue = null) {
    const row = await this.database.getFirst(
      'SELECT value FROM projectPreferences WHERE projectId = ? AND key = ?',
      [projectId, key],
    );
    return parseRow(row, defaultValue);
  }

  async setProjectValue(projectId, key, value) {
    await this.database.run(
      'REPLACE INTO projectPreferences (projectId, key, value) VALUES (?, ?, ?)',
      [projectId, key, JSON.stringify(value)],
    );
  }
}
