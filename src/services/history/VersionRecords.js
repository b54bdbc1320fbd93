import {createMovePathStatement} from 'services/database/pathStatements';

/** The rows of `fileVersions`. A greater `id` is a newer version. */
export class VersionRecords {
  constructor(database) {
    this.database = database;
  }

  listVersions(projectId, path) {
    return this.database.getAll(
      'SELECT * FROM fileVersions WHERE projectId = ? AND path = ? ORDER BY id DESC',
      [projectId, path],
    );
  }

  getLatestVersion(projectId, path) {
    return this.database.getFirst(
      'SELECT * FROM fileVersions WHERE projectId = ? AND path = ? ORDER BY id DESC LIMIT 1',
      [projectId, path],
    );
  }

  /** Returns `{path, versionCount, createdAt}` for the files with the newest versions. */
  listRecentFiles(projectId, maxCount) {
    return this.database.getAll(
      `SELECT path, count(*) AS versionCount, max(createdAt) AS createdAt
       FROM fileVersions WHERE projectId = ? GROUP BY path ORDER BY max(id) DESC LIMIT ?`,
      [projectId, maxCount],
    );
  }

  /** Returns `{versionCount, byteCount}`. Equal contents are stored, and counted, once. */
  getUsage() {
    return this.database.getFirst(
      `SELECT coalesce(sum(versionCount), 0) AS versionCount, coalesce(sum(size), 0) AS byteCount
       FROM (SELECT count(*) AS versionCount, size FROM fileVersions GROUP BY hash)`,
    );
  }

  async listHashes() {
    const rows = await this.database.getAll(
      'SELECT DISTINCT hash FROM fileVersions',
    );
    return rows.map(row => row.hash);
  }

  insertVersion({projectId, path, hash, size, encoding, reason}) {
    return this.database.run(
      `INSERT INTO fileVersions (projectId, path, hash, size, encoding, reason, createdAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [projectId, path, hash, size, encoding, reason, Date.now()],
    );
  }

  movePath(projectId, previousPath, path) {
    return this.database.runTransaction([
      createMovePathStatement('fileVersions', projectId, previousPath, path),
    ]);
  }

  moveProject(previousProjectId, projectId) {
    return this.database.run(
      'UPDATE fileVersions SET projectId = ? WHERE projectId = ?',
      [projectId, previousProjectId],
    );
  }

  deleteProject(projectId) {
    return this.database.run('DELETE FROM fileVersions WHERE projectId = ?', [
      projectId,
    ]);
  }

  deleteAll() {
    return this.database.run('DELETE FROM fileVersions');
  }

  /** Deletes the oldest versions until all three limits hold. */
  deleteExcess({minCreatedAt, maxCountPerFile, maxByteCount}) {
    return this.database.runTransaction([
      ['DELETE FROM fileVersions WHERE createdAt < ?', [minCreatedAt]],
      [
        `DELETE FROM fileVersions WHERE id IN (SELECT id FROM (
           SELECT id, row_number() OVER (PARTITION BY projectId, path ORDER BY id DESC) AS position
           FROM fileVersions) WHERE position > ?)`,
        [maxCountPerFile],
      ],
      [
        `DELETE FROM fileVersions WHERE hash IN (SELECT hash FROM (
           SELECT hash, sum(size) OVER (ORDER BY max(id) DESC) AS byteCount
           FROM fileVersions GROUP BY hash) WHERE byteCount > ?)`,
        [maxByteCount],
      ],
    ]);
  }
}
