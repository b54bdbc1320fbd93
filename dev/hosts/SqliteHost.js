const {Database} = require('node-sqlite3-wasm');
const fs = require('node:fs');

const toBindValues = parameters => parameters.map(value => value ?? null);

/** The native half of expo-sqlite: real SQLite on a file in the data directory. */
class SqliteHost {
  constructor({paths}) {
    this.paths = paths;
    this.connection = null;
  }

  /** Replaces the previous connection, as a restart of the app would. */
  open(devicePath) {
    this.close();
    const hostPath = this.paths.toHostPath(devicePath);
    // node-sqlite3-wasm locks with a directory, which a killed process leaves behind.
    fs.rmSync(`${hostPath}.lock`, {recursive: true, force: true});
    this.connection = new Database(hostPath);
    // Locking and fsync for each statement are most of its cost. Without them the
    // file still survives a killed process, though not a power cut.
    this.connection.exec(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF',
    );
  }

  close() {
    this.connection?.close();
    this.connection = null;
  }

  exec(sql) {
    this.connection.exec(sql);
  }

  isInTransaction() {
    return this.connection.inTransaction;
  }

  run(sql, parameters = []) {
    const {changes, lastInsertRowid} = this.connection.run(
      sql,
      toBindValues(parameters),
    );
    return {changes, lastInsertRowId: lastInsertRowid};
  }

  all(sql, parameters = []) {
    return this.connection.all(sql, toBindValues(parameters));
  }
}

module.exports = {SqliteHost};
