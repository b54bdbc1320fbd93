const parseRow = row => ({...row, isDirectory: Boolean(row.isDirectory)});

/** The rows of `trashItems`. An item whose `path` is empty is a whole project. */
export class TrashRecords {
  constructor(database) {
    this.database = database;
  }

  /** Returns the items newest first, each with its project's current name. */
  async listItems() {
    const rows = await this.database.getAll(
      `SELECT trashItems.id, projectId, path, isDirectory, size, deletedAt,
         coalesce(projects.name, projectName) AS projectName
       FROM trashItems LEFT JOIN projects ON projects.id = projectId
       ORDER BY trashItems.rowid DESC`,
    );
    return rows.map(parseRow);
  }

  insertItem({id, projectId, projectName, path, isDirectory, size, deletedAt}) {
    return this.database.run(
      `INSERT INTO trashItems (id, projectId, projectName, path, isDirectory, size, deletedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, projectId, projectName, path, Number(isDirectory), size, deletedAt],
    );
  }

  setDeletedAt(id, deletedAt) {
    return this.database.run(
      'UPDATE trashItems SET deletedAt = ? WHERE id = ?',
      [deletedAt, id],
    );
  }

  deleteItem(id) {
    return this.database.run('DELETE FROM trashItems WHERE id = ?', [id]);
  }

  moveProject(previousProjectId, projectId) {
    return this.database.run(
      'UPDATE trashItems SET projectId = ? WHERE projectId = ?',
      [projectId, previousProjectId],
    );
  }
}
