const MAX_HISTORY_LENGTH = 500;

// User information runs to the last "@" before the path. A pasted password,
// unlike a port, may also contain an unescaped "/".
const URL_CREDENTIALS_PATTERN = /:\/\/(?:[^\s/]*@|[^\s/:]*:(?!\d+\/)\S*@)/g;

/** Returns `commandLine` without the user names, passwords and tokens of its URLs. */
export function removeUrlCredentials(commandLine) {
  return commandLine.replace(URL_CREDENTIALS_PATTERN, '://');
}

/** The latest terminal commands of each project. */
export class CommandHistory {
  constructor(database) {
    this.database = database;
  }

  /** Resolves with the commands, oldest first. */
  async listCommands(projectId) {
    const rows = await this.database.getAll(
      'SELECT command FROM terminalHistory WHERE projectId = ? ORDER BY id',
      [projectId],
    );
    return rows.map(row => row.command);
  }

  /** Stores `commandLine` unless it repeats the latest command. */
  addCommand(projectId, commandLine) {
    return this.database.runTransaction([
      [
        `INSERT INTO terminalHistory (projectId, command, ts) SELECT ?1, ?2, ?3
         WHERE ?2 IS NOT (SELECT command FROM terminalHistory WHERE projectId = ?1 ORDER BY id DESC LIMIT 1)`,
        [projectId, removeUrlCredentials(commandLine), Date.now()],
      ],
      [
        `DELETE FROM terminalHistory WHERE id IN
         (SELECT id FROM terminalHistory WHERE projectId = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
        [projectId, MAX_HISTORY_LENGTH],
      ],
    ]);
  }

  async clearCommands(projectId) {
    await this.database.run('DELETE FROM terminalHistory WHERE projectId = ?', [
      projectId,
    ]);
  }
}
