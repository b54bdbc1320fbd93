const BATCH_ROW_COUNT = 500;

/**
 * What the last sync left equal on both sides. A link `{remoteName, projectId}`
 * pairs a project with a directory of the sync directory. It has no foreign
 * key: a link that outlives its project records the user's deletion.
 */
export class MirrorRecords {
  constructor(database) {
    this.database = database;
  }

  listLinks() {
    return this.database.getAll('SELECT * FROM mirroredProjects');
  }

  async saveLink(remoteName, projectId) {
    await this.database.run(
      `INSERT INTO mirroredProjects (remoteName, projectId) VALUES (?, ?)
       ON CONFLICT (remoteName) DO UPDATE SET projectId = excluded.projectId`,
      [remoteName, projectId],
    );
  }

  async renameLink(previousName, remoteName) {
    await this.database.run(
      'UPDATE mirroredProjects SET remoteName = ? WHERE remoteName = ?',
      [remoteName, previousName],
    );
  }

  async deleteLink(remoteName) {
    await this.database.run(
      'DELETE FROM mirroredProjects WHERE remoteName = ?',
      [remoteName],
    );
  }

  async deleteAllLinks() {
    await this.database.run('DELETE FROM mirroredProjects');
  }

  /** Returns a Map from path to `{path, hash, localStamp, remoteStamp, remoteUri}`. */
  async getBaseline(remoteName) {
    const baseline = new Map();
    for (let lastPath = ''; ;) {
      const rows = await this.database.getAll(
        `SELECT path, hash, localStamp, remoteStamp, remoteUri FROM mirroredEntries
         WHERE remoteName = ? AND path > ? ORDER BY path LIMIT ?`,
        [remoteName, lastPath, BATCH_ROW_COUNT],
      );
      rows.forEach(row => baseline.set(row.path, row));
      if (rows.length < BATCH_ROW_COUNT) {
        return baseline;
      }
      lastPath = rows.at(-1).path;
    }
  }

  async saveEntries(remoteName, entries) {
    for (let index = 0; index < entries.length; index += BATCH_ROW_COUNT) {
      await this.database.run(
        `REPLACE INTO mirroredEntries (remoteName, path, hash, localStamp, remoteStamp, remoteUri)
         SELECT ?, value ->> 'path', value ->> 'hash', value ->> 'localStamp',
           value ->> 'remoteStamp', value ->> 'remoteUri' FROM json_each(?)`,
        [
          remoteName,
          JSON.stringify(entries.slice(index, index + BATCH_ROW_COUNT)),
        ],
      );
    }
  }

  async deleteEntries(remoteName, paths) {
    await this.database.run(
      'DELETE FROM mirroredEntries WHERE remoteName = ? AND path IN (SELECT value FROM json_each(?))',
      [remoteName, JSON.stringify(paths)],
    );
  }
}
