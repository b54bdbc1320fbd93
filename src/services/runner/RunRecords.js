const MAX_SESSION_COUNT = 5;

/** The stored sessions and console lines. Each project keeps its latest MAX_SESSION_COUNT sessions. */
export class RunRecords {
  constructor(database) {
    this.database = database;
  }

  createSession({id, projectId, entryPath, startedAt}) {
    return this.database.runTransaction([
      [
        `INSERT INTO runSessions (id, projectId, entryPath, state, startedAt)
         VALUES (?, ?, ?, 'running', ?)`,
        [id, projectId, entryPath, startedAt],
      ],
      [
        `DELETE FROM runSessions WHERE rowid IN (
           SELECT rowid FROM runSessions WHERE projectId = ?
           ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        [projectId, MAX_SESSION_COUNT],
      ],
    ]);
  }

  saveEnd({id, state, endedAt, failure}) {
    return this.database.run(
      'UPDATE runSessions SET state = ?, endedAt = ?, failure = ? WHERE id = ?',
      [state, endedAt, JSON.stringify(failure), id],
    );
  }

  appendLines(sessionId, lines) {
    return this.database.run(
      `INSERT INTO consoleLines (sessionId, level, text, ts, path, line, isValue)
       SELECT ?, value->>'level', value->>'text', value->>'ts',
              value->>'path', value->>'line', value->>'isValue'
       FROM json_each(?)`,
      [sessionId, JSON.stringify(lines)],
    );
  }

  /** Removes the session's lines and the description of its failure. */
  clearOutput(sessionId) {
    return this.database.runTransaction([
      ['DELETE FROM consoleLines WHERE sessionId = ?', [sessionId]],
      ["UPDATE runSessions SET failure = 'null' WHERE id = ?", [sessionId]],
    ]);
  }

  /** Resolves with `{session, lines}` of the project's last run, or null. A run that never ended reads as stopped. */
  async getLatestRun(projectId) {
    const row = await this.database.getFirst(
      'SELECT * FROM runSessions WHERE projectId = ? ORDER BY rowid DESC',
      [projectId],
    );
    if (!row) {
      return null;
    }
    const lines = await this.database.getAll(
      `SELECT level, text, ts, path, line, isValue FROM consoleLines
       WHERE sessionId = ? ORDER BY rowid`,
      [row.id],
    );
    const end = row.endedAt === null && {
      state: 'stopped',
      endedAt: row.startedAt,
    };
    return {
      session: {...row, ...end, pause: null, failure: JSON.parse(row.failure)},
      lines: lines.map(line => ({...line, isValue: Boolean(line.isValue)})),
    };
  }
}
